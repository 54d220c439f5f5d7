import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from a page on a home network's plain HTTP. */
export function newUuid(): string {
  const hex = Array.from(getRandomBytes(15), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}
