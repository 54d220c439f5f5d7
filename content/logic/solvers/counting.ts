import { span, sum } from '../../kit';
import type { Solver, Solvers } from '../../testing/solver';
import { digitsOf, tally, tuples } from '../enumerate';
import { find, given, namesIn, numbersIn, only, reachable, wordsIn } from './search';

const nameOf = (options: Intl.DateTimeFormatOptions, month: number, date: number) =>
  new Date(2024, month, date).toLocaleDateString('en', options);
/** The first of January 2024 was a Monday. */
const dayName = (index: number) => nameOf({ weekday: 'long' }, 0, 1 + index);
const monthName = (index: number) => nameOf({ month: 'long' }, index, 1);
const [DAYS, MONTHS] = [span(0, 6).map(dayName), span(0, 11).map(monthName)];
const placeIn = (text: string, names: string[]) => names.findIndex((name) => text.includes(name));
const minutesOf = ([hours, minutes]: number[]) => (hours ?? 0) * 60 + (minutes ?? 0);

function nearDay(text: string) {
  if (/before/.test(text)) return -2;
  return /after/.test(text)
    ? 2
    : placeIn(text.toLowerCase(), ['yesterday', 'today', 'tomorrow']) - 1;
}

const SIDES = ['↑', '→', '↓', '←', 'north', 'east', 'south', 'west'];
const sideIn = (text: string) => placeIn(text, SIDES) % 4;
const turned = (side: number, text: string) =>
  wordsIn(text, ['right', 'around', 'left']).reduce(
    (now, turn) => (now + ['', 'right', 'around', 'left'].indexOf(turn)) % 4,
    side,
  );

/** Two clubs filled from opposite ends of the members' list, with a chosen overlap. */
const members = (first: number, second: number, both: number) =>
  new Set([...span(1, first), ...span(first - both + 1, first - both + second)]).size;

const facing =
  (isReverse: boolean): Solver =>
  ({ text }) =>
  (option) =>
    isReverse
      ? turned(sideIn(option.text), text) === sideIn(text)
      : turned(sideIn(text), text) === sideIn(option.text);

