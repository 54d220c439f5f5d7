import { span, sum } from '../../../kit';
import { isClose, type Solvers } from '../../../testing/solver';
import { countWhere, fits, numbersOf, pairsOf, says, search } from './tools';

const chanceOf = <Item>(outcomes: Item[], test: (outcome: Item) => boolean) =>
  countWhere(outcomes, test) / outcomes.length;
const balanceAt = (values: number[], centre: number) =>
  isClose(sum(values.map((n) => n - centre)), 0);
const copies = <Item>(item: Item, count: number) => span(1, count).map(() => item);

export const DATA_SOLVERS: Solvers = {
  'm-mean': (q) =>
    fits((x) =>
      says(q, 'Find $x$')
        ? balanceAt([...q.numbers.slice(0, -1), x], q.number(-1))
        : balanceAt(q.numbers, x),
    ),
  'm-needed-score': (q) =>
    fits((x) => balanceAt([...copies(q.number(1), q.number(0)), x], q.number(2))),
  'm-median': (q) => {
    let left = q.numbers;
    while (left.length > 2) {
      const ends = [Math.min(...left), Math.max(...left)];
      left = left.filter((n) => !ends.includes(n));
    }
    return sum(left) / left.length;
  },
  'm-data-range': (q) => Math.max(...pairsOf(q.numbers).map(([a, b]) => a - b)),
  'm-pie-chart': (q) => {
    const [a, b] = numbersOf(q);
    if (says(q, 'wrestling')) return fits((x) => a + b + x === 100);
    return fits((x) => isClose(says(q, 'else') ? b / (b + x) : x / b, a / 360));
  },
  'm-marbles': (q) => {
    const [red, blue, green, gone] = numbersOf(q);
    const bag = [
      ...copies('red', red),
      ...copies('blue', blue - (gone || 0)),
      ...copies('green', green),
    ];
    if (says(q, 'both')) {
      const draws = pairsOf(span(0, bag.length - 1)).filter(([i, j]) => i !== j);
      return chanceOf(draws, (draw) => draw.every((place) => bag[place] === 'red'));
    }
    const event = q.text.split('that it is')[1] ?? '';
    return chanceOf(bag, (colour) => event.includes(colour) !== event.includes('not'));
  },
  'm-number-cards': (q) =>
    chanceOf(span(1, q.number(0)), (n) => q.numbers.slice(1).some((by) => n % by === 0)),
  'm-two-dice': (q) =>
    chanceOf(pairsOf(span(1, 6)), ([a, b]) => {
      const over = a + b - q.number(0);
      return over === 0 || says(q, over > 0 ? 'at least' : 'at most');
    }),
  'm-count-choices': (q) =>
    says(q, 'captain')
      ? countWhere(pairsOf(span(1, q.number(0))), ([a, b]) => a !== b)
      : q.numbers.reduce((lunches, count) => lunches.flatMap((lunch) => copies(lunch, count)), [''])
          .length,
  'm-two-clubs': (q) => {
    const [all, chess, music, neither] = numbersOf(q);
    const both = search((n) => chess - n + n + (music - n) + (neither || 0) === all, 0);
    return says(q, 'only') ? chess - both : both;
  },
};
