import { inEachLanguage } from '../../../../contract/curriculum';
import type { QuestionFileRow } from '../../../../contract/questionFile';
import type { Database, Orm } from '../../db/database';
import { packs, topics } from '../../db/schema';
import { questionCells } from '../../rules/questionFile/questionCells';
import { splitWording } from '../../rules/wording';
import { currentVersions } from '../bank/currentVersions';

const byNumber = <Row extends { number: number }>(rows: Row[]) =>
  new Map<number | null, Row>(rows.map((row) => [row.number, row]));

async function readRows(orm: Orm): Promise<QuestionFileRow[]> {
  const allTopics = byNumber(await orm.select().from(topics));
  const allPacks = byNumber(await orm.select().from(packs));
  const rows: QuestionFileRow[] = [];
  for await (const page of currentVersions(orm)) {
    for (const stored of page) {
      const topic = allTopics.get(stored.topic);
      if (!topic) throw new Error(`The bank has no topic ${stored.topic}`);
      const wording = inEachLanguage((language) => splitWording(stored[language]));
      const pack = allPacks.get(stored.pack) ?? null;
      rows.push(questionCells({ ...stored, topic, pack, wording }));
    }
  }
  return rows;
}

/** Every question at one moment, retired ones too, in the order in which they were added. */
export const exportQuestions = ({ orm }: Database): Promise<QuestionFileRow[]> =>
  orm.transaction(readRows, { isolationLevel: 'repeatable read' });
