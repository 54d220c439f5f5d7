import { bracketed, measured, over, reduced, say, span, sum } from '../../kit';
import { formulas, signedAmount, signedFraction, amount } from './answers';
import { calculate, kind, math, nth, part, rolls, signedRolls, worked } from './drafting';
import { properFraction } from './fractions';

export const addIntegers = kind('add-integers', [1, 4], (dice, level) => {
  const [a, b, c, d] = signedRolls(dice, 2, 10 + 8 * level);
  if (a > 0 && b > 0) return null;
  const [source, parts] = nth<[string, number[]]>(
    [
      [`${a} + ${bracketed(b)}`, [a, b]],
      [`${a} - ${bracketed(b)}`, [a, -b]],
      [`${a} - ${bracketed(b)} + ${bracketed(c)}`, [a, -b, c]],
      [`${a} - (${b} - ${bracketed(c)}) - ${bracketed(d)}`, [a, -b, c, -d]],
    ],
    level - 1,
  );
  const right = sum(parts);
  const rule =
    level === 1
      ? say(
          'İşarələr eynidirsə, modullar toplanır, müxtəlifdirsə, çıxılır. Modulu böyük olanın işarəsi saxlanılır',
          'With like signs add the sizes; with unlike signs subtract them. Keep the sign of the larger',
          'При одинаковых знаках модули складывают, при разных вычитают. Знак берут у большего по модулю',
        )
      : say(
          'Çıxmaq əks ədədi əlavə etmək deməkdir',
          'To subtract a number, add its opposite',
          'Вычесть число — значит прибавить противоположное',
        );
  return {
    question: calculate(source),
    ...signedAmount(right, [
      -right,
      ...parts.slice(1).map((term) => right - 2 * term),
      right - 2 * a,
    ]),
    explanation: worked(
      rule.az,
      rule.en,
      rule.ru,
      math`${parts.map((n, place) => (place ? bracketed(n) : n)).join(' + ')} = ${right}`,
    ),
  };
});

export const multiplyIntegers = kind('multiply-integers', [1, 5], (dice, level) => {
  const [a, b, c, d] = signedRolls(dice, 2, 9);
  if (a > 0 && b > 0) return null;
  const [B, C, D, size] = [bracketed(b), bracketed(c), bracketed(d), Math.abs(a)];
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [part`${a} \times ${B}`, '', a * b, [a + b, a * b + a, -a * b - a]],
      [
        part`${a * b} \div ${B} \times ${C}`,
        part`${a} \times ${C}`,
        a * c,
        [a + c, a * c + c, -a * c - c],
      ],
      [
        part`${a} \times ${B} - ${bracketed(c * d)} \div ${D}`,
        `${a * b} - ${C}`,
        a * b - c,
        [a * b + c, -a * b - c],
      ],
      [
        part`(${a} - ${B}) \times ${C} - ${D}`,
        part`${a - b} \times ${C} - ${D}`,
        (a - b) * c - d,
        [(a + b) * c - d, (a - b) * c + d, a - b * c - d],
      ],
      [
        part`-${size}^2 - ${C} \times (-${Math.abs(b)})^2`,
        part`-${a * a} - ${C} \times ${b * b}`,
        -a * a - c * b * b,
        [a * a - c * b * b, -a * a + c * b * b],
      ],
    ],
    level - 1,
  );
  const rule =
    level === 5
      ? say(
          'Mötərizədəki minus da kvadrata yüksəldilir, mötərizədə olmayan minus isə qalır',
          'A minus inside brackets is squared too, but a minus outside them stays',
          'Минус в скобках тоже возводится в квадрат, а минус без скобок остаётся',
        )
      : say(
          'Vurma və bölmədə eyni işarələr müsbət, müxtəlif işarələr mənfi nəticə verir',
          'In multiplying and dividing, like signs give plus and unlike signs give minus',
          'При умножении и делении одинаковые знаки дают плюс, а разные — минус',
        );
  return {
    question: calculate(source),
    ...signedAmount(right, [-right, ...mistakes]),
    explanation: worked(rule.az, rule.en, rule.ru, math`${step || source} = ${right}`),
  };
});

