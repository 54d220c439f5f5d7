import {
  counted,
  formula,
  listed,
  noun,
  ruForm,
  say,
  span,
  sum,
  UNITS,
  type Dice,
} from '../../../kit';
import { atLevel, kind, lines, scaledKind, sentences, whole } from '../drafting';
import { upTo } from '../numbers';
import { divided, DIVIDED, minus, plus, times, TIMES } from '../working';

const POLYGONS = [
  {
    sides: 3,
    name: noun(
      'üçbucaq',
      ['triangle', 'triangles'],
      ['треугольник', 'треугольника', 'треугольников'],
    ),
  },
  { sides: 4, name: noun('kvadrat', ['square', 'squares'], ['квадрат', 'квадрата', 'квадратов']) },
  {
    sides: 5,
    name: noun(
      'beşbucaqlı',
      ['pentagon', 'pentagons'],
      ['пятиугольник', 'пятиугольника', 'пятиугольников'],
    ),
  },
  {
    sides: 6,
    name: noun(
      'altıbucaqlı',
      ['hexagon', 'hexagons'],
      ['шестиугольник', 'шестиугольника', 'шестиугольников'],
    ),
  },
] as const;
const [TRIANGLE, SQUARE] = POLYGONS;
const { cm, cm2, m, m2 } = UNITS;

export const countCorners = kind('p-count-corners', [1, 3], (dice, level) => {
  const row = span(1, dice.int(2, level + 2))
    .map(() => dice.pick(['●', '▲', '■']))
    .sort();
  if (row.every((shape) => shape === '●')) return null;
  const shown = dice.shuffle(row);
  const corners = shown.map((shape) => ({ '▲': 3, '■': 4 })[shape] ?? 0);
  return {
    question: lines(
      say(
        'Bu fiqurların cəmi neçə küncü var?',
        'How many corners do these shapes have in all?',
        'Сколько всего углов у этих фигур?',
      ),
      shown.join(' '),
    ),
    ...whole(sum(corners), [row.length]),
    explanation: sentences(
      say(
        'Üçbucağın 3, kvadratın 4 küncü var, dairənin küncü yoxdur:',
        'A triangle has 3 corners, a square has 4 and a circle has none:',
        'У треугольника 3 угла, у квадрата 4, у круга углов нет:',
      ),
      `${plus(...corners)}.`,
    ),
  };
});

export const stickShapes = kind('p-stick-shapes', [1, 5], (dice, level, grade) => {
  const [first = TRIANGLE, second = SQUARE] = dice.sample(
    POLYGONS.slice(0, grade === 1 && level < 3 ? 3 : 4),
    2,
  );
  const most = grade === 1 ? 3 : 5;
  const [a, b] = [dice.int(1, level < 3 ? 2 : most), dice.int(1, level === 1 ? 1 : most)];
  const sides = [...Array<number>(a).fill(first.sides), ...Array<number>(b).fill(second.sides)];
  const total = sum(sides);
  if (grade === 1 && total > 20) return null;
  const [some, others] = [counted(a, first.name), counted(b, second.name)];
  const rule = say(
    'Hər tərəf bir çöpdür.',
    'Each side is one stick.',
    'Каждая сторона — одна палочка.',
  );
  if (level < 5) {
    return {
      question: sentences(
        rule,
        say(
          `Ayrı-ayrı ${some.az} və ${others.az} üçün neçə çöp lazımdır?`,
          `How many sticks make ${some.en} and ${others.en}, all separate?`,
          `Сколько палочек нужно, чтобы сложить отдельно ${some.ru} и ${others.ru}?`,
        ),
      ),
      ...whole(total, [first.sides + second.sides]),
      explanation: sentences(
        say(
          'Bütün fiqurların tərəflərini topla:',
          'Add up the sides of all the shapes:',
          'Сложи число сторон всех фигур:',
        ),
        `${plus(...sides)}.`,
      ),
    };
  }
  const rest = b * second.sides;
  return {
    question: sentences(
      rule,
      say(
        `${total} çöpdən ayrı-ayrı ${some.az} düzəltdilər. Qalan çöplərdən neçə ayrı ${second.name.az} alınar?`,
        `From ${total} sticks you make ${some.en}. How many ${second.name.en[1]} can the rest make, if no shapes touch?`,
        `Есть ${total} ${ruForm(total, 'палочка', 'палочки', 'палочек')}. Сначала сложили ${some.ru}. Сколько ${second.name.ru[2]} выйдет из остальных, если фигуры не касаются?`,
      ),
    ),
    ...whole(b, [rest]),
    explanation: say(
      `${minus(total, total - rest)} çöp qalır. Hər ${second.name.az} üçün ${second.sides} çöp lazımdır, deməli, ${others.az} alınır.`,
      `${minus(total, total - rest)} sticks are left. Each ${second.name.en[0]} takes ${second.sides}, so they make ${others.en}.`,
      `Останется палочек: ${minus(total, total - rest)}. На каждый ${second.name.ru[0]} нужно ${second.sides}, выйдет ${others.ru}.`,
    ),
  };
});

