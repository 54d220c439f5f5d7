import * as z from 'zod/mini';
import { OPTION_COUNT, PRACTICE_LENGTHS } from '../limits';
import { byId, fault, instant, subject, uuid } from './fields';
import type { RouteTable } from './route';

const wholeUpTo = (most: number) =>
  z.int(fault('invalid')).check(z.gte(0, fault('invalid')), z.lte(most, fault('invalid')));

/** Counts in the order shown. */
const optionIndex = wholeUpTo(OPTION_COUNT - 1);

/** For each question the highest `seq` wins; in practice the first answer stands. */
const sentAnswer = z.object({
  questionId: uuid,
  chosenIndex: z.nullable(optionIndex),
  seq: wholeUpTo(Number.MAX_SAFE_INTEGER),
});
export type SentAnswer = z.infer<typeof sentAnswer>;

const sentAnswers = z
  .array(sentAnswer, fault('required'))
  .check(z.maxLength(500, fault('too_long')));

const askedQuestion = z.object({ id: uuid, text: z.string(), options: z.array(z.string()) });
export type AskedQuestion = z.infer<typeof askedQuestion>;

const verdict = {
  chosenIndex: z.nullable(optionIndex),
  correctIndex: optionIndex,
  isCorrect: z.boolean(),
  explanation: z.string(),
};

const practiceFeedback = z.object({ questionId: uuid, ...verdict });
export type PracticeFeedback = z.infer<typeof practiceFeedback>;

export const reviewedQuestion = z.extend(askedQuestion, { ...verdict, topicId: uuid });
export type ReviewedQuestion = z.infer<typeof reviewedQuestion>;

const heading = {
  id: uuid,
  kind: z.enum(['daily', 'practice', 'retake', 'pack']),
  subject,
  /** The Baku date on which it started. */
  date: z.iso.date(),
  /** A practice test's topic, or a pack's title. */
  title: z.nullable(z.string()),
  /** A pack's cycle, from 1. */
  cycle: z.nullable(z.int()),
};

export const openAttempt = z.object({
  ...heading,
  /** Null where there is no timer. */
  deadline: z.nullable(instant),
  serverTime: instant,
  questions: z.array(askedQuestion),
  answers: z.array(sentAnswer),
  /** In practice, for the questions answered so far. */
  feedback: z.array(practiceFeedback),
});
export type OpenAttempt = z.infer<typeof openAttempt>;
export type AttemptKind = OpenAttempt['kind'];

const attemptResult = z.object({
  ...heading,
  status: z.enum(['submitted', 'expired']),
  correct: z.int(),
  total: z.int(),
  percent: z.int(),
  /** Answers that reached the server after the attempt ended, and were not counted. */
  lateAnswers: z.int(),
  /** This session used up its pack. The next one starts a new cycle. */
  completesPack: z.boolean(),
  topics: z.array(z.object({ topicId: uuid, name: z.string(), correct: z.int(), total: z.int() })),
  questions: z.array(reviewedQuestion),
});
export type AttemptResult = z.infer<typeof attemptResult>;

export const attemptRoutes = {
  'POST /rounds/daily': {
    summary: "Start today's round, or get the open one as it stands",
    caller: 'child',
    body: z.object({ subject }),
    reply: openAttempt,
    errors: ['access_required', 'round_done', 'no_questions'],
  },
  'POST /practice': {
    summary: "Start or resume a practice test on one topic, or a retake of yesterday's round",
    caller: 'child',
    body: z.union(
      [
        z.object({ topicId: uuid, length: z.literal(PRACTICE_LENGTHS, fault('invalid')) }),
        z.object({ retakeOf: uuid }),
      ],
      fault('invalid'),
    ),
    reply: openAttempt,
    errors: ['not_found', 'access_required', 'no_questions', 'retake_unavailable', 'round_open'],
  },
  'POST /packs/:id/sessions': {
    summary: "Start or resume a session of a pack's unseen questions",
    caller: 'child',
    params: byId,
    reply: openAttempt,
    errors: ['not_found', 'access_required', 'no_questions'],
  },
  'GET /attempts/:id': {
    summary: 'An open attempt as it stands',
    caller: 'child',
    params: byId,
    reply: openAttempt,
    errors: ['not_found', 'attempt_finished'],
  },
  'PUT /attempts/:id/answers': {
    summary: 'Save answers. In practice, the reply has the feedback on them',
    caller: 'child',
    params: byId,
    body: z.object({ answers: sentAnswers }),
    reply: z.object({ serverTime: instant, feedback: z.array(practiceFeedback) }),
    errors: ['not_found', 'attempt_finished', 'round_open'],
  },
  'POST /attempts/:id/submit': {
    summary: 'Finish an attempt, with any unsent answers. It can be repeated',
    caller: 'child',
    params: byId,
    body: z.object({ answers: z.optional(sentAnswers) }),
    reply: attemptResult,
    errors: ['not_found', 'round_open'],
  },
  'GET /attempts/:id/result': {
    summary: 'A finished attempt, for the child or a linked parent',
    caller: 'account',
    params: byId,
    reply: attemptResult,
    errors: ['not_found', 'attempt_open', 'round_open'],
  },
} as const satisfies RouteTable;
