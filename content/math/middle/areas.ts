import { say, UNITS } from '../../kit';
import { amount } from './answers';
import { differentRolls, kind, math, worked } from './drafting';

export const circumference = kind('circumference', [1, 4], (dice, level) => {
  const size = dice.int(2, 30);
  const length = 6.28 * size;
  const pi = math`(\pi \approx 3.14)`;
  const rule = [
    'Çevrənin uzunluğu $C = \\pi d = 2\\pi r$ düsturu ilə tapılır',
    'The circumference is $C = \\pi d = 2\\pi r$',
    'Длина окружности равна $C = \\pi d = 2\\pi r$',
  ] as const;
  if (level <= 2) {
    const given =
      level === 1 ? say('Diametri', 'diameter', 'диаметром') : say('Radiusu', 'radius', 'радиусом');
    const right = 3.14 * size * level;
    return {
      question: say(
        `${given.az} ${size} sm olan çevrənin uzunluğunu tap ${pi}.`,
        `Find the circumference of a circle of ${given.en} ${size} cm ${pi}.`,
        `Найди длину окружности ${given.ru} ${size} см ${pi}.`,
      ),
      ...amount(right, [right / 2, 2 * right, 3.14 * size * size, right - 3.14], UNITS.cm),
      explanation: worked(
        ...rule,
        math`${level === 2 ? '2 \\times ' : ''}3.14 \times ${size} = ${right}`,
      ),
    };
  }
  const shown = math`${length}`;
  return {
    question: say(
      `Çevrənin uzunluğu ${shown} sm olarsa, radiusunu tap ${pi}.`,
      `A circle's circumference is ${shown} cm. Find its radius ${pi}.`,
      `Длина окружности равна ${shown} см. Найди её радиус ${pi}.`,
    ),
    ...amount(size, [2 * size, size / 2, 4 * size], UNITS.cm),
    explanation: worked(...rule, math`r = ${length} \div 6.28 = ${size}`),
  };
});

export const circleArea = kind('circle-area', [2, 5], (dice, level) => {
  const [inner, outer] = [dice.int(2, 12), dice.int(3, 20)];
  const pi = math`(\pi \approx 3)`;
  const rule = [
    'Dairənin sahəsi $S = \\pi r^2$ düsturu ilə tapılır',
    'The area of a circle is $\\pi r^2$',
    'Площадь круга равна $S = \\pi r^2$',
  ] as const;
  const area = 3 * outer * outer;
  if (level <= 3) {
    const given =
      level === 2
        ? say(`Radiusu ${outer}`, `radius ${outer}`, `радиусом ${outer}`)
        : say(`Diametri ${2 * outer}`, `diameter ${2 * outer}`, `диаметром ${2 * outer}`);
    return {
      question: say(
        `${given.az} sm olan dairənin sahəsini tap ${pi}.`,
        `Find the area of a circle of ${given.en} cm ${pi}.`,
        `Найди площадь круга ${given.ru} см ${pi}.`,
      ),
      ...amount(area, [6 * outer, 4 * area, 2 * area, outer * outer], UNITS.cm2),
      explanation: worked(...rule, `$r = ${outer}$`, math`3 \times ${outer}^2 = ${area}`),
    };
  }
  if (inner >= outer || outer - inner > 6) return null;
  const width = outer - inner;
  const right = area - 3 * inner * inner;
  const told =
    level === 4
      ? say(
          `xarici radiusu ${outer} m`,
          `whose outer radius is ${outer} m`,
          `с внешним радиусом ${outer} м`,
        )
      : say(`eni ${width} m`, `that is ${width} m wide`, `шириной ${width} м`);
  return {
    question: say(
      `Radiusu ${inner} m olan dairəvi fəvvarənin ətrafında ${told.az} olan cığır var. Cığırın sahəsini tap ${pi}.`,
      `A round fountain of radius ${inner} m is ringed by a path ${told.en}. Find the area of the path ${pi}.`,
      `Круглый фонтан радиусом ${inner} м окружён дорожкой ${told.ru}. Найди площадь дорожки ${pi}.`,
    ),
    ...amount(
      right,
      [3 * width * width, area, 6 * inner * width, area + 3 * inner * inner],
      UNITS.m2,
    ),
    explanation: worked(
      'Böyük dairənin sahəsindən kiçik dairənin sahəsini çıx',
      'Take the area of the small circle from that of the large one',
      'Из площади большого круга вычти площадь малого',
      math`3 \times ${outer}^2 - 3 \times ${inner}^2 = ${right}`,
    ),
  };
});

