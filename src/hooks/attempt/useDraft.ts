import { chosenAt, emptyDraft, withChoice, type Draft } from '@/services/attempts/draft';
import { serverClock } from '@/services/clock/serverClock';
import { tick } from '@/services/device/haptics';
import { device, useDeviceStore } from '@/store/deviceStore';

import type { OpenAttempt } from '../../../contract/api/attempts';

const NO_DRAFT = emptyDraft('');

/** The draft as it is now, for event handlers. */
export const draftOf = (attemptId: string) => device().drafts[attemptId] ?? NO_DRAFT;

/** One reading of a draft, so that a tap renders only the parts of the screen that it changes. */
export const useDraft = <Reading>(attemptId: string, read: (draft: Draft) => Reading) =>
  useDeviceStore(({ drafts }) => read(drafts[attemptId] ?? NO_DRAFT));

export const usePosition = (attemptId: string) => useDraft(attemptId, ({ position }) => position);

/** Answers the question on screen. In practice the first answer stands. */
export function chooseAnswer(attempt: OpenAttempt, index: number) {
  const draft = draftOf(attempt.id);
  const question = attempt.questions[draft.position];
  const chosen = chosenAt(attempt, draft, draft.position);
  if (!question || chosen === index || (attempt.kind === 'practice' && chosen !== null)) return;
  tick();
  device().changeDraft(attempt.id, (latest) =>
    withChoice(latest, question.id, index, serverClock.now()),
  );
}

export function moveTo(attemptId: string, position: number) {
  device().changeDraft(attemptId, (draft) => ({ ...draft, position }));
}
