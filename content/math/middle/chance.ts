import { over, ruForm, say, span } from '../../kit';
import { amount, share, tidied } from './answers';
import { differentRolls, kind, math, worked } from './drafting';

const FAVOURABLE = [
  'Əlverişli halların sayını bütün halların sayına böl',
  'Divide the favourable outcomes by all the outcomes',
  'Раздели число благоприятных исходов на число всех исходов',
] as const;

export const marbles = kind('marbles', [1, 5], (dice, level) => {
  const [red, blue, green] = differentRolls(dice, 2, level === 5 ? 7 : 12);
  const all = red + blue + green;
  const bag = say(
    `Torbada ${red} qırmızı, ${blue} mavi və ${green} yaşıl kürəcik var.`,
    `A bag holds ${red} red, ${blue} blue and ${green} green marbles.`,
    `В мешке лежат шарики: красных — ${red}, синих — ${blue}, зелёных — ${green}.`,
  );
  if (level === 5) {
    const [top, bottom] = [red * (red - 1), all * (all - 1)];
    return {
      question: say(
        `${bag.az} Baxmadan iki kürəcik çıxarılır. Hər ikisinin qırmızı olması ehtimalını tap.`,
        `${bag.en} Two are taken without looking. What is the probability that both are red?`,
        `${bag.ru} Не глядя вынимают два шарика. Какова вероятность, что оба красные?`,
      ),
      ...share(
        [top, bottom],
        [
          [red * red, all * all],
          [top, all * all],
          [red, all],
          [red - 1, all - 1],
        ],
      ),
      explanation: worked(
        'Birinci qırmızıdan sonra həm qırmızıların, həm də bütün kürəciklərin sayı bir vahid azalır',
        'After the first red, there is one red fewer and one marble fewer',
        'Когда один красный шарик вынут, на единицу уменьшается и число красных, и число всех шариков',
        math`${over(red, all)} \times ${over(red - 1, all - 1)} = ${tidied(top, bottom)}`,
      ),
    };
  }
  const gone = level === 4 ? dice.int(2, blue) : 0;
  const [good, left] = [
    level === 1 || level === 4 ? red : level === 2 ? red + blue : blue + green,
    all - gone,
  ];
  const event =
    level === 2
      ? say('qırmızı və ya mavi olması', 'red or blue', 'красный или синий')
      : level === 3
        ? say('qırmızı olmaması', 'not red', 'не красный')
        : say('qırmızı olması', 'red', 'красный');
  const first = gone
    ? say(
        ` Torbadan ${gone} mavi kürəcik götürüldü.`,
        ` ${gone} of the blue ones are removed.`,
        ` Из мешка убрали ${gone} ${ruForm(gone, 'синий шарик', 'синих шарика', 'синих шариков')}.`,
      )
    : say('', '', '');
  return {
    question: say(
      `${bag.az}${first.az} Təsadüfən çıxarılan kürəciyin ${event.az} ehtimalını tap.`,
      `${bag.en}${first.en} One is drawn at random. What is the probability that it is ${event.en}?`,
      `${bag.ru}${first.ru} Какова вероятность, что наугад вынутый шарик ${event.ru}?`,
    ),
    ...share(
      [good, left],
      [
        [left - good, left],
        [good, left - good],
        [good, all],
        [1, good],
      ],
    ),
    explanation: worked(
      `Cəmi ${left} kürəcik var, onlardan ${good} kürəcik uyğundur. ${FAVOURABLE[0]}`,
      `Of the ${left} marbles, ${good} fit. ${FAVOURABLE[1]}`,
      `Всего шариков ${left}, из них подходящих — ${good}. ${FAVOURABLE[2]}`,
      math`${tidied(good, left)}`,
    ),
  };
});

export const numberCards = kind('number-cards', [2, 4], (dice, level) => {
  const [all, [a, b]] = [dice.int(12, 15 * level), differentRolls(dice, 3, 7)];
  const good = span(1, all).filter((n) => n % a === 0 || (level === 4 && n % b === 0));
  if (good.length > 12 || (level === 4 && (a * b > all || a % b === 0 || b % a === 0))) return null;
  const by =
    level === 4
      ? say(`${a} və ya ${b}`, `${a} or ${b}`, `${a} или ${b}`)
      : say(`${a}`, `${a}`, `${a}`);
  return {
    question: say(
      `Kartlarda ilk ${all} natural ədəd yazılıb. Təsadüfən seçilən kartdakı ədədin ${by.az} ədədinə bölünməsi ehtimalını tap.`,
      `Cards are numbered from one to ${all}. What is the probability that a random card shows a multiple of ${by.en}?`,
      `Карточки пронумерованы от единицы до ${all}. Какова вероятность, что число на случайной карточке кратно ${by.ru}?`,
    ),
    ...share(
      [good.length, all],
      [
        [good.length + 1, all],
        [good.length - 1, all],
        [1, a],
        [a, all],
      ],
    ),
    explanation: worked(
      `Uyğun ədədlər: ${good.join(', ')}. Ehtimal`,
      `The numbers that fit are ${good.join(', ')}. The probability is`,
      `Подходят числа ${good.join(', ')}. Вероятность`,
      math`${tidied(good.length, all)}`,
    ),
  };
});

