import type { Mastery } from '../../rules/mastery';

/** SQL for the mastery rows `m` that meet a condition, as one JSON value. */
export const masteryWhere = (condition: string) => `(
  select coalesce(json_agg(json_build_array(
    m.topic, m.answered, m.correct, m.level, m.trail, m.daily_level, m.daily_trail)), '[]')
  from topic_mastery m where ${condition})`;

export type MasteryJson = [number, number, number, number, string, number, string][];

export const masteryFrom = (rows: MasteryJson): Map<number, Mastery> =>
  new Map(
    rows.map(([topic, answered, correct, level, trail, dailyLevel, dailyTrail]) => [
      topic,
      { answered, correct, level, trail, dailyLevel, dailyTrail },
    ]),
  );
