import { createHash } from 'node:crypto';
import { and, eq, inArray, max, ne, sql } from 'drizzle-orm';
import { inEachLanguage } from '../../../../contract/curriculum';
import { bulkInsert } from '../../db/bulkInsert';
import { theRow, type Orm } from '../../db/database';
import { packs, questions, questionVersions, topics, type Origin } from '../../db/schema';
import { topicIdentity } from '../../rules/questionFile/checkRows';
import { QuestionFileError } from '../../rules/questionFile/faults';
import type { FilePack, FileQuestion, FileTopic } from '../../rules/questionFile/rowReader';
import { joinWording } from '../../rules/wording';
import { Groupings, mayChange } from './groupings';

export interface LoadReport {
  added: number;
  revised: number;
  retired: number;
  unchanged: number;
  /** Added or revised. */
  topics: number;
  packs: number;
}

type QuestionState = Omit<typeof questions.$inferSelect, 'id'>;

const BATCH = 1000;

const REVISE = sql`on conflict (number) do update set origin = excluded.origin,
  version = excluded.version, digest = excluded.digest, retired = excluded.retired,
  changed_in = excluded.changed_in`;

/** Compares questions with the stored bank and writes what differs. It needs the bank's lock. */
export class BankWriter {
  private readonly counts = { added: 0, revised: 0, retired: 0, unchanged: 0 };
  private states: QuestionState[] = [];
  private versions: (typeof questionVersions.$inferInsert)[] = [];
  private lastQuestion: number;
  private readonly rowOfPack = new Map<string, number>();

  private constructor(
    private readonly orm: Orm,
    private readonly change: { origin: Origin; changedIn: number },
    /** Stored questions that no row has named so far. */
    private readonly unnamed: Map<string, QuestionState>,
    private lastVersion: number,
    private readonly topics: Groupings<FileTopic>,
    private readonly packs: Groupings<FilePack>,
  ) {
    this.lastQuestion = unnamed.size;
  }

  static async open(orm: Orm, origin: Origin, revision: number): Promise<BankWriter> {
    const stored = await orm.select().from(questions);
    const { last } = theRow(
      await orm.select({ last: max(questionVersions.number) }).from(questionVersions),
    );
    return new BankWriter(
      orm,
      { origin, changedIn: revision },
      new Map(stored.map(({ id: _id, ...state }) => [state.key, state])),
      last ?? 0,
      new Groupings<FileTopic>(await orm.select().from(topics), topicIdentity, origin, (row) =>
        orm.insert(topics).values(row).onConflictDoUpdate({ target: topics.number, set: row }),
      ),
      new Groupings<FilePack>(
        await orm.select().from(packs),
        ({ key }) => key,
        origin,
        (row) =>
          orm.insert(packs).values(row).onConflictDoUpdate({ target: packs.number, set: row }),
      ),
    );
  }

  async write({ row, key, retired, topic, pack, wording, ...traits }: FileQuestion): Promise<void> {
    if (pack && !this.rowOfPack.has(pack.key)) this.rowOfPack.set(pack.key, row);
    const content = {
      topic: await this.topics.numberOf(topic),
      pack: pack && (await this.packs.numberOf(pack)),
      difficulty: traits.difficulty,
      kind: traits.kind,
      keepOrder: traits.keepOrder,
      correctIndex: traits.correctIndex,
      ...inEachLanguage((language) => joinWording(wording[language])),
    };
    const digest = createHash('sha256')
      .update(Object.values(content).join('\0'))
      .digest('base64url')
      .slice(0, 22);
    const stored = this.unnamed.get(key);
    this.unnamed.delete(key);

    const isSame = stored?.digest === digest && stored.retired === retired;
    if (stored && (isSame || !mayChange(stored, this.change.origin))) {
      this.counts.unchanged += 1;
      return;
    }
    if (!stored) this.counts.added += 1;
    else this.counts[retired && !stored.retired ? 'retired' : 'revised'] += 1;

    const number = stored?.number ?? (this.lastQuestion += 1);
    const version = stored?.digest === digest ? stored.version : (this.lastVersion += 1);
    if (version !== stored?.version)
      this.versions.push({ number: version, question: number, ...content });
    this.states.push({ number, key, version, digest, retired, ...this.change });
    if (this.states.length >= BATCH) await this.flush();
  }

  /** Retires the starter questions that a newer starter bank no longer has. */
  retireDropped(): void {
    for (const stored of this.unnamed.values()) {
      if (stored.origin !== 'starter' || stored.retired) continue;
      this.states.push({ ...stored, retired: true, ...this.change });
      this.counts.retired += 1;
    }
  }

  async finish(): Promise<LoadReport> {
    await this.flush();
    if (this.change.origin === 'editor' && this.packs.changes > 0) await this.refuseMixedPacks();
    return { ...this.counts, topics: this.topics.changes, packs: this.packs.changes };
  }

  /** A file that gives a pack another subject must bring all the pack's questions along. */
  private async refuseMixedPacks() {
    const mixed = await this.orm
      .selectDistinct({ key: packs.key, subject: topics.subject })
      .from(questions)
      .innerJoin(questionVersions, eq(questionVersions.number, questions.version))
      .innerJoin(packs, eq(packs.number, questionVersions.pack))
      .innerJoin(topics, eq(topics.number, questionVersions.topic))
      .where(
        and(ne(packs.subject, topics.subject), inArray(packs.key, [...this.rowOfPack.keys()])),
      );
    const faults = mixed.map(({ key, subject }) => ({
      row: this.rowOfPack.get(key),
      column: 'pack',
      message: `the bank's pack "${key}" has ${subject} questions. Give this pack another key.`,
    }));
    if (faults.length > 0) throw new QuestionFileError(faults);
  }

  private async flush() {
    await bulkInsert(this.orm, questions, this.states, REVISE);
    await bulkInsert(this.orm, questionVersions, this.versions);
    [this.states, this.versions] = [[], []];
  }
}
