import { counted, noun, ruForm, say, sum, type Dice } from '../../kit';
import {
  at,
  chain,
  counting,
  inEachLanguage,
  joined,
  kind,
  lines,
  many,
  SHAPES,
  tally,
  trail,
} from '../drafting';

const CLOCKWISE = ['↑', '→', '↓', '←'];
const CELL = noun('xana', ['cell', 'cells'], ['клетка', 'клетки', 'клеток']);
const TRACK_RULE = say(
  '→ bir xana irəli, ← bir xana geri.',
  '→ is one cell forward, ← is one cell back.',
  '→ на клетку вперёд, ← на клетку назад.',
);
const GRID_RULE = say(
  'Hər ox robotu bir xana aparır.',
  'Each arrow moves the robot one cell.',
  'Каждая стрелка двигает робота на одну клетку.',
);

const trackMoves = (dice: Dice, count: number) => many(count, () => (dice.chance(0.6) ? '→' : '←'));
const walk = (start: number, moves: readonly string[]) =>
  trail(start, moves, (cell, move) => cell + (move === '→' ? 1 : -1));
const standsOn = (cell: number) =>
  say(
    `Robot ${cell} nömrəli xanadadır.`,
    `The robot is on cell ${cell}.`,
    `Робот стоит на клетке ${cell}.`,
  );
const visits = (cells: number[]) =>
  say(
    `Robotun yolu: ${chain(cells)}.`,
    `The robot goes ${chain(cells)}.`,
    `Путь робота: ${chain(cells)}.`,
  );
const WHERE_IT_STOPS = say(
  'O, hansı xanada dayanacaq?',
  'On which cell does it stop?',
  'На какой клетке он остановится?',
);

export const trackWalk = kind(
  'track-walk',
  (dice, level, grade) => {
    const start = dice.int(2, grade === 1 ? 7 : 14);
    const moves = trackMoves(dice, level + Math.min(grade, 3));
    const cells = walk(start, moves);
    if (Math.min(...cells) < 1 || Math.max(...cells) > grade * 10) return null;
    return {
      question: lines(TRACK_RULE, standsOn(start), moves.join(' '), WHERE_IT_STOPS),
      ...counting(at(cells, -1), start + moves.length),
      explanation: visits(cells),
    };
  },
  [1, 2, 3, 4],
);

export const trackStart = kind(
  'track-start',
  (dice, level, grade) => {
    const start = dice.int(2, grade === 1 ? 8 : 15);
    const moves = trackMoves(dice, level + Math.min(grade, 3) - 2);
    const cells = walk(start, moves);
    const end = at(cells, -1);
    if (Math.min(...cells) < 1 || end === start) return null;
    const back = chain([...cells].reverse());
    return {
      question: lines(
        TRACK_RULE,
        moves.join(' '),
        say(
          `Robot ${end} nömrəli xanaya çatdı. O, hansı xanadan başlamışdı?`,
          `The robot stopped on cell ${end}. On which cell did it start?`,
          `Робот пришёл на клетку ${end}. С какой клетки он начал?`,
        ),
      ),
      ...counting(start, 2 * end - start),
      explanation: say(
        `Addımları sondan əvvələ geri al: ${back}.`,
        `Undo the moves, starting from the last: ${back}.`,
        `Отмени шаги, начиная с последнего: ${back}.`,
      ),
    };
  },
  [4, 5],
);

export const trackProgram = kind('track-program', (dice, level) => {
  const start = dice.int(3, 9);
  const program = () => trackMoves(dice, level + 1);
  const right = program();
  const cells = walk(start, right);
  const end = at(cells, -1);
  if (Math.min(...cells) < 1 || end === start) return null;
  return {
    question: lines(
      TRACK_RULE,
      say(
        `Hansı proqram robotu ${start} nömrəli xanadan ${end} nömrəli xanaya aparır?`,
        `Which program takes the robot from cell ${start} to cell ${end}?`,
        `Какая программа ведёт робота с клетки ${start} на клетку ${end}?`,
      ),
    ),
    right: right.join(' '),
    wrong: many(14, program)
      .filter((moves) => at(walk(start, moves), -1) !== end)
      .map((moves) => moves.join(' ')),
    explanation: visits(cells),
  };
});

