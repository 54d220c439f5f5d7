import { say, UNITS, type Dice } from '../../kit';
import { among, amount } from './answers';
import { ascending, differentRolls, kind, math, nth, point, signedRolls, worked } from './drafting';

const PYTHAGORAS = [
  'Pifaqor teoreminə görə',
  "By Pythagoras' theorem",
  'По теореме Пифагора',
] as const;
const TRIPLES = [
  [3, 4, 5],
  [5, 12, 13],
  [8, 15, 17],
  [7, 24, 25],
  [20, 21, 29],
  [9, 40, 41],
] as const;

/** Whole sides of a right triangle, with the hypotenuse last and no longer than `longest`. */
function rightTriangle(dice: Dice, longest: number): [number, number, number] {
  const [a, b, c] = dice.pick(TRIPLES.filter((sides) => sides[2] <= longest));
  const k = dice.int(1, Math.floor(longest / c));
  return dice.chance() ? [k * a, k * b, k * c] : [k * b, k * a, k * c];
}

export const pythagoras = kind('pythagoras', [1, 5], (dice, level) => {
  const [a, b, c] = rightTriangle(dice, 60);
  const leg = math`\sqrt{${c}^2 - ${a}^2} = \sqrt{${b * b}} = ${b}`;
  if (level === 1) {
    if (a > b) return null;
    return {
      question: say(
        `Düzbucaqlı üçbucağın katetləri ${a} sm və ${b} sm olarsa, hipotenuzunu tap.`,
        `The legs of a right triangle are ${a} cm and ${b} cm. Find the hypotenuse.`,
        `Катеты прямоугольного треугольника равны ${a} см и ${b} см. Найди гипотенузу.`,
      ),
      ...amount(c, [a + b, c - 1, c + 2], UNITS.cm),
      explanation: worked(...PYTHAGORAS, math`\sqrt{${a}^2 + ${b}^2} = \sqrt{${c * c}} = ${c}`),
    };
  }
  const [question, right, unit, ...more] = nth(
    [
      [
        say(
          `Düzbucaqlı üçbucağın hipotenuzu ${c} sm, bir kateti ${a} sm olarsa, digər katetini tap.`,
          `A right triangle has hypotenuse ${c} cm and one leg ${a} cm. Find the other leg.`,
          `Гипотенуза равна ${c} см, один из катетов — ${a} см. Найди другой катет.`,
        ),
        b,
        UNITS.cm,
      ],
      [
        say(
          `Düzbucaqlının diaqonalı ${c} sm, bir tərəfi ${a} sm olarsa, perimetrini tap.`,
          `A rectangle has diagonal ${c} cm and one side ${a} cm. Find its perimeter.`,
          `Диагональ прямоугольника ${c} см, одна сторона ${a} см. Найди его периметр.`,
        ),
        2 * (a + b),
        UNITS.cm,
        math`2(${a} + ${b}) = ${2 * (a + b)}`,
      ],
      [
        say(
          `Bərabəryanlı üçbucağın yan tərəfi ${c} sm, oturacağı ${2 * a} sm olarsa, sahəsini tap.`,
          `An isosceles triangle has equal sides of ${c} cm and base ${2 * a} cm. Find its area.`,
          `Боковая сторона равнобедренного треугольника ${c} см, основание ${2 * a} см. Найди его площадь.`,
        ),
        a * b,
        UNITS.cm2,
        math`S = ${2 * a} \times ${b} \div 2 = ${a * b}`,
      ],
      [
        say(
          `Rombun perimetri ${4 * c} sm, bir diaqonalı ${2 * a} sm olarsa, digər diaqonalını tap.`,
          `A rhombus has perimeter ${4 * c} cm and one diagonal ${2 * a} cm. Find the other diagonal.`,
          `Периметр ромба ${4 * c} см, одна диагональ ${2 * a} см. Найди другую диагональ.`,
        ),
        2 * b,
        UNITS.cm,
        math`2 \times ${b} = ${2 * b}`,
      ],
    ] as const,
    level - 2,
  );
  const sought = nth(
    [
      say('katet', 'the leg', 'катет'),
      say('digər tərəf', 'the other side', 'другая сторона'),
      say('hündürlük', 'the height', 'высота'),
      say('diaqonalın yarısı', 'half the diagonal', 'половина диагонали'),
    ],
    level - 2,
  );
  return {
    question,
    ...amount(right, [level === 2 ? c - a : right / 2, 2 * right, (right * c) / b, a + c], unit),
    explanation: worked(
      `${PYTHAGORAS[0]} ${sought.az}`,
      `${PYTHAGORAS[1]}, ${sought.en} is`,
      `${PYTHAGORAS[2]} ${sought.ru}`,
      leg,
      ...more,
    ),
  };
});

