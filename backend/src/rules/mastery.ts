export interface GradedAnswer {
  difficulty: number;
  isCorrect: boolean;
}

/** The latest answers, oldest first, a letter each: a–e wrong and A–E right at difficulty 1–5. */
export type AnswerTrail = string;

export interface Mastery {
  answered: number;
  correct: number;
  /** Reads every answer, and aims practice. */
  level: number;
  trail: AnswerTrail;
  /** Reads daily answers alone, so that failing practice on purpose cannot ease a daily round. */
  dailyLevel: number;
  dailyTrail: AnswerTrail;
}

export const AIMED_ACCURACY = 0.6;
export const LEVEL_WINDOW = 10;
const TRAIL_LENGTH = 40;
const LETTERS = 'abcdeABCDE';

export const NO_MASTERY: Mastery = {
  answered: 0,
  correct: 0,
  level: 2,
  trail: '',
  dailyLevel: 2,
  dailyTrail: '',
};

export function summarizeTrail(trail: AnswerTrail) {
  let [correct, difficulties] = [0, 0];
  for (const letter of trail) {
    const code = LETTERS.indexOf(letter);
    correct += code >= 5 ? 1 : 0;
    difficulties += (code % 5) + 1;
  }
  return { answered: trail.length, correct, difficulties };
}

function nextLevel(level: number, trail: AnswerTrail): number {
  const { answered, correct } = summarizeTrail(trail.slice(-LEVEL_WINDOW));
  const moved = level + 0.5 * (correct / answered - AIMED_ACCURACY) * 2;
  // Rounded, so that binary dust cannot tip a level of exactly 2.5 downwards.
  return Math.round(Math.min(5, Math.max(1, moved)) * 1e6) / 1e6;
}

/** One topic's mastery after a finished attempt that held these answers in it. */
export function masteryAfter(
  before: Mastery,
  answers: readonly GradedAnswer[],
  isDaily: boolean,
): Mastery {
  const letters = answers
    .map(({ difficulty, isCorrect }) => LETTERS.charAt(difficulty - 1 + (isCorrect ? 5 : 0)))
    .join('');
  const trail = (before.trail + letters).slice(-TRAIL_LENGTH);
  const dailyTrail = (before.dailyTrail + (isDaily ? letters : '')).slice(-TRAIL_LENGTH);
  return {
    answered: before.answered + answers.length,
    correct: before.correct + answers.filter(({ isCorrect }) => isCorrect).length,
    level: nextLevel(before.level, trail),
    trail,
    dailyLevel: isDaily ? nextLevel(before.dailyLevel, dailyTrail) : before.dailyLevel,
    dailyTrail,
  };
}

/** The new mastery of each topic that a finished attempt touched. */
export function masteryByTopicAfter(
  before: ReadonlyMap<number, Mastery>,
  answers: readonly (GradedAnswer & { topic: number })[],
  isDaily: boolean,
): Map<number, Mastery> {
  const topics = new Set(answers.map(({ topic }) => topic));
  return new Map(
    [...topics].map((topic) => {
      const inTopic = answers.filter((answer) => answer.topic === topic);
      return [topic, masteryAfter(before.get(topic) ?? NO_MASTERY, inTopic, isDaily)];
    }),
  );
}
