import { and, eq } from 'drizzle-orm';
import type { z } from 'zod/mini';
import type { passwordChange, recovery } from '../../../../contract/api/parents';
import { parents, type ParentRow } from '../../db/schema';
import type { Context } from '../context';
import { orRefuse } from '../refusal';
import type { Caller } from './accessTokens';
import { confirmPassword } from './parentAccount';
import { hashPassword, isPasswordRight, readableCode } from './passwords';
import { closeSessionsOf, openSession } from './sessions';
import { parentsWithEmail } from './signIn';
import { liftThrottle, throttled } from './throttles';

/** Sixteen characters of five bits each, in groups that are easy to copy by hand. */
const groupedCode = () => Array.from({ length: 4 }, () => readableCode(4)).join('-');

/** Only the first of two parallel changes wins, which also makes a recovery code single-use. */
async function replacePassword(
  context: Context,
  parent: ParentRow,
  password: string,
  { keptSessionId, usesRecoveryCode }: { keptSessionId?: string; usesRecoveryCode?: boolean } = {},
): Promise<ParentRow> {
  const passwordHash = await hashPassword(password);
  return context.database.transaction(async (orm) => {
    const [changed] = await orm
      .update(parents)
      .set({ passwordHash, ...(usesRecoveryCode && { recoveryCodeHash: null }) })
      .where(and(eq(parents.id, parent.id), eq(parents.passwordHash, parent.passwordHash)))
      .returning();
    await closeSessionsOf(orm, { id: parent.id, role: 'parent' }, keptSessionId);
    await liftThrottle(context, orm, 'parentPassword', parent.email);
    return orRefuse(changed, 'wrong_credentials');
  });
}

export async function changePassword(
  context: Context,
  caller: Caller,
  { password, newPassword }: z.output<typeof passwordChange>,
) {
  const parent = await confirmPassword(context, caller.id, password);
  await replacePassword(context, parent, newPassword, { keptSessionId: caller.sessionId });
}

export async function makeRecoveryCode(context: Context, parentId: string, password: string) {
  await confirmPassword(context, parentId, password);
  const code = groupedCode();
  const recoveryCodeHash = await hashPassword(code.replaceAll('-', ''));
  await context.database.orm
    .update(parents)
    .set({ recoveryCodeHash })
    .where(eq(parents.id, parentId));
  return code;
}

export async function recoverAccount(
  context: Context,
  { email, code, newPassword }: z.output<typeof recovery>,
) {
  const parent = await throttled(context, 'recovery', email, async () => {
    const [named] = await parentsWithEmail(context, email);
    return (await isPasswordRight(named?.recoveryCodeHash, code)) ? named : undefined;
  });
  const recovered = await replacePassword(
    context,
    orRefuse(parent, 'wrong_credentials'),
    newPassword,
    { usesRecoveryCode: true },
  );
  return openSession(context, 'parent', recovered);
}

/** For the operator. Gives the new password, or null where no parent has this e-mail. */
export async function resetParentPassword(context: Context, email: string): Promise<string | null> {
  const [parent] = await parentsWithEmail(context, email);
  if (!parent) return null;
  const password = groupedCode();
  await replacePassword(context, parent, password);
  return password;
}
