import type { Language } from '../../contract/curriculum';
import { splitAtDollars } from '../../contract/maths/parseMarkup';
import { OPTION_LETTERS, type QuestionFileRow } from '../../contract/questionFile';
import { isClose } from '../kit/evaluate';
import { readOptionValue } from '../kit/optionValue';

export { evaluate, holds, isClose } from '../kit/evaluate';

/** English text as the pupil sees it. A solver gets nothing else from the template. */
export interface Shown {
  text: string;
  /** The sources between $ signs. */
  formulas: string[];
  /** Every number in order. A minus counts where it touches the digits and follows no operand. */
  numbers: number[];
  /** The nth number or formula, from 0; fails where there is none. */
  number(place: number): number;
  formula(place: number): string;
}

export interface ShownOption extends Shown {
  /** NaN unless the option is one number, bare or with a unit. */
  amount: number;
}

/** Returns the right amount, the right option's exact text, or a test that only it passes. */
export type Solver = (
  question: Shown,
  options: ShownOption[],
) => number | string | ((option: ShownOption) => boolean);

/** By the id of the kind that each one solves. */
export type Solvers = Readonly<Record<string, Solver>>;

function required<Item>(items: Item[], place: number): Item {
  const item = items.at(place);
  if (item === undefined) throw new Error(`The text has no item ${place}`);
  return item;
}

function show(text: string): Shown {
  const formulas = splitAtDollars(text).filter((_, index) => index % 2 === 1);
  const numbers = (text.match(/(?:(?<![\w)}])[−-])?\d+(?:\.\d+)?/g) ?? []).map((digits) =>
    Number(digits.replace('−', '-')),
  );
  return {
    text,
    formulas,
    numbers,
    number: (place) => required(numbers, place),
    formula: (place) => required(formulas, place),
  };
}

export const optionsOf = (row: QuestionFileRow, language: Language): string[] =>
  OPTION_LETTERS.map((letter) => row[`${letter}_${language}`]);

export const rightPlaceOf = (row: QuestionFileRow): number => 'ABCD'.indexOf(row.answer);

/** The letters of all the options that the solver accepts. */
export function solve(row: QuestionFileRow, solver: Solver): string {
  const options = optionsOf(row, 'en').map((text) => ({
    ...show(text),
    amount: readOptionValue(text).amount ?? NaN,
  }));
  const solution = solver(show(row.question_en), options);
  const accepts = (option: ShownOption) => {
    if (typeof solution === 'function') return solution(option);
    if (typeof solution === 'string') return option.text === solution;
    return Number.isFinite(solution) && isClose(option.amount, solution);
  };
  return options.map((option, place) => (accepts(option) ? 'ABCD'[place] : '')).join('');
}
