import type { RouteInput, RouteName, RouteReply } from '../../../contract/api/routes';
import type { SessionReply } from '../../../contract/api/sessions';
import { currentSession, endSession, renewTokens, type Session } from '../session/session';
import { ApiError, hasCode } from './ApiError';
import { exchange, type RequestParts } from './transport';

/** A route's input, which may be left out where the route takes none. */
export type InputArgument<Name extends RouteName> = keyof RouteInput<Name> extends never
  ? [input?: RouteInput<Name>]
  : [input: RouteInput<Name>];

/** By the session that each replaces, so that calls refused together share one refresh. */
const refreshes = new WeakMap<Session, Promise<void>>();

async function refresh(stale: Session) {
  try {
    const body = { refreshToken: stale.refreshToken };
    const tokens = (await exchange('POST /auth/refresh', { body })) as SessionReply;
    if (currentSession() === stale) await renewTokens(tokens);
  } catch (error) {
    refreshes.delete(stale);
    if (hasCode(error, 'not_signed_in') && currentSession() === stale) await endSession('expired');
    throw error;
  }
}

/** Calls a route of the contract, as whoever is signed in: `callApi('GET /today')`. */
export async function callApi<Name extends RouteName>(
  route: Name,
  ...[input]: InputArgument<Name>
): Promise<RouteReply<Name>> {
  const session = currentSession();

  // A call belongs to the sign-in that made it, and is neither repeated nor answered for another.
  function requireSameSignIn() {
    if (currentSession()?.account !== session?.account) throw new ApiError('not_signed_in', 401);
  }

  async function send() {
    requireSameSignIn();
    const parts = (input ?? {}) as RequestParts;
    const reply = await exchange(route, parts, currentSession()?.accessToken);
    requireSameSignIn();
    return reply as RouteReply<Name>;
  }

  try {
    return await send();
  } catch (error) {
    if (!session || !hasCode(error, 'not_signed_in')) throw error;
    requireSameSignIn();
    if (!refreshes.has(session)) refreshes.set(session, refresh(session));
    await refreshes.get(session);
    return send();
  }
}
