import { selectionAsync } from 'expo-haptics';

/** A light tick under the finger. A phone without a motor stays still. */
export function tick() {
  selectionAsync().catch(() => undefined);
}