export const rootHypotenuse = kind('root-hypotenuse', [1, 3], (dice, level) => {
  const [a, b] = ascending(differentRolls(dice, 1, 9 + level).slice(2)) as [number, number];
  const [square, wrongWay] =
    level === 1 ? [a * a + b * b, b * b - a * a] : [b * b - a * a, a * a + b * b];
  const isWhole = (n: number) => Number.isInteger(Math.sqrt(n));
  if (isWhole(square)) return null;
  const asRoot = (n: number) => math`\sqrt{${n}}`;
  const asked = level === 1 ? `$AC = ${a}$, $BC = ${b}$` : `$AC = ${a}$, $AB = ${b}$`;
  const side = level === 1 ? 'AB' : 'BC';
  return {
    question: say(
      `$ABC$ üçbucağında $C$ düz bucaqdır, ${asked}. $${side}$ tərəfini tap.`,
      `Triangle $ABC$ has a right angle at $C$, with ${asked}. Find $${side}$.`,
      `В треугольнике $ABC$ угол $C$ прямой, ${asked}. Найди $${side}$.`,
    ),
    right: asRoot(square),
    wrong: [wrongWay, a + b, 2 * (a + b), square + a * b, square + 2 * b, square - b, square + a]
      .filter((n) => n > 1 && !isWhole(n))
      .map(asRoot),
    explanation: worked(
      ...PYTHAGORAS,
      math`${side} = \sqrt{${b}^2 ${level === 1 ? '+' : '-'} ${a}^2} = \sqrt{${square}}`,
    ),
  };
});

