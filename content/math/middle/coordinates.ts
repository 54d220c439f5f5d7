import { bracketed, polynomial, say, UNITS, counted, MANAT } from '../../kit';
import { amount, formulas, signedAmount } from './answers';
import { kind, math, nth, point, signedRolls, worked } from './drafting';

const points = (right: string, wrong: (readonly [number, number])[]) =>
  formulas(
    right,
    wrong.map(([x, y]) => point(x, y)),
  );

export const quadrant = kind('quadrant', [1, 2], (dice, level) => {
  const [x, y] = signedRolls(dice, 1, 9 * level);
  const name = y > 0 ? (x > 0 ? 'I' : 'II') : x < 0 ? 'III' : 'IV';
  const at = `$A${point(x, y)}$`;
  return {
    question: say(
      `${at} nöqtəsi hansı rübdə yerləşir?`,
      `In which quadrant is the point ${at}?`,
      `В какой координатной четверти лежит точка ${at}?`,
    ),
    right: name,
    wrong: ['I', 'II', 'III', 'IV'],
    explanation: say(
      `Nöqtə başlanğıcdan ${x > 0 ? 'sağda' : 'solda'} və ${y > 0 ? 'yuxarıdadır' : 'aşağıdadır'}. Rüblər sağ yuxarıdan saat əqrəbinin əksinə sayılır: ${name} rüb.`,
      `The point is ${x > 0 ? 'right' : 'left'} of the origin and ${y > 0 ? 'above' : 'below'} it. Counting anticlockwise from the top right, that is quadrant ${name}.`,
      `Точка лежит ${x > 0 ? 'правее' : 'левее'} и ${y > 0 ? 'выше' : 'ниже'} начала координат. Считая против часовой стрелки от правой верхней, это четверть ${name}.`,
    ),
  };
});

