import { azOrdinal, enOrdinal, say, span } from '../../kit';
import {
  ascending,
  at,
  chain,
  counting,
  differentNumbers,
  joined,
  kind,
  lines,
  many,
  SHAPES,
  tally,
  trail,
} from '../drafting';

const swapped = <Item>(row: readonly Item[], first: number, second: number) =>
  row.map((item, place) =>
    place === first ? at(row, second) : place === second ? at(row, first) : item,
  );

export const groupCount = kind('group-count', (dice, level, grade) => {
  const shapes = dice.sample(SHAPES, level < 3 ? 3 : 4);
  const row = many(level + Math.min(grade, 3) + 4, () => dice.pick(shapes));
  const [first = '', second = ''] = shapes;
  const [a, b] = [tally(row, first), tally(row, second)];
  if (a < 2 || b === 0) return null;
  const rules = [
    {
      words: say(`yalnız ${first} götürür`, `takes only ${first}`, `берёт только ${first}`),
      right: a,
      working: `${many(a, () => first).join(' ')} → ${a}`,
    },
    {
      words: say(
        `bütün ${first} və bütün ${second} fiqurlarını götürür`,
        `takes every ${first} and every ${second}`,
        `берёт все ${first} и все ${second}`,
      ),
      right: a + b,
      working: `${a} + ${b} = ${a + b}`,
    },
    {
      words: say(
        `${first} olmayan bütün fiqurları götürür`,
        `takes all that are not ${first}`,
        `берёт всё, кроме ${first}`,
      ),
      right: row.length - a,
      working: `${row.length} − ${a} = ${row.length - a}`,
    },
    {
      words: say(
        `nə ${first}, nə də ${second} olan fiqurları götürür`,
        `takes all that are not ${first} and not ${second}`,
        `берёт всё, кроме ${first} и ${second}`,
      ),
      right: row.length - a - b,
      working: `${row.length} − ${a} − ${b} = ${row.length - a - b}`,
    },
  ];
  const { words, right, working } = at(rules, Math.max(0, level - 2));
  if (right === 0) return null;
  return {
    question: lines(
      row.join(' '),
      say(
        `Robot ${words.az}. O, neçə fiqur götürür?`,
        `The robot ${words.en}. How many shapes does it take?`,
        `Робот ${words.ru}. Сколько фигур он возьмёт?`,
      ),
    ),
    ...counting(right, row.length - right),
    explanation:
      level < 4
        ? say(
            `Uyğun fiqurları say: ${working}.`,
            `Count the shapes that fit: ${working}.`,
            `Посчитай подходящие фигуры: ${working}.`,
          )
        : say(
            `Bütün fiqurlardan uyğun olmayanları çıx: ${working}.`,
            `From all the shapes, take away those that do not fit: ${working}.`,
            `Из всех фигур вычти неподходящие: ${working}.`,
          ),
  };
});

export const sortedPlace = kind('sorted-place', (dice, level, grade) => {
  const row = differentNumbers(
    dice,
    Math.max(4, level + 2),
    1,
    grade === 1 ? 10 : Math.min(99, grade * 20),
  );
  const isFalling = level > 3;
  const sorted = isFalling ? ascending(row).reverse() : ascending(row);
  const place = level === 1 ? dice.pick([1, 2, 4]) : dice.int(2, row.length - 1);
  return {
    question: lines(
      isFalling
        ? say(
            'Ədədləri böyükdən kiçiyə düz:',
            'Sort from largest to smallest:',
            'Расставь от большего к меньшему:',
          )
        : say(
            'Ədədləri kiçikdən böyüyə düz:',
            'Sort from smallest to largest:',
            'Расставь от меньшего к большему:',
          ),
      row.join(', '),
      say(
        `${azOrdinal(place)} yerdə hansı ədəd olacaq?`,
        `Which number comes ${enOrdinal(place)}?`,
        `Какое число будет на ${place}-м месте?`,
      ),
    ),
    right: at(sorted, place - 1),
    wrong: [at(row, place - 1), ...row],
    explanation: say(
      `Düzüləndən sonra: ${sorted.join(', ')}.`,
      `Once sorted, the row is ${sorted.join(', ')}.`,
      `После сортировки: ${sorted.join(', ')}.`,
    ),
  };
});

