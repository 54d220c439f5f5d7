import { span } from '../../kit';
import type { Shown, Solver, Solvers } from '../../testing/solver';
import { areDistinct, orderings, subsets, tally, tuples } from '../enumerate';
import { castOf, given, lineOf, linesOf, namesIn, numbersIn, only, wordsIn } from './search';

const middleLines = (shown: Shown) => linesOf(shown).slice(1, -1);

function fitsOrder(line: string, order: string[]): boolean {
  const [a = 0, b = 0] = namesIn(line).map((name) => order.indexOf(name));
  if (/taller|ahead/.test(line)) return a < b;
  if (/shorter/.test(line)) return a > b;
  if (/neighbours/.test(line)) return (Math.abs(a - b) === 1) !== line.includes(' not ');
  if (/neither/.test(line)) return a > 0 && a < order.length - 1;
  const [first, second] = numbersIn(line);
  return !line.includes('—') || (a + 1 === first) !== (b + 1 === second);
}
const ordersOf = (shown: Shown) =>
  orderings(castOf(shown.text)).filter((order) =>
    linesOf(shown)
      .slice(0, -1)
      .every((line) => fitsOrder(line, order)),
  );
const whoIsPlaced: Solver = (shown) => {
  const place = shown.numbers.at(-1) ?? (shown.text.includes('shortest?') ? 0 : 1);
  return only(ordersOf(shown).map((order) => order.at(place - 1) ?? ''));
};

const petsIn = (text: string) => wordsIn(text, ['cat', 'dog', 'rabbit', 'parrot', 'turtle']);
const petOwners: Solver = (shown) => {
  const [cast, asked] = [castOf(shown.text), lineOf(shown, -1)];
  const petOf = (pets: string[], line: string) => pets[cast.indexOf(namesIn(line)[0] ?? '')] ?? '';
  const worlds = orderings(petsIn(lineOf(shown, 0))).filter((pets) =>
    middleLines(shown).every(
      (line) => petsIn(line).includes(petOf(pets, line)) !== line.includes(' no '),
    ),
  );
  return only(
    worlds.map((pets) => cast[pets.indexOf(petsIn(asked)[0] ?? '')] ?? petOf(pets, asked)),
  );
};

function knightsOf(shown: Shown): string[] {
  const cast = castOf(shown.text);
  const worlds = subsets(cast).filter((knights) =>
    middleLines(shown).every((line) => {
      const [speaker = '', ...named] = namesIn(line);
      const isRight = line.includes('Exactly')
        ? cast.length - knights.length === numbersIn(line)[0]
        : named.some((name) => knights.includes(name) === line.includes('knight'));
      return isRight === knights.includes(speaker);
    }),
  );
  return only(worlds).sort();
}

function compares(text: string, [x = 0, y = 0]: number[]): boolean {
  const [a, b] = [...text.matchAll(/([xy]) (.) (\d)/g)].map(([, name, sign = '', bound]) => {
    const lead = (name === 'x' ? x : y) - Number(bound);
    return lead === 0 ? '≤≥'.includes(sign) : lead > 0 === '>≥'.includes(sign);
  });
  return Boolean(text.startsWith('if') ? !a || b : text.includes('and') ? a && b : a || b);
}

/** Whether a sentence is true when its subjects have the property as listed. */
function quantified(text: string, subjects: boolean[]): boolean {
  if (text.startsWith('Every')) return subjects.every(Boolean);
  return text.startsWith('No')
    ? !subjects.some(Boolean)
    : subjects.includes(!text.includes(' not '));
}
function ofShapes(text: string, shapes: string[][]): boolean {
  const [a = '', b = ''] = wordsIn(text, ['K', 'L', 'M']);
  return quantified(
    text,
    shapes.filter((shape) => shape.includes(a)).map((shape) => shape.includes(b)),
  );
}

function ofLamps(text: string, lit: string[]): boolean {
  const [a, b] = [...text.matchAll(/([K-P]) is (on|off)/g)].map(
    ([, lamp = '', state]) => lit.includes(lamp) === (state === 'on'),
  );
  return Boolean(b === undefined ? a : !a || b);
}

const withinBound = (text: string, n: number) =>
  text.includes('least') ? n >= numbersIn(text)[0] : n <= numbersIn(text)[0];
const keepsRule = (text: string, n: number) => {
  const [a = 0, b = 0] = numbersIn(text).slice(-2);
  return n % a !== 0 || (n % b === 0) !== text.includes('is not');
};

export const DEDUCTION_SOLVERS: Solvers = {
  'tallest-child': whoIsPlaced,
  'height-place': whoIsPlaced,
  'line-up': whoIsPlaced,
  'half-right-forecasts': whoIsPlaced,
  'possible-queues': (shown) => ordersOf(shown).length,
  'who-has-pet': petOwners,
  'which-pet': petOwners,
  'code-lock': (shown) =>
    only(
      tuples(span(1, shown.number(1)).map(String), 3)
        .filter(
          (code) =>
            areDistinct(code) &&
            middleLines(shown)
              .map(numbersIn)
              .every(
                ([guess, right, placed]) =>
                  tally(code, (d) => `${guess}`.includes(d)) === right &&
                  tally(code, (d, i) => `${guess}`[i] === d) === placed,
              ),
        )
        .map((code) => code.join('')),
    ),
  'who-are-knights':
    (shown) =>
    ({ text }) =>
      namesIn(text).sort().join() === knightsOf(shown).join(),
  'count-knights': (shown) => knightsOf(shown).length,
  'who-ate-it': (shown) =>
    only(
      castOf(shown.text).filter(
        (eater) =>
          tally(
            middleLines(shown),
            (line) => (namesIn(line).at(-1) === eater) !== line.includes(' not '),
          ) === shown.number(0),
      ),
    ),
  'liars-in-line': given(
    ([size, claimed]) => size - span(1, size).reduce((liars) => liars + +(liars < claimed), 0),
  ),
  'negate-compound':
    (shown) =>
    ({ text }) =>
      tuples(span(0, 10), 2).every(
        (point) => compares(text, point) !== compares(lineOf(shown, 1), point),
      ),
  'negate-bound':
    (shown) =>
    ({ text }) =>
      span(0, 40).every((n) => withinBound(text, n) !== withinBound(shown.text, n)),
  'negate-quantifier':
    (shown) =>
    ({ text }) =>
      tuples([true, false], 2).every(
        (people) => quantified(text, people) !== quantified(shown.text.split('"')[1] ?? '', people),
      ),
  syllogism: (shown) => {
    // Each kind is taken to exist, as a pupil would, so that no wrong option can be defended.
    const worlds = subsets(subsets([...'KLM'])).filter(
      (shapes) =>
        new Set(shapes.flat()).size === 3 &&
        middleLines(shown).every((line) => ofShapes(line, shapes)),
    );
    return ({ text }) => worlds.every((shapes) => ofShapes(text, shapes));
  },
  'lamp-rules': (shown) => {
    const worlds = subsets([...'KLMNP']).filter((lit) =>
      linesOf(shown)
        .slice(1)
        .every((line) => ofLamps(line, lit)),
    );
    return ({ text }) => worlds.every((lit) => ofLamps(text, lit));
  },
  counterexample:
    ({ text }) =>
    ({ amount }) =>
      !keepsRule(text, amount),
  'when-rule-holds': given(([from, to], text) => tally(span(from, to), (n) => keepsRule(text, n))),
};
