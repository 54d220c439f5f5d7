import { evaluate, holds, type Shown, type ShownOption } from '../../../testing/solver';

export { evaluate, holds, type Shown, type Solver, type Solvers } from '../../../testing/solver';
export type Curve = (x: number) => number;
export type Six = readonly [number, number, number, number, number, number];

export const DEGREE = Math.PI / 180;
export const SAMPLES = [1.37, 2.71, 0.43];

/** The first numbers of a text. Those it lacks are NaN. */
export const six = (values: readonly number[]): Six => {
  const [a = NaN, b = NaN, c = NaN, d = NaN, e = NaN, f = NaN] = values;
  return [a, b, c, d, e, f];
};
export const total = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
export const steps = (from: number, to: number, step = 1): number[] =>
  Array.from({ length: Math.floor((to - from) / step + 1e-9) + 1 }, (_, at) => from + at * step);
export const near = (a: number, b: number, slack = 1e-6): boolean =>
  Math.abs(a - b) <= slack * Math.max(1, Math.abs(b));
export const has = (shown: Shown, words: string): boolean => shown.text.includes(words);

export const leftOf = (source: string): string => source.split('=')[0] ?? '';
export const rightOf = (source: string): string => source.split('=').at(-1) ?? '';
export const givenValue = (shown: Shown, place: number): number =>
  evaluate(rightOf(shown.formula(place)));
export const numbersIn = (source: string): number[] =>
  (source.match(/-?\d+(?:\.\d+)?/g) ?? []).map(Number);
export const curve =
  (source: string, letter = 'x'): Curve =>
  (x) =>
    evaluate(rightOf(source), { [letter]: x });
/** The left side of an equation minus its right side. */
export const gap =
  (source: string, letter = 'x'): Curve =>
  (x) =>
    evaluate(leftOf(source), { [letter]: x }) - evaluate(rightOf(source), { [letter]: x });

export const slope =
  (f: Curve, h = 1e-5): Curve =>
  (x) =>
    (f(x + h) - f(x - h)) / (2 * h);

/** Simpson's rule. */
export function integrate(f: Curve, from: number, to: number, parts = 120): number {
  const width = (to - from) / parts;
  const weight = (at: number) => (at % parts === 0 ? 1 : at % 2 === 1 ? 4 : 2);
  return (total(steps(0, parts).map((at) => weight(at) * f(from + at * width))) * width) / 3;
}

/** Where a function that changes sign once between two points is zero. */
export function bisect(f: Curve, from: number, to: number): number {
  let [low, high] = [from, to];
  const startsPositive = f(from) > 0;
  for (let round = 0; round < 60; round += 1) {
    const middle = (low + high) / 2;
    if (f(middle) > 0 === startsPositive) low = middle;
    else high = middle;
  }
  return low;
}

export const greatest = (f: Curve, from: number, to: number, step = 0.5): number =>
  Math.max(...steps(from, to, step).map(f));
export const wholeSolutions = (source: string, from = -20, to = 20): number[] =>
  steps(from, to).filter((x) => isTrueAt(source, x));
/** False also where a side is undefined. */
export const isTrueAt = (source: string, x: number): boolean =>
  source.split(/=|<|>|\\le|\\ge/).every((side) => Number.isFinite(evaluate(side, { x }))) &&
  holds(source, { x });

export const about =
  (value: number, slack = 1e-5) =>
  (option: ShownOption) =>
    near(option.amount, value, slack);
export const where = (test: (amount: number) => boolean) => (option: ShownOption) =>
  test(option.amount);
export const agree = (f: Curve, g: Curve): boolean => SAMPLES.every((x) => near(f(x), g(x), 1e-5));
export const sameAs =
  (f: Curve, letter = 'x') =>
  (option: Shown) =>
    agree(curve(option.formula(0), letter), f);
export const isAt = (place: readonly number[]) => (option: Shown) =>
  place.every((value, axis) => near(option.number(axis), value));

/** Whether a union of intervals, as it is written, contains a number. */
export function contains(set: string, x: number): boolean {
  return set.split('\\cup').some((part) => {
    const [from = NaN, to = NaN] = part
      .trim()
      .slice(1, -1)
      .replaceAll('\\infty', 'Infinity')
      .split(',')
      .map(Number);
    return (part.includes('[') ? x >= from : x > from) && (part.includes(']') ? x <= to : x < to);
  });
}

export function isSetOf(belongs: (x: number) => boolean, reach = 20) {
  const marks = steps(-reach, reach, 0.5).map((x) => [x, belongs(x)] as const);
  return (option: Shown) => marks.every(([x, isIn]) => contains(option.formula(0), x) === isIn);
}

/** Every sequence of `length` items. */
export const sequences = <Item>(items: readonly Item[], length: number): Item[][] =>
  length === 0
    ? [[]]
    : sequences(items, length - 1).flatMap((start) => items.map((item) => [...start, item]));
export const subsets = (items: readonly number[], size: number): number[][] =>
  size === 0
    ? [[]]
    : items.flatMap((item, at) =>
        subsets(items.slice(at + 1), size - 1).map((rest) => [item, ...rest]),
      );
export const allDiffer = (items: readonly unknown[]): boolean =>
  new Set(items).size === items.length;
export const share = <Item>(items: readonly Item[], test: (item: Item) => boolean): number =>
  items.filter(test).length / items.length;

/** Solvers that many kinds share. */
export const byValue = (shown: Shown) => about(evaluate(shown.formula(0)), 1e-9);
export const bySubstitution = (shown: Shown) => where((x) => isTrueAt(shown.formula(0), x));
export const byRootSum = (shown: Shown): number => total(wholeSolutions(shown.formula(0), -15, 15));
export const bySolutionCount = (shown: Shown): number =>
  wholeSolutions(shown.formula(0), -25, 80).length;
export const bySolutionSet = (shown: Shown) => isSetOf((x) => isTrueAt(shown.formula(0), x));
