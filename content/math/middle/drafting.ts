import { inEachLanguage, type Difficulty, type Localized } from '../../../contract/curriculum';
import { say, span, tidy, type Dice, type DrawnKind } from '../../kit';

export const kind = (
  id: string,
  [easiest, hardest]: [Difficulty, Difficulty],
  draw: DrawnKind['draw'],
): DrawnKind => ({ id: `m-${id}`, difficulties: span(easiest, hardest) as Difficulty[], draw });

/** Like `tex`, but numbers lose their binary dust. */
export const part = (source: TemplateStringsArray, ...values: (string | number)[]): string =>
  String.raw(source, ...values.map((value) => (typeof value === 'number' ? tidy(value) : value)));

/** A whole formula, with its $ signs. */
export const math: typeof part = (source, ...values) => `$${part(source, ...values)}$`;

export function nth<Item>(items: readonly Item[], place: number): Item {
  const item = items[place];
  if (item === undefined) throw new RangeError(`There is no item ${place}`);
  return item;
}

type Four = [number, number, number, number];

/** Four independent whole numbers; a caller takes as many as it needs. */
export const rolls = (dice: Dice, low: number, high: number): Four =>
  span(1, 4).map(() => dice.int(low, high)) as Four;

export const signedRolls = (dice: Dice, low: number, high: number): Four =>
  span(1, 4).map(() => dice.signed(low, high)) as Four;

export const differentRolls = (dice: Dice, low: number, high: number): Four =>
  dice.sample(span(low, high), 4) as Four;

export const ascending = (values: readonly number[]): number[] => [...values].sort((a, b) => a - b);

/** An explanation: the reason in each language, then the working that all three share. */
export const worked = (az: string, en: string, ru: string, ...working: string[]): Localized =>
  inEachLanguage((language) => `${say(az, en, ru)[language]}: ${working.join('; ')}.`);

export const joined = (...sentences: Localized[]): Localized =>
  inEachLanguage((language) => sentences.map((sentence) => sentence[language]).join(' '));

const instruction = (az: string, en: string, ru: string) => (source: string) =>
  say(`${az}: $${source}$`, `${en}: $${source}$`, `${ru}: $${source}$`);

export const calculate = instruction('Hesabla', 'Calculate', 'Вычисли');
export const simplify = instruction('Sadələşdir', 'Simplify', 'Упрости');
export const expand = instruction('Mötərizələri aç', 'Expand', 'Раскрой скобки');
export const factorise = instruction('Vuruqlara ayır', 'Factorise', 'Разложи на множители');
export const solveEquation = instruction('Tənliyi həll et', 'Solve the equation', 'Реши уравнение');

/** Numbers in running text. Semicolons keep them apart from decimal commas. */
export const series = (values: readonly number[]): Localized =>
  inEachLanguage((language) => values.map(tidy).join(language === 'en' ? ', ' : '; '));

export const point = (x: number, y: number): string => part`(${x}\sep ${y})`;

export const whichIsExtreme = (wantsGreatest: boolean, list: Localized): Localized =>
  say(
    `Bu ədədlərdən hansı ən ${wantsGreatest ? 'böyükdür' : 'kiçikdir'}: ${list.az}?`,
    `Which of these numbers is the ${wantsGreatest ? 'greatest' : 'smallest'}: ${list.en}?`,
    `Какое из чисел ${wantsGreatest ? 'наибольшее' : 'наименьшее'}: ${list.ru}?`,
  );
