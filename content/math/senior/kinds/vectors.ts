import type { Grade } from '../../../../contract/curriculum';
import {
  anyNumber,
  bracketed,
  cancelled,
  expressions,
  givenFind,
  linear,
  math,
  plus,
  positive,
  rightTriangle,
  say,
  sum,
  template,
  terms,
  tex,
  times,
  tuple,
  wholeBox,
  withinOne,
  worked,
  type Dice,
} from '../writing';

type Vector = readonly number[];

/** Grade 11 works in space, and the grades below it in the plane. */
const isInSpace = (grade: Grade) => grade === 11;
const anyVector = (dice: Dice, grade: Grade, most = 7): Vector =>
  Array.from({ length: isInSpace(grade) ? 3 : 2 }, () => dice.signed(1, most));
const mix = (p: number, a: Vector, q: number, b: Vector): Vector =>
  a.map((value, axis) => p * value + q * (b[axis] ?? 0));
const products = (a: Vector, b: Vector) => a.map((value, axis) => value * (b[axis] ?? 0));
const added = (values: Vector) => terms(values.map((value) => [value, '']));
const named = (name: string, vector: readonly (number | string)[]) =>
  math`\vec{${name}} = ${tuple(...vector)}`;
const point = (name: string, place: Vector) => math`${name}${tuple(...place)}`;
const vectorChoices = (right: Vector, ...wrong: Vector[]) =>
  expressions(tuple(...right), ...wrong.map((vector) => tuple(...vector)));
const lastNegated = (vector: Vector) =>
  vector.map((value, axis) => (axis === vector.length - 1 ? -value : value));

function withWholeLength(dice: Dice, grade: Grade): [Vector, number] {
  const sizes = isInSpace(grade) ? wholeBox(dice) : rightTriangle(dice, 17);
  return [sizes.slice(0, -1).map((size) => size * dice.signed(1, 1)), Math.max(...sizes)];
}

const coordinates = template('s-vector-coordinates', [1, 1], (dice, _, grade) => {
  const [a, b] = [anyVector(dice, grade), anyVector(dice, grade)];
  const [from, to, ab] = [point('A', a), point('B', b), mix(-1, a, 1, b)];
  return {
    question: say(
      tex`${from} və ${to} nöqtələri verilib. $\vec{AB}$ vektorunun koordinatlarını tap.`,
      tex`Given the points ${from} and ${to}, find the coordinates of $\vec{AB}$.`,
      tex`Даны точки ${from} и ${to}. Найди координаты вектора $\vec{AB}$.`,
    ),
    ...vectorChoices(
      ab,
      mix(1, a, -1, b),
      mix(1, a, 1, b),
      lastNegated(ab),
      mix(-1, a, -1, b),
      lastNegated(mix(1, a, -1, b)),
    ),
    explanation: worked(
      'Son nöqtənin koordinatlarından başlanğıcın koordinatlarını çıxırıq',
      'Subtract the coordinates of the start from those of the end',
      'Из координат конца вычитаем координаты начала',
      math`${tuple(...b.map((value, axis) => `${value} - ${bracketed(a[axis] ?? 0)}`))} = ${tuple(...ab)}`,
    ),
  };
});

export const distance = template('s-point-distance', [1, 2], (dice, level, grade) => {
  const [[step, length], a] = [withWholeLength(dice, grade), anyVector(dice, grade)];
  const [from, to] = [point('A', a), point('B', mix(1, a, 1, step))];
  const [place, working] = [
    point('A', step),
    math`\sqrt{${step.map((value) => `${bracketed(value)}^{2}`).join(' + ')}} = \sqrt{${length ** 2}} = ${length}`,
  ];
  return {
    question:
      level === 1
        ? say(
            `${place} nöqtəsindən koordinat başlanğıcına qədər məsafəni tap.`,
            `Find the distance from ${place} to the origin.`,
            `Найди расстояние от точки ${place} до начала координат.`,
          )
        : say(
            `${from} və ${to} nöqtələri arasındakı məsafəni tap.`,
            `Find the distance between ${from} and ${to}.`,
            `Найди расстояние между точками ${from} и ${to}.`,
          ),
    ...positive(length, [sum(step.map(Math.abs)), Math.abs(sum(step)), length ** 2]),
    explanation: worked(
      'Koordinat fərqlərinin kvadratları cəmindən kök alırıq',
      'Take the root of the sum of the squared differences of coordinates',
      'Извлекаем корень из суммы квадратов разностей координат',
      working,
    ),
  };
});

