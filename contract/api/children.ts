import * as z from 'zod/mini';
import { TEXT_LENGTHS } from '../limits';
import { accessState } from './access';
import { reviewedQuestion } from './attempts';
import {
  byId,
  childPassword,
  classLetter,
  fault,
  grade,
  instant,
  language,
  line,
  nothing,
  personName,
  subject,
  uuid,
} from './fields';
import { linkedParent, linkState } from './links';
import { parentProfile, passwordProof } from './parents';
import { finishedRound, progressFigures, streakState } from './pupil';
import type { RouteTable } from './route';

export const childDetails = z.object({
  firstName: personName,
  grade,
  cityId: uuid,
  /** Needed in Baku only. */
  districtId: z.optional(z.nullable(uuid)),
  school: line(TEXT_LENGTHS.school),
  classLetter,
});
export type ChildDetails = z.infer<typeof childDetails>;

export const newChild = z.extend(childDetails, {
  password: childPassword,
  /** The parent's, unless given. */
  language: z.optional(language),
  /** Sending the same one again saves over the same child, so a retry makes no twin. */
  requestId: z.optional(uuid),
});

const childCard = z.object({
  id: uuid,
  firstName: z.string(),
  grade: z.int(),
  cityId: uuid,
  districtId: uuid,
  school: z.string(),
  classLetter: z.string(),
  /** The viewer's role and link. */
  role: z.enum(['creator', 'second']),
  linkId: uuid,
  /** Sent to the creator only. */
  loginId: z.optional(z.string()),
  access: accessState,
  /** Daily rounds finished today. */
  roundsToday: z.int(),
  streak: streakState,
  /** Link requests that wait for the viewer. */
  pendingLinks: z.int(),
  /** A new school year has begun, and the creator has not said whether the child moved up. */
  askToMoveUp: z.boolean(),
});
export type ChildCard = z.infer<typeof childCard>;

/** `correct` of the last `answered` answers were right. */
const weakTopic = z.object({
  topicId: uuid,
  name: z.string(),
  subject,
  correct: z.int(),
  answered: z.int(),
});
export type WeakTopic = z.infer<typeof weakTopic>;

/** `percent` is the dashboard's, and `weakestTopic` the first of its weak topics. */
const cardWithGlance = z.extend(childCard, {
  percent: z.nullable(z.int()),
  weakestTopic: z.nullable(weakTopic),
});

const family = z.object({
  profile: parentProfile,
  /** Oldest link first. */
  children: z.array(cardWithGlance),
  /** The viewer's own requests that are pending or were declined; `leave` clears one. */
  requests: z.array(z.extend(linkState, { createdAt: instant })),
});
export type Family = z.infer<typeof family>;

const dashboard = z.extend(progressFigures, {
  child: childCard,
  access: accessState,
  /** Weakest first. */
  weakTopics: z.array(weakTopic),
  /** The last 14 days, today last. */
  days: z.array(
    z.object({ date: z.iso.date(), percent: z.nullable(z.int()), rounds: z.array(finishedRound) }),
  ),
  /** Pending and active second parents, for the creator only. */
  links: z.array(linkedParent),
});
export type Dashboard = z.infer<typeof dashboard>;

export const childRoutes = {
  'GET /family': { summary: "The parent's home, in one request", caller: 'parent', reply: family },
  'GET /children': {
    summary: "The parent's children",
    caller: 'parent',
    reply: z.array(childCard),
  },
  'POST /children': {
    summary: 'Add a child',
    caller: 'parent',
    body: newChild,
    reply: childCard,
    errors: ['too_many_children'],
  },
  'PATCH /children/:id': {
    summary: 'Edit a child. History stays',
    caller: 'parent',
    params: byId,
    body: z.partial(childDetails),
    reply: childCard,
    errors: ['not_found'],
  },
  'POST /children/:id/school-year': {
    summary: 'Say whether the child moved up a grade. Only the first answer of a year counts',
    caller: 'parent',
    params: byId,
    body: z.object({ moveUp: z.boolean(fault('required')) }),
    reply: childCard,
    errors: ['not_found'],
  },
  'POST /children/:id/password': {
    summary: "Reset a child's password, lift the sign-in lock, and end the child's sessions",
    caller: 'parent',
    params: byId,
    body: z.object({ password: childPassword }),
    reply: nothing,
    errors: ['not_found'],
  },
  'POST /children/:id/delete': {
    summary: "Delete a child with all their data. It needs the parent's password",
    caller: 'parent',
    params: byId,
    body: passwordProof,
    reply: nothing,
    errors: ['not_found', 'too_many_attempts'],
  },
  'GET /children/:id/dashboard': {
    summary: 'Where a child stands, in one request',
    caller: 'parent',
    params: byId,
    reply: dashboard,
    errors: ['not_found'],
  },
  'GET /children/:id/topics/:topicId/mistakes': {
    summary: "A child's recent mistakes in one topic, newest first",
    caller: 'parent',
    params: z.extend(byId, { topicId: uuid }),
    reply: z.object({ name: z.string(), questions: z.array(reviewedQuestion) }),
    errors: ['not_found'],
  },
} as const satisfies RouteTable;