export const movePoint = kind('move-point', [1, 5], (dice, level) => {
  const [x, y, dx, dy] = signedRolls(dice, 1, 9);
  if (Math.abs(x) === Math.abs(y)) return null;
  const at = `$A${point(x, y)}$`;
  if (level <= 2) {
    const [across, up] = [Math.abs(dx), Math.abs(dy)];
    return {
      question: say(
        `${at} nöqtəsini ${across} vahid ${dx > 0 ? 'sağa' : 'sola'} və ${up} vahid ${dy > 0 ? 'yuxarı' : 'aşağı'} köçürdülər. Hansı nöqtə alındı?`,
        `The point ${at} moves ${across} ${dx > 0 ? 'right' : 'left'} and ${up} ${dy > 0 ? 'up' : 'down'}. Where is it now?`,
        `Точку ${at} сдвинули на ${across} ${dx > 0 ? 'вправо' : 'влево'} и на ${up} ${dy > 0 ? 'вверх' : 'вниз'}. Какая точка получилась?`,
      ),
      ...points(point(x + dx, y + dy), [
        [x - dx, y + dy],
        [x + dx, y - dy],
        [x - dx, y - dy],
        [x + dy, y + dx],
      ]),
      explanation: worked(
        'Üfüqi hərəkət absisi, şaquli hərəkət ordinatı dəyişir',
        'Moving across changes $x$, and moving up or down changes $y$',
        'Сдвиг по горизонтали меняет абсциссу, а по вертикали — ординату',
        math`${x} + ${bracketed(dx)} = ${x + dx}`,
        math`${y} + ${bracketed(dy)} = ${y + dy}`,
      ),
    };
  }
  if (level === 3) {
    const [axis, flipped, right] = dice.chance()
      ? ['Ox', 'y', point(x, -y)]
      : ['Oy', 'x', point(-x, y)];
    return {
      question: say(
        `$${axis}$ oxuna nəzərən ${at} nöqtəsinə simmetrik olan nöqtəni tap.`,
        `Find the reflection of ${at} in the axis $${axis}$.`,
        `Найди точку, симметричную точке ${at} относительно оси $${axis}$.`,
      ),
      ...points(right, [
        [x, -y],
        [-x, y],
        [-x, -y],
        [y, x],
        [-y, -x],
      ]),
      explanation: worked(
        `Yalnız $${flipped}$ koordinatının işarəsi dəyişir`,
        `Only the $${flipped}$ coordinate changes sign`,
        `Меняется только знак координаты $${flipped}$`,
        `$${right}$`,
      ),
    };
  }
  const [mx, my, bx, by] = [x + dx, y + dy, x + 2 * dx, y + 2 * dy];
  if (level === 4) {
    const other = `$B${point(bx, by)}$`;
    return {
      question: say(
        `Ucları ${at} və ${other} olan parçanın orta nöqtəsini tap.`,
        `Find the midpoint of the segment from ${at} to ${other}.`,
        `Найди середину отрезка с концами ${at} и ${other}.`,
      ),
      ...points(point(mx, my), [
        [dx, dy],
        [2 * mx, 2 * my],
        [my, mx],
        [mx, dy],
        [dx, my],
      ]),
      explanation: worked(
        'Uyğun koordinatların ədədi ortasını tap',
        'Take the mean of each pair of coordinates',
        'Найди полусуммы соответствующих координат',
        math`(${x} + ${bracketed(bx)}) \div 2 = ${mx}`,
        math`(${y} + ${bracketed(by)}) \div 2 = ${my}`,
      ),
    };
  }
  const middle = `$M${point(mx, my)}$`;
  return {
    question: say(
      `${middle} nöqtəsi $AB$ parçasının ortasıdır. ${at} olarsa, $B$ nöqtəsini tap.`,
      `${middle} is the midpoint of $AB$, with ${at}. Find $B$.`,
      `${middle} — середина отрезка $AB$, причём ${at}. Найди точку $B$.`,
    ),
    ...points(point(bx, by), [
      [x - dx, y - dy],
      [x + mx, y + my],
      [dx, dy],
      [bx, y - dy],
      [x - dx, by],
    ]),
    explanation: worked(
      'Ucdan ortaya olan yerdəyişməni bir daha təkrarla',
      'Repeat the move from $A$ to $M$ once more',
      'Повтори сдвиг от $A$ к $M$ ещё раз',
      math`${mx} + ${bracketed(dx)} = ${bx}`,
      math`${my} + ${bracketed(dy)} = ${by}`,
    ),
  };
});

export const gridRectangle = kind('grid-rectangle', [3, 5], (dice, level) => {
  const [left, low, right, high] = [
    -dice.int(1, 7),
    -dice.int(1, 7),
    dice.int(1, 8),
    dice.int(1, 8),
  ];
  const [wide, tall] = [right - left, high - low];
  const corners = [
    `$A${point(left, low)}$`,
    `$B${point(left, high)}$`,
    `$C${point(right, high)}$`,
  ].join(', ');
  const [asked, answer, working] = nth(
    [
      [
        say(
          '$ABCD$ düzbucaqlısının perimetrini',
          'perimeter of rectangle $ABCD$',
          'периметр прямоугольника $ABCD$',
        ),
        2 * (wide + tall),
        `2 \\times (${tall} + ${wide})`,
      ],
      [
        say(
          '$ABCD$ düzbucaqlısının sahəsini',
          'area of rectangle $ABCD$',
          'площадь прямоугольника $ABCD$',
        ),
        wide * tall,
        `${tall} \\times ${wide}`,
      ],
      [
        say('$ABC$ üçbucağının sahəsini', 'area of triangle $ABC$', 'площадь треугольника $ABC$'),
        (wide * tall) / 2,
        `${tall} \\times ${wide} \\div 2`,
      ],
    ] as const,
    level - 3,
  );
  return {
    question: say(
      `${corners} nöqtələri verilib. ${asked.az} tap.`,
      `Given ${corners}, find the ${asked.en}.`,
      `Даны точки ${corners}. Найди ${asked.ru}.`,
    ),
    ...amount(answer, [wide * tall, 2 * (wide + tall), wide + tall, right * high]),
    explanation: worked(
      'Tərəflərin uzunluqları koordinatların fərqidir',
      'The sides are differences of coordinates',
      'Длины сторон равны разностям координат',
      math`AB = ${high} - (${low}) = ${tall}`,
      math`BC = ${right} - (${left}) = ${wide}`,
      math`${working} = ${answer}`,
    ),
  };
});

