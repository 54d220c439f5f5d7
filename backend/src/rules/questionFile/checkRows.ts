import { MOST_FAULTS, QuestionFileError, type FileFault } from './faults';
import { localizedCells } from './questionCells';
import { RowReader, type FileQuestion, type FileTopic, type NumberedRow } from './rowReader';

export type AnyIterable<Item> = AsyncIterable<Item> | Iterable<Item>;

export const topicIdentity = ({
  subject,
  grade,
  key,
}: Pick<FileTopic, 'subject' | 'grade' | 'key'>) => `${subject} ${grade} ${key}`;

type Cells = Record<string, string | number>;

/** What each row repeats about its topic and pack, by the thing's identity. */
function sharedCells({
  topic,
  pack,
}: FileQuestion): [noun: string, identity: string, cells: Cells][] {
  const ofTopic = { term: topic.term, ...localizedCells('topic', topic.name) };
  if (!pack) return [['topic', topicIdentity(topic), ofTopic]];
  const band = { pack_grade_from: pack.gradeFrom, pack_grade_to: pack.gradeTo };
  return [
    ['topic', topicIdentity(topic), ofTopic],
    ['pack', pack.key, { subject: pack.subject, ...band, ...localizedCells('pack', pack.title) }],
  ];
}

/** Finds rows that contradict earlier ones. */
class Agreement {
  private readonly rowOfId = new Map<string, number>();
  private readonly firstWord = new Map<string, { row: number; cells: Cells }>();

  repeatedId({ row, key }: FileQuestion): FileFault[] {
    const earlier = this.rowOfId.get(key);
    if (key && earlier === undefined) this.rowOfId.set(key, row);
    const message = `the id "${key}" is repeated: row ${earlier} has it too.`;
    return earlier === undefined ? [] : [{ row, column: 'id', message }];
  }

  contradictions(question: FileQuestion): FileFault[] {
    const { row } = question;
    return sharedCells(question).flatMap(([noun, identity, cells]) => {
      const first = this.firstWord.get(`${noun} ${identity}`) ?? { row, cells };
      this.firstWord.set(`${noun} ${identity}`, first);
      return Object.keys(cells)
        .filter((column) => cells[column] !== first.cells[column])
        .map((column) => ({
          row,
          column,
          message: `row ${first.row} gives this ${noun} "${first.cells[column]}" here. All its rows must agree.`,
        }));
    });
  }
}

/** Yields each row's question. After a fault it only goes on checking, and throws at the end. */
export async function* checkRows(rows: AnyIterable<NumberedRow>): AsyncGenerator<FileQuestion> {
  const faults: FileFault[] = [];
  const agreement = new Agreement();
  for await (const source of rows) {
    const reader = new RowReader(source);
    const question = reader.question();
    faults.push(
      ...agreement.repeatedId(question),
      ...(reader.faults.length > 0 ? reader.faults : agreement.contradictions(question)),
    );
    if (faults.length === 0) yield question;
    if (faults.length >= MOST_FAULTS) break;
  }
  if (faults.length > 0) throw new QuestionFileError(faults);
}
