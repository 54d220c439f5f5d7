import type { Shown } from '../../testing/solver';
import { compileExpression, type Scope } from './pythonExpressions';

/** The groups of a pattern that the text must hold. */
export function find(text: string, pattern: RegExp): string[] {
  const found = pattern.exec(text);
  if (!found) throw new Error(`The text does not match ${pattern}`);
  return found.slice(1);
}

export const first = (text: string, pattern: RegExp): string => find(text, pattern)[0] ?? '';
export const numberAt = (text: string, pattern: RegExp): number => Number(first(text, pattern));
export const all = (text: string, pattern: RegExp): string[][] =>
  [...text.matchAll(pattern)].map((found) => found.slice(1));
export const line = ({ text }: Shown, place: number): string => text.split('\n').at(place) ?? '';
export const numbersIn = (text: string): number[] => (text.match(/\d+/g) ?? []).map(Number);
export const shapesIn = (text: string): string[] => text.match(/[●▲■★◆]/g) ?? [];
export const upTo = (count: number): number[] => [...Array(count).keys()];
export const total = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
export const valueOf = (source: string, scope: Scope = {}) => compileExpression(source)(scope);

export function leastSuch(test: (value: number) => boolean, from = 0): number {
  for (let value = from; value < 1_000_000; value += 1) if (test(value)) return value;
  throw new Error('No number fits');
}

/** Every row of the given length over the items. */
export const rowsOf = <Item>(items: readonly Item[], length: number): Item[][] =>
  length === 0
    ? [[]]
    : rowsOf(items, length - 1).flatMap((row) => items.map((item) => [...row, item]));

export const subsetsOf = <Item>(items: readonly Item[]): Item[][] =>
  upTo(2 ** items.length).map((mask) => items.filter((_, place) => (mask >> place) & 1));

/** Breadth-first search over states that are numbers or strings. */
export function fewestMoves<State>(
  start: State,
  moves: (state: State) => State[],
  isGoal: (state: State) => boolean,
): number {
  const distances = new Map([[start, 0]]);
  for (const [state, distance] of distances) {
    if (isGoal(state)) return distance;
    for (const next of moves(state)) if (!distances.has(next)) distances.set(next, distance + 1);
  }
  return Infinity;
}