export const midpoint = template('s-segment-midpoint', [2, 3], (dice, level, grade) => {
  const [a, m] = [anyVector(dice, grade), anyVector(dice, grade, 5)];
  const b = mix(2, m, -1, a);
  const [start, middle, end] = [point('A', a), point('M', m), point('B', b)];
  if (level === 2) {
    return {
      question: say(
        `Ucları ${start} və ${end} olan parçanın orta nöqtəsini tap.`,
        `Find the midpoint of the segment with ends ${start} and ${end}.`,
        `Найди середину отрезка с концами ${start} и ${end}.`,
      ),
      ...vectorChoices(
        m,
        mix(1, m, -1, a),
        mix(1, a, 1, b),
        mix(1, a, -1, m),
        lastNegated(m),
        mix(-1, m, 0, m),
      ),
      explanation: worked(
        'Ucların uyğun koordinatlarını toplayıb yarıya bölürük',
        'Add the matching coordinates of the ends and halve them',
        'Складываем соответствующие координаты концов и делим пополам',
        math`\frac{1}{2} \cdot ${tuple(...mix(1, a, 1, b))} = ${tuple(...m)}`,
      ),
    };
  }
  return {
    question: say(
      `${middle} nöqtəsi $AB$ parçasının ortasıdır. ${start} olarsa, $B$ nöqtəsini tap.`,
      `${middle} is the midpoint of the segment $AB$. Given ${start}, find $B$.`,
      `Точка ${middle} — середина отрезка $AB$. Найди точку $B$, если дана точка ${start}.`,
    ),
    ...vectorChoices(
      b,
      mix(1, m, -1, a),
      mix(2, a, -1, m),
      mix(2, m, 1, a),
      mix(-2, m, 1, a),
      mix(1, m, 1, a),
    ),
    explanation: worked(
      'Orta nöqtənin koordinatlarının iki mislindən məlum ucun koordinatlarını çıxırıq',
      'Double the coordinates of the midpoint and subtract those of the known end',
      'Из удвоенных координат середины вычитаем координаты известного конца',
      math`${tuple(...mix(2, m, 0, m))} - ${tuple(...a)} = ${tuple(...b)}`,
    ),
  };
});

const combination = template('s-vector-combination', [2, 3], (dice, level, grade) => {
  const [a, b] = [anyVector(dice, grade, 5), anyVector(dice, grade, 5)];
  const [p, q] = [dice.int(2, 4), level === 2 ? 1 : -dice.int(2, 4)];
  const result = mix(p, a, q, b);
  return {
    question: givenFind([named('a', a), named('b', b)], math`${p}\vec{a}${plus(q, tex`\vec{b}`)}`),
    ...vectorChoices(
      result,
      mix(p, a, -q, b),
      mix(1, a, q, b),
      mix(q, a, p, b),
      lastNegated(result),
      mix(p, a, p * q, b),
    ),
    explanation: worked(
      'Hər vektoru öz əmsalına vurub uyğun koordinatları toplayırıq',
      'Multiply each vector by its coefficient, then add matching coordinates',
      'Умножаем каждый вектор на его коэффициент и складываем соответствующие координаты',
      math`${tuple(...mix(p, a, 0, b))} + ${tuple(...mix(0, a, q, b))} = ${tuple(...result)}`,
    ),
  };
});

