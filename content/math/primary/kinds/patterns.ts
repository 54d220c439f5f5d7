import { azOrdinal, enOrdinal, formula, listed, say, span } from '../../../kit';
import { atLevel, kind, lines, scaledKind, sentences, SHAPES, whole } from '../drafting';
import { addends } from '../numbers';
import { divided, minus, plus, times } from '../working';

export const shapePattern = kind('p-shape-pattern', [1, 5], (dice, level) => {
  const shapes = dice.shuffle(SHAPES);
  const design = dice.pick(
    atLevel(level, [
      ['01'],
      ['001', '011', '012'],
      ['012', '0011', '0012'],
      ['0102', '0112', '0121'],
      ['012', '001', '0123'],
    ]),
  );
  const unit = [...design].map((place) => shapes[Number(place)] ?? '');
  const at = (place: number) => unit[(place - 1) % unit.length] ?? '';
  const shown = 2 * unit.length + (level === 5 ? 0 : dice.int(0, 2));
  const asked = shown + (level === 5 ? dice.int(2, 5) : 1);
  const question =
    level === 5
      ? say(
          `Naxış davam edir. ${azOrdinal(asked)} fiqur hansı olacaq?`,
          `The pattern goes on. Which shape will be ${enOrdinal(asked)}?`,
          `Узор продолжается. Какая фигура будет ${asked}-й?`,
        )
      : say('Növbəti fiqur hansıdır?', 'Which shape comes next?', 'Какая фигура следующая?');
  const [part, rest] = [
    unit.join(' '),
    span(shown + 1, asked)
      .map(at)
      .join(' '),
  ];
  return {
    question: lines(question, `${span(1, shown).map(at).join(' ')} …`),
    right: at(asked),
    wrong: shapes,
    explanation: say(
      `Bu hissə təkrarlanır: ${part}. Davamı: ${rest}.`,
      `This part repeats: ${part}. It goes on with ${rest}.`,
      `Повторяется часть ${part}. Продолжение: ${rest}.`,
    ),
  };
});

const MISSING = say('Hansı ədəd buraxılıb?', 'Which number is missing?', 'Какое число пропущено?');
const withGap = (row: number[], gap: number) =>
  lines(MISSING, row.map((value, place) => (place === gap ? '□' : value)).join(', '));

function stepsFor(top: number): number[] {
  if (top <= 10) return [1];
  if (top <= 20) return [1, 2, 3];
  if (top <= 100) return [2, 3, 4, 5, 10];
  return top <= 1000 ? [5, 10, 20, 25, 50] : [50, 100, 200, 250];
}

export const numberRow = scaledKind('p-number-row', [1, 4], (dice, top, level) => {
  const step = dice.pick(stepsFor(top).filter((size) => size * 5 <= top));
  const length = top <= 20 ? 4 : 5;
  const start = dice.int(0, top - step * (length - 1));
  const isRising = level === 1 || dice.chance(0.4);
  const rising = span(0, length - 1).map((place) => start + place * step);
  const row = isRising ? rising : rising.reverse();
  const gap = dice.int(level === 4 ? 0 : 1, length - 1);
  const right = row[gap] ?? 0;
  const all = row.join(', ');
  return {
    question: withGap(row, gap),
    ...whole(right, [right - step + 1, right + step, right + step - 1, right - step]),
    explanation: isRising
      ? say(
          `Ədədlər hər dəfə ${step} vahid artır: ${all}.`,
          `The numbers go up by ${step}: ${all}.`,
          `Числа каждый раз увеличиваются на ${step}: ${all}.`,
        )
      : say(
          `Ədədlər hər dəfə ${step} vahid azalır: ${all}.`,
          `The numbers go down by ${step}: ${all}.`,
          `Числа каждый раз уменьшаются на ${step}: ${all}.`,
        ),
  };
});

export const changingSteps = scaledKind('p-changing-steps', [5, 5], (dice, top) => {
  const most = top <= 20 ? 3 : 9;
  const [a, b] = [dice.int(1, most), dice.signed(1, most)];
  const isGrowing = b > 0 && top > 20 && dice.chance();
  const steps = span(0, 5).map((place) => (isGrowing ? a + place * b : ([a, b][place % 2] ?? 0)));
  const row = [dice.int(1, Math.ceil(top / 2))];
  for (const step of steps) row.push((row.at(-1) ?? 0) + step);
  const [before = 0, right = 0] = row.slice(-2);
  if (Math.abs(b) === a || Math.min(...row) < 1 || right > top) return null;
  const signed = steps.map((step) => (step > 0 ? `+${step}` : step)).join(', ');
  return {
    question: lines(
      say(
        'Qaydanı tap. Növbəti ədəd hansıdır?',
        'Find the rule. Which number comes next?',
        'Найди правило. Какое число следующее?',
      ),
      `${row.slice(0, -1).join(', ')}, …`,
    ),
    ...whole(right, [before + (steps[4] ?? 0)], { step: 1 }),
    explanation: sentences(
      say('Addımlara bax:', 'Look at the steps:', 'Посмотри на шаги:'),
      `${signed}. ${(right > before ? plus : minus)(before, Math.abs(right - before))}.`,
    ),
  };
});

