import {
  ACUTE_ANGLES,
  anyFraction,
  anyNumber,
  calculate,
  cancelled,
  exactValue,
  expressions,
  givenFind,
  isNegativeAt,
  linear,
  math,
  ofPi,
  over,
  plus,
  reduced,
  referenceAngle,
  rightTriangle,
  say,
  simplify,
  template,
  terms,
  tex,
  times,
  tuple,
  withinOne,
  worked,
  type Ratio,
} from '../writing';

const [SINE, COSINE] = [tex`\sin\alpha`, tex`\cos\alpha`];
const quarter = (place: number) => math`${90 * (place - 1)}° < \alpha < ${90 * place}°`;
const signsIn = (place: number) =>
  [place === 1 || place === 4 ? 1 : -1, place < 3 ? 1 : -1] as const;

const tableSum = template('s-trig-table-sum', [1, 2], (dice, level) => {
  const known: [Ratio, number, number][] =
    level === 1
      ? [
          ['sin', 30, 0.5],
          ['cos', 60, 0.5],
          ['tan', 45, 1],
          ['sin', 90, 1],
          ['cos', 0, 1],
          ['cos', 90, 0],
        ]
      : [
          ['sin', 150, 0.5],
          ['cos', 120, -0.5],
          ['tan', 135, -1],
          ['sin', 270, -1],
          ['cos', 180, -1],
          ['sin', 210, -0.5],
        ];
  const [first, second] = [dice.pick(known), dice.pick(known)];
  if (first === second) return null;
  const [a, b] = [2 * dice.int(1, 6), 2 * dice.signed(1, 5)];
  const shown = ([ratio, angle]: typeof first) =>
    `\\${ratio} ${level === 1 ? `${angle}°` : ofPi(angle, 180)}`;
  const [p, q] = [a * first[2], b * second[2]];
  return {
    question: calculate(
      math`${terms([
        [a, shown(first)],
        [b, shown(second)],
      ])}`,
    ),
    ...anyNumber(p + q, [p - q, a + b, q - p, (a + b) / 2]),
    explanation: worked(
      'Cədvəl qiymətlərini yerinə yazırıq',
      'Put in the standard values',
      'Подставляем табличные значения',
      ...[first, second].map((item) => math`${shown(item)} = ${exactValue(item[0], item[1])}`),
      math`${p}${plus(q) || ' + 0'} = ${p + q}`,
    ),
  };
});

const fromPoint = template('s-trig-from-point', [1, 2], (dice, level) => {
  const [a, b, r] = rightTriangle(dice, 29);
  const [x, y] = level === 1 ? [a, b] : [-a, b * dice.signed(1, 1)];
  const isSine = dice.chance();
  const [top, other] = isSine ? [y, x] : [x, y];
  const [place, wanted] = [math`P${tuple(x, y)}`, math`${isSine ? SINE : COSINE}`];
  return {
    question: say(
      tex`$\alpha$ dönmə bucağının son tərəfi ${place} nöqtəsindən keçir. ${wanted} nəyə bərabərdir?`,
      tex`The terminal side of the angle $\alpha$ passes through ${place}. Find ${wanted}.`,
      tex`Конечная сторона угла поворота $\alpha$ проходит через точку ${place}. Найди ${wanted}.`,
    ),
    ...anyFraction(
      [top, r],
      [[other, r], [top, other], level === 1 ? [other, top] : [-top, r], [r, top]],
    ),
    explanation: worked(
      `Nöqtənin ${isSine ? 'ordinatını' : 'absisini'} başlanğıcdan olan məsafəyə bölürük`,
      `Divide the point's ${isSine ? 'y' : 'x'}-coordinate by its distance from the origin`,
      `Делим ${isSine ? 'ординату' : 'абсциссу'} точки на её расстояние от начала координат`,
      math`r = \sqrt{${a * a} + ${b * b}} = ${r}`,
      math`${cancelled(top, r)}`,
    ),
  };
});

