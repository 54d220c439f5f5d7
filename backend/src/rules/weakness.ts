import { AIMED_ACCURACY, LEVEL_WINDOW, summarizeTrail, type AnswerTrail } from './mastery';

const LEVELS_PER_ACCURACY = 4;
/** A topic with this many answers stands halfway between its own figure and the pupil's average. */
const PRIOR_ANSWERS = 8;

/**
 * Estimates each trail's strength on the difficulty scale. Rounds steer every topic to the same
 * accuracy, so accuracy alone would say little: the difficulty of what was answered counts too.
 */
export function strengthsOf(trails: readonly AnswerTrail[]): number[] {
  const sums = trails.map((trail) => {
    const { answered, correct, difficulties } = summarizeTrail(trail);
    const points = difficulties + LEVELS_PER_ACCURACY * (correct - AIMED_ACCURACY * answered);
    return { answered, points };
  });
  const answered = sums.reduce((total, sum) => total + sum.answered, 0);
  const average = sums.reduce((total, sum) => total + sum.points, 0) / Math.max(1, answered);
  return sums.map((sum) => (sum.points + PRIOR_ANSWERS * average) / (sum.answered + PRIOR_ANSWERS));
}

function isFailing(trail: AnswerTrail): boolean {
  const { answered, correct } = summarizeTrail(trail.slice(-LEVEL_WINDOW));
  return answered === LEVEL_WINDOW && correct === 0;
}

/** Topics with a wrong answer, weakest first. Ten wrong in a row comes before any estimate. */
export function weakestFirst<Topic extends { trail: AnswerTrail }>(topics: readonly Topic[]) {
  const strengths = strengthsOf(topics.map(({ trail }) => trail));
  return topics
    .map((topic, place) => ({
      ...topic,
      ...summarizeTrail(topic.trail),
      strength: strengths[place] ?? 0,
      isFailing: isFailing(topic.trail),
    }))
    .filter(({ answered, correct }) => correct < answered)
    .sort((a, b) => Number(b.isFailing) - Number(a.isFailing) || a.strength - b.strength);
}
