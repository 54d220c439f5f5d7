import { randomUUID } from 'node:crypto';
import type { AttemptKind, OpenAttempt } from '../../../../contract/api/attempts';
import type { Language, Subject } from '../../../../contract/curriculum';
import { ROUND_MINUTES } from '../../../../contract/limits';
import type { AttemptRow } from '../../db/schema';
import { masteryFrom } from '../../db/statements/masteryJson';
import { insertAttempt, readStartState, type StartState } from '../../db/statements/starting';
import { BLANK } from '../../rules/answerSheet';
import { after, bakuDay, bakuMidnight, MINUTE_MS, shiftDay, type Day } from '../../rules/calendar';
import { drawOptionOrder } from '../../rules/optionOrder';
import { SEEN_DAYS, SeenQuestions } from '../../rules/seenQuestions';
import type { PupilHistory } from '../../rules/selection';
import type { BankQuestion } from '../bank/bankQuestion';
import type { Context } from '../context';
import { orRefuse, Refusal } from '../refusal';
import { gradeOverdue, isOverdue } from './grading';
import { openAttemptView } from './views';

export interface Pupil {
  childId: string;
  language: Language;
}

export interface Starting extends StartState {
  now: Date;
  today: Day;
  history: PupilHistory;
  inOpenRounds: number[];
}

type AttemptPlan = { questions: BankQuestion[] } & Partial<
  Pick<AttemptRow, 'pack' | 'cycle' | 'completesPack'>
>;

interface AttemptRequest {
  kind: AttemptKind;
  subject: Subject;
  /** Tells this request from others of its kind. */
  from: string;
  /** Chooses the questions, or refuses. Not called where an open attempt can be resumed. */
  plan(starting: Starting): AttemptPlan | Promise<AttemptPlan>;
}

function newAttempt(
  { random }: Context,
  identity: Pick<AttemptRow, 'childId' | 'kind' | 'subject' | 'source'>,
  { questions, pack = null, cycle = null, completesPack = false }: AttemptPlan,
  now: Date,
): AttemptRow {
  const blanks = questions.map(() => BLANK);
  return {
    id: randomUUID(),
    ...identity,
    day: bakuDay(now),
    status: 'in_progress',
    startedAt: now.toISOString(),
    deadline:
      identity.kind === 'daily' ? after(now, ROUND_MINUTES * MINUTE_MS).toISOString() : null,
    finishedAt: null,
    pack,
    cycle,
    completesPack,
    topics: [...new Set(questions.map(({ topic }) => topic))],
    questions: questions.map(({ question }) => question),
    versions: questions.map(({ version }) => version),
    optionOrders: questions.map(({ keepOrder }) => drawOptionOrder(keepOrder, random)),
    chosen: blanks,
    seqs: blanks,
    latePlaces: [],
    correct: 0,
    total: questions.length,
    level: 0,
  };
}

/** Starts an attempt or returns the open one. The loser of a race goes round again and resumes. */
export async function startAttempt(
  context: Context,
  { childId, language }: Pupil,
  { kind, subject, from, plan }: AttemptRequest,
): Promise<OpenAttempt> {
  const source = `${kind} ${from}`;
  for (;;) {
    const now = context.now();
    const today = bakuDay(now);
    const seenSince = bakuMidnight(shiftDay(today, -SEEN_DAYS));
    const state = orRefuse(
      await readStartState(context.database, { childId, subject, source, today, seenSince }),
      'not_signed_in',
    );
    if (state.open.some((attempt) => isOverdue(attempt, now))) {
      await gradeOverdue(context, [childId]);
      continue;
    }
    await context.bank.reach(state.bankRevision);

    const inOpenRounds = state.open.flatMap((open) =>
      open.kind === 'daily' ? open.questions : [],
    );
    const open = state.open.find((attempt) => attempt.source === source);
    if (open) return openAttemptView(context, { attempt: open, inOpenRounds }, language);

    const history = {
      mastery: masteryFrom(state.mastery),
      seen: new SeenQuestions(state.recent.toReversed()),
    };
    const planned = await plan({ ...state, now, today, history, inOpenRounds });
    if (planned.questions.length === 0) throw new Refusal('no_questions');
    const attempt = newAttempt(context, { childId, kind, subject, source }, planned, now);
    if (await insertAttempt(context.database, { ...attempt, revision: state.revision })) {
      return openAttemptView(context, { attempt, inOpenRounds }, language);
    }
  }
}
