import { CHARACTERS, THINGS } from './cast';

const INTERCHANGEABLE = new RegExp(
  `\\b(?:${[
    ...CHARACTERS.map(({ en }) => en),
    ...THINGS.flatMap(({ en }) => en),
    '[Ss]?[Hh]e|[Hh]is|[Hh]er|him|[Aa]n?',
  ].join('|')})\\b`,
  'g',
);

/**
 * Two questions are one if their English text and right answer match once names and counted things
 * are blanked out. Other wrong options, or another order, make no new question.
 */
export function distinctnessKey(question: string, rightAnswer: string): string {
  const text = `${question}\n${rightAnswer}`;
  const standIns = new Map<string, string>();
  // Names are numbered as they appear, so that a puzzle keeps who is who.
  return text.replace(INTERCHANGEABLE, (word) => {
    if (CHARACTERS.some(({ en }) => en === word)) {
      if (!standIns.has(word)) standIns.set(word, `@${standIns.size}`);
      return standIns.get(word) ?? word;
    }
    return /\d/.test(question) && word !== 'A' ? '@' : word;
  });
}
