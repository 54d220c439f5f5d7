import {
  anyNumber,
  binomial,
  cancelled,
  decimalChance,
  fractionChance,
  lcm,
  math,
  positive,
  reduced,
  ruForm,
  say,
  sentences,
  span,
  sum,
  template,
  tex,
  tidy,
  worked,
} from '../writing';

const bag = (red: number, blue: number) =>
  say(
    `Torbada ${red} qırmızı və ${blue} mavi kürəcik var.`,
    `A bag holds ${red} red and ${blue} blue balls.`,
    `В мешке ${red} ${ruForm(red, 'красный', 'красных', 'красных')} и ${blue} ${ruForm(blue, 'синий шар', 'синих шара', 'синих шаров')}.`,
  );
const favourable = (...steps: string[]) =>
  worked(
    'Əlverişli halların sayını bütün halların sayına bölürük',
    'Divide the favourable outcomes by all outcomes',
    'Делим число благоприятных исходов на число всех исходов',
    ...steps,
  );

const balls = template('s-drawing-balls', [1, 4], (dice, level) => {
  const [red, blue] = [dice.int(2, level === 1 ? 14 : 8), dice.int(2, level === 1 ? 14 : 8)];
  const n = red + blue;
  const pairs = n * (n - 1);
  if (level === 1) {
    return {
      question: sentences(
        bag(red, blue),
        say(
          'Təsadüfi çıxarılan kürəciyin qırmızı olması ehtimalını tap.',
          'One is drawn at random. Find the probability that it is red.',
          'Найди вероятность того, что наугад вынутый шар — красный.',
        ),
      ),
      ...fractionChance(
        [red, n],
        [
          [blue, n],
          [red, blue],
          [1, red],
          [1, n],
        ],
      ),
      explanation: favourable(math`${cancelled(red, n)}`),
    };
  }
  if (level === 2) {
    return {
      question: sentences(
        bag(red, blue),
        say(
          'Bir kürəcik çıxarılıb geri qoyulur, sonra yenə biri çıxarılır. Hər ikisinin qırmızı olması ehtimalını tap.',
          'One is drawn and put back, then one is drawn again. Find the probability that both are red.',
          'Шар вынимают, возвращают и снова вынимают шар. Найди вероятность того, что оба раза он красный.',
        ),
      ),
      ...fractionChance(
        [red * red, n * n],
        [
          [red * (red - 1), pairs],
          [red, n],
          [blue * blue, n * n],
          [red, n * n],
        ],
      ),
      explanation: worked(
        'Asılı olmayan hadisələrin ehtimalları vurulur',
        'The probabilities of independent events multiply',
        'Вероятности независимых событий перемножаются',
        math`\frac{${red}}{${n}} \cdot \frac{${red}}{${n}} = ${reduced(red * red, n * n)}`,
      ),
    };
  }
  const isMixed = level === 4;
  const good = isMixed ? 2 * red * blue : red * (red - 1);
  return {
    question: sentences(
      bag(red, blue),
      say(
        `Eyni anda iki kürəcik çıxarılır. ${isMixed ? 'Onların müxtəlif rəngdə' : 'Hər ikisinin qırmızı'} olması ehtimalını tap.`,
        `Two are drawn together. Find the probability that ${isMixed ? 'their colours differ' : 'both are red'}.`,
        `Вынимают сразу два шара. Найди вероятность того, что ${isMixed ? 'они разного цвета' : 'оба красные'}.`,
      ),
    ),
    ...fractionChance(
      [good, pairs],
      [
        isMixed ? [good, 2 * pairs] : [red * red, n * n],
        [good, n * n],
        [pairs - good, pairs],
        [red, n],
      ],
    ),
    explanation: worked(
      `İkinci kürəcik qalanlar arasından seçilir${isMixed ? ', rənglərin isə iki mümkün sırası var' : ''}`,
      `The second ball comes from those left${isMixed ? ', and the colours can come in either order' : ''}`,
      `Второй шар выбирается из оставшихся${isMixed ? ', а цвета могут идти в любом порядке' : ''}`,
      math`${isMixed ? tex`2 \cdot ` : ''}\frac{${red}}{${n}} \cdot \frac{${isMixed ? blue : red - 1}}{${n - 1}} = ${reduced(good, pairs)}`,
    ),
  };
});

