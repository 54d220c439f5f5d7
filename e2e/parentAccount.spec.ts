import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PARENT_PASSWORD } from './support/api';
import { button, dialogButton, openApp, shown } from './support/app';
import { storedText } from './support/device';
import {
  childCard,
  field,
  fillIn,
  openRegistration,
  row,
  signParentIn,
  signParentOut,
  visible,
} from './support/parent';
import { expect, test } from './support/test';

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

async function expectOnlyRussian(page: Page) {
  await expect(page.locator('html')).toHaveAttribute('lang', 'ru');
  expect(await page.locator('body').innerText()).not.toMatch(/[a-zə]{3}/i);
}

test('Acceptance check 1: after picking Russian, registration and what follows are in Russian', async ({
  page,
}) => {
  await page.goto('/');
  await row(page, 'Русский').click();
  await row(page, 'Я родитель').click();
  await expect(page.getByRole('heading', { name: 'Вход для родителя' })).toBeVisible();
  await expectOnlyRussian(page);

  await button(page, 'Создать аккаунт').click();
  await expect(page.getByRole('heading', { name: 'Регистрация' })).toBeVisible();
  await button(page, 'Создать аккаунт').click();
  await expect(shown(page, 'Это поле нужно заполнить')).toHaveCount(4);
  await expectOnlyRussian(page);

  await fillIn(page, {
    'Ваше имя': 'Лейла',
    'Эл. почта': newEmail(),
    Телефон: '0502234567',
    Пароль: PARENT_PASSWORD,
  });
  await button(page, 'Создать аккаунт').click();
  await expect(shown(page, 'Добавьте первого ребёнка')).toBeVisible();
  await expectOnlyRussian(page);

  await page.reload();
  await button(page, 'Добавить ребёнка').click();
  await visible(page, 'cityId').click();
  await expect(page.getByRole('radio', { name: 'Гянджа' })).toBeVisible();
});

for (const spelling of [
  '050 223 45 67',
  '(050) 223-45-67',
  '502234567',
  '994502234567',
  '+994 050 223 45 67',
]) {
  test(`a parent registers with the phone typed as "${spelling}"`, async ({ page }) => {
    await openApp(page);
    await openRegistration(page);
    await fillIn(page, { 'Your name': 'Leyla', 'E-mail': newEmail(), Password: PARENT_PASSWORD });
    await field(page, 'Phone').pressSequentially(spelling);
    await expect(field(page, 'Phone')).toHaveValue('50 223 45 67');
    await button(page, 'Create an account').click();
    await button(page, 'Settings').click();
    await expect(visible(page, 'profile')).toContainText('+994 50 223 45 67');
  });
}

test('a foreign number goes with its country, found by any of its names', async ({ page }) => {
  await openApp(page, undefined, 'az');
  await openRegistration(page, 'az');
  await visible(page, 'country').click();
  await field(page, 'Axtarış').fill('germany');
  await page.getByRole('radio', { name: 'Almaniya' }).click();
  await fillIn(page, {
    Adınız: 'Leyla',
    'E-poçt': newEmail(),
    Telefon: '0151 23456789',
    Şifrə: PARENT_PASSWORD,
  });
  await button(page, 'Hesab yarat').click();
  await button(page, 'Tənzimləmələr').click();
  await expect(visible(page, 'profile')).toContainText(/\+49 151[\d ]+789/);
});

test('faults stand beside their fields, and typed text is not lost without a question', async ({
  page,
}) => {
  await openApp(page);
  await openRegistration(page);
  await fillIn(page, {
    'Your name': 'Leyla',
    'E-mail': 'leyla@',
    Phone: '50 22',
    Password: 'short',
  });
  await button(page, 'Create an account').click();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/Enter an e-mail such as/);
  await expect(field(page, 'Phone')).toHaveAccessibleDescription('This phone number is not valid');
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');

  await button(page, 'What we store').click();
  await expect(shown(page, 'no third-party tracking')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await dialogButton(page, 'Keep editing').click();
  await expect(field(page, 'E-mail')).toHaveValue('leyla@');
  await page.goBack();
  await dialogButton(page, 'Leave').click();
  await expect(page.getByRole('heading', { name: 'Parent sign-in' })).toBeVisible();
});

