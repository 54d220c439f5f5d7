import { useCallback, useSyncExternalStore } from 'react';

import { serverClock } from '@/services/clock/serverClock';

const TICK_MS = 250;

/** Reads the server's time through `read`, and renders again only when the answer changes. */
function useByClock<Reading extends number | boolean>(
  deadline: number | null,
  read: (millisecondsLeft: number) => Reading,
) {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = deadline === null ? undefined : setInterval(onTick, TICK_MS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () =>
    read(deadline === null ? Infinity : Math.max(0, deadline - serverClock.now())),
  );
}

/** Milliseconds to a deadline in the server's time, rounded up to whole steps. */
export const useTimeLeft = (deadline: number, step = 1000) =>
  useByClock(deadline, (left) => Math.ceil(left / step) * step);

export const useHasPassed = (deadline: number | null) => useByClock(deadline, (left) => left === 0);