const dotProduct = template('s-dot-product', [1, 2], (dice, level, grade) => {
  const [a, b] = [anyVector(dice, grade, 3 * level + 1), anyVector(dice, grade, 3 * level + 1)];
  const [first, second, parts] = [named('a', a), named('b', b), products(a, b)];
  return {
    question: say(
      `${first} və ${second} vektorlarının skalyar hasilini tap.`,
      `Find the dot product of ${first} and ${second}.`,
      `Найди скалярное произведение векторов ${first} и ${second}.`,
    ),
    ...anyNumber(sum(parts), [
      sum(lastNegated(parts)),
      sum(parts.map(Math.abs)),
      sum(a) + sum(b),
      -sum(parts),
    ]),
    explanation: worked(
      'Uyğun koordinatların hasillərini toplayırıq',
      'Add the products of matching coordinates',
      'Складываем произведения соответствующих координат',
      math`${added(parts)} = ${sum(parts)}`,
    ),
  };
});

const unknownCoordinate = template('s-vector-unknown', [3, 4], (dice, level, grade) => {
  const [a, other] = [anyVector(dice, grade, 6), anyVector(dice, grade, 9)];
  const [lead = 1, scale] = [a[0], dice.signed(2, 4)];
  const b = level === 3 ? mix(scale, a, 0, a) : other;
  const known = sum(products(a, b).slice(1));
  const m = level === 3 ? lead * scale : -known / lead;
  if (!Number.isInteger(m) || m === 0) return null;
  const [first, second] = [named('a', a), named('b', ['m', ...b.slice(1)])];
  const [az, en, ru] =
    level === 3
      ? ['kollineardır', 'collinear', 'коллинеарны']
      : ['perpendikulyardır', 'perpendicular', 'перпендикулярны'];
  return {
    question: say(
      `$m$ ədədinin hansı qiymətində ${first} və ${second} vektorları ${az}?`,
      `For what $m$ are ${first} and ${second} ${en}?`,
      `При каком $m$ векторы ${first} и ${second} ${ru}?`,
    ),
    ...anyNumber(m, level === 3 ? [-m, scale, lead + scale, -known / lead] : [-m, known, -known]),
    explanation:
      level === 3
        ? worked(
            'Kollinear vektorların koordinatları mütənasibdir',
            'Collinear vectors have proportional coordinates',
            'Координаты коллинеарных векторов пропорциональны',
            math`\vec{b} = ${scale}\vec{a}`,
            math`m = ${scale} \cdot ${bracketed(lead)} = ${m}`,
          )
        : worked(
            'Perpendikulyar vektorların skalyar hasili sıfırdır',
            'Perpendicular vectors have a dot product of zero',
            'Скалярное произведение перпендикулярных векторов равно нулю',
            math`${linear(lead, known, 'm')} = 0`,
            math`m = ${m}`,
          ),
  };
});

const angleCosine = template('s-vector-cosine', [4, 5], (dice, level, grade) => {
  const [[a, p], [b, q]] = [withWholeLength(dice, grade), withWholeLength(dice, grade)];
  const [dot, corner] = [sum(products(a, b)), anyVector(dice, grade, 4)];
  if (dot === 0 || Math.abs(dot) === p * q || p * q > 100) return null;
  const [first, second] = [named('a', a), named('b', b)];
  const vertices = [
    point('A', corner),
    point('B', mix(1, corner, 1, a)),
    point('C', mix(1, corner, 1, b)),
  ].join(', ');
  return {
    question:
      level === 4
        ? say(
            `${first} və ${second} vektorları arasındakı bucağın kosinusunu tap.`,
            `Find the cosine of the angle between ${first} and ${second}.`,
            `Найди косинус угла между векторами ${first} и ${second}.`,
          )
        : say(
            `Üçbucağın təpələri ${vertices} nöqtələridir. $A$ bucağının kosinusunu tap.`,
            `A triangle has the vertices ${vertices}. Find the cosine of angle $A$.`,
            `Вершины треугольника — точки ${vertices}. Найди косинус угла $A$.`,
          ),
    ...withinOne(
      [dot, p * q],
      [
        [-dot, p * q],
        [sum(lastNegated(products(a, b))), p * q],
        [dot, p + q],
        [dot, 2 * p * q],
      ],
    ),
    explanation: worked(
      'Bucağı əmələ gətirən vektorların skalyar hasilini uzunluqlarının hasilinə bölürük',
      'Divide the dot product of the vectors that form the angle by the product of their lengths',
      'Делим скалярное произведение векторов, образующих угол, на произведение их длин',
      math`${tuple(...a)} \cdot ${tuple(...b)} = ${dot}`,
      math`${p} \cdot ${q} = ${p * q}`,
      math`${cancelled(dot, p * q)}`,
    ),
  };
});