export const absoluteValue = kind('absolute-value', [1, 5], (dice, level) => {
  const [a, b, c] = rolls(dice, 2, 19);
  if (a === b) return null;
  const rule = [
    'Modul ədədin sıfırdan məsafəsidir və mənfi olmur',
    'An absolute value is a distance from zero, so it is never negative',
    'Модуль — это расстояние до нуля, он не бывает отрицательным',
  ] as const;
  if (level >= 4) {
    const centre = dice.signed(2, 12);
    const inner = `x ${centre > 0 ? '-' : '+'} ${Math.abs(centre)}`;
    const source = level === 4 ? `|${inner}| = ${a}` : `${b}|${inner}| - ${c} = ${a * b - c}`;
    return {
      question: say(
        `$${source}$ tənliyinin kiçik kökünü tap.`,
        `Find the smaller root of $${source}$.`,
        `Найди меньший корень уравнения $${source}$.`,
      ),
      ...signedAmount(centre - a, [centre + a, -centre - a, a - centre, -a]),
      explanation: worked(
        `Modul ${a} olduğundan iki hal var`,
        `The absolute value is ${a}, which gives two cases`,
        `Модуль равен ${a}, поэтому есть два случая`,
        `$${inner} = ${a}$, $x = ${centre + a}$`,
        `$${inner} = ${-a}$, $x = ${centre - a}$`,
      ),
    };
  }
  const gap = Math.abs(a - b);
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [`|-${a}| + |${b}|`, `${a} + ${b}`, a + b, [b - a, -a - b, a - b]],
      [`|-${a}| - |-${b}|`, `${a} - ${b}`, a - b, [b - a, a + b, -a - b]],
      [
        `|${a} - ${b}| - |-${c}|`,
        `${gap} - ${c}`,
        gap - c,
        [gap + c, -gap - c, c - gap, a + b - c],
      ],
    ],
    level - 1,
  );
  return {
    question: calculate(source),
    ...signedAmount(right, mistakes),
    explanation: worked(...rule, math`${step} = ${right}`),
  };
});

const CELSIUS = say('°C', '°C', '°C');

export const temperature = kind('temperature', [1, 4], (dice, level) => {
  const [night, rise, fall] = [-dice.int(2, 16), dice.int(3, 15), dice.int(3, 14)];
  if (rise === fall) return null;
  const [noon, evening] = [night + rise, night + rise - fall];
  const inDegrees = (right: number, mistakes: number[]) => ({
    right: measured(right, CELSIUS),
    wrong: signedAmount(right, mistakes).wrong.map((value) => measured(Number(value), CELSIUS)),
  });
  if (level === 2) {
    return {
      question: say(
        `Şahdağda gecə temperatur ${night} °C, gündüz isə ${noon} °C oldu. Temperatur nə qədər artıb?`,
        `At Shahdag it was ${night} °C at night and ${noon} °C by day. By how much did the temperature rise?`,
        `На Шахдаге ночью было ${night} °C, а днём ${noon} °C. На сколько повысилась температура?`,
      ),
      ...amount(rise, [Math.abs(night + noon), -night], CELSIUS),
      explanation: worked(
        'Son temperaturdan ilkin temperaturu çıx',
        'Take the first temperature from the last',
        'Из конечной температуры вычти начальную',
        math`${noon} - (${night}) = ${rise}`,
      ),
    };
  }
  if (level === 4) {
    return {
      question: say(
        `Səhərdən bəri temperatur ${rise} °C artdı, sonra ${fall} °C azaldı və ${evening} °C oldu. Səhər temperatur nə qədər idi?`,
        `Since morning the temperature has risen by ${rise} °C, then fallen by ${fall} °C, and is now ${evening} °C. What was it in the morning?`,
        `С утра температура повысилась на ${rise} °C, затем понизилась на ${fall} °C и стала равна ${evening} °C. Какой она была утром?`,
      ),
      ...inDegrees(night, [evening + rise - fall, -night, evening - rise - fall, noon]),
      explanation: worked(
        'Dəyişiklikləri sondan əvvələ geri qaytar',
        'Undo the changes, starting from the last',
        'Отмени изменения, начиная с последнего',
        math`${evening} + ${fall} - ${rise} = ${night}`,
      ),
    };
  }
  const then =
    level === 3
      ? say(
          `, sonra ${fall} °C azaldı`,
          `, then fell by ${fall} °C`,
          `, затем понизилась на ${fall} °C`,
        )
      : say('', '', '');
  const right = level === 3 ? evening : noon;
  return {
    question: say(
      `Xınalıqda səhər temperatur ${night} °C idi. O, ${rise} °C artdı${then.az}. Temperatur nə qədər oldu?`,
      `In Khinalig the morning temperature was ${night} °C. It rose by ${rise} °C${then.en}. What is it now?`,
      `Утром в Хыналыге температура была ${night} °C. Она повысилась на ${rise} °C${then.ru}. Какой она стала?`,
    ),
    ...inDegrees(right, [-right, right - 2 * rise, right - 2 * night]),
    explanation: worked(
      'Artım əlavə olunur, azalma çıxılır',
      'A rise is added, and a fall is subtracted',
      'Повышение прибавляют, понижение вычитают',
      math`${night} + ${rise}${level === 3 ? ` - ${fall}` : ''} = ${right}`,
    ),
  };
});

