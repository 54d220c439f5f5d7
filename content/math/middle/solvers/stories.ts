import { span, sum } from '../../../kit';
import { evaluate, isClose, type Shown, type Solvers } from '../../../testing/solver';
import { fits, numbersOf, pairsOf, says, search, valueAt } from './tools';

const IN_SMALLEST_UNIT: Record<string, number> = {
  km: 1e5,
  m: 100,
  cm: 1,
  t: 1e6,
  kg: 1e3,
  g: 1,
  L: 1e3,
  ml: 1,
  h: 3600,
  min: 60,
  s: 1,
  'm²': 1e4,
  'dm²': 100,
  'cm²': 1,
  'dm³': 1e3,
  'cm³': 1,
};
const sizeOf = (unit = '') => IN_SMALLEST_UNIT[unit] ?? NaN;
const changed = (amount: number, ...percents: number[]) =>
  percents.reduce((now, percent) => now + (now * percent) / 100, amount);

/** The two prices that fit two bills, each given as two counts and a total. */
function twoPrices(q: Shown): [number, number] {
  const [a, b, c, d, e, f] = numbersOf(q);
  return (
    pairsOf(span(1, 20)).find(([x, y]) => a * x + b * y === c && d * x + e * y === f) ?? [NaN, NaN]
  );
}

