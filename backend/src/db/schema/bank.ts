import {
  boolean,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Localized, Subject } from '../../../../contract/curriculum';

/** Who last changed a row. A newer starter bank leaves an editor's rows alone. */
export type Origin = 'starter' | 'editor';

// Rows are numbered by the loader, which holds the lock on bank_state. Attempts store the numbers.
const identity = () => ({
  number: integer().primaryKey(),
  id: uuid().notNull().defaultRandom(),
  origin: text().$type<Origin>().notNull(),
});

/** One row. */
export const bankState = pgTable('bank_state', {
  isTheRow: boolean().primaryKey().default(true),
  /** Goes up with each change, which tells every server to read what is new. */
  revision: integer().notNull().default(0),
  starterVersion: text(),
});

export const topics = pgTable(
  'topics',
  {
    ...identity(),
    subject: text().$type<Subject>().notNull(),
    grade: smallint().notNull(),
    key: text().notNull(),
    term: smallint().notNull(),
    name: jsonb().$type<Localized>().notNull(),
  },
  (table) => [unique('topics_by_key').on(table.subject, table.grade, table.key)],
);

export const packs = pgTable('packs', {
  ...identity(),
  key: text().notNull().unique(),
  subject: text().$type<Subject>().notNull(),
  gradeFrom: smallint().notNull(),
  gradeTo: smallint().notNull(),
  title: jsonb().$type<Localized>().notNull(),
});

export const questions = pgTable('questions', {
  ...identity(),
  /** The id column of the question file. */
  key: text().notNull().unique(),
  version: integer().notNull(),
  /** Of the current version, to see at once whether a file changes it. */
  digest: text().notNull(),
  retired: boolean().notNull(),
  changedIn: integer().notNull(),
});

/** Never changed or deleted: an attempt keeps the versions that it showed. */
export const questionVersions = pgTable('question_versions', {
  number: integer().primaryKey(),
  question: integer()
    .notNull()
    .references(() => questions.number),
  topic: integer()
    .notNull()
    .references(() => topics.number),
  pack: integer().references(() => packs.number),
  difficulty: smallint().notNull(),
  kind: text().notNull(),
  keepOrder: boolean().notNull(),
  correctIndex: smallint().notNull(),
  /** Each holds the question, its four options and its explanation; see rules/wording.ts. */
  az: text().notNull(),
  en: text().notNull(),
  ru: text().notNull(),
});

export type TopicRow = typeof topics.$inferSelect;
export type PackRow = typeof packs.$inferSelect;