export const integersBetween = kind('integers-between', [3, 5], (dice, level) => {
  const size = dice.int(4, level === 5 ? 40 : 14);
  const [low, high] = [-size, level === 5 ? size + dice.signed(2, 4) : dice.int(2, 14)];
  const range = math`${low} < x \le ${high}`;
  const inside = span(low + 1, high);
  if (level === 3) {
    return {
      question: say(
        `${range} şərtini ödəyən neçə tam ədəd var?`,
        `How many integers satisfy ${range}?`,
        `Сколько целых чисел удовлетворяет условию ${range}?`,
      ),
      ...amount(inside.length, [inside.length - 1, inside.length + 1]),
      explanation: worked(
        'Mənfi ədədləri, sıfırı və müsbət ədədləri say',
        'Count the negative numbers, zero and the positive numbers',
        'Сосчитай отрицательные числа, ноль и положительные числа',
        math`${size - 1} + 1 + ${high} = ${inside.length}`,
      ),
    };
  }
  const unpaired = inside.filter((n) => !inside.includes(-n));
  if (unpaired.length < 2 || unpaired.length > 5) return null;
  const right = sum(unpaired);
  return {
    question: say(
      `${range} şərtini ödəyən bütün tam ədədlərin cəmini tap.`,
      `Find the sum of all the integers that satisfy ${range}.`,
      `Найди сумму всех целых чисел, удовлетворяющих условию ${range}.`,
    ),
    ...signedAmount(right, [right + low, right - high, -right, low + high]),
    explanation: worked(
      'Əks ədədlərin cəmi sıfırdır. Cütü olmayan ədədlər qalır',
      'Opposite numbers cancel, which leaves those without a partner',
      'Противоположные числа дают в сумме ноль. Остаются числа без пары',
      math`${unpaired.map(bracketed).join(' + ')} = ${right}`,
    ),
  };
});

