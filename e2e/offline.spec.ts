import { button, dialogButton, openApp, shown } from './support/app';
import { cutOffServer, storedText } from './support/device';
import { score, tile } from './support/player';
import { openPupilSignIn, typeLoginId, typePassword } from './support/signIn';
import { expect, test } from './support/test';

test('a slow call shows a spinner, times out after 15 seconds, and offers Retry', async ({
  page,
  api,
}) => {
  await page.clock.install();
  await openApp(page, await api.newPupil());
  await page.route('**/packs', () => {}, { times: 1 });
  const asked = page.waitForRequest('**/packs');
  await button(page, 'Packs').click();
  await asked;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(shown(page, 'The server took too long to answer.')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByTestId('pack')).toBeVisible();
});

test('cached screens open under the Offline banner, which goes when the server is back', async ({
  page,
  api,
}) => {
  const pupil = await api.newPupil();
  await api.playRound(pupil, 15);
  await openApp(page, pupil);
  await tile(page).click();
  await expect.poll(() => storedText(page)).toContain('/result');
  const reconnect = await cutOffServer(page);
  await page.reload();

  const banner = page.getByTestId('offline-banner').filter({ visible: true });
  await expect(banner).toHaveText(/^Offline\. Last updated \d+ \w+, \d\d:\d\d$/);
  await tile(page).click();
  await expect(score(page)).toHaveText('15/25');
  await button(page, 'Done').click();

  await tile(page, 'logic').click();
  await dialogButton(page, 'Start').click();
  await expect(page.getByRole('dialog')).toContainText('The server cannot be reached');
  await dialogButton(page, 'Not now').click();

  await button(page, 'Progress').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Back').click();
  await expect(banner).toBeVisible();
  await reconnect();
  await expect(banner).toHaveCount(0);
});

test('a failing server counts as offline', async ({ page, api }) => {
  await openApp(page, await api.newPupil());
  await expect.poll(() => storedText(page)).toContain('GET /today');
  await page.route('**/today', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(tile(page)).toContainText('Not started');
});

test('signing in offline says so, and keeps what was typed', async ({ page, api }) => {
  const { loginId } = await api.newPupil();
  await openApp(page);
  await openPupilSignIn(page);
  await typeLoginId(page, loginId);
  const reconnect = await cutOffServer(page);
  await typePassword(page);
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await reconnect();
  await button(page, 'Retry').click();
  await expect(tile(page)).toBeVisible();
});

test('the sign-in screen’s code is fetched again if its download failed', async ({ page }) => {
  await page.route('**/formScreens-*', (route) => route.abort());
  await openApp(page);
  await openPupilSignIn(page);
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/formScreens-*');
  await button(page, 'Retry').click();
  await expect(page.getByLabel('Pupil ID')).toBeVisible();
});
