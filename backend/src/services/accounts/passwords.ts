import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** The library's default algorithm is argon2id. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Hashing shares Node's four worker threads, and a burst of sign-ins must not take them all. */
const inTurn = pLimit(2);

export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password, COST));

let decoy: Promise<string> | undefined;

/** Without a stored hash it does the same work, so that timing does not tell who has an account. */
export async function isPasswordRight(stored: string | null | undefined, typed: string) {
  const against = stored ?? (await (decoy ??= hashPassword(randomUUID())));
  return inTurn(() => verify(against, typed));
}

/** No 0, O, 1 or I, which people mistake for each other. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const readableCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