export const numberMachine = kind('p-number-machine', [2, 5], (dice, level, grade) => {
  const multiplies = grade > 2 && level > 2;
  const factor = multiplies ? dice.int(2, 9) : 1;
  const shift = multiplies && level < 5 ? 0 : dice.signed(1, grade === 1 ? 4 : 9);
  const inputs = dice.sample(span(1, grade === 1 || multiplies ? 10 : 60), 4);
  const [input = 0, ...shown] = inputs;
  const run = (value: number) => value * factor + shift;
  if (inputs.some((value) => run(value) < 1)) return null;
  const isBackwards = level === 5 && !multiplies;
  const pairs = shown.sort((a, b) => a - b).map((value) => `${value} → ${run(value)}`);
  const size = Math.abs(shift);
  const rule = listed([
    ...(multiplies
      ? [say(`${factor} ədədinə vur`, `multiply by ${factor}`, `умножить на ${factor}`)]
      : []),
    ...(shift > 0 ? [say(`${size} əlavə et`, `add ${size}`, `прибавить ${size}`)] : []),
    ...(shift < 0 ? [say(`${size} çıx`, `take away ${size}`, `вычесть ${size}`)] : []),
  ]);
  const steps = [
    multiplies && times(input, factor),
    shift !== 0 && (shift > 0 ? plus : minus)(input * factor, size),
  ];
  return {
    question: lines(
      say(
        'Qayda eynidir. Hansı ədəd buraxılıb?',
        'The rule stays the same. Which number is missing?',
        'Правило одно и то же. Какое число пропущено?',
      ),
      ...pairs,
      isBackwards ? `□ → ${run(input)}` : `${input} → □`,
    ),
    ...(isBackwards
      ? whole(input, [run(run(input))])
      : whole(run(input), [input * factor - shift, input + factor])),
    explanation: sentences(
      say(`Qayda: ${rule.az}.`, `The rule is to ${rule.en}.`, `Правило: ${rule.ru}.`),
      `${steps.filter(Boolean).join('; ')}.`,
    ),
  };
});

export const shapeValues = scaledKind('p-shape-values', [4, 5], (dice, top, level) => {
  const [a, b, total] = addends(dice, top, level);
  const [first, second] = ['▲', '●'];
  if (a === b || 2 * a > top) return null;
  const clue = level === 4 ? `${first} = ${a}` : `${first} + ${first} = ${2 * a}`;
  return {
    question: lines(
      say(
        `${second} hansı ədədi gizlədir?`,
        `Which number does ${second} hide?`,
        `Какое число прячется за ${second}?`,
      ),
      formula(clue),
      formula(`${first} + ${second} = ${total}`),
    ),
    ...whole(b, [a, total - 2 * a, total + a]),
    explanation: sentences(
      level === 5 ? `${plus(a, a)}.` : '',
      say(
        `${first} yerinə ${a} yaz:`,
        `Put ${a} in place of ${first}:`,
        `Поставь ${a} вместо ${first}:`,
      ),
      `${minus(total, a)}.`,
    ),
  };
});

export const farTerm = kind('p-far-term', [4, 5], (dice, level) => {
  const [start, step, place] = [dice.int(1, 20), dice.int(3, 9), dice.int(8, 21)];
  const term = start + (place - 1) * step;
  const row = `${span(0, 3)
    .map((done) => start + done * step)
    .join(', ')}, …`;
  if (level === 4) {
    return {
      question: lines(
        say(
          `Bu sırada ${azOrdinal(place)} ədəd neçədir?`,
          `What is the ${enOrdinal(place)} number in this row?`,
          `Какое число стоит в этом ряду на ${place}-м месте?`,
        ),
        row,
      ),
      ...whole(term, [term + step, place * step], { step }),
      explanation: sentences(
        say(
          `Birinci ədəddən ${place - 1} addım atılır:`,
          `It is ${place - 1} steps from the first number:`,
          `Шагов от первого числа — ${place - 1}:`,
        ),
        `${times(place - 1, step)}; ${plus(start, term - start)}.`,
      ),
    };
  }
  return {
    question: lines(
      say(
        `${term} ədədi bu sırada neçənci yerdədir?`,
        `In which place of this row is ${term}?`,
        `На каком месте в этом ряду стоит число ${term}?`,
      ),
      row,
    ),
    ...whole(place, [place - 1]),
    explanation: sentences(
      say(
        'Addımları say, sonra birinci ədədi də nəzərə al:',
        'Count the steps, then add the first number’s place:',
        'Сосчитай шаги и учти первое число:',
      ),
      `${minus(term, start)}; ${divided(term - start, step)}; ${plus(place - 1, 1)}.`,
    ),
  };
});
