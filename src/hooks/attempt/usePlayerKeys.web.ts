import { useEffect } from 'react';

import type { PlayerKeys } from './usePlayerKeys';

const OPTION_KEYS = ['1', '2', '3', '4'];

/** 1 to 4 choose an answer, and the left and right arrows turn the page. Null turns them off. */
export function usePlayerKeys(keys: PlayerKeys | null) {
  useEffect(() => {
    if (!keys) return;
    const onKey = ({ key, altKey, ctrlKey, metaKey }: KeyboardEvent) => {
      if (altKey || ctrlKey || metaKey) return;
      if (key === 'ArrowLeft') keys.step(-1);
      else if (key === 'ArrowRight') keys.step(1);
      else if (OPTION_KEYS.includes(key)) keys.choose(OPTION_KEYS.indexOf(key));
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [keys]);
}
