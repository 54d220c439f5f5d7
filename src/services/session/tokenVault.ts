import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

/** The keychain or keystore. */
export const tokenVault = {
  // Android cannot decrypt an entry that was restored from a backup. The user then signs in again.
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (text: string): Promise<void> => SecureStore.setItemAsync(KEY, text),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