export const triangleArea = kind('triangle-area', [1, 5], (dice, level) => {
  const [base, height] = differentRolls(dice, 3, 10 + 3 * level);
  const area = (base * height) / 2;
  if (!Number.isInteger(area)) return null;
  const rule = [
    'Üçbucağın sahəsi tərəflə ona çəkilmiş hündürlüyün hasilinin yarısıdır',
    'The area of a triangle is half of a side times the height to it',
    'Площадь треугольника равна половине произведения стороны и высоты к ней',
  ] as const;
  if (level <= 2) {
    return {
      question:
        level === 1
          ? say(
              `Üçbucağın oturacağı ${base} sm, hündürlüyü ${height} sm olarsa, sahəsini tap.`,
              `A triangle has base ${base} cm and height ${height} cm. Find its area.`,
              `Основание треугольника ${base} см, высота ${height} см. Найди его площадь.`,
            )
          : say(
              `Düzbucaqlı üçbucağın düz bucağını əmələ gətirən tərəfləri ${base} sm və ${height} sm olarsa, sahəsini tap.`,
              `The sides that form a triangle's right angle are ${base} cm and ${height} cm. Find its area.`,
              `Стороны треугольника, образующие прямой угол, равны ${base} см и ${height} см. Найди его площадь.`,
            ),
      ...amount(area, [2 * area, base + height, area / 2, 2 * (base + height)], UNITS.cm2),
      explanation: worked(...rule, math`${base} \times ${height} \div 2 = ${area}`),
    };
  }
  if (level <= 4) {
    return {
      question: say(
        `Üçbucağın sahəsi ${area} sm², oturacağı ${base} sm olarsa, hündürlüyünü tap.`,
        `A triangle has area ${area} cm² and base ${base} cm. Find its height.`,
        `Площадь треугольника ${area} см², основание ${base} см. Найди его высоту.`,
      ),
      ...amount(height, [height / 2, 2 * height, height / 4], UNITS.cm),
      explanation: worked(...rule, math`2 \times ${area} \div ${base} = ${height}`),
    };
  }
  const other = dice.int(height + 1, 36);
  const right = (base * height) / other;
  if (!Number.isInteger(right) || other === base || right < 2) return null;
  return {
    question: say(
      `Üçbucağın iki tərəfi ${base} sm və ${other} sm, birinci tərəfə çəkilmiş hündürlük ${height} santimetrdir. İkinci tərəfə çəkilmiş hündürlüyü tap.`,
      `Two sides of a triangle are ${base} cm and ${other} cm. The height to the first is ${height} cm. Find the height to the second.`,
      `Две стороны треугольника равны ${base} см и ${other} см. Высота к первой равна ${height} см. Найди высоту ко второй.`,
    ),
    ...amount(right, [right / 2, 2 * right, (other * height) / base], UNITS.cm),
    explanation: worked(
      'Sahə hansı tərəflə hesablanmasından asılı deyil',
      'The area is the same from either side',
      'Площадь не зависит от того, какую сторону взять',
      math`${base} \times ${height} = ${other}h`,
      `$h = ${right}$`,
    ),
  };
});

