import { and, eq } from 'drizzle-orm';
import type { Board } from '../../../../contract/api/pupil';
import type { Localized } from '../../../../contract/curriculum';
import { ROUNDS_TO_BE_RANKED, type BoardScope } from '../../../../contract/limits';
import { standings, type ChildRow } from '../../db/schema';
import { readBoard } from '../../db/statements/boards';
import { hasAccess } from '../../rules/access';
import { bakuDay, termOn } from '../../rules/calendar';
import { gradeOverdue } from '../attempts/grading';
import type { Pupil } from '../attempts/starting';
import { keyedHash, type Context } from '../context';
import { Refusal } from '../refusal';
import { signedInChild } from './signedInChild';

const PUPIL: Localized = { az: 'Şagird', en: 'Pupil', ru: 'Ученик' };
const YOU: Localized = { az: 'Sən', en: 'You', ru: 'Ты' };

/** The boards that a child stands on. */
export const boardsOf = ({ cityId, districtId, schoolId, grade, classLetter }: ChildRow) => ({
  cityId,
  districtId,
  schoolId,
  className: `${grade}${classLetter}`,
});

export async function readLeaderboard(
  context: Context,
  { childId, language }: Pupil,
  scope: BoardScope,
): Promise<Board> {
  const child = await signedInChild(context, childId);
  if (!hasAccess(child, context.now())) throw new Refusal('access_required');
  // Anyone's overdue round can move the viewer's place.
  await gradeOverdue(context);

  const termKey = termOn(bakuDay(context.now()), context.termStarts).key;
  const [own] = await context.database.orm
    .select({ rounds: standings.rounds, merit: standings.merit })
    .from(standings)
    .where(and(eq(standings.childId, childId), eq(standings.term, termKey)));
  const roundsNeeded = Math.max(0, ROUNDS_TO_BE_RANKED - (own?.rounds ?? 0));
  const merit = own && roundsNeeded === 0 ? own.merit : null;
  const board = await readBoard(context.database, scope, termKey, {
    id: childId,
    ...boardsOf(child),
    merit,
  });

  // Each viewer sees other digits, so two pupils cannot compare notes on a third.
  const maskOf = (other: string) => {
    const digits = keyedHash(context, 'label', childId, other, termKey).readUInt32BE() % 100;
    return `${PUPIL[language]} ••${String(digits).padStart(2, '0')}`;
  };
  const rows = board.rows.map((row) => {
    const isMe = row.childId === childId;
    return { place: row.place, label: isMe ? YOU[language] : maskOf(row.childId), isMe };
  });
  return {
    place: rows.find(({ isMe }) => isMe)?.place ?? null,
    total: board.total,
    roundsNeeded,
    rows,
  };
}
