import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { TrustedClock, type ClockMark } from './TrustedClock';

const KEY = 'clock';
const MARK_LIFE_MS = 5000;

const clock = new TrustedClock({ wall: () => Date.now(), steady: () => performance.now() });
let saved: ClockMark = { server: 0, wall: 0 };
let asleepSince: ClockMark | null = null;

/** Keeps a fresh mark on the device for a restart. A jump of either clock makes it stale too. */
function remember() {
  const mark = clock.mark();
  const moved = Math.max(Math.abs(mark.server - saved.server), Math.abs(mark.wall - saved.wall));
  if (moved < MARK_LIFE_MS) return;
  saved = mark;
  AsyncStorage.setItem(KEY, JSON.stringify(mark));
}

export const serverClock = {
  now() {
    remember();
    return clock.now();
  },

  hear(serverTime: number, roundTrip: number) {
    clock.hear(serverTime, roundTrip);
    asleepSince &&= clock.mark();
    remember();
  },

  async start() {
    const mark = await AsyncStorage.getItem(KEY);
    if (mark) clock.restartFrom(JSON.parse(mark) as ClockMark);
    AppState.addEventListener('change', (state) => {
      if (state !== 'active') asleepSince ??= clock.mark();
      else if (asleepSince) {
        clock.wakeFrom(asleepSince);
        asleepSince = null;
      }
    });
  },
};
