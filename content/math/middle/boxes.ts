import { say, UNITS } from '../../kit';
import { amount } from './answers';
import { differentRolls, kind, math, worked } from './drafting';

export const rectangle = kind('rectangle', [1, 5], (dice, level) => {
  const b = dice.int(3, 12);
  const a = b + dice.int(2, 12);
  const [area, around] = [a * b, 2 * (a + b)];
  if (level === 1) {
    return {
      question: say(
        `Tərəfləri ${a} sm və ${b} sm olan düzbucaqlının sahəsini tap.`,
        `Find the area of a rectangle with sides ${a} cm and ${b} cm.`,
        `Найди площадь прямоугольника со сторонами ${a} см и ${b} см.`,
      ),
      ...amount(area, [around, a + b, area + a, area - b], UNITS.cm2),
      explanation: worked(
        'Sahə uzunluqla enin hasilidir',
        'Area is length times width',
        'Площадь равна произведению длины и ширины',
        math`${a} \times ${b} = ${area}`,
      ),
    };
  }
  if (level <= 3) {
    return {
      question: say(
        `Düzbucaqlının sahəsi ${area} sm², eni ${b} sm olarsa, perimetrini tap.`,
        `A rectangle has area ${area} cm² and width ${b} cm. Find its perimeter.`,
        `Площадь прямоугольника ${area} см², ширина ${b} см. Найди его периметр.`,
      ),
      ...amount(around, [a + b, a, 4 * a, 2 * a + b], UNITS.cm),
      explanation: worked(
        'Əvvəlcə uzunluğu, sonra perimetri tap',
        'Find the length first, then the perimeter',
        'Найди сначала длину, затем периметр',
        math`${area} \div ${b} = ${a}`,
        math`2 \times (${a} + ${b}) = ${around}`,
      ),
    };
  }
  const told =
    level === 4
      ? say(`eni ${b} sm`, `its width is ${b} cm`, `ширина ${b} см`)
      : say(
          `uzunluğu enindən ${a - b} sm çox`,
          `its length is ${a - b} cm more than its width`,
          `длина на ${a - b} см больше ширины`,
        );
  return {
    question: say(
      `Düzbucaqlının perimetri ${around} sm, ${told.az} olarsa, sahəsini tap.`,
      `A rectangle's perimeter is ${around} cm, and ${told.en}. Find its area.`,
      `Периметр прямоугольника ${around} см, ${told.ru}. Найди его площадь.`,
    ),
    ...amount(area, [(a + b) * b, 2 * area, b * b, a * (b - 1)], UNITS.cm2),
    explanation: worked(
      `Uzunluqla enin cəmi perimetrin yarısıdır: ${a + b} sm. Deməli, tərəflər ${a} sm və ${b} santimetrdir`,
      `Length and width make half the perimeter, ${a + b} cm. So the sides are ${a} cm and ${b} cm`,
      `Длина и ширина вместе дают половину периметра, ${a + b} см. Значит, стороны равны ${a} см и ${b} см`,
      math`${a} \times ${b} = ${area}`,
    ),
  };
});

export const floorTiles = kind('floor-tiles', [4, 5], (dice, level) => {
  const [a, b] = differentRolls(dice, 2, 9);
  const side = dice.pick(level === 4 ? [20, 25, 50] : [30, 40, 60]);
  const [long, wide] = level === 4 ? [(100 * a) / side, (100 * b) / side] : [a + 5, b + 5];
  const [x, y] = [(long * side) / 100, (wide * side) / 100];
  return {
    question: say(
      `Ölçüləri ${x} m və ${y} m olan düzbucaqlı döşəməyə tərəfi ${side} sm olan kvadrat plitələr döşənir. Neçə plitə lazımdır?`,
      `A floor ${x} m by ${y} m is covered with square tiles of side ${side} cm. How many tiles are needed?`,
      `Пол размером ${x} м на ${y} м покрывают квадратной плиткой со стороной ${side} см. Сколько плиток нужно?`,
    ),
    ...amount(long * wide, [2 * (long + wide), long * y, long * (wide + 1), 2 * long * wide]),
    explanation: worked(
      'Hər tərəf boyunca neçə plitə yerləşdiyini tap və vur',
      'Find how many tiles fit along each side, and multiply',
      'Найди, сколько плиток помещается вдоль каждой стороны, и перемножь',
      math`${long * side} \div ${side} = ${long}`,
      math`${wide * side} \div ${side} = ${wide}`,
      math`${long} \times ${wide} = ${long * wide}`,
    ),
  };
});

