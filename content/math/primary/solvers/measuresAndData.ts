import type { Shown, Solver, Solvers } from '../../../testing/solver';
import { byPhrase, captured, fits, range, shapesOn, total } from './reading';

const UNIT_SIZES: Record<string, number> = {
  mm: 1,
  cm: 10,
  dm: 100,
  m: 1000,
  km: 1e6,
  g: 1,
  kg: 1000,
  t: 1e6,
  ml: 1,
  L: 1000,
  s: 1,
  min: 60,
  h: 3600,
  hour: 3600,
};

/** Each measure in the text, in the smallest unit of its sort. */
const measuresIn = (text: string) =>
  [...text.matchAll(/(\d+) ([a-zA-Z]+)/g)].map(
    ([, amount, unit = '']) => Number(amount) * (UNIT_SIZES[unit] ?? NaN),
  );
const sizeOf = ({ text }: { text: string }) => total(measuresIn(text));

const converted: Solver = (question) => (option) =>
  sizeOf({ text: question.text.replace('□', option.text) }) === 2 * sizeOf(question);

const clocksIn = ({ text }: Shown) =>
  [...text.matchAll(/(\d+):(\d\d)/g)].map(
    ([, hours, minutes]) => 60 * Number(hours) + Number(minutes),
  );

/** An event's start, end and length, of which the option gives the one that the question lacks. */
const timeline: Solver = (question) => (option) => {
  const [given, chosen] = [clocksIn(question), clocksIn(option)];
  const [start = NaN, end = NaN] = question.text.includes('did it start')
    ? [...chosen, ...given]
    : [...given, ...chosen];
  return (
    60 * (end - start) ===
    sizeOf({ text: captured(`${question.text} ${option.text}`, /\b(?<!:)(\d+ (?:hour|min))/) })
  );
};

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const SIDES: Record<string, number> = { triangle: 3, square: 4, pentagon: 5, hexagon: 6 };
const sidesIn = (text: string) =>
  (text.match(/triangle|square|pentagon|hexagon/g) ?? []).map((name) => SIDES[name] ?? NaN);

/** The unit squares of a rectangle, by column and row from 1. */
const cells = (length: number, width: number) =>
  range(1, length).flatMap((x) => range(1, width).map((y) => ({ x, y })));
const edgeOf = (length: number, width: number) =>
  total(
    cells(length, width).map(
      ({ x, y }) => [x === 1, x === length, y === 1, y === width].filter(Boolean).length,
    ),
  );

/** The values of a table's named lines, and of those that its last line names. */
function readTable({ text }: Shown, read: (cell: string) => number) {
  const [, ...lines] = text.split('\n');
  const asked = lines.pop() ?? '';
  const rows = lines.map((line) => ({
    name: captured(line, /^(\w+):/),
    value: read(captured(line, /: (.+)/)),
  }));
  const named = rows
    .filter(({ name }) => asked.includes(name))
    .sort((a, b) => asked.indexOf(a.name) - asked.indexOf(b.name));
  return { asked, values: (named.length > 0 ? named : rows).map(({ value }) => value) };
}

