import { newSchool, PARENT_PASSWORD } from './support/api';
import { button, dialogButton, openApp, shown } from './support/app';
import { dropNextReply, storedText } from './support/device';
import {
  childCard,
  describeChild,
  field,
  fillIn,
  pick,
  row,
  searchPlace,
  signParentOut,
  typeSchool,
  visible,
} from './support/parent';
import { openPupilSignIn, typeLoginId, typePassword } from './support/signIn';
import { expect, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('Acceptance check 2: a new child gets an 8-digit ID that signs in', async ({ page, api }) => {
  await openApp(page, await api.newParent());
  await expect(shown(page, 'Add your first child')).toBeVisible();
  await button(page, 'Add child').click();
  await describeChild(page, 'Murad', 'sirli-söz');
  await searchPlace(page, 'cityId', 'gence');
  await expect(visible(page, 'cityId')).toHaveText('Ganja');
  await expect(visible(page, 'districtId')).toHaveCount(0);
  await typeSchool(page, '151');
  await button(page, 'Save').click();

  const shownId = await visible(page, 'code').innerText();
  expect(shownId).toMatch(/^\d{4} \d{4}$/);
  await button(page, 'Copy').click();
  await expect(page.getByTestId('toast')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(shownId.replace(' ', ''));
  await button(page, 'Done').click();
  await expect(childCard(page, 'Murad')).toContainText('Grade 5Ə');

  await signParentOut(page);
  await openPupilSignIn(page);
  await typeLoginId(page, shownId);
  await typePassword(page, 'sirli-söz');
  await expect(shown(page, 'Hi, Murad!')).toBeVisible();
});

test('Acceptance check 3: a second child starts with the school, district and city of the first', async ({
  page,
  api,
}) => {
  const parent = await api.newParent();
  await openApp(page, parent);
  await button(page, 'Add child').click();
  await describeChild(page, 'Aysel', 'secret-one');
  await searchPlace(page, 'cityId', 'Баку');
  await searchPlace(page, 'districtId', 'yasamal');
  await typeSchool(page, 'Lisey 20');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  await expect(childCard(page)).toBeVisible();

  await button(page, 'Add child').click();
  await expect(visible(page, 'cityId')).toHaveText('Baku');
  await expect(visible(page, 'districtId')).toHaveText('Yasamal');
  await expect(visible(page, 'school')).toHaveText('Lisey 20');
  await expect(field(page, 'Child’s first name')).toHaveValue('');
  await describeChild(page, 'Murad', 'secret-two');
  await button(page, 'Save').click();
  await expect(visible(page, 'code')).toBeVisible();
  const [first, second] = await api.call(parent, 'GET /children');
  expect(second).toMatchObject({
    firstName: 'Murad',
    school: 'Lisey 20',
    districtId: first!.districtId,
  });
});

test('Add child names what is missing, and suggests the schools of the city', async ({
  page,
  api,
}) => {
  const number = newSchool();
  await api.newPupil({ school: `${number} nömrəli məktəb` });
  await openApp(page, await api.newParent());
  await button(page, 'Add child').click();
  await searchPlace(page, 'cityId', 'baki');
  await button(page, 'Save').click();
  // The name, grade, letter, district, school and password.
  await expect(shown(page, 'This is needed')).toHaveCount(6);

  await describeChild(page, 'Murad', 'secret-one');
  await searchPlace(page, 'districtId', 'sebail');
  await visible(page, 'school').click();
  await field(page, 'Number or name').fill(`Школа №${number}`);
  await row(page, `${number} nömrəli məktəb`).click();
  await expect(visible(page, 'school')).toHaveText(`${number} nömrəli məktəb`);
  await field(page, 'Password again').fill('secret-two');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The passwords are not the same');
});

test('a save that is retried after a lost reply makes no twin', async ({ page, api }) => {
  const { parent } = await api.newPupil();
  await openApp(page, parent);
  await button(page, 'Add child').click();
  await describeChild(page, 'Murad', 'secret-two');
  await dropNextReply(page, '/children');
  await button(page, 'Save').click();
  await button(page, 'Retry').click();
  await button(page, 'Done').click();
  await expect(childCard(page, 'Murad')).toHaveCount(1);
  expect(await api.call(parent, 'GET /children')).toHaveLength(2);
});

test('an edit keeps the history, and the ID can be copied later', async ({ page, api }) => {
  const pupil = await api.newPupil();
  await api.playRound(pupil, 20);
  await openApp(page, pupil.parent);
  await childCard(page).click();
  await button(page, 'Copy the ID').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(pupil.loginId);

  await row(page, 'Edit details').click();
  await field(page, 'Child’s first name').fill('Aysu');
  await pick(page, '6');
  await searchPlace(page, 'cityId', 'imisli');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Aysu' })).toBeVisible();
  await expect(visible(page, 'summary')).toContainText('80%');
  await button(page, 'Back').click();
  await expect(childCard(page, 'Aysu')).toContainText('Grade 6A');
});

test('a reset password replaces the old one', async ({ page, api }) => {
  const { parent, loginId } = await api.newPupil();
  await openApp(page, parent);
  await childCard(page).click();
  await button(page, 'Reset password').click();
  await fillIn(page, { 'Child’s password': 'new-secret', 'Password again': 'new-secret' });
  await button(page, 'Save').click();
  await expect(visible(page, 'dashboard')).toBeVisible();
  const { account } = await api.call(null, 'POST /auth/child/login', {
    body: { loginId, password: 'new-secret' },
  });
  expect(account.name).toBe('Aysel');
});

test('deleting a child takes the password of the parent', async ({ page, api }) => {
  const { parent } = await api.newPupil();
  await openApp(page, parent);
  await childCard(page).click();
  await button(page, 'Delete child').click();
  await field(page, 'Your password').fill('a-guess');
  await dialogButton(page, 'Delete').click();
  await expect(shown(page, 'The password is not right')).toBeVisible();
  await field(page, 'Your password').fill(PARENT_PASSWORD);
  await dialogButton(page, 'Delete').click();
  await expect(page.getByTestId('toast')).toHaveText('The profile is deleted');
  await expect(shown(page, 'Add your first child')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('Aysel');
});

test('in September each child moves up a grade only if the parent says so', async ({
  page,
  api,
}) => {
  const { parent } = await api.newPupil();
  await api.newPupil({ name: 'Murad', parent });
  await api.setClock(Date.parse('2027-09-15T09:00:00+04:00'));
  const session = await api.call(null, 'POST /auth/parent/login', {
    body: { email: parent.email, password: PARENT_PASSWORD },
  });
  await openApp(page, { session });
  await expect(button(page, 'Yes, grade 6')).toHaveCount(2);
  await button(page, 'Yes, grade 6').first().click();
  await expect(childCard(page, 'Aysel')).toContainText('Grade 6A');
  await button(page, 'No, still grade 5').click();
  await expect(shown(page, 'A new school year')).toHaveCount(0);
  await expect(childCard(page, 'Murad')).toContainText('Grade 5A');
});
