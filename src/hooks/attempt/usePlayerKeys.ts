import { useEffect } from 'react';
import { BackHandler } from 'react-native';

export interface PlayerKeys {
  choose(index: number): void;
  step(by: 1 | -1): void;
  leave(): void;
}

/** Android's Back does what the player's own cross does, so a timed round asks first. */
export function usePlayerKeys(keys: PlayerKeys | null) {
  useEffect(() => {
    if (!keys) return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      keys.leave();
      return true;
    });
    return () => watch.remove();
  }, [keys]);
}
