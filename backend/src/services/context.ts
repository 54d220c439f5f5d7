import { createHmac, randomBytes, subtle, type webcrypto } from 'node:crypto';
import { theRow, type Database } from '../db/database';
import { installation } from '../db/schema';
import { DEFAULT_TERM_STARTS, type TermStarts } from '../rules/calendar';
import type { Random } from '../rules/chance';
import { Bank } from './bank/bank';
import type { PurchaseVerifier } from './purchaseVerifier';

/** What services work with. Time and chance come from here, so that tests can set them. */
export interface Context {
  database: Database;
  bank: Bank;
  secret: string;
  /** Signs access tokens. Imported once, since that costs as much as checking a token. */
  tokenKey: webcrypto.CryptoKey;
  now(): Date;
  random: Random;
  termStarts: TermStarts;
  /** Null where the server takes no purchases. */
  verifier: PurchaseVerifier | null;
}

export type ContextChoices = Partial<Pick<Context, 'now' | 'random' | 'termStarts' | 'verifier'>>;

/** The first start makes the secret. Every server on the database then shares it. */
async function installationSecret({ orm }: Database): Promise<string> {
  await orm
    .insert(installation)
    .values({ secret: randomBytes(32).toString('base64url') })
    .onConflictDoNothing();
  return theRow(await orm.select().from(installation)).secret;
}

export async function createContext(
  database: Database,
  choices: ContextChoices = {},
): Promise<Context> {
  const secret = await installationSecret(database);
  const keyBytes = keyedHash({ secret }, 'access token');
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return {
    database,
    bank: new Bank(database),
    secret,
    tokenKey: await subtle.importKey('raw', keyBytes, algorithm, false, ['sign', 'verify']),
    now: () => new Date(),
    random: Math.random,
    termStarts: DEFAULT_TERM_STARTS,
    verifier: null,
    ...choices,
  };
}

/** A hash that nobody can reverse by trying inputs, for lack of the secret. */
export const keyedHash = (
  { secret }: Pick<Context, 'secret'>,
  ...parts: (string | number)[]
): Buffer => createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
