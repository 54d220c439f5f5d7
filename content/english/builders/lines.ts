import { DIFFICULTIES, type Difficulty } from '../../../contract/curriculum';
import type { ListedKind } from '../../kit';

export interface Line {
  difficulty: Difficulty;
  /** What follows the difficulty, cut at each |. */
  fields: string[];
}

/** Reads a list with one item a line, each led by its difficulty. */
export function readLines(list: string): Line[] {
  return list
    .trim()
    .split('\n')
    .map((line) => {
      const [, level, rest = ''] = /^\s*(\d) (.+)$/.exec(line) ?? [];
      const difficulty = DIFFICULTIES.find((known) => known === Number(level));
      if (!difficulty) throw new Error(`An item must start with its difficulty: ${line}`);
      return { difficulty, fields: rest.split('|') };
    });
}

/** Cuts "before {right/wrong/wrong/wrong} after" into its parts. */
export function readChoice(text: string) {
  const [, before = '', options, after = ''] = /^([^{}]*)\{([^{}]+)\}([^{}]*)$/.exec(text) ?? [];
  const [right, ...wrong] = options?.split('/') ?? [];
  if (!right) throw new Error(`An item needs one set of options in braces: ${text}`);
  return { before, right, wrong, after };
}

export const shifted = (difficulty: Difficulty, steps: number): Difficulty =>
  DIFFICULTIES.find((level) => level === difficulty + steps) ?? difficulty;

export const englishKind = (id: string, list: ListedKind['list']): ListedKind => ({
  id,
  verbatim: true,
  list,
});
