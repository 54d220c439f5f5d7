import { afterAll, beforeAll, beforeEach } from 'vitest';
import { Dice } from '../../../content/kit/dice';
import { buildServer } from '../../src/handlers/server';
import { createContext } from '../../src/services/context';
import { testVerifier } from '../../src/services/purchaseVerifier';
import { loadRows, SMALL_BANK } from './bank';
import { apiClient } from './client';
import { openTestDatabase } from './database';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
/** 16:00 in Baku, in term 1. */
export const AFTERNOON = '2026-10-05T12:00:00.000Z';

/** The real handlers on a real database, with a clock that stands still until it is moved. */
export async function startTestServer({ bank = SMALL_BANK, database, server, ...choices } = {}) {
  database ??= await openTestDatabase();
  await loadRows(database, bank);
  let time = Date.parse(AFTERNOON);
  const clock = {
    set: (instant) => void (time = Date.parse(instant)),
    advance: (ms) => void (time += ms),
    iso: (aheadMs = 0) => new Date(time + aheadMs).toISOString(),
  };
  const dice = new Dice('server');
  const context = await createContext(database, {
    ...{ now: () => new Date(time), random: () => dice.fraction(), verifier: testVerifier },
    ...choices,
  });
  const app = await buildServer(context, { rateLimits: null, ...server });
  const client = apiClient(async (request) => {
    const reply = await app.inject(request);
    return { status: reply.statusCode, body: reply.json() };
  });
  const close = () => app.close().then(database.close);
  return { ...client, app, context, database, clock, close };
}

/** One server for a file's tests, each of which starts on the same afternoon. */
export function serverForTests(options) {
  const api = {};
  beforeAll(async () => void Object.assign(api, await startTestServer(options)));
  beforeEach(() => api.clock.set(AFTERNOON));
  afterAll(() => api.close());
  return api;
}
