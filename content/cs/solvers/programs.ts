import type { Shown, Solver, Solvers } from '../../testing/solver';
import { runPython } from './python';

/** The program is all that follows the question's first line. */
export const programOf = ({ text }: Pick<Shown, 'text'>): string =>
  text.slice(text.indexOf('\n') + 1);
export const printedOutput: Solver = (q) => runPython(programOf(q));

const TRACED = [
  'assignments',
  'division',
  'branches',
  'for',
  'while',
  'digits',
  'nested',
  'strings',
  'list-index',
  'list-loop',
  'list-rewrite',
  'functions',
  'recursion',
  'euclid',
];

export const PROGRAM_SOLVERS: Solvers = {
  ...Object.fromEntries(TRACED.map((name) => [`py-${name}`, printedOutput])),
  'py-missing-input': (q) => (option) => runPython(programOf(q), option.text) === `${q.number(0)}`,
};
