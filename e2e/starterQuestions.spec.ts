import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Page } from '@playwright/test';

import type { AskedQuestion } from '../contract/api/attempts';
import { LANGUAGES, type Language } from '../contract/curriculum';
import { OPTION_LETTERS, type QuestionFileRow } from '../contract/questionFile';
import type { Api } from './support/api';
import { button, openApp } from './support/app';
import { options, position, score, tile } from './support/player';
import { expectCleanScreen, expectNoClippedText } from './support/screenChecks';
import { expect, test } from './support/test';

const BUILT_BANK = path.resolve(__dirname, '../dist/bank/rows.jsonl.gz');
const GRADES = ['1', '7', '11'];

/** The longest question of each kind in those grades and in the packs. */
function longestOfEachKind(language: Language) {
  const longest = new Map<string, { length: number; row: QuestionFileRow }>();
  for (const line of gunzipSync(readFileSync(BUILT_BANK)).toString().trim().split('\n')) {
    const row = JSON.parse(line) as QuestionFileRow;
    if (!row.pack && !GRADES.includes(row.grade)) continue;
    const kind = `${row.subject} ${row.kind}`;
    if (line.length > (longest.get(kind)?.length ?? 0)) {
      longest.set(kind, { length: line.length, row });
    }
  }
  return Array.from(longest.values(), ({ row }) => ({
    id: randomUUID(),
    text: row[`question_${language}`],
    options: OPTION_LETTERS.map((letter) => row[`${letter}_${language}`]),
    explanation: row[`explanation_${language}`],
  }));
}

/** Opens a round whose questions are swapped for these on their way to the app. */
async function openRoundOf(page: Page, api: Api, questions: AskedQuestion[], language?: Language) {
  const pupil = await api.newPupil({ language });
  const round = await api.startRound(pupil);
  await page.route(
    ({ pathname }) => ['/rounds/daily', `/attempts/${round.id}`].includes(pathname),
    (route) => route.fulfill({ json: { ...round, questions } }),
  );
  await openApp(page, pupil);
  await tile(page).click();
  await expect(position(page)).toHaveText(`1/${questions.length}`);
}

/** Opens a result with these changes. */
async function openResultWith(page: Page, api: Api, changes: object, language?: Language) {
  const pupil = await api.newPupil({ language });
  const result = await api.playRound(pupil, 10);
  await page.route('**/result', (route) => route.fulfill({ json: { ...result, ...changes } }));
  await openApp(page, pupil);
  await tile(page).click();
  await expect(score(page)).toBeVisible();
}

for (const language of LANGUAGES) {
  test(`the starter bank's questions are whole in the player, in ${language}`, async ({
    page,
    api,
  }) => {
    const questions = longestOfEachKind(language);
    await openRoundOf(page, api, questions, language);
    for (const { text } of questions) {
      await test.step(text, () => expectNoClippedText(page));
      await page.keyboard.press('ArrowRight');
    }
    await expect(position(page)).toHaveText(`${questions.length}/${questions.length}`);
  });

  test(`the starter bank's explanations are whole in a result, in ${language}`, async ({
    page,
    api,
  }) => {
    const verdict = { chosenIndex: 0, correctIndex: 1, isCorrect: false };
    const questions = longestOfEachKind(language).map((question) => ({ ...question, ...verdict }));
    await openResultWith(page, api, { questions }, language);
    await expect(page.getByTestId('review-card')).toHaveCount(questions.length);
    await expectNoClippedText(page);
  });
}

test('answers make room for a long question, and an arrow leads to any out of sight', async ({
  page,
  api,
}) => {
  const programOf = (lines: number) => ({
    id: randomUUID(),
    text: `What is printed?${'\ns = s + 1'.repeat(lines)}`,
    options: ['1', '2', '3', '4'],
  });
  const [arrow, lastOption] = [button(page, 'More below'), options(page).last()];
  await openRoundOf(page, api, [programOf(8), programOf(14)]);
  await expect(lastOption).toBeInViewport({ ratio: 1 });
  await expect(arrow).toBeHidden();

  await page.getByTestId('advance').click();
  await expect(lastOption).not.toBeInViewport();
  await expectCleanScreen(page, 'long-question');
  await arrow.click();
  await expect(lastOption).toBeInViewport({ ratio: 1 });
  await expect(arrow).toBeHidden();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a long title leaves the score beside its ring', async ({ page, api }) => {
  await openResultWith(page, api, { title: 'Surface area and volume of a rectangular prism' });
  expect((await score(page).boundingBox())?.x).toBeGreaterThan(120);
  await expectNoClippedText(page);
});
