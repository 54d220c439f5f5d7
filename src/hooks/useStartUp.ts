import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { i18n } from '@/i18n';
import { serverClock } from '@/services/clock/serverClock';
import { deviceLanguage } from '@/services/device/deviceLanguage';
import { watchDevice } from '@/services/device/watchDevice';
import { restoreSession, sessionState } from '@/services/session/session';
import { device, useDeviceStore } from '@/store/deviceStore';
import { followOtherTabs } from '@/store/followOtherTabs';
import { fontFiles } from '@/theme';

import { hideToast, showToast } from './useToast';

SplashScreen.preventAutoHideAsync();

const applyLanguage = () => i18n.changeLanguage(device().language ?? deviceLanguage() ?? 'az');

async function startUp() {
  watchDevice();
  // None of these may keep the app shut: without one it opens in a system font, or signed out.
  await Promise.allSettled([
    loadAsync(fontFiles),
    useDeviceStore.persist.rehydrate(),
    restoreSession(),
    serverClock.start(),
  ]);
  await applyLanguage();
  followOtherTabs();
  useDeviceStore.subscribe((now, before) => now.language !== before.language && applyLanguage());
  sessionState.subscribe(({ session, ending }, before) => {
    if (session?.account === before.session?.account) return;
    if (session) hideToast();
    else if (ending === 'expired') showToast(i18n.t('errors.not_signed_in'), { isFailure: true });
  });
}

let startedUp: Promise<void> | undefined;

/** Holds the splash screen until the fonts and what the device remembers have loaded. */
export function useStartUp() {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
    else (startedUp ??= startUp()).then(() => setReady(true));
  }, [isReady]);
  return isReady;
}
