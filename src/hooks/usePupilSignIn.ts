import { useMutation } from '@tanstack/react-query';

import { hasCode } from '@/services/api/ApiError';
import { callApi } from '@/services/api/client';
import { device, useDeviceStore } from '@/store/deviceStore';

import { enterAccount } from './useAccount';
import { useHasPassed } from './useTimeLeft';

export function usePupilSignIn() {
  return useMutation({
    async mutationFn(body: { loginId: string; password: string }) {
      const session = await callApi('POST /auth/child/login', { body });
      device().setSignInLock(body.loginId, null);
      await enterAccount(session, body.loginId);
    },
    onError(error, { loginId }) {
      const until = hasCode(error, 'sign_in_locked') && error.details.lockedUntil;
      if (until) device().setSignInLock(loginId, Date.parse(until));
    },
  });
}

/** When this ID's lock ends, or null if the device knows of none. The server enforces it. */
export function useSignInLock(loginId: string) {
  const until = useDeviceStore(({ signInLocks }) => signInLocks[loginId] ?? null);
  return useHasPassed(until) ? null : until;
}
