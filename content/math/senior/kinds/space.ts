import {
  byPythagoras,
  cancelled,
  expressions,
  FIND_SURFACE,
  FIND_VOLUME,
  inCm,
  inUnit,
  math,
  positive,
  rightTriangle,
  say,
  sentences,
  surd,
  template,
  UNITS,
  wholeBox,
  worked,
} from '../writing';

const [area, volume] = [inUnit(UNITS.cm2), inUnit(UNITS.cm3)];
const box = (a: number, b: number, c: number) =>
  say(
    `Düzbucaqlı paralelepipedin ölçüləri ${a} sm, ${b} sm və ${c} sm-dir.`,
    `A cuboid measures ${a} cm by ${b} cm by ${c} cm.`,
    `Измерения прямоугольного параллелепипеда равны ${a} см, ${b} см и ${c} см.`,
  );

const oblique = template('s-oblique-line', [1, 2], (dice, level) => {
  const [h, p, l] = rightTriangle(dice);
  return level === 1
    ? {
        question: say(
          `Nöqtə müstəvidən ${h} sm məsafədədir. Ondan çəkilmiş mailin proyeksiyası ${p} sm-dir. Mailin uzunluğunu tap.`,
          `A point is ${h} cm from a plane. A slanting segment from it to the plane has a projection of ${p} cm. Find the segment's length.`,
          `Точка удалена от плоскости на ${h} см. Проекция проведённой из неё наклонной равна ${p} см. Найди длину наклонной.`,
        ),
        ...positive(l, [h + p, Math.abs(h - p), Math.max(h, p)], inCm),
        explanation: byPythagoras(math`\sqrt{${h}^{2} + ${p}^{2}} = ${l}`),
      }
    : {
        question: say(
          `Nöqtədən müstəviyə çəkilmiş mail ${l} sm, onun proyeksiyası ${p} sm-dir. Nöqtədən müstəviyə qədər məsafəni tap.`,
          `A slanting segment from a point to a plane is ${l} cm long, and its projection is ${p} cm. How far is the point from the plane?`,
          `Наклонная, проведённая из точки к плоскости, равна ${l} см, а её проекция — ${p} см. Найди расстояние от точки до плоскости.`,
        ),
        ...positive(h, [l - p, l + p, p], inCm),
        explanation: byPythagoras(math`\sqrt{${l}^{2} - ${p}^{2}} = ${h}`),
      };
});

const midpointHeight = template('s-midpoint-height', [1, 3], (dice, level) => {
  const a = dice.int(2, 15);
  const b = a + 2 * dice.int(1, 9);
  const crosses = level === 3;
  const [half, gap] = [(a + b) / 2, (b - a) / 2];
  if (level === 2) {
    return {
      question: say(
        `$AB$ parçası müstəvini kəsmir. $A$ ucu müstəvidən ${a} sm, parçanın ortası isə ${half} sm məsafədədir. $B$ ucu müstəvidən hansı məsafədədir?`,
        `The segment $AB$ does not cross a plane. $A$ is ${a} cm from the plane, and the midpoint is ${half} cm from it. How far from the plane is $B$?`,
        `Отрезок $AB$ не пересекает плоскость. Точка $A$ удалена от неё на ${a} см, а середина отрезка — на ${half} см. На каком расстоянии от плоскости точка $B$?`,
      ),
      ...positive(b, [a + half, 2 * half, gap, (a + half) / 2], inCm),
      explanation: worked(
        'Ortanın məsafəsi trapesiyanın orta xəttidir',
        "The midpoint's distance is the midline of a trapezium",
        'Расстояние от середины — средняя линия трапеции',
        math`2 \cdot ${half} - ${a} = ${b}`,
      ),
    };
  }
  return {
    question: say(
      `Müstəvini ${crosses ? 'kəsən' : 'kəsməyən'} parçanın ucları ondan ${a} sm və ${b} sm məsafədədir. Parçanın ortası müstəvidən hansı məsafədədir?`,
      `The ends of a segment that ${crosses ? 'crosses' : 'does not cross'} a plane are ${a} cm and ${b} cm from it. How far from the plane is its midpoint?`,
      `Концы отрезка, ${crosses ? '' : 'не '}пересекающего плоскость, удалены от неё на ${a} см и ${b} см. На каком расстоянии от плоскости его середина?`,
    ),
    ...positive(crosses ? gap : half, [crosses ? half : gap, b - a, a + b], inCm),
    explanation: crosses
      ? worked(
          'Uclar müxtəlif tərəflərdədir, ona görə hündürlüklərdən biri mənfi götürülür',
          'The ends are on opposite sides, so one height counts as negative',
          'Концы лежат по разные стороны, поэтому одну высоту берём со знаком минус',
          math`\frac{${b} - ${a}}{2} = ${gap}`,
        )
      : worked(
          'Axtarılan məsafə trapesiyanın orta xəttidir',
          'The distance is the midline of a trapezium',
          'Искомое расстояние — средняя линия трапеции',
          math`\frac{${a} + ${b}}{2} = ${half}`,
        ),
  };
});

