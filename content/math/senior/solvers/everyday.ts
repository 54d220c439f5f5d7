import {
  about,
  allDiffer,
  byValue,
  evaluate,
  has,
  near,
  sequences,
  share,
  six,
  steps,
  subsets,
  total,
  where,
  type Solvers,
} from './tools';

const mean = (values: readonly number[]) => total(values) / values.length;
const copies = (count: number, value: number) => Array<number>(count).fill(value);
const grown = (amount: number, percent: number) => amount + (amount * percent) / 100;

export const EVERYDAY_SOLVERS: Solvers = {
  's-price-change': (q) => {
    const [a, b, c] = six(q.numbers);
    if (has(q, 'earlier')) return where((price) => near(grown(price, -a), b));
    return has(q, 'rose') ? grown(grown(a, b), -c) : grown(a, -b);
  },
  's-bank-deposit': (q) => {
    const [start, other] = six(q.numbers);
    if (has(q, 'grew')) return where((rate) => near(grown(grown(start, rate), rate), other));
    return grown(grown(start, other), other) - (has(q, 'earned') ? start : 0);
  },
  's-mixture': (q) => {
    const [a, b, c] = six(q.numbers);
    if (has(q, 'contains')) return where((percent) => near((a * percent) / 100, b));
    if (has(q, 'added'))
      return where((water) => near(mean([...copies(a, b), ...copies(water, 0)]), c));
    return mean([...copies(a, b), ...copies(c, q.numbers[3] ?? 0)]);
  },
  's-dried-fruit': (q) =>
    where((mass) => near(grown(mass, -q.number(0)), grown(q.number(2), -q.number(1)))),
  's-two-pumps': (q) =>
    where((x) => {
      const [a, b] = six(q.numbers);
      const [time, one, other] = has(q, 'One pump')
        ? [x, a, b]
        : [a, x, has(q, 'quicker') ? x + b : b];
      return near(time / one + time / other, 1);
    }),
  's-round-trip': (q) => {
    const [a, b, c] = six(q.numbers);
    return has(q, 'boat')
      ? where((v) => near(a / (v + c) + a / (v - c), b))
      : 720 / (360 / a + 360 / b);
  },

  's-product-rule-menu': (q) =>
    sequences(steps(1, 8), 3).filter((lunch) =>
      lunch.every((dish, course) => dish <= q.number(course)),
    ).length,
  's-factorials': byValue,
  's-selection': (q) => {
    const pupils = steps(1, q.number(0));
    return (
      has(q, 'group')
        ? subsets(pupils, q.number(1))
        : sequences(pupils, has(q, 'secretary') ? 3 : 2).filter(allDiffer)
    ).length;
  },
  's-mixed-team': (q) => {
    const [girls, boys] = six(q.numbers);
    const teams = subsets(steps(1, girls + boys), total(q.numbers.slice(2)));
    const counts = teams.map((team) => team.filter((pupil) => pupil <= girls).length);
    return counts.filter((count) => (has(q, 'at least') ? count > 0 : count === q.number(2)))
      .length;
  },
  's-digit-numbers': (q) =>
    steps(100, 999, has(q, 'even') ? 2 : 1)
      .map((n) => [...String(n)].map(Number))
      .filter((digits) => allDiffer(digits) && digits.every((digit) => q.numbers.includes(digit)))
      .length,
  's-binomial-term': (q) => {
    const second = evaluate(q.formula(0).replace(/\^\{\d+\}$/, ''), { x: 1 }) - 1;
    const wanted = Math.log2(evaluate(q.formula(1), { x: 2 }));
    const picks = sequences(
      [1, has(q, 'frac') ? -1 : 0],
      Number(/(\d+)\}$/.exec(q.formula(0))?.[1]),
    );
    return total(
      picks
        .filter((pick) => total(pick) === wanted)
        .map((pick) => second ** pick.filter((exponent) => exponent < 1).length),
    );
  },

  's-drawing-balls': (q) => {
    const draws = sequences(steps(1, total(q.numbers)), has(q, 'at random') ? 1 : 2).filter(
      (draw) => has(q, 'put back') || allDiffer(draw),
    );
    return share(
      draws.map((draw) => draw.map((ball) => ball <= q.number(0))),
      (reds) => (has(q, 'differ') ? allDiffer(reds) : reds.every(Boolean)),
    );
  },
  's-numbered-cards': (q) => {
    const [, , n, a, b] = six(q.numbers);
    const cards = steps(1, n).filter((card) => !has(q, 'turns out') || card % a === 0);
    return share(cards, (card) => {
      if (has(q, 'not divisible')) return card % a !== 0;
      return has(q, 'at least')
        ? card % a === 0 || card % b === 0
        : card % a === 0 && card % b === 0;
    });
  },
  's-two-archers': (q) => {
    const wanted = has(q, 'both') ? [2] : has(q, 'at least') ? [1, 2] : [1];
    return share(sequences(steps(0.05, 1, 0.1), 2), (shots) =>
      wanted.includes(shots.filter((shot, archer) => shot < q.number(archer)).length),
    );
  },
  's-repeated-trials': (q) => {
    const [good, all] = has(q, 'coin') ? [1, 2] : six(q.numbers);
    return share(
      sequences(steps(1, all), q.number(-2)),
      (run) => run.filter((face) => face <= good).length === q.number(-1),
    );
  },
  's-mean-and-median': (q) => {
    const sorted = [...q.numbers].sort((a, b) => a - b);
    return mean(has(q, 'median') ? sorted.slice(2, -2) : sorted);
  },
  's-changing-mean': (q) => {
    const [a, b, c, d] = six(q.numbers);
    if (has(q, 'next test')) return where((score) => near(mean([...copies(a, b), score]), c));
    return has(q, 'girls')
      ? where((girls) => near(mean([...copies(a, b), ...copies(girls, c)]), d))
      : mean([...copies(a, b), ...copies(c, d)]);
  },
  's-variance': (q) => about(mean(q.numbers.map((x) => x * x)) - mean(q.numbers) ** 2),
  's-expected-value': (q) => {
    const [a, b, c, p, r] = six(q.numbers);
    return about(mean(steps(0.05, 1, 0.1).map((luck) => (luck < p ? a : luck < p + r ? b : c))));
  },
};
