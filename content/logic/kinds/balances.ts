import { span, type Dice } from '../../kit';
import { dealt, kind, numeric, tri } from '../drafting';

const shapes = (dice: Dice) => dealt(dice, ['●', '▲', '■', '★', '◆']);
const added = (item: string | number, times: number) =>
  span(1, times)
    .map(() => item)
    .join(' + ');

export const shapeSums = kind('shape-sums', (dice, level, grade) => {
  const [[a, b], x, y] = [shapes(dice), dice.int(1, 3 + grade * 2), dice.int(2, 5 + grade * 2)];
  const [copies, others] = [
    level < 2 ? 1 : level < 4 ? 2 : 3,
    level % 2 === 1 && level > 1 ? 2 : 1,
  ];
  if (x === y) return null;
  const lines = `${added(a, copies)} = ${copies * x}\n${a} + ${added(b, others)} = ${x + others * y}\n${b} = ?`;
  const work = `${x} + ${added(y, others)} = ${x + others * y}`;
  return numeric(
    tri`Eyni fiqurlar eyni ədədlərdir.\n${lines}
      The same shapes are the same numbers.\n${lines}
      Одинаковые фигуры — одинаковые числа.\n${lines}`,
    y,
    [x, others * y],
    tri`Birinci sətirdən ${a} = ${x}. ${work} olduğu üçün ${b} = ${y}.
      The first line gives ${a} = ${x}. As ${work}, ${b} = ${y}.
      Из первой строки ${a} = ${x}. Так как ${work}, то ${b} = ${y}.`,
  );
});

export const balanceChain = kind('balance-chain', (dice, level, grade) => {
  const [[a, b, c], first, second] = [
    shapes(dice),
    dice.int(2, grade > 2 ? 5 : 3),
    dice.int(2, grade > 2 ? 5 : 3),
  ];
  const [count, extra] = [level === 3 || level === 5 ? 2 : 1, level > 3 ? 1 : 0];
  const [asked, right] = [a.repeat(count) + b.repeat(extra), (count * first + extra) * second];
  const lines = `${a} = ${b.repeat(first)}\n${b} = ${c.repeat(second)}`;
  const work = `${added(second, count * first + extra)} = ${right}`;
  return numeric(
    tri`Tərəzilər tarazdır:\n${lines}\n${asked} ilə neçə ${c} taraz olar?
      The scales balance:\n${lines}\nHow many ${c} balance ${asked}?
      Весы в равновесии:\n${lines}\nСколько ${c} уравновесят ${asked}?`,
    right,
    [first + second, right + second, right - second],
    tri`${asked} = ${b.repeat(count * first + extra)}. Hər ${b} yerinə ${second} dənə ${c} qoyuruq: ${work}.
      ${asked} = ${b.repeat(count * first + extra)}. Swap each ${b} for ${second} of ${c}: ${work}.
      ${asked} = ${b.repeat(count * first + extra)}. Вместо каждой фигуры ${b} берём ${second} ${c}: ${work}.`,
  );
});

export const balanceRemove = kind('balance-remove', (dice, level, grade) => {
  const [[a, b], worth] = [shapes(dice), dice.int(2, Math.min(5, grade + 3))];
  const [left, sharedSmall, sharedBig] = [
    level > 3 ? 2 : 1,
    dice.int(1, 2),
    level === 3 || level === 5 ? 1 : 0,
  ];
  const line = `${a.repeat(left + sharedBig)}${b.repeat(sharedSmall)} = ${a.repeat(sharedBig)}${b.repeat(left * worth + sharedSmall)}`;
  const rest = `${a.repeat(left)} = ${b.repeat(left * worth)}`;
  return numeric(
    tri`Tərəzi tarazdır:\n${line}\n${a} ilə neçə ${b} taraz olar?
      The scales balance:\n${line}\nHow many ${b} balance ${a}?
      Весы в равновесии:\n${line}\nСколько ${b} уравновесят ${a}?`,
    worth,
    [left * worth + sharedSmall],
    tri`Hər iki gözdən eyni fiqurları götürürük: ${rest}. Bir ${a} üçün ${worth} dənə ${b} lazımdır.
      Take the same shapes off both pans: ${rest}. One ${a} weighs as much as ${worth} of ${b}.
      Снимем с обеих чаш одинаковые фигуры: ${rest}. На одну фигуру ${a} приходится ${worth} ${b}.`,
  );
});

export const mirroredSums = kind('mirrored-sums', (dice, level, grade) => {
  const [[a, b], x, y] = [shapes(dice), dice.int(2, 6 + grade * 2), dice.int(2, 6 + grade * 2)];
  const copies = level < 4 ? 2 : 3;
  if (x === y) return null;
  const [first, second] = [copies * x + y, level < 3 ? x + y : x + copies * y];
  const lines = `${added(a, copies)} + ${b} = ${first}\n${a} + ${added(b, level < 3 ? 1 : copies)} = ${second}\n${a} = ?`;
  const pair = level < 3 ? `${x + y}` : `(${first} + ${second}) ÷ ${copies + 1} = ${x + y}`;
  const work = copies === 2 ? `${first} − ${x + y} = ${x}` : `(${first} − ${x + y}) ÷ 2 = ${x}`;
  return numeric(
    tri`Hər fiqur bir ədədi gizlədir.\n${lines}
      Each shape hides a number.\n${lines}
      За каждой фигурой спрятано число.\n${lines}`,
    x,
    [y, x + y],
    tri`${a} + ${b} = ${pair}. Bu cütü birinci sətirdən çıxırıq: ${a} = ${work}.
      ${a} + ${b} = ${pair}. Take this pair out of the first line: ${a} = ${work}.
      ${a} + ${b} = ${pair}. Уберём эту пару из первой строки: ${a} = ${work}.`,
  );
});