export const STORY_SOLVERS: Solvers = {
  'm-think-of-number': (q) => {
    const [times, plus, parts = 1, minus = 0] = q.numbers.slice(0, -1);
    return fits((x) => isClose((x * Number(times) + Number(plus)) / parts - minus, q.number(-1)));
  },
  'm-write-expression': (q) => {
    const [a, b, c] = numbersOf(q);
    const x = 17.3;
    const bill = says(q, 'delivery')
      ? [...span(1, a).map(() => x), b]
      : [...span(1, b).map(() => x), ...span(1, c).map(() => x + a)];
    return (option) => isClose(evaluate(option.formula(0), { x }), sum(bill));
  },
  'm-two-shelves': (q) => {
    const [all, k] = numbersOf(q);
    return fits((top) =>
      says(q, 'Moving')
        ? top - k === all - top + k
        : says(q, 'times')
          ? top === k * (all - top)
          : top - (all - top) === k,
    );
  },
  'm-shopping-change': (q) => {
    const [a, b, c, d] = numbersOf(q);
    return fits((change) => change + a * b + (says(q, 'grapes') ? c * d : 0) === q.number(-1));
  },
  'm-steady-speed': (q) => {
    const [a, b, hours, faster] = numbersOf(q);
    return fits((far) =>
      says(q, 'train') ? far / a === b : isClose(far / hours - (faster || 0), a / b),
    );
  },
  'm-two-cyclists': (q) => {
    const [a, b, c] = numbersOf(q);
    if (says(q, 'hiker')) return fits((far) => isClose(far / a, b + far / c));
    return fits((n) => (says(q, 'How fast') ? b * c + b * n : b * n + c * n) === a);
  },
  'm-river-boat': (q) => {
    const [a, b, c, d] = numbersOf(q);
    if (says(q, 'current')) return fits((flow) => isClose(a / b - flow, c / d + flow));
    return sum(
      [...q.text.matchAll(/(\d+) hours (down|up)/g)].map(
        ([, hours, way]) => Number(hours) * (way === 'up' ? a - b : a + b),
      ),
    );
  },
  'm-convert-units': (q) => {
    const [whole, big, rest, small] = q.text.split(' ');
    return (Number(whole) * sizeOf(big)) / sizeOf(small) + Number(rest);
  },
  'm-timetable': (q) => {
    const [a, b, c, d, e] = numbersOf(q);
    if (says(q, 'show')) return 60 * (c - a) + d - b;
    const running = sum(span(1, 2 * a - 1).map((slot) => (slot % 2 ? b : c)));
    return (option) =>
      60 * (option.number(0) - d) + option.number(1) - e ===
      (says(q, 'last ends') ? -running : running);
  },
  'm-ribbon': (q) => {
    const [piece, metres, count] = numbersOf(q);
    let left = 100 * metres;
    for (let cut = 0; cut !== count && left >= piece; cut += 1) left -= piece;
    return left;
  },
  'm-trees-in-row': (q) =>
    span(0, q.number(1)).filter((metre) => metre % q.number(0) === 0).length *
    (says(q, 'both') ? 2 : 1),
  'm-fraction-of-book': (q) => {
    const read = valueAt(q, 0);
    if (says(q, 'A book has')) return q.number(0) * (says(q, 'left') ? 1 - read : read);
    const told = says(q, 'which is')
      ? read
      : (1 - read) * (says(q, 'the rest') ? 1 - valueAt(q, 1) : 1);
    return fits((pages) => isClose(pages * told, q.number(-1)));
  },
  'm-garden-left': (q) => fits((rest) => isClose(rest + valueAt(q, 0) + valueAt(q, 1), 1)),
  'm-juice-glasses': (q) => fits((count) => isClose(count * valueAt(q, 1), valueAt(q, 0))),
  'm-two-pipes': (q) => {
    const [a, b] = numbersOf(q);
    return fits((t) => isClose(says(q, 'alone') ? a / b + a / t : t / a + t / b, 1));
  },
  'm-market-price': (q) => {
    const [a, b, c] = numbersOf(q);
    return fits((cost) =>
      says(q, 'Apricots')
        ? isClose(cost / b, a)
        : isClose(cost / (says(q, ' g cost') ? c / 1000 : c), b / a),
    );
  },
  'm-percent-of': (q) => {
    const [percent, n] = numbersOf(q);
    return fits((x) => isClose(says(q, 'a number') ? n / x : x / n, percent / 100));
  },
  'm-discount': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, 'jacket')) return changed(a, -b);
    return fits((x) => isClose(says(q, 'bag') ? changed(a, -x) : changed(x, -a), b));
  },
  'm-what-percent': (q) => {
    const [hits, second] = numbersOf(q);
    const all = says(q, 'missed') ? hits + second : second;
    return fits((percent) => isClose((all * percent) / 100, says(q, 'misses') ? all - hits : hits));
  },
  'm-two-price-changes': (q) => {
    const [a, b, c] = numbersOf(q);
    return says(q, 'bicycle')
      ? changed(a, b, -c)
      : fits((fall) => isClose(changed(7, -fall), changed(7, -a, -b)));
  },
  'm-salt-solution': (q) => {
    const [a, b, c] = numbersOf(q);
    if (says(q, 'dissolved')) return fits((percent) => isClose(percent * (a + b), 100 * a));
    return fits((x) => isClose(says(q, 'added') ? (a + x) * c : (a + c) * x, a * b));
  },
  'm-bank-deposit': (q) => {
    const [a, b, years] = numbersOf(q);
    if (says(q, 'grew')) return fits((start) => isClose(changed(start, a, a), b));
    if (says(q, 'compound')) return changed(a, b, b);
    return sum(span(1, years).map(() => changed(a, b) - a)) + (says(q, 'account') ? a : 0);
  },
  'm-share-in-ratio': (q) => {
    const parts = q.formula(0).split(':').map(Number);
    const [most, least] = [Math.max(...parts) / sum(parts), Math.min(...parts) / sum(parts)];
    return says(q, 'prize')
      ? q.number(0) * most
      : fits((rope) => isClose(rope * (most - least), q.number(-1)));
  },
  'm-recipe': (q) => fits((rice) => rice * q.number(0) === q.number(1) * q.number(2)),
  'm-workers-and-days': (q) => {
    const [crew, days, c, d] = numbersOf(q);
    return fits((t) => (says(q, 'grows') ? crew * c + (crew + d) * t : c * t) === crew * days);
  },
  'm-map-scale': (q) => {
    const [length] = numbersOf(q);
    if (says(q, 'villages')) return length * sizeOf('km') * valueAt(q, 0);
    const real = length / valueAt(q, 0);
    return says(q, 'real') ? real / sizeOf('km') : real * valueAt(q, 1);
  },
  'm-temperature': (q) => {
    const [a, b, c] = numbersOf(q);
    if (says(q, 'Khinalig')) return a + b - (c || 0);
    return fits((t) => (says(q, 'Shahdag') ? a + t === b : t + a - b === c));
  },
  'm-taxi-fare': (q) => {
    const [a, b, c, d, e] = numbersOf(q);
    if (says(q, 'fixed')) return fits((fare) => isClose((fare - d) * (c - a), (d - b) * (e - c)));
    return fits((x) =>
      says(q, 'passenger') ? isClose(100 * a + b * x, 100 * c) : isClose(100 * a + b * c, 100 * x),
    );
  },
  'm-ages': (q) => {
    const [a, b, times] = numbersOf(q);
    return fits((x) =>
      says(q, 'son') ? a - x + b === times * (x + b) : b + x === times * (a + x),
    );
  },
  'm-museum-tickets': (q) => {
    const [a, b, c, d] = numbersOf(q);
    if (says(q, 'museum')) return fits((children) => children * b + (c - children) * a === d);
    return twoPrices(q)[0];
  },
  'm-hens-and-sheep': (q) => fits((sheep) => 4 * sheep + 2 * (q.number(0) - sheep) === q.number(1)),
  'm-lift-load': (q) => {
    const [a, b, c] = numbersOf(q);
    return says(q, 'swim') ? search((n) => b + n * c < n * a) : search((n) => b + (n + 1) * c > a);
  },
  'm-quadratic-story': (q) => {
    const [a, area] = numbersOf(q);
    if (says(q, 'chess')) return fits((players) => sum(span(1, players - 1)) === a);
    const width = search((w) => w * (w + a) === area);
    return says(q, 'perimeter') ? 2 * width + 2 * (width + a) : width;
  },
  'm-weekday': (q) => {
    const nameOf = (day: number) =>
      new Date(Date.UTC(2024, 0, day)).toLocaleDateString('en', {
        weekday: 'long',
        timeZone: 'UTC',
      });
    return nameOf(search((day) => says(q, nameOf(day))) + q.number(0) * (says(q, 'ago') ? -1 : 1));
  },
  'm-savings': (q) => {
    const [saved, weekly, last] = numbersOf(q);
    const after = (weeks: number) => span(1, weeks).reduce((money) => money + weekly, saved);
    return says(q, 'telescope') ? search((weeks) => after(weeks) >= last) : after(last);
  },
  'm-two-receipts': (q) => twoPrices(q)[says(q, 'one tea') ? 0 : 1],
  'm-train-and-bridge': (q) =>
    search((seconds) => seconds * q.number(1) - q.number(0) >= q.number(2)),
  'm-fraction-of-unit': (q) => {
    const [, big, , , small] = q.text.split(' ');
    return (valueAt(q, 0) * sizeOf(big)) / sizeOf(small);
  },
  'm-hike': (q) => {
    const afternoon = valueAt(q, 0) + valueAt(q, 1) * (says(q, 'less') ? -1 : 1);
    return afternoon + (says(q, 'in all') ? valueAt(q, 0) : 0);
  },
  'm-part-of-part': (q) => {
    const left = says(q, 'Guests') ? 1 - valueAt(q, 0) : valueAt(q, 0);
    const taken = left * valueAt(q, 1);
    return says(q, 'remains') ? left - taken : taken;
  },
  'm-late-train': (q) => {
    const [gain, far, hours] = numbersOf(q);
    return fits((speed) => isClose((speed + gain) * (far / speed - hours), far));
  },
};
