import { eq } from 'drizzle-orm';
import { theRow, type Orm } from '../../db/database';
import { throttles } from '../../db/schema';
import { afterFailure, lockOn, type ThrottleState } from '../../rules/throttle';
import { keyedHash, type Context } from '../context';
import { Refusal } from '../refusal';

const POLICIES = {
  childSignIn: { failures: 5, refusal: 'sign_in_locked', successClears: true },
  parentPassword: { failures: 10, refusal: 'too_many_attempts', successClears: true },
  recovery: { failures: 5, refusal: 'too_many_attempts', successClears: true },
  // A guesser could otherwise wipe the count with a code of their own.
  linkCode: { failures: 10, refusal: 'too_many_attempts', successClears: false },
} as const;

type Policy = keyof typeof POLICIES;

const keyOf = (context: Context, policy: Policy, subject: string) =>
  keyedHash(context, 'throttle', policy, subject).toString('base64url');

export async function liftThrottle(context: Context, orm: Orm, policy: Policy, subject: string) {
  await orm.delete(throttles).where(eq(throttles.key, keyOf(context, policy, subject)));
}

function countFailure(context: Context, key: string, limit: number): Promise<ThrottleState> {
  return context.database.transaction(async (orm) => {
    const updatedAt = context.now();
    // The upsert locks the row, so that parallel failures are all counted.
    const stored = await orm
      .insert(throttles)
      .values({ key, failures: [], updatedAt })
      .onConflictDoUpdate({ target: throttles.key, set: { updatedAt } })
      .returning();
    const state = afterFailure(theRow(stored), limit, updatedAt);
    await orm.update(throttles).set(state).where(eq(throttles.key, key));
    return state;
  });
}

/** Tries a secret under a limit on failures. `check` gives what it unlocks, or undefined. */
export async function throttled<Unlocked>(
  context: Context,
  policy: Policy,
  subject: string,
  check: () => Promise<Unlocked | undefined>,
): Promise<Unlocked | undefined> {
  const { orm } = context.database;
  const { failures, refusal, successClears } = POLICIES[policy];
  const key = keyOf(context, policy, subject);
  const read = async () => (await orm.select().from(throttles).where(eq(throttles.key, key)))[0];
  const refuseIfLocked = (state: ThrottleState | undefined) => {
    const now = context.now();
    const lockedUntil = lockOn(state, now)?.toISOString();
    if (lockedUntil) throw new Refusal(refusal, { lockedUntil, serverTime: now.toISOString() });
  };

  refuseIfLocked(await read());
  const unlocked = await check();
  // Read again: of many guesses sent at once, a right one after the lock must fail as well.
  const state = unlocked === undefined ? await countFailure(context, key, failures) : await read();
  refuseIfLocked(state);
  if (unlocked !== undefined && state && successClears)
    await liftThrottle(context, orm, policy, subject);
  return unlocked;
}