export const functionValue = kind('function-value', [1, 3], (dice, level) => {
  const [k, b, x] = signedRolls(dice, 2, 9);
  const [line, y] = [`$y = ${polynomial([k, b])}$`, k * x + b];
  if (level === 3) {
    return {
      question: say(
        `${line} funksiyası arqumentin hansı qiymətində $y = ${y}$ qiymətini alır?`,
        `For which $x$ does the function ${line} give $y = ${y}$?`,
        `При каком $x$ функция ${line} принимает значение $y = ${y}$?`,
      ),
      ...signedAmount(x, [-x, (y + b) / k, k * x]),
      explanation: worked(
        'Funksiyanın qiymətini düsturda yaz və tənliyi həll et',
        'Put the value into the formula and solve',
        'Подставь значение в формулу и реши уравнение',
        math`${polynomial([k, b])} = ${y}`,
        math`${k}x = ${k * x}`,
        `$x = ${x}$`,
      ),
    };
  }
  if ((level === 1) !== x > 0) return null;
  return {
    question: say(
      `${line} funksiyasının $x = ${x}$ olduqda qiymətini tap.`,
      `Find the value of the function ${line} at $x = ${x}$.`,
      `Найди значение функции ${line} при $x = ${x}$.`,
    ),
    ...signedAmount(y, [-k * x + b, k * x - b, -y, k + x + b]),
    explanation: worked(
      'Arqumentin qiymətini düsturda yerinə yaz',
      'Put the number in place of $x$',
      'Подставь число вместо $x$',
      math`${k} \times ${bracketed(x)} + ${bracketed(b)} = ${y}`,
    ),
  };
});

export const pointOnLine = kind('point-on-line', [2, 3], (dice, level) => {
  const [k, b, x] = signedRolls(dice, 2, 3 * level);
  const [line, y] = [`$y = ${polynomial([k, b])}$`, k * x + b];
  const others: [number, number][] = [
    [y, x],
    [x, k * x - b],
    [-x, y],
    [x + 1, y],
    [x - 1, y + k],
    [-x, -y],
  ];
  return {
    question: say(
      `Hansı nöqtə ${line} funksiyasının qrafiki üzərindədir?`,
      `Which point lies on the graph of ${line}?`,
      `Какая точка лежит на графике функции ${line}?`,
    ),
    ...points(
      point(x, y),
      dice.shuffle(others).filter(([p, q]) => q !== k * p + b),
    ),
    explanation: worked(
      'Qrafik üzərindəki nöqtənin koordinatları düsturu ödəyir',
      'The coordinates of a point on the graph fit the formula',
      'Координаты точки графика удовлетворяют формуле',
      math`${k} \times ${bracketed(x)} + ${bracketed(b)} = ${y}`,
    ),
  };
});

export const lineThroughPoints = kind('line-through-points', [4, 5], (dice, level) => {
  const [k, b, x] = signedRolls(dice, 2, 6);
  const next = x + dice.int(2, 4);
  const [y, nextY] = [k * x + b, k * next + b];
  const [first, second] = [`$A${point(x, y)}$`, `$B${point(next, nextY)}$`];
  const slope = math`k = \frac{${nextY} - ${bracketed(y)}}{${next} - ${bracketed(x)}} = ${k}`;
  const asked = level === 4 ? 'k' : 'b';
  return {
    question: say(
      `$y = kx + b$ düz xətti ${first} və ${second} nöqtələrindən keçir. $${asked}$ ədədini tap.`,
      `The line $y = kx + b$ passes through ${first} and ${second}. Find $${asked}$.`,
      `Прямая $y = kx + b$ проходит через точки ${first} и ${second}. Найди $${asked}$.`,
    ),
    ...(level === 4 ? signedAmount(k, [-k, nextY - y, b]) : signedAmount(b, [-b, k, y + k * x])),
    explanation: worked(
      'Bucaq əmsalı ordinatların fərqinin absislərin fərqinə nisbətidir',
      'The slope is the change in $y$ over the change in $x$',
      'Угловой коэффициент равен отношению разности ординат к разности абсцисс',
      slope,
      ...(level === 5 ? [math`b = ${y} - ${bracketed(k * x)} = ${b}`] : []),
    ),
  };
});

