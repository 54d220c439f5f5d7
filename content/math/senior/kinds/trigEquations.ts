import {
  ACUTE_ANGLES,
  anyFraction,
  anyNumber,
  calculate,
  exactValue,
  expressions,
  inDegrees,
  interval,
  math,
  ofPi,
  plus,
  positive,
  positiveFraction,
  reduced,
  rightTriangle,
  say,
  span,
  sum,
  template,
  terms,
  tex,
  times,
  worked,
  type Ratio,
} from '../writing';

const wave = (ratio: Ratio, inner: string) => `\\${ratio} ${inner}`;
const greatestValue = (curve: string) =>
  say(
    `${curve} funksiyasının ən böyük qiymətini tap.`,
    `Find the greatest value of ${curve}.`,
    `Найди наибольшее значение функции ${curve}.`,
  );

const range = template('s-trig-range', [1, 3], (dice, level) => {
  const [a, b, k, ratio] = [
    dice.int(2, 7),
    dice.signed(1, 8),
    dice.int(2, 5),
    dice.pick(['sin', 'cos'] as const),
  ];
  const part = level === 3 ? `\\${ratio}^{2} x` : wave(ratio, `${k}x`);
  const curve = math`y = ${level === 1 ? times(a, part) + plus(b) : `${b}${plus(-a, part)}`}`;
  const [low, high] = [b - a, level === 3 ? b : b + a];
  const closed = (from: number, to: number) => interval(from, to, true);
  return {
    question:
      level === 1
        ? greatestValue(curve)
        : say(
            `${curve} funksiyasının qiymətlər çoxluğunu tap.`,
            `Find the range of ${curve}.`,
            `Найди множество значений функции ${curve}.`,
          ),
    ...(level === 1
      ? anyNumber(high, [a, low, a * k + b, b + 1])
      : expressions(
          closed(low, high),
          closed(low, b + a),
          closed(low, b),
          closed(b, b + a),
          closed(-a, a),
          closed(b - 1, b + 1),
          closed(-high, -low),
          closed(b - a * k, b + a * k),
        )),
    explanation: worked(
      `$${part}$ ifadəsinin ən kiçik qiyməti ${level === 3 ? 0 : -1}, ən böyük qiyməti 1 olur`,
      `$${part}$ runs from ${level === 3 ? 0 : -1} to 1`,
      `$${part}$ принимает значения от ${level === 3 ? 0 : -1} до 1`,
      math`${low} \le y \le ${high}`,
    ),
  };
});

const period = template('s-trig-period', [2, 3], (dice, level) => {
  const [ratio, a] = [dice.pick<Ratio>(['sin', 'cos', 'tan']), dice.int(2, 5)];
  const [top, bottom] = [dice.int(2, 9), level === 2 ? 1 : dice.int(2, 5)];
  if (top === bottom) return null;
  const base = ratio === 'tan' ? 1 : 2;
  const curve = math`y = ${a}${`\\${ratio}`}(${reduced(top, bottom)}x)`;
  return {
    question: say(
      `${curve} funksiyasının ən kiçik müsbət dövrünü tap.`,
      `Find the smallest positive period of ${curve}.`,
      `Найди наименьший положительный период функции ${curve}.`,
    ),
    ...positiveFraction(
      [base * bottom, top],
      [
        [(3 - base) * bottom, top],
        [base * top, bottom],
        [base, 1],
        [base * bottom, top * a],
      ],
      ofPi,
    ),
    explanation: worked(
      'Əsas dövrü $x$ dəyişəninin əmsalına bölürük',
      'Divide the basic period by the coefficient of $x$',
      'Делим основной период на коэффициент при $x$',
      math`${ofPi(base)} \div ${reduced(top, bottom)} = ${ofPi(base * bottom, top)}`,
    ),
  };
});

const amplitude = template('s-trig-amplitude', [4, 5], (dice, level) => {
  const [[a, b, r], c] = [rightTriangle(dice, 25), dice.signed(1, 9)];
  const isProduct = level === 4;
  const curve = math`y = ${isProduct ? tex`${2 * a}\sin x\cos x` : tex`${a}\sin x - ${b}\cos x`}${plus(c)}`;
  const height = isProduct ? a : r;
  return {
    question: greatestValue(curve),
    ...anyNumber(height + c, isProduct ? [2 * a + c, c, a, c - a] : [a + b + c, a + c, b + c, r]),
    explanation: worked(
      'İfadəni bir sinusa çeviririk, sinus isə vahidi aşmır',
      'Turn it into a single sine, which is at most one',
      'Приводим выражение к одному синусу, а он не больше единицы',
      isProduct
        ? math`y = ${a}\sin 2x${plus(c)}`
        : math`y = \sqrt{${a}^{2} + ${b}^{2}}\sin(x - \varphi)${plus(c)}`,
      math`${height}${plus(c)} = ${height + c}`,
    ),
  };
});

