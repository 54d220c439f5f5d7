export interface PlayerKeys {
  choose(index: number): void;
  step(by: 1 | -1): void;
}

/** Keyboard shortcuts are for the browser. */
export function usePlayerKeys(_keys: PlayerKeys | null) {}
