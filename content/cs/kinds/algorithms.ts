import { say, span, type Dice } from '../../kit';
import { at, chain, counting, joined, kind, lines, many, SHAPES, trail } from '../drafting';

const add = (amount: number) => ({
  words: say(`${amount} əlavə et`, `add ${amount}`, `прибавь ${amount}`),
  apply: (value: number) => value + amount,
});
const subtract = (amount: number) => ({
  words: say(`${amount} çıx`, `subtract ${amount}`, `вычти ${amount}`),
  apply: (value: number) => value - amount,
});
const multiply = (factor: number) => ({
  words: say(`${factor} dəfə artır`, `multiply by ${factor}`, `умножь на ${factor}`),
  apply: (value: number) => value * factor,
});
type Command = ReturnType<typeof add>;

const run = (start: number, commands: readonly Command[]) =>
  trail(start, commands, (value, { apply }) => apply(value));
const stepByStep = (values: number[]) =>
  say(
    `Addım-addım: ${chain(values)}.`,
    `Step by step: ${chain(values)}.`,
    `По шагам: ${chain(values)}.`,
  );
const startWith = (value: number) =>
  say(`Başlanğıc ədəd: ${value}.`, `Start with ${value}.`, `Начальное число: ${value}.`);
const WHAT_COMES_OUT = say(
  'Hansı ədəd alınar?',
  'What number do you get?',
  'Какое число получится?',
);

function machine(dice: Dice, length: number, grade: number) {
  const command = () =>
    grade > 2 && dice.chance(0.35)
      ? multiply(dice.int(2, 3))
      : dice.pick([add, subtract])(dice.int(1, grade * 2 + 2));
  const commands = many(length, command);
  const values = run(dice.int(1, 5 + grade * 3), commands);
  const fits = values.every((value) => value > 0 && value <= (grade === 1 ? 12 : grade * 25));
  return fits
    ? {
        values,
        steps: joined(
          commands.map(({ words }) => words),
          ',\n',
        ),
      }
    : null;
}

export const numberMachine = kind(
  'number-machine',
  (dice, level, grade) => {
    const drawn = machine(dice, level + (grade > 2 ? 1 : 0), grade);
    return (
      drawn && {
        question: lines(
          joined(
            [
              startWith(at(drawn.values, 0)),
              say('Komandaları icra et:', 'Follow the commands:', 'Выполни команды:'),
            ],
            ' ',
          ),
          drawn.steps,
          WHAT_COMES_OUT,
        ),
        ...counting(at(drawn.values, -1), at(drawn.values, -2)),
        explanation: stepByStep(drawn.values),
      }
    );
  },
  [1, 2, 3, 4],
);

export const machineInput = kind(
  'machine-input',
  (dice, level, grade) => {
    const drawn = machine(dice, level - (grade > 2 ? 1 : 3), grade);
    if (!drawn) return null;
    const [end, back] = [at(drawn.values, -1), chain([...drawn.values].reverse())];
    return {
      question: lines(
        say(
          'Robot komandaları icra etdi:',
          'The robot followed the commands:',
          'Робот выполнил команды:',
        ),
        drawn.steps,
        say(
          `Nəticə: ${end}. O, hansı ədəddən başlamışdı?`,
          `It got ${end}. What number did it start with?`,
          `Получилось ${end}. С какого числа он начал?`,
        ),
      ),
      ...counting(at(drawn.values, 0), at(drawn.values, 1)),
      explanation: say(
        `Sondan başla və hər komandanın əksini et: ${back}.`,
        `Start from the end and undo each command: ${back}.`,
        `Иди с конца и отменяй каждую команду: ${back}.`,
      ),
    };
  },
  [4, 5],
);

