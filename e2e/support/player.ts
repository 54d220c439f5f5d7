import { expect, type Page } from '@playwright/test';

import type { Language, Subject } from '../../contract/curriculum';
import { button, dialogButton, wordsIn } from './app';
import { rightAnswerTo } from './bank';

export const tile = (page: Page, subject: Subject = 'math') => page.getByTestId(`tile-${subject}`);
export const position = (page: Page) => page.getByTestId('position');
export const score = (page: Page) => page.getByTestId('score');
export const options = (page: Page) => page.getByTestId('player').getByRole('radio');
export const questionText = (page: Page) => page.getByTestId('question').innerText();

export async function startRound(page: Page, subject: Subject = 'math', language: Language = 'en') {
  await tile(page, subject).click();
  await dialogButton(page, wordsIn(language)('home.start')).click();
  await expect(position(page)).toHaveText('1/25');
}

/** Answers the question on screen, and returns its text. */
export async function choose(page: Page, how: 'right' | 'wrong' = 'right') {
  const text = await questionText(page);
  const right = new RegExp(`^${rightAnswerTo(text)}$`);
  const matching = options(page).filter(
    how === 'right' ? { hasText: right } : { hasNotText: right },
  );
  await matching.first().click();
  return text;
}

/** Answers that many questions, moving on after each but the attempt's last. */
export async function answer(page: Page, count: number, how: 'right' | 'wrong' = 'right') {
  const texts: string[] = [];
  for (let done = 0; done < count; done += 1) {
    const [number, total] = (await position(page).innerText()).split('/').map(Number);
    texts.push(await choose(page, how));
    if (number === total) break;
    await page.getByTestId('advance').click();
    await expect(position(page)).toHaveText(`${number! + 1}/${total}`);
  }
  return texts;
}

/** Finishes from the overview, and confirms the blanks. */
export async function finishEarly(page: Page, language: Language = 'en') {
  const t = wordsIn(language);
  await page.getByTestId('overview').click();
  await dialogButton(page, t('player.finish')).click();
  await expect(button(page, t('player.toBlanks'))).toBeVisible();
  await dialogButton(page, t('player.finish')).click();
}

export async function minutesShown(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes! + seconds! / 60;
}
