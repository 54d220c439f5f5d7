import { SUBJECTS } from '../../../../contract/curriculum';
import type { Day } from '../../rules/calendar';
import type { AttemptRow, ChildRow } from '../schema';
import { groupedStatement } from './grouped';

type DayRound = Pick<
  AttemptRow,
  'id' | 'subject' | 'day' | 'status' | 'deadline' | 'correct' | 'total'
>;

interface DayState extends Pick<
  ChildRow,
  'firstName' | 'grade' | 'language' | 'accessPlan' | 'accessExpiresAt' | 'streak'
> {
  bankRevision: number;
  hasOverdueRound: boolean;
  /** Daily rounds from `since` on. */
  rounds: DayRound[];
}

/** Lets the index skip to the days, however long the history. */
const EVERY_SUBJECT = SUBJECTS.map((subject) => `'${subject}'`).join(', ');

/** All that a pupil's home shows, in one statement: the app asks before and after every round. */
export const readDayState = groupedStatement<{ childId: string; since: Day; now: Date }, DayState>({
  name: 'read_days',
  fields: { childId: 'uuid', since: 'date', now: 'timestamptz' },
  text: `
    select turn, c.first_name as "firstName", c.grade, c.language, c.streak,
      c.access_plan as "accessPlan", c.access_expires_at as "accessExpiresAt",
      (select revision from bank_state) as "bankRevision",
      (select count(*) filter (where deadline <= now) > 0 from attempts
        where child_id = c.id and status = 'in_progress') as "hasOverdueRound",
      (select coalesce(json_agg(played), '[]') from (
        select id, subject, day, status, deadline, correct, total from attempts
        where child_id = c.id and subject in (${EVERY_SUBJECT}) and day >= since and kind = 'daily'
      ) as played) as rounds
    from calls join children c on c.id = "childId"`,
});