export const swapCards = kind('swap-cards', (dice, level) => {
  const row = dice.sample(SHAPES, level < 2 ? 3 : level < 5 ? 4 : 5);
  const swaps = many(Math.ceil(level / 2), () =>
    ascending(differentNumbers(dice, 2, 0, row.length - 1)),
  );
  if (new Set(swaps.map(String)).size < swaps.length) return null;
  const rows = trail(row, swaps, (now, [a = 0, b = 0]) => swapped(now, a, b)).map((now) =>
    now.join(' '),
  );
  const commands = swaps.map(([a = 0, b = 0]) =>
    say(
      `${azOrdinal(a + 1)} və ${azOrdinal(b + 1)} fiqurun yerini dəyiş.`,
      `Swap the ${enOrdinal(a + 1)} and ${enOrdinal(b + 1)} shapes.`,
      `Поменяй местами ${a + 1}-ю и ${b + 1}-ю фигуры.`,
    ),
  );
  return {
    question: lines(
      at(rows, 0),
      ...commands,
      say('Hansı sıra alınar?', 'Which row do you get?', 'Какой ряд получится?'),
    ),
    right: at(rows, -1),
    wrong: [at(rows, -2), ...many(6, () => dice.shuffle(row).join(' '))],
    explanation: lines(
      say(
        'Hər yerdəyişmədən sonra sıra belə olur:',
        'After each swap the row is:',
        'Ряд после каждого обмена:',
      ),
      ...rows.slice(1),
    ),
  };
});

export const bubblePass = kind('bubble-pass', (dice, level) => {
  const row = differentNumbers(dice, Math.min(level + 3, 6), 1, 9);
  const pass = (start: number[]) =>
    trail(start, span(1, row.length - 1), (now, place) =>
      at(now, place - 1) > at(now, place) ? swapped(now, place - 1, place) : now,
    ).map((now) => now.join(' '));
  const passes = [pass(row)];
  const again = () => pass(at(at(passes, -1), -1).split(' ').map(Number));
  if (level > 3) passes.push(again());
  const steps = [...new Set(passes.flat())];
  const [right, sorted] = [at(steps, -1), ascending(row).join(' ')];
  if (steps.length < 3 || right === sorted) return null;
  const count =
    level > 3
      ? say('iki', 'two passes', 'двух проходов')
      : say('bir', 'one pass', 'одного прохода');
  return {
    question: lines(
      say(
        `Bir keçiddə qonşu ədədlər soldan sağa müqayisə olunur: soldakı böyükdürsə, yerləri dəyişir. Sıra ${count.az} keçiddən sonra necə olar?`,
        `A pass compares neighbours from left to right and swaps them if the left one is larger. What is the row after ${count.en}?`,
        `За проход соседние числа сравнивают слева направо и меняют местами, если левое больше. Каким будет ряд после ${count.ru}?`,
      ),
      row.join(' '),
    ),
    right,
    wrong: [at(steps, -2), at(again(), -1), sorted, ...steps.slice(1), at(again(), 2)],
    explanation: lines(
      say('Hər yerdəyişmədən sonra:', 'After each swap:', 'После каждого обмена:'),
      ...steps.slice(1),
    ),
  };
});

export const neighbourSwaps = kind(
  'neighbour-swaps',
  (dice, level) => {
    const row = differentNumbers(dice, level + 1, 1, 9);
    const behind = row
      .map((value, place) => row.slice(place).filter((later) => later < value).length)
      .slice(0, -1);
    const total = behind.reduce((a, b) => a + b);
    if (total < 2) return null;
    const working = `${behind.join(' + ')} = ${total}`;
    return {
      question: lines(
        row.join(' '),
        say(
          'Yalnız qonşuların yerini dəyişmək olar. Artan sıra üçün ən azı neçə yerdəyişmə lazımdır?',
          'Only neighbours may be swapped. What is the smallest number of swaps that sort the row from smallest to largest?',
          'Менять местами можно только соседей. Какое наименьшее число обменов расставит числа по возрастанию?',
        ),
      ),
      ...counting(total),
      explanation: say(
        `Hər ədəd sağındakı hər kiçik ədədlə bir dəfə yer dəyişməlidir: ${working}.`,
        `Each number must pass every smaller number on its right once: ${working}.`,
        `Каждое число должно один раз обменяться с каждым меньшим числом справа: ${working}.`,
      ),
    };
  },
  [3, 4, 5],
);

