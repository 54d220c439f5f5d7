import type { Shown, Solvers } from '../../testing/solver';
import {
  all,
  fewestMoves,
  find,
  first,
  line,
  numberAt,
  numbersIn,
  shapesIn,
  upTo,
} from './reading';

const STEPS: Record<string, [number, number]> = {
  '→': [1, 0],
  '←': [-1, 0],
  '↑': [0, 1],
  '↓': [0, -1],
};

function destination(program: string, [x, y] = [0, 0]): [number, number] {
  for (const arrow of program)
    [x, y] = [x + (STEPS[arrow]?.[0] ?? 0), y + (STEPS[arrow]?.[1] ?? 0)];
  return [x, y];
}

function unrolled(program: string): string {
  const once = program.replace(/Repeat (\d+) times \[([^[\]]*)\]/, (_, times, body: string) =>
    body.repeat(Number(times)),
  );
  return once === program ? program : unrolled(once);
}

const obey = (commands: string, start: number) =>
  all(commands, /(add|subtract|multiply by) (\d+)/g).reduce(
    (value, [verb, amount]) =>
      verb === 'add'
        ? value + Number(amount)
        : verb === 'subtract'
          ? value - Number(amount)
          : value * Number(amount),
    start,
  );

const commandNamed = ({ text }: Shown, letter: string) =>
  first(text, new RegExp(`${letter}: (.+)`));
const bodyOf = ({ text }: Shown) => text.split('\n').slice(1, -1).join('\n');
const neighbourSwaps = (row: string) =>
  upTo(row.length - 1).map(
    (place) => row.slice(0, place) + row[place + 1] + row[place] + row.slice(place + 2),
  );

export const ALGORITHM_SOLVERS: Solvers = {
  'track-walk': (q) => q.number(0) + destination(line(q, 2))[0],
  'track-start': (q) => (option) => option.amount + destination(line(q, 1))[0] === q.number(0),
  'track-program': (q) => (option) => q.number(0) + destination(option.text)[0] === q.number(1),
  'robot-turns': (q) => {
    let [x, y] = destination(line(q, 0));
    for (const [turn] of all(line(q, 1), /(right|left)/g))
      [x, y] = turn === 'right' ? [y, -x] : [-y, x];
    return (option) => destination(option.text, [-x, -y]).every((part) => part === 0);
  },
  'grid-shortcut': (q) =>
    fewestMoves(
      '0,0',
      (cell) =>
        Object.keys(STEPS).map((arrow) =>
          destination(arrow, cell.split(',').map(Number) as [number, number]).join(),
        ),
      (cell) => cell === destination(line(q, 1)).join(),
    ),
  'grid-return': (q) => (option) => destination(line(q, 1) + option.text).join() === '0,0',
  'repeat-walk': (q) => q.number(0) + destination(unrolled(line(q, 2)))[0],
  'repeat-count': (q) =>
    shapesIn(unrolled(bodyOf(q))).filter((shape) => line(q, -1).includes(shape)).length,
  'repeat-fold': (q) => (option) =>
    unrolled(option.text).replaceAll(' ', '') === line(q, 1).replaceAll(' ', ''),
  'nested-repeat': (q) => shapesIn(unrolled(q.text.slice(q.text.indexOf('\n')))).length,
  'number-machine': (q) => obey(q.text, q.number(0)),
  'machine-input': (q) => (option) => obey(q.text, option.amount) === q.number(-1),
  'branch-rule': (q) => {
    const [limit, then = '', otherwise = ''] = find(q.text, /> (\d+), (.+); otherwise (.+)/);
    const rounds = q.text.includes('once') ? 1 : q.number(-1);
    return upTo(rounds).reduce(
      (value) => obey(value > Number(limit) ? then : otherwise, value),
      numberAt(q.text, /with (\d+)/),
    );
  },
  'while-rule': (q) => {
    let [value, rounds] = [q.number(0), 0];
    for (; value < q.number(1); rounds += 1) value = obey(q.text, value);
    return q.text.includes('How many') ? rounds : value;
  },
  'command-program': (q) => (option) =>
    [...option.text].reduce(
      (value, letter) => obey(commandNamed(q, letter), value),
      q.number(-2),
    ) === q.number(-1),
  'program-count': (q) => {
    const from = (value: number): number =>
      value >= q.number(-1)
        ? Number(value === q.number(-1))
        : from(obey(commandNamed(q, 'A'), value)) + from(obey(commandNamed(q, 'B'), value));
    return from(q.number(-2));
  },
  'step-order':
    (q) =>
    ({ text }) =>
      all(q.text, /Draw (.) (before|after) (.)/g).every(
        ([a = '', word, b = '']) => text.indexOf(a) < text.indexOf(b) === (word === 'before'),
      ),
  'group-count': (q) =>
    shapesIn(line(q, 0)).filter((shape) => line(q, 1).includes(shape) !== q.text.includes(' not '))
      .length,
  'sorted-place':
    (q) =>
    ({ amount }) =>
      numbersIn(line(q, 1)).filter((other) =>
        q.text.includes('from largest') ? other >= amount : other <= amount,
      ).length === q.number(-1),
  'swap-cards': (q) => {
    const row = ['', ...shapesIn(line(q, 0))];
    for (const [a = 0, b = 0] of all(q.text, /(\d)\w\w and (\d)/g).map((pair) => pair.map(Number)))
      [row[a], row[b]] = [row[b] ?? '', row[a] ?? ''];
    return row.join(' ').trim();
  },
  'bubble-pass': (q) => {
    let row = q.numbers.join('');
    for (let passes = q.text.includes('two passes') ? 2 : 1; passes > 0; passes -= 1) {
      for (const place of upTo(row.length - 1))
        if (row.charAt(place) > row.charAt(place + 1)) row = neighbourSwaps(row)[place] ?? row;
    }
    return [...row].join(' ');
  },
  'neighbour-swaps': (q) =>
    fewestMoves(q.numbers.join(''), neighbourSwaps, (row) => row === [...row].sort().join('')),
  'binary-search': (q) => {
    const guesses = (low: number, high: number): number => {
      const middle = (low + high) / 2;
      return middle === q.number(2)
        ? 1
        : 1 + (middle < q.number(2) ? guesses(middle + 1, high) : guesses(low, middle - 1));
    };
    return guesses(q.number(0), q.number(1));
  },
  'stack-and-queue': (q) => {
    const held: number[] = [];
    const take = () => (q.text.includes('newest') ? held.pop() : held.shift()) ?? NaN;
    for (const command of line(q, 1).split(', ')) {
      if (command === 'take') take();
      else held.push(...numbersIn(command));
    }
    return take();
  },
};