export const brokenLine = scaledKind('p-broken-line', [1, 5], (dice, top, level) => {
  const count = atLevel(level, [2, 3, 4, 3, 3]);
  const links = span(1, count)
    .map(() => dice.int(1, Math.floor(top / count)))
    .sort((a, b) => a - b);
  const total = sum(links);
  const [shortest = 1, middle = 1, longest = 1] = links;
  if (level < 4) {
    const shown = listed(links.map((link) => say(`${link} sm`, `${link} cm`, `${link} см`)));
    return {
      question: say(
        `Sınıq xəttin hissələri: ${shown.az}. Xəttin uzunluğunu tap.`,
        `A broken line has parts of ${shown.en}. How long is it?`,
        `Звенья ломаной равны ${shown.ru}. Найди её длину.`,
      ),
      ...whole(total, [total - shortest], { unit: cm }),
      explanation: sentences(
        say('Bütün hissələri topla:', 'Add all the parts:', 'Сложи длины всех звеньев:'),
        `${plus(...links)}.`,
      ),
    };
  }
  if (level === 4) {
    return {
      question: say(
        `Üç hissəli sınıq xəttin uzunluğu ${total} santimetrdir. İki hissəsi: ${shortest} sm və ${longest} sm. Üçüncü hissəni tap.`,
        `A broken line of three parts is ${total} cm long. Two parts are ${shortest} cm and ${longest} cm. How long is the third?`,
        `Длина ломаной из трёх звеньев ${total} см. Два звена равны ${shortest} см и ${longest} см. Найди третье.`,
      ),
      ...whole(middle, [shortest + longest, total - longest], { unit: cm }),
      explanation: sentences(
        say('Məlum hissələri çıx:', 'Take away the parts you know:', 'Вычти известные звенья:'),
        `${minus(total, shortest, longest)}.`,
      ),
    };
  }
  const step = middle - shortest;
  const right = 3 * middle;
  if (step === 0) return null;
  return {
    question: say(
      `Sınıq xəttin üç hissəsi var. Birincisi ${shortest} sm, hər sonrakı isə əvvəlkindən ${step} sm uzundur. Xəttin uzunluğunu tap.`,
      `A broken line has three parts. The first is ${shortest} cm, and each next one is ${step} cm longer. How long is the line?`,
      `В ломаной три звена. Первое — ${shortest} см, а каждое следующее на ${step} см длиннее. Найди длину ломаной.`,
    ),
    ...whole(right, [middle + step, right - step], { unit: cm }),
    explanation: sentences(
      say('Hər hissəni tap və topla:', 'Find each part, then add:', 'Найди каждое звено и сложи:'),
      `${plus(shortest, middle, middle + step)}.`,
    ),
  };
});

const rectangle = (dice: Dice, longest: number): [number, number] => {
  const length = Math.max(3, upTo(dice, longest));
  return [length, dice.int(2, Math.min(length - 1, 12))];
};
const sidesAre = (a: number, b: number) =>
  say(
    `Düzbucaqlının uzunluğu ${a} sm, eni ${b} santimetrdir.`,
    `A rectangle is ${a} cm long and ${b} cm wide.`,
    `Длина прямоугольника ${a} см, а ширина ${b} см.`,
  );
const around = (a: number, b: number) => plus(a, b, a, b);
const FIND_PERIMETER = say(
  'Onun perimetrini tap.',
  'What is its perimeter?',
  'Найди его периметр.',
);
const FIND_AREA = say('Onun sahəsini tap.', 'What is its area?', 'Найди его площадь.');
const ALL_SIDES = say(
  'Perimetr bütün tərəflərin cəmidir:',
  'The perimeter is the sum of all the sides:',
  'Периметр — это сумма длин всех сторон:',
);

export const rectanglePerimeter = scaledKind('p-rectangle-perimeter', [1, 3], (dice, top) => {
  const [a, b] = rectangle(dice, Math.floor(top / 3));
  return {
    question: sentences(sidesAre(a, b), FIND_PERIMETER),
    ...whole(2 * (a + b), [a + b, a * b, 2 * a + b], { unit: cm, step: 2 }),
    explanation: sentences(ALL_SIDES, `${around(a, b)}.`),
  };
});

