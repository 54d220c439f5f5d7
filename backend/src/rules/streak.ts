import { dayNumber, type Day } from './calendar';

export interface StreakRecord {
  /** The length of the run that ends on `lastDay`. */
  run: number;
  best: number;
  lastDay: Day | null;
  /** The run before this one, if a single day parts them. A round open at midnight may fill it. */
  runBeforeGap: number;
}

export const NO_STREAK: StreakRecord = { run: 0, best: 0, lastDay: null, runBeforeGap: 0 };

export function streakAfterRound(streak: StreakRecord, roundDay: Day): StreakRecord {
  const gap = streak.lastDay ? dayNumber(roundDay) - dayNumber(streak.lastDay) : Infinity;
  const next = { ...streak };
  if (gap === 1) {
    Object.assign(next, { run: streak.run + 1, lastDay: roundDay });
  } else if (gap > 1) {
    Object.assign(next, { run: 1, lastDay: roundDay, runBeforeGap: gap === 2 ? streak.run : 0 });
  } else if (gap === -streak.run) {
    Object.assign(next, { run: streak.run + 1 + streak.runBeforeGap, runBeforeGap: 0 });
  }
  return { ...next, best: Math.max(next.best, next.run) };
}

/** A streak lives through today, and ends once a whole day has passed without a round. */
export function streakOn({ run, best, lastDay }: StreakRecord, today: Day) {
  const isAlive = lastDay !== null && dayNumber(today) - dayNumber(lastDay) <= 1;
  return { current: isAlive ? run : 0, best };
}
