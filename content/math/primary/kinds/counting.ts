import { azOrdinal, enOrdinal, formula, ruForm, say, span } from '../../../kit';
import {
  atLevel,
  kind,
  lines,
  repeated,
  scaledKind,
  sceneFor,
  sentences,
  SHAPES,
  threeOf,
  whole,
} from '../drafting';
import { upTo } from '../numbers';
import { children } from '../storyCast';
import { minus, plus } from '../working';

export const countShapes = kind('p-count-shapes', [1, 4], (dice, level) => {
  const [shape, other, third] = threeOf(dice, SHAPES);
  const count = dice.int(2, atLevel(level, [6, 7, 7, 6, 6]));
  const others = span(1, dice.int(1, level + 1)).map(() =>
    level > 2 && dice.chance() ? third : other,
  );
  const row = dice.shuffle([...Array<string>(count).fill(shape), ...others]).join(' ');
  const total = count + others.length;
  if (level === 4) {
    return {
      question: lines(
        say(
          `Neçə fiqur ${shape} deyil?`,
          `How many shapes are not ${shape}?`,
          `Сколько здесь фигур, кроме ${shape}?`,
        ),
        row,
      ),
      ...whole(others.length, [count, total]),
      explanation: sentences(
        say(
          `Bütün fiqurların sayından ${shape} fiqurlarının sayını çıx:`,
          `Count all the shapes, then take away every ${shape}:`,
          `Сосчитай все фигуры и убери все ${shape}:`,
        ),
        `${minus(total, count)}.`,
      ),
    };
  }
  return {
    question: lines(
      say(`Burada neçə ${shape} var?`, `How many ${shape} are there?`, `Сколько здесь ${shape}?`),
      row,
    ),
    ...whole(count, [total]),
    explanation: sentences(
      say(
        `Yalnız ${shape} fiqurlarını say:`,
        `Count only the ${shape} shapes:`,
        `Считай только фигуры ${shape}:`,
      ),
      `${span(1, count).join(', ')}.`,
    ),
  };
});

export const neighbourNumber = scaledKind('p-neighbour-number', [1, 3], (dice, top, level) => {
  const isAfter = dice.chance();
  const drawn = upTo(dice, top - 1);
  // Stepping over a round number is the hard case.
  const unit = top > 1000 ? 100 : 10;
  const start = level === 3 && top > 20 ? Math.ceil(drawn / unit) * unit - Number(isAfter) : drawn;
  const right = start + (isAfter ? 1 : -1);
  return {
    question: isAfter
      ? say(
          `Sayarkən ${start} ədədindən dərhal sonra hansı ədəd gəlir?`,
          `Which number comes just after ${start}?`,
          `Какое число идёт сразу после числа ${start}?`,
        )
      : say(
          `Sayarkən ${start} ədədindən dərhal əvvəl hansı ədəd gəlir?`,
          `Which number comes just before ${start}?`,
          `Какое число стоит прямо перед числом ${start}?`,
        ),
    ...whole(right, [2 * start - right]),
    explanation: isAfter
      ? sentences(
          say(
            'Sonrakı ədəd 1 vahid böyükdür:',
            'The next number is 1 more:',
            'Следующее число на 1 больше:',
          ),
          `${plus(start, 1)}.`,
        )
      : sentences(
          say(
            'Əvvəlki ədəd 1 vahid kiçikdir:',
            'The number before is 1 less:',
            'Предыдущее число на 1 меньше:',
          ),
          `${minus(start, 1)}.`,
        ),
  };
});

export const frogHops = scaledKind('p-frog-hops', [2, 5], (dice, top, level) => {
  const [start, hops] = [dice.int(1, top - 1), dice.int(2, 5)];
  const isForward = dice.chance();
  const sign = isForward ? 1 : -1;
  const end = start + sign * hops;
  if (end < 1 || end > top) return null;
  const way = isForward ? say('irəli', 'forward', 'вперёд') : say('geri', 'back', 'назад');
  const steps = hops === 5 ? 'шагов' : 'шага';
  if (level === 5) {
    return {
      question: say(
        `Qurbağa ədəd oxunda ${hops} addım ${way.az} tullanıb ${end} ədədinə düşdü. O, hansı ədəddən başlamışdı?`,
        `A frog hops ${hops} steps ${way.en} on a number line and lands on ${end}. Where did it start?`,
        `Лягушка прыгнула по числовому лучу на ${hops} ${steps} ${way.ru} и попала на число ${end}. С какого числа она прыгнула?`,
      ),
      ...whole(start, [end + sign * hops]),
      explanation: sentences(
        say('Əks istiqamətdə qayıt:', 'Hop the opposite way:', 'Вернись в обратную сторону:'),
        `${(isForward ? minus : plus)(end, hops)}.`,
      ),
    };
  }
  const path = span(0, hops).map((hop) => start + sign * hop);
  return {
    question: say(
      `Qurbağa ${start} ədədindən ${hops} addım ${way.az} tullanır. O, hansı ədədə düşür?`,
      `A frog on number ${start} hops ${hops} steps ${way.en}. Where does it land?`,
      `Лягушка прыгает с числа ${start} на ${hops} ${steps} ${way.ru}. На какое число она попадёт?`,
    ),
    ...whole(end, [end - sign, start - sign * hops]),
    explanation: sentences(
      say('Addımları bir-bir say:', 'Follow the steps one by one:', 'Пройди по одному шагу:'),
      `${path.join(' → ')}.`,
    ),
  };
});

