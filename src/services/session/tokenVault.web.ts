import type { tokenVault as nativeVault } from './tokenVault';

const KEY = 'session';

/** A browser has no secure store, so tokens last only as long as the tab. */
export const tokenVault: typeof nativeVault = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (text) => sessionStorage.setItem(KEY, text),
  clear: async () => sessionStorage.removeItem(KEY),
};
