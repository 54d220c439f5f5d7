import type { Localized } from '../../../contract/curriculum';
import { span, sum, type Dice } from '../../kit';
import { choice, cyclic, kind, nth, numeric, ordinal, tri } from '../drafting';
import { digitsOf } from '../enumerate';

interface Sequence {
  terms: number[];
  rule: Localized;
}
type Maker = (dice: Dice, level: number, grade: number) => Sequence;

const signed = (step: number) => (step < 0 ? `−${-step}` : `+${step}`);
const largestAt = (grade: number) => [20, 100][grade - 1] ?? 2000;

function grown(
  start: number[],
  length: number,
  next: (last: number, place: number, before: number) => number,
) {
  const terms = [...start];
  while (terms.length < length) terms.push(next(nth(terms, -1), terms.length, terms.at(-2) ?? 0));
  return terms;
}

const steady: Maker = (dice, level, grade) => {
  const step =
    dice.int(Math.ceil(level / 2), Math.ceil(level / 2) + grade * 2 - 2) *
    (level % 2 === 0 || level === 5 ? -1 : 1);
  return {
    terms: grown([dice.int(1, 20 * grade)], 5, (last) => last + step),
    rule: tri`Hər addım eynidir: ${signed(step)}.
      Every step is the same: ${signed(step)}.
      Каждый шаг одинаковый: ${signed(step)}.`,
  };
};

const zigzag: Maker = (dice, level, grade) => {
  const [up, other] = [
    dice.int(1, grade + level + 1),
    dice.int(1, grade + 2) * (level > 2 ? -1 : 1),
  ];
  return {
    terms:
      up === other
        ? []
        : grown([dice.int(1, 8 * grade)], 7, (last, place) => last + cyclic([other, up], place)),
    rule: tri`İki addım növbələşir: ${signed(up)}, ${signed(other)}.
      Two steps take turns: ${signed(up)}, ${signed(other)}.
      Два шага чередуются: ${signed(up)}, ${signed(other)}.`,
  };
};

const widening: Maker = (dice, level, grade) => {
  const [first, growth] = [
    dice.int(1, grade + level),
    level < 3 ? level : dice.int(2, level + grade - 2),
  ];
  const steps = span(0, 4)
    .map((place) => signed(first + growth * place))
    .join(', ');
  return {
    terms: grown([dice.int(1, 20)], 6, (last, place) => last + first + growth * (place - 1)),
    rule: tri`Addım hər dəfə ${growth} vahid böyüyür: ${steps}.
      The step grows by ${growth} each time: ${steps}.
      Шаг каждый раз растёт на ${growth}: ${steps}.`,
  };
};

const woven: Maker = (dice, level, grade) => {
  const [odd, even] = [
    dice.int(1, level + grade),
    dice.int(2, level + grade) * (level > 2 ? -1 : 1),
  ];
  return {
    terms:
      odd === even
        ? []
        : grown(
            [dice.int(1, 12), dice.int(20, 60)],
            8,
            (_, place, before) => before + cyclic([odd, even], place),
          ),
    rule: tri`İki sıra növbələşir: birində addım ${signed(odd)}, digərində ${signed(even)}.
      Two sequences take turns: one steps by ${signed(odd)}, the other by ${signed(even)}.
      Чередуются два ряда: в одном шаг ${signed(odd)}, в другом ${signed(even)}.`,
  };
};

const summed: Maker = (dice, level, grade) => ({
  terms: grown(
    [dice.int(1, level + grade), dice.int(level, level * 3 + grade)],
    7,
    (last, _, before) => last + before,
  ),
  rule: tri`Üçüncüdən başlayaraq hər ədəd əvvəlki iki ədədin cəmidir.
    From the third on, each number is the sum of the two before it.
    Начиная с третьего, каждое число равно сумме двух предыдущих.`,
});

const scaled: Maker = (dice, level) => {
  const [factor, shift] = [
    level < 4 ? 2 : 3,
    level === 1 ? 0 : dice.int(1, level + 1) * (level % 2 === 1 ? -1 : 1),
  ];
  const [start, step] = [dice.int(2, 14), `×${factor}${shift === 0 ? '' : `, ${signed(shift)}`}`];
  return {
    terms:
      start * factor + shift <= start ? [] : grown([start], 5, (last) => last * factor + shift),
    rule: tri`Hər addımda eyni qayda işləyir: ${step}.
      Each step follows the same rule: ${step}.
      На каждом шаге действует одно правило: ${step}.`,
  };
};

const sequenceKind = (id: string, make: Maker, hidesMiddleFrom = 5) =>
  kind(id, (dice, level, grade) => {
    const { terms, rule } = make(dice, level, grade);
    if (terms.length === 0 || terms.some((term) => term < 1 || term > largestAt(grade)))
      return null;
    const gap = level >= hidesMiddleFrom ? dice.int(1, terms.length - 2) : terms.length - 1;
    const [right, before] = [nth(terms, gap), nth(terms, gap - 1)];
    const line = terms.map((term, place) => (place === gap ? '?' : term)).join(', ');
    const lastStepAgain = gap > 1 ? [2 * before - nth(terms, gap - 2)] : [];
    return numeric(
      tri`Qaydanı tap. Hansı ədəd çatışmır?\n${line}
        Find the rule. Which number is missing?\n${line}
        Найди правило. Какого числа не хватает?\n${line}`,
      right,
      lastStepAgain,
      tri`${rule} Çatışmayan ədəd: ${right}.
        ${rule} The missing number is ${right}.
        ${rule} Не хватает числа ${right}.`,
    );
  });

