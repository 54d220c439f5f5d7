import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AttemptKind } from '../../../../contract/api/attempts';
import type { Subject } from '../../../../contract/curriculum';
import { ROUNDS_TO_BE_RANKED } from '../../../../contract/limits';
import { childId } from './accounts';

/** Read as text, so that a row is the same from the query builder and from a statement's JSON. */
const instantText = () => timestamp({ withTimezone: true, precision: 3, mode: 'string' });

/** An attempt is one row, with an array entry for each place, so that a save is one UPDATE. */
export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    childId: childId().notNull(),
    kind: text().$type<AttemptKind>().notNull(),
    subject: text().$type<Subject>().notNull(),
    day: date().notNull(),
    status: text().$type<'in_progress' | 'submitted' | 'expired'>().notNull(),
    startedAt: instantText().notNull(),
    deadline: instantText(),
    finishedAt: instantText(),
    /** What it was started from. While it is open, starting the same again resumes it. */
    source: text().notNull(),
    pack: integer(),
    cycle: integer(),
    completesPack: boolean().notNull(),
    /** The topics that it touches, each once. */
    topics: integer().array().notNull(),
    questions: integer().array().notNull(),
    versions: integer().array().notNull(),
    optionOrders: smallint().array().notNull(),
    chosen: smallint().array().notNull(),
    seqs: bigint({ mode: 'number' }).array().notNull(),
    /** Places whose answer arrived after the end. */
    latePlaces: smallint().array().notNull(),
    correct: smallint().notNull(),
    total: smallint().notNull(),
    /** The mean daily level of its topics, once it was graded. */
    level: doublePrecision().notNull(),
  },
  (table) => [
    uniqueIndex('attempts_one_daily')
      .on(table.childId, table.subject, table.day)
      .where(sql`kind = 'daily'`),
    index('attempts_recent').on(table.childId, table.subject, table.startedAt),
    uniqueIndex('attempts_open')
      .on(table.childId, table.source)
      .where(sql`status = 'in_progress'`),
    index('attempts_due')
      .on(table.deadline)
      .where(sql`status = 'in_progress' and deadline is not null`),
    index('attempts_in_pack')
      .on(table.childId, table.pack, table.cycle)
      .where(sql`pack is not null`),
  ],
);

export const topicMastery = pgTable(
  'topic_mastery',
  {
    childId: childId().notNull(),
    // The topic's own subject and grade, so that a round reads one range of the key.
    subject: text().$type<Subject>().notNull(),
    grade: smallint().notNull(),
    topic: integer().notNull(),
    answered: integer().notNull(),
    correct: integer().notNull(),
    level: doublePrecision().notNull(),
    trail: text().notNull(),
    dailyLevel: doublePrecision().notNull(),
    dailyTrail: text().notNull(),
    lastDay: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.childId, table.subject, table.grade, table.topic] })],
);

/** Dividing a merit by this gives its score in tenths of a percent. */
export const MERIT_PER_BAND = 100_000_000_000;

export const IS_RANKED = sql.raw(`rounds >= ${ROUNDS_TO_BE_RANKED}`);

/** A child's daily rounds in one term, with the boards that the child stands on. */
export const standings = pgTable(
  'standings',
  {
    childId: childId().notNull(),
    term: integer().notNull(),
    cityId: uuid().notNull(),
    districtId: uuid().notNull(),
    schoolId: uuid().notNull(),
    /** The grade and the letter. */
    className: text().notNull(),
    rounds: integer().notNull(),
    correct: integer().notNull(),
    total: integer().notNull(),
    /** Orders by average, then by rounds. Ten digits tell any two averages of a term apart. */
    merit: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`correct * 10000000000 / total * 10000 + rounds`),
  },
  (table) => {
    const byMerit = [table.term, table.merit, table.childId] as const;
    return [
      primaryKey({ columns: [table.childId, table.term] }),
      index('standings_of_city')
        .on(table.cityId, ...byMerit)
        .where(IS_RANKED),
      index('standings_of_district')
        .on(table.districtId, ...byMerit)
        .where(IS_RANKED),
      index('standings_of_school')
        .on(table.schoolId, ...byMerit)
        .where(IS_RANKED),
    ];
  },
);

/** Ranked pupils of a city or district in each score band. A trigger on standings keeps it. */
export const boardBands = pgTable(
  'board_bands',
  {
    regionId: uuid().notNull(),
    term: integer().notNull(),
    band: smallint().notNull(),
    pupils: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.regionId, table.term, table.band] })],
);

export type AttemptRow = typeof attempts.$inferSelect;
export type MasteryRow = typeof topicMastery.$inferSelect;
