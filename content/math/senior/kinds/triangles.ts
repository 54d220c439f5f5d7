import {
  cancelled,
  exactValue,
  expressions,
  inCm,
  inUnit,
  math,
  positive,
  positiveFraction,
  say,
  sentences,
  surd,
  template,
  UNITS,
  withinOne,
  worked,
  type Triple,
} from '../writing';

const twoSides = (a: number, b: number, angle: number) =>
  say(
    `Üçbucağın iki tərəfi ${a} sm və ${b} sm, onlar arasındakı bucaq ${angle}°-dir.`,
    `Two sides of a triangle are ${a} cm and ${b} cm, and the angle between them is ${angle}°.`,
    `Две стороны треугольника равны ${a} см и ${b} см, а угол между ними равен ${angle}°.`,
  );
const threeSides = (a: number, b: number, c: number) =>
  say(
    `Üçbucağın tərəflərinin uzunluqları verilib: ${a}, ${b} və ${c}.`,
    `A triangle has sides ${a}, ${b} and ${c}.`,
    `Стороны треугольника равны ${a}, ${b} и ${c}.`,
  );
const byCosines = (...steps: string[]) =>
  worked('Kosinuslar teoreminə görə', 'By the cosine rule', 'По теореме косинусов', ...steps);

const areaBySine = template('s-area-by-sine', [1, 2], (dice, level) => {
  const [a, b, angle] = [2 * dice.int(2, 8), dice.int(3, 14), level === 1 ? 30 : 150];
  const area = (a * b) / (level === 1 ? 4 : 2);
  if (!Number.isInteger(area)) return null;
  return {
    question:
      level === 1
        ? sentences(
            twoSides(a, b, angle),
            say('Üçbucağın sahəsini tap.', 'Find its area.', 'Найди площадь треугольника.'),
          )
        : say(
            `Paraleloqramın tərəfləri ${a} sm və ${b} sm, bucaqlarından biri ${angle}°-dir. Sahəsini tap.`,
            `A parallelogram has sides ${a} cm and ${b} cm, and an angle of ${angle}°. Find its area.`,
            `Стороны параллелограмма равны ${a} см и ${b} см, а один из углов равен ${angle}°. Найди его площадь.`,
          ),
    ...positive(area, [2 * area, area / 2, a + b, a * b], inUnit(UNITS.cm2)),
    explanation: worked(
      'Sahə iki tərəf və onlar arasındakı bucağın sinusu ilə tapılır',
      'Use the two sides and the sine of the angle between them',
      'Площадь находим по двум сторонам и синусу угла между ними',
      math`S = ${level === 1 ? '\\frac{1}{2} \\cdot ' : ''}${a} \cdot ${b} \cdot \sin ${angle}° = ${area}`,
    ),
  };
});

const circumradius = template('s-circumradius', [1, 2], (dice, level) => {
  const [r, angle] = [dice.int(2, 25), dice.pick(level === 1 ? [30] : [45, 60, 120, 135, 150])];
  const side = surd(r * r * Math.round(4 * Math.sin((angle * Math.PI) / 180) ** 2));
  return {
    question: say(
      `Üçbucağın ${angle}° bucağının qarşısındakı tərəfi $${side}$ sm-dir. Xaricinə çəkilmiş çevrənin radiusunu tap.`,
      `In a triangle, the side opposite an angle of ${angle}° is $${side}$ cm. Find the radius of the circumscribed circle.`,
      `Сторона треугольника, лежащая против угла ${angle}°, равна $${side}$ см. Найди радиус описанной окружности.`,
    ),
    ...positive(r, [2 * r, r / 2, 4 * r, 3 * r], inCm),
    explanation: worked(
      'Sinuslar teoreminə görə',
      'By the sine rule',
      'По теореме синусов',
      math`2R = \frac{a}{\sin ${angle}°} = ${side} \div ${exactValue('sin', angle)} = ${2 * r}`,
      math`R = ${r}`,
    ),
  };
});