const tickets = template('s-numbered-cards', [2, 5], (dice, level) => {
  const [n, a, b] = [10 * dice.int(2, 10), dice.int(2, 7), dice.int(3, 9)];
  const ofA = span(1, n).filter((card) => card % a === 0);
  const [first, second, both] = [
    ofA.length,
    Math.floor(n / b),
    ofA.filter((card) => card % b === 0).length,
  ];
  if (a === b || (level > 2 && (b % a === 0 || a % b === 0 || both === 0))) return null;
  const drawn = say(
    `Üzərində 1, 2, …, ${n} ədədləri yazılmış kartlardan biri təsadüfi seçilir.`,
    `One of the cards numbered 1, 2, …, ${n} is picked at random.`,
    `Из карточек с числами 1, 2, …, ${n} наугад выбирают одну.`,
  );
  if (level === 5) {
    return {
      question: sentences(
        drawn,
        say(
          `Onun ${a} ədədinə bölündüyü məlumdur. ${b} ədədinə də bölünməsi ehtimalını tap.`,
          `Its number turns out to be divisible by ${a}. Find the probability that it is also divisible by ${b}.`,
          `Известно, что число на ней делится на ${a}. Найди вероятность того, что оно делится и на ${b}.`,
        ),
      ),
      ...fractionChance(
        [both, first],
        [
          [both, n],
          [both, second],
          [second, n],
          [first, n],
        ],
      ),
      explanation: worked(
        `İndi yalnız ${a} ədədinə bölünən ${first} kart mümkündür, onlardan ${both} kart uyğundur`,
        `Only the ${first} multiples of ${a} are now possible, and ${both} of them will do`,
        `Теперь возможны только числа, кратные ${a}. Их ${first}, а подходящих среди них ${both}`,
        math`${cancelled(both, first)}`,
      ),
    };
  }
  const [az, en, ru, good, count] =
    level === 2
      ? [
          `${a} ədədinə bölünməməsi`,
          `not divisible by ${a}`,
          `не делится на ${a}`,
          n - first,
          `${n} - ${first}`,
        ]
      : level === 3
        ? [
            `həm ${a}, həm də ${b} ədədinə bölünməsi`,
            `divisible by both ${a} and ${b}`,
            `делится и на ${a}, и на ${b}`,
            both,
            both,
          ]
        : [
            `${a} və ${b} ədədlərindən ən azı birinə bölünməsi`,
            `divisible by at least one of ${a} and ${b}`,
            `делится хотя бы на одно из чисел ${a} и ${b}`,
            first + second - both,
            `${first} + ${second} - ${both}`,
          ];
  return {
    question: sentences(
      drawn,
      say(
        `Kartdakı ədədin ${az} ehtimalını tap.`,
        `Find the probability that its number is ${en}.`,
        `Найди вероятность того, что число на ней ${ru}.`,
      ),
    ),
    ...fractionChance(
      [good, n],
      [
        [n - good, n],
        [first + second, n],
        [first, n],
        [good - both, n],
      ],
    ),
    explanation:
      level === 2
        ? favourable(math`\frac{${count}}{${n}} = ${reduced(good, n)}`)
        : worked(
            `Hər iki ədədə bölünənlər ${lcm(a, b)} ədədinin misilləridir${level === 4 ? ', onları iki dəfə saymırıq' : ''}`,
            `Numbers divisible by both are the multiples of ${lcm(a, b)}${level === 4 ? ', and must not be counted twice' : ''}`,
            `На оба числа делятся кратные ${lcm(a, b)}${level === 4 ? ', их нельзя считать дважды' : ''}`,
            math`${level === 4 ? tex`\frac{${count}}{${n}} = ${reduced(good, n)}` : cancelled(good, n)}`,
          ),
  };
});

