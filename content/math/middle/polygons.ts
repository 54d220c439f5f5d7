import { gcd, say, UNITS } from '../../kit';
import { degrees } from './angles';
import { amount } from './answers';
import { differentRolls, kind, math, worked } from './drafting';

export const polygonAngles = kind('polygon-angles', [1, 5], (dice, level) => {
  if (level === 1) {
    const [a, b, c] = differentRolls(dice, 65, 120);
    const right = 360 - a - b - c;
    return {
      question: say(
        `Dördbucaqlının üç bucağı ${a}°, ${b}° və ${c}° olarsa, dördüncü bucağını tap.`,
        `Three angles of a quadrilateral are ${a}°, ${b}° and ${c}°. Find the fourth.`,
        `Три угла четырёхугольника равны ${a}°, ${b}° и ${c}°. Найди четвёртый.`,
      ),
      ...degrees(right, [180 - right, right + 10, right - 10]),
      explanation: worked(
        'Dördbucaqlının bucaqlarının cəmi 360 dərəcədir',
        'The angles of a quadrilateral add up to 360°',
        'Сумма углов четырёхугольника равна 360°',
        math`360° - ${a + b + c}° = ${right}°`,
      ),
    };
  }
  const n = level <= 3 ? dice.int(5, 22) : dice.pick([5, 6, 8, 9, 10, 12, 15, 18, 20, 24, 30, 36]);
  const [total, outer] = [180 * (n - 2), 360 / n];
  const rule = [
    'Qabarıq çoxbucaqlının bucaqlarının cəmi $180°(n - 2)$ olur',
    'The angles of a convex polygon add up to $180°(n - 2)$',
    'Сумма углов выпуклого многоугольника равна $180°(n - 2)$',
  ] as const;
  if (level === 2) {
    return {
      question: say(
        `${n} tərəfi olan qabarıq çoxbucaqlının daxili bucaqlarının cəmini tap.`,
        `Find the sum of the interior angles of a convex polygon with ${n} sides.`,
        `Найди сумму углов выпуклого ${n}-угольника.`,
      ),
      ...amount(total, [total + 360, total + 180, total - 180, total - 360], '°'),
      explanation: worked(...rule, math`180° \times ${n - 2} = ${total}°`),
    };
  }
  if (level === 3) {
    return {
      question: say(
        `Qabarıq çoxbucaqlının daxili bucaqlarının cəmi ${total}° olarsa, onun neçə tərəfi var?`,
        `The interior angles of a convex polygon add up to ${total}°. How many sides has it?`,
        `Сумма углов выпуклого многоугольника равна ${total}°. Сколько у него сторон?`,
      ),
      ...amount(n, [n - 2, n + 2]),
      explanation: worked(...rule, math`n = ${total} \div 180 + 2 = ${n}`),
    };
  }
  const diagonals = (n * (n - 3)) / 2;
  return {
    question: say(
      `Düzgün çoxbucaqlının daxili bucağı ${180 - outer}° olarsa, onun neçə ${level === 4 ? 'tərəfi' : 'diaqonalı'} var?`,
      `Each interior angle of a regular polygon is ${180 - outer}°. How many ${level === 4 ? 'sides' : 'diagonals'} has it?`,
      `Угол правильного многоугольника равен ${180 - outer}°. Сколько у него ${level === 4 ? 'сторон' : 'диагоналей'}?`,
    ),
    ...(level === 4
      ? amount(n, [n / 2, outer, n + 2])
      : amount(diagonals, [2 * diagonals, diagonals + n, n, diagonals - n])),
    explanation: worked(
      `Hər xarici bucaq ${outer}°, onların cəmi isə 360 dərəcədir`,
      `Each exterior angle is ${outer}°, and together they make 360°`,
      `Каждый внешний угол равен ${outer}°, а их сумма — 360°`,
      math`n = 360 \div ${outer} = ${n}`,
      ...(level === 5 ? [math`\frac{n(n - 3)}{2} = ${diagonals}`] : []),
    ),
  };
});