export const trapezoidArea = kind('trapezoid-area', [2, 5], (dice, level) => {
  const [short, half, tall] = [dice.int(3, 14), dice.int(2, 7), dice.int(3, 12)];
  const [long, middle, height] = [short + 2 * half, short + half, level === 5 ? half : tall];
  const area = middle * height;
  const rule = [
    'Trapesiyanın sahəsi oturacaqların yarımcəmi ilə hündürlüyün hasilidir',
    'The area of a trapezium is the mean of its bases times its height',
    'Площадь трапеции равна произведению полусуммы оснований и высоты',
  ] as const;
  if (level === 4) {
    return {
      question: say(
        `Trapesiyanın sahəsi ${area} sm², hündürlüyü ${height} sm, bir oturacağı ${short} sm olarsa, digər oturacağını tap.`,
        `A trapezium has area ${area} cm², height ${height} cm and one base ${short} cm. Find the other base.`,
        `Площадь трапеции ${area} см², высота ${height} см, одно основание ${short} см. Найди другое основание.`,
      ),
      ...amount(long, [half, middle, 2 * middle], UNITS.cm),
      explanation: worked(...rule, math`2 \times ${area} \div ${height} - ${short} = ${long}`),
    };
  }
  return {
    question:
      level === 5
        ? say(
            `Bərabəryanlı trapesiyanın oturacaqları ${short} sm və ${long} sm, iti bucağı 45° olarsa, sahəsini tap.`,
            `An isosceles trapezium has bases ${short} cm and ${long} cm and a base angle of 45°. Find its area.`,
            `Основания равнобедренной трапеции ${short} см и ${long} см, острый угол 45°. Найди её площадь.`,
          )
        : say(
            `Trapesiyanın oturacaqları ${short} sm və ${long} sm, hündürlüyü ${height} sm olarsa, sahəsini tap.`,
            `A trapezium has bases ${short} cm and ${long} cm and height ${height} cm. Find its area.`,
            `Основания трапеции ${short} см и ${long} см, высота ${height} см. Найди её площадь.`,
          ),
    ...amount(area, [2 * area, long * height, short * height, area / 2], UNITS.cm2),
    explanation:
      level === 5
        ? worked(
            'Bucaq 45° olduqda hündürlük oturacaqların fərqinin yarısına bərabərdir',
            'With an angle of 45°, the height is half the difference of the bases',
            'При угле 45° высота равна полуразности оснований',
            math`h = (${long} - ${short}) \div 2 = ${half}`,
            math`\frac{${short} + ${long}}{2} \times ${height} = ${area}`,
          )
        : worked(...rule, math`\frac{${short} + ${long}}{2} \times ${height} = ${area}`),
  };
});

export const rhombusArea = kind('rhombus-area', [1, 3], (dice, level) => {
  const [a, b] = [2 * dice.int(2, 12), dice.int(3, 19)];
  const area = (a * b) / 2;
  const rule = [
    'Rombun sahəsi diaqonalların hasilinin yarısıdır',
    'The area of a rhombus is half the product of its diagonals',
    'Площадь ромба равна половине произведения диагоналей',
  ] as const;
  if (level === 3) {
    return {
      question: say(
        `Rombun sahəsi ${area} sm², bir diaqonalı ${b} sm olarsa, digər diaqonalını tap.`,
        `A rhombus has area ${area} cm² and one diagonal ${b} cm. Find the other diagonal.`,
        `Площадь ромба ${area} см², одна диагональ ${b} см. Найди другую диагональ.`,
      ),
      ...amount(a, [a / 2, 2 * a, a + 2, a - 2], UNITS.cm),
      explanation: worked(...rule, math`2 \times ${area} \div ${b} = ${a}`),
    };
  }
  return {
    question: say(
      `Diaqonalları ${a} sm və ${b} sm olan rombun sahəsini tap.`,
      `Find the area of a rhombus with diagonals ${a} cm and ${b} cm.`,
      `Найди площадь ромба с диагоналями ${a} см и ${b} см.`,
    ),
    ...amount(area, [2 * area, area / 2, a + b, 2 * (a + b)], UNITS.cm2),
    explanation: worked(...rule, math`${a} \times ${b} \div 2 = ${area}`),
  };
});
