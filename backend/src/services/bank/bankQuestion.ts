import { eq, getTableColumns } from 'drizzle-orm';
import type { Language } from '../../../../contract/curriculum';
import type { Orm } from '../../db/database';
import { questions, questionVersions } from '../../db/schema';
import type { Selectable } from '../../rules/shelves';
import { splitWording, type QuestionWording } from '../../rules/wording';

export const selectVersions = (orm: Orm) =>
  orm
    .select({
      ...getTableColumns(questionVersions),
      id: questions.id,
      key: questions.key,
      retired: questions.retired,
    })
    .from(questionVersions)
    .innerJoin(questions, eq(questions.number, questionVersions.question));

export type StoredVersion = Awaited<ReturnType<typeof selectVersions>>[number];

/** One version of a question. Its text stays as UTF-8 outside the heap, which halves its size. */
export class BankQuestion implements Selectable {
  readonly id: string;
  readonly question: number;
  readonly version: number;
  readonly topic: number;
  readonly pack: number | null;
  readonly difficulty: number;
  readonly kind: string;
  readonly keepOrder: boolean;
  readonly correctIndex: number;
  readonly retired: boolean;
  private readonly text: Buffer;
  private readonly enStart: number;
  private readonly ruStart: number;

  constructor(stored: StoredVersion) {
    this.id = stored.id;
    this.question = stored.question;
    this.version = stored.number;
    this.topic = stored.topic;
    this.pack = stored.pack;
    this.difficulty = stored.difficulty;
    this.kind = stored.kind;
    this.keepOrder = stored.keepOrder;
    this.correctIndex = stored.correctIndex;
    this.retired = stored.retired;
    this.text = Buffer.from(stored.az + stored.en + stored.ru);
    this.enStart = Buffer.byteLength(stored.az);
    this.ruStart = this.enStart + Buffer.byteLength(stored.en);
  }

  wording(language: Language): QuestionWording {
    const start = { az: 0, en: this.enStart, ru: this.ruStart }[language];
    const end = { az: this.enStart, en: this.ruStart, ru: this.text.length }[language];
    return splitWording(this.text.toString('utf8', start, end));
  }
}