export const MEASURE_AND_DATA_SOLVERS: Solvers = {
  'p-convert-measure': converted,
  'p-convert-time': converted,
  'p-largest-measure':
    ({ text }, options) =>
    (option) =>
      sizeOf(option) === (text.includes('greatest') ? Math.max : Math.min)(...options.map(sizeOf)),
  'p-measure-left':
    ({ text }) =>
    (option) => {
      const measures = measuresIn(text);
      const used = measures.pop() ?? NaN;
      return sizeOf(option) + used === total(measures);
    },
  'p-clock-hands':
    ({ number }) =>
    (option) =>
      option.number(0) === number(0) && (option.number(1) / 5 || 12) === number(-1),
  'p-whole-hours': byPhrase(
    {
      ago: (question) => (option) =>
        option.number(0) + question.number(-1) + question.number(0) === question.number(1),
    },
    timeline,
  ),
  'p-film-times': timeline,
  'p-day-of-week': ({ text, number }) => {
    // 1 January 2024 was a Monday.
    const today =
      1 + DAYS.findIndex((day) => text.includes(day)) + Number(text.includes('Yesterday'));
    const date = new Date(Date.UTC(2024, 0, today + (text.includes('ago') ? -1 : 1) * number(0)));
    return date.toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  },
  'p-count-coins': ({ text, numbers }) => {
    if (!text.includes('needed')) return total(numbers);
    return ({ amount }) =>
      amount + total(numbers.slice(0, -1)) === (text.includes('1 manat') ? 100 : numbers.at(-1));
  },
  'p-change':
    ({ numbers }) =>
    ({ amount }) =>
      amount + total(numbers.slice(0, -1)) === numbers.at(-1),

  'p-count-corners': (question) => total(shapesOn(question).map((shape) => '●  ▲■'.indexOf(shape))),
  'p-stick-shapes': ({ text, number }) => {
    const [first = NaN, second = NaN] = sidesIn(text);
    if (text.includes('the rest'))
      return ({ amount }) => number(1) * first + amount * second === number(0);
    return number(0) * first + number(1) * second;
  },
  'p-broken-line': byPhrase(
    {
      third: fits((x, length, a, b) => x + a + b === length),
      longer: ({ number }) => total([0, 1, 2].map((place) => number(0) + place * number(1))),
    },
    ({ numbers }) =>
      ({ amount }) =>
        numbers.reduce((left, part) => left - part, amount) === 0,
  ),
  'p-rectangle-perimeter': ({ number }) => edgeOf(number(0), number(1)),
  'p-equal-sided-perimeter':
    ({ text, number }) =>
    ({ amount }) =>
      (text.includes('One side is') ? amount / number(0) : number(0) / amount) === sidesIn(text)[0],
  'p-width-from-perimeter': fits((x, perimeter, length) => edgeOf(length, x) === perimeter),
  'p-garden-fence': ({ text, number }) =>
    edgeOf(number(0), number(1)) -
    (text.includes('wall') ? Math.max(number(0), number(1)) : number(2)),
  'p-rectangle-area': byPhrase(
    { 'How long': fits((x, area, width) => cells(x, width).length === area) },
    ({ number }) => cells(number(0), number(1)).length,
  ),
  'p-area-from-perimeter': fits(
    (x, perimeter, width) => x % width === 0 && edgeOf(x / width, width) === perimeter,
  ),
  'p-bare-floor': ({ text, number }) =>
    cells(number(0), number(1)).filter(({ x, y }) =>
      text.includes('wall')
        ? x === 1 || y === 1 || x === number(0) || y === number(1)
        : x > number(2) || y > number(3),
    ).length,
  'p-cube-block': ({ number }) =>
    range(1, number(2)).flatMap(() => cells(number(0), number(1))).length,
  'p-angle-type':
    ({ text }) =>
    ({ amount }) => {
      const cosine = Math.cos((amount * Math.PI) / 180);
      return text.includes('acute') ? cosine > 1e-9 : cosine < -1e-9 && cosine > -1;
    },
  'p-split-angle':
    ({ text, number }) =>
    ({ amount }) =>
      amount + number(0) + (text.includes('larger') ? amount : 0) ===
      (text.includes('right') ? 90 : 180),

  'p-score-table': (question) => {
    const { asked, values } = readTable(question, (cell) => Number(cell) || 0);
    const [best = NaN, second = NaN, lowest = NaN] = [...values].sort((a, b) => b - a);
    if (asked.includes('rubbed'))
      return ({ amount }) => total(values) + amount === question.number(-1);
    if (asked.includes('lowest')) return ({ amount }) => lowest + amount === best;
    return asked.includes('winner') ? ({ amount }) => second + amount === best : total(values);
  },
  'p-pictograph': (question) => {
    const { asked, values } = readTable(
      question,
      (cell) => cell.split(' ').length * question.number(0),
    );
    return asked.includes('more') ? (values[0] ?? NaN) - (values[1] ?? NaN) : total(values);
  },
  'p-dice-rolls': ({ text, numbers, number }) =>
    numbers
      .slice(0, -1)
      .filter((roll) => Math.sign(roll - number(-1)) === Number(text.includes('more than'))).length,
  'p-likeliest-colour': ({ text, numbers }) =>
    captured(
      text,
      new RegExp(`(\\w+) — ${(text.includes('most') ? Math.max : Math.min)(...numbers)}\\b`),
    ),
  'p-sure-draw': ({ text, number }) => {
    const wanted = text.includes('two red') ? 2 : 1;
    const isSure = (taken: number) =>
      range(0, Math.min(taken, number(1))).every((blue) => taken - blue >= wanted);
    return range(1, number(0) + number(1)).find(isSure) ?? NaN;
  },
  'p-lunch-choices': ({ numbers }) =>
    numbers.reduce(
      (lunches, count) =>
        lunches.flatMap((lunch) => range(1, count).map((dish) => `${lunch}${dish}`)),
      [''],
    ).length,
  'p-average-score': byPhrase(
    { third: fits((x, mean, a, b) => (a + b + x) / 3 === mean) },
    ({ numbers }) =>
      ({ amount }) =>
        total(numbers.map((score) => score - amount)) === 0,
  ),
};