const archers = template('s-two-archers', [3, 5], (dice, level) => {
  const [p, q] = [dice.int(2, 9) / 10, dice.int(2, 9) / 10];
  const [miss, slip] = [tidy(1 - p), tidy(1 - q)];
  const [both, one, some] = [p * q, p * slip + miss * q, 1 - miss * slip];
  const [az, en, ru, result, working] =
    level === 3
      ? ['Hər ikisinin hədəfi vurması', 'both hit', 'попадут оба', both, tex`${p} \cdot ${q}`]
      : level === 4
        ? [
            'Ən azı birinin hədəfi vurması',
            'at least one hits',
            'попадёт хотя бы один',
            some,
            tex`1 - ${miss} \cdot ${slip}`,
          ]
        : [
            'Yalnız birinin hədəfi vurması',
            'exactly one hits',
            'попадёт ровно один',
            one,
            tex`${p} \cdot ${slip} + ${miss} \cdot ${q}`,
          ];
  return {
    question: say(
      `İki oxatan bir-birindən asılı olmadan hədəfi ${p} və ${q} ehtimalı ilə vurur. Hərəsi bir ox atır. ${az} ehtimalını tap.`,
      `Two archers hit a target independently with probabilities ${p} and ${q}. Each shoots once. Find the probability that ${en}.`,
      `Два лучника независимо попадают в цель с вероятностями ${p} и ${q}. Каждый стреляет один раз. Найди вероятность того, что ${ru}.`,
    ),
    ...decimalChance(result, [both, some, one, miss * slip, (p + q) / 2]),
    explanation: worked(
      `Asılı olmayan hadisələrin ehtimalları vurulur${level > 3 ? `. Yayınma ehtimalları ${miss} və ${slip} olur` : ''}`,
      `The probabilities of independent events multiply${level > 3 ? `. The archers miss with probabilities ${miss} and ${slip}` : ''}`,
      `Вероятности независимых событий перемножаются${level > 3 ? `. Вероятности промахов равны ${miss} и ${slip}` : ''}`,
      math`${working} = ${result}`,
    ),
  };
});

export const repeatedTrials = template('s-repeated-trials', [4, 5], (dice, level) => {
  const [top, bottom] =
    level === 4
      ? [1, 2]
      : dice.pick([
          [1, 3],
          [2, 3],
          [1, 4],
          [3, 4],
          [2, 5],
          [3, 5],
          [4, 5],
        ] as const);
  const n = dice.int(3, level === 4 ? 8 : 5);
  const k = dice.int(2, n - 1);
  const [ways, one, all] = [binomial(n, k), top ** k * (bottom - top) ** (n - k), bottom ** n];
  if (all > 700) return null;
  const [p, ruTimes] = [
    math`\frac{${top}}{${bottom}}`,
    (count: number) => `${count} ${ruForm(count, 'раз', 'раза', 'раз')}`,
  ];
  return {
    question:
      level === 4
        ? say(
            `Metal pul ${n} dəfə atılır. Gerb üzünün düz ${k} dəfə düşməsi ehtimalını tap.`,
            `A fair coin is tossed ${n} times. Find the probability of exactly ${k} heads.`,
            `Монету бросают ${ruTimes(n)}. Найди вероятность того, что орёл выпадет ровно ${ruTimes(k)}.`,
          )
        : say(
            `Basketbolçunun hər atışı digərlərindən asılı olmadan ${p} ehtimalı ilə dəqiq olur. ${n} atışdan düz ${k} atışın dəqiq olması ehtimalını tap.`,
            `Each shot of a basketball player scores independently with probability ${p}. Find the probability that, of ${n} shots, exactly ${k} score.`,
            `Каждый бросок баскетболиста независимо от других точен с вероятностью ${p}. Найди вероятность того, что из ${n} бросков точными будут ровно ${k}.`,
          ),
    ...fractionChance(
      [ways * one, all],
      [
        [one, all],
        [k, n],
        [top ** k, bottom ** k],
        [all - ways * one, all],
      ],
    ),
    explanation: worked(
      'Uğurların yerlərini seçmə üsullarının sayını bir belə ardıcıllığın ehtimalına vururuq',
      'Multiply the ways to place the successes by the probability of one such sequence',
      'Умножаем число способов расставить успехи на вероятность одной такой последовательности',
      math`C_{${n}}^{${k}} \cdot \frac{${one}}{${all}} = ${cancelled(ways * one, all)}`,
    ),
  };
});

