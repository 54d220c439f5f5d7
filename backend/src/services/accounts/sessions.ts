import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, inArray, lt, ne } from 'drizzle-orm';
import type { Role } from '../../../../contract/api/route';
import type { SessionReply } from '../../../../contract/api/sessions';
import type { Language } from '../../../../contract/curriculum';
import { theRow, type Orm } from '../../db/database';
import { children, parents, refreshTokens, sessions } from '../../db/schema';
import { after, DAY_MS } from '../../rules/calendar';
import type { Context } from '../context';
import { orRefuse, Refusal } from '../refusal';
import { signAccessToken, type Caller } from './accessTokens';

/** Counted from a session's last use, and longer than the summer holidays. */
const IDLE_LIFETIME_MS = 180 * DAY_MS;

const ACCOUNTS = {
  parent: { table: parents, name: parents.name, owner: 'parentId' },
  child: { table: children, name: children.firstName, owner: 'childId' },
} as const;

export type AccountRef = Pick<Caller, 'id' | 'role'>;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

function selectAccount(orm: Orm, { id, role }: AccountRef) {
  const { table, name } = ACCOUNTS[role];
  return orm
    .select({ name, language: table.language, passwordHash: table.passwordHash })
    .from(table)
    .where(eq(table.id, id));
}

async function issueTokens(
  context: Context,
  orm: Orm,
  caller: Caller,
  generation: number,
): Promise<SessionReply> {
  const refreshToken = randomBytes(32).toString('base64url');
  await orm
    .insert(refreshTokens)
    .values({ hash: hashOf(refreshToken), sessionId: caller.sessionId, generation });
  const { name, language } = theRow(await selectAccount(orm, caller));
  const accessToken = await signAccessToken(context, caller);
  return {
    accessToken,
    refreshToken,
    account: { id: caller.id, role: caller.role, name, language },
  };
}

/** Refused where the password that was checked has been changed meanwhile. */
export function openSession(
  context: Context,
  role: Role,
  checked: { id: string; passwordHash: string },
) {
  const account = { id: checked.id, role };
  return context.database.transaction(async (orm) => {
    const [current] = await selectAccount(orm, account).for('share');
    if (current?.passwordHash !== checked.passwordHash) throw new Refusal('wrong_credentials');
    const session = await orm
      .insert(sessions)
      .values({
        [ACCOUNTS[role].owner]: account.id,
        expiresAt: after(context.now(), IDLE_LIFETIME_MS),
      })
      .returning();
    return issueTokens(context, orm, { ...account, sessionId: theRow(session).id }, 0);
  });
}

/**
 * A refresh token stays good until one issued after it is used. So a lost reply or two parallel
 * refreshes sign nobody out, and an old token still dies.
 */
export function refreshSession(context: Context, refreshToken: string): Promise<SessionReply> {
  return context.database.transaction(async (orm) => {
    const now = context.now();
    const [found] = await orm
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, hashOf(refreshToken)));
    const { sessionId, generation } = orRefuse(found, 'not_signed_in');
    const [session] = await orm
      .update(sessions)
      .set({ expiresAt: after(now, IDLE_LIFETIME_MS) })
      .where(and(eq(sessions.id, sessionId), gt(sessions.expiresAt, now)))
      .returning();
    const id = orRefuse(session?.parentId ?? session?.childId, 'not_signed_in');
    await orm
      .delete(refreshTokens)
      .where(and(eq(refreshTokens.sessionId, sessionId), lt(refreshTokens.generation, generation)));
    return issueTokens(
      context,
      orm,
      { id, role: session?.parentId ? 'parent' : 'child', sessionId },
      generation + 1,
    );
  });
}

export async function closeSession({ database: { orm } }: Context, refreshToken: string) {
  const owner = orm
    .select({ id: refreshTokens.sessionId })
    .from(refreshTokens)
    .where(eq(refreshTokens.hash, hashOf(refreshToken)));
  await orm.delete(sessions).where(inArray(sessions.id, owner));
}

export async function closeSessionsOf(orm: Orm, { id, role }: AccountRef, keptSessionId?: string) {
  const others = keptSessionId === undefined ? undefined : ne(sessions.id, keptSessionId);
  await orm.delete(sessions).where(and(eq(sessions[ACCOUNTS[role].owner], id), others));
}

export async function isSessionOpen({ database }: Context, sessionId: string): Promise<boolean> {
  return (await database.orm.$count(sessions, eq(sessions.id, sessionId))) > 0;
}

export async function accountLanguage(
  { database }: Context,
  account: AccountRef,
): Promise<Language> {
  return orRefuse((await selectAccount(database.orm, account))[0], 'not_signed_in').language;
}

export async function setAccountLanguage(
  { database }: Context,
  { id, role }: AccountRef,
  language: Language,
) {
  const { table } = ACCOUNTS[role];
  await database.orm.update(table).set({ language }).where(eq(table.id, id));
}
