import { counted, MANAT, over, say, tidy } from '../../kit';
import { among, amount, decimalPlaces } from './answers';
import {
  calculate,
  differentRolls,
  kind,
  math,
  nth,
  part,
  series,
  whichIsExtreme,
  worked,
} from './drafting';
import { properFraction } from './fractions';

export const addDecimals = kind('add-decimals', [1, 3], (dice, level) => {
  const [x, y] = [dice.int(41, 199), dice.int(11, level === 1 ? 39 : 399)];
  if (x % 10 === 0 || y % 10 === 0) return null;
  const [a, b] = [x / 10, y / (level === 1 ? 10 : 100)];
  const sign = level === 3 ? -1 : level === 2 ? 1 : dice.pick([1, -1]);
  const [op, right] = [sign > 0 ? '+' : '-', a + sign * b];
  return {
    question: calculate(part`${a} ${op} ${b}`),
    // The first mistake lines up the last digits instead of the points.
    ...amount(right, [(x + sign * y) / 100, right - sign, a - sign * b, right + 0.1]),
    explanation: worked(
      'Eyni mərtəbələri alt-alta yaz',
      'Line up the digits of the same place',
      'Запиши одинаковые разряды друг под другом',
      math`${a.toFixed(decimalPlaces(b))} ${op} ${b} = ${right}`,
    ),
  };
});

export const multiplyDecimals = kind('multiply-decimals', [1, 5], (dice, level) => {
  const [x, y] = [dice.int(11, level === 1 ? 999 : 79), dice.int(2, 9)];
  if (x % 10 === 0) return null;
  const ten = 10 ** dice.int(1, 2);
  const extra = dice.int(1, 9) / 10;
  const moves = say(
    'Vergül sıfırların sayı qədər sağa keçir',
    'The point moves one place right for each zero',
    'Запятая сдвигается вправо на столько знаков, сколько нулей',
  );
  const counts = say(
    'Natural ədədlər kimi vur, sonra vuruqlarda olan qədər onluq rəqəm ayır',
    'Multiply as whole numbers, then mark off as many decimal places as the factors have',
    'Умножь как натуральные числа и отдели столько знаков, сколько их после запятой в множителях',
  );
  const scales = say(
    'Bölünəni və böləni eyni dəfə artır ki, bölən tam ədəd olsun',
    'Scale both numbers of the division so that the divisor is whole',
    'Увеличь делимое и делитель так, чтобы делитель стал целым',
  );
  const [source, right, rule, step] = nth(
    [
      [part`${x / 1000} \times ${ten}`, (x * ten) / 1000, moves, part`${x / 1000} \times ${ten}`],
      [
        part`${x / 10} \times ${y}`,
        (x * y) / 10,
        counts,
        part`${x} \times ${y} = ${x * y}$; $${x / 10} \times ${y}`,
      ],
      [
        part`${x / 10} \times ${y / 10}`,
        (x * y) / 100,
        counts,
        part`${x} \times ${y} = ${x * y}$; $${x / 10} \times ${y / 10}`,
      ],
      [part`${(x * y) / 100} \div ${y / 10}`, x / 10, scales, part`${(x * y) / 10} \div ${y}`],
      [
        part`(${(x * y) / 1000 + extra} - ${extra}) \div ${y / 100}`,
        x / 10,
        scales,
        part`${(x * y) / 1000} \div ${y / 100} = ${(x * y) / 10} \div ${y}`,
      ],
    ] as const,
    level - 1,
  );
  const slip = 10 ** -decimalPlaces(right);
  return {
    question: calculate(source),
    ...among(
      right,
      [
        right * 10,
        right / 10,
        right * 100,
        right / 100,
        right + slip,
        (right + slip) * 10,
        (right - slip) / 10,
      ].filter((n) => n > 0.00005),
    ),
    explanation: worked(rule.az, rule.en, rule.ru, math`${step} = ${right}`),
  };
});

