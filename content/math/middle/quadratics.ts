import { bracketed, gcd, over, polynomial, reduced, say, UNITS } from '../../kit';
import { amount, signedAmount, signedFraction } from './answers';
import { kind, math, nth, signedRolls, solveEquation, worked } from './drafting';

const equation = (...coefficients: number[]) => `$${polynomial(coefficients)} = 0$`;
const askRoot = (source: string, isLarger: boolean) =>
  say(
    `${source} tənliyinin ${isLarger ? 'böyük' : 'kiçik'} kökünü tap.`,
    `Find the ${isLarger ? 'larger' : 'smaller'} root of ${source}.`,
    `Найди ${isLarger ? 'больший' : 'меньший'} корень уравнения ${source}.`,
  );

export const incompleteQuadratic = kind('incomplete-quadratic', [1, 2], (dice, level) => {
  const [a, r] = [dice.int(1, 6), dice.signed(2, 12)];
  if (level === 1) {
    return {
      question: askRoot(equation(a, 0, -a * r * r), r > 0),
      ...signedAmount(r, [-r, r * r, -r * r, a * r]),
      explanation: worked(
        'Əvvəlcə $x^2$ ifadəsini tap. İki əks kök alınır',
        'Isolate the square. There are two opposite roots',
        'Вырази квадрат. Получаются два противоположных корня',
        `$x^2 = ${r * r}$`,
        math`x = \pm ${Math.abs(r)}`,
      ),
    };
  }
  return {
    question: askRoot(equation(a, -a * r, 0), r > 0),
    ...signedAmount(r, [-r, 0, a * r, -a * r]),
    explanation: worked(
      'Ortaq vuruğu mötərizə xaricinə çıxar',
      'Take out the common factor',
      'Вынеси общий множитель',
      math`${polynomial([a, 0])}(${polynomial([1, -r])}) = 0`,
      '$x_1 = 0$',
      `$x_2 = ${r}$`,
    ),
  };
});

export const solveQuadratic = kind('solve-quadratic', [2, 5], (dice, level) => {
  const [p, q] = level === 2 ? [dice.int(1, 9), dice.int(1, 9)] : signedRolls(dice, 1, 9);
  const a = level === 4 ? dice.int(2, 5) : 1;
  if (p === a * q || gcd(p, a) > 1 || p === -a * q) return null;
  const [b, c, isLarger] = [-(p + a * q), p * q, dice.chance()];
  const [top, other] = p > a * q === isLarger ? [p, a * q] : [a * q, p];
  const [gap, shift] = [Math.abs(top - other), dice.signed(1, 6)];
  const source =
    level === 5
      ? `$x(${polynomial([1, shift])}) = ${polynomial([shift - b, -c])}$`
      : equation(a, b, c);
  return {
    question: askRoot(source, isLarger),
    ...(level === 4
      ? signedFraction(
          [top, a],
          [
            [other, a],
            [-top, a],
            [-other, a],
            [top, 1],
          ],
        )
      : signedAmount(top, [other, -top, -other, 2 * top])),
    explanation: worked(
      `${equation(a, b, c)} tənliyi üçün`,
      `For ${equation(a, b, c)}`,
      `Для уравнения ${equation(a, b, c)}`,
      `$D = ${gap * gap}$`,
      math`x = ${over(`${-b} ${isLarger ? '+' : '-'} ${gap}`, 2 * a)} = ${reduced(top, a)}`,
    ),
  };
});

export const discriminant = kind('discriminant', [1, 5], (dice, level) => {
  const [b, c] = signedRolls(dice, 1, 9);
  const a = level === 1 ? 1 : dice.int(2, 5);
  if (level <= 3) {
    const right = b * b - 4 * a * c;
    return {
      question: say(
        `${equation(a, b, c)} tənliyinin diskriminantını tap.`,
        `Find the discriminant of ${equation(a, b, c)}.`,
        `Найди дискриминант уравнения ${equation(a, b, c)}.`,
      ),
      ...signedAmount(right, [b * b + 4 * a * c, -b * b - 4 * a * c, b * b - a * c, -right]),
      explanation: worked(
        '$D = b^2 - 4ac$ düsturuna görə',
        'By the formula $D = b^2 - 4ac$',
        'По формуле $D = b^2 - 4ac$',
        math`${bracketed(b)}^2 - 4 \times ${a} \times ${bracketed(c)} = ${right}`,
      ),
    };
  }
  const shift = level === 5 ? c : 0;
  const [middle, last] = [2 * a * b, a * b * b];
  const free = polynomial([1, shift], 'k');
  const source = `$${polynomial([a, middle, 0])} + ${free} = 0$`;
  return {
    question: say(
      `$k$ ədədinin hansı qiymətində ${source} tənliyinin kökləri bərabərdir?`,
      `For which $k$ does ${source} have equal roots?`,
      `При каком $k$ корни уравнения ${source} совпадают?`,
    ),
    ...signedAmount(last - shift, [b * b - shift, -last - shift, last + shift, a * last - shift]),
    explanation: worked(
      'Diskriminant sıfır olmalıdır',
      'The discriminant must be zero',
      'Дискриминант должен равняться нулю',
      math`${middle ** 2} - ${4 * a}${shift ? `(${free})` : free} = 0`,
      `$k = ${last - shift}$`,
    ),
  };
});