const fourthVertex = template('s-fourth-vertex', [4, 4], (dice, _, grade) => {
  const [a, b, c] = [anyVector(dice, grade), anyVector(dice, grade), anyVector(dice, grade)];
  const [ab, bc] = [mix(-1, a, 1, b), mix(-1, b, 1, c)];
  if (sum(products(ab, bc)) ** 2 === sum(products(ab, ab)) * sum(products(bc, bc))) return null;
  const [vertices, d] = [
    [point('A', a), point('B', b), point('C', c)].join(', '),
    mix(1, a, 1, bc),
  ];
  return {
    question: say(
      `$ABCD$ paraleloqramının üç təpəsi verilib: ${vertices}. $D$ təpəsini tap.`,
      `Three vertices of the parallelogram $ABCD$ are ${vertices}. Find $D$.`,
      `Даны три вершины параллелограмма $ABCD$: ${vertices}. Найди вершину $D$.`,
    ),
    ...vectorChoices(d, mix(1, a, -1, bc), mix(1, c, 1, ab), mix(1, a, 1, c), bc, lastNegated(d)),
    explanation: worked(
      'Paraleloqramın qarşı tərəfləri bərabər vektorlardır',
      'Opposite sides of a parallelogram are equal vectors',
      'Противоположные стороны параллелограмма задают равные векторы',
      math`\vec{AD} = \vec{BC} = ${tuple(...bc)}`,
      math`${tuple(...a)} + ${tuple(...bc)} = ${tuple(...d)}`,
    ),
  };
});

const lengthOfSum = template('s-vector-sum-length', [5, 5], (dice) => {
  const [p, q, k, angle] = [
    dice.int(1, 6),
    dice.int(1, 6),
    dice.signed(1, 2),
    dice.pick([60, 120]),
  ];
  const dot = (p * q) / (angle === 60 ? 2 : -2);
  const squares = p * p + k * k * q * q;
  const [lengths, wanted] = [
    `${math`|\vec{a}| = ${p}`}, ${math`|\vec{b}| = ${q}`}`,
    math`|\vec{a}${plus(k, tex`\vec{b}`)}|^{2}`,
  ];
  return {
    question: say(
      `${lengths}, bu vektorlar arasındakı bucaq isə ${angle}° olarsa, ${wanted} nəyə bərabərdir?`,
      `${lengths}, and the angle between the vectors is ${angle}°. Find ${wanted}.`,
      `${lengths}, а угол между векторами равен ${angle}°. Найди ${wanted}.`,
    ),
    ...positive(squares + 2 * k * dot, [
      squares - 2 * k * dot,
      squares,
      (p + k * q) ** 2,
      squares + k * dot,
    ]),
    explanation: worked(
      'Skalyar hasili tapıb kvadratı açırıq',
      'Find the dot product, then expand the square',
      'Находим скалярное произведение и раскрываем квадрат',
      math`\vec{a} \cdot \vec{b} = ${p} \cdot ${q} \cdot \cos ${angle}° = ${dot}`,
      math`|\vec{a}|^{2}${plus(2 * k, tex`\vec{a} \cdot \vec{b}`)} + ${times(k * k, tex`|\vec{b}|^{2}`)} = ${added([p * p, 2 * k * dot, k * k * q * q])} = ${squares + 2 * k * dot}`,
    ),
  };
});

export const VECTOR_KINDS = [
  coordinates,
  combination,
  dotProduct,
  unknownCoordinate,
  angleCosine,
  fourthVertex,
  lengthOfSum,
];