export const parallelogram = kind('parallelogram', [1, 5], (dice, level) => {
  if (level === 1 || level === 3) {
    const acute = dice.int(25, 85);
    return {
      question:
        level === 1
          ? say(
              `Paraleloqramın iti bucağı ${acute}° olarsa, kor bucağını tap.`,
              `The acute angle of a parallelogram is ${acute}°. Find its obtuse angle.`,
              `Острый угол параллелограмма равен ${acute}°. Найди его тупой угол.`,
            )
          : say(
              `Paraleloqramın iki bucağının cəmi ${2 * acute}° olarsa, kor bucağını tap.`,
              `Two angles of a parallelogram add up to ${2 * acute}°. Find its obtuse angle.`,
              `Сумма двух углов параллелограмма равна ${2 * acute}°. Найди его тупой угол.`,
            ),
      ...amount(
        180 - acute,
        [90 + acute, 2 * acute, 190 - acute, 170 - acute].filter((n) => n > 90),
        '°',
      ),
      explanation: worked(
        'Paraleloqramın qarşı bucaqları bərabərdir, bir tərəfə bitişik bucaqlarının cəmi 180 dərəcədir',
        'Opposite angles of a parallelogram are equal, and neighbouring ones make 180°',
        'Противоположные углы параллелограмма равны, а соседние дают в сумме 180°',
        math`180° - ${level === 1 ? `${acute}°` : `${2 * acute}° \\div 2`} = ${180 - acute}°`,
      ),
    };
  }
  const [a, gap] = differentRolls(dice, 2, 16);
  const [b, around] = [a + gap, 4 * a + 2 * gap];
  if (level === 5) {
    return {
      question: say(
        `$ABCD$ paraleloqramında $A$ bucağının tənböləni $BC$ tərəfini $K$ nöqtəsində kəsir. $BK = ${a}$ sm, $KC = ${gap}$ sm olarsa, perimetri tap.`,
        `In parallelogram $ABCD$ the bisector of angle $A$ meets side $BC$ at $K$. If $BK = ${a}$ cm and $KC = ${gap}$ cm, find the perimeter.`,
        `В параллелограмме $ABCD$ биссектриса угла $A$ пересекает сторону $BC$ в точке $K$. Найди периметр, если $BK = ${a}$ см и $KC = ${gap}$ см.`,
      ),
      ...amount(around, [4 * gap + 2 * a, around / 2, 4 * b, 2 * b], UNITS.cm),
      explanation: worked(
        'Çarpaz bucaqlar bərabər olduğundan $ABK$ üçbucağı bərabəryanlıdır',
        'Alternate angles are equal, so triangle $ABK$ is isosceles',
        'Накрест лежащие углы равны, поэтому треугольник $ABK$ равнобедренный',
        `$AB = BK = ${a}$`,
        math`2(${a} + ${b}) = ${around}`,
      ),
    };
  }
  const told =
    level === 2
      ? say(`kiçik tərəfi ${a} sm`, `its shorter side is ${a} cm`, `меньшая сторона ${a} см`)
      : say(
          `tərəflərinin fərqi ${gap} sm`,
          `its sides differ by ${gap} cm`,
          `разность сторон ${gap} см`,
        );
  return {
    question: say(
      `Paraleloqramın perimetri ${around} sm, ${told.az} olarsa, böyük tərəfini tap.`,
      `A parallelogram's perimeter is ${around} cm, and ${told.en}. Find the longer side.`,
      `Периметр параллелограмма ${around} см, ${told.ru}. Найди большую сторону.`,
    ),
    ...amount(b, [2 * b, a + b, a], UNITS.cm),
    explanation: worked(
      'İki qonşu tərəfin cəmi perimetrin yarısıdır',
      'Two neighbouring sides make half the perimeter',
      'Две соседние стороны дают половину периметра',
      level === 2 ? math`${a + b} - ${a} = ${b}` : math`(${a + b} + ${gap}) \div 2 = ${b}`,
    ),
  };
});

