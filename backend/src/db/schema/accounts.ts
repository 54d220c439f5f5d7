import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { AccessState } from '../../../../contract/api/access';
import type { LinkState } from '../../../../contract/api/links';
import type { Language } from '../../../../contract/curriculum';
import type { StreakRecord } from '../../rules/streak';
import { instant } from './columns';

/** One row. The secret signs access tokens and keys the hashes of labels and throttles. */
export const installation = pgTable('installation', {
  isTheRow: boolean().primaryKey().default(true),
  secret: text().notNull(),
});

export const parents = pgTable('parents', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  email: text().notNull().unique(),
  phone: text().notNull(),
  language: text().$type<Language>().notNull(),
  passwordHash: text().notNull(),
  recoveryCodeHash: text(),
  createdAt: instant().notNull(),
});

export const schools = pgTable(
  'schools',
  {
    id: uuid().primaryKey().defaultRandom(),
    cityId: uuid().notNull(),
    key: text().notNull(),
    /** As it was first typed. */
    name: text().notNull(),
  },
  (table) => [unique('schools_in_city').on(table.cityId, table.key)],
);

const parentId = () => uuid().references(() => parents.id, { onDelete: 'cascade' });

export const children = pgTable(
  'children',
  {
    id: uuid().primaryKey().defaultRandom(),
    creatorId: parentId().notNull(),
    requestId: uuid(),
    loginId: text().notNull().unique(),
    passwordHash: text().notNull(),
    firstName: text().notNull(),
    language: text().$type<Language>().notNull(),
    grade: smallint().notNull(),
    /** The school year for which the creator last gave or confirmed the grade. */
    gradeYear: smallint().notNull(),
    cityId: uuid().notNull(),
    districtId: uuid().notNull(),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    /** As this child's parent typed it. */
    school: text().notNull(),
    classLetter: text().notNull(),
    accessPlan: text().$type<AccessState['plan']>(),
    accessExpiresAt: instant(),
    streak: jsonb().$type<StreakRecord>().notNull(),
    /** Goes up with each finished attempt, so that two of them never grade from one state. */
    revision: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('children_by_request').on(table.creatorId, table.requestId),
    index('children_by_school').on(table.schoolId),
  ],
);

export const childId = () => uuid().references(() => children.id, { onDelete: 'cascade' });

export const parentLinks = pgTable(
  'parent_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    parentId: parentId().notNull(),
    childId: childId().notNull(),
    role: text().$type<'creator' | 'second'>().notNull(),
    status: text().$type<LinkState['status']>().notNull(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    unique('parent_links_once').on(table.parentId, table.childId),
    index('parent_links_by_child').on(table.childId),
  ],
);

/** A child has one code at most, and using it removes it. */
export const linkCodes = pgTable('link_codes', {
  childId: childId().primaryKey(),
  code: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

/** A row outlives its child, so that a transaction can never serve a second one. */
export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    childId: uuid().references(() => children.id, { onDelete: 'set null' }),
    parentId: uuid().references(() => parents.id, { onDelete: 'set null' }),
    days: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('purchases_by_child').on(table.childId),
    index('purchases_by_parent').on(table.parentId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    parentId: parentId(),
    childId: childId(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    check('sessions_one_owner', sql`num_nonnulls(parent_id, child_id) = 1`),
    index('sessions_by_parent').on(table.parentId),
    index('sessions_by_child').on(table.childId),
  ],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    generation: integer().notNull(),
  },
  (table) => [index('refresh_tokens_by_session').on(table.sessionId)],
);

export const throttles = pgTable('throttles', {
  key: text().primaryKey(),
  failures: jsonb().$type<number[]>().notNull(),
  lockedUntil: instant(),
  updatedAt: instant().notNull(),
});

export type ParentRow = typeof parents.$inferSelect;
export type ChildRow = typeof children.$inferSelect;
export type LinkRow = typeof parentLinks.$inferSelect;
