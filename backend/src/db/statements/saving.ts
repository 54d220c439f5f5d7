import type { AnswerSheet } from '../../rules/answerSheet';
import type { Database } from '../database';
import type { AttemptRow } from '../schema';

const SAVE_ONE = {
  name: 'save_one',
  text: `
    update attempts
    set chosen[array_position(questions, $3)] = $4, seqs[array_position(questions, $3)] = $5
    where id = $1 and child_id = $2 and status = 'in_progress' and deadline > $6
      and seqs[array_position(questions, $3)] < $5
    returning true`,
};

/** The common save, as one UPDATE. False unless it is a newer answer in a round with time left. */
export async function saveNewerAnswer(
  database: Database,
  {
    attemptId,
    childId,
    question,
    chosen,
    seq,
    now,
  }: {
    attemptId: string;
    childId: string;
    question: number;
    chosen: number;
    seq: number;
    now: string;
  },
): Promise<boolean> {
  return (
    (await database.run(SAVE_ONE, [attemptId, childId, question, chosen, seq, now])).length > 0
  );
}

const REPLACE_SHEET = {
  name: 'replace_sheet',
  text: `
    update attempts set chosen = $3, seqs = $4
    where id = $1 and status = 'in_progress' and seqs = $2
    returning true`,
};

/** False where the attempt changed after it was read. */
export async function replaceSheet(database: Database, attempt: AttemptRow, sheet: AnswerSheet) {
  const values = [attempt.id, attempt.seqs, sheet.chosen, sheet.seqs];
  return (await database.run(REPLACE_SHEET, values)).length > 0;
}

const ADD_LATE_PLACES = {
  name: 'add_late_places',
  text: `
    update attempts set late_places = array(select distinct unnest(late_places || $2::smallint[]))
    where id = $1
    returning late_places as "latePlaces"`,
};

export async function addLatePlaces(database: Database, attempt: AttemptRow, places: number[]) {
  const [changed] = await database.run<Pick<AttemptRow, 'latePlaces'>>(ADD_LATE_PLACES, [
    attempt.id,
    places,
  ]);
  return { ...attempt, ...changed };
}