export const pythagorasOutdoors = kind('pythagoras-outdoors', [2, 5], (dice, level) => {
  const [a, b, c] = rightTriangle(dice, level >= 4 ? 26 : 65);
  if (level <= 3) {
    return {
      question: say(
        `Gəmi Xəzərdə ${a} km şimala, sonra ${b} km şərqə üzdü. ${level === 2 ? 'O, başlanğıc nöqtədən hansı məsafədədir?' : 'Düz xətt üzrə getsəydi, yolu nə qədər qısa olardı?'}`,
        `A ship on the Caspian sails ${a} km north, then ${b} km east. ${level === 2 ? 'How far is it from its start?' : 'How much shorter would the straight route be?'}`,
        `Судно прошло по Каспию ${a} км на север, затем ${b} км на восток. ${level === 2 ? 'На каком расстоянии от начальной точки оно находится?' : 'На сколько короче был бы путь по прямой?'}`,
      ),
      ...amount(level === 2 ? c : a + b - c, [level === 2 ? a + b : c, Math.abs(a - b)], UNITS.km),
      explanation: worked(
        ...PYTHAGORAS,
        math`\sqrt{${a}^2 + ${b}^2} = ${c}`,
        ...(level === 3 ? [math`${a} + ${b} - ${c} = ${a + b - c}`] : []),
      ),
    };
  }
  if (level === 4) {
    const low = dice.int(3, 9);
    return {
      question: say(
        `Hündürlükləri ${low} m və ${low + a} m olan iki dirək arasındakı məsafə ${b} metrdir. Onların təpələri arasında tarım çəkilmiş məftilin uzunluğunu tap.`,
        `Two poles, ${low} m and ${low + a} m tall, stand ${b} m apart. How long is a taut wire between their tops?`,
        `Два столба высотой ${low} м и ${low + a} м стоят в ${b} м друг от друга. Какова длина провода, натянутого между их верхушками?`,
      ),
      ...amount(c, [a + b, c + low, b], UNITS.m),
      explanation: worked(
        'Katetlər dirəklər arasındakı məsafə və hündürlüklərin fərqidir',
        'The legs are the distance between the poles and the difference in height',
        'Катеты — это расстояние между столбами и разность их высот',
        math`\sqrt{${b}^2 + ${a}^2} = ${c}`,
      ),
    };
  }
  return {
    question: say(
      `Hündürlüyü ${a + c} m olan dirək küləkdən sındı və təpəsi dibindən ${b} m aralıda yerə dirəndi. Dirək hansı hündürlükdə sınıb?`,
      `A mast ${a + c} m tall snaps in the wind, and its tip swings down to the ground ${b} m from its foot. At what height did it snap?`,
      `Мачта высотой ${a + c} м надломилась от ветра, и её верхушка упёрлась в землю в ${b} м от основания. На какой высоте надлом?`,
    ),
    ...amount(a, [c, (a + c) / 2, a + c - b], UNITS.m),
    explanation: worked(
      `Qalan hissə $x$ olarsa, hipotenuz $${a + c} - x$ olur`,
      `If the stump is $x$, the hypotenuse is $${a + c} - x$`,
      `Если высота надлома $x$, то гипотенуза равна $${a + c} - x$`,
      math`x^2 + ${b}^2 = (${a + c} - x)^2`,
      math`${2 * (a + c)}x = ${2 * a * (a + c)}`,
      `$x = ${a}$`,
    ),
  };
});

export const distanceBetweenPoints = kind('distance-between-points', [3, 5], (dice, level) => {
  const [[a, b, c], [x, y]] = [rightTriangle(dice, 17), signedRolls(dice, 1, 9)];
  const from = `$A${point(x, y)}$`;
  if (level === 5) {
    const to = `$B(${x + a}\\sep y)$`;
    return {
      question: say(
        `${from} və ${to} nöqtələri arasındakı məsafə ${c} olarsa, $y$ ən çoxu neçə ola bilər?`,
        `The distance from ${from} to ${to} is ${c}. What is the greatest possible $y$?`,
        `Расстояние между точками ${from} и ${to} равно ${c}. Найди наибольшее возможное $y$.`,
      ),
      ...among(y + b, [y - b, b, y + c - a, y + c, b - y, y + b + 2, y + b + 1]),
      explanation: worked(
        `Absislərin fərqi ${a} olur. Ordinatların fərqini tap və əlavə et`,
        `The $x$ coordinates differ by ${a}. Find the difference in $y$ and add it`,
        `Абсциссы отличаются на ${a}. Найди разность ординат и прибавь её`,
        math`\sqrt{${c}^2 - ${a}^2} = ${b}`,
        math`${y} + ${b} = ${y + b}`,
      ),
    };
  }
  const to = `$B${point(x + a, y - b)}$`;
  return {
    question: say(
      `${from} və ${to} nöqtələri arasındakı məsafəni tap.`,
      `Find the distance between ${from} and ${to}.`,
      `Найди расстояние между точками ${from} и ${to}.`,
    ),
    ...amount(c, [a + b, Math.abs(a - b)]),
    explanation: worked(
      `Koordinatların fərqləri (${a} və ${b}) katetlərdir`,
      `The coordinates differ by ${a} and ${b}, which are the legs`,
      `Разности координат, ${a} и ${b}, служат катетами`,
      math`\sqrt{${a}^2 + ${b}^2} = ${c}`,
    ),
  };
});
