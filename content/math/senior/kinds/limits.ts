import {
  above,
  anyFraction,
  anyNumber,
  bracketed,
  cancelled,
  factor,
  linear,
  math,
  over,
  plus,
  polynomial,
  positiveFraction,
  say,
  template,
  termsAt,
  tex,
  times,
  valueAt,
  withRoots,
  worked,
} from '../writing';

const INFINITY = tex`\infty`;
const limit = (target: number | string, body: string) => tex`\lim_{x \to ${target}} ${body}`;
const findLimit = (target: number | string, body: string) =>
  above(say('Limiti hesabla:', 'Find the limit:', 'Вычисли предел:'), math`${limit(target, body)}`);

const bySubstitution = template('s-limit-substitution', [1, 1], (dice) => {
  const [a, p] = [dice.signed(1, 4), [dice.int(1, 3), dice.signed(1, 6), dice.signed(1, 9)]];
  return {
    question: findLimit(a, `(${polynomial(p)})`),
    ...anyNumber(valueAt(p, a), [valueAt(p, -a), valueAt(p, 0), -valueAt(p, a)]),
    explanation: worked(
      `Çoxhədli kəsilməzdir, ona görə $x = ${a}$ yazmaq kifayətdir`,
      `A polynomial is continuous, so substitute $x = ${a}$`,
      `Многочлен непрерывен, поэтому достаточно подставить $x = ${a}$`,
      math`${termsAt(p, a)} = ${valueAt(p, a)}`,
    ),
  };
});

const byCancelling = template('s-limit-cancelling', [2, 4], (dice, level) => {
  const a = dice.signed(1, level === 2 ? 12 : 5);
  const [b, c] = [level === 2 ? -a : dice.signed(1, 7), dice.signed(1, 6)];
  if (b === a || c === a || b === c) return null;
  const [bottom, divisor] = level === 4 ? [withRoots([a, c]), a - c] : [[1, -a], 1];
  const rest = level === 4 ? over(linear(1, -b), linear(1, -c)) : factor(b);
  return {
    question: findLimit(a, over(polynomial(withRoots([a, b])), polynomial(bottom))),
    ...anyFraction(
      [a - b, divisor],
      [
        [0, 1],
        [1, 1],
        [b - a, divisor],
        [a + b, level === 4 ? a + c : 1],
      ],
    ),
    explanation: worked(
      `Surət və məxrəci ortaq $${factor(a)}$ vuruğuna ixtisar edirik`,
      `Cancel the common factor $${factor(a)}$`,
      `Сокращаем дробь на общий множитель $${factor(a)}$`,
      math`${limit(a, rest)} = ${divisor === 1 ? a - b : cancelled(a - b, divisor)}`,
    ),
  };
});

const atInfinity = template('s-limit-infinity', [1, 3], (dice, level) => {
  const [a, b, c, d] = [dice.int(2, 9), dice.signed(1, 9), dice.int(2, 7), dice.signed(1, 9)];
  if (a * d === b * c) return null;
  const top =
    level === 1 ? linear(a, b) : level === 2 ? polynomial([a, b, 0]) : `(${linear(a, b)})^{2}`;
  const bottom =
    level === 1 ? linear(c, d) : level === 2 ? polynomial([c, 0, d]) : `${d} - ${c}x^{2}`;
  const [upper, lower] = level === 3 ? [a * a, -c] : [a, c];
  const highest = level === 1 ? '$x$' : '$x^{2}$';
  return {
    question: findLimit(INFINITY, over(top, bottom)),
    ...anyFraction(
      [upper, lower],
      [[b, d], [lower, upper], level === 3 ? [a, lower] : [0, 1], [-upper, lower]],
    ),
    explanation: worked(
      `Surət və məxrəci ${highest} ifadəsinə bölsək, kiçik dərəcəli hədlər sıfra yaxınlaşar və baş əmsalların nisbəti qalar`,
      `Divide top and bottom by ${highest}. The lower terms tend to zero, leaving the ratio of the leading coefficients`,
      `Делим числитель и знаменатель на ${highest}. Младшие члены стремятся к нулю, остаётся отношение старших коэффициентов`,
      math`${cancelled(upper, lower)}`,
    ),
  };
});

const ofSines = template('s-limit-sine', [3, 5], (dice, level) => {
  const [a, b] = [dice.int(2, 9), dice.int(2, 9)];
  if (a === b) return null;
  if (level === 5) {
    return {
      question: findLimit(0, over(tex`1 - \cos ${a}x`, tex`x\sin ${b}x`)),
      ...positiveFraction(
        [a * a, 2 * b],
        [
          [a, b],
          [a * a, b],
          [a, 2 * b],
          [a * a, 4 * b],
        ],
      ),
      explanation: worked(
        tex`$1 - \cos t = 2\sin^{2}\frac{t}{2}$ düsturunu tətbiq edib kiçik bucağın sinusunu bucağın özü ilə əvəz edirik`,
        tex`Use $1 - \cos t = 2\sin^{2}\frac{t}{2}$ and replace the sine of a small angle by the angle`,
        tex`Применяем формулу $1 - \cos t = 2\sin^{2}\frac{t}{2}$ и заменяем синус малого угла самим углом`,
        math`\frac{${a * a}x^{2}}{2 \cdot ${b}x^{2}} = ${cancelled(a * a, 2 * b)}`,
      ),
    };
  }
  return {
    question: findLimit(
      0,
      level === 3 ? over(tex`\sin ${a}x`, `${b}x`) : over(tex`\tan ${a}x`, tex`\sin ${b}x`),
    ),
    ...positiveFraction(
      [a, b],
      [
        [b, a],
        [1, 1],
        [1, b],
        [a, 1],
      ],
    ),
    explanation: worked(
      'Bucaq sıfra yaxınlaşdıqda onun sinusunun və tangensinin bucağa nisbəti vahidə yaxınlaşır. Qalır',
      'As an angle tends to zero, the ratio of its sine or tangent to the angle tends to one. What remains is',
      'Когда угол стремится к нулю, отношение его синуса или тангенса к самому углу стремится к единице. Остаётся',
      math`\frac{${a}x}{${b}x} = ${cancelled(a, b)}`,
    ),
  };
});

