import * as z from 'zod/mini';
import { BOARD_SCOPES } from '../limits';
import { accessState } from './access';
import { fault, instant, language, subject, uuid } from './fields';
import type { RouteTable } from './route';

export const streakState = z.object({ current: z.int(), best: z.int() });

/** Over the daily rounds of the last 30 days. Null where there are none. */
const percent = z.nullable(z.int());

const subjectProgress = z.object({
  subject,
  percent,
  /** The difficulty that daily rounds aim at, from 1 to 5, to one decimal. */
  level: z.nullable(z.number()),
  /** Against about a week before. Null with a single round. */
  trend: z.nullable(z.enum(['up', 'steady', 'down'])),
});
export type SubjectProgress = z.infer<typeof subjectProgress>;

export const progressFigures = z.object({
  percent,
  subjects: z.array(subjectProgress),
  streak: streakState,
});
export type ProgressFigures = z.infer<typeof progressFigures>;

export const finishedRound = z.object({
  attemptId: uuid,
  subject,
  correct: z.int(),
  total: z.int(),
});
export type FinishedRound = z.infer<typeof finishedRound>;

/** `isLocked` says that a new attempt in this subject needs access, whatever the state. */
const tile = { subject, isLocked: z.boolean() };
const todayTile = z.discriminatedUnion('state', [
  z.object({ ...tile, state: z.enum(['locked', 'no_questions', 'not_started']) }),
  z.object({ ...tile, state: z.literal('in_progress'), attemptId: uuid, deadline: instant }),
  z.extend(finishedRound, { ...tile, state: z.literal('done') }),
]);
export type TodayTile = z.infer<typeof todayTile>;

const today = z.object({
  pupil: z.object({ id: uuid, firstName: z.string(), grade: z.int(), language }),
  date: z.iso.date(),
  term: z.int(),
  serverTime: instant,
  /** The next midnight in Baku. */
  nextDayAt: instant,
  access: accessState,
  streak: streakState,
  subjects: z.array(todayTile),
});
export type Today = z.infer<typeof today>;

const packListing = z.object({
  id: uuid,
  title: z.string(),
  subject,
  gradeFrom: z.int(),
  gradeTo: z.int(),
  suitsGrade: z.boolean(),
  /** Questions served in this cycle. Once all are, the next session starts a new cycle. */
  used: z.int(),
  total: z.int(),
  cycle: z.int(),
  openAttemptId: z.nullable(uuid),
  isLocked: z.boolean(),
});
export type PackListing = z.infer<typeof packListing>;

const board = z.object({
  place: z.nullable(z.int()),
  total: z.int(),
  /** How many more daily rounds this term it takes to be ranked. */
  roundsNeeded: z.int(),
  /** The top ten, then the viewer with two neighbours on each side. */
  rows: z.array(z.object({ place: z.int(), label: z.string(), isMe: z.boolean() })),
});
export type Board = z.infer<typeof board>;

export const pupilRoutes = {
  'GET /today': {
    summary: "The child's home: six tiles and the streak",
    caller: 'child',
    reply: today,
  },
  'GET /progress': {
    summary: "The child's percentages and streak",
    caller: 'child',
    reply: progressFigures,
  },
  'GET /topics': {
    summary: "A subject's topics that have questions, for the child's grade",
    caller: 'child',
    query: z.object({ subject }),
    reply: z.array(z.object({ id: uuid, name: z.string(), term: z.int() })),
  },
  'GET /retakes': {
    summary: "Yesterday's finished rounds",
    caller: 'child',
    reply: z.array(z.extend(finishedRound, { isLocked: z.boolean() })),
  },
  'GET /packs': {
    summary: "Olympiad packs, those for the child's grade first",
    caller: 'child',
    reply: z.array(packListing),
  },
  'GET /leaderboard': {
    summary: "This term's places, under masked labels",
    caller: 'child',
    query: z.object({ scope: z.enum(BOARD_SCOPES, fault('invalid')) }),
    reply: board,
    errors: ['access_required'],
  },
} as const satisfies RouteTable;
