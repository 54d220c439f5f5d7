import { span, type Dice } from '../../kit';
import { choice, kind, nth, numeric, tri } from '../drafting';
import { areDistinct, digitsOf, tuples } from '../enumerate';

export const numberAnalogy = kind('number-analogy', (dice, level, grade) => {
  const factor = grade < 3 || level < 2 ? 1 : dice.int(2, level + 1);
  const shift = factor > 1 && level < 3 ? 0 : dice.int(1, level + 3) * (level % 2 === 0 ? -1 : 1);
  const inputs = dice.sample(span(2, 9 + grade), 4);
  const outputs = inputs.map((input) => input * factor + shift);
  if (Math.min(...outputs) < 1) return null;
  const lines = inputs.map((input, i) => `${input} → ${i < 3 ? outputs[i] : '?'}`).join('\n');
  const work = `${inputs[3]}${factor > 1 ? ` × ${factor}` : ''}${shift ? ` ${shift > 0 ? '+' : '−'} ${Math.abs(shift)}` : ''} = ${outputs[3]}`;
  return numeric(
    tri`Qayda hər sətirdə eynidir. Ədədi tap.\n${lines}
      Every line has the same rule. Find the number.\n${lines}
      Правило в каждой строке одно. Найди число.\n${lines}`,
    nth(outputs, 3),
    [nth(outputs, 3) - 2 * shift],
    tri`Bütün sətirlərə uyğun qayda belədir: ${work}.
      The rule that fits every line gives ${work}.
      Правило, подходящее ко всем строкам, даёт ${work}.`,
  );
});

export const thinkBackwards = kind('think-backwards', (dice, level, grade) => {
  const [start, added, taken] = [
    dice.int(2, 8 + grade),
    dice.int(2, 5 + grade),
    level > 2 ? dice.int(1, 5 + grade) : 0,
  ];
  const factor = grade > 2 && level > 1 ? dice.int(2, level + 1) : 1;
  const end = (start + added) * factor - taken;
  if (end < 1 || added === taken) return null;
  const chain = `? → +${added}${factor > 1 ? ` → ×${factor}` : ''}${taken ? ` → −${taken}` : ''} → ${end}`;
  const work = [
    taken && `${end} + ${taken} = ${end + taken}`,
    factor > 1 && `${end + taken} ÷ ${factor} = ${start + added}`,
    `${start + added} − ${added} = ${start}`,
  ]
    .filter(Boolean)
    .join('; ');
  return numeric(
    tri`Zəncir hansı ədədlə başlayır?\n${chain}
      Which number starts the chain?\n${chain}
      С какого числа начинается цепочка?\n${chain}`,
    start,
    [start + added],
    tri`Sondan başlayıb əks əməlləri edirik: ${work}.
      Start at the end and undo each step: ${work}.
      Идём с конца и делаем обратные действия: ${work}.`,
  );
});

function operation(dice: Dice, level: number) {
  const [p, q] = [dice.int(2, 5), dice.int(2, 4)];
  const hasProduct = level > 2 && dice.chance();
  return {
    apply: (a: number, b: number) => p * a + (hasProduct ? a : q) * b,
    write: (a: number | string, b: number | string) => `${p} × ${a} + ${hasProduct ? a : q} × ${b}`,
  };
}

export const inventedOperation = kind('invented-operation', (dice, level) => {
  const [{ apply, write }, a, b, c] = [
    operation(dice, level),
    dice.int(2, 4 + level),
    dice.int(1, 9),
    dice.int(2, 6),
  ];
  const [inner, isNested] = [apply(a, b), level > 3];
  const [asked, right] = isNested
    ? [`${c} ★ (${a} ★ ${b})`, apply(c, inner)]
    : [`${a} ★ ${b}`, inner];
  const work = `${write(a, b)} = ${inner}${isNested ? `; ${write(c, inner)} = ${right}` : ''}`;
  return numeric(
    tri`Yeni əməl: a ★ b = ${write('a', 'b')}.\nHesabla: ${asked}
      A new operation: a ★ b = ${write('a', 'b')}.\nWork out ${asked}
      Новое действие: a ★ b = ${write('a', 'b')}.\nВычисли: ${asked}`,
    right,
    isNested ? [apply(inner, c), apply(apply(c, a), b)] : [apply(b, a)],
    tri`Ədədləri sırası ilə qaydada yerinə yazırıq: ${work}.
      Put the numbers into the rule in their order: ${work}.
      Подставим числа в правило по порядку: ${work}.`,
  );
});

export const operationUnknown = kind(
  'operation-unknown',
  (dice, level) => {
    const [{ apply, write }, a, x] = [
      operation(dice, level),
      dice.int(2, 7),
      dice.int(3, 6 + level * 2),
    ];
    const inner = apply(a, x);
    const [asked, work] =
      level < 5
        ? [`${a} ★ x = ${inner}`, `${write(a, 'x')} = ${inner}`]
        : [
            `${a} ★ (${a} ★ x) = ${apply(a, inner)}`,
            `${a} ★ x = ${inner}, ${write(a, 'x')} = ${inner}`,
          ];
    return numeric(
      tri`Yeni əməl: a ★ b = ${write('a', 'b')}.\nx ədədini tap: ${asked}
      A new operation: a ★ b = ${write('a', 'b')}.\nFind x: ${asked}
      Новое действие: a ★ b = ${write('a', 'b')}.\nНайди x: ${asked}`,
      x,
      [],
      tri`Qaydanı açırıq: ${work}. Buradan x = ${x}.
      Unfold the rule: ${work}. So x = ${x}.
      Раскроем правило: ${work}. Отсюда x = ${x}.`,
    );
  },
  [3, 4, 5],
);

