import type { StateCreator } from 'zustand';

import type { Language } from '../../../contract/curriculum';

export interface LanguageSlice {
  /** Null until the first launch's picker has been answered. */
  language: Language | null;
  /** It was picked on a signed-out screen, so whoever signs in next means to keep it. */
  isLanguageForNextAccount: boolean;
  setLanguage(language: Language, isLanguageForNextAccount?: boolean): void;
}

export const languageSlice: StateCreator<LanguageSlice> = (set) => ({
  language: null,
  isLanguageForNextAccount: false,
  setLanguage: (language, isLanguageForNextAccount = false) =>
    set({ language, isLanguageForNextAccount }),
});