const ferrisWheel = template('s-ferris-wheel', [4, 5], (dice, level) => {
  const [r, gap, sixth] = [2 * dice.int(5, 15), dice.int(1, 4), dice.int(1, 4)];
  const steps = dice.pick([1, 2, 4, 5]);
  const height = r + gap + (steps === 1 || steps === 5 ? -r / 2 : r / 2);
  const law = math`h(t) = ${r + gap} - ${r}\cos\frac{\pi t}{${3 * sixth}}`;
  const [az, en, ru] = [
    `Şeytan çarxının kabinəsinin $t$ dəqiqədən sonra hündürlüyü ${law} metrdir.`,
    `After $t$ minutes a Ferris wheel cabin is ${law} metres high.`,
    `Через $t$ минут кабина колеса обозрения находится на высоте ${law} метров.`,
  ];
  if (level === 4) {
    return {
      question: say(
        `${az} $t = ${steps * sixth}$ olduqda kabinə neçə metr hündürlükdədir?`,
        `${en} How many metres high is it at $t = ${steps * sixth}$?`,
        `${ru} На какой высоте (в метрах) она при $t = ${steps * sixth}$?`,
      ),
      ...positive(height, [2 * (r + gap) - height, r + gap, 2 * r + gap, gap]),
      explanation: worked(
        'Zamanı düsturda yerinə yazırıq',
        'Put the time into the formula',
        'Подставляем время в формулу',
        math`\cos ${ofPi(steps, 3)} = ${exactValue('cos', 60 * steps)}`,
        math`h = ${r + gap}${plus(height - r - gap)} = ${height}`,
      ),
    };
  }
  const first = Math.min(steps, 6 - steps);
  const time = (6 - 2 * first) * sixth;
  return {
    question: say(
      `${az} Bir dövr ərzində kabinə neçə dəqiqə ${height} m hündürlükdən yuxarıda olur?`,
      `${en} For how many minutes of each turn is it higher than ${height} m?`,
      `${ru} Сколько минут за один оборот она находится выше ${height} м?`,
    ),
    ...positive(time, [6 * sixth - time, time / 2, 3 * sixth, 6 * sixth]),
    explanation: worked(
      'Bərabərsizliyi bir dövr üçün həll edirik',
      'Solve the inequality over one turn',
      'Решаем неравенство на одном обороте',
      math`\cos\frac{\pi t}{${3 * sixth}} < ${exactValue('cos', 60 * steps)}`,
      math`${first * sixth} < t < ${(6 - first) * sixth}`,
      math`${(6 - first) * sixth} - ${first * sixth} = ${time}`,
    ),
  };
});

const inverseValues = template('s-inverse-trig', [1, 3], (dice, level) => {
  const pickTerm = () => {
    const [ratio, acute] = [dice.pick<Ratio>(['sin', 'cos', 'tan']), dice.pick(ACUTE_ANGLES)];
    const angle = level === 1 ? acute : ratio === 'cos' ? 180 - acute : -acute;
    return { angle, acute, shown: `\\arc${ratio}(${exactValue(ratio, angle)})` };
  };
  const [first, second, a] = [pickTerm(), pickTerm(), level === 3 ? dice.int(2, 4) : 1];
  if (first.shown === second.shown) return null;
  const total = a * first.angle + second.angle;
  return {
    question: calculate(math`${times(a, first.shown)} + ${second.shown}`),
    ...(level === 1 ? positiveFraction : anyFraction)(
      [total, 180],
      [
        [a * first.angle - second.angle, 180],
        [a * first.acute + second.acute, 180],
        [total + 30, 180],
        [total - 30, 180],
      ],
      ofPi,
    ),
    explanation: worked(
      tex`Arkkosinus $[0\sep \pi]$ parçasından, arksinus və arktangens isə sıfra ən yaxın bucağı verir`,
      tex`An arccosine lies in $[0\sep \pi]$, while an arcsine or arctangent is the angle nearest zero`,
      tex`Арккосинус лежит на отрезке $[0\sep \pi]$, а арксинус и арктангенс дают ближайший к нулю угол`,
      ...[first, second].map(({ shown, angle }) => math`${shown} = ${ofPi(angle, 180)}`),
    ),
  };
});

