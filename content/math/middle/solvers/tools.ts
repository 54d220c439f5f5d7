import { span } from '../../../kit';
import {
  evaluate,
  isClose,
  type Shown,
  type ShownOption,
  type Solver,
} from '../../../testing/solver';

type Six = [number, number, number, number, number, number];

/** The numbers shown, in order. Those past the end are NaN, so using one fails the check. */
export const numbersOf = ({ numbers }: Shown): Six =>
  span(0, 5).map((place) => numbers[place] ?? NaN) as Six;

export const says = ({ text }: Shown, words: string): boolean => text.includes(words);

/** Accepts the options whose amount passes a test. */
export const fits = (test: (amount: number) => boolean) => (option: ShownOption) =>
  test(option.amount);

/** The first whole number from `low` up that passes a test. */
export function search(test: (candidate: number) => boolean, low = 1, high = 20000): number {
  for (let candidate = low; candidate <= high; candidate += 1)
    if (test(candidate)) return candidate;
  throw new Error('No number fits');
}

export const countWhere = <Item>(items: readonly Item[], test: (item: Item) => boolean): number =>
  items.filter(test).length;

export const pairsOf = <Item>(first: readonly Item[], second = first): [Item, Item][] =>
  first.flatMap((a) => second.map((b): [Item, Item] => [a, b]));

export function orderings<Item>(items: readonly Item[]): Item[][] {
  if (items.length === 0) return [[]];
  return items.flatMap((item, place) =>
    orderings(items.filter((_, other) => other !== place)).map((rest) => [item, ...rest]),
  );
}

/** Unlike `holds`, refuses an equation that divides by zero. */
export function balances(equation: string, variables: Record<string, number>): boolean {
  const [left = NaN, right = NaN] = equation.split('=').map((side) => evaluate(side, variables));
  return Number.isFinite(left - right) && isClose(left, right);
}

/** The value of the nth formula, or of its right-hand side. */
export const valueAt = (shown: Shown, place: number, variables = {}): number =>
  evaluate(shown.formula(place).split('=').at(-1) ?? '', variables);

/** The facts such as $AB = 5$ in a question, by the letters on their left. */
export function factsOf({ text }: Shown): (name: string) => number | undefined {
  const facts = new Map(
    [...text.matchAll(/([A-Za-z]+) = (-?\d+)/g)].map(([, name, n]) => [name, Number(n)]),
  );
  return (name) => facts.get(name);
}

export const computes: Solver = (question) => evaluate(question.formula(0));
export const solvesForX: Solver = (question) =>
  fits((x) => question.formulas.some((source) => source.includes('=') && balances(source, { x })));

const PROBES = [
  { x: 1.37, y: 0.81, a: 1.21 },
  { x: -2.43, y: 1.93, a: 0.87 },
  { x: 0.59, y: -1.17, a: 1.09 },
];

export const isEquivalent: Solver = (question) => (option) =>
  PROBES.every((probe) =>
    isClose(evaluate(question.formula(0), probe), evaluate(option.formula(0), probe)),
  );

/** Gives one solver to several kinds. */
export const shared = (solver: Solver, ids: string) =>
  Object.fromEntries(ids.split(' ').map((id) => [`m-${id}`, solver]));
