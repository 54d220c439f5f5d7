import { eq } from 'drizzle-orm';
import type { z } from 'zod/mini';
import type { ParentProfile, profileChange, registration } from '../../../../contract/api/parents';
import { failureCode, UNIQUE_VIOLATION } from '../../db/database';
import { parents, type ParentRow } from '../../db/schema';
import type { Context } from '../context';
import { badField, orRefuse, Refusal } from '../refusal';
import { hashPassword } from './passwords';
import { openSession } from './sessions';
import { provenParent } from './signIn';

export async function registerParent(
  context: Context,
  { password, ...details }: z.output<typeof registration>,
) {
  const [parent] = await context.database.orm
    .insert(parents)
    .values({ ...details, passwordHash: await hashPassword(password), createdAt: context.now() })
    .onConflictDoNothing()
    .returning();
  return openSession(context, 'parent', orRefuse(parent, 'email_taken'));
}

export async function signedInParent({ database }: Context, parentId: string): Promise<ParentRow> {
  return orRefuse(
    (await database.orm.select().from(parents).where(eq(parents.id, parentId)))[0],
    'not_signed_in',
  );
}

export function profileOf({
  id,
  name,
  email,
  phone,
  language,
  recoveryCodeHash,
}: ParentRow): ParentProfile {
  return { id, name, email, phone, language, hasRecoveryCode: recoveryCodeHash !== null };
}

/** Children borrow a parent's phone, so grave changes ask for the password again. */
export async function confirmPassword(
  context: Context,
  parentId: string,
  password: string | undefined,
): Promise<ParentRow> {
  if (password === undefined) throw badField('password', 'required');
  const { email } = await signedInParent(context, parentId);
  const parent = await provenParent(context, email, password);
  if (!parent) throw badField('password', 'wrong_password');
  return parent;
}

export async function editProfile(
  context: Context,
  parentId: string,
  change: z.output<typeof profileChange>,
) {
  const parent = await signedInParent(context, parentId);
  const { name = parent.name, email = parent.email, phone = parent.phone, password } = change;
  if (email !== parent.email) await confirmPassword(context, parentId, password);
  try {
    await context.database.orm
      .update(parents)
      .set({ name, email, phone })
      .where(eq(parents.id, parentId));
  } catch (error) {
    throw failureCode(error) === UNIQUE_VIOLATION ? new Refusal('email_taken') : error;
  }
  return profileOf({ ...parent, name, email, phone });
}

/** The children that this parent made, and all their data, go with the row. */
export async function deleteParent(context: Context, parentId: string, password: string) {
  await confirmPassword(context, parentId, password);
  await context.database.transaction((orm) => orm.delete(parents).where(eq(parents.id, parentId)));
}