export const vieta = kind('vieta', [1, 5], (dice, level) => {
  const [p, q] = signedRolls(dice, 1, 9);
  if (p === q || p === -q) return null;
  const a = level === 3 ? dice.int(2, 4) : 1;
  const [total, product] = [p + q, p * q];
  const source = equation(a, -a * total, a * product);
  const [asked, working, answer] = nth(
    [
      ['x_1 + x_2', '', signedAmount(total, [-total, product, -product])],
      ['x_1 x_2', '', signedAmount(product, [-product, total, -total])],
      [
        'x_1 + x_2 + x_1 x_2',
        `${total} + ${bracketed(product)} = ${total + product}`,
        signedAmount(total + product, [product - total, a * (total + product), total - product]),
      ],
      [
        'x_1^2 + x_2^2',
        `${bracketed(total)}^2 - 2 \\times ${bracketed(product)} = ${p * p + q * q}`,
        amount(p * p + q * q, [
          total ** 2,
          total ** 2 + 2 * product,
          total ** 2 - product,
          total ** 2 - 4 * product,
        ]),
      ],
      [
        `${over(1, 'x_1')} + ${over(1, 'x_2')}`,
        `${over('x_1 + x_2', 'x_1 x_2')} = ${reduced(total, product)}`,
        signedFraction(
          [total, product],
          [
            [-total, product],
            [product, total],
            [1, total],
            [-product, total],
          ],
        ),
      ],
    ] as const,
    level - 1,
  );
  return {
    question: say(
      `${source} tənliyinin kökləri $x_1$ və $x_2$ olarsa, $${asked}$ ifadəsinin qiymətini tap.`,
      `The roots of ${source} are $x_1$ and $x_2$. Find $${asked}$.`,
      `Корни уравнения ${source} равны $x_1$ и $x_2$. Найди $${asked}$.`,
    ),
    ...answer,
    explanation: worked(
      'Viyet teoreminə görə',
      "By Vieta's formulas",
      'По теореме Виета',
      math`x_1 + x_2 = -\frac{b}{a} = ${total}`,
      math`x_1 x_2 = \frac{c}{a} = ${product}`,
      ...(working ? [`$${working}$`] : []),
    ),
  };
});

export const otherRoot = kind('other-root', [2, 4], (dice, level) => {
  const [p, q] = signedRolls(dice, 2, 9);
  if (Math.abs(p) === Math.abs(q)) return null;
  const source =
    level === 3
      ? `$${polynomial([1, -p - q, 0])} + k = 0$`
      : `$x^2 + kx ${p * q < 0 ? '-' : '+'} ${Math.abs(p * q)} = 0$`;
  const asked =
    level === 4
      ? say('$k$ əmsalını', '$k$', '$k$')
      : say('digər kökü', 'the other root', 'другой корень');
  const viaProduct = math`x_2 = ${p * q} \div ${bracketed(p)} = ${q}`;
  return {
    question: say(
      `${source} tənliyinin bir kökü ${p} olarsa, ${asked.az} tap.`,
      `One root of ${source} is ${p}. Find ${asked.en}.`,
      `Один из корней уравнения ${source} равен ${p}. Найди ${asked.ru}.`,
    ),
    ...(level === 4
      ? signedAmount(-p - q, [p + q, q, p - q, q - p])
      : signedAmount(q, [-q, -p, -2 * p - q, p + q])),
    explanation: worked(
      'Köklərin hasili sərbəst həddə, cəmi isə ikinci əmsalın əksinə bərabərdir',
      'The roots multiply to the constant term, and add to minus the middle coefficient',
      'Произведение корней равно свободному члену, а сумма — второму коэффициенту с обратным знаком',
      level === 3 ? math`x_2 = ${p + q} - ${bracketed(p)} = ${q}` : viaProduct,
      ...(level === 4 ? [math`k = -(${p} + ${bracketed(q)}) = ${-p - q}`] : []),
    ),
  };
});