const anyAngle = template('s-trig-any-angle', [3, 4], (dice, level) => {
  const [ratio, acute] = [dice.pick<Ratio>(['sin', 'cos', 'tan']), dice.pick(ACUTE_ANGLES)];
  const angle =
    180 * (level === 3 ? dice.int(1, 4) : dice.signed(2, 7)) + acute * dice.signed(1, 1);
  const shown = `\\${ratio}${level === 3 ? ` ${angle}°` : `(${ofPi(angle, 180)})`}`;
  const sizes = [acute, ...ACUTE_ANGLES].map((other) => exactValue(ratio, other));
  const isNegative = isNegativeAt(ratio, angle);
  const turned = ((angle % 360) + 360) % 360;
  return {
    question: calculate(math`${shown}`),
    ...expressions(
      exactValue(ratio, angle),
      ...sizes.flatMap((size) => [size, `-${size}`]),
      '0',
      ratio === 'tan' ? over(1, 2) : '-1',
    ),
    explanation: worked(
      `Bucağın son tərəfi ${turned}° istiqamətindədir, orada bu funksiya ${isNegative ? 'mənfidir' : 'müsbətdir'}`,
      `The angle ends at ${turned}°, where this function is ${isNegative ? 'negative' : 'positive'}`,
      `Угол приводит в положение ${turned}°, где эта функция ${isNegative ? 'отрицательна' : 'положительна'}`,
      math`${shown} = ${isNegative ? '-' : ''}${`\\${ratio}`} ${referenceAngle(angle)}° = ${exactValue(ratio, angle)}`,
    ),
  };
});

const otherRatio = template('s-trig-other-ratio', [3, 4], (dice, level) => {
  const [[a, b, r], place] = [rightTriangle(dice), dice.int(2, 4)];
  const [x, y] = [a * signsIn(place)[0], b * signsIn(place)[1]];
  const isSineGiven = dice.chance();
  const [given, missing, known, found] = isSineGiven ? [SINE, COSINE, y, x] : [COSINE, SINE, x, y];
  const steps = [
    math`${missing} = ${found < 0 ? '-' : ''}\sqrt{1 - ${reduced(known * known, r * r)}} = ${reduced(found, r)}`,
  ];
  return {
    question: givenFind(
      [math`${given} = ${reduced(known, r)}`, quarter(place)],
      math`${level === 3 ? missing : tex`\tan\alpha`}`,
    ),
    ...(level === 3
      ? withinOne(
          [found, r],
          [
            [-found, r],
            [r - Math.abs(known), r],
            [Math.abs(known) - r, r],
            [-known, r],
          ],
        )
      : anyFraction(
          [y, x],
          [
            [-y, x],
            [x, y],
            [-x, y],
            [found, r],
          ],
        )),
    explanation: worked(
      tex`Qiyməti $\sin^{2}\alpha + \cos^{2}\alpha = 1$ eyniliyi, işarəni isə rüb müəyyən edir`,
      tex`The identity $\sin^{2}\alpha + \cos^{2}\alpha = 1$ gives the size, and the quadrant gives the sign`,
      tex`Модуль находим из тождества $\sin^{2}\alpha + \cos^{2}\alpha = 1$, а знак — по четверти`,
      ...steps,
      ...(level === 4 ? [math`\tan\alpha = \frac{${SINE}}{${COSINE}} = ${reduced(y, x)}`] : []),
    ),
  };
});

const byTangent = template('s-trig-by-tangent', [5, 5], (dice) => {
  const [t, a, b, c, d] = [
    dice.signed(2, 4),
    dice.int(1, 5),
    dice.signed(1, 5),
    dice.int(1, 4),
    dice.signed(1, 5),
  ];
  if (c * t + d === 0 || a * d === b * c) return null;
  const mixed = (p: number, q: number) =>
    terms([
      [p, SINE],
      [q, COSINE],
    ]);
  const divided = (p: number, q: number) => linear(p, q, tex`\tan\alpha`);
  return {
    question: givenFind([math`\tan\alpha = ${t}`], math`${over(mixed(a, b), mixed(c, d))}`),
    ...anyFraction(
      [a * t + b, c * t + d],
      [
        [a + b * t, c + d * t],
        [a + b, c + d],
        [c * t + d, a * t + b],
        [a * t - b, c * t - d],
      ],
    ),
    explanation: worked(
      'Surət və məxrəci kosinusa bölürük',
      'Divide top and bottom by the cosine',
      'Делим числитель и знаменатель на косинус',
      math`${over(divided(a, b), divided(c, d))} = ${cancelled(a * t + b, c * t + d)}`,
    ),
  };
});

