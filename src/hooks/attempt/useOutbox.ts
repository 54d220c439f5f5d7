import {
  focusManager,
  onlineManager,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasCode, isUnreachable } from '@/services/api/ApiError';
import { callApi } from '@/services/api/client';
import { needsSending, unsentAnswers, withSaved, type Draft } from '@/services/attempts/draft';
import { cacheFeedback, cacheResult } from '@/services/cache/attemptCache';
import { device, useDeviceStore } from '@/store/deviceStore';

import { useAccount } from '../useAccount';

const RETRY_MS = 3000;

/** Asks for an attempt to be submitted: now, or as soon as the server can be reached. */
export function finishAttempt(id: string) {
  device().setSendFailure(id, undefined);
  device().changeDraft(id, (draft) => ({ ...draft, isFinishing: true }));
}

async function deliver(client: QueryClient, id: string, draft: Draft) {
  const request = { params: { id }, body: { answers: unsentAnswers(draft) } };
  if (draft.isFinishing) {
    cacheResult(client, await callApi('POST /attempts/:id/submit', request));
    device().dropDraft(id);
  } else {
    const { feedback } = await callApi('PUT /attempts/:id/answers', request);
    await cacheFeedback(client, id, feedback);
    device().changeDraft(id, (latest) => withSaved(latest, request.body.answers));
  }
}

/**
 * Sends one pupil's drafts until the server has them. Requests may overlap, since the server keeps
 * the highest-numbered answer: so a request that hangs never holds back a later tap, or Finish.
 */
function runOutbox(client: QueryClient, ownerId: string) {
  const underWay = new Set<string>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function send(id: string, draft: Draft) {
    const newest = Math.max(...unsentAnswers(draft).map(({ seq }) => seq));
    const errand = `${id} ${draft.isFinishing ? 'submit' : newest}`;
    if (underWay.has(errand)) return;
    underWay.add(errand);
    try {
      await deliver(client, id, draft);
      device().setSendFailure(id, undefined);
    } catch (error) {
      if (!isStopped) recover(id, error);
    } finally {
      underWay.delete(errand);
    }
  }

  function recover(id: string, error: unknown) {
    // Submitting an ended attempt fetches its result, with the count of answers that came late.
    if (hasCode(error, 'attempt_finished')) return finishAttempt(id);
    const draft = device().drafts[id];
    if (!draft || !needsSending(draft)) return;
    device().setSendFailure(id, error);
    if (hasCode(error, 'not_found')) device().dropDraft(id);
    else if (isUnreachable(error)) {
      clearTimeout(retry);
      retry = setTimeout(flush, RETRY_MS);
    }
  }

  function flush() {
    if (isStopped) return;
    for (const [id, draft] of Object.entries(device().drafts)) {
      if (draft.ownerId === ownerId && needsSending(draft)) send(id, draft);
    }
  }

  /** What was sent before the network or the app went away may never be answered. */
  function flushAfresh(isBack: boolean) {
    if (!isBack) return;
    underWay.clear();
    flush();
  }

  const subscriptions = [
    // Not at once, so that a tap is drawn before its request is made.
    useDeviceStore.subscribe((now, before) => now.drafts !== before.drafts && setTimeout(flush)),
    onlineManager.subscribe(flushAfresh),
    focusManager.subscribe(flushAfresh),
  ];
  flush();

  return () => {
    isStopped = true;
    clearTimeout(retry);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Runs for as long as a pupil is signed in, whichever screen is open. */
export function useOutbox() {
  const client = useQueryClient();
  const ownerId = useAccount()?.id;
  useEffect(() => (ownerId ? runOutbox(client, ownerId) : undefined), [client, ownerId]);
}

export function useHasUnsentAnswers() {
  const ownerId = useAccount()?.id;
  return useDeviceStore(({ drafts }) =>
    Object.values(drafts).some((draft) => draft.ownerId === ownerId && needsSending(draft)),
  );
}