const angleToPlane = template('s-angle-to-plane', [3, 3], (dice) => {
  const [half, [angle, weight]] = [
    dice.int(2, 14),
    dice.pick([
      [30, 3],
      [45, 2],
      [60, 1],
    ] as const),
  ];
  const projection = surd(half * half * weight);
  return {
    question: say(
      `Uzunluğu ${2 * half} olan mail müstəvi ilə ${angle}° bucaq əmələ gətirir. Mailin müstəvi üzərindəki proyeksiyasını tap.`,
      `A segment of length ${2 * half} meets a plane at ${angle}°. Find the length of its projection on the plane.`,
      `Наклонная длиной ${2 * half} образует с плоскостью угол ${angle}°. Найди длину её проекции на плоскость.`,
    ),
    ...expressions(
      projection,
      ...[4 - weight, 1, 2, 3, 4 * weight].map((other) => surd(half * half * other)),
      surd(Math.floor(half / 2) ** 2 * weight),
      `${half - 1}`,
      surd(half),
    ),
    explanation: worked(
      'Proyeksiya bucağa bitişik katetdir',
      'The projection is the leg next to the angle',
      'Проекция — катет, прилежащий к углу',
      math`${2 * half} \cdot \cos ${angle}° = ${projection}`,
    ),
  };
});

const aboveRectangle = template('s-above-rectangle', [4, 4], (dice) => {
  const [a, b, h, d] = wholeBox(dice);
  const givens = `$AB = ${a}$, $AD = ${b}$, $MA = ${h}$`;
  return {
    question: say(
      `$MA$ parçası $ABCD$ düzbucaqlısının müstəvisinə perpendikulyardır. ${givens} olarsa, $MC$ məsafəsini tap.`,
      `$MA$ is perpendicular to the plane of the rectangle $ABCD$. Given ${givens}, find $MC$.`,
      `Отрезок $MA$ перпендикулярен плоскости прямоугольника $ABCD$. Найди $MC$, если ${givens}.`,
    ),
    ...positive(d, [a + b + h, a + h, b + h]),
    explanation: byPythagoras(
      math`AC^{2} = ${a * a} + ${b * b} = ${a * a + b * b}`,
      math`MC = \sqrt{${a * a + b * b} + ${h * h}} = ${d}`,
    ),
  };
});

