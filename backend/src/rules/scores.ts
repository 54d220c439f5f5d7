import { dayNumber, type Day } from './calendar';

interface Score {
  correct: number;
  total: number;
}

export const percentOf = ({ correct, total }: Score): number => Math.round((100 * correct) / total);

/** Null where there is nothing to score, which is not the same as 0%. */
export function overallPercent(scores: readonly Score[]): number | null {
  if (scores.length === 0) return null;
  const sum = (part: keyof Score) => scores.reduce((total, score) => total + score[part], 0);
  return percentOf({ correct: sum('correct'), total: sum('total') });
}

const TREND_DAYS = 7;
const STEADY_WITHIN = 0.2;

/** A subject's level now, and against a week before, from its rounds in date order. */
export function levelAndTrend(rounds: readonly { day: Day; level: number }[]) {
  const [first, latest] = [rounds[0], rounds.at(-1)];
  if (!first || !latest) return { level: null, trend: null };
  const level = Math.round(latest.level * 10) / 10;
  if (first === latest) return { level, trend: null };

  const weekBefore = dayNumber(latest.day) - TREND_DAYS;
  const earlier = rounds.findLast(({ day }) => dayNumber(day) <= weekBefore) ?? first;
  const change = latest.level - earlier.level;
  if (Math.abs(change) < STEADY_WITHIN) return { level, trend: 'steady' as const };
  return { level, trend: change > 0 ? ('up' as const) : ('down' as const) };
}