export const cuboid = kind('cuboid', [1, 5], (dice, level) => {
  const [a, b, c] = differentRolls(dice, 2, 7 + level);
  const [volume, faces] = [a * b * c, 2 * (a * b + b * c + a * c)];
  const surface = math`2 \times (${a * b} + ${b * c} + ${a * c}) = ${faces}`;
  if (level === 3 || level === 5) {
    const asked =
      level === 3
        ? say('Hündürlüyünü', 'height', 'высоту')
        : say('Tam səthinin sahəsini', 'surface area', 'площадь поверхности');
    return {
      question: say(
        `Kuboidin həcmi ${volume} sm³, uzunluğu ${a} sm, eni ${b} santimetrdir. ${asked.az} tap.`,
        `A cuboid has volume ${volume} cm³, length ${a} cm and width ${b} cm. Find its ${asked.en}.`,
        `Объём прямоугольного параллелепипеда ${volume} см³, длина ${a} см, ширина ${b} см. Найди ${asked.ru} параллелепипеда.`,
      ),
      ...(level === 3
        ? amount(c, [b * c, a * c], UNITS.cm)
        : amount(faces, [faces / 2, 6 * a * b, faces - 2 * a * b, faces + 2 * a * b], UNITS.cm2)),
      explanation: worked(
        'Hündürlük həcmin oturacağın sahəsinə nisbətidir',
        'The height is the volume divided by the area of the base',
        'Высота равна объёму, делённому на площадь основания',
        math`${volume} \div ${a * b} = ${c}`,
        ...(level === 5 ? [surface] : []),
      ),
    };
  }
  const asked =
    level === 4
      ? say('tam səthinin sahəsini', 'surface area', 'площадь поверхности')
      : say('həcmini', 'volume', 'объём');
  return {
    question: say(
      `Ölçüləri ${a} sm, ${b} sm və ${c} sm olan kuboidin ${asked.az} tap.`,
      `Find the ${asked.en} of a cuboid with edges ${a} cm, ${b} cm and ${c} cm.`,
      `Найди ${asked.ru} прямоугольного параллелепипеда с рёбрами ${a} см, ${b} см и ${c} см.`,
    ),
    ...(level === 4
      ? amount(faces, [faces / 2, volume, 6 * a * b, 4 * (a + b + c)], UNITS.cm2)
      : amount(volume, [a + b + c, faces, a * b + c, volume + a * b], UNITS.cm3)),
    explanation:
      level === 4
        ? worked(
            'Qarşı üzlər bərabər düzbucaqlılardır, belə üç cüt var',
            'The six faces are three pairs of equal rectangles',
            'Шесть граней — это три пары равных прямоугольников',
            surface,
          )
        : worked(
            'Həcm üç ölçünün hasilidir',
            'Volume is the product of the three edges',
            'Объём равен произведению трёх измерений',
            math`${a} \times ${b} \times ${c} = ${volume}`,
          ),
  };
});

export const aquarium = kind('aquarium', [3, 5], (dice, level) => {
  const [a, b, c] = [dice.int(4, 12), dice.int(2, 6), dice.int(2, 7)];
  const litres = a * b * c;
  const base = say(
    `Akvariumun dibi ölçüləri ${10 * a} sm və ${10 * b} sm olan düzbucaqlıdır.`,
    `An aquarium has a rectangular base ${10 * a} cm by ${10 * b} cm.`,
    `Дно аквариума — прямоугольник ${10 * a} см на ${10 * b} см.`,
  );
  const rule = [
    '1 l = 1 dm³, ona görə desimetrlərlə hesabla',
    '1 L = 1 dm³, so work in decimetres',
    '1 л = 1 дм³, поэтому считай в дециметрах',
  ] as const;
  if (level <= 4) {
    return {
      question: say(
        `${base.az} Suyun dərinliyi ${10 * c} sm olarsa, orada neçə litr su var?`,
        `${base.en} The water is ${10 * c} cm deep. How many litres is that?`,
        `${base.ru} Глубина воды ${10 * c} см. Сколько в нём литров воды?`,
      ),
      ...amount(litres, [10 * litres, 10 * (a + b + c), a * b, litres / 10], UNITS.litre),
      explanation: worked(...rule, math`${a} \times ${b} \times ${c} = ${litres}`),
    };
  }
  return {
    question: say(
      `${base.az} Boş akvariuma ${litres / 2} l su töküldü. Suyun dərinliyini tap.`,
      `${base.en} It is empty, and ${litres / 2} L of water is poured in. How deep is the water?`,
      `${base.ru} В пустой аквариум налили ${litres / 2} л воды. Какова глубина воды?`,
    ),
    ...amount(5 * c, [c / 2, 10 * c, 5 * c + 5, 5 * c - 5], UNITS.cm),
    explanation: worked(
      ...rule,
      math`${litres / 2} \div (${a} \times ${b}) = ${c / 2}`,
      math`${c / 2} \times 10 = ${5 * c}`,
    ),
  };
});
