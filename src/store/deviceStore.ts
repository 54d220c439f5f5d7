import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { draftsSlice, type DraftsSlice } from './slices/drafts';
import { languageSlice, type LanguageSlice } from './slices/language';
import { pupilsSlice, type PupilsSlice } from './slices/pupils';

type DeviceState = LanguageSlice & PupilsSlice & DraftsSlice;

/** What the device owns. Server data lives in the query cache, and tokens in the secure store. */
export const useDeviceStore = create<DeviceState>()(
  persist(
    (...tools) => ({
      ...languageSlice(...tools),
      ...pupilsSlice(...tools),
      ...draftsSlice(...tools),
    }),
    {
      name: 'device',
      // A new version needs a `migrate`, or unsent answers are dropped with the old state.
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: (state) => ({
        language: state.language,
        isLanguageForNextAccount: state.isLanguageForNextAccount,
        knownPupils: state.knownPupils,
        signInLocks: state.signInLocks,
        drafts: state.drafts,
        playingId: state.playingId,
      }),
    },
  ),
);

/** The store as it is now, for event handlers. */
export const device = () => useDeviceStore.getState();
