import { inEachLanguage, type Language, type Localized } from '../../contract/curriculum';
import type { Wording } from './types';

/** Azerbaijani, English and Russian, in that order. */
export const say = (az: string, en: string, ru: string): Localized => ({ az, en, ru });

/** A template tag that keeps backslashes, for formulas. */
export const tex = String.raw;

/** Drops the dust of binary fractions: 0.1 + 0.2 gives 0.3. */
export const tidy = (value: number): number => Number(value.toPrecision(12)) + 0;

export function localize(wording: Wording): Localized {
  if (typeof wording === 'object') return wording;
  return inEachLanguage(() => String(typeof wording === 'number' ? tidy(wording) : wording));
}

/** Picks the Russian form for a count: 1 книга, 2 книги, 5 книг. A fraction takes the second. */
export function ruForm(count: number, one: string, few: string, many: string): string {
  if (!Number.isInteger(count)) return few;
  const units = Math.abs(count) % 10;
  if (Math.floor(Math.abs(count) / 10) % 10 === 1) return many;
  if (units === 1) return one;
  return units >= 2 && units <= 4 ? few : many;
}

export interface Noun {
  az: string;
  en: readonly [one: string, many: string];
  /** Nominative: for 1, for 2, for 5. */
  ru: readonly [one: string, few: string, many: string];
}

export const noun = (az: string, en: Noun['en'], ru: Noun['ru']): Noun => ({ az, en, ru });

/** A count with its noun: "3 kitab", "3 books", "3 книги". */
export function counted(count: number, { az, en, ru }: Noun): Localized {
  const shown = tidy(count);
  return say(
    `${shown} ${az}`,
    `${shown} ${en[shown === 1 ? 0 : 1]}`,
    `${shown} ${ruForm(shown, ...ru)}`,
  );
}

/** An amount with a unit that does not decline: "5 sm", "5 cm", "5 см". */
export function measured(amount: number | string, unit: Localized): Localized {
  return inEachLanguage((language) => `${localize(amount)[language]} ${unit[language]}`);
}

const AZ_ORDINAL_BY_UNITS = ['', 'ci', 'ci', 'cü', 'cü', 'ci', 'cı', 'ci', 'ci', 'cu'];
const AZ_ORDINAL_BY_TENS = ['cü', 'cu', 'ci', 'cu', 'cı', 'ci', 'cı', 'ci', 'ci', 'cı'];

/** 1-ci, 3-cü, 6-cı, 40-cı: the suffix follows the sound of the number's last word. */
export function azOrdinal(place: number): string {
  if (place % 1000 === 0) return `${place}-${place === 0 ? 'cı' : 'ci'}`;
  const suffix = AZ_ORDINAL_BY_UNITS[place % 10] || AZ_ORDINAL_BY_TENS[(place % 100) / 10];
  return `${place}-${suffix}`;
}

export function enOrdinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

const AND: Record<Language, string> = { az: 'və', en: 'and', ru: 'и' };

/** "a, b and c", in each language. */
export function listed(items: readonly Wording[]): Localized {
  return inEachLanguage((language) => {
    const words = items.map((item) => localize(item)[language]);
    const last = words.pop() ?? '';
    return words.length > 0 ? `${words.join(', ')} ${AND[language]} ${last}` : last;
  });
}
