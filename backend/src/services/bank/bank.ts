import { inArray } from 'drizzle-orm';
import { theRow, type Database } from '../../db/database';
import { bankState, packs, questionVersions, topics } from '../../db/schema';
import { BankQuestion, selectVersions } from './bankQuestion';
import { Catalog } from './catalog';
import { currentVersions } from './currentVersions';

/** This server's read-only copy of the question bank. It follows the database by revision. */
export class Bank {
  catalog = new Catalog([], [], []);
  private revision = 0;
  private reading: Promise<void> | undefined;
  private readonly byNumber = new Map<number, BankQuestion>();
  private readonly numberById = new Map<string, number>();

  constructor(private readonly database: Database) {}

  /** Catches up with a revision that a statement has just seen. */
  async reach(revision: number): Promise<void> {
    while (this.revision < revision) {
      await (this.reading ??= this.readChanges().finally(() => (this.reading = undefined)));
    }
  }

  async freshCatalog(): Promise<Catalog> {
    await this.reach(await this.storedRevision());
    return this.catalog;
  }

  numberOf(questionId: string): number | undefined {
    return this.numberById.get(questionId);
  }

  latest(question: number): BankQuestion | undefined {
    return this.byNumber.get(question);
  }

  /** The versions that an attempt showed. Those revised since are read from the database. */
  async shownIn({ questions, versions }: { questions: number[]; versions: number[] }) {
    const held = questions.map((question, place) => {
      const latest = this.byNumber.get(question);
      return latest?.version === versions[place] ? latest : undefined;
    });
    if (held.every((question) => question !== undefined)) return held;

    const stored = await selectVersions(this.database.orm).where(
      inArray(questionVersions.number, versions),
    );
    return versions.map(
      (version) => new BankQuestion(theRow(stored.filter(({ number }) => number === version))),
    );
  }

  private async storedRevision(): Promise<number> {
    return theRow(await this.database.orm.select().from(bankState)).revision;
  }

  // The revision is read first and topics last, so an import that lands meanwhile leaves no
  // question without its topic, and is read in full next time.
  private async readChanges(): Promise<void> {
    const { orm } = this.database;
    const revision = await this.storedRevision();
    const changed: BankQuestion[] = [];
    for await (const page of currentVersions(orm, this.revision)) {
      changed.push(...page.map((stored) => new BankQuestion(stored)));
    }
    const allTopics = await orm.select().from(topics);
    const allPacks = await orm.select().from(packs).orderBy(packs.number);

    for (const question of changed) {
      this.byNumber.set(question.question, question);
      this.numberById.set(question.id, question.question);
    }
    this.catalog = new Catalog(allTopics, allPacks, [...this.byNumber.values()]);
    this.revision = revision;
  }
}
