import type { Mastery } from '../../rules/mastery';
import type { StreakRecord } from '../../rules/streak';
import type { Database } from '../database';
import { attempts, type AttemptRow, type MasteryRow } from '../schema';
import { rowAsJson } from './columns';
import { groupedStatement } from './grouped';
import { masteryWhere, type MasteryJson } from './masteryJson';

export interface AttemptState {
  attempt: AttemptRow;
  revision: number;
  streak: StreakRecord;
  bankRevision: number;
  mastery: MasteryJson;
  /** For an untimed attempt: the questions of the child's open daily rounds. */
  inOpenRounds: number[];
}

/** An attempt with all that grading it needs, in one statement. */
export const readAttemptState = groupedStatement<{ attemptId: string; now: Date }, AttemptState>({
  name: 'read_attempts',
  fields: { attemptId: 'uuid', now: 'timestamptz' },
  text: `
    select turn, ${rowAsJson(attempts, 'a')} as attempt, c.revision, c.streak,
      (select revision from bank_state) as "bankRevision",
      ${masteryWhere(`a.status = 'in_progress' and m.child_id = a.child_id
        and m.subject = a.subject and m.topic = any(a.topics)`)} as mastery,
      to_json(array(select unnest(o.questions) from attempts o
        where a.kind <> 'daily' and o.child_id = a.child_id and o.status = 'in_progress'
          and o.deadline > now)) as "inOpenRounds"
    from calls join attempts a on a.id = "attemptId" join children c on c.id = a.child_id`,
});

// Locks the child before the attempt, as every other writer does. Each later step hangs on
// `closed`, so either all of it happens or none.
const WRITE_GRADE = {
  name: 'write_grade',
  text: `
    with pupil as (
      select id, city_id, district_id, school_id, grade || class_letter as class_name
      from children where id = $2 and revision = $3 for no key update
    ), closed as (
      update attempts
      set status = $5, finished_at = $6, chosen = $7, seqs = $8, correct = $9, level = $10
      where id = $1 and status = 'in_progress' and seqs = $4 and exists (select from pupil)
      returning kind, subject, day, correct, total
    ), counted as (
      update children set revision = revision + 1, streak = $11::text::jsonb
      where id = $2 and exists (select from closed)
    ), learned as (
      insert into topic_mastery (child_id, subject, grade, topic, answered, correct, level, trail,
        daily_level, daily_trail, last_day)
      select $2, closed.subject, m.*, closed.day
      from closed, json_to_recordset($12::text::json) as m (grade smallint, topic int, answered int,
        correct int, level float8, trail text, "dailyLevel" float8, "dailyTrail" text)
      on conflict (child_id, subject, grade, topic) do update
      set answered = excluded.answered, correct = excluded.correct, level = excluded.level,
        trail = excluded.trail, daily_level = excluded.daily_level,
        daily_trail = excluded.daily_trail,
        last_day = greatest(topic_mastery.last_day, excluded.last_day)
    ), ranked as (
      insert into standings (child_id, term, city_id, district_id, school_id, class_name, rounds,
        correct, total)
      select id, $13, city_id, district_id, school_id, class_name, 1, correct, total
      from pupil, closed where kind = 'daily'
      on conflict (child_id, term) do update
      set rounds = standings.rounds + 1, correct = standings.correct + excluded.correct,
        total = standings.total + excluded.total
    )
    select true from closed`,
};

export interface Grading {
  graded: AttemptRow;
  streak: StreakRecord;
  mastery: (Mastery & Pick<MasteryRow, 'grade' | 'topic'>)[];
  termKey: number;
}

/** False, with nothing written, where the child or the attempt changed after `before` was read. */
export async function writeGrade(database: Database, before: AttemptState, grading: Grading) {
  const { id, childId, status, finishedAt, chosen, seqs, correct, level } = grading.graded;
  const rows = await database.run(WRITE_GRADE, [
    ...[id, childId, before.revision, before.attempt.seqs],
    ...[status, finishedAt, chosen, seqs, correct, level],
    ...[JSON.stringify(grading.streak), JSON.stringify(grading.mastery), grading.termKey],
  ]);
  return rows.length > 0;
}
