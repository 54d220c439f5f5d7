import type { Subject } from '../../../../contract/curriculum';
import type { Day } from '../../rules/calendar';
import type { Database } from '../database';
import { attempts, type AttemptRow } from '../schema';
import { columnsOf, rowAsJson } from './columns';
import { masteryWhere, type MasteryJson } from './masteryJson';

/** Bounds the cost of a start for a pupil who has practised a great deal. */
const MOST_RECENT_ATTEMPTS = 300;

const READ_START = {
  name: 'read_start',
  text: `
    select c.grade, c.revision, c.access_expires_at as "accessExpiresAt",
      (select revision from bank_state) as "bankRevision",
      (select coalesce(json_agg(${rowAsJson(attempts, 'a')}), '[]') from attempts a
        where a.child_id = $1 and a.status = 'in_progress' and (a.kind = 'daily' or a.source = $3)
      ) as open,
      (select id from attempts
        where child_id = $1 and subject = $2 and day = $4 and kind = 'daily') as "todaysRoundId",
      array_to_json(array(select to_json(questions) from attempts
        where child_id = $1 and subject = $2 and started_at >= $5
        order by started_at desc limit ${MOST_RECENT_ATTEMPTS})) as recent,
      ${masteryWhere('m.child_id = $1 and m.subject = $2 and m.grade = c.grade')} as mastery
    from children c where c.id = $1`,
};

export interface StartState {
  grade: number;
  revision: number;
  accessExpiresAt: Date | null;
  bankRevision: number;
  /** Open daily rounds of any subject, and the open attempt from this source. */
  open: AttemptRow[];
  todaysRoundId: string | null;
  /** Question numbers of the subject's recent attempts, newest first. */
  recent: number[][];
  mastery: MasteryJson;
}

/** All that starting an attempt needs to know, in one statement. */
export async function readStartState(
  database: Database,
  wanted: { childId: string; subject: Subject; source: string; today: Day; seenSince: Date },
): Promise<StartState | undefined> {
  const { childId, subject, source, today, seenSince } = wanted;
  const values = [childId, subject, source, today, seenSince.toISOString()];
  return (await database.run<StartState>(READ_START, values))[0];
}

const ATTEMPT_COLUMNS = columnsOf(attempts);

const INSERT_ATTEMPT = {
  name: 'insert_attempt',
  text: `
    insert into attempts (${ATTEMPT_COLUMNS.map(({ column }) => column).join(', ')})
    select ${ATTEMPT_COLUMNS.map((_, place) => `$${place + 3}`).join(', ')}
    from (select from children where id = $1 and revision = $2 for share) as unchanged
    on conflict do nothing
    returning true`,
};

/** False where a parallel start won, or the child finished something since `revision` was read. */
export async function insertAttempt(database: Database, attempt: AttemptRow, revision: number) {
  const values = ATTEMPT_COLUMNS.map(({ field }) => attempt[field]);
  return (await database.run(INSERT_ATTEMPT, [attempt.childId, revision, ...values])).length > 0;
}
