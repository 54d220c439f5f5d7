import type { Page } from '@playwright/test';

import type { Api } from './support/api';
import { button, dialogButton, openApp, shown } from './support/app';
import { cutOffServer, storedText } from './support/device';
import { askToLink, childCard, decideLink, field, row, visible } from './support/parent';
import { score } from './support/player';
import { expect, test } from './support/test';

test('Acceptance check 9: an approved second parent sees results and access, until revoked', async ({
  page: creator,
  api,
  newDevice,
}) => {
  const pupil = await api.newPupil();
  await api.playRound(pupil, 20);
  const rashad = await api.newParent('Rəşad Məmmədov');
  await openApp(creator, pupil.parent);
  await childCard(creator).click();
  await button(creator, 'Linked parents').click();
  await button(creator, 'Share link code').click();
  await button(creator, 'Make a code').click();
  const code = await visible(creator, 'code').innerText();
  expect(code).toMatch(/^[A-Z2-9]{6}$/);

  const second = await newDevice();
  await openApp(second, rashad);
  await button(second, 'Link a child').click();
  await field(second, 'Link code').fill('ABC');
  await button(second, 'Send the request').click();
  await expect(shown(second, 'The code is wrong, used or expired.')).toBeVisible();
  await field(second, 'Link code').fill(` ${code.toLowerCase()} `);
  await button(second, 'Send the request').click();
  await expect(shown(second, 'Waiting for approval')).toBeVisible();
  expect(await storedText(second)).not.toContain('Aysel');

  await creator.reload();
  await expect(childCard(creator)).toContainText('1 parent is waiting for approval');
  await childCard(creator).click();
  await button(creator, 'Linked parents').click();
  await expect(visible(creator, 'link-request')).toContainText(`Rəşad Məmmədov${rashad.email}`);
  await button(creator, 'Approve: Rəşad Məmmədov').click();

  await childCard(second).click();
  await expect(visible(second, 'summary')).toContainText('80%');
  await expect(visible(second, 'access')).toContainText('Until 7 January 2027');
  await expect(
    shown(second, /Manage access|Purchase|Reset password|Linked parents|Pupil ID|Edit|Delete/),
  ).toHaveCount(0);

  await button(creator, 'Revoke: Rəşad Məmmədov').click();
  await dialogButton(creator, 'Revoke').click();
  await expect(shown(creator, 'Parents: 1 of 4')).toBeVisible();
  await button(second, 'Back').click();
  await expect(shown(second, 'Add your first child')).toBeVisible();
  await expect(childCard(second)).toHaveCount(0);
});

/** A second parent who has read the dashboard, a result and a topic's mistakes, and is on the first. */
async function readEverything(page: Page, api: Api) {
  const pupil = await api.newPupil();
  await api.playRound(pupil, 20);
  const second = await api.newParent('Rəşad');
  const linkId = await askToLink(api, second, pupil);
  await decideLink(api, pupil, linkId, 'approve');
  await openApp(page, second);
  await childCard(page).click();
  await row(page, '8 December').click();
  await dialogButton(page, 'Mathematics 20 of 25 right').click();
  await expect(score(page)).toBeVisible();
  await button(page, 'Back').click();
  await visible(page, 'weak-topics').getByRole('button').first().click();
  await expect
    .poll(() => storedText(page))
    .toMatch(/(?=.*\/mistakes)(?=.*\/result)(?=.*\/dashboard)/);
  await Promise.all([page.waitForResponse('**/dashboard'), button(page, 'Back').click()]);
  return () => decideLink(api, pupil, linkId, 'revoke');
}

async function expectNothingLeft(page: Page) {
  await expect(shown(page, 'Add your first child')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/Aysel|weakTopics|explanation/);
  await cutOffServer(page);
  await page.reload();
  await expect(visible(page, 'offline-banner')).toBeVisible();
  await expect(childCard(page)).toHaveCount(0);
}

test('a revoked parent’s cached copy is dropped when their home is read', async ({ page, api }) => {
  const revoke = await readEverything(page, api);
  await revoke();
  await page.reload();
  await expectNothingLeft(page);
});

test('a revoked parent’s cached copy is dropped when a request about the child is refused', async ({
  page,
  api,
}) => {
  const revoke = await readEverything(page, api);
  await revoke();
  await page.route('**/family', (route) => route.abort());
  await visible(page, 'weak-topics').getByRole('button').first().click();
  await expect(page.getByTestId('toast')).toContainText('no longer linked');
  await expectNothingLeft(page);
});

test('a second parent who leaves keeps nothing', async ({ page, api }) => {
  await readEverything(page, api);
  await button(page, 'Unlink this child').click();
  await dialogButton(page, 'Unlink').click();
  await expectNothingLeft(page);
});

test('a request can be declined, and withdrawn', async ({ page, api, newDevice }) => {
  const pupil = await api.newPupil();
  const rashad = await api.newParent('Rəşad');
  await askToLink(api, rashad, pupil);
  await openApp(page, pupil.parent);
  await childCard(page).click();
  await button(page, 'Decline: Rəşad').click();
  await expect(visible(page, 'link-request')).toHaveCount(0);

  const second = await newDevice();
  await openApp(second, rashad);
  await expect(shown(second, 'The request was declined')).toBeVisible();
  await button(second, 'Dismiss').click();
  await expect(shown(second, 'Add your first child')).toBeVisible();
  await askToLink(api, rashad, pupil);
  await button(second, 'Refresh').click();
  await button(second, 'Withdraw the request').click();
  await expect(shown(second, 'Add your first child')).toBeVisible();
  expect(await api.call(pupil.parent, 'GET /children')).toMatchObject([{ pendingLinks: 0 }]);
});
