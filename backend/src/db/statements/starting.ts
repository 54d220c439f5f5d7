import type { Subject } from '../../../../contract/curriculum';
import type { Day } from '../../rules/calendar';
import { attempts, type AttemptRow } from '../schema';
import { columnsOf, rowAsJson } from './columns';
import { groupedStatement } from './grouped';
import { masteryWhere, type MasteryJson } from './masteryJson';

/** Bounds the cost of a start for a pupil who has practised a great deal. */
const MOST_RECENT_ATTEMPTS = 300;

interface WantedStart {
  childId: string;
  subject: Subject;
  source: string;
  today: Day;
  seenSince: Date;
}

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
export const readStartState = groupedStatement<WantedStart, StartState>({
  name: 'read_starts',
  fields: {
    childId: 'uuid',
    subject: 'text',
    source: 'text',
    today: 'date',
    seenSince: 'timestamptz',
  },
  text: `
    select turn, c.grade, c.revision, c.access_expires_at as "accessExpiresAt",
      (select revision from bank_state) as "bankRevision",
      (select coalesce(json_agg(${rowAsJson(attempts, 'a')}), '[]') from attempts a
        where a.child_id = c.id and a.status = 'in_progress'
          and (a.kind = 'daily' or a.source = calls.source)) as open,
      (select id from attempts where child_id = c.id and subject = calls.subject and day = today
        and kind = 'daily') as "todaysRoundId",
      array_to_json(array(select to_json(questions) from attempts
        where child_id = c.id and subject = calls.subject and started_at >= "seenSince"
        order by started_at desc limit ${MOST_RECENT_ATTEMPTS})) as recent,
      ${masteryWhere('m.child_id = c.id and m.subject = calls.subject and m.grade = c.grade')} as mastery
    from calls join children c on c.id = "childId"`,
});

const COLUMNS = columnsOf(attempts);
const FIELD_TYPES = Object.fromEntries(COLUMNS.map(({ field, type }) => [field, type]));

/**
 * No row where a parallel start won, or the child finished something since `revision` was read.
 * Groups take their children in one order, so that two of them cannot deadlock.
 */
export const insertAttempt = groupedStatement<AttemptRow & { revision: number }, object>({
  name: 'insert_attempts',
  fields: { ...(FIELD_TYPES as Record<keyof AttemptRow, string>), revision: 'int' },
  text: `
    , inserted as (
      insert into attempts (${COLUMNS.map(({ column }) => column).join(', ')})
      select ${COLUMNS.map(({ field }) => `"${field}"`).join(', ')}
      from (select * from calls order by "childId", source) as sorted, lateral (
        select from children where id = "childId" and revision = sorted.revision for share
      ) as unchanged
      on conflict do nothing
      returning id
    )
    select turn from calls join inserted using (id)`,
});
