import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { callApi } from '@/services/api/client';
import { exchange } from '@/services/api/transport';
import { beginSession, currentSession, endSession, sessionState } from '@/services/session/session';
import { device } from '@/store/deviceStore';

import type { SessionReply } from '../../contract/api/sessions';
import type { Language } from '../../contract/curriculum';

/** Who is signed in, as of the moment that they did. */
export const useAccount = () => useStore(sessionState, ({ session }) => session?.account);

const knownPupil = (accountId?: string) => device().knownPupils.find(({ id }) => id === accountId);

/** Every call names its language, so nothing on this device waits for the server to know it. */
function tellServer(language: Language) {
  callApi('PUT /me/language', { body: { language } }).catch(() => undefined);
}

/** Takes the reply of a sign-in or registration, and opens that account's screens. */
export async function enterAccount(session: SessionReply, loginId?: string) {
  const { id, name, language: ofAccount } = session.account;
  const picked = device().isLanguageForNextAccount ? device().language : null;
  const language = picked ?? knownPupil(id)?.language ?? ofAccount;
  device().setLanguage(language);
  if (loginId) device().rememberPupil({ id, loginId, name, language });
  await beginSession(session);
  if (language !== ofAccount) tellServer(language);
}

/** Signs out on this device at once, with or without a network. */
export async function leaveAccount() {
  const refreshToken = currentSession()?.refreshToken;
  await endSession('signed_out');
  // Unheard, this leaves the server a token that nobody holds any more.
  exchange('POST /auth/logout', { body: { refreshToken } }).catch(() => undefined);
}

/** Changes the language of the app, and of the account if one is signed in. */
export function useLanguageChange() {
  const client = useQueryClient();
  const account = useAccount();
  return (language: Language) => {
    device().setLanguage(language, !account);
    const pupil = knownPupil(account?.id);
    if (pupil) device().rememberPupil({ ...pupil, language });
    if (account) tellServer(language);
    client.invalidateQueries();
  };
}