export const compareDecimals = kind('compare-decimals', [1, 2], (dice, level) => {
  const [whole, [a, b]] = [dice.int(0, 9 * level), differentRolls(dice, 1, 9)];
  const tails = dice.sample(
    [100 * a, 100 * a + 10 * b, 10 * a + b, 100 * a + b, 100 * b + 10 * a, 10 * b],
    4,
  );
  const values = tails.map((tail) => tidy(whole + tail / 1000));
  const wantsGreatest = dice.chance();
  const [right, list] = [wantsGreatest ? Math.max(...values) : Math.min(...values), series(values)];
  return {
    question: whichIsExtreme(wantsGreatest, list),
    ...among(right, values),
    explanation: worked(
      'Sıfırlar artıraraq rəqəmlərin sayını bərabərləşdir',
      'Add zeros so that all have as many decimal places',
      'Уравняй нулями число знаков после запятой',
      math`${[...values]
        .sort((p, q) => p - q)
        .map((n) => n.toFixed(3))
        .join(' < ')}`,
    ),
  };
});

export const fractionToDecimal = kind('fraction-to-decimal', [1, 4], (dice, level) => {
  const bottom = dice.pick(
    nth(
      [
        [10, 100],
        [2, 4, 5],
        [20, 25, 50],
        [8, 40, 125],
      ],
      level - 1,
    ),
  );
  const [[a, b], whole] = [properFraction(dice, bottom, bottom), dice.int(0, 9)];
  const [right, source] = [whole + a / b, `${whole || ''}${over(a, b)}`];
  const ten = 10 ** decimalPlaces(a / b);
  return {
    question: say(
      `$${source}$ ədədini onluq kəsr şəklində yaz.`,
      `Write $${source}$ as a decimal.`,
      `Запиши $${source}$ в виде десятичной дроби.`,
    ),
    ...amount(right, [
      whole + a / b / 10,
      Number(`${whole}.${a}${b}`),
      Number(`${whole}.${a}`),
      Number(`${whole}.${b}`),
    ]),
    explanation: worked(
      `Məxrəci ${ten} olan kəsrdən istifadə et`,
      `Use the denominator ${ten}`,
      `Используй знаменатель ${ten}`,
      math`${whole || ''}${over((a * ten) / b, ten)} = ${right}`,
    ),
  };
});

export const marketPrice = kind('market-price', [3, 5], (dice, level) => {
  const [price, kilos, other] = [
    dice.int(6, 24) * 0.4,
    dice.int(3, 9) / 2,
    dice.int(3, 14) / 4,
  ].map(tidy) as [number, number, number];
  if (Number.isInteger(kilos) || other === kilos) return null;
  const cost = tidy(price * kilos);
  if (level === 3) {
    return {
      question: say(
        `Ərikin kiloqramı ${price} manatdır. ${kilos} kq ərik neçəyədir?`,
        `Apricots cost ${price} manats a kilogram. What do ${kilos} kg cost?`,
        `Килограмм абрикосов стоит ${counted(price, MANAT).ru}. Сколько стоят ${kilos} кг?`,
      ),
      ...amount(
        cost,
        [price + kilos, price * Math.floor(kilos), cost * 10, price * Math.ceil(kilos)],
        MANAT,
      ),
      explanation: worked(
        'Qiyməti kütləyə vur',
        'Multiply the price by the mass',
        'Умножь цену на массу',
        math`${price} \times ${kilos} = ${cost}`,
      ),
    };
  }
  const wanted =
    level === 4
      ? say(`${other} kq`, `${other} kg`, `${other} кг`)
      : say(`${other * 200} q`, `${other * 200} g`, `${other * 200} г`);
  const mass = level === 4 ? other : other / 5;
  if (Number.isInteger(cost)) return null;
  return {
    question: say(
      `${kilos} kq gilas ${cost} manatdır. ${wanted.az} gilas neçəyədir?`,
      `${kilos} kg of cherries cost ${cost} manats. What do ${wanted.en} cost?`,
      `За ${kilos} кг черешни заплатили ${cost} маната. Сколько стоят ${wanted.ru}?`,
    ),
    ...amount(
      price * mass,
      [price, cost * mass, price * mass * 10].filter((n) => decimalPlaces(n) <= 2),
      MANAT,
    ),
    explanation: worked(
      'Bir kiloqramın qiymətini tap və kiloqramlarla kütləyə vur',
      'Find the price of one kilogram, and multiply by the mass in kilograms',
      'Найди цену килограмма и умножь на массу в килограммах',
      math`${cost} \div ${kilos} = ${price}`,
      math`${price} \times ${mass} = ${price * mass}`,
    ),
  };
});