export const binarySearch = kind('binary-search', (dice, level) => {
  const top = 2 ** (level + 2) - 1;
  const secret = dice.int(1, top);
  const guesses = [(top + 1) / 2];
  for (let step = (top + 1) / 4; at(guesses, -1) !== secret; step /= 2)
    guesses.push(at(guesses, -1) + (secret > at(guesses, -1) ? step : -step));
  if (guesses.length < 2 || (guesses.length > level + 1 && dice.chance(0.6))) return null;
  return {
    question: say(
      `Gizli ədəd ən azı 1, ən çoxu ${top} ola bilər. Robot həmişə qalan aralığın ortasındakı ədədi deyir və «böyükdür», «kiçikdir» və ya «tapdın» cavabını alır. Gizli ədəd ${secret} olarsa, robot onu neçənci cəhddə deyəcək?`,
      `A secret number is from 1 to ${top}. The robot always names the middle of the range that is left, and hears "higher", "lower" or "yes". On which guess does it name ${secret}?`,
      `Загадано число от 1 до ${top}. Робот всегда называет середину оставшегося промежутка и слышит «больше», «меньше» или «да». С какой попытки он назовёт ${secret}?`,
    ),
    ...counting(guesses.length),
    explanation: say(
      `Hər cəhd aralığı yarıya bölür: ${chain(guesses)}. Cəhdlərin sayı: ${guesses.length}.`,
      `Each guess halves the range: ${chain(guesses)}. That is ${guesses.length} guesses.`,
      `Каждая попытка делит промежуток пополам: ${chain(guesses)}. Всего попыток: ${guesses.length}.`,
    ),
  };
});

export const stackAndQueue = kind('stack-and-queue', (dice, level) => {
  const isStack = dice.chance();
  const values = differentNumbers(dice, Math.min(level + 3, 7), 1, 9);
  const steps = values.flatMap((value, place) =>
    place > 0 && dice.chance(0.45) ? [value, 0] : [value],
  );
  const states = trail<number[], number>([], steps, (held, step) =>
    step ? [...held, step] : isStack ? held.slice(0, -1) : held.slice(1),
  );
  const left = at(states, -1);
  if (left.length < 2 || tally(steps, 0) < Math.ceil(level / 2) || (isStack && at(steps, -1) !== 0))
    return null;
  const right = at(left, isStack ? -1 : 0);
  const commands = joined(
    steps.map((step) =>
      step ? say(`qoy ${step}`, `put ${step}`, `положи ${step}`) : say('götür', 'take', 'возьми'),
    ),
  );
  const history = chain(states.slice(1).map((held) => `[${held.join(' ')}]`));
  return {
    question: lines(
      isStack
        ? say(
            'Stekdən ən son qoyulan ədəd götürülür. Stek əvvəlcə boşdur.',
            'A stack gives back the newest number first. It starts empty.',
            'Из стека берут число, положенное последним. Сначала он пуст.',
          )
        : say(
            'Növbədən ən əvvəl qoyulan ədəd götürülür. Növbə əvvəlcə boşdur.',
            'A queue gives back the oldest number first. It starts empty.',
            'Из очереди берут число, положенное раньше всех. Сначала она пуста.',
          ),
      commands,
      say(
        'Bundan sonra hansı ədəd götürüləcək?',
        'Which number will be taken next?',
        'Какое число возьмут следующим?',
      ),
    ),
    right,
    wrong: [at(left, isStack ? 0 : -1), ...values],
    explanation: say(
      `${history}. Növbəti götürülən: ${right}.`,
      `${history}. The next one out is ${right}.`,
      `${history}. Следующим возьмут ${right}.`,
    ),
  };
});