const twoObliques = template('s-two-obliques', [4, 5], (dice, level) => {
  const [h, p] = [dice.int(2, 12), dice.int(1, 9)];
  const q = p + dice.int(1, 7);
  const [short, long] = [math`${surd(h * h + p * p)}`, math`${surd(h * h + q * q)}`];
  const [az, en, ru] = [
    `Bir nöqtədən müstəviyə uzunluqları ${short} və ${long} olan iki mail çəkilib.`,
    `Two slanting segments of lengths ${short} and ${long} join a point to a plane.`,
    `Из одной точки к плоскости проведены наклонные длиной ${short} и ${long}.`,
  ];
  const same = (...steps: string[]) =>
    worked(
      'Hər iki mail üçün perpendikulyar ortaqdır',
      'Both segments share one perpendicular',
      'У обеих наклонных общий перпендикуляр',
      ...steps,
    );
  return level === 4
    ? {
        question: say(
          `${az} Qısa mailin proyeksiyası ${p} olarsa, uzun mailin proyeksiyasını tap.`,
          `${en} The shorter has a projection of ${p}. Find the projection of the longer.`,
          `${ru} Проекция меньшей равна ${p}. Найди проекцию большей.`,
        ),
        ...positive(q, [h, q + p, q - p]),
        explanation: same(
          math`h^{2} = ${h * h + p * p} - ${p * p} = ${h * h}`,
          math`\sqrt{${h * h + q * q} - ${h * h}} = ${q}`,
        ),
      }
    : {
        question: say(
          `${az} Proyeksiyalarının fərqi ${q - p} olarsa, nöqtədən müstəviyə qədər məsafəni tap.`,
          `${en} Their projections differ by ${q - p}. How far is the point from the plane?`,
          `${ru} Разность их проекций равна ${q - p}. Найди расстояние от точки до плоскости.`,
        ),
        ...positive(h, [p, q, p + q]),
        explanation: same(
          math`${h * h + p * p} - x^{2} = ${h * h + q * q} - (x + ${q - p})^{2}`,
          math`x = ${p}`,
          math`h = \sqrt{${h * h + p * p} - ${p * p}} = ${h}`,
        ),
      };
});

const equidistantPoint = template('s-equidistant-point', [5, 5], (dice) => {
  const [[a, b, c], h] = [rightTriangle(dice, 30), dice.int(2, 12)];
  if (c % 2 === 1 || a > b) return null;
  const square = h * h + (c / 2) ** 2;
  const reach = math`${surd(square)}`;
  return {
    question: say(
      `Düzbucaqlı üçbucağın katetləri ${a} və ${b}, $M$ nöqtəsindən hər təpəyə qədər məsafə isə ${reach} olarsa, bu nöqtədən üçbucağın müstəvisinə qədər məsafəni tap.`,
      `A right triangle has legs ${a} and ${b}. A point $M$ is ${reach} from each vertex. How far is it from the plane of the triangle?`,
      `Катеты прямоугольного треугольника равны ${a} и ${b}. Точка $M$ удалена от каждой его вершины на ${reach}. Найди расстояние от неё до плоскости треугольника.`,
    ),
    ...positive(h, [c / 2, (a + b - c) / 2, 2 * h]),
    explanation: worked(
      'Nöqtənin proyeksiyası xaricə çəkilmiş çevrənin mərkəzi, yəni hipotenuzun ortasıdır',
      'The point lies above the circumcentre, which is the midpoint of the hypotenuse',
      'Точка проецируется в центр описанной окружности, то есть в середину гипотенузы',
      math`R = \frac{${c}}{2} = ${c / 2}`,
      math`h = \sqrt{${square} - ${(c / 2) ** 2}} = ${h}`,
    ),
  };
});

const cuboid = template('s-cuboid', [1, 2], (dice, level) => {
  const [a, b, c, d] =
    level === 1 ? [dice.int(2, 5), dice.int(4, 8), dice.int(6, 12), 0] : wholeBox(dice);
  const half = a * b + b * c + a * c;
  return level === 1
    ? {
        question: sentences(box(a, b, c), FIND_SURFACE),
        ...positive(2 * half, [half, a * b * c, 2 * c * (a + b), 4 * half], area),
        explanation: worked(
          'Qarşı üzlər cüt-cüt bərabərdir',
          'The faces come in three equal pairs',
          'Противоположные грани попарно равны',
          math`2(${a * b} + ${b * c} + ${a * c}) = ${2 * half}`,
        ),
      }
    : {
        question: sentences(
          box(a, b, c),
          say('Diaqonalını tap.', 'Find its space diagonal.', 'Найди его диагональ.'),
        ),
        ...positive(d, [a + b + c, Math.max(a, b, c)], inCm),
        explanation: worked(
          'Diaqonalın kvadratı üç ölçünün kvadratları cəmidir',
          'The square of the diagonal is the sum of the squares of the three edges',
          'Квадрат диагонали равен сумме квадратов трёх измерений',
          math`\sqrt{${a * a} + ${b * b} + ${c * c}} = ${d}`,
        ),
      };
});