export const taxiFare = kind('taxi-fare', [1, 5], (dice, level) => {
  const [start, rate, far] = [dice.int(2, 5), dice.pick([40, 50, 60, 75, 80]), dice.int(4, 30)];
  const fare = (km: number) => start + (rate * km) / 100;
  const [base, paid] = [counted(start, MANAT), counted(fare(far), MANAT)];
  const tariff = say(
    `Taksiyə minmək ${base.az}, hər kilometr isə ${rate} qəpikdir.`,
    `A taxi charges ${base.en} to start and ${rate} qapiks a kilometre.`,
    `Посадка в такси стоит ${base.ru}, а каждый километр — ${rate} гяпиков.`,
  );
  const rule = [
    `Gediş haqqı $y = ${rate / 100}x + ${start}$ düsturu ilə tapılır`,
    `The fare is $y = ${rate / 100}x + ${start}$`,
    `Стоимость поездки равна $y = ${rate / 100}x + ${start}$`,
  ] as const;
  if (level <= 2) {
    if ((level === 1) !== Number.isInteger(fare(far))) return null;
    return {
      question: say(
        `${tariff.az} ${far} km yol neçəyə başa gəlir?`,
        `${tariff.en} What does a ride of ${far} km cost?`,
        `${tariff.ru} Сколько стоит поездка на ${far} км?`,
      ),
      ...amount(fare(far), [fare(far) - start, fare(far) + start, start + far], MANAT),
      explanation: worked(...rule, math`${rate / 100} \times ${far} + ${start} = ${fare(far)}`),
    };
  }
  if (level <= 4) {
    return {
      question: say(
        `${tariff.az} Sərnişin ${paid.az} ödədi. O, nə qədər yol gedib?`,
        `${tariff.en} A passenger paid ${paid.en}. How long was the ride?`,
        `${tariff.ru} Пассажир заплатил ${paid.ru}. Сколько он проехал?`,
      ),
      ...amount(far, [(100 * fare(far)) / rate, far - start, far + start], UNITS.km),
      explanation: worked(...rule, math`x = (${fare(far)} - ${start}) \div ${rate / 100} = ${far}`),
    };
  }
  const [longer, asked] = [far + dice.pick([5, 10]), far + dice.int(12, 20)];
  const more = counted(fare(longer), MANAT);
  return {
    question: say(
      `Taksidə minmə haqqı və hər kilometrin qiyməti sabitdir. ${far} km yol ${paid.az}, ${longer} km yol ${more.az}dır. ${asked} km yol neçəyədir?`,
      `A taxi has a fixed starting charge and a fixed price a kilometre. ${far} km costs ${paid.en}, and ${longer} km costs ${more.en}. What does ${asked} km cost?`,
      `В такси плата за посадку и цена каждого километра постоянны. Поездка на ${far} км стоит ${paid.ru}, на ${longer} км — ${more.ru}. Сколько стоит поездка на ${asked} км?`,
    ),
    ...amount(
      fare(asked),
      [fare(asked) - start, fare(asked) + start, fare(asked + 1), fare(asked - 1)],
      MANAT,
    ),
    explanation: worked(
      'Fərqlərə görə bir kilometrin qiymətini tap',
      'The differences give the price of a kilometre',
      'По разностям найди цену километра',
      math`${(rate * (longer - far)) / 100} \div ${longer - far} = ${rate / 100}`,
      math`${fare(far)} + ${asked - far} \times ${rate / 100} = ${fare(asked)}`,
    ),
  };
});
