import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHasPassed } from './useTimeLeft';

const ASK_EVERY_MS = 3000;

/**
 * Whether a deadline has passed by this device's reckoning. The server decides: the query is read
 * until its reply ends the wait or puts the clock right.
 */
export function useDeadline(deadline: number | null, { refetch }: Pick<UseQueryResult, 'refetch'>) {
  const hasPassed = useHasPassed(deadline);
  const shouldAsk = useIsFocused() && hasPassed;
  useEffect(() => {
    if (!shouldAsk) return;
    const ask = () => refetch({ cancelRefetch: false });
    const timer = setInterval(ask, ASK_EVERY_MS);
    ask();
    return () => clearInterval(timer);
  }, [shouldAsk, refetch]);
  return hasPassed;
}