export const signedFractions = kind('signed-fractions', [1, 5], (dice, level) => {
  if (level === 1) {
    const [a, b] = [-dice.int(11, 99) / 10, dice.signed(11, 99) / 10];
    return {
      question: calculate(part`${a} + ${bracketed(b)}`),
      ...signedAmount(a + b, [-a - b, a - b, b - a]),
      explanation: worked(
        b < 0
          ? 'Modulları topla və mənfi işarəsini saxla'
          : 'Böyük moduldan kiçiyi çıx və modulu böyük olanın işarəsini saxla',
        b < 0
          ? 'Add the sizes and keep the minus'
          : 'Take the smaller size from the larger, and keep the sign of the larger',
        b < 0
          ? 'Сложи модули и сохрани минус'
          : 'Из большего модуля вычти меньший и сохрани знак большего по модулю числа',
        math`${a} + ${bracketed(b)} = ${a + b}`,
      ),
    };
  }
  const [[a, b], [c, d]] = [properFraction(dice, 2, 9), properFraction(dice, 2, 9)];
  const [x, y, top, k] = [over(a, b), over(c, d), c * b - a * d, dice.int(1, 9) / 10];
  if (b === d) return null;
  const total = reduced(top, b * d);
  const [source, step, above, below] = nth<[string, string, number, number]>(
    [
      [part`-${x} \times ${y}`, part`-\frac{${a} \times ${c}}{${b} \times ${d}}`, -a * c, b * d],
      [`-${x} + ${y}`, over(`-${a * d} + ${c * b}`, b * d), top, b * d],
      [part`-${x} \div (-${y}) - 1`, `${reduced(a * d, b * c)} - 1`, a * d - b * c, b * c],
      [
        part`(${y} - ${x}) \div (-${k})`,
        part`${total} \times (${reduced(-10, 10 * k)})`,
        -top,
        b * d * k,
      ],
    ],
    level - 2,
  );
  const [p, q] = [10 * above, Math.round(10 * below)];
  return {
    question: calculate(source),
    ...signedFraction(
      [p, q],
      [
        [-p, q],
        [q, p],
        [-q, p],
        [-(a * d + c * b), b * d],
      ],
    ),
    explanation: worked(
      'Əməlləri kəsrlərdə olduğu kimi apar və işarələrə diqqət et',
      'Work as with ordinary fractions, and keep track of the signs',
      'Действуй как с обычными дробями и следи за знаками',
      math`${step} = ${reduced(p, q)}`,
    ),
  };
});

export const recurringDecimal = kind('recurring-decimal', [2, 5], (dice, level) => {
  const whole = dice.int(0, level === 2 ? 5 : 2);
  const period = level === 3 || level === 5 ? dice.int(12, 98) : dice.int(1, 8);
  const lead = level >= 4 ? `${dice.int(1, 8)}` : '';
  if (period % 11 === 0 || `${period}`.endsWith(lead || 'none')) return null;
  const nines = Number('9'.repeat(`${period}`.length) + '0'.repeat(lead.length));
  const [all, before] = [Number(`${whole}${lead}${period}`), Number(`${whole}${lead}`)];
  const ten = 10 ** `${lead}${period}`.length;
  const shown = `${whole}.${lead}${`${period}`.repeat(3)}…`;
  const others = [
    [all, ten],
    [all, nines],
    [all - before, ten],
    [all - before - 1, nines],
    [all - before + 1, nines],
    [all - before - 2, nines],
    [all - before + 2, nines],
  ] as const;
  return {
    question: say(
      `Dövrü ${period} olan ${shown} dövri onluq kəsrini adi kəsrə çevir.`,
      `Write the recurring decimal ${shown} as a fraction. Its period is ${period}.`,
      `Запиши периодическую дробь ${shown} с периодом ${period} в виде обыкновенной.`,
    ),
    ...formulas(
      reduced(all - before, nines),
      others.filter(([top]) => top > 0).map(([top, bottom]) => reduced(top, bottom)),
    ),
    explanation: worked(
      'Ədədi $x$ ilə işarə et. Çıxma zamanı sonsuz hissələr islah olunur',
      'Call it $x$. In this subtraction the endless tails cancel',
      'Обозначь число через $x$. При вычитании бесконечные хвосты исчезают',
      math`${ten}x - ${lead ? 10 : ''}x = ${all} - ${before}`,
      math`${nines}x = ${all - before}`,
      math`x = ${reduced(all - before, nines)}`,
    ),
  };
});
