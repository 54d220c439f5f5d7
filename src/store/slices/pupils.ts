import type { StateCreator } from 'zustand';

import type { Language } from '../../../contract/curriculum';

export interface KnownPupil {
  id: string;
  loginId: string;
  name: string;
  language: Language;
}

export interface PupilsSlice {
  /** Those who have signed in on this device, in the order that they first did. */
  knownPupils: KnownPupil[];
  /** For each locked login ID, the server's time at which it opens. */
  signInLocks: Record<string, number>;
  rememberPupil(pupil: KnownPupil): void;
  forgetPupil(id: string): void;
  setSignInLock(loginId: string, until: number | null): void;
}

export const pupilsSlice: StateCreator<PupilsSlice> = (set) => ({
  knownPupils: [],
  signInLocks: {},
  rememberPupil: (pupil) =>
    set(({ knownPupils }) => ({
      knownPupils: knownPupils.some(({ id }) => id === pupil.id)
        ? knownPupils.map((known) => (known.id === pupil.id ? pupil : known))
        : [...knownPupils, pupil],
    })),
  forgetPupil: (pupilId) =>
    set(({ knownPupils }) => ({ knownPupils: knownPupils.filter(({ id }) => id !== pupilId) })),
  setSignInLock: (loginId, until) =>
    set(({ signInLocks: { [loginId]: _, ...others } }) => ({
      signInLocks: until === null ? others : { ...others, [loginId]: until },
    })),
});