const fromSum = template('s-trig-from-sum', [5, 5], (dice) => {
  const [bottom, sign] = [dice.int(2, 7), dice.signed(1, 1)];
  const top = dice.int(1, bottom + 1);
  if (top === bottom || top / bottom > 1.41) return null;
  const [gap, square] = [sign * (top * top - bottom * bottom), bottom * bottom];
  return {
    question: givenFind(
      [math`${SINE}${plus(sign, COSINE)} = ${reduced(top, bottom)}`],
      math`${SINE} \cdot ${COSINE}`,
    ),
    ...withinOne(
      [gap, 2 * square],
      [
        [-gap, 2 * square],
        [gap, square],
        [-gap, square],
        [top * top, 2 * square],
      ],
    ),
    explanation: worked(
      'Hər iki tərəfi kvadrata yüksəldirik',
      'Square both sides',
      'Возводим обе части в квадрат',
      math`1${plus(2 * sign, SINE + COSINE)} = ${reduced(top * top, square)}`,
      math`${SINE}${COSINE} = ${reduced(gap, 2 * square)}`,
    ),
  };
});

const identity = template('s-trig-identity', [1, 2], (dice, level) => {
  const [a, b, angle] = [dice.int(2, 9), dice.signed(1, 9), dice.int(11, 79)];
  const body =
    level === 1
      ? tex`${a}\sin^{2} ${angle}° + ${a}\cos^{2} ${angle}°`
      : tex`${a}\tan ${angle}° \cdot \tan ${90 - angle}°`;
  if (angle % 15 === 0) return null;
  return {
    question: calculate(math`${body}${plus(b)}`),
    ...anyNumber(a + b, [2 * a + b, b, 1 + b, b - a]),
    explanation:
      level === 1
        ? worked(
            'Eyni bucağın sinusunun və kosinusunun kvadratları cəmi vahiddir',
            'The squares of the sine and cosine of one angle add up to one',
            'Сумма квадратов синуса и косинуса одного угла равна единице',
            math`${a} \cdot 1${plus(b)} = ${a + b}`,
          )
        : worked(
            tex`$\tan ${90 - angle}° = \cot ${angle}°$, tangenslə kotangensin hasili isə vahiddir`,
            tex`$\tan ${90 - angle}° = \cot ${angle}°$, and a tangent times its cotangent is one`,
            tex`$\tan ${90 - angle}° = \cot ${angle}°$, а произведение тангенса и котангенса равно единице`,
            math`${a} \cdot 1${plus(b)} = ${a + b}`,
          ),
  };
});

const reduction = template('s-trig-reduction', [2, 3], (dice, level) => {
  const pickTerm = () => {
    const [ratio, axis, sign] = [
      dice.pick<Ratio>(['sin', 'cos']),
      90 * dice.int(1, 4),
      dice.signed(1, 1),
    ];
    const becomes = (ratio === 'sin') === (axis % 180 === 0) ? SINE : COSINE;
    const shown = tex`${`\\${ratio}`}(${ofPi(axis, 180)}${plus(sign, tex`\alpha`)})`;
    return { shown, becomes, sign: isNegativeAt(ratio, axis + 10 * sign) ? -1 : 1 };
  };
  const [first, second, a] = [pickTerm(), pickTerm(), dice.int(2, 5)];
  if (level === 3 && (first.becomes !== second.becomes || first.shown === second.shown))
    return null;
  const used = level === 3 ? [first, second] : [first];
  const total = a * first.sign + (level === 3 ? second.sign : 0);
  const other = first.becomes === SINE ? COSINE : SINE;
  const slips = level === 3 ? [a * first.sign - second.sign, second.sign - a * first.sign] : [];
  return {
    question: simplify(math`${a}${used.map(({ shown }) => shown).join(' + ')}`),
    ...expressions(
      times(total, first.becomes),
      times(-total, first.becomes),
      times(total, other),
      times(-total, other),
      ...slips.map((slip) => times(slip, first.becomes)),
    ),
    explanation: worked(
      'Çevirmə düsturlarında funksiyanın adı yalnız şaquli oxun yanında dəyişir, işarəni isə rüb müəyyən edir',
      'The function swaps with its co-function only beside the vertical axis, and the quadrant gives the sign',
      'В формулах приведения функция меняется на кофункцию только у вертикальной оси, а знак определяет четверть',
      ...used.map(({ shown, sign, becomes }) => math`${shown} = ${times(sign, becomes)}`),
    ),
  };
});