export const quadraticStory = kind('quadratic-story', [3, 5], (dice, level) => {
  const [x, gap] = [dice.int(5, 22), dice.int(2, 9)];
  const rule = [
    'Tənlik qur və onun müsbət kökünü götür',
    'Write an equation and take its positive root',
    'Составь уравнение и возьми положительный корень',
  ] as const;
  if (level === 5) {
    const games = (x * (x - 1)) / 2;
    return {
      question: say(
        `Şahmat turnirində hər iki iştirakçı bir dəfə qarşılaşdı və cəmi ${games} oyun keçirildi. Turnirdə neçə iştirakçı var idi?`,
        `In a chess tournament every two players met once, making ${games} games in all. How many players were there?`,
        `В шахматном турнире каждые два участника сыграли по одной партии. Общее число партий равно ${games}. Сколько было участников?`,
      ),
      ...amount(x, [x - 1, Math.round(Math.sqrt(games))]),
      explanation: worked(
        ...rule,
        math`\frac{x(x - 1)}{2} = ${games}`,
        equation(1, -1, -2 * games),
        `$x = ${x}$`,
      ),
    };
  }
  const area = x * (x + gap);
  const asked =
    level === 3 ? say('enini', 'width', 'ширину') : say('perimetrini', 'perimeter', 'периметр');
  return {
    question: say(
      `Düzbucaqlı meydançanın uzunluğu enindən ${gap} m çoxdur, sahəsi isə ${area} kvadrat metrdir. Onun ${asked.az} tap.`,
      `A rectangular playground is ${gap} m longer than it is wide, and its area is ${area} m². Find its ${asked.en}.`,
      `Длина прямоугольной площадки на ${gap} м больше ширины, а площадь равна ${area} м². Найди её ${asked.ru}.`,
    ),
    ...(level === 3
      ? amount(x, [x + gap, x - gap], UNITS.m)
      : amount(4 * x + 2 * gap, [2 * x + gap, 4 * x, 4 * x + 4 * gap, 4 * x + 6 * gap], UNITS.m)),
    explanation: worked(
      ...rule,
      math`x(x + ${gap}) = ${area}`,
      `$x = ${x}$`,
      ...(level === 4 ? [math`2(${x} + ${x + gap}) = ${4 * x + 2 * gap}`] : []),
    ),
  };
});

export const rationalEquation = kind('rational-equation', [2, 5], (dice, level) => {
  const [x, p, q] = signedRolls(dice, 1, 9);
  const k = dice.int(2, 6);
  if (x === -p || x === -q || p === q || x === p) return null;
  if (level === 5) {
    return {
      question: solveEquation(`${over(polynomial([1, -x - p, x * p]), polynomial([1, -p]))} = 0`),
      ...signedAmount(x, [p, -x, -p]),
      explanation: say(
        `Surətin kökləri ${x} və ${p} olur. $x = ${p}$ məxrəci sıfıra çevirir, ona görə yalnız $x = ${x}$ qalır.`,
        `The numerator has roots ${x} and ${p}. But $x = ${p}$ makes the denominator zero, which leaves $x = ${x}$.`,
        `Корни числителя равны ${x} и ${p}. При $x = ${p}$ знаменатель равен нулю, поэтому остаётся $x = ${x}$.`,
      ),
    };
  }
  const [left, right] = [polynomial([1, p]), polynomial([1, q])];
  const common = gcd(x + p, x + q);
  const [a, b] = [(x + p) / common, (x + q) / common];
  if (x + p < 0 || (level === 4 && (a < 2 || b < 2))) return null;
  const moved = polynomial([1, k * (x + p) - x]);
  const [source, step] = nth(
    [
      [`${over(k * (x + p), left)} = ${k}`, `${k}(${left}) = ${k * (x + p)}`],
      [`${over(moved, left)} = ${k}`, `${moved} = ${k}(${left})`],
      [`${over(a, left)} = ${over(b, right)}`, `${a}(${right}) = ${b}(${left})`],
    ] as const,
    level - 2,
  );
  return {
    question: solveEquation(source),
    ...signedAmount(x, [-x, -p, x + p, x + 2 * p]),
    explanation: worked(
      'Məxrəcdən azad ol və kökün məxrəci sıfıra çevirmədiyini yoxla',
      'Clear the denominators, and check that the root makes none of them zero',
      'Избавься от знаменателей и проверь, что корень не обращает их в ноль',
      `$${step}$`,
      `$x = ${x}$`,
    ),
  };
});

export const lateTrain = kind('late-train', [5, 5], (dice) => {
  const [speed, gain, hours] = [5 * dice.int(8, 18), 5 * dice.int(1, 6), dice.int(1, 2)];
  const far = (hours * speed * (speed + gain)) / gain;
  if (!Number.isInteger(far) || far > 900) return null;
  return {
    question: say(
      `Qatar sürətini ${gain} km/saat artırsa, ${far} km yolu ${hours} saat tez gedər. Qatarın indiki sürətini tap.`,
      `If a train went ${gain} km/h faster, it would cover ${far} km in ${hours} h less. Find its present speed.`,
      `Если поезд увеличит скорость на ${gain} км/ч, он пройдёт ${far} км на ${hours} ч быстрее. Найди его нынешнюю скорость.`,
    ),
    ...amount(speed, [speed + gain, speed - gain], UNITS.kmPerH),
    explanation: worked(
      'Vaxtların fərqinə görə tənlik qur',
      'The difference of the two times gives an equation',
      'Составь уравнение для разности времён',
      math`${over(far, 'x')} - ${over(far, `x + ${gain}`)} = ${hours}`,
      math`x(x + ${gain}) = ${speed * (speed + gain)}`,
      `$x = ${speed}$`,
    ),
  };
});
