import { and, between, eq, gt, max } from 'drizzle-orm';
import { theRow, type Orm } from '../../db/database';
import { questions, questionVersions } from '../../db/schema';
import { selectVersions, type StoredVersion } from './bankQuestion';

const PAGE = 2000;

/** Each question's current version, a page at a time, so that the bank is never in memory twice. */
export async function* currentVersions(
  orm: Orm,
  changedAfter = 0,
): AsyncGenerator<StoredVersion[]> {
  const { last } = theRow(await orm.select({ last: max(questions.number) }).from(questions));
  for (let first = 1; first <= (last ?? 0); first += PAGE) {
    yield await selectVersions(orm)
      .where(
        and(
          between(questions.number, first, first + PAGE - 1),
          gt(questions.changedIn, changedAfter),
          eq(questions.version, questionVersions.number),
        ),
      )
      .orderBy(questions.number);
  }
}