const edgesAndFaces = template('s-edges-and-faces', [2, 3], (dice, level) => {
  const n = dice.int(5, 24);
  return level === 2
    ? {
        question: say(
          `Piramidanın ${2 * n} tili var. Onun neçə üzü var?`,
          `A pyramid has ${2 * n} edges. How many faces does it have?`,
          `Число рёбер пирамиды равно ${2 * n}. Сколько у неё граней?`,
        ),
        ...positive(n + 1, [n, n + 2, 2 * n - 1]),
        explanation: worked(
          'Tillərin yarısı oturacağın tərəfləridir. Hər tərəfə bir yan üz düşür, oturacaq da üzdür',
          'Half the edges are sides of the base. Each carries one face, and the base is a face too',
          'Половина рёбер — стороны основания. На каждой стоит боковая грань, и ещё есть основание',
          math`${2 * n} \div 2 + 1 = ${n + 1}`,
        ),
      }
    : {
        question: say(
          `Prizmanın ${n + 2} üzü var. Onun neçə tili var?`,
          `A prism has ${n + 2} faces. How many edges does it have?`,
          `Число граней призмы равно ${n + 2}. Сколько у неё рёбер?`,
        ),
        ...positive(3 * n, [3 * (n + 2), 2 * n, 3 * (n + 1), 2 * (n + 2)]),
        explanation: worked(
          'İki üz oturacaqdır. Hər oturacaqda yan üzlərin sayı qədər til var, yan tillər də o qədərdir',
          'Two faces are bases. Each base has as many edges as there are side faces, and as many again join the bases',
          'Две грани — основания. В каждом столько рёбер, сколько боковых граней, и столько же боковых рёбер',
          math`3 \cdot (${n + 2} - 2) = ${3 * n}`,
        ),
      };
});

const prism = template('s-triangular-prism', [3, 4], (dice, level) => {
  const [[a, b, c], h] = [rightTriangle(dice, 17), dice.int(3, 12)];
  const given = say(
    `Düz prizmanın oturacağı katetləri ${a} sm və ${b} sm olan düzbucaqlı üçbucaq, hündürlüyü ${h} sm-dir.`,
    `The base of a right prism is a right triangle with legs ${a} cm and ${b} cm. The prism is ${h} cm high.`,
    `Основание прямой призмы — прямоугольный треугольник с катетами ${a} см и ${b} см. Высота призмы равна ${h} см.`,
  );
  const [base, side] = [(a * b) / 2, (a + b + c) * h];
  return level === 3
    ? {
        question: sentences(given, FIND_VOLUME),
        ...positive(base * h, [a * b * h, (base * h) / 3, side, (a * b * h) / 3], volume),
        explanation: worked(
          'Oturacağın sahəsini hündürlüyə vururuq',
          'Multiply the base area by the height',
          'Умножаем площадь основания на высоту',
          math`\frac{${a} \cdot ${b}}{2} \cdot ${h} = ${base * h}`,
        ),
      }
    : {
        question: sentences(given, FIND_SURFACE),
        ...positive(
          side + 2 * base,
          [side, side + base, side + 4 * base, (a + b) * h + 2 * base],
          area,
        ),
        explanation: worked(
          `Hipotenuz ${c} sm-dir. Yan səthə iki oturacağı əlavə edirik`,
          `The hypotenuse is ${c} cm. Add the two bases to the side faces`,
          `Гипотенуза равна ${c} см. К боковой поверхности прибавляем два основания`,
          math`${a + b + c} \cdot ${h} + 2 \cdot ${base} = ${side + 2 * base}`,
        ),
      };
});