export const robotTurns = kind('robot-turns', (dice, level) => {
  const start = dice.int(0, 3);
  const turns = many(level, () => dice.pick([1, 3]));
  const facings = trail(start, turns, (facing, turn) => (facing + turn) % 4).map((facing) =>
    at(CLOCKWISE, facing),
  );
  const words = joined(
    turns.map((turn) =>
      turn === 1 ? say('sağa', 'right', 'направо') : say('sola', 'left', 'налево'),
    ),
  );
  const [first, seen] = [at(facings, 0), facings.join(', ')];
  return {
    question: say(
      `Robot bu tərəfə baxır: ${first}\nO, yerində dönür: ${words.az}.\nİndi hara baxır?`,
      `The robot faces this way: ${first}\nIt turns on the spot: ${words.en}.\nWhich way does it face now?`,
      `Робот смотрит сюда: ${first}\nОн поворачивается на месте: ${words.ru}.\nКуда он смотрит теперь?`,
    ),
    right: at(facings, -1),
    wrong: CLOCKWISE,
    explanation: say(
      `Sağa dönmək saat əqrəbi kimi, sola dönmək isə əksinə fırlanmaqdır. Robot növbə ilə belə baxır: ${seen}`,
      `A right turn goes the way a clock hand does, and a left turn the other way. In turn the robot faces: ${seen}`,
      `Направо — это по часовой стрелке, налево — против. Робот по очереди смотрит так: ${seen}`,
    ),
  };
});

const gridMoves = (dice: Dice, count: number) => many(count, () => dice.pick(CLOCKWISE));
const shiftOf = (moves: readonly string[]) =>
  [tally(moves, '→') - tally(moves, '←'), tally(moves, '↑') - tally(moves, '↓')] as const;
const straightTo = (across: number, up: number) => [
  ...many(Math.abs(across), () => (across > 0 ? '→' : '←')),
  ...many(Math.abs(up), () => (up > 0 ? '↑' : '↓')),
];
const whatIsLeft = (moves: string[]) =>
  say(
    `Əks oxlar bir-birini yox edir. Qalır: ${moves.join(' ')}`,
    `Opposite arrows cancel out. What is left: ${moves.join(' ')}`,
    `Противоположные стрелки отменяют друг друга. Остаётся: ${moves.join(' ')}`,
  );

export const gridShortcut = kind(
  'grid-shortcut',
  (dice, level, grade) => {
    const moves = gridMoves(dice, level + Math.min(grade, 4) + 1);
    const shortest = straightTo(...shiftOf(moves));
    if (shortest.length < 2 || shortest.length === moves.length) return null;
    return {
      question: lines(
        GRID_RULE,
        moves.join(' '),
        say(
          'Eyni xanaya ən azı neçə oxla çatmaq olar?',
          'What is the smallest number of arrows that reach the same cell?',
          'Каким наименьшим числом стрелок можно дойти до той же клетки?',
        ),
      ),
      ...counting(shortest.length, moves.length),
      explanation: whatIsLeft(shortest),
    };
  },
  [3, 4, 5],
);

export const gridReturn = kind('grid-return', (dice, level, grade) => {
  const moves = gridMoves(dice, level + Math.min(grade, 3));
  const [across, up] = shiftOf(moves);
  const back = straightTo(-across, -up);
  if (back.length === 0 || back.length > 4) return null;
  const mirrored = [
    straightTo(across, up),
    straightTo(-across, up),
    straightTo(across, -up),
    straightTo(up, across),
    straightTo(-up, -across),
    straightTo(up, -across),
  ];
  const home = back.join(' ');
  return {
    question: lines(
      GRID_RULE,
      moves.join(' '),
      say(
        'Hansı proqram onu başladığı xanaya qaytarır?',
        'Which program brings it back to where it started?',
        'Какая программа вернёт его туда, откуда он начал?',
      ),
    ),
    right: home,
    wrong: mirrored.map((program) => program.join(' ')),
    explanation: lines(
      back.length < moves.length
        ? whatIsLeft(straightTo(across, up))
        : say(
            'Hər oxu əksi ilə əvəz et.',
            'Swap each arrow for its opposite.',
            'Замени каждую стрелку противоположной.',
          ),
      say(`Geri yol: ${home}`, `The way back: ${home}`, `Путь назад: ${home}`),
    ),
  };
});

const repeat = (times: number, body: string) =>
  say(
    `${times} dəfə təkrarla [${body}]`,
    `Repeat ${times} times [${body}]`,
    `Повтори ${times} ${ruForm(times, 'раз', 'раза', 'раз')} [${body}]`,
  );

export const repeatWalk = kind('repeat-walk', (dice, level, grade) => {
  const [start, times] = [dice.int(1, 4 + grade * 2), dice.int(2, grade + 2)];
  const body = trackMoves(dice, level === 1 ? 2 : level + 1);
  const gain = at(walk(0, body), -1);
  if (gain < 1 || Math.min(...walk(start, body)) < 1 || (level > 2 && gain === body.length))
    return null;
  const stops = many(times + 1, (round) => start + gain * round);
  const [each, path] = [counted(gain, CELL), chain(stops)];
  return {
    question: lines(TRACK_RULE, standsOn(start), repeat(times, body.join(' ')), WHERE_IT_STOPS),
    ...counting(at(stops, -1), start + gain, gain * times, start + body.length * times),
    explanation: say(
      `Hər təkrar robotu ${each.az} irəli aparır: ${path}.`,
      `Each repeat takes the robot ${each.en} forward: ${path}.`,
      `Сдвиг вперёд за один повтор — ${each.ru}: ${path}.`,
    ),
  };
});

