import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { Api, START } from './api';
import { startStandIn } from './standIn';

interface Fixtures {
  api: Api;
  /** Another device: a page that shares nothing with the first. */
  newDevice: () => Promise<Page>;
  /** Every test fails on a request to another host, or on an uncaught error in a page. */
  guard: (context: BrowserContext) => Promise<void>;
}

export const test = base.extend<Fixtures, { standInUrl: string }>({
  // One server for each worker, since tests move its clock.
  standInUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const standIn = await startStandIn();
      await provide(standIn.url);
      await standIn.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({ standInUrl }, provide) => provide(standInUrl),

  api: [
    async ({ standInUrl }, provide) => {
      const api = new Api(standInUrl);
      await api.setClock(START);
      await provide(api);
    },
    { auto: true },
  ],

  async guard({ standInUrl }, provide) {
    const problems: string[] = [];
    await provide(async (context) => {
      context.on('weberror', (failure) => problems.push(String(failure.error().stack)));
      await context.route(
        (url) => url.origin !== standInUrl,
        (route) => {
          problems.push(`A request to ${route.request().url()}`);
          return route.abort();
        },
      );
    });
    expect(problems).toEqual([]);
  },

  async context({ context, guard }, provide) {
    await guard(context);
    await provide(context);
  },

  async newDevice({ browser, guard }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await guard(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
