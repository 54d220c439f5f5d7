import type { Subject } from '../../../../contract/curriculum';
import { ROUND_LENGTH } from '../../../../contract/limits';
import type { PackRow, TopicRow } from '../../db/schema';
import { countQuestions, groupBy, shelve, type Shelf } from '../../rules/shelves';
import type { BankQuestion } from './bankQuestion';

export type CatalogPack = PackRow & { questions: BankQuestion[] };

/** What can be served at one revision of the bank, arranged for selection. */
export class Catalog {
  readonly packs: readonly CatalogPack[];
  private readonly topicsByNumber: Map<number, TopicRow>;
  private readonly topicsById: Map<string, TopicRow>;
  private readonly shelvesByGrade: Map<string, Shelf<BankQuestion>[]>;

  constructor(topics: TopicRow[], packs: PackRow[], questions: BankQuestion[]) {
    const byPack = groupBy(
      questions.filter(({ retired }) => !retired),
      ({ pack }) => pack,
    );
    this.packs = packs.map((pack) => ({ ...pack, questions: byPack.get(pack.number) ?? [] }));
    this.topicsByNumber = new Map(topics.map((topic) => [topic.number, topic]));
    this.topicsById = new Map(topics.map((topic) => [topic.id, topic]));
    this.shelvesByGrade = groupBy(shelve(byPack.get(null) ?? []), (shelf) => {
      const { subject, grade } = this.topic(shelf.topic);
      return `${subject} ${grade}`;
    });
  }

  topic(number: number): TopicRow {
    const topic = this.topicsByNumber.get(number);
    if (!topic) throw new Error(`The bank has no topic ${number}`);
    return topic;
  }

  topicById(id: string): TopicRow | undefined {
    return this.topicsById.get(id);
  }

  /** A grade's topics that have questions outside packs. */
  shelves(subject: Subject, grade: number): Shelf<BankQuestion>[] {
    return this.shelvesByGrade.get(`${subject} ${grade}`) ?? [];
  }

  /** The topics up to this term, or null where they cannot fill a round. */
  roundShelves(subject: Subject, grade: number, term: number): Shelf<BankQuestion>[] | null {
    const taught = this.shelves(subject, grade).filter(
      ({ topic }) => this.topic(topic).term <= term,
    );
    return countQuestions(taught) >= ROUND_LENGTH ? taught : null;
  }
}
