import { CHARACTERS, span } from '../../kit';
import { evaluate, type Shown, type Solver } from '../../testing/solver';

/** The one value that all the solutions agree on. */
export function only<Value>(values: readonly Value[]): Value {
  const [value, ...others] = new Set(values);
  if (value === undefined || others.length > 0) throw new Error(`Solutions: [${values.join()}]`);
  return value;
}

export const find = (test: (n: number) => boolean, most = 300) => only(span(0, most).filter(test));

export function least(test: (n: number) => boolean): number {
  return span(0, 2000).find(test) ?? NaN;
}

type Numbers = [number, number, number, number, number, number, ...number[]];

/** A solver of the question's numbers, in the order shown. */
export const given =
  (solve: (numbers: Numbers, text: string) => ReturnType<Solver>): Solver =>
  ({ numbers, text }) =>
    solve(numbers as Numbers, text);

export const linesOf = ({ text }: Shown) => text.split('\n');
export const lineOf = (shown: Shown, place: number) => linesOf(shown).at(place) ?? '';
export const numbersIn = (text: string) => (text.match(/\d+/g) ?? []).map(Number) as Numbers;
export const wordsIn = (text: string, words: readonly string[]): string[] =>
  text.match(new RegExp(words.join('|'), 'g')) ?? [];
export const namesIn = (text: string) =>
  wordsIn(
    text,
    CHARACTERS.map(({ en }) => en),
  );
export const castOf = (text: string) => [...new Set(namesIn(text))];

export const valueOf = (text: string) =>
  evaluate(text.replaceAll('×', '\\times ').replaceAll('−', '-'));
export const isTrue = (equation: string) => new Set(equation.split('=').map(valueOf)).size === 1;

/** Remembers a search, which gets itself back for its deeper calls. */
export function remembered<State, Result>(
  search: (state: State, again: (next: State) => Result) => Result,
) {
  const known = new Map<string, Result>();
  const again = (state: State): Result => {
    const key = String(state);
    if (!known.has(key)) known.set(key, search(state, again));
    return known.get(key) as Result;
  };
  return again;
}

/** Every state within reach, with the fewest moves that lead to it. */
export function reachable<State>(start: State, moves: (state: State) => State[]) {
  const seen = new Map([[String(start), { state: start, steps: 0 }]]);
  for (const { state, steps } of seen.values()) {
    for (const next of moves(state)) {
      if (!seen.has(String(next))) seen.set(String(next), { state: next, steps: steps + 1 });
    }
  }
  return [...seen.values()];
}
