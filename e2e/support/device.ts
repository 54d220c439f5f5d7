import type { Page } from '@playwright/test';

/** Sends the app to the background or brings it back, as a browser reports it. */
export function setVisible(page: Page, isVisible: boolean) {
  return page.evaluate((visible) => {
    const state = { visibilityState: visible ? 'visible' : 'hidden', hidden: !visible };
    for (const [name, value] of Object.entries(state)) {
      Object.defineProperty(document, name, { value, configurable: true });
    }
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, isVisible);
}

/**
 * Lets a test set the device's date and time, as its user can, while the steady clock runs on. The
 * change outlives a reload. Call it before the app is opened.
 */
export async function settableClock(page: Page) {
  await page.addInitScript(() => {
    const trueNow = Date.now;
    Date.now = () => trueNow() + Number(localStorage.getItem('testClockError'));
  });
  return (error: number) =>
    page.evaluate((by) => localStorage.setItem('testClockError', String(by)), error);
}

const isApiCall = (url: URL) => !/^\/($|_expo\/|assets\/|favicon)/.test(url.pathname);

/** The API stops answering while the app itself still loads, as on a phone. Returns the way back. */
export async function cutOffServer(page: Page) {
  await page.route(isApiCall, (route) => route.abort());
  return () => page.unroute(isApiCall);
}

/** The server handles the next such request, and its reply never arrives. */
export async function dropNextReply(page: Page, path: string) {
  let onDropped = () => {};
  const dropped = new Promise<void>((resolve) => (onDropped = resolve));
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
      onDropped();
    },
    { times: 1 },
  );
  return { dropped };
}

export const storedText = (page: Page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
