import { CHARACTERS, say, span, sum } from '../../kit';
import { amount } from './answers';
import { ascending, kind, math, nth, series, worked } from './drafting';

export const mean = kind('mean', [1, 4], (dice, level) => {
  const count = level === 1 ? 3 : dice.int(4, 5);
  const average = dice.int(8, 12 * level + 8);
  const known = span(2, count).map(() => average + dice.signed(1, 7));
  const last = average * count - sum(known);
  if (last <= 0) return null;
  if (level <= 2) {
    const values = [...known, last];
    const list = series(values);
    return {
      question: say(
        `Bu ədədlərin ədədi ortasını tap: ${list.az}.`,
        `Find the mean of these numbers: ${list.en}.`,
        `Найди среднее арифметическое чисел: ${list.ru}.`,
      ),
      ...amount(average, [average * count, nth(values, 1), (average * count) / 2]),
      explanation: worked(
        'Ədədlərin cəmini onların sayına böl',
        'Divide the sum by how many numbers there are',
        'Раздели сумму чисел на их количество',
        math`(${values.join(' + ')}) \div ${count} = ${average}`,
      ),
    };
  }
  const list = series(known);
  return {
    question: say(
      `${list.az} və $x$ ədədlərinin ədədi ortası ${average} olarsa, $x$ neçədir?`,
      `The mean of ${list.en} and $x$ is ${average}. Find $x$.`,
      `Среднее арифметическое чисел ${list.ru} и $x$ равно ${average}. Найди $x$.`,
    ),
    ...amount(last, [average, 2 * average - last, last + average]),
    explanation: worked(
      'Bütün ədədlərin cəmindən məlum ədədləri çıx',
      'Take the known numbers from the sum of them all',
      'Из суммы всех чисел вычти известные',
      math`${average} \times ${count} - ${sum(known)} = ${last}`,
    ),
  };
});

export const neededScore = kind('needed-score', [5, 5], (dice) => {
  const who = dice.pick(CHARACTERS);
  const [tests, now, gain] = [dice.int(3, 7), dice.int(55, 85), dice.int(1, 4)];
  const goal = now + gain;
  const needed = goal * (tests + 1) - now * tests;
  if (needed > 97) return null;
  return {
    question: say(
      `${who.azGenitive} ${tests} test üzrə orta balı ${now} olub. Orta balın ${goal} olması üçün o, növbəti testdə neçə bal toplamalıdır?`,
      `After ${tests} tests ${who.en}'s mean score is ${now}. What score in the next test would raise the mean to ${goal}?`,
      `Средний балл ${who.ruGenitive} после ${tests} тестов равен ${now}. Сколько баллов нужно набрать в следующем тесте, чтобы средний балл стал равен ${goal}?`,
    ),
    ...amount(needed, [goal + gain, needed - gain, needed + gain, goal], undefined, 100),
    explanation: worked(
      'Lazım olan bal cəmindən indiki cəmi çıx',
      'Take the total so far from the total needed',
      'Из нужной суммы баллов вычти уже набранную',
      math`${goal} \times ${tests + 1} - ${now} \times ${tests} = ${needed}`,
    ),
  };
});