test('a duplicate e-mail offers sign-in', async ({ page, api }) => {
  const { email } = await api.newParent();
  await openApp(page);
  await openRegistration(page);
  const typed = email.toUpperCase();
  await fillIn(page, {
    'Your name': 'Leyla',
    'E-mail': typed,
    Phone: '502234567',
    Password: 'another-password',
  });
  await button(page, 'Create an account').click();
  await button(page, 'Sign in with this e-mail').click();
  await expect(field(page, 'E-mail')).toHaveValue(typed);
  await signParentIn(page, typed, 'another-password');
  await expect(shown(page, 'The e-mail or password is not right.')).toBeVisible();
  await signParentIn(page, typed);
  await expect(shown(page, 'Add your first child')).toBeVisible();
});

test('a recovery code is offered until it is made, and sets a new password once', async ({
  page,
  api,
}) => {
  const parent = await api.newParent();
  await openApp(page, parent);
  await row(page, 'Save a recovery code').click();
  await field(page, 'Your password').fill('a-guess');
  await button(page, 'Make a code').click();
  await expect(field(page, 'Your password')).toHaveAccessibleDescription(
    'The password is not right',
  );
  await field(page, 'Your password').fill(PARENT_PASSWORD);
  await button(page, 'Make a code').click();
  const code = await visible(page, 'code').innerText();
  await button(page, 'I have saved it').click();
  await expect(shown(page, 'Add your first child')).toBeVisible();
  await expect(row(page, 'Save a recovery code')).toHaveCount(0);
  expect(await storedText(page)).not.toContain(code);

  async function recover() {
    await signParentOut(page);
    await row(page, 'I’m a parent').click();
    await button(page, 'Forgot your password?').click();
    await fillIn(page, {
      'E-mail': parent.email,
      'Recovery code': code.toLowerCase(),
      'New password': 'a-new-password',
    });
    await button(page, 'Set the new password').click();
  }
  await recover();
  await expect(row(page, 'Save a recovery code')).toBeVisible();
  await api.call(null, 'POST /auth/parent/login', {
    body: { email: parent.email, password: 'a-new-password' },
  });
  await recover();
  await expect(shown(page, 'The e-mail or recovery code is not right.')).toBeVisible();
});

test('the profile, password and language change in Settings', async ({ page, api }) => {
  const email = newEmail();
  await openApp(page, await api.newParent());
  await button(page, 'Settings').click();
  await visible(page, 'profile').click();
  await expect(field(page, 'Phone')).toHaveValue('50 223 45 67');
  await fillIn(page, { 'Your name': 'Leyla Əliyeva', 'E-mail': email });
  await button(page, 'Save').click();
  await expect(field(page, 'Your password')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Your password').fill(PARENT_PASSWORD);
  await button(page, 'Save').click();
  await expect(visible(page, 'profile')).toContainText(`Leyla Əliyeva${email}`);

  await button(page, 'Change password').click();
  await fillIn(page, { 'Current password': PARENT_PASSWORD, 'New password': 'a-new-password' });
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
  const body = { email, password: 'a-new-password' };
  await expect
    .poll(async () => (await api.call(null, 'POST /auth/parent/login', { body })).account.language)
    .toBe('ru');
});

test('signing out everywhere ends the session of another device', async ({
  page,
  api,
  newDevice,
}) => {
  const parent = await api.newParent();
  const other = await newDevice();
  await openApp(other);
  await row(other, 'I’m a parent').click();
  await signParentIn(other, parent.email);
  await expect(shown(other, 'Add your first child')).toBeVisible();

  await openApp(page, parent);
  await button(page, 'Settings').click();
  await button(page, 'Sign out everywhere').click();
  await dialogButton(page, 'Sign out').click();
  await expect(row(page, 'I’m a parent')).toBeVisible();
  await api.advanceClock(16 * 60_000);
  await button(other, 'Refresh').click();
  await expect(row(other, 'I’m a parent')).toBeVisible();
});

test('deleting the account takes the password, and leaves nothing on the device', async ({
  page,
  api,
}) => {
  const { parent } = await api.newPupil();
  await openApp(page, parent);
  await expect(childCard(page)).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await dialogButton(page, 'Delete').click();
  await expect(field(page, 'Your password')).toHaveAccessibleDescription('This is needed');
  await field(page, 'Your password').fill(PARENT_PASSWORD);
  await dialogButton(page, 'Delete').click();
  await row(page, 'I’m a parent').click();
  await signParentIn(page, parent.email);
  await expect(shown(page, 'The e-mail or password is not right.')).toBeVisible();
  expect(await storedText(page)).not.toContain('Aysel');
});