const smallestRoot = template('s-trig-smallest-root', [1, 4], (dice, level) => {
  const ratio = dice.pick<Ratio>(['sin', 'cos', 'tan']);
  const acute = dice.pick(ACUTE_ANGLES);
  const angle = level < 3 ? acute : ratio === 'sin' ? 180 + acute : 180 - acute;
  const [k, shift] = [level % 2 === 0 ? dice.int(2, 5) : 1, level === 2 ? 0 : 5 * dice.int(1, 5)];
  const root = (angle - shift) / k;
  if (!Number.isInteger(root)) return null;
  const inner = `${times(k, 'x')}${shift ? ` + ${shift}°` : ''}`;
  const equation = math`${`\\${ratio}`}(${inner}) = ${exactValue(ratio, angle)}`;
  return {
    question: say(
      `${equation} tənliyinin ən kiçik müsbət kökünü dərəcə ilə tap.`,
      `Find the smallest positive root of ${equation}, in degrees.`,
      `Найди наименьший положительный корень уравнения ${equation} в градусах.`,
    ),
    ...positive(
      root,
      [
        (angle + shift) / k,
        angle,
        (90 - acute - shift) / k,
        (level < 3 ? 180 - acute - shift : acute - shift) / k,
      ],
      inDegrees,
    ),
    explanation: worked(
      `Funksiya bu qiyməti ilk dəfə ${angle}° bucaqda alır`,
      `The function first takes this value at ${angle}°`,
      `Впервые функция принимает это значение при угле ${angle}°`,
      math`${inner} = ${angle}°`,
      math`x = ${root}°`,
    ),
  };
});

const rootCount = template('s-trig-root-count', [4, 5], (dice, level) => {
  const [ratio, k, turns, angle] = [
    dice.pick(['sin', 'cos'] as const),
    dice.int(2, 6),
    dice.int(1, 3),
    dice.pick([30, 45, 60, 210, 225, 240]),
  ];
  const part = wave(ratio, `${k}x`);
  const [segment, periods] = [math`[0\sep ${ofPi(2 * turns)}]`, k * turns];
  const count = (level === 4 ? 2 : 4) * periods;
  const squared = reduced(1, dice.int(2, 5));
  const equation =
    level === 4
      ? math`${part} = ${exactValue(ratio, angle)}`
      : math`${`\\${ratio}`}^{2} ${k}x = ${squared}`;
  return {
    question: say(
      `${equation} tənliyinin ${segment} parçasında neçə kökü var?`,
      `How many roots does ${equation} have on ${segment}?`,
      `Сколько корней имеет уравнение ${equation} на отрезке ${segment}?`,
    ),
    ...positive(count, [count / 2, 2 * count, count + 1, count / k]),
    explanation: worked(
      `$${part}$ bu parçada ${periods} tam dövr edir, hər dövrdə isə ${count / periods} kök var`,
      `$${part}$ runs through ${periods} full periods here, with ${count / periods} roots in each`,
      `Число полных периодов $${part}$ на отрезке равно ${periods}, и на каждом по ${count / periods} корня`,
      math`${periods} \cdot ${count / periods} = ${count}`,
    ),
  };
});

const quadraticInSine = template('s-trig-quadratic', [5, 5], (dice) => {
  const [ratio, half, other] = [
    dice.pick(['sin', 'cos'] as const),
    dice.signed(1, 1),
    dice.signed(2, 5),
  ];
  const isDisguised = dice.chance();
  const [part, b, c] = [wave(ratio, 'x'), -half - 2 * other, half * other];
  const lead = `\\${isDisguised === (ratio === 'sin') ? 'cos' : 'sin'}^{2} x`;
  const sign = isDisguised ? -1 : 1;
  const equation = math`${terms([
    [2, lead],
    [sign * b, part],
    [isDisguised ? -c - 2 : c, ''],
  ])} = 0`;
  const roots = span(1, 11)
    .map((step) => 30 * step)
    .filter((angle) => exactValue(ratio, angle) === reduced(half, 2));
  const [first = 0, last = 0] = roots;
  return {
    question: say(
      tex`${equation} tənliyinin $0° \le x \le 360°$ şərtini ödəyən ən böyük kökünü tap.`,
      tex`Find the largest root of ${equation} with $0° \le x \le 360°$.`,
      tex`Найди наибольший корень уравнения ${equation}, для которого $0° \le x \le 360°$.`,
    ),
    ...positive(
      last,
      [first, last - 30, last + 30, sum(roots) === 360 ? 540 - last : 480 - last].filter(
        (angle) => angle <= 360,
      ),
      inDegrees,
    ),
    explanation: worked(
      `$t = ${part}$ əvəzləməsi kvadrat tənlik verir. Onun $t = ${other}$ kökü mümkün deyil`,
      `Putting $t = ${part}$ gives a quadratic, whose root $t = ${other}$ is impossible`,
      `Замена $t = ${part}$ даёт квадратное уравнение, корень $t = ${other}$ не подходит`,
      math`${terms([
        [2, 't^{2}'],
        [b, 't'],
        [c, ''],
      ])} = 0`,
      math`${part} = ${reduced(half, 2)}`,
      math`x_{1} = ${first}°`,
      math`x_{2} = ${last}°`,
    ),
  };
});

export const TRIG_GRAPH_KINDS = [range, period, amplitude, ferrisWheel];
export const TRIG_EQUATION_KINDS = [inverseValues, smallestRoot, rootCount, quadraticInSine];
