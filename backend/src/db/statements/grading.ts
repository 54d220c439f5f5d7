import type { Mastery } from '../../rules/mastery';
import type { StreakRecord } from '../../rules/streak';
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

type Grading = Pick<
  AttemptRow,
  'id' | 'childId' | 'status' | 'finishedAt' | 'chosen' | 'seqs' | 'correct' | 'level'
> & {
  /** The child's and the attempt's, as they were read. */
  readRevision: number;
  readSeqs: number[];
  streak: StreakRecord;
  mastery: (Mastery & Pick<MasteryRow, 'grade' | 'topic'>)[];
  termKey: number;
};

/**
 * No row, and nothing written, where the child or the attempt changed after it was read, or the
 * group has another grading of that child. Like every writer, it locks children in order, each
 * before their attempt. The later steps hang on `closed`, so either all of them happen or none.
 */
export const writeGrade = groupedStatement<Grading, object>({
  name: 'write_grades',
  fields: {
    id: 'uuid',
    childId: 'uuid',
    status: 'text',
    finishedAt: 'timestamptz',
    chosen: 'smallint[]',
    seqs: 'bigint[]',
    correct: 'smallint',
    level: 'float8',
    readRevision: 'int',
    readSeqs: 'bigint[]',
    streak: 'jsonb',
    mastery: 'json',
    termKey: 'int',
  },
  text: `
    , pupils as materialized (
      select * from (select distinct on ("childId") * from calls order by "childId") as sorted,
      lateral (
        select city_id, district_id, school_id, grade || class_letter as class_name
        from children where id = "childId" and revision = "readRevision" for no key update
      ) as unchanged
    ), closed as (
      update attempts a
      set status = p.status, finished_at = "finishedAt", chosen = p.chosen, seqs = p.seqs,
        correct = p.correct, level = p.level
      from pupils p
      where a.id = p.id and a.status = 'in_progress' and a.seqs = "readSeqs"
      returning p.*, kind, subject, day, total
    ), counted as (
      update children set revision = revision + 1, streak = closed.streak
      from closed where children.id = "childId"
    ), learned as (
      insert into topic_mastery (child_id, subject, grade, topic, answered, correct, level, trail,
        daily_level, daily_trail, last_day)
      select "childId", subject, m.*, day
      from closed, json_to_recordset(mastery) as m (grade smallint, topic int, answered int,
        correct int, level float8, trail text, "dailyLevel" float8, "dailyTrail" text)
      on conflict (child_id, subject, grade, topic) do update
      set answered = excluded.answered, correct = excluded.correct, level = excluded.level,
        trail = excluded.trail, daily_level = excluded.daily_level,
        daily_trail = excluded.daily_trail,
        last_day = greatest(topic_mastery.last_day, excluded.last_day)
    ), ranked as (
      insert into standings (child_id, term, city_id, district_id, school_id, class_name, rounds,
        correct, total)
      select "childId", "termKey", city_id, district_id, school_id, class_name, 1, correct, total
      from closed where kind = 'daily'
      on conflict (child_id, term) do update
      set rounds = standings.rounds + 1, correct = standings.correct + excluded.correct,
        total = standings.total + excluded.total
    )
    select turn from closed`,
});
