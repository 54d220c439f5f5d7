import { createHash } from 'node:crypto';

/** Seeded randomness: the same seed text gives the same questions on every machine. */
export class Dice {
  private state: number;

  constructor(seed: string) {
    this.state = createHash('sha256').update(seed).digest().readUInt32LE(0);
  }

  /** A fraction from 0 up to 1, by the SplitMix32 generator. */
  fraction(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  }

  /** A whole number from `low` to `high`, both included. */
  int(low: number, high: number): number {
    if (high < low) throw new RangeError(`No whole number lies from ${low} to ${high}`);
    return low + Math.floor(this.fraction() * (high - low + 1));
  }

  /** Like `int`, with a random sign. */
  signed(low: number, high: number): number {
    return this.int(low, high) * (this.chance() ? 1 : -1) + 0;
  }

  chance(probability = 0.5): boolean {
    return this.fraction() < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.int(0, items.length - 1)] as Item;
  }

  shuffle<Item>(items: readonly Item[]): Item[] {
    const left = [...items];
    return items.flatMap(() => left.splice(this.int(0, left.length - 1), 1));
  }

  /** `count` different items, in random order. */
  sample<Item>(items: readonly Item[], count: number): Item[] {
    return this.shuffle(items).slice(0, count);
  }
}
