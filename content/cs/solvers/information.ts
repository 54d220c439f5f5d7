import type { Solvers } from '../../testing/solver';
import { all, find, first, leastSuch, numberAt, rowsOf, total, upTo } from './reading';

const BITS_IN: Record<string, number> = {
  bit: 1,
  byte: 8,
  KB: 2 ** 13,
  MB: 2 ** 23,
  Mbit: 2 ** 20,
};
const bitsIn = (unit: string) => BITS_IN[unit.replace(/s$/, '')] ?? NaN;
const amountInBits = (text: string) =>
  total(
    all(text, /(\d+) (bit|byte|KB|MB)/g).map(
      ([amount, unit = '']) => Number(amount) * bitsIn(unit),
    ),
  );
const codeWidth = (choices: number) => (choices - 1).toString(2).length;
const numerals = (text: string) =>
  all(text, /\\text\{(\w+)\}_\{(\d+)\}/g).map(([digits = '', base]) =>
    parseInt(digits, Number(base)),
  );

export const INFORMATION_SOLVERS: Solvers = {
  'unit-conversion': ({ text }) => amountInBits(text) / bitsIn(first(text, /many (\w+)/)),
  'text-size': ({ text, numbers }) => {
    const size = numbers.reduce((a, b) => a * b);
    return text.includes('pages')
      ? (option) => amountInBits(option.text) === size
      : size / bitsIn(first(text, /many (\w+)/));
  },
  'bits-needed': (q) => codeWidth(q.number(0)),
  'code-count': (q) =>
    upTo(q.number(-1) + 1)
      .slice(q.number(1))
      .flatMap((length) => rowsOf(upTo(q.number(0)), length)).length,
  'image-size': (q) => (option) =>
    amountInBits(option.text) === q.number(0) * q.number(1) * codeWidth(q.number(2)),
  'sound-size':
    (q) =>
    ({ amount }) => {
      const [bytes, seconds] = q.text.includes('How many bytes')
        ? [amount, q.number(2)]
        : [q.number(2), amount];
      return (
        bytes * 8 === seconds * q.number(0) * q.number(1) * (q.text.includes('stereo') ? 2 : 1)
      );
    },
  'transfer-time': ({ text }) => {
    const [speed, unit = ''] = find(text, /(\d+) (\w+)\/s/);
    const [files, shrink] = [/(\d+) files/, /factor of (\d+)/].map((pattern) =>
      Number(pattern.exec(text)?.[1] ?? 1),
    ) as [number, number];
    return ({ amount }) =>
      amount * Number(speed) * bitsIn(unit) * shrink ===
      files * numberAt(text, /of (\d+) MB/) * bitsIn('MB');
  },
  'password-storage': (q) =>
    leastSuch((bytes) => bytes * 8 >= q.number(0) * codeWidth(q.number(1))) * (q.numbers[2] ?? 1),
  'from-base': ({ text }) => total(numerals(text)),
  'to-base':
    (q) =>
    ({ text }) =>
      parseInt(text, q.number(1)) === q.number(0),
  'binary-arithmetic': (q) => {
    const [a = 0, b = 0] = numerals(q.text);
    const result = q.formula(0).includes('+') ? a + b : q.formula(0).includes('-') ? a - b : a * b;
    return ({ text }) => parseInt(text, 2) === result;
  },
  'bit-groups':
    (q) =>
    ({ text }) =>
      parseInt(text, q.number(-1)) === numerals(q.text)[0],
  'unknown-base':
    (q) =>
    ({ amount }) =>
      q.number(1).toString(amount) === `${q.number(0)}`,
  'ones-in-binary': (q) => {
    const terms = all(q.formula(0), /(-?) ?(\d+)(?:\^\{(\d+)\})?/g).map(
      ([sign, base, power]) => BigInt(`${sign}1`) * BigInt(base ?? 0) ** BigInt(power ?? 1),
    );
    return terms
      .reduce((a, b) => a + b)
      .toString(2)
      .replaceAll('0', '').length;
  },
};