const pyramid = template('s-square-pyramid', [4, 5], (dice, level) => {
  const [half, h, slant] =
    level === 4 ? rightTriangle(dice, 26) : [dice.int(1, 6), 3 * dice.int(1, 4), 0];
  const [a, edgeSquare] = [2 * half, h * h + 2 * half * half];
  const edge = math`${surd(edgeSquare)}`;
  const base = a * a;
  return level === 4
    ? {
        question: sentences(
          say(
            `Düzgün dördbucaqlı piramidanın oturacağının tərəfi ${a} sm, hündürlüyü ${h} sm-dir.`,
            `A regular square pyramid has base side ${a} cm and height ${h} cm.`,
            `Сторона основания правильной четырёхугольной пирамиды равна ${a} см, а высота — ${h} см.`,
          ),
          FIND_SURFACE,
        ),
        ...positive(
          base + 2 * a * slant,
          [2 * a * slant, base + 2 * a * h, base + 4 * a * slant, 2 * base + 2 * a * slant],
          area,
        ),
        explanation: worked(
          'Apofemi tapıb oturacağa dörd yan üzü əlavə edirik',
          'Find the slant height, then add four faces to the base',
          'Находим апофему и прибавляем к основанию четыре боковые грани',
          math`\sqrt{${h}^{2} + ${half}^{2}} = ${slant}`,
          math`${base} + 4 \cdot \frac{${a} \cdot ${slant}}{2} = ${base + 2 * a * slant}`,
        ),
      }
    : {
        question: sentences(
          say(
            `Düzgün dördbucaqlı piramidanın oturacağının tərəfi ${a} sm, yan tili ${edge} sm-dir.`,
            `A regular square pyramid has base side ${a} cm and lateral edge ${edge} cm.`,
            `Сторона основания правильной четырёхугольной пирамиды равна ${a} см, а боковое ребро — ${edge} см.`,
          ),
          FIND_VOLUME,
        ),
        ...positive(
          (base * h) / 3,
          [base * h, (base * h) / 2, (base * h) / 6, (a * h) / 3],
          volume,
        ),
        explanation: worked(
          'Hündürlük, yan til və oturacağın diaqonalının yarısı düzbucaqlı üçbucaq əmələ gətirir',
          "The height, a lateral edge and half the base's diagonal form a right triangle",
          'Высота, боковое ребро и половина диагонали основания образуют прямоугольный треугольник',
          math`h = \sqrt{${edgeSquare} - ${2 * half * half}} = ${h}`,
          math`V = ${cancelled(base * h, 3)}`,
        ),
      };
});

const fromFaces = template('s-volume-from-faces', [5, 5], (dice) => {
  const [a, b, c] = [dice.int(2, 5), dice.int(3, 8), dice.int(5, 12)];
  if (a >= b || b >= c) return null;
  const [p, q, r] = [a * b, a * c, b * c];
  return {
    question: sentences(
      say(
        `Düzbucaqlı paralelepipedin üç üzünün sahələri ${p} sm², ${q} sm² və ${r} sm²-dir.`,
        `Three faces of a cuboid have areas ${p} cm², ${q} cm² and ${r} cm².`,
        `Площади трёх граней прямоугольного параллелепипеда равны ${p} см², ${q} см² и ${r} см².`,
      ),
      FIND_VOLUME,
    ),
    ...positive(p * c, [p + q + r, 2 * (p + q + r), 2 * p * c, (p * c) / 2], volume),
    explanation: worked(
      'Üç sahənin hasilinə hər til iki dəfə daxil olur',
      'The product of the three areas contains each edge twice',
      'В произведение трёх площадей каждое ребро входит дважды',
      math`V = \sqrt{${p} \cdot ${q} \cdot ${r}} = ${p * c}`,
    ),
  };
});

export const SPACE_KINDS = [
  oblique,
  midpointHeight,
  angleToPlane,
  aboveRectangle,
  twoObliques,
  equidistantPoint,
];
export const POLYHEDRON_KINDS = [cuboid, edgesAndFaces, prism, pyramid, fromFaces];