const sineRule = template('s-sine-rule', [3, 3], (dice) => {
  const weights: [number, number][] = [
    [30, 1],
    [45, 2],
    [60, 3],
    [120, 3],
    [135, 2],
  ];
  const [[alpha, p], [beta, q], k] = [dice.pick(weights), dice.pick(weights), dice.int(2, 12)];
  if (alpha === beta || alpha + beta >= 180) return null;
  const [a, b] = [surd(k * k * p), surd(k * k * q)];
  const givens = `${math`\angle A = ${alpha}°`}, ${math`\angle B = ${beta}°`}, ${math`BC = ${a}`}`;
  return {
    question: say(
      `$ABC$ üçbucağında ${givens}. $AC$ tərəfini tap.`,
      `In triangle $ABC$, ${givens}. Find $AC$.`,
      `В треугольнике $ABC$ известно: ${givens}. Найди $AC$.`,
    ),
    ...expressions(
      b,
      ...[
        k * k * (6 - p - q),
        4 * k * k * q,
        k * k * p * q,
        (k - 1) ** 2 * q,
        4 * k * k,
        Math.floor(k / 2) ** 2 * q,
        (k - 1) ** 2 * p,
        (k + 1) ** 2 * q,
      ].map(surd),
    ),
    explanation: worked(
      'Tərəflər qarşıdakı bucaqların sinusları ilə mütənasibdir',
      'Sides are proportional to the sines of the opposite angles',
      'Стороны пропорциональны синусам противолежащих углов',
      math`AC = \frac{${a} \cdot \sin ${beta}°}{\sin ${alpha}°} = ${b}`,
    ),
  };
});

const cosineRule = template('s-cosine-rule', [2, 3], (dice, level) => {
  const [a, b, angle] = [dice.int(2, 9), dice.int(3, 12), level === 2 ? 60 : 120];
  if (a >= b) return null;
  const [squares, cross] = [a * a + b * b, level === 2 ? -a * b : a * b];
  return {
    question: sentences(
      twoSides(a, b, angle),
      say(
        'Üçüncü tərəf neçə santimetrdir?',
        'How many centimetres long is the third side?',
        'Найди третью сторону в сантиметрах.',
      ),
    ),
    ...expressions(
      surd(squares + cross),
      ...[
        squares - cross,
        squares,
        squares + 2 * cross,
        b * b - a * a,
        squares + cross + a * a,
        squares + cross - 2,
        squares + cross + 2 * b,
      ].map(surd),
    ),
    explanation: byCosines(
      math`c^{2} = ${a * a} + ${b * b} - 2 \cdot ${a} \cdot ${b} \cdot \cos ${angle}° = ${squares + cross}`,
      math`c = ${surd(squares + cross)}`,
    ),
  };
});

const largestAngle = template('s-largest-angle', [4, 4], (dice) => {
  const [a, b, c] = [dice.int(2, 8), dice.int(4, 10), dice.int(5, 13)];
  const top = a * a + b * b - c * c;
  if (a > b || b >= c || a + b <= c || top === 0) return null;
  return {
    question: sentences(
      threeSides(a, b, c),
      say(
        'Ən böyük bucağının kosinusunu tap.',
        'Find the cosine of its largest angle.',
        'Найди косинус его наибольшего угла.',
      ),
    ),
    ...withinOne(
      [top, 2 * a * b],
      [
        [-top, 2 * a * b],
        [top, a * b],
        [b * b + c * c - a * a, 2 * b * c],
        [top, 2 * b * c],
      ],
    ),
    explanation: worked(
      'Ən böyük bucaq ən böyük tərəfin qarşısındadır. Kosinuslar teoreminə görə',
      'The largest angle faces the longest side. By the cosine rule',
      'Наибольший угол лежит против наибольшей стороны. По теореме косинусов',
      math`\frac{${a * a} + ${b * b} - ${c * c}}{2 \cdot ${a} \cdot ${b}} = ${cancelled(top, 2 * a * b)}`,
    ),
  };
});

const ships = template('s-two-ships', [4, 4], (dice) => {
  const [u, v, gap, angle] = dice.pick([
    [9, 24, 21, 60],
    [15, 24, 21, 60],
    [10, 16, 14, 60],
    [14, 30, 26, 60],
    [16, 30, 26, 60],
    [12, 32, 28, 60],
    [20, 32, 28, 60],
    [12, 20, 28, 120],
    [15, 25, 35, 120],
    [14, 16, 26, 120],
    [21, 24, 39, 120],
    [10, 32, 38, 120],
  ] as const);
  const hours = dice.int(2, 4);
  return {
    question: say(
      `İki gəmi Bakı limanından eyni anda, aralarında ${angle}° bucaq olan düz yollarla çıxdı. Sürətləri ${u} km/saat və ${v} km/saatdır. ${hours} saatdan sonra aralarındakı məsafə nə qədər olar?`,
      `Two ships leave the port of Baku together on straight courses ${angle}° apart, at ${u} km/h and ${v} km/h. How far apart are they after ${hours} hours?`,
      `Два судна одновременно вышли из Бакинского порта прямыми курсами под углом ${angle}° со скоростями ${u} км/ч и ${v} км/ч. Каким будет расстояние между ними через ${hours} часа?`,
    ),
    ...positive(gap * hours, [(u + v) * hours, (v - u) * hours, gap, v * hours], inUnit(UNITS.km)),
    explanation: byCosines(
      math`d^{2} = ${u * hours}^{2} + ${v * hours}^{2} - 2 \cdot ${u * hours} \cdot ${v * hours} \cdot \cos ${angle}° = ${(gap * hours) ** 2}`,
      math`d = ${gap * hours}`,
    ),
  };
});

