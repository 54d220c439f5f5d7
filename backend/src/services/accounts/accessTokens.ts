import { errors, jwtVerify, SignJWT } from 'jose';
import type { Role } from '../../../../contract/api/route';
import { after, MINUTE_MS } from '../../rules/calendar';
import type { Context } from '../context';
import { Refusal } from '../refusal';

export interface Caller {
  id: string;
  role: Role;
  sessionId: string;
}

const LIFETIME_MS = 15 * MINUTE_MS;

export function signAccessToken(
  context: Context,
  { id, role, sessionId }: Caller,
): Promise<string> {
  return new SignJWT({ role, sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(id)
    .setIssuedAt(context.now())
    .setExpirationTime(after(context.now(), LIFETIME_MS))
    .sign(context.tokenKey);
}

export async function verifyAccessToken(context: Context, token: string) {
  try {
    const { payload } = await jwtVerify<{ sub: string; role: Role; sid: string; exp: number }>(
      token,
      context.tokenKey,
      { algorithms: ['HS256'], currentDate: context.now() },
    );
    const caller: Caller = { id: payload.sub, role: payload.role, sessionId: payload.sid };
    return { caller, expiresAtMs: payload.exp * 1000 };
  } catch (error) {
    throw error instanceof errors.JOSEError ? new Refusal('not_signed_in') : error;
  }
}
