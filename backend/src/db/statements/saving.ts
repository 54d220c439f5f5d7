import type { AnswerSheet } from '../../rules/answerSheet';
import type { Database } from '../database';
import type { AttemptRow } from '../schema';
import { groupedStatement } from './grouped';

interface NewAnswer {
  attemptId: string;
  childId: string;
  question: number;
  chosen: number;
  seq: number;
  now: Date;
}

/**
 * The common save: a newer answer in a round with time left. Any other gets no row, and so does
 * one whose attempt is being written, so that a group never waits for a lock.
 */
export const saveNewerAnswer = groupedStatement<NewAnswer, object>({
  name: 'save_newer_answers',
  fields: {
    attemptId: 'uuid',
    childId: 'uuid',
    question: 'int',
    chosen: 'smallint',
    seq: 'bigint',
    now: 'timestamptz',
  },
  text: `
    update attempts set chosen[place] = calls.chosen, seqs[place] = seq
    from calls, lateral (
      select array_position(questions, question) as place from attempts
      where id = "attemptId" for no key update skip locked
    ) as free
    where id = "attemptId" and child_id = "childId" and status = 'in_progress' and deadline > now
      and seqs[place] < seq
    returning turn`,
});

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