export const branchRule = kind('branch-rule', (dice, level, grade) => {
  const limit = dice.int(6, grade * 5);
  const [high, low] = [
    subtract(dice.int(2, 6)),
    level > 2 && grade > 3 ? multiply(2) : add(dice.int(2, 7)),
  ];
  const start = level === 2 && dice.chance() ? limit : limit + dice.signed(1, 5);
  const rounds = Math.max(1, level - 1);
  const values = trail(start, span(1, rounds), (value) =>
    (value > limit ? high : low).apply(value),
  );
  const before = at(values, -2);
  return {
    question: lines(
      say(
        `Qayda: ədəd > ${limit} olarsa, ${high.words.az}, əks halda ${low.words.az}.`,
        `Rule: if the number > ${limit}, ${high.words.en}; otherwise ${low.words.en}.`,
        `Правило: если число > ${limit}, ${high.words.ru}, иначе ${low.words.ru}.`,
      ),
      joined(
        [
          startWith(start),
          rounds === 1
            ? say('Qaydanı bir dəfə tətbiq et.', 'Use the rule once.', 'Примени правило один раз.')
            : say(
                `Qaydanı ${rounds} dəfə ardıcıl tətbiq et.`,
                `Use the rule ${rounds} times in a row.`,
                `Примени правило ${rounds} раза подряд.`,
              ),
          WHAT_COMES_OUT,
        ],
        ' ',
      ),
    ),
    // The other branch is taken at the last step.
    ...counting(at(values, -1), (before > limit ? low : high).apply(before)),
    explanation: joined(
      [
        say(
          `Hər addımdan əvvəl şərti yoxla: ${start} > ${limit} ${start > limit ? 'doğrudur' : 'yanlışdır'}.`,
          `Check the condition before each step: ${start} > ${limit} is ${start > limit}.`,
          `Проверяй условие перед каждым шагом: ${start} > ${limit} — ${start > limit ? 'верно' : 'неверно'}.`,
        ),
        stepByStep(values),
      ],
      ' ',
    ),
  };
});

export const whileRule = kind('while-rule', (dice, level) => {
  const body =
    level < 4
      ? [add(dice.int(2, 3 + level * 2))]
      : [multiply(2), dice.pick([add, subtract])(dice.int(1, 3))];
  const start = dice.int(level < 4 ? 1 : 4, 12);
  const limit = start + dice.int(4, level * level * 4 + 6);
  const values = [start];
  while (at(values, -1) < limit) values.push(at(run(at(values, -1), body), -1));
  if (values.length < 3 || values.length > level + 4) return null;
  const [steps, end, asksRounds] = [
    joined(body.map(({ words }) => words)),
    at(values, -1),
    level === 3 || level === 5,
  ];
  return {
    question: lines(
      startWith(start),
      say(
        `Nə qədər ki ədəd < ${limit}, təkrarla: ${steps.az}.`,
        `While the number < ${limit}, repeat: ${steps.en}.`,
        `Пока число < ${limit}, повторяй: ${steps.ru}.`,
      ),
      asksRounds
        ? say(
            'Dövr neçə dəfə icra olunur?',
            'How many times does the loop run?',
            'Сколько раз выполнится цикл?',
          )
        : WHAT_COMES_OUT,
    ),
    ...(asksRounds ? counting(values.length - 1) : counting(end, at(values, -2), limit)),
    explanation: joined(
      [
        stepByStep(values),
        say(
          `${end} < ${limit} yanlışdır, dövr dayanır. Təkrarların sayı: ${values.length - 1}.`,
          `${end} < ${limit} is false, so the loop stops after ${values.length - 1} rounds.`,
          `${end} < ${limit} неверно, и цикл заканчивается. Число повторов: ${values.length - 1}.`,
        ),
      ],
      ' ',
    ),
  };
});

const twoCommands = (a: Command, b: Command) =>
  lines(
    say(
      'İcraçının iki komandası var:',
      'A machine has two commands:',
      'У исполнителя две команды:',
    ),
    joined(['A', a.words], ': '),
    joined(['B', b.words], ': '),
  );