const byConjugate = template('s-limit-conjugate', [4, 5], (dice, level) => {
  const [a, root, k, b] = [dice.int(1, 7), dice.int(2, 6), dice.int(1, 5), dice.signed(1, 9)];
  const conjugate = (...steps: string[]) =>
    worked(
      'Qoşma ifadəyə vurub bölürük',
      'Multiply and divide by the conjugate',
      'Умножаем и делим на сопряжённое выражение',
      ...steps,
    );
  if (level === 4) {
    const radicand = tex`\sqrt{${linear(k, root * root - k * a)}}`;
    return {
      question: findLimit(a, over(`${radicand} - ${root}`, linear(1, -a))),
      ...positiveFraction(
        [k, 2 * root],
        [
          [k, root],
          [2 * root, k],
          [1, 2 * root],
          [k, root * root],
        ],
      ),
      explanation: conjugate(
        math`${limit(a, over(k, `${radicand} + ${root}`))} = ${cancelled(k, 2 * root)}`,
      ),
    };
  }
  const [radicand, line] = [tex`\sqrt{${polynomial([k * k, b, 0])}}`, times(k, 'x')];
  return {
    question: findLimit(`+${INFINITY}`, `(${radicand} - ${line})`),
    ...anyFraction(
      [b, 2 * k],
      [
        [0, 1],
        [b, k],
        [-b, 2 * k],
        [b, 1],
      ],
    ),
    explanation: conjugate(
      math`${limit(`+${INFINITY}`, over(times(b, 'x'), `${radicand} + ${line}`))} = ${cancelled(b, 2 * k)}`,
    ),
  };
});

const limitLaws = template('s-limit-laws', [1, 2], (dice, level) => {
  const [a, f, g, k] = [dice.int(1, 5), dice.signed(2, 6), dice.signed(2, 6), dice.int(2, 5)];
  const body = (u: string, v: string) =>
    level === 1 ? tex`${k} \cdot ${u} + ${v}` : tex`${u} \cdot ${v} - ${k} \cdot ${v}`;
  const result = level === 1 ? k * f + g : f * g - k * g;
  const [first, second, wanted] = [
    math`${limit(a, 'f(x)')} = ${f}`,
    math`${limit(a, 'g(x)')} = ${g}`,
    math`${limit(a, `(${body('f(x)', 'g(x)')})`)}`,
  ];
  return {
    question: above(
      say(
        `${first} və ${second} olarsa, limiti hesabla:`,
        `Given ${first} and ${second}, find:`,
        `Известно, что ${first} и ${second}. Вычисли:`,
      ),
      wanted,
    ),
    ...anyNumber(
      result,
      level === 1
        ? [k * (f + g), k * f - g, f + g, result * a]
        : [f * g + k * g, f * g - k, f + g - k * g],
    ),
    explanation: worked(
      'Cəmin və hasilin limiti limitlərin cəminə və hasilinə bərabərdir',
      'The limit of a sum or product is the sum or product of the limits',
      'Предел суммы и произведения равен сумме и произведению пределов',
      math`${body(bracketed(f), bracketed(g))} = ${result}`,
    ),
  };
});

const continuity = template('s-continuity', [4, 5], (dice, level) => {
  const [a, k, b] = [dice.signed(1, 4), dice.signed(1, 6), dice.signed(1, 9)];
  const value = k * a + b;
  if (value === 0) return null;
  const left =
    level === 4
      ? polynomial([1, 0, value - a * a])
      : over(polynomial(withRoots([a, a - value])), linear(1, -a));
  const [first, second] = [math`f(x) = ${left}`, math`f(x) = kx${plus(b)}`];
  const [before, after] = [math`x < ${a}`, math`x \ge ${a}`];
  return {
    question: say(
      `${before} olduqda ${first}, ${after} olduqda isə ${second}. $k$ ədədinin hansı qiymətində funksiya kəsilməzdir?`,
      `${first} for ${before}, and ${second} for ${after}. For what $k$ is the function continuous?`,
      `${first} при ${before} и ${second} при ${after}. При каком $k$ функция непрерывна?`,
    ),
    ...anyNumber(k, [-k, value, value - b, (value + b) / a]),
    explanation: worked(
      `$x = ${a}$ nöqtəsində sol limit funksiyanın qiymətinə bərabər olmalıdır`,
      `At $x = ${a}$ the limit from the left must equal the value of the function`,
      `В точке $x = ${a}$ предел слева должен равняться значению функции`,
      math`${limit(a, level === 4 ? `(${left})` : factor(a - value))} = ${value}`,
      math`${linear(a, b, 'k')} = ${value}`,
      math`k = ${k}`,
    ),
  };
});

export const LIMIT_KINDS = [
  bySubstitution,
  limitLaws,
  byCancelling,
  atInfinity,
  ofSines,
  byConjugate,
  continuity,
];
