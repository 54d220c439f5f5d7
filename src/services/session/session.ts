import { createStore } from 'zustand/vanilla';

import type { SessionReply } from '../../../contract/api/sessions';
import { tokenVault } from './tokenVault';

/** `account` is the same object from sign-in to sign-out, and so tells one sign-in from the next. */
export type Session = SessionReply;
export type Account = Session['account'];

interface SessionState {
  session: Session | null;
  /** Why the last session ended. */
  ending?: 'signed_out' | 'expired';
}

/** Who is signed in. It is kept with the tokens, so the two cannot disagree. */
export const sessionState = createStore<SessionState>(() => ({ session: null }));

export const currentSession = () => sessionState.getState().session;

export async function restoreSession() {
  const saved = await tokenVault.read();
  sessionState.setState({ session: saved ? (JSON.parse(saved) as Session) : null });
}

export async function beginSession(session: Session) {
  sessionState.setState({ session });
  await tokenVault.write(JSON.stringify(session));
}

export async function renewTokens({ accessToken, refreshToken }: SessionReply) {
  const session = currentSession();
  if (session) await beginSession({ account: session.account, accessToken, refreshToken });
}

export async function endSession(ending: SessionState['ending']) {
  sessionState.setState({ session: null, ending });
  await tokenVault.clear();
}
