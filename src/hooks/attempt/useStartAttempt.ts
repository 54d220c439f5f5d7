import { useMutation, useQueryClient } from '@tanstack/react-query';

import { hasCode, isRefusal } from '@/services/api/ApiError';
import { callApi } from '@/services/api/client';
import { cacheStarted } from '@/services/cache/attemptCache';

import type { RouteInput } from '../../../contract/api/routes';
import type { Subject } from '../../../contract/curriculum';

export type AttemptRequest =
  { subject: Subject } | { packId: string } | RouteInput<'POST /practice'>['body'];

function start(request: AttemptRequest) {
  if ('subject' in request) return callApi('POST /rounds/daily', { body: request });
  if ('packId' in request) {
    return callApi('POST /packs/:id/sessions', { params: { id: request.packId } });
  }
  return callApi('POST /practice', { body: request });
}

interface Destinations {
  play(attemptId: string): void;
  showResult(attemptId: string): void;
}

/** Starts a round, practice test, retake or pack session. Trying again returns the same one. */
export function useStartAttempt({ play, showResult }: Destinations) {
  const client = useQueryClient();
  const { mutate, isPending, error, variables, reset } = useMutation({
    mutationFn: start,
    onSuccess: (attempt) => cacheStarted(client, attempt),
    // The screen offered something that the server refuses, so it is out of date.
    onError: (failure) => void (isRefusal(failure) && client.invalidateQueries()),
  });

  function begin(request: AttemptRequest) {
    if (isPending) return;
    mutate(request, {
      onSuccess: ({ id }) => play(id),
      onError(failure) {
        const finishedId = hasCode(failure, 'round_done') && failure.details.attemptId;
        if (finishedId) showResult(finishedId);
      },
    });
  }

  return {
    begin,
    reset,
    error,
    /** The request that is under way. */
    pending: isPending ? variables : undefined,
    retry: () => variables && begin(variables),
  };
}

export type AttemptStarter = ReturnType<typeof useStartAttempt>;