export const twoDice = kind('two-dice', [4, 5], (dice, level) => {
  const total = dice.int(3, 11);
  const [relation, fits] =
    level === 4
      ? [say(`${total} olması`, `exactly ${total}`, `равна ${total}`), (n: number) => n === total]
      : total > 7
        ? [
            say(`ən azı ${total} olması`, `at least ${total}`, `не меньше ${total}`),
            (n: number) => n >= total,
          ]
        : [
            say(`ən çoxu ${total} olması`, `at most ${total}`, `не больше ${total}`),
            (n: number) => n <= total,
          ];
  const sums = span(2, 12).filter(fits);
  const ways = sums.map((n) => 6 - Math.abs(n - 7));
  const good = ways.reduce((a, b) => a + b);
  return {
    question: say(
      `İki zər atılır. Düşən xalların cəminin ${relation.az} ehtimalını tap.`,
      `Two dice are rolled. What is the probability that their sum is ${relation.en}?`,
      `Бросают два игральных кубика. Какова вероятность, что сумма очков ${relation.ru}?`,
    ),
    ...share(
      [good, 36],
      [
        [sums.length, 11],
        [Math.ceil(good / 2), 36],
        [good, 12],
        [good + 1, 36],
      ],
    ),
    explanation: worked(
      `Eyni imkanlı 36 cüt var, onlardan ${good} cüt uyğundur`,
      `Of the 36 equally likely pairs, ${good} fit`,
      `Из 36 равновозможных пар ${ruForm(good, 'подходит', 'подходят', 'подходят')} ${good}`,
      math`${level === 5 ? `${over(ways.join(' + '), 36)} = ` : ''}${tidied(good, 36)}`,
    ),
  };
});

export const countChoices = kind('count-choices', [1, 3], (dice, level) => {
  const [a, b, c] = differentRolls(dice, 2, 8);
  if (level === 3) {
    const n = dice.int(5, 24);
    return {
      question: say(
        `Dərnəyin ${n} üzvü var. Onların arasından bir kapitan və bir müavini neçə üsulla seçmək olar?`,
        `A club has ${n} members. In how many ways can a captain and a deputy be chosen?`,
        `В кружке ${n} ${ruForm(n, 'участник', 'участника', 'участников')}. Сколькими способами можно выбрать капитана и его заместителя?`,
      ),
      ...amount(n * (n - 1), [n * n, (n * (n - 1)) / 2, 2 * n - 1, n * (n + 1)]),
      explanation: worked(
        'Kapitan seçildikdən sonra müavinliyə bir nəfər az namizəd qalır',
        'Once the captain is chosen, one person fewer can be the deputy',
        'После выбора капитана кандидатов в заместители на одного меньше',
        math`${n} \times ${n - 1} = ${n * (n - 1)}`,
      ),
    };
  }
  const counts = level === 1 ? [a, b] : [a, b, c];
  const right = counts.reduce((x, y) => x * y);
  const drinks =
    level === 2 ? say(`, ${c} növ içki`, `, ${c} drinks`, `, напитков — ${c}`) : say('', '', '');
  return {
    question: say(
      `Yeməkxanada ${a} növ şorba${drinks.az} və ${b} növ salat var. Hərəsindən birini götürməklə neçə müxtəlif nahar seçmək olar?`,
      `A canteen offers ${a} soups${drinks.en} and ${b} salads. How many different lunches have one of each?`,
      `В меню столовой супов — ${a}${drinks.ru}, салатов — ${b}. Сколько разных обедов можно составить, взяв по одному из каждой группы?`,
    ),
    ...amount(right, [counts.reduce((x, y) => x + y), right + a, right - b, 2 * right]),
    explanation: worked(
      'Hər seçim digər seçimlərin hər biri ilə birləşir, ona görə vururuq',
      'Each choice goes with each of the others, so multiply',
      'Каждый выбор сочетается с каждым из остальных, поэтому умножаем',
      math`${counts.join(' \\times ')} = ${right}`,
    ),
  };
});

export const twoClubs = kind('two-clubs', [3, 5], (dice, level) => {
  const [chess, both, music, spare] = differentRolls(dice, 3, 11);
  const neither = level === 3 ? 0 : spare;
  const [all, a, b] = [chess + both + music + neither, chess + both, music + both];
  const rest = neither
    ? say(
        `${neither} nəfər heç birinə getmir.`,
        `There are ${neither} who go to neither.`,
        `Никуда не ходят ${neither}.`,
      )
    : say(
        'Hər kəs ən azı birinə gedir.',
        'Everyone goes to at least one.',
        'Каждый ходит хотя бы в один кружок.',
      );
  const ask =
    level === 5
      ? say(
          'Neçə şagird yalnız şahmata gedir?',
          'How many go only to chess?',
          'Сколько учеников ходят только на шахматы?',
        )
      : say(
          'Neçə şagird hər ikisinə gedir?',
          'How many go to both?',
          'Сколько учеников ходят в оба кружка?',
        );
  return {
    question: say(
      `Sinifdəki ${all} şagirddən ${a} nəfəri şahmata, ${b} nəfəri musiqiyə gedir. ${rest.az} ${ask.az}`,
      `Of ${all} pupils in a class, ${a} go to chess and ${b} go to music. ${rest.en} ${ask.en}`,
      `В классе ${all} ${ruForm(all, 'ученик', 'ученика', 'учеников')}. На шахматы ${ruForm(a, 'ходит', 'ходят', 'ходят')} ${a}, на музыку — ${b}. ${rest.ru} ${ask.ru}`,
    ),
    ...amount(level === 5 ? chess : both, [
      level === 5 ? both : chess,
      music,
      both - neither,
      all - b,
    ]),
    explanation: worked(
      'İki dərnəyin sayını topladıqda hər ikisinə gedənlər iki dəfə sayılır',
      'Adding the two clubs counts those who go to both twice',
      'При сложении те, кто ходит в оба кружка, учитываются дважды',
      math`${a} + ${b} - ${neither ? `(${all} - ${neither})` : all} = ${both}`,
      ...(level === 5 ? [math`${a} - ${both} = ${chess}`] : []),
    ),
  };
});
