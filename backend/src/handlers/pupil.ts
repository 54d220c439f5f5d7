import type { attemptRoutes } from '../../../contract/api/attempts';
import type { pupilRoutes } from '../../../contract/api/pupil';
import { resumeAttempt, saveAnswers, submitAttempt } from '../services/attempts/answering';
import { startDailyRound } from '../services/attempts/dailyRound';
import { listPacks, startPackSession } from '../services/attempts/packs';
import { listTopics, startPractice } from '../services/attempts/practice';
import { readResult } from '../services/attempts/results';
import { listRetakes, startRetake } from '../services/attempts/retakes';
import { readProgress } from '../services/progress/figures';
import { readLeaderboard } from '../services/progress/leaderboard';
import { readToday } from '../services/progress/today';
import type { Call, Handlers } from './handler';

const pupilOf = async (call: Call<'GET /today'>) => ({
  childId: call.caller.id,
  language: await call.language(),
});

const attemptOf = async (call: Call<'GET /attempts/:id'>) => ({
  ...(await pupilOf(call)),
  attemptId: call.params.id,
});

export const pupilHandlers: Handlers<keyof typeof attemptRoutes | keyof typeof pupilRoutes> = {
  'POST /rounds/daily': async (context, call) =>
    startDailyRound(context, await pupilOf(call), call.body.subject),
  'POST /practice': async (context, call) =>
    'retakeOf' in call.body
      ? startRetake(context, await pupilOf(call), call.body.retakeOf)
      : startPractice(context, await pupilOf(call), call.body),
  'POST /packs/:id/sessions': async (context, call) =>
    startPackSession(context, await pupilOf(call), call.params.id),

  'GET /attempts/:id': async (context, call) => resumeAttempt(context, await attemptOf(call)),
  'PUT /attempts/:id/answers': async (context, call) => ({
    feedback: await saveAnswers(context, await attemptOf(call), call.body.answers),
    serverTime: context.now().toISOString(),
  }),
  'POST /attempts/:id/submit': async (context, call) =>
    submitAttempt(context, await attemptOf(call), call.body.answers ?? []),
  'GET /attempts/:id/result': async (context, call) =>
    readResult(context, call.caller, call.params.id, await call.language()),

  'GET /today': (context, { caller }) => readToday(context, caller.id),
  'GET /progress': (context, { caller }) => readProgress(context, caller.id),
  'GET /topics': async (context, call) =>
    listTopics(context, await pupilOf(call), call.query.subject),
  'GET /retakes': (context, { caller }) => listRetakes(context, caller.id),
  'GET /packs': async (context, call) => listPacks(context, await pupilOf(call)),
  'GET /leaderboard': async (context, call) =>
    readLeaderboard(context, await pupilOf(call), call.query.scope),
};
