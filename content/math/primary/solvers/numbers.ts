import { evaluate, holds, type Solvers } from '../../../testing/solver';
import {
  byPhrase,
  captured,
  computed,
  computedOrSubstituted,
  extremeOption,
  fits,
  range,
  shapesOn,
  substituted,
  total,
} from './reading';

const SMALL_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const PLACE_WORDS = ['one', 'ten', 'hundred', 'thousand', 'ten thousand', 'hundred thousand'];

function readWords(words: string): number {
  let [thousands, rest] = [0, 0];
  for (const word of words.split(/[ -]/)) {
    if (word === 'thousand') [thousands, rest] = [rest, 0];
    else if (word === 'hundred') rest *= 100;
    else if (TENS_WORDS.includes(word)) rest += 20 + 10 * TENS_WORDS.indexOf(word);
    else if (word !== 'and') rest += SMALL_WORDS.indexOf(word);
  }
  return 1000 * thousands + rest;
}

const stepsOf = (row: number[]) => row.slice(1).map((value, place) => value - (row[place] ?? NaN));
const isConstant = (values: number[]) => new Set(values).size === 1;
const rowWith = (text: string, answer: number) =>
  (text.split('\n').at(-1) ?? '')
    .split(', ')
    .map((cell) => (/\d/.test(cell) ? Number(cell) : answer));

function arrangements(digits: number[], length: number): string[] {
  if (length === 0) return [''];
  return digits.flatMap((digit) =>
    arrangements(
      digits.filter((other) => other !== digit),
      length - 1,
    ).map((rest) => `${digit}${rest}`),
  );
}