export const midline = kind('midline', [1, 5], (dice, level) => {
  const [short, half] = [dice.int(3, 20), dice.int(2, 9)];
  const [long, middle] = [short + 2 * half, short + half];
  const rule = [
    'Trapesiyanın orta xətti oturacaqların cəminin yarısına bərabərdir',
    'The midline of a trapezium is half the sum of its bases',
    'Средняя линия трапеции равна полусумме оснований',
  ] as const;
  if (level === 1 || level === 5) {
    const bases = say(
      `Trapesiyanın oturacaqları ${short} sm və ${long} santimetrdir.`,
      `The bases of a trapezium are ${short} cm and ${long} cm.`,
      `Основания трапеции равны ${short} см и ${long} см.`,
    );
    const asked =
      level === 1
        ? say('Orta xəttini', 'its midline', 'её среднюю линию')
        : say(
            'Diaqonalların orta nöqtələri arasındakı məsafəni',
            'the distance between the midpoints of its diagonals',
            'расстояние между серединами диагоналей',
          );
    return {
      question: say(
        `${bases.az} ${asked.az} tap.`,
        `${bases.en} Find ${asked.en}.`,
        `${bases.ru} Найди ${asked.ru}.`,
      ),
      ...amount(level === 1 ? middle : half, [middle, half, 2 * half, 2 * middle], UNITS.cm),
      explanation:
        level === 1
          ? worked(...rule, math`(${short} + ${long}) \div 2 = ${middle}`)
          : worked(
              'Yan tərəfin ortasını diaqonalların ortaları ilə birləşdirən parçalar üçbucaqların orta xətləridir və oturacaqların yarısına bərabərdir. Onların fərqini tap',
              "The segments from a leg's midpoint to the diagonals' midpoints are midlines of triangles, so each is half of a base. Take their difference",
              'Отрезки от середины боковой стороны до середин диагоналей — средние линии треугольников, они равны половинам оснований. Найди их разность',
              math`${long} \div 2 - ${short} \div 2 = ${half}`,
            ),
    };
  }
  const told =
    level === 4
      ? say(
          `oturacaqlarının fərqi ${2 * half} sm`,
          `its bases differ by ${2 * half} cm`,
          `разность оснований ${2 * half} см`,
        )
      : say(
          `kiçik oturacağı ${short} sm`,
          `its shorter base is ${short} cm`,
          `меньшее основание ${short} см`,
        );
  return {
    question: say(
      `Trapesiyanın orta xətti ${middle} sm, ${told.az} olarsa, böyük oturacağını tap.`,
      `The midline of a trapezium is ${middle} cm, and ${told.en}. Find the longer base.`,
      `Средняя линия трапеции ${middle} см, ${told.ru}. Найди большее основание.`,
    ),
    ...amount(long, [2 * middle, middle + short, middle + 2 * half, short], UNITS.cm),
    explanation: worked(
      ...rule,
      level === 4
        ? math`(2 \times ${middle} + ${2 * half}) \div 2 = ${long}`
        : math`2 \times ${middle} - ${short} = ${long}`,
    ),
  };
});

export const similarSides = kind('similar-sides', [1, 4], (dice, level) => {
  const [m, n] = differentRolls(dice, 2, 8);
  const p = level === 1 ? 1 : dice.int(2, 4);
  const q = p + dice.int(1, 4);
  if (gcd(p, q) > 1) return null;
  const answer = amount(
    q * n,
    [p * n + (q - p) * m, level === 4 ? (p * n * (q - p)) / p : (p * m * n) / q, q * n + q, q * m],
    UNITS.cm,
  );
  if (level === 4) {
    const given = `$BM = ${p * m}$, $MA = ${(q - p) * m}$, $MN = ${p * n}$`;
    return {
      question: say(
        `$ABC$ üçbucağında $M$ nöqtəsi $AB$, $N$ nöqtəsi $BC$ tərəfi üzərindədir və $MN \\parallel AC$. Santimetrlə ${given}. $AC$ tərəfini tap.`,
        `In triangle $ABC$, $M$ is on $AB$, $N$ is on $BC$ and $MN \\parallel AC$. In centimetres, ${given}. Find $AC$.`,
        `В треугольнике $ABC$ точка $M$ лежит на $AB$, $N$ — на $BC$ и $MN \\parallel AC$. В сантиметрах ${given}. Найди $AC$.`,
      ),
      ...answer,
      explanation: worked(
        `$MBN$ və $ABC$ üçbucaqları oxşardır, $BA = ${q * m}$`,
        `Triangles $MBN$ and $ABC$ are similar, and $BA = ${q * m}$`,
        `Треугольники $MBN$ и $ABC$ подобны, $BA = ${q * m}$`,
        math`AC = ${p * n} \times \frac{${q * m}}{${p * m}} = ${q * n}`,
      ),
    };
  }
  const [similar, ab, bc, de] = [
    math`\triangle ABC \sim \triangle DEF`,
    `$AB = ${p * m}$`,
    `$BC = ${p * n}$`,
    `$DE = ${q * m}$`,
  ];
  return {
    question: say(
      `${similar}, ${ab} sm, ${bc} sm, ${de} sm. $EF$ tərəfini tap.`,
      `${similar}, with ${ab} cm, ${bc} cm and ${de} cm. Find $EF$.`,
      `${similar}, ${ab} см, ${bc} см, ${de} см. Найди $EF$.`,
    ),
    ...answer,
    explanation: worked(
      'Oxşar üçbucaqların uyğun tərəfləri mütənasibdir',
      'Matching sides of similar triangles are in proportion',
      'Соответственные стороны подобных треугольников пропорциональны',
      math`EF = ${p * n} \times \frac{${q * m}}{${p * m}} = ${q * n}`,
    ),
  };
});

