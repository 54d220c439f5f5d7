import { MINUTE, PUPIL_PASSWORD } from './support/api';
import { button, dialogButton, openApp, shown } from './support/app';
import { cutOffServer, storedText } from './support/device';
import { tile } from './support/player';
import { openPupilSignIn, signPupilOut, typeLoginId, typePassword } from './support/signIn';
import { expect, test } from './support/test';
import type { Page } from '@playwright/test';

const LOCKED = 'Sign-in is locked for 15 minutes';

async function failFiveTimes(page: Page, loginId: string) {
  await openApp(page);
  await openPupilSignIn(page);
  await typeLoginId(page, loginId);
  for (let failures = 1; failures <= 5; failures += 1) {
    const reply = page.waitForResponse('**/auth/child/login');
    await typePassword(page, 'not-the-password');
    expect((await reply).status()).toBe(failures < 5 ? 401 : 423);
    await expect(
      shown(page, failures < 5 ? 'The ID or password is not right.' : LOCKED),
    ).toBeVisible();
  }
}

test('Acceptance check 12: five wrong passwords lock that ID for 15 minutes', async ({
  page,
  api,
}) => {
  const pupil = await api.newPupil();
  await page.clock.install();
  await failFiveTimes(page, pupil.loginId);
  await expect(page.getByRole('timer')).toHaveText(/^(15:0\d|14:\d\d)$/);
  await expect(button(page, 'Sign in')).toHaveCount(0);
  const body = { loginId: pupil.loginId, password: PUPIL_PASSWORD };
  await expect(api.call(null, 'POST /auth/child/login', { body })).rejects.toThrow('423');

  await page.reload();
  await openPupilSignIn(page);
  await typeLoginId(page, '12345678');
  await expect(button(page, 'Sign in')).toBeVisible();
  await typeLoginId(page, pupil.loginId);
  await expect(shown(page, LOCKED)).toBeVisible();

  await api.advanceClock(15 * MINUTE);
  await page.clock.fastForward(15 * MINUTE);
  await typePassword(page);
  await expect(shown(page, 'Hi, Aysel!')).toBeVisible();
});

test('a parent’s password reset lets a locked pupil in at once', async ({ page, api }) => {
  const { id, loginId, parent } = await api.newPupil();
  await failFiveTimes(page, loginId);
  await api.call(parent, 'POST /children/:id/password', {
    params: { id },
    body: { password: 'a-new-one' },
  });
  await button(page, 'My parent has reset my password').click();
  await typePassword(page, 'a-new-one');
  await expect(tile(page)).toBeVisible();
});

test('an ID keeps only its digits, and a short one is refused beside its field', async ({
  page,
  api,
}) => {
  const { loginId } = await api.newPupil();
  await openApp(page);
  await openPupilSignIn(page);
  await typeLoginId(page, '12a3');
  await typePassword(page);
  await expect(page.getByLabel('Pupil ID')).toHaveValue('123');
  await expect(page.getByLabel('Pupil ID')).toHaveAccessibleDescription('The ID has 8 digits');

  await typeLoginId(page, ` ${loginId.slice(0, 4)} ${loginId.slice(4)} `);
  await button(page, 'Sign in').click();
  await expect(tile(page)).toBeVisible();
});

test.describe('on a Russian device', () => {
  test.use({ locale: 'ru-RU' });

  test('the picker suggests Russian, is asked once, and the choice outlasts sign-in', async ({
    page,
    api,
  }) => {
    const pupil = await api.newPupil({ language: 'az' });
    await page.goto('/');
    await button(page, 'Русский Язык устройства').click();
    await expect(shown(page, 'Я ученик')).toBeVisible();
    await page.reload();
    await openPupilSignIn(page, 'ru');
    await typeLoginId(page, pupil.loginId, 'ru');
    await typePassword(page, PUPIL_PASSWORD, 'ru');
    await expect(shown(page, 'Привет, Aysel!')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ru');
    await expect.poll(async () => (await api.call(pupil, 'GET /today')).pupil.language).toBe('ru');
  });
});

test('siblings pick their name, keep their language, and see nothing of each other', async ({
  page,
  api,
}) => {
  const sister = await api.newPupil({ name: 'Aysel' });
  const brother = await api.newPupil({ name: 'Murad', language: 'ru', parent: sister.parent });
  await api.playRound(sister, 19);

  await openApp(page);
  await openPupilSignIn(page);
  await typeLoginId(page, brother.loginId);
  await typePassword(page);
  await expect(shown(page, 'Привет, Murad!')).toBeVisible();
  await signPupilOut(page, 'ru');

  await openPupilSignIn(page, 'ru');
  await button(page, 'Другой ученик').click();
  await typeLoginId(page, sister.loginId, 'ru');
  await typePassword(page, PUPIL_PASSWORD, 'ru');
  await expect(tile(page)).toContainText('Done · 19/25');
  await expect.poll(() => storedText(page)).toContain('GET /today');

  // The sister's next reply is held back until her brother is signed in.
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(
    '**/today',
    async (route) => {
      const response = await route.fetch();
      await released;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await tile(page).click();
  await button(page, 'Done').click();
  await signPupilOut(page);
  await expect.poll(() => storedText(page)).not.toContain('GET /');

  await openPupilSignIn(page);
  await button(page, 'Murad').click();
  await expect(page.getByRole('textbox', { name: 'ID' })).toHaveCount(0);
  await typePassword(page, PUPIL_PASSWORD, 'ru');
  await expect(tile(page)).toContainText('Не начат');
  release();
  await expect.poll(() => storedText(page)).toContain('GET /today');

  await cutOffServer(page);
  await page.goBack();
  await expect(shown(page, 'Привет, Murad!')).toBeVisible();
  await page.reload();
  await expect(tile(page)).toContainText('Не начат');
  await expect(page.locator('body')).not.toContainText(/Aysel|19\/25/);

  await signPupilOut(page, 'ru');
  await openPupilSignIn(page, 'ru');
  await button(page, 'Убрать из списка: Aysel').click();
  await dialogButton(page, 'Убрать').click();
  await expect(button(page, 'Murad')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(sister.loginId);
});

test('a session that the server has ended returns to Welcome', async ({ page, api }) => {
  const pupil = await api.newPupil();
  await openApp(page, pupil);
  await expect(tile(page)).toBeVisible();
  const reset = { params: { id: pupil.id }, body: { password: 'a-new-one' } };
  await api.call(pupil.parent, 'POST /children/:id/password', reset);
  await api.advanceClock(16 * MINUTE);
  await button(page, 'Progress').click();
  await expect(page.getByTestId('toast')).toHaveText('Please sign in again.');
  await expect(shown(page, 'I’m a pupil')).toBeVisible();
});