export const numbersBetween = scaledKind('p-numbers-between', [4, 5], (dice, top, level) => {
  const count = dice.int(2, level === 4 ? 4 : 8);
  const high = upTo(dice, top);
  const low = high - count - 1;
  if (low < 1) return null;
  const inside = span(low + 1, high - 1).join(', ');
  return {
    question: say(
      `Sayarkən ${low} və ${high} ədədlərinin arasında neçə ədəd var?`,
      `When you count, how many numbers come between ${low} and ${high}?`,
      `Сколько чисел стоит при счёте между числами ${low} и ${high}?`,
    ),
    ...whole(count, [count + 1, count + 2]),
    explanation: say(
      `Aradakı ədədlər: ${inside}. Onların sayı: ${count}.`,
      `The numbers between are ${inside}. There are ${count} of them.`,
      `Между ними стоят числа ${inside}. Всего их ${count}.`,
    ),
  };
});

export const queue = kind('p-queue', [3, 5], (dice, level, grade) => {
  const [who] = children(dice);
  const most = grade === 1 ? 7 : 25;
  const [a, b] = [dice.int(2, most), dice.int(2, most)];
  const howMany = say(
    'Sırada neçə uşaq var?',
    'How many children are in the line?',
    'Сколько детей в ряду?',
  );
  if (level === 3) {
    return {
      question: say(
        `${who.az} sırada ${azOrdinal(a + 1)} yerdədir. Ondan qabaqda neçə uşaq var?`,
        `${who.en} is ${enOrdinal(a + 1)} in a line. How many children are ahead?`,
        `${who.ru} стоит в очереди на ${a + 1}-м месте. Сколько детей впереди?`,
      ),
      ...whole(a, [a + 1]),
      explanation: sentences(
        say(
          `${who.az} özü sayılmır:`,
          `Do not count ${who.en}:`,
          `${who.ru} в это число не входит:`,
        ),
        `${minus(a + 1, 1)}.`,
      ),
    };
  }
  if (level === 4) {
    return {
      question: sentences(
        say(
          `Sırada ${who.azGenitive} qabağında ${a}, arxasında ${b} uşaq var.`,
          `${who.en} has ${a} children in front and ${b} behind.`,
          `${who.ru} стоит в ряду. Впереди ${a} ${ruForm(a, 'ребёнок', 'ребёнка', 'детей')}, а позади — ${b}.`,
        ),
        howMany,
      ),
      ...whole(a + b + 1, [a + b]),
      explanation: sentences(
        say(
          `${who.az} özü də sıradadır:`,
          `${who.en} is in the line too:`,
          `${who.ru} тоже стоит в ряду:`,
        ),
        `${plus(a, 1, b)}.`,
      ),
    };
  }
  return {
    question: sentences(
      say(
        `${who.az} sırada əvvəldən ${azOrdinal(a)}, axırdan ${azOrdinal(b)} yerdədir.`,
        `${who.en} is ${enOrdinal(a)} from the front and ${enOrdinal(b)} from the back.`,
        `${who.ru} на ${a}-м месте с начала ряда и на ${b}-м с конца.`,
      ),
      howMany,
    ),
    ...whole(a + b - 1, [a + b, a + b + 1]),
    explanation: sentences(
      say(
        `${who.az} iki dəfə sayılıb, ona görə 1 çıx:`,
        `${who.en} is counted twice, so take away 1:`,
        `Одного ребёнка посчитали дважды, поэтому вычти 1:`,
      ),
      `${formula(`${a} + ${b} - 1 = ${a + b - 1}`)}.`,
    ),
  };
});

export const placeInRow = kind('p-place-in-row', [1, 3], (dice, level) => {
  const row = dice.sample(SHAPES, level === 1 ? 4 : 5);
  const place = dice.int(level === 1 ? 1 : 2, 4);
  const isFromLeft = level === 1 || (level === 2 && dice.chance());
  const inOrder = isFromLeft ? row : [...row].reverse();
  const side = isFromLeft ? say('Soldan', 'left', 'слева') : say('Sağdan', 'right', 'справа');
  const counting = inOrder.slice(0, place).map((shape, done) => `${done + 1} ${shape}`);
  return {
    question: lines(
      say(
        `${side.az} ${azOrdinal(place)} fiqur hansıdır?`,
        `Which shape is ${enOrdinal(place)} from the ${side.en}?`,
        `Какая фигура ${place}-я ${side.ru}?`,
      ),
      row.join(' '),
    ),
    right: inOrder[place - 1] ?? '',
    wrong: row,
    explanation: sentences(
      say(`${side.az} başlayaraq say:`, `Count from the ${side.en}:`, `Начни считать ${side.ru}:`),
      `${counting.join(', ')}.`,
    ),
  };
});

export const compareRows = kind('p-compare-rows', [1, 3], (dice, level) => {
  const more = dice.int(3, atLevel(level, [6, 8, 10, 10, 10]));
  const fewer = dice.int(1, more - 1);
  const [shape, other] = [sceneFor(more, SHAPES), sceneFor(more + 1 + (fewer % 4), SHAPES)];
  return {
    question: lines(
      say(
        'Yuxarı sırada neçə fiqur artıqdır?',
        'How many more shapes are in the top row?',
        'На сколько больше фигур в верхнем ряду?',
      ),
      repeated(shape, more),
      repeated(other, fewer),
    ),
    ...whole(more - fewer, [more, fewer]),
    explanation: sentences(
      say(
        `Yuxarıda ${more}, aşağıda ${fewer} fiqur var:`,
        `The top row has ${more} and the bottom row has ${fewer}:`,
        `Вверху ${more}, а внизу ${fewer}:`,
      ),
      `${minus(more, fewer)}.`,
    ),
  };
});