export const repeatCount = kind('repeat-count', (dice, level, grade) => {
  const shapes = dice.sample(SHAPES, 2);
  const wanted = at(shapes, 0);
  const row = (length: number) => many(length, () => dice.pick(shapes));
  const [times, body, tail] = [
    dice.int(2, grade + 2),
    row(Math.min(level, 3) + 1),
    row(level > 3 ? level - 2 : 0),
  ];
  const [inBody, inTail] = [tally(body, wanted), tally(tail, wanted)];
  if (inBody === 0 || inBody === body.length || (level > 3 && inTail === 0)) return null;
  const parts = [...many(times, () => inBody), ...(inTail ? [inTail] : [])];
  const working = `${parts.join(' + ')} = ${sum(parts)}`;
  const after = tail.join(' ');
  return {
    question: lines(
      say('Robot fiqurlar çəkir.', 'The robot draws shapes.', 'Робот рисует фигуры.'),
      repeat(times, body.join(' ')),
      ...(after
        ? [say(`Sonra çək: ${after}`, `Then draw: ${after}`, `Потом нарисуй: ${after}`)]
        : []),
      say(
        `O, neçə ${wanted} çəkəcək?`,
        `How many ${wanted} does it draw?`,
        `Сколько ${wanted} он нарисует?`,
      ),
    ),
    ...counting(sum(parts), times * body.length, times * (inBody + inTail), inBody + inTail),
    explanation: say(
      `Yalnız mötərizənin içi təkrarlanır. ${wanted} fiqurlarını say: ${working}.`,
      `Only what is in the brackets repeats. Count each ${wanted}: ${working}.`,
      `Повторяется только то, что в скобках. Считаем ${wanted}: ${working}.`,
    ),
  };
});

export const repeatFold = kind('repeat-fold', (dice, level) => {
  const signs = dice.sample(dice.pick([SHAPES, CLOCKWISE]), level > 3 ? 2 : 3);
  const body = many(level < 3 ? 2 : level === 5 ? 4 : 3, () => dice.pick(signs));
  const times = dice.int(2, level === 1 || level === 5 ? 3 : 4);
  if (new Set(body).size < 2) return null;
  const [block, rotated] = [body.join(' '), [...body.slice(1), at(body, 0)].join(' ')];
  const other = times === 2 || dice.chance() ? times + 1 : times - 1;
  return {
    question: lines(
      say(
        'Hansı komanda bu sıranı çəkir?',
        'Which command draws this row?',
        'Какая команда рисует этот ряд?',
      ),
      many(times, () => block).join(' '),
    ),
    right: repeat(times, block),
    wrong: [repeat(other, block), repeat(times, rotated), repeat(other, rotated)],
    explanation: say(
      `Sıranı eyni hissələrə böl: ${many(times, () => block).join(' | ')}. Hissələrin sayı: ${times}.`,
      `Cut the row into equal parts: ${many(times, () => block).join(' | ')}. There are ${times} parts.`,
      `Раздели ряд на одинаковые части: ${many(times, () => block).join(' | ')}. Всего частей: ${times}.`,
    ),
  };
});

export const nestedRepeat = kind(
  'nested-repeat',
  (dice, level) => {
    const [outer, inner, inside, beside] = [
      dice.int(2, level + 2),
      dice.int(2, level + 2),
      dice.int(1, level > 2 ? 3 : 1),
      level > 3 ? dice.int(1, 3) : 0,
    ];
    const stars = (count: number) => many(count, () => '★');
    const innerLoop = repeat(inner, stars(inside).join(' '));
    const program = inEachLanguage(
      (language) =>
        repeat(
          outer,
          [
            '',
            ...(beside ? [`  ${stars(beside).join(' ')}`] : []),
            `  ${innerLoop[language]}`,
            '',
          ].join('\n'),
        )[language],
    );
    const once = beside + inner * inside;
    const [first, second] = [
      `${beside ? `${beside} + ` : ''}${inner} × ${inside} = ${once}`,
      `${outer} × ${once} = ${outer * once}`,
    ];
    return {
      question: lines(
        say(
          'Proqram neçə ★ çəkir?',
          'How many ★ does the program draw?',
          'Сколько ★ нарисует программа?',
        ),
        program,
      ),
      ...counting(
        outer * once,
        (outer + inner) * inside + beside,
        outer * inner * inside + beside,
        outer * inner * (inside + beside),
      ),
      explanation: say(
        `Xarici təkrarın bir gedişində: ${first}. Cəmi: ${second}.`,
        `One round of the outer repeat draws ${first}. In all: ${second}.`,
        `За один проход внешнего повтора: ${first}. Всего: ${second}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);
