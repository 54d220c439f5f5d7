import { eq, lt, notExists } from 'drizzle-orm';
import { children, linkCodes, schools, sessions, throttles } from '../db/schema';
import { after, MINUTE_MS } from '../rules/calendar';
import { THROTTLE_MS } from '../rules/throttle';
import { gradeOverdue } from './attempts/grading';
import type { Context } from './context';

const SWEEP_EVERY_MS = 10_000;
const TIDY_EVERY_MS = 30 * MINUTE_MS;

export async function removeStaleRows(context: Context): Promise<void> {
  const { orm } = context.database;
  const now = context.now();
  await orm.delete(sessions).where(lt(sessions.expiresAt, now));
  await orm.delete(linkCodes).where(lt(linkCodes.expiresAt, now));
  await orm.delete(throttles).where(lt(throttles.updatedAt, after(now, -THROTTLE_MS)));
  const pupils = orm
    .select({ id: children.id })
    .from(children)
    .where(eq(children.schoolId, schools.id));
  await orm.delete(schools).where(notExists(pupils));
}

/** Runs a job again and again, never twice at once. Stopping waits for a run under way. */
function repeat(everyMs: number, job: () => Promise<unknown>, report: (error: unknown) => void) {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= job()
      .catch(report)
      .finally(() => (running = undefined));
  }, everyMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}

/** Grades the rounds that nobody came back to, and tidies up. Gives a function that stops it. */
export function startUpkeep(
  context: Context,
  report: (error: unknown) => void,
): () => Promise<unknown> {
  const stops = [
    repeat(SWEEP_EVERY_MS, () => gradeOverdue(context), report),
    repeat(TIDY_EVERY_MS, () => removeStaleRows(context).then(context.database.tidy), report),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}