const addition = template('s-trig-addition', [3, 3], (dice) => {
  const [target, sign, isSine] = [
    dice.pick([30, 45, 60, 120, 135, 150]),
    dice.signed(1, 1),
    dice.chance(),
  ];
  const b = dice.int(7, 28);
  const a = target - sign * b;
  const ratio = isSine ? 'sin' : 'cos';
  const body = isSine
    ? tex`\sin ${a}°\cos ${b}°${plus(sign, tex`\cos ${a}°\sin ${b}°`)}`
    : tex`\cos ${a}°\cos ${b}°${plus(-sign, tex`\sin ${a}°\sin ${b}°`)}`;
  return {
    question: calculate(math`${body}`),
    ...expressions(
      exactValue(ratio, target),
      ...[90 - target, target + 180, 30, 60, 45, 90, 0, 240].map((angle) =>
        exactValue(ratio, angle),
      ),
    ),
    explanation: worked(
      'Toplama düsturuna görə',
      'By the addition formula',
      'По формуле сложения',
      math`${`\\${ratio}`}(${a}°${plus(sign * b)}°) = ${exactValue(ratio, target)}`,
    ),
  };
});

const doubleAngle = template('s-double-angle', [4, 5], (dice, level) => {
  if (level === 4) {
    const [bottom, isSine] = [dice.int(3, 9), dice.chance()];
    const [top, sign] = [dice.signed(1, bottom - 1), isSine ? 1 : -1];
    const [square, result] = [bottom * bottom, sign * (bottom * bottom - 2 * top * top)];
    return {
      question: givenFind(
        [math`${isSine ? SINE : COSINE} = ${reduced(top, bottom)}`],
        tex`$\cos 2\alpha$`,
      ),
      ...withinOne(
        [result, square],
        [
          [-result, square],
          [square - top * top, square],
          [2 * top, bottom],
          [top * top - square, square],
        ],
      ),
      explanation: worked(
        'İkiqat bucaq düsturuna görə',
        'By the double-angle formula',
        'По формуле двойного угла',
        math`\cos 2\alpha = ${isSine ? tex`1 - 2\sin^{2}\alpha` : tex`2\cos^{2}\alpha - 1`} = ${reduced(result, square)}`,
      ),
    };
  }
  const [a, angle] = [2 * dice.int(2, 15), dice.int(11, 44)];
  return {
    question: calculate(
      math`\frac{${a}\sin ${angle}° \cdot \sin ${90 - angle}°}{\cos ${90 + 2 * angle}°}`,
    ),
    ...anyNumber(-a / 2, [a / 2, -a, a, -2 * a]),
    explanation: worked(
      'Çevirmə və ikiqat bucaq düsturlarını tətbiq edirik',
      'Use the reduction and double-angle formulas',
      'Применяем формулы приведения и двойного угла',
      math`\frac{${a}\sin ${angle}°\cos ${angle}°}{-\sin ${2 * angle}°} = \frac{${a / 2}\sin ${2 * angle}°}{-\sin ${2 * angle}°} = ${-a / 2}`,
    ),
  };
});

const tangentOfSum = template('s-tangent-of-sum', [4, 5], (dice, level) => {
  const [a, b] = [dice.int(2, 7), dice.signed(2, 6)];
  if (Math.abs(b) === a) return null;
  const sign = level === 4 ? 1 : -1;
  const [known, wanted] =
    level === 4 ? [tex`\beta`, tex`(\alpha + \beta)`] : [tex`(\alpha + \beta)`, tex`\beta`];
  const [top, bottom] = [b + sign * a, 1 - sign * a * b];
  return {
    question: givenFind([math`\tan\alpha = ${a}`, math`\tan${known} = ${b}`], math`\tan${wanted}`),
    ...anyFraction(
      [top, bottom],
      [
        [top, 1],
        [top, 2 - bottom],
        [-top, bottom],
        [b - sign * a, bottom],
      ],
    ),
    explanation: worked(
      `İki məlum bucağın ${sign > 0 ? 'cəminin' : 'fərqinin'} tangensini tapırıq`,
      `Take the tangent of the ${sign > 0 ? 'sum' : 'difference'} of the two known angles`,
      `Находим тангенс ${sign > 0 ? 'суммы' : 'разности'} двух известных углов`,
      math`\frac{${b}${plus(sign * a)}}{1${plus(-sign * a * b)}} = ${reduced(top, bottom)}`,
    ),
  };
});

export const TRIG_VALUE_KINDS = [tableSum, fromPoint, anyAngle, otherRatio, byTangent, fromSum];
export const TRIG_FORMULA_KINDS = [identity, reduction, addition, doubleAngle, tangentOfSum];
