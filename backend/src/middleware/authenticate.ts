import { FifoMap } from 'toad-cache';
import type { RouteSpec } from '../../../contract/api/route';
import { verifyAccessToken, type Caller } from '../services/accounts/accessTokens';
import { isSessionOpen } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import { orRefuse, Refusal } from '../services/refusal';

const REMEMBERED_TOKENS = 20_000;

/** Says who sends a bearer token. A round sends one token 27 times, so each is verified once. */
export function createIdentifier(context: Context) {
  const verified = new FifoMap<Awaited<ReturnType<typeof verifyAccessToken>>>(REMEMBERED_TOKENS);
  return async (authorization: string | undefined): Promise<Caller> => {
    const header = orRefuse(authorization, 'not_signed_in');
    let known = verified.get(header);
    if (!known) {
      known = await verifyAccessToken(
        context,
        orRefuse(/^Bearer +(\S+)$/i.exec(header)?.[1], 'not_signed_in'),
      );
      verified.set(header, known);
    }
    if (known.expiresAtMs <= context.now().getTime()) throw new Refusal('not_signed_in');
    return known.caller;
  };
}

/** A parent's token ends with its session. A child's runs out by itself, which keeps saves fast. */
export async function admit(context: Context, caller: Caller, allowed: RouteSpec['caller']) {
  if (caller.role === 'parent' && !(await isSessionOpen(context, caller.sessionId))) {
    throw new Refusal('not_signed_in');
  }
  if (allowed !== 'account' && allowed !== caller.role) throw new Refusal('forbidden');
}
