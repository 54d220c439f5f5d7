import {
  inEachLanguage,
  type Difficulty,
  type Language,
  type Localized,
} from '../../../contract/curriculum';
import { say } from '../../kit';

/** Reads "az | en | ru". A line without bars, such as a formula, is the same in all three. */
export function readLine(line: string): Localized {
  const cells = line.split('|').map((cell) => cell.trim());
  const [az = '', en = az, ru = az] = cells;
  if (![1, 3].includes(cells.length) || cells.includes('')) {
    throw new Error(`Expected "az | en | ru": ${line}`);
  }
  return say(az, en, ru);
}

/** Splits each language's "a; b; c" into items. */
export function readItems(list: Localized): Localized[] {
  const itemsIn = (language: Language) => list[language].split(';').map((item) => item.trim());
  const { length } = itemsIn('en');
  if (itemsIn('az').length !== length || itemsIn('ru').length !== length) {
    throw new Error(`The languages list different numbers of items: ${list.en}`);
  }
  return Array.from({ length }, (_, place) =>
    inEachLanguage((language) => itemsIn(language)[place] ?? ''),
  );
}

/** Every table is made of three-line entries with blank lines between them. */
export function readEntries(table: string): [Localized, Localized, Localized][] {
  return table
    .trim()
    .split(/\n\s*\n/)
    .map((entry) => {
      const [first, second, third, extra] = entry.split('\n').map(readLine);
      if (!first || !second || !third || extra) throw new Error(`Expected three lines: ${entry}`);
      return [first, second, third];
    });
}

/** Starts with a capital, by each language's rules (i gives İ), but leaves pH and mRNA alone. */
export const capitalised = (text: Localized): Localized =>
  inEachLanguage((language) =>
    text[language].replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toLocaleUpperCase(language)),
  );

/** Puts the parts in place of {0}, {1} and so on in an "az | en | ru" pattern. */
export function sentence(pattern: string, ...parts: Localized[]): Localized {
  const patterns = readLine(pattern);
  return capitalised(
    inEachLanguage((language) =>
      patterns[language].replace(/\{(\d)\}/g, (_, place) => parts[Number(place)]?.[language] ?? ''),
    ),
  );
}

export const joined = (items: readonly Localized[], separator: string): Localized =>
  inEachLanguage((language) => items.map((item) => item[language]).join(separator));

export const harder = (level: Difficulty, steps: number) =>
  Math.min(5, level + steps) as Difficulty;