export const shadow = kind('shadow', [2, 5], (dice, level) => {
  const [height, length, times] = [
    dice.int(15, 19) / 10,
    dice.int(2, 6),
    dice.int(2, level === 5 ? 5 : 8),
  ];
  const tall = height * times;
  if (level === 5) {
    return {
      question: say(
        `Boyu ${height} m olan adam fənər dirəyindən ${length * (times - 1)} m aralıda dayanıb. Onun kölgəsi ${length} m olarsa, fənər hansı hündürlükdədir?`,
        `A person ${height} m tall stands ${length * (times - 1)} m from a lamp post and casts a shadow of ${length} m. How high is the lamp?`,
        `Человек ростом ${height} м стоит в ${length * (times - 1)} м от фонарного столба и отбрасывает тень длиной ${length} м. На какой высоте фонарь?`,
      ),
      ...amount(tall, [tall - height, tall + height, height * length], UNITS.m),
      explanation: worked(
        'Böyük üçbucağın oturacağı dirəkdən kölgənin ucuna qədərdir',
        'The base of the large triangle runs from the post to the tip of the shadow',
        'Основание большого треугольника идёт от столба до конца тени',
        math`${height} \times \frac{${length * (times - 1)} + ${length}}{${length}} = ${tall}`,
      ),
    };
  }
  return {
    question: say(
      `Hündürlüyü ${height} m olan payanın kölgəsi ${length} m, həmin anda çinarın kölgəsi isə ${length * times} metrdir. Çinarın hündürlüyünü tap.`,
      `A post ${height} m tall casts a shadow of ${length} m, while a plane tree casts one of ${length * times} m. How tall is the tree?`,
      `Шест высотой ${height} м отбрасывает тень ${length} м, а платан в тот же момент — ${length * times} м. Какова высота платана?`,
    ),
    ...amount(tall, [height + length * (times - 1), tall - height, tall + height], UNITS.m),
    explanation: worked(
      'Hündürlüklər kölgələrlə mütənasibdir',
      'Heights are in proportion to shadows',
      'Высоты пропорциональны длинам теней',
      math`${height} \times \frac{${length * times}}{${length}} = ${tall}`,
    ),
  };
});

