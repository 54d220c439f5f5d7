import { MINUTE_MS } from './calendar';

/** Failures count for this long, and a lock lasts as long. */
export const THROTTLE_MS = 15 * MINUTE_MS;

export interface ThrottleState {
  /** Instants in milliseconds. */
  failures: number[];
  lockedUntil: Date | null;
}

export const lockOn = (state: ThrottleState | undefined, now: Date): Date | null =>
  state?.lockedUntil && state.lockedUntil > now ? state.lockedUntil : null;

/** The failure that reaches the limit already locks. Tries during a lock do not lengthen it. */
export function afterFailure(state: ThrottleState, limit: number, now: Date): ThrottleState {
  if (lockOn(state, now)) return state;
  const failures = [...state.failures.filter((at) => at > +now - THROTTLE_MS), +now];
  return failures.length >= limit
    ? { failures: [], lockedUntil: new Date(+now + THROTTLE_MS) }
    : { failures, lockedUntil: null };
}
