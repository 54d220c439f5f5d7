import { useEffect } from 'react';

import { hasCode } from '@/services/api/ApiError';
import { emptyDraft, withSaved, type Draft } from '@/services/attempts/draft';
import { device, useDeviceStore } from '@/store/deviceStore';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { useAccount } from '../useAccount';
import { useApiQuery } from '../useApi';
import { useDeadline } from '../useDeadline';
import { finishAttempt } from './useOutbox';

/** Joins the server's answers to the device's. A device new to the attempt opens its first blank. */
function adopt({ id, questions, answers }: OpenAttempt, ownerId: string) {
  if (!device().drafts[id]) {
    const answered = new Set(answers.map(({ questionId }) => questionId));
    const firstBlank = questions.findIndex((question) => !answered.has(question.id));
    device().addDraft(id, { ...emptyDraft(ownerId), position: Math.max(0, firstBlank) });
  }
  device().changeDraft(id, (draft) => withSaved(draft, answers));
}

function stageOf(draft: Draft | undefined) {
  if (!draft) return 'no_draft';
  return draft.isFinishing ? 'finishing' : 'playing';
}

/** An attempt from its first question to its result. `isFresh` says that it was just fetched. */
export function useOpenAttempt(id: string, isFresh: boolean) {
  const ownerId = useAccount()?.id ?? '';
  const params = { id };
  const query = useApiQuery(
    'GET /attempts/:id',
    { params },
    { refetchOnMount: !isFresh && 'always' },
  );
  const result = useApiQuery('GET /attempts/:id/result', { params }, { enabled: false });
  const stage = useDeviceStore(({ drafts }) => stageOf(drafts[id]));
  const sendFailure = useDeviceStore(({ sendFailures }) => sendFailures[id]);

  const attempt = query.data;
  const hasResult = result.data !== undefined;
  const hasEnded = hasCode(query.error, 'attempt_finished');
  const deadline = attempt?.deadline ? Date.parse(attempt.deadline) : null;
  const isTimeUp = useDeadline(deadline, query);

  useEffect(() => {
    if (attempt && !hasResult) adopt(attempt, ownerId);
  }, [attempt, hasResult, ownerId]);

  useEffect(() => {
    if (!hasEnded || hasResult) return;
    if (!device().drafts[id]) device().addDraft(id, emptyDraft(ownerId));
    finishAttempt(id);
  }, [hasEnded, hasResult, id, ownerId]);

  useEffect(() => {
    device().setPlaying(id);
    return () => device().setPlaying(null);
  }, [id]);

  return { query, attempt, stage, deadline, sendFailure, hasResult, hasEnded, isTimeUp };
}