export const similarAreas = kind('similar-areas', [3, 5], (dice, level) => {
  const [p, k, side] = [level === 3 ? 1 : dice.int(2, 4), dice.int(2, 12), dice.int(5, 12)];
  const q = p + dice.int(1, 4);
  if (gcd(p, q) > 1) return null;
  const [small, large] = [k * p * p, k * q * q];
  const rule = [
    'Sahələrin nisbəti oxşarlıq əmsalının kvadratına bərabərdir',
    'Areas are in the ratio of the squares of the lengths',
    'Отношение площадей равно квадрату коэффициента подобия',
  ] as const;
  if (level === 5) {
    // A triangle of this perimeter could not hold a larger area.
    if (21 * small > (p * side * 2) ** 2) return null;
    return {
      question: say(
        `Oxşar üçbucaqların sahələri ${small} sm² və ${large} kvadrat santimetrdir. Kiçik üçbucağın perimetri ${2 * p * side} sm olarsa, böyüyünün perimetrini tap.`,
        `Two similar triangles have areas ${small} cm² and ${large} cm². The smaller has perimeter ${2 * p * side} cm. Find the perimeter of the larger.`,
        `Площади подобных треугольников ${small} см² и ${large} см². Периметр меньшего ${2 * p * side} см. Найди периметр большего.`,
      ),
      ...amount(
        2 * q * side,
        [(2 * side * q * q) / p, 2 * p * side + large - small, q * side],
        UNITS.cm,
      ),
      explanation: worked(
        ...rule,
        math`k = \sqrt{\frac{${large}}{${small}}} = \frac{${q}}{${p}}`,
        math`${2 * p * side} \times \frac{${q}}{${p}} = ${2 * q * side}`,
      ),
    };
  }
  return {
    question: say(
      `Oxşar üçbucaqların uyğun tərəflərinin nisbəti $${p} : ${q}$ kimidir. Kiçik üçbucağın sahəsi ${small} sm² olarsa, böyüyünün sahəsini tap.`,
      `Matching sides of two similar triangles are in the ratio $${p} : ${q}$. The smaller has area ${small} cm². Find the area of the larger.`,
      `Стороны подобных треугольников относятся как $${p} : ${q}$. Площадь меньшего ${small} см². Найди площадь большего.`,
    ),
    ...amount(large, [k * p * q, 2 * k * p * q, large + small, (large * q) / p], UNITS.cm2),
    explanation: worked(...rule, math`${small} \times \frac{${q}^2}{${p}^2} = ${large}`),
  };
});

export const diagonalAngles = kind('diagonal-angles', [2, 4], (dice, level) => {
  const angle = dice.int(16, 43);
  if (level === 3) {
    return {
      question: say(
        `Düzbucaqlının diaqonalı böyük tərəflə ${angle} dərəcəlik bucaq əmələ gətirir. Diaqonallar arasındakı iti bucağı tap.`,
        `A rectangle's diagonal makes ${angle}° with its longer side. Find the acute angle between the diagonals.`,
        `Диагональ прямоугольника образует с большей стороной угол ${angle}°. Найди острый угол между диагоналями.`,
      ),
      ...amount(2 * angle, [angle, 90 - angle, 90 - 2 * angle], '°', 90),
      explanation: worked(
        'Diaqonalların yarıları bərabərdir və bərabəryanlı üçbucaq yaradır. Axtarılan bucaq onun xarici bucağıdır',
        'The half-diagonals are equal and form an isosceles triangle. The angle asked for is its exterior angle',
        'Половины диагоналей равны и образуют равнобедренный треугольник. Искомый угол — его внешний угол',
        math`${angle}° + ${angle}° = ${2 * angle}°`,
      ),
    };
  }
  const [asked, right] =
    level === 2
      ? [say('iti', 'acute', 'острый'), 2 * angle]
      : [say('kor', 'obtuse', 'тупой'), 180 - 2 * angle];
  return {
    question: say(
      `Rombun böyük diaqonalı tərəflə ${angle} dərəcəlik bucaq əmələ gətirir. Rombun ${asked.az} bucağını tap.`,
      `The longer diagonal of a rhombus makes ${angle}° with a side. Find the ${asked.en} angle of the rhombus.`,
      `Большая диагональ ромба образует со стороной угол ${angle}°. Найди ${asked.ru} угол ромба.`,
    ),
    ...degrees(right, level === 2 ? [angle, 90 - angle] : [180 - angle, 90 + angle]),
    explanation: worked(
      'Rombun diaqonalı onun bucağını yarıya bölür',
      'A diagonal of a rhombus halves its angle',
      'Диагональ ромба делит его угол пополам',
      math`2 \times ${angle}° = ${2 * angle}°`,
      ...(level === 4 ? [math`180° - ${2 * angle}° = ${right}°`] : []),
    ),
  };
});