export const NUMBER_SOLVERS: Solvers = {
  'p-count-shapes': (question) => {
    const [asked] = shapesOn(question, 0);
    return shapesOn(question).filter(
      (shape) => (shape === asked) !== question.text.includes(' not '),
    ).length;
  },
  'p-neighbour-number': byPhrase(
    { after: fits((x, n) => x - n === 1) },
    fits((x, n) => n - x === 1),
  ),
  'p-frog-hops': ({ text, number }) => {
    const hop = (from: number, hops: number) =>
      range(1, hops).reduce((at) => (text.includes('forward') ? at + 1 : at - 1), from);
    return text.includes('start')
      ? ({ amount }) => hop(amount, number(0)) === number(1)
      : hop(number(0), number(1));
  },
  'p-numbers-between': ({ number }) => range(number(0), number(1)).slice(1, -1).length,
  'p-queue': byPhrase(
    {
      ahead: fits((x, place) => range(1, place).indexOf(place) === x),
      behind: fits((x, front, back) => range(1, x).slice(front + 1).length === back),
    },
    fits((x, front, back) => range(1, x).at(-back) === front),
  ),
  'p-place-in-row': (question) =>
    shapesOn(question).at(
      question.text.includes('left') ? question.number(0) - 1 : -question.number(0),
    ) ?? '',
  'p-compare-rows': (question) => shapesOn(question, 1).slice(shapesOn(question, 2).length).length,

  'p-extreme-number': extremeOption,
  'p-order-numbers':
    ({ text }) =>
    ({ numbers }) =>
      stepsOf(numbers).every((step) => step > 0 === text.includes('smallest to')),
  'p-true-comparison': () => (option) => holds(option.formula(0)),
  'p-number-in-gap': substituted,
  'p-largest-that-fits':
    ({ text, formula }) =>
    ({ amount }) =>
      holds(formula(0), { '□': amount }) &&
      !holds(formula(0), { '□': amount + (text.includes('largest') ? 1 : -1) }),
  'p-between-friends': fits((x, a, b) => (x - a) * (x - b) < 0),

  'p-shape-pattern': (question) => {
    const row = shapesOn(question);
    const period =
      range(1, row.length).find((size) =>
        row.slice(size).every((shape, place) => shape === row[place]),
      ) ?? NaN;
    const wanted = question.numbers[0] ?? row.length + 1;
    while (row.length < wanted) row.push(row.at(-period) ?? '');
    return row.at(-1) ?? '';
  },
  'p-number-row':
    ({ text }) =>
    ({ amount }) =>
      isConstant(stepsOf(rowWith(text, amount))),
  'p-changing-steps':
    ({ text }) =>
    ({ amount }) => {
      const steps = stepsOf(rowWith(text, amount));
      return (
        isConstant(stepsOf(steps)) || steps.slice(2).every((step, place) => step === steps[place])
      );
    },
  'p-number-machine':
    ({ text }) =>
    ({ amount }) => {
      const pairs = text
        .replace('□', String(amount))
        .split('\n')
        .slice(1)
        .map((line) => line.split(' → ').map(Number));
      return range(1, 9).some((factor) =>
        isConstant(pairs.map(([from = NaN, to = NaN]) => to - factor * from)),
      );
    },
  'p-shape-values':
    ({ formulas, number }) =>
    ({ amount }) =>
      [number(0), number(0) / 2].some((triangle) =>
        formulas.every((source) => holds(source, { '▲': triangle, '●': amount })),
      ),
  'p-far-term': ({ text, numbers }) => {
    const [asked = NaN, ...row] = numbers;
    const [step = NaN] = stepsOf(row);
    while (row.length < 40) row.push((row.at(-1) ?? NaN) + step);
    return text.includes('which place') ? row.indexOf(asked) + 1 : (row[asked - 1] ?? NaN);
  },

  'p-number-in-words': ({ text }) => readWords(captured(text, /: (.+)\?/)),
  'p-digit-in-place': ({ text, number }) =>
    Number(String(number(0)).at(-1 - PLACE_WORDS.indexOf(captured(text, /in the (.+)s place/)))),
  'p-from-places': ({ text }) =>
    total(
      [...text.matchAll(/(\d+) (one|ten|hundred|thousand)/g)].map(
        ([, count, place = '']) =>
          Number(count) * readWords(`${place === 'one' || place === 'ten' ? '' : 'one '}${place}`),
      ),
    ),
  'p-missing-place-part': substituted,
  'p-build-from-digits': ({ text, numbers }) => {
    const made = arrangements(numbers, readWords(captured(text, /(\w+)-digit/))).filter(
      (digits) => !digits.startsWith('0'),
    );
    return (text.includes('largest') ? Math.max : Math.min)(...made.map(Number));
  },
  'p-digit-riddle':
    ({ text, number }) =>
    ({ amount }) =>
      amount < 100 &&
      amount % 10 === number(0) &&
      (amount % 10) - Math.floor(amount / 10) === (text.includes('more') ? 1 : -1) * number(1),
  'p-even-or-odd':
    ({ text }) =>
    ({ amount }) =>
      Number.isInteger(amount / 2) === text.includes('even'),
  'p-round-number': ({ text, number }) => {
    const unit = 10 ** PLACE_WORDS.indexOf(captured(text, /nearest (\w+)/));
    const isNearest = (round: number, value: number) =>
      round % unit === 0 && value - round < unit / 2 && round - value <= unit / 2;
    if (text.startsWith('Round')) return ({ amount }) => isNearest(amount, number(0));
    return ({ amount }) =>
      isNearest(number(0), amount) &&
      !isNearest(number(0), amount + (text.includes('largest') ? 1 : -1));
  },

  'p-shaded-part': (question) =>
    shapesOn(question).filter((shape) => shape === shapesOn(question, 0)[0]).length /
    shapesOn(question).length,
  'p-fraction-of-number': ({ formula, number }) => evaluate(formula(0)) * number(-1),
  'p-whole-from-part': fits((x, top, bottom, part) => x * top === part * bottom),
  'p-compare-fractions': extremeOption,
  'p-like-fractions': computed,
  'p-cake-left': ({ numbers: [slices = NaN, ...eaten] }) =>
    1 - total(eaten.map((count) => count / slices)),
  'p-route-left': byPhrase(
    { 'How far': fits((x, route, top, bottom) => (route - x) * bottom === route * top) },
    fits((x, top, bottom, left) => (x - left) * bottom === x * top),
  ),
  'p-equal-fractions': substituted,
  'p-decimal-from-fraction': computed,
  'p-decimal-sum': computedOrSubstituted,
  'p-decimal-between': substituted,
};