export const equalSidedPerimeter = kind('p-equal-sided-perimeter', [1, 4], (dice, level, grade) => {
  const { sides, name } = dice.pick(POLYGONS);
  const side = dice.int(2, grade === 2 ? 10 : 8 * level);
  const perimeter = sides * side;
  const shape =
    sides === 4
      ? say('Kvadrat verilib.', 'Take a square.', 'Дан квадрат.')
      : say(
          `Bütün tərəfləri bərabər olan ${name.az} verilib.`,
          `Take a ${name.en[0]} with equal sides.`,
          `Дан ${name.ru[0]} с равными сторонами.`,
        );
  if (level < 3) {
    return {
      question: sentences(
        shape,
        say(`Tərəfi ${side} santimetrdir.`, `One side is ${side} cm.`, `Его сторона ${side} см.`),
        FIND_PERIMETER,
      ),
      ...whole(perimeter, [side + sides], { unit: cm, step: side }),
      explanation: sentences(ALL_SIDES, `${plus(...Array<number>(sides).fill(side))}.`),
    };
  }
  return {
    question: sentences(
      shape,
      say(
        `Perimetri ${perimeter} santimetrdir. Tərəfini tap.`,
        `Its perimeter is ${perimeter} cm. How long is one side?`,
        `Его периметр ${perimeter} см. Найди сторону.`,
      ),
    ),
    ...whole(side, [perimeter / 2, perimeter - sides], { unit: cm }),
    explanation: sentences(
      say(
        'Perimetri tərəflərin sayına böl:',
        'Divide the perimeter by the number of sides:',
        'Раздели периметр на число сторон:',
      ),
      `${divided(perimeter, sides)}.`,
    ),
  };
});

export const widthFromPerimeter = scaledKind('p-width-from-perimeter', [4, 5], (dice, top) => {
  const [a, b] = rectangle(dice, Math.floor(top / 3));
  const perimeter = 2 * (a + b);
  return {
    question: say(
      `Düzbucaqlının perimetri ${perimeter} sm, uzunluğu ${a} santimetrdir. Enini tap.`,
      `A rectangle has a perimeter of ${perimeter} cm and is ${a} cm long. How wide is it?`,
      `Периметр прямоугольника ${perimeter} см, а длина ${a} см. Найди ширину.`,
    ),
    ...whole(b, [2 * b, perimeter - a], { unit: cm }),
    explanation: sentences(
      say(
        'Uzunluqla enin cəmi perimetrin yarısıdır:',
        'Length and width make half of the perimeter:',
        'Длина и ширина вместе — это половина периметра:',
      ),
      `${divided(perimeter, 2)}; ${minus(a + b, a)}.`,
    ),
  };
});

export const gardenFence = scaledKind('p-garden-fence', [3, 5], (dice, top, level) => {
  const [a, b] = rectangle(dice, Math.floor(top / 3));
  const gate = dice.int(1, Math.min(4, a - 1));
  const perimeter = 2 * (a + b);
  const gap = level === 5 ? a : gate;
  const clue =
    level === 5
      ? say(
          'Uzun tərəflərdən biri divardır, ora hasar lazım deyil.',
          'One long side is a wall and needs no fence.',
          'Вдоль одной длинной стороны стоит стена, там забор не нужен.',
        )
      : say(
          `Darvaza üçün ${gate} m boş saxlanılır.`,
          `A gap of ${gate} m is left for a gate.`,
          `Для ворот оставляют ${gate} м.`,
        );
  return {
    question: sentences(
      say(
        `Ölçüləri ${a} m və ${b} m olan düzbucaqlı bağı hasarlayırlar.`,
        `A rectangular garden, ${a} m by ${b} m, is being fenced.`,
        `Прямоугольный сад со сторонами ${a} м и ${b} м обносят забором.`,
      ),
      clue,
      say('Hasarın uzunluğunu tap.', 'How long is the fence?', 'Найди длину забора.'),
    ),
    ...whole(perimeter - gap, [perimeter, a + b, perimeter - b], { unit: m }),
    explanation: sentences(
      say(
        'Perimetrdən hasarsız hissəni çıx:',
        'Take the unfenced part from the perimeter:',
        'Вычти из периметра часть без забора:',
      ),
      `${around(a, b)}; ${minus(perimeter, gap)}.`,
    ),
  };
});