const otherDiagonal = template('s-other-diagonal', [5, 5], (dice) => {
  const [a, b, d] = [dice.int(3, 9), dice.int(4, 12), dice.int(4, 16)];
  if (a >= b || d <= b - a || d >= a + b) return null;
  const squares = a * a + b * b;
  const other = 2 * squares - d * d;
  return {
    question: say(
      `Paraleloqramın tərəfləri ${a} və ${b}, diaqonallarından biri isə ${d} olarsa, digər diaqonalı tap.`,
      `A parallelogram has sides ${a} and ${b}, and one diagonal is ${d}. Find the other diagonal.`,
      `Стороны параллелограмма равны ${a} и ${b}, а одна из диагоналей равна ${d}. Найди другую диагональ.`,
    ),
    ...expressions(
      surd(other),
      ...[
        squares,
        Math.abs(squares - d * d),
        2 * squares,
        squares + d * d,
        other - a,
        other + a * b,
        other - 2 * b,
      ]
        .filter((value) => value > 0)
        .map(surd),
    ),
    explanation: worked(
      'Qonşu bucaqların kosinusları əks ədədlərdir, ona görə diaqonalların kvadratları cəmi dörd tərəfin kvadratları cəminə bərabərdir',
      'Neighbouring angles have opposite cosines, so the squares of the diagonals add up to the squares of all four sides',
      'Косинусы соседних углов противоположны, поэтому сумма квадратов диагоналей равна сумме квадратов всех сторон',
      math`d^{2} = 2(${a * a} + ${b * b}) - ${d * d} = ${other}`,
      math`d = ${surd(other)}`,
    ),
  };
});

// prettier-ignore
const WHOLE_AREAS: readonly Triple[] = [
  [13, 14, 15], [4, 13, 15], [9, 10, 17], [7, 15, 20], [10, 17, 21], [11, 13, 20], [13, 20, 21],
  [5, 5, 6], [5, 5, 8], [10, 13, 13], [12, 17, 25], [3, 25, 26], [10, 10, 12], [6, 25, 29],
];

const heron = template('s-heron', [5, 5], (dice) => {
  const [a, b, c] = dice.pick(WHOLE_AREAS);
  const p = (a + b + c) / 2;
  const area = Math.sqrt(p * (p - a) * (p - b) * (p - c));
  const [wanted, rule, top, bottom] = dice.pick([
    [
      say(
        'Daxilinə çəkilmiş çevrənin radiusunu tap.',
        'Find the radius of its inscribed circle.',
        'Найди радиус вписанной окружности.',
      ),
      'r = \\frac{S}{p}',
      area,
      p,
    ],
    [
      say(
        'Ən kiçik hündürlüyünü tap.',
        'Find its shortest altitude.',
        'Найди его наименьшую высоту.',
      ),
      'h = \\frac{2S}{c}',
      2 * area,
      c,
    ],
    [
      say(
        'Xaricinə çəkilmiş çevrənin radiusunu tap.',
        'Find the radius of its circumscribed circle.',
        'Найди радиус описанной окружности.',
      ),
      'R = \\frac{abc}{4S}',
      a * b * c,
      4 * area,
    ],
  ] as const);
  return {
    question: sentences(threeSides(a, b, c), wanted),
    ...positiveFraction(
      [top, bottom],
      [
        [top, 2 * bottom],
        [2 * top, bottom],
        [2 * area, a],
        [c, 2],
      ],
    ),
    explanation: worked(
      'Əvvəlcə Heron düsturu ilə sahəni tapırıq',
      "First find the area by Heron's formula",
      'Сначала находим площадь по формуле Герона',
      math`S = \sqrt{${p} \cdot ${p - a} \cdot ${p - b} \cdot ${p - c}} = ${area}`,
      math`${rule} = ${cancelled(top, bottom)}`,
    ),
  };
});

export const TRIANGLE_KINDS = [
  areaBySine,
  circumradius,
  sineRule,
  cosineRule,
  largestAngle,
  ships,
  otherDiagonal,
  heron,
];