export const hiddenDigit = kind('hidden-digit', (dice, level, grade) => {
  const top = grade < 3 ? 49 : grade < 6 ? 499 : 4999;
  const [a, b] = [
    dice.int(Math.ceil(top / 4), top),
    level > 3 && grade > 3 ? -dice.int(3, 9) : dice.int(11, top),
  ];
  const full = b < 0 ? `${a} × ${-b} = ${-a * b}` : `${a} + ${b} = ${a + b}`;
  const digit = dice.pick(digitsOf(a));
  const line = full.replaceAll(String(digit), '■');
  const hidden = line.split('■').length - 1;
  const fitting = span(0, 9).filter((other) => {
    const [x = 0, y = 0, z] = (line.replaceAll('■', `${other}`).match(/\d+/g) ?? []).map(Number);
    return (b < 0 ? x * y : x + y) === z;
  });
  if (fitting.length > 1 || digit === 0 || hidden !== nth([1, 2, 2, 2, 3], level - 1)) return null;
  return choice(
    tri`Hər ■ eyni rəqəmi gizlədir. Bu hansı rəqəmdir?\n${line}
      Every ■ hides the same digit. Which one?\n${line}
      Каждый ■ скрывает одну и ту же цифру. Какую?\n${line}`,
    digit,
    [1, -1, 2, -2, 3, -3, 4, -4]
      .map((step) => digit + step)
      .filter((other) => other >= 0 && other < 10),
    tri`Təkliklərdən başlayıb mərtəbə-mərtəbə yoxla. Yalnız ${digit} uyğundur: ${full}.
      Check column by column, starting with the ones. Only ${digit} works: ${full}.
      Проверяй по разрядам, начиная с единиц. Подходит только ${digit}: ${full}.`,
  );
});

const LETTER_SUMS = [
  ['AB A', 'AB B', 'AA B'],
  ['AB AB', 'AB BB', 'AB AA'],
  ['AB BA A', 'ABA AB', 'AAB BA'],
  ['ABC AB', 'ABC BC C', 'ABC AC'],
  ['ABC AB A', 'ABC CA B', 'ABC BCA A'],
];

export const letterSum = kind('letter-sum', (dice, level) => {
  const words = dice.pick(nth(LETTER_SUMS, level - 1)).split(' ');
  const codes = tuples(span(0, 9), level > 3 ? 3 : 2).filter(areDistinct);
  const spell = (code: number[]) =>
    words.map((word) => word.replace(/./g, (letter) => `${code['ABC'.indexOf(letter)]}`));
  const totalOf = (code: number[]) => spell(code).reduce((total, word) => total + +word, 0);
  const truth = dice.sample(span(1, 9), level > 3 ? 3 : 2);
  const [total, place] = [totalOf(truth), dice.int(0, truth.length - 1)];
  if (codes.filter((code) => totalOf(code) === total).length > 1) return null;
  const [line, work] = [
    `${words.join(' + ')} = ${total}\n${'ABC'[place]} = ?`,
    `${spell(truth).join(' + ')} = ${total}`,
  ];
  const weights = truth
    .map((_, i) =>
      `${totalOf(truth.map((__, j) => +(i === j)))}${'ABC'[i]}`.replace(/^1(?!\d)/, ''),
    )
    .join(' + ');
  const right = nth(truth, place);
  return choice(
    tri`Eyni hərflər eyni, fərqli hərflər fərqli rəqəmlərdir.\n${line}
      Equal letters are equal digits, and different letters different digits.\n${line}
      Одинаковые буквы — одинаковые цифры, разные — разные.\n${line}`,
    right,
    [...truth, ...dice.shuffle(span(1, 9))],
    tri`Mərtəbələrə ayırırıq: ${weights} = ${total}. Yeganə həll: ${work}.
      By place value, ${weights} = ${total}. The only solution is ${work}.
      Разложим по разрядам: ${weights} = ${total}. Единственное решение: ${work}.`,
  );
});

export const missingSigns = kind('missing-signs', (dice, level, grade) => {
  const values = [
    dice.int(6, 9 + grade * 2),
    ...span(1, level < 4 ? 2 : 3).map(() => dice.int(1, level + grade + 1)),
  ];
  const patterns = tuples(['+', '−'], values.length - 1);
  const totals = (signs: string[]) =>
    signs.reduce(
      (all, sign, i) => [...all, nth(all, -1) + nth(values, i + 1) * (sign === '+' ? 1 : -1)],
      values.slice(0, 1),
    );
  const truth = dice.pick(patterns);
  const end = nth(totals(truth), -1);
  if (
    Math.min(...totals(truth)) < 0 ||
    patterns.filter((signs) => totals(signs).at(-1) === end).length > 1
  )
    return null;
  const [line, work] = [
    `${values.join(' □ ')} = ${end}`,
    `${values.map((value, i) => (i ? `${truth[i - 1]} ${value}` : value)).join(' ')} = ${end}`,
  ];
  return choice(
    tri`Xanalara sıra ilə hansı işarələr yazılmalıdır?\n${line}
      Which signs go in the boxes, in order?\n${line}
      Какие знаки нужно вписать по порядку?\n${line}`,
    truth.join(' '),
    dice.shuffle(patterns).map((signs) => signs.join(' ')),
    tri`İşarələri yoxlayıb soldan sağa hesabla: ${work}.
      Try the signs, working from left to right: ${work}.
      Пробуй знаки и считай слева направо: ${work}.`,
  );
});
