import type { StateCreator } from 'zustand';

import { needsSending, type Draft } from '@/services/attempts/draft';

/** A draft with nothing to send only remembers a position, so old ones can go. */
const MOST_SETTLED_DRAFTS = 12;

export interface DraftsSlice {
  /** By attempt id, of every pupil: unsent answers outlive a sign-out and wait for their owner. */
  drafts: Record<string, Draft>;
  /** The attempt on screen, to return to after a restart. */
  playingId: string | null;
  /** Why an attempt's last sending failed, by attempt id. */
  sendFailures: Record<string, unknown>;
  addDraft(attemptId: string, draft: Draft): void;
  changeDraft(attemptId: string, change: (draft: Draft) => Draft): void;
  dropDraft(attemptId: string): void;
  setPlaying(attemptId: string | null): void;
  setSendFailure(attemptId: string, failure: unknown): void;
}

export const draftsSlice: StateCreator<DraftsSlice> = (set) => ({
  drafts: {},
  playingId: null,
  sendFailures: {},
  addDraft: (attemptId, draft) =>
    set(({ drafts }) => {
      const all = Object.entries(drafts);
      const waiting = all.filter(([, kept]) => needsSending(kept));
      const settled = all.filter(([, kept]) => !needsSending(kept)).slice(-MOST_SETTLED_DRAFTS);
      return { drafts: Object.fromEntries([...settled, ...waiting, [attemptId, draft]]) };
    }),
  changeDraft: (attemptId, change) =>
    set(({ drafts }) => {
      const draft = drafts[attemptId];
      return draft ? { drafts: { ...drafts, [attemptId]: change(draft) } } : {};
    }),
  dropDraft: (attemptId) => set(({ drafts: { [attemptId]: _, ...drafts } }) => ({ drafts })),
  setPlaying: (playingId) => set({ playingId }),
  setSendFailure: (attemptId, failure) =>
    set(({ sendFailures }) => ({ sendFailures: { ...sendFailures, [attemptId]: failure } })),
});
