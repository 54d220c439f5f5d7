import { inEachLanguage, type Localized } from '../../../../contract/curriculum';
import { localize, say, type Wording } from '../../../kit';

/** Sentences one after another. */
export const sentences = (...parts: readonly Wording[]): Localized =>
  inEachLanguage((language) => parts.map((part) => localize(part)[language]).join(' '));

/** An instruction, with each formula on a line of its own. */
export const above = (instruction: Localized, ...lines: readonly string[]): Localized =>
  inEachLanguage((language) => [instruction[language], ...lines].join('\n'));

/** The idea in words, then the working with the question's own numbers. */
export const worked = (az: string, en: string, ru: string, ...steps: string[]): Localized =>
  inEachLanguage((language) => `${say(az, en, ru)[language]}: ${steps.join('; ')}.`);

const instruction = (az: string, en: string, ru: string) => {
  return (...lines: string[]) => above(say(az, en, ru), ...lines);
};

export const calculate = instruction('Hesabla:', 'Calculate:', 'Вычисли:');
export const simplify = instruction('İfadəni sadələşdir:', 'Simplify:', 'Упрости выражение:');
export const solveEquation = instruction(
  'Tənliyi həll et:',
  'Solve the equation:',
  'Реши уравнение:',
);
export const solveInequality = instruction(
  'Bərabərsizliyi həll et:',
  'Solve the inequality:',
  'Реши неравенство:',
);
export const sumOfRoots = instruction(
  'Tənliyin həqiqi köklərinin cəmini tap:',
  'Find the sum of the real roots of the equation:',
  'Найди сумму действительных корней уравнения:',
);
export const countWholeSolutions = instruction(
  'Bərabərsizliyin neçə tam həlli var?',
  'How many integer solutions does the inequality have?',
  'Сколько целых решений имеет неравенство?',
);

/** "Given A and B, find C", all three being formulas. */
export function givenFind(givens: readonly string[], wanted: string): Localized {
  const all = (and: string) => givens.join(` ${and} `);
  return say(
    `${all('və')} olarsa, ${wanted} nəyə bərabərdir?`,
    `Given ${all('and')}, find ${wanted}.`,
    `Найди ${wanted}, если ${all('и')}.`,
  );
}

export const FIND_SURFACE = say(
  'Tam səthinin sahəsini tap.',
  'Find its total surface area.',
  'Найди площадь полной поверхности.',
);
export const FIND_VOLUME = say('Həcmini tap.', 'Find its volume.', 'Найди объём.');

export const byPythagoras = (...steps: string[]): Localized =>
  worked('Pifaqor teoreminə görə', "By Pythagoras' theorem", 'По теореме Пифагора', ...steps);
