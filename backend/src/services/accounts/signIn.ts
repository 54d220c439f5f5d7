import { eq } from 'drizzle-orm';
import { children, parents } from '../../db/schema';
import type { Context } from '../context';
import { orRefuse } from '../refusal';
import { isPasswordRight } from './passwords';
import { openSession } from './sessions';
import { throttled } from './throttles';

async function withPassword<Account extends { passwordHash: string }>(
  [account]: Account[],
  password: string,
) {
  return (await isPasswordRight(account?.passwordHash, password)) ? account : undefined;
}

export const parentsWithEmail = ({ database }: Context, email: string) =>
  database.orm.select().from(parents).where(eq(parents.email, email));

/** The parent with this e-mail and password. Wrong tries count towards a lock. */
export const provenParent = (context: Context, email: string, password: string) =>
  throttled(context, 'parentPassword', email, async () =>
    withPassword(await parentsWithEmail(context, email), password),
  );

export async function signInParent(context: Context, email: string, password: string) {
  return openSession(
    context,
    'parent',
    orRefuse(await provenParent(context, email, password), 'wrong_credentials'),
  );
}

/** The lock belongs to the typed ID, whether or not a child has it. */
export async function signInChild(context: Context, loginId: string, password: string) {
  const child = await throttled(context, 'childSignIn', loginId, async () =>
    withPassword(
      await context.database.orm.select().from(children).where(eq(children.loginId, loginId)),
      password,
    ),
  );
  return openSession(context, 'child', orRefuse(child, 'wrong_credentials'));
}