export const pieChart = kind('pie-chart', [1, 5], (dice, level) => {
  if (level <= 2) {
    const [a, b] = [dice.int(4, 9), dice.int(2, 8)].map((n) =>
      level === 1 ? 5 * n : 5 * n + dice.int(1, 4),
    ) as [number, number];
    return {
      question: say(
        `Dairəvi diaqrama görə şagirdlərin ${a} faizi futbolu, ${b} faizi şahmatı, qalanları isə güləşi seçib. Neçə faiz güləşi seçib?`,
        `A pie chart shows that ${a}% of pupils chose football, ${b}% chess and the rest wrestling. What percentage chose wrestling?`,
        `По круговой диаграмме ${a}% учеников выбрали футбол, ${b}% — шахматы, остальные — борьбу. Сколько процентов выбрали борьбу?`,
      ),
      ...amount(100 - a - b, [a + b, 100 - a, Math.abs(a - b)], '%'),
      explanation: worked(
        'Bütün dairə 100% edir',
        'The whole circle is 100%',
        'Весь круг — это 100%',
        math`100 - ${a} - ${b} = ${100 - a - b}`,
      ),
    };
  }
  const [all, angle] = [12 * dice.int(3, 30), dice.pick([30, 40, 45, 60, 72, 90, 120, 135, 150])];
  const fans = (all * angle) / 360;
  if (!Number.isInteger(fans)) return null;
  const sector = say(
    `Dairəvi diaqramda şahmat sektorunun bucağı ${angle} dərəcədir.`,
    `In a pie chart of pupils' hobbies, the chess sector is ${angle}°.`,
    `На круговой диаграмме увлечений сектор шахмат равен ${angle}°.`,
  );
  const rule = [
    'Bütün şagirdlərə 360° uyğundur',
    'All the pupils together take 360°',
    'Всем ученикам соответствует 360°',
  ] as const;
  if (level === 5) {
    return {
      question: say(
        `${sector.az} Şahmatı ${fans} şagird seçib. Neçə şagird başqa məşğuliyyət seçib?`,
        `${sector.en} Chess was chosen by ${fans} pupils. How many chose something else?`,
        `${sector.ru} Число выбравших шахматы равно ${fans}. Сколько учеников выбрали другое?`,
      ),
      ...amount(all - fans, [all, all - 2 * fans, all + fans, 360 - angle]),
      explanation: worked(
        ...rule,
        math`${fans} \times 360 \div ${angle} = ${all}`,
        math`${all} - ${fans} = ${all - fans}`,
      ),
    };
  }
  return {
    question: say(
      `${sector.az} Sorğuda ${all} şagird iştirak edib. Neçə şagird şahmatı seçib?`,
      `${sector.en} The chart covers ${all} pupils. How many chose chess?`,
      `${sector.ru} Число опрошенных учеников равно ${all}. Сколько из них выбрали шахматы?`,
    ),
    ...amount(fans, [2 * fans, all - fans, 360 / angle, fans / 2]),
    explanation: worked(...rule, math`${all} \times ${angle} \div 360 = ${fans}`),
  };
});

export const median = kind('median', [2, 4], (dice, level) => {
  const values = dice.sample(span(3, 40), level === 4 ? 6 : 2 * level + 1);
  const [sorted, list] = [ascending(values), series(values)];
  const [low, high] = [Math.floor((values.length - 1) / 2), Math.floor(values.length / 2)];
  const middleOf = (row: number[]) => (nth(row, low) + nth(row, high)) / 2;
  const [right, row] = [middleOf(sorted), series(sorted)];
  return {
    question: say(
      `Bu ədədlərin medianını tap: ${list.az}.`,
      `Find the median of these numbers: ${list.en}.`,
      `Найди медиану чисел: ${list.ru}.`,
    ),
    ...amount(right, [
      middleOf(values),
      nth(sorted, low - 1),
      nth(sorted, high + 1),
      nth(sorted, high),
    ]),
    explanation: worked(
      `Artan sıra ilə düz: ${row.az}. Median ${level === 4 ? 'ortadakı iki ədədin ədədi ortasıdır' : 'ortadakı ədəddir'}`,
      `Put them in order: ${row.en}. The median is ${level === 4 ? 'the mean of the middle two' : 'the middle one'}`,
      `Упорядочи числа: ${row.ru}. Медиана — ${level === 4 ? 'полусумма двух средних' : 'число посередине'}`,
      `${right}`,
    ),
  };
});

export const dataRange = kind('data-range', [1, 2], (dice, level) => {
  const values = dice.sample(span(12, 20 + 14 * level), 3 + 2 * level);
  const [least, most, list] = [Math.min(...values), Math.max(...values), series(values)];
  return {
    question: say(
      `Kitabxanaya gələnlərin günlər üzrə sayı: ${list.az}. Ən böyük və ən kiçik göstəricinin fərqi neçədir?`,
      `A library counted its visitors each day: ${list.en}. What is the range of the counts?`,
      `Число посетителей библиотеки по дням: ${list.ru}. Чему равна разность наибольшего и наименьшего значений?`,
    ),
    ...amount(most - least, [
      most,
      Math.abs(nth(values, 0) - nth(values, values.length - 1)),
      least,
    ]),
    explanation: worked(
      'Ən böyük ədəddən ən kiçiyini çıx',
      'Take the smallest count from the greatest',
      'Из наибольшего числа вычти наименьшее',
      math`${most} - ${least} = ${most - least}`,
    ),
  };
});
