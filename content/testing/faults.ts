import { LANGUAGES, type Language } from '../../contract/curriculum';
import { parseMarkup, splitAtDollars } from '../../contract/maths/parseMarkup';
import type { QuestionFileRow } from '../../contract/questionFile';
import { BLIND_STRATEGIES, blindChances, viewBlindly } from '../kit/blindStrategies';
import { areEqualInValue, readOptionValue } from '../kit/optionValue';
import { optionsOf, rightPlaceOf, solve, type Solver } from './solver';

const SLIPS: [RegExp, string][] = [
  [/\bundefined\b|NaN|Infinity|\[object|\$\{|\de[+-]\d/, 'a value leaked from the template'],
  [/\d[.,]\d*(?:0{7}|9{7})\d/, 'floating-point dust'],
  [/[\t\f\v\r\b]/, 'a backslash was read as an escape; use the tex tag'],
  [/^\s|\s$|^$/, 'it is empty or has spaces at an end'],
  [
    /\b(?:option|answer|variant) [A-D]\b|\b[A-D] variantı|вариант [A-DА-Г](?![а-я])/,
    'it names a letter',
  ],
];
const FORMULA_SLIPS = /[+-] ?[+-] ?\d|(?<![\\a-zA-Z])(?:frac|sqrt|cdot|times)/;
const AZ_SUFFIXED_NUMBER = /(?:\d|[^\s(]\$)-(?!c[iıuü])[a-zəıöüğşç]/;
const CYRILLIC = /[а-яё]/i;

function textFaults(text: string, language: Language): string[] {
  const faults = SLIPS.flatMap(([pattern, fault]) => (pattern.test(text) ? fault : []));
  if (language !== 'ru' && CYRILLIC.test(text)) faults.push('it has Cyrillic letters');
  if (language === 'az' && AZ_SUFFIXED_NUMBER.test(text)) faults.push('a number takes a suffix');
  try {
    parseMarkup(text);
    splitAtDollars(text).forEach((part, index) => {
      if (index % 2 === 1 && FORMULA_SLIPS.test(part))
        faults.push('two signs, or a lost backslash');
      if (index % 2 === 0 && /\\[a-z]{2}/.test(part)) faults.push('TeX outside $ signs');
    });
  } catch (error) {
    faults.push(String(error));
  }
  return faults.map((fault) => `${fault}: ${text}`);
}

const digitsOf = (text: string) => [...new Set(text.match(/\d+/g))].sort().join(' ');

/** Everything a machine can find wrong with one question's wording. */
export function wordingFaults(row: QuestionFileRow): string[] {
  const asked = (language: Language) => [row[`question_${language}`], ...optionsOf(row, language)];
  const faults = LANGUAGES.flatMap((language) => {
    const explanation = row[`explanation_${language}`];
    const found = [...asked(language), explanation].flatMap((text) => textFaults(text, language));
    if (new Set(optionsOf(row, language)).size < 4) found.push(`equal options in ${language}`);
    asked(language).forEach((text, place) => {
      if (digitsOf(text) !== digitsOf(asked('en')[place] ?? '')) {
        found.push(`its numbers differ from the English: ${text}`);
      }
    });
    return found;
  });
  const values = optionsOf(row, 'en').map(readOptionValue);
  if (values.some((a, place) => values.slice(place + 1).some((b) => areEqualInValue(a, b)))) {
    faults.push('two options are equal in value');
  }
  return faults;
}

export function answerFaults(row: QuestionFileRow, solver: Solver | undefined): string[] {
  if (!solver) return ['its kind has no solver'];
  const shown = `${row.question_en} [${optionsOf(row, 'en').join(' | ')}]`;
  try {
    const accepted = solve(row, solver);
    return accepted === row.answer ? [] : [`key ${row.answer}, solver "${accepted}": ${shown}`];
  } catch (error) {
    return [`the solver failed (${String(error)}): ${shown}`];
  }
}

/** The share of questions that each strategy gets right without reading them. */
export function blindScores(rows: readonly QuestionFileRow[]): Record<string, number> {
  const scores: Record<string, number> = {};
  const add = (strategy: string, chance: number) => {
    scores[strategy] = (scores[strategy] ?? 0) + chance / rows.length;
  };
  const names = Object.keys(BLIND_STRATEGIES);
  for (const row of rows) {
    add(`position ${row.answer}`, 1);
    const values = optionsOf(row, 'en').map(readOptionValue);
    for (const language of LANGUAGES) {
      blindChances(viewBlindly(values, optionsOf(row, language)), rightPlaceOf(row)).forEach(
        (chance, strategy) => add(`${names[strategy]} (${language})`, chance),
      );
    }
  }
  return scores;
}