const centre = template('s-mean-and-median', [1, 2], (dice, level) => {
  const data = Array.from({ length: 4 + level }, () => dice.int(2, 25));
  const sorted = [...data].sort((a, b) => a - b);
  const [mean, shown] = [sum(data) / data.length, data.join('; ')];
  const median = sum(sorted.slice(2, 2 + level)) / level;
  if (level === 1 && !Number.isInteger(mean)) return null;
  return level === 1
    ? {
        question: say(
          `Ədədlərin ədədi ortasını tap: ${shown}.`,
          `Find the mean of these numbers: ${shown}.`,
          `Найди среднее арифметическое чисел: ${shown}.`,
        ),
        ...positive(mean, [median, sum(data) / 4, Math.max(...data) - Math.min(...data)]),
        explanation: worked(
          'Cəmi ədədlərin sayına bölürük',
          'Divide the sum by how many there are',
          'Делим сумму на количество чисел',
          math`${sum(data)} \div 5 = ${mean}`,
        ),
      }
    : {
        question: say(
          `Ədədlərin medianını tap: ${shown}.`,
          `Find the median of these numbers: ${shown}.`,
          `Найди медиану чисел: ${shown}.`,
        ),
        ...positive(median, [sum(data.slice(2, 4)) / 2, ...sorted.slice(2, 4), mean]),
        explanation: worked(
          `Ədədləri artan sıra ilə düzürük (${sorted.join('; ')}) və ortadakı ikisinin ədədi ortasını götürürük`,
          `Put them in order (${sorted.join('; ')}) and take the mean of the middle two`,
          `Упорядочиваем числа (${sorted.join('; ')}) и берём среднее двух средних`,
          math`\frac{${sorted.slice(2, 4).join(' + ')}}{2} = ${median}`,
        ),
      };
});

const changingMean = template('s-changing-mean', [3, 5], (dice, level) => {
  const [n, mean, gain, m] = [dice.int(3, 18), dice.int(55, 80), dice.int(1, 5), dice.int(5, 20)];
  if (level === 3) {
    const score = mean + gain * (n + 1);
    if (score > 100 || n > 9) return null;
    return {
      question: say(
        `Şagirdin ${n} sınaq üzrə orta balı ${mean} olub. Orta balın ${mean + gain} olması üçün növbəti sınaqda neçə bal toplamalıdır?`,
        `A pupil's mean score in ${n} tests is ${mean}. What score in the next test will make the mean ${mean + gain}?`,
        `Средний балл ученика в ${n} тестах равен ${mean}. Сколько баллов нужно набрать в следующем тесте, чтобы средний балл стал ${mean + gain}?`,
      ),
      ...positive(score, [mean + gain, mean + 2 * gain, score - gain, score + gain]),
      explanation: worked(
        'Lazım olan cəmdən indiki cəmi çıxırıq',
        'Take the present total from the total needed',
        'Из нужной суммы вычитаем имеющуюся',
        math`${n + 1} \cdot ${mean + gain} - ${n} \cdot ${mean} = ${score}`,
      ),
    };
  }
  const other = mean + (gain * (n + m)) / m;
  if (!Number.isInteger(other) || other > 98 || n === m || n < 5) return null;
  const totals = (...steps: string[]) =>
    worked(
      'Orta balları deyil, balların cəmlərini toplamaq olar',
      'Totals can be added, while means cannot',
      'Складывать можно суммы баллов, а не средние',
      ...steps,
    );
  return level === 4
    ? {
        question: say(
          `${n} şagirdin orta balı ${mean}, digər ${m} şagirdin orta balı isə ${other} olub. Hamısının orta balını tap.`,
          `${n} pupils have a mean score of ${mean}, and another ${m} have a mean of ${other}. Find the mean of them all.`,
          `Средний балл ${n} учеников равен ${mean}, а других ${m} учеников — ${other}. Найди средний балл всех учеников.`,
        ),
        ...positive(mean + gain, [(mean + other) / 2, other - gain]),
        explanation: totals(
          math`\frac{${n} \cdot ${mean} + ${m} \cdot ${other}}{${n + m}} = ${mean + gain}`,
        ),
      }
    : {
        question: say(
          `Sinifdəki ${n} oğlanın orta balı ${mean}, qızların orta balı ${other}, bütün sinfin orta balı isə ${mean + gain} olub. Sinifdə neçə qız var?`,
          `The ${n} boys in a class have a mean score of ${mean}, the girls ${other}, and the whole class ${mean + gain}. How many girls are there?`,
          `Средний балл ${n} мальчиков класса равен ${mean}, девочек — ${other}, а всего класса — ${mean + gain}. Сколько в классе девочек?`,
        ),
        ...positive(m, [n, n + m, (n * n) / m]),
        explanation: totals(
          math`${n * mean} + ${other}x = ${mean + gain}(${n} + x)`,
          math`x = ${m}`,
        ),
      };
});