export const stepNext = sequenceKind('step-next', steady, 3);
export const zigzagSteps = sequenceKind('zigzag-steps', zigzag);
export const growingSteps = sequenceKind('growing-steps', widening);
export const twoSequences = sequenceKind('two-sequences', woven);
export const sumOfTwo = sequenceKind('sum-of-two', summed, 4);
export const multiplyAdd = sequenceKind('multiply-add', scaled);

export const ruleBreaker = kind('rule-breaker', (dice, level, grade) => {
  const step = dice.int(Math.ceil(level / 2) + 1, level + grade + 1);
  const rising = grown([dice.int(1, 9 * grade)], 6, (last) => last + step);
  const terms = level > 3 ? rising.reverse() : rising;
  if (Math.max(...terms) > largestAt(grade) + 5) return null;
  const place = dice.int(1, 4);
  const broken = nth(terms, place) + dice.pick([-1, 1]);
  const shown = terms.map((term, i) => (i === place ? broken : term));
  return choice(
    tri`Hansı ədəd qaydanı pozur?\n${shown.join(', ')}
      Which number breaks the rule?\n${shown.join(', ')}
      Какое число нарушает правило?\n${shown.join(', ')}`,
    broken,
    shown,
    tri`Qonşu ədədlərin fərqi ${step} olmalıdır. ${broken} yerinə ${nth(terms, place)} yazılmalı idi.
      Neighbours should differ by ${step}. In place of ${broken} there should be ${nth(terms, place)}.
      Соседние числа должны отличаться на ${step}. Вместо ${broken} должно быть ${nth(terms, place)}.`,
  );
});

export const staircaseTerm = kind('staircase-term', (dice, level, grade) => {
  const place = dice.int(11 + (level - 1) * grade * 3, 14 + level * grade * 3);
  const right = Math.ceil((Math.sqrt(8 * place + 1) - 1) / 2);
  const [from, to] = [(right * (right - 1)) / 2 + 1, (right * (right + 1)) / 2];
  return numeric(
    tri`Hər ədəd öz qiyməti qədər təkrarlanır:\n1, 2, 2, 3, 3, 3, …\n${ordinal(place)} yerdə hansı ədəd durur?
      Each number is written as many times as its value:\n1, 2, 2, 3, 3, 3, …\nWhich number is in place ${place}?
      Каждое число записано столько раз, чему оно равно:\n1, 2, 2, 3, 3, 3, …\nКакое число стоит на ${place}-м месте?`,
    right,
    [],
    tri`Əvvəlki ədədlər 1 + 2 + … + ${right - 1} = ${from - 1} yer tutur. Deməli, ${from}–${to} nömrəli yerlərdə ${right} durur.
      The earlier numbers fill 1 + 2 + … + ${right - 1} = ${from - 1} places. So places ${from}–${to} hold ${right}.
      Предыдущие числа занимают 1 + 2 + … + ${right - 1} = ${from - 1} {место|места|мест}. Значит, на местах ${from}–${to} стоит ${right}.`,
  );
});

export const hiddenCycle = kind('hidden-cycle', (dice, level, grade) => {
  const [start, factor] = [dice.int(11, 60), dice.int(2, 8)];
  const place = dice.int(6 * level ** 2, 6 * level ** 2 + grade);
  const terms = grown([start], place + 12, (last) => sum(digitsOf(last)) * factor);
  const end = terms.findIndex((term, i) => terms.indexOf(term) < i);
  const from = terms.indexOf(nth(terms, end));
  if (end - from < 2 || end > 8) return null;
  const [right, opening] = [nth(terms, place - 1), terms.slice(0, end + 1).join(', ')];
  return numeric(
    tri`Birinci ədəd: ${start}. Hər növbəti ədəd əvvəlkinin rəqəmləri cəmindən ${factor} dəfə böyükdür. ${ordinal(place)} ədədi tap.
      The first number is ${start}. Each next one is ${factor} times the digit sum of the one before. Find the ${ordinal(place)} number.
      Первое число — ${start}. Каждое следующее в ${factor} {раз|раза|раз} больше суммы цифр предыдущего. Найди ${place}-е число.`,
    right,
    [...terms.slice(1, end), right + factor, right - factor, right + 2 * factor],
    tri`Sıra belə başlayır: ${opening}. ${ordinal(from + 1)} yerdən etibarən ədədlər hər ${end - from} addımdan bir təkrarlanır, ona görə ${ordinal(place)} ədəd ${right} olur.
      It starts ${opening}. From place ${from + 1} the numbers repeat every ${end - from} steps, so the ${ordinal(place)} is ${right}.
      Начало ряда: ${opening}. С ${from + 1}-го места числа повторяются с периодом ${end - from}, поэтому ${place}-е число — ${right}.`,
  );
});
