import { isDeepStrictEqual } from 'node:util';
import type { Origin } from '../../db/schema';

interface Stored {
  number: number;
  origin: Origin;
}

/** A newer starter bank leaves alone whatever an editor has changed. */
export const mayChange = (stored: { origin: Origin }, origin: Origin): boolean =>
  origin === 'editor' || stored.origin === 'starter';

/** Topics, or packs: made and revised from the rows that name them. */
export class Groupings<Details extends object> {
  changes = 0;
  private readonly stored: Map<string, Stored & Details>;
  private readonly settled = new Map<string, number>();

  constructor(
    rows: (Stored & Details)[],
    private readonly identify: (details: Details) => string,
    private readonly origin: Origin,
    private readonly save: (row: Stored & Details) => Promise<unknown>,
  ) {
    this.stored = new Map(rows.map((row) => [identify(row), row]));
  }

  async numberOf(details: Details): Promise<number> {
    const identity = this.identify(details);
    const settled = this.settled.get(identity);
    if (settled !== undefined) return settled;

    const stored = this.stored.get(identity);
    const row = { ...details, number: stored?.number ?? this.stored.size + 1, origin: this.origin };
    if (
      !stored ||
      (mayChange(stored, this.origin) && !isDeepStrictEqual(stored, { ...stored, ...details }))
    ) {
      await this.save(row);
      this.stored.set(identity, row);
      this.changes += 1;
    }
    this.settled.set(identity, row.number);
    return row.number;
  }
}
