import { button, openApp, shown } from './support/app';
import { cutOffServer, dropNextReply, storedText } from './support/device';
import { childCard, playDays, row, visible } from './support/parent';
import { score } from './support/player';
import { expect, test } from './support/test';

test('Parent home and Child detail each load with one request', async ({ page, api }) => {
  const pupil = await api.newPupil();
  await api.newPupil({ name: 'Murad', parent: pupil.parent, hasAccess: false });
  await api.playRound(pupil, 20);
  const calls: string[] = [];
  page.on('request', (request) => {
    if (request.headers().authorization) calls.push(new URL(request.url()).pathname);
  });

  await openApp(page, pupil.parent);
  await expect(childCard(page)).toContainText(
    /Grade 5A.*Access active.*80%.*1 round today.*1-day streak.*Needs help with/,
  );
  await expect(childCard(page, 'Murad')).toContainText(/Mathematics only.*No round today/);
  await childCard(page).click();
  await expect(visible(page, 'days')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(calls).toEqual(['/family', `/children/${pupil.id}/dashboard`]);

  await button(page, 'Back').click();
  await childCard(page, 'Murad').click();
  await expect(shown(page, 'Play today’s round')).toBeVisible();
});

test('the charts speak their values, a day opens its rounds, and a weak topic its mistakes', async ({
  page,
  api,
}) => {
  const pupil = await api.newPupil();
  await playDays(api, pupil, [10, 15, 20, null, 15]);
  await api.playRound(pupil, 5, 'logic');
  const { weakTopics } = await api.call(pupil.parent, 'GET /children/:id/dashboard', {
    params: { id: pupil.id },
  });
  await openApp(page, pupil.parent);
  await childCard(page).click();

  await expect(visible(page, 'summary')).toContainText(
    /52%.*2 rounds today.*1-day streak.*Best: 3 days/,
  );
  await expect(
    page.getByRole('img', { name: /^Mathematics, 60%, Level \d\.\d, (rising|steady|falling)$/ }),
  ).toBeVisible();
  await expect(visible(page, 'days').getByRole('button')).toHaveCount(14);
  await expect(button(page, '11 December: no rounds')).toBeDisabled();
  await button(page, '12 December: 40%, 2 rounds').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Logic' }).click();
  await expect(score(page)).toHaveText('5/25');
  await expect(visible(page, 'explanation')).toHaveCount(25);
  await button(page, 'Back').click();

  const topics = visible(page, 'weak-topics').getByRole('button');
  await expect(topics).toHaveCount(5);
  await expect(topics).toContainText(
    weakTopics.map(({ correct, answered }) => `${correct} of ${answered} right`),
  );
  await topics.first().click();
  await expect(page.getByRole('heading', { name: weakTopics[0]!.name })).toBeVisible();
  await expect(visible(page, 'verdict').first()).toHaveText('Wrong');
  await expect(visible(page, 'verdict').filter({ hasText: 'Right' })).toHaveCount(0);
});

test('offline, the cached home and dashboard show with the time of their data', async ({
  page,
  api,
}) => {
  const pupil = await api.newPupil();
  await api.playRound(pupil, 20);
  await page.clock.setFixedTime('2026-12-08T10:05:00+04:00');
  await openApp(page, pupil.parent);
  await childCard(page).click();
  await expect.poll(() => storedText(page)).toContain('weakTopics');
  await cutOffServer(page);
  await page.clock.setFixedTime('2026-12-08T18:40:00+04:00');
  await page.reload();

  await expect(visible(page, 'offline-banner')).toHaveText(
    'Offline. Last updated 8 December, 10:05',
  );
  await childCard(page).click();
  await expect(visible(page, 'summary')).toContainText('80%');
  await expect(visible(page, 'offline-banner')).toHaveText(
    'Offline. Last updated 8 December, 10:05',
  );
});

test.describe('Manage access', () => {
  test.beforeEach(async ({ page, api }) => {
    await openApp(page, (await api.newPupil({ hasAccess: false })).parent);
    await childCard(page).click();
    await button(page, 'Manage access').click();
  });

  test('a test purchase gives 30 days, and restoring it adds none', async ({ page }) => {
    await expect(shown(page, 'It takes no money')).toBeVisible();
    await button(page, 'Restore purchases').click();
    await expect(page.getByTestId('toast')).toContainText('no purchase to restore');
    await button(page, 'Purchase 30 days').click();
    await expect(visible(page, 'access')).toContainText(
      /Access active.*Until 7 January 2027.*test purchase/,
    );
    await button(page, 'Restore purchases').click();
    await expect(page.getByTestId('toast')).toHaveText('The purchase is restored');
    await button(page, 'Purchase 30 days').click();
    await expect(visible(page, 'access')).toContainText('Until 6 February 2027');
  });

  test('a failed purchase changes nothing and shows a toast', async ({ page }) => {
    await page.route('**/access/verify', (route) =>
      route.continue({
        postData: { ...route.request().postDataJSON(), transactionId: 'unknown-to-the-store' },
      }),
    );
    await button(page, 'Purchase 30 days').click();
    await expect(page.getByTestId('toast')).toContainText('Access is unchanged');
    await page.reload();
    await expect(childCard(page)).toContainText('Mathematics only');
  });

  for (const mishap of ['request', 'reply'] as const) {
    test(`a purchase whose ${mishap} was lost is recovered by restore, after a restart`, async ({
      page,
    }) => {
      if (mishap === 'reply') await dropNextReply(page, '/access/verify');
      else await page.route('**/access/verify', (route) => route.abort(), { times: 1 });
      await button(page, 'Purchase 30 days').click();
      await expect(shown(page, 'The last purchase is not confirmed yet')).toBeVisible();
      await page.reload();
      await childCard(page).click();
      await row(page, 'Manage access').click();
      await button(page, 'Restore purchases').click();
      await expect(page.getByTestId('toast')).toHaveText('The purchase is restored');
      await expect(visible(page, 'access')).toContainText('Until 7 January 2027');
      await expect(shown(page, 'The last purchase is not confirmed yet')).toHaveCount(0);
    });
  }
});