const variance = template('s-variance', [3, 4], (dice, level) => {
  const [mean, gaps] = [
    dice.int(8, 20),
    Array.from({ length: 4 }, () => dice.signed(0, level + 2)),
  ];
  const deviations = [...gaps, -sum(gaps)];
  const squares = deviations.map((gap) => gap * gap);
  const spread = sum(squares) / 5;
  if (!Number.isInteger(spread) || spread < 2 || Math.abs(sum(gaps)) > 7) return null;
  const shown = deviations.map((gap) => mean + gap).join('; ');
  return {
    question: say(
      `Ədədlərin dispersiyasını (orta qiymətdən meyillərin kvadratlarının ortasını) tap: ${shown}.`,
      `Find the variance (the mean squared deviation) of these numbers: ${shown}.`,
      `Найди дисперсию (средний квадрат отклонения от среднего) чисел: ${shown}.`,
    ),
    ...positive(spread, [
      5 * spread,
      mean,
      Math.max(...deviations) - Math.min(...deviations),
      (5 * spread) / 4,
    ]),
    explanation: worked(
      `Ədədi orta ${mean} olur. Meyillərin kvadratlarının ortasını tapırıq`,
      `The mean is ${mean}. Average the squared deviations from it`,
      `Среднее равно ${mean}. Усредняем квадраты отклонений от него`,
      math`\frac{${squares.join(' + ')}}{5} = ${spread}`,
    ),
  };
});

export const expectedValue = template('s-expected-value', [4, 5], (dice, level) => {
  const [a, b, c, p, q] = [
    dice.signed(1, 4),
    dice.int(5, 7),
    dice.int(8, 12),
    dice.int(1, 5) / 10,
    dice.int(1, 4) / 10,
  ];
  const r = tidy(1 - p - q);
  const mean = a * p + b * q + c * r;
  const values = `${a}; ${b}; ${c}`;
  return {
    question:
      level === 4
        ? say(
            `Təsadüfi kəmiyyət ${values} qiymətlərini uyğun olaraq ${p}; ${q}; ${r} ehtimalları ilə alır. Riyazi gözləməsini tap.`,
            `A random variable takes the values ${values} with probabilities ${p}; ${q}; ${r}. Find its expected value.`,
            `Случайная величина принимает значения ${values} с вероятностями ${p}; ${q}; ${r}. Найди её математическое ожидание.`,
          )
        : say(
            `Təsadüfi kəmiyyət yalnız ${values} qiymətlərini alır. İlk ikisinin ehtimalları ${p} və ${q} olarsa, riyazi gözləməsini tap.`,
            `A random variable takes only the values ${values}. The first two have probabilities ${p} and ${q}. Find its expected value.`,
            `Случайная величина принимает только значения ${values}. Вероятности первых двух равны ${p} и ${q}. Найди её математическое ожидание.`,
          ),
    ...anyNumber(mean, [(a + b + c) / 3, a * p + b * q, mean - 2 * a * p, c * p + b * q + a * r]),
    explanation: worked(
      'Ehtimalların cəmi vahiddir. Hər qiyməti öz ehtimalına vurub toplayırıq',
      'The probabilities add up to one. Multiply each value by its probability, and add',
      'Сумма вероятностей равна единице. Умножаем каждое значение на его вероятность и складываем',
      math`${a} \cdot ${p} + ${b} \cdot ${q} + ${c} \cdot ${r} = ${mean}`,
    ),
  };
});

export const PROBABILITY_KINDS = [balls, tickets, archers];
export const STATISTICS_KINDS = [centre, changingMean, variance];