export const COUNTING_SOLVERS: Solvers = {
  'queue-length': given(([ahead, behind]) => span(-ahead, behind).length),
  'queue-both-ends': given(([front, back]) => find((n) => span(1, n).at(-back) === front)),
  'queue-from-back': given(([place, total]) => span(1, total).reverse().indexOf(place) + 1),
  'queue-between': given(([a, b]) => tally(span(1, 99), (n) => n > a && n < b)),
  overtaking: given(
    ([place, passed, lost]) =>
      [...span(1, place - 1).slice(0, -passed), ...span(1, lost), 0].length,
  ),
  'round-table': given(([a, b]) =>
    find((n) => n >= b && span(a, b).length === span(b, n).length + a),
  ),
  'more-and-fewer': ({ text, number }) => {
    const counts = new Map([[namesIn(text)[0], number(0)]]);
    for (const [, a, by, way, b] of text.matchAll(/(\w+) has (\d+) (more|fewer) than (\w+)/g)) {
      const [lead, known] = [Number(by) * (way === 'more' ? 1 : -1), counts.get(a)];
      if (known === undefined)
        counts.set(
          a,
          find((n) => n - lead === counts.get(b)),
        );
      else
        counts.set(
          b,
          find((n) => known - n === lead),
        );
    }
    return counts.get(namesIn(text).at(-1)) ?? NaN;
  },
  'secret-number': given(([low, high, ...barred], text) =>
    find(
      (n) =>
        n > low && n < high && !barred.includes(n) && !text.includes(n % 2 ? 'is even' : 'is odd'),
    ),
  ),
  'digit-clues': given(([total, by], text) =>
    find((n) => {
      const [a = 0, b = 0] = digitsOf(n);
      const lead = text.includes('Swapping') ? n - (10 * b + a) : a - b;
      return n > 9 && a + b === total && lead === (/more|smaller/.test(text) ? by : -by);
    }, 99),
  ),
  'weekday-shift': given(([days], text) =>
    dayName(placeIn(text, DAYS) + (text.includes('ago') ? -days : days)),
  ),
  'yesterday-tomorrow': ({ text }) => {
    const [known = '', asked = ''] = text.split('. ');
    return dayName(placeIn(text, DAYS) - nearDay(known) + nearDay(asked));
  },
  'month-shift': given(([months], text) => monthName(placeIn(text, MONTHS) + months)),
  'date-weekday': given(([length, known, asked], text) => {
    const dates = [...span(1, length), ...span(1, 31)];
    return dayName(
      placeIn(text, DAYS) +
        dates.indexOf(asked, text.includes('next') ? length : 0) -
        dates.indexOf(known),
    );
  }),
  'camp-days': given(([first, last]) => span(first, last).length),
  'mirror-clock':
    ({ numbers }) =>
    (option) =>
      [0.5, 6].every(
        (speed) => (speed * (minutesOf(numbers) + minutesOf(option.numbers))) % 360 === 0,
      ),
  'drifting-clock': given(([drift, ...times], text) => (option) => {
    const [start, told, offered] = [
      minutesOf(times),
      minutesOf(times.slice(2)),
      minutesOf(option.numbers),
    ];
    const [real, shown] = text.includes('Now it') ? [offered, told] : [told, offered];
    return (
      (shown - start) * 60 === (real - start) * (60 + (text.includes('gains') ? drift : -drift))
    );
  }),
  'clock-strikes': given(([known, seconds, asked]) =>
    sum(span(2, asked).map(() => seconds / span(2, known).length)),
  ),
  'hands-angle': ({ numbers }) =>
    (Math.acos(Math.cos((minutesOf(numbers) * 5.5 * Math.PI) / 180)) * 180) / Math.PI,
  'age-gap': given(([a, b, later]) => b + find((years) => a + years === later)),
  'ages-together': given(([count, total, years]) =>
    sum(span(1, count).map(() => total / count + years)),
  ),
  'times-older': given(([now, years, later]) =>
    find((age) => age * now + years === later * (age + years)),
  ),
  'family-size': given(([brothers, sisters]) => span(-brothers, sisters).length),
  'who-is-relative': ({ text }) => {
    const links = wordsIn(text, ['mother', 'father', 'sister', 'brother']);
    const isFemale = /mother|sister/.test(links.at(-1) ?? '');
    const titles =
      tally(links, (link) => /mother|father/.test(link)) === 2
        ? ['grandfather', 'grandmother']
        : ['uncle', 'aunt'];
    return titles[+isFemale] ?? '';
  },
  'facing-after': facing(false),
  'facing-before': facing(true),
  'way-home': ({ text }) => {
    const offset = (arrow: string) => wordsIn(text, [arrow]).length;
    const squares = reachable(
      [offset('→') - offset('←'), offset('↑') - offset('↓')],
      ([x = 0, y = 0]) =>
        [
          [x + 1, y],
          [x - 1, y],
          [x, y + 1],
          [x, y - 1],
        ].filter((square) => square.every((n) => Math.abs(n) < 13)),
    );
    return squares.find(({ state }) => String(state) === '0,0')?.steps ?? NaN;
  },
  'lift-ride': given(([a, b, c], text) =>
    text.startsWith('From')
      ? find((end) => end + c - b === a)
      : find((start) => start + a - b === c),
  ),
  'ribbon-cuts': given(
    ([ribbons, cuts]) => [...span(2, ribbons), ...'|'.repeat(cuts).split('|')].length,
  ),
  'flowers-between': given(
    ([trees, each], text) =>
      wordsIn(Array(trees).fill('T').join('F'.repeat(each)), [
        text.includes('trees and') ? '.' : 'F',
      ]).length,
  ),
  'lamp-posts': given(
    ([step, length], text) =>
      tally(span(0, length), (metre) => metre % step === 0) * (text.includes('both') ? 2 : 1),
  ),
  'stair-flights': given(
    ([steps, known, asked]) =>
      find((each) => each * span(2, known).length === steps) * span(2, asked).length,
  ),
  'fence-posts': given(([long, short]) =>
    sum(
      span(1, long).map((x) =>
        tally(span(1, short), (y) => x === 1 || y === 1 || x === long || y === short),
      ),
    ),
  ),
  'torn-paper': given(([parts, pieces]) =>
    find((moves) => span(1, moves).reduce((count) => count - 1 + parts, 1) === pieces, 40),
  ),
  'painted-block': given((size, text) =>
    tally(
      tuples(span(1, 11), 3),
      (cube) =>
        cube.every((n, i) => n <= (size[i] ?? 0)) &&
        tally(cube, (n, i) => n === 1 || n === size[i]) ===
          placeIn(text, ['no painted', 'one painted', 'two painted']),
    ),
  ),
  'in-both-clubs': given(([total, a, b, neither = 0]) =>
    only(span(0, Math.min(a, b)).filter((both) => members(a, b, both) + neither === total)),
  ),
  'in-no-club': given(([total, a, b, both]) => total - members(a, b, both)),
  'least-overlap': ({ text }) => {
    const [total, ...solved] = numbersIn(text);
    // Each problem goes to the pupils who have solved fewest so far.
    const scores = solved.reduce(
      (now, count) => now.sort().map((score, i) => score + +(i < count)),
      span(1, total).map(() => 0),
    );
    return tally(scores, (score) => score === solved.length);
  },
  'multiples-in-sets': given(([from, to, a, b], text) =>
    tally(span(from, to), (n) => (n % a !== 0 && n % b !== 0) === text.includes('neither')),
  ),
};