export const commandProgram = kind('command-program', (dice, level) => {
  const [a, b, start] = [
    add(dice.int(1, 5)),
    multiply(dice.int(2, level > 2 ? 3 : 2)),
    dice.int(1, 7),
  ];
  const program = () => many(level + 1, () => dice.pick(['A', 'B'])).join('');
  const valuesOf = (letters: string) =>
    run(
      start,
      [...letters].map((letter) => (letter === 'A' ? a : b)),
    );
  const right = program();
  const end = at(valuesOf(right), -1);
  if (end > 150 || new Set(right).size < 2) return null;
  return {
    question: lines(
      twoCommands(a, b),
      say(
        `Hansı proqram ${start} ədədindən ${end} alır?`,
        `Which program turns ${start} into ${end}?`,
        `Какая программа превращает ${start} в ${end}?`,
      ),
    ),
    right,
    wrong: [[...right].reverse().join(''), ...many(12, program)].filter(
      (other) => at(valuesOf(other), -1) !== end,
    ),
    explanation: joined([`${right}.`, stepByStep(valuesOf(right))], ' '),
  };
});

export const programCount = kind(
  'program-count',
  (dice, level) => {
    const [step, factor, start] = [level > 3 ? dice.int(1, 2) : 1, dice.int(2, 3), dice.int(1, 5)];
    const end = start * factor + dice.int(level, level * 4 + 2);
    const ways = new Map([[start, 1]]);
    const changes: string[] = [];
    for (const value of span(start + 1, end)) {
      const [byAdding, byMultiplying] = [
        ways.get(value - step) ?? 0,
        ways.get(value / factor) ?? 0,
      ];
      ways.set(value, byAdding + byMultiplying);
      if (byMultiplying) changes.push(`K(${value}) = ${byAdding + byMultiplying}`);
    }
    const total = ways.get(end) ?? 0;
    if (total < 2 || changes.length > 8 || (step > 1 && factor === 2 && end % 2 === 1)) return null;
    const [rule, table] = [
      `K(n) = K(n − ${step}) + K(n/${factor})`,
      [...new Set([`K(${start}) = 1`, ...changes, `K(${end}) = ${total}`])].join(', '),
    ];
    return {
      question: lines(
        twoCommands(add(step), multiply(factor)),
        say(
          `Neçə müxtəlif proqram ${start} ədədindən ${end} alır?`,
          `How many different programs turn ${start} into ${end}?`,
          `Сколько разных программ превращают ${start} в ${end}?`,
        ),
      ),
      ...counting(total),
      explanation: say(
        `K(n) n ədədinə aparan proqramların sayı olsun: ${rule} (ikinci toplanan yalnız n bölünəndə var). ${table}.`,
        `Let K(n) count the programs that reach n: ${rule}, with the second term only when n divides exactly. ${table}.`,
        `Пусть K(n) — число программ, ведущих в n: ${rule} (второе слагаемое есть, только если n делится нацело). ${table}.`,
      ),
    };
  },
  [2, 3, 4, 5],
);

export const stepOrder = kind('step-order', (dice, level) => {
  const order = dice.sample(SHAPES, level < 4 ? 3 : 4);
  const clues = order.slice(1).map((later, place) => {
    const earlier = at(order, place);
    return level % 2 === 1 && level > 1 && dice.chance()
      ? say(
          `${later} fiqurunu ${earlier} fiqurundan sonra çək.`,
          `Draw ${later} after ${earlier}.`,
          `Нарисуй ${later} позже, чем ${earlier}.`,
        )
      : say(
          `${earlier} fiqurunu ${later} fiqurundan əvvəl çək.`,
          `Draw ${earlier} before ${later}.`,
          `Нарисуй ${earlier} раньше, чем ${later}.`,
        );
  });
  const [right, first, last] = [order.join(' '), at(order, 0), at(order, -1)];
  return {
    question: lines(
      ...(level === 1 ? clues : dice.shuffle(clues)),
      say('Hansı ardıcıllıq düzgündür?', 'Which order is right?', 'Какой порядок верный?'),
    ),
    right,
    wrong: many(9, () => dice.shuffle(order).join(' ')),
    explanation: say(
      `${first} hamıdan əvvəl, ${last} isə hamıdan sonra çəkilir: ${right}`,
      `Nothing comes before ${first}, and nothing comes after ${last}: ${right}`,
      `Раньше всех рисуем ${first}, а позже всех ${last}: ${right}`,
    ),
  };
});