export const rectangleArea = scaledKind('p-rectangle-area', [1, 3], (dice, top, level) => {
  const [a, b] = rectangle(dice, Math.floor(top / 3));
  if (level === 3) {
    return {
      question: say(
        `Düzbucaqlının sahəsi ${a * b} sm², eni ${b} santimetrdir. Uzunluğunu tap.`,
        `A rectangle has an area of ${a * b} cm² and is ${b} cm wide. How long is it?`,
        `Площадь прямоугольника ${a * b} см², а ширина ${b} см. Найди длину.`,
      ),
      ...whole(a, [a * b - b, (a * b) / 2 - b], { unit: cm }),
      explanation: sentences(
        say('Sahəni enə böl:', 'Divide the area by the width:', 'Раздели площадь на ширину:'),
        `${divided(a * b, b)}.`,
      ),
    };
  }
  return {
    question: sentences(sidesAre(a, b), FIND_AREA),
    ...whole(a * b, [2 * (a + b), a + b, a * b + a], { unit: cm2 }),
    explanation: sentences(
      say('Uzunluğu enə vur:', 'Multiply the length by the width:', 'Умножь длину на ширину:'),
      `${times(a, b)}.`,
    ),
  };
});

export const areaFromPerimeter = scaledKind('p-area-from-perimeter', [5, 5], (dice, top) => {
  const [a, b] = rectangle(dice, Math.floor(top / 4));
  const perimeter = 2 * (a + b);
  return {
    question: sentences(
      say(
        `Düzbucaqlının perimetri ${perimeter} sm, eni ${b} santimetrdir.`,
        `A rectangle has a perimeter of ${perimeter} cm and is ${b} cm wide.`,
        `Периметр прямоугольника ${perimeter} см, а ширина ${b} см.`,
      ),
      FIND_AREA,
    ),
    ...whole(a * b, [2 * a * b, (a + b) * b, a], { unit: cm2, step: b }),
    explanation: sentences(
      say('Əvvəlcə uzunluğu tap:', 'First find the length:', 'Сначала найди длину:'),
      `${formula(`${perimeter} ${DIVIDED} 2 - ${b} = ${a}`)}; ${times(a, b)}.`,
    ),
  };
});

export const bareFloor = kind('p-bare-floor', [3, 5], (dice, level) => {
  const [a, b] = [dice.int(6, 10), dice.int(4, 6)];
  const [c, d] = level === 5 ? [a - 2, b - 2] : [dice.int(3, a - 1), dice.int(2, 3)];
  const carpet =
    level === 5
      ? say(
          'Xalça hər divardan 1 m aralıdır.',
          'A carpet lies 1 m from every wall.',
          'Ковёр лежит в 1 м от каждой стены.',
        )
      : say(
          `Ora ölçüləri ${c} m və ${d} m olan xalça sərilib.`,
          `A carpet of ${c} m by ${d} m lies on it.`,
          `На нём лежит ковёр ${c} м на ${d} м.`,
        );
  return {
    question: sentences(
      say(
        `Zalın döşəməsinin ölçüləri: ${a} m və ${b} m.`,
        `A floor is ${a} m by ${b} m.`,
        `Пол в зале — ${a} м на ${b} м.`,
      ),
      carpet,
      say(
        'Döşəmənin açıq qalan sahəsini tap.',
        'What area of the floor is bare?',
        'Какая площадь пола не закрыта?',
      ),
    ),
    ...whole(a * b - c * d, [c * d, a * b, level === 5 ? a + b - 1 : (a - c) * (b - d)], {
      unit: m2,
    }),
    explanation: sentences(
      say(
        `Xalçanın ölçüləri: ${c} m və ${d} m. Onun sahəsini döşəmənin sahəsindən çıx:`,
        `The carpet is ${c} m by ${d} m. Take its area from the floor’s:`,
        `Размеры ковра — ${c} м на ${d} м. Вычти его площадь из площади пола:`,
      ),
      `${formula(`${a} ${TIMES} ${b} - ${c} ${TIMES} ${d} = ${a * b - c * d}`)}.`,
    ),
  };
});

export const cubeBlock = kind('p-cube-block', [2, 4], (dice, level) => {
  const [a, b, layers] = [dice.int(3, 4 + level), dice.int(2, 5), dice.int(2, 2 + level)];
  if (b > a) return null;
  return {
    question: say(
      `Kubiklərdən blok yığılıb: uzununa ${a}, eninə ${b}, hündürlüyünə ${layers} kubik. Blokda neçə kubik var?`,
      `A solid block is ${a} cubes long, ${b} cubes wide and ${layers} cubes high. How many cubes are in it?`,
      `Из кубиков сложили сплошной блок: ${a} в длину, ${b} в ширину и ${layers} в высоту. Сколько в нём кубиков?`,
    ),
    ...whole(a * b * layers, [a + b + layers, a * b], { step: a }),
    explanation: sentences(
      say(
        'Bir qatdakı kubikləri qatların sayına vur:',
        'Multiply the cubes in one layer by the number of layers:',
        'Умножь число кубиков в слое на число слоёв:',
      ),
      `${times(a, b)}; ${times(a * b, layers)}.`,
    ),
  };
});
