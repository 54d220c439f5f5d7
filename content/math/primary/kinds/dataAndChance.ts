import type { Localized } from '../../../../contract/curriculum';
import { counted, formula, listed, ruDid, say, span, sum, type Dice } from '../../../kit';
import { kind, lines, repeated, scaledKind, sentences, whole } from '../drafting';
import { upTo } from '../numbers';
import { BOOK, children } from '../storyCast';
import { divided, minus, plus, times } from '../working';

/** Three children with a number each, one to a line. */
function tableOf(
  dice: Dice,
  values: [number, number, number],
  cell: (value: number) => string | number,
) {
  const team = children(dice);
  const rows = team.map((who, place) => {
    const shown = cell(values[place] ?? 0);
    return say(`${who.az}: ${shown}`, `${who.en}: ${shown}`, `${who.ru}: ${shown}`);
  });
  return { team, rows };
}

export const scoreTable = scaledKind('p-score-table', [1, 5], (dice, top, level) => {
  const score = () => upTo(dice, Math.floor(top / (level < 3 ? 2 : 3)) + 2);
  const [a, b, c] = [score(), score(), score()];
  if (a === b || b === c || a === c) return null;
  const total = a + b + c;
  const {
    team: [first, , third],
    rows,
  } = tableOf(dice, [a, b, c], (value) => (level === 5 && value === b ? '□' : value));
  const ask = (question: Localized) =>
    lines(say('Oyunda toplanan xallar:', 'Points in a game:', 'Очки в игре:'), ...rows, question);
  const [most, least] = [Math.max(a, b, c), Math.min(a, b, c)];
  if (level === 1) {
    return {
      question: ask(
        say(
          `${first.az} və ${third.az} birlikdə neçə xal toplayıb?`,
          `How many did ${first.en} and ${third.en} score together?`,
          `Сколько очков у ${first.ruGenitive} и ${third.ruGenitive} вместе?`,
        ),
      ),
      ...whole(a + c, [a + b, b + c]),
      explanation: sentences(
        say(
          'Birinci və üçüncü sətri topla:',
          'Add the first and third lines:',
          'Сложи числа из первой и третьей строк:',
        ),
        `${plus(a, c)}.`,
      ),
    };
  }
  if (level === 3) {
    return {
      question: ask(
        say(
          'Hamısı birlikdə neçə xal toplayıb?',
          'How many points is that in all?',
          'Сколько всего очков?',
        ),
      ),
      ...whole(total, [a + b]),
      explanation: sentences(
        say('Bütün sətirləri topla:', 'Add every line:', 'Сложи числа из всех строк:'),
        `${plus(a, b, c)}.`,
      ),
    };
  }
  if (level === 5) {
    return {
      question: ask(
        say(
          `Cəmi ${total} xal toplanıb. Hansı ədəd silinib?`,
          `The total is ${total}. Which number was rubbed out?`,
          `Всего очков — ${total}. Какое число стёрто?`,
        ),
      ),
      ...whole(b, [a + c, total - a]),
      explanation: sentences(
        say(
          'Cəmdən məlum xalları çıx:',
          'Take the known points from the total:',
          'Вычти из суммы известные очки:',
        ),
        `${minus(total, a, c)}.`,
      ),
    };
  }
  const runnerUp = total - most - least;
  const behind = level === 2 ? least : runnerUp;
  return {
    question: ask(
      level === 2
        ? say(
            'Ən böyük nəticə ən kiçikdən neçə xal çoxdur?',
            'How far is the best score above the lowest?',
            'На сколько лучший результат больше худшего?',
          )
        : say(
            'Qalib ikinci yeri tutandan neçə xal çox toplayıb?',
            'By how many did the winner beat second place?',
            'На сколько очков победитель опередил того, кто занял второе место?',
          ),
    ),
    ...whole(most - behind, [most, most - least, most - runnerUp]),
    explanation: sentences(
      say('Nəticələri sırala:', 'Put the scores in order:', 'Расставь результаты по порядку:'),
      `${most}, ${runnerUp}, ${least}. ${minus(most, behind)}.`,
    ),
  };
});

export const pictograph = kind('p-pictograph', [1, 5], (dice, level, grade) => {
  const worth = grade === 1 ? (level < 4 ? 1 : 2) : dice.pick(grade === 2 ? [2, 5] : [3, 4, 5, 6]);
  const [a = 1, b = 2, c = 3] = dice.sample(span(1, 6), 3);
  const {
    team: [first, second],
    rows,
  } = tableOf(dice, [a, b, c], (value) => repeated('★', value));
  const key = counted(worth, BOOK);
  const asked = [
    {
      stars: b,
      steps: '',
      question: say(
        `${second.az} neçə kitab oxuyub?`,
        `How many books did ${second.en} read?`,
        `Сколько книг ${ruDid(second, 'прочитал')} ${second.ru}?`,
      ),
    },
    {
      stars: a + b,
      steps: plus(a, b),
      question: say(
        `${first.az} və ${second.az} birlikdə neçə kitab oxuyub?`,
        `How many did ${first.en} and ${second.en} read together?`,
        `Сколько книг прочитали ${first.ru} и ${second.ru} вместе?`,
      ),
    },
    {
      stars: a - b,
      steps: minus(a, b),
      question: say(
        `${first.az} ${second.az} ilə müqayisədə neçə kitab çox oxuyub?`,
        `How many more did ${first.en} read than ${second.en}?`,
        `На сколько больше книг ${ruDid(first, 'прочитал')} ${first.ru}, чем ${second.ru}?`,
      ),
    },
    {
      stars: a + b + c,
      steps: plus(a, b, c),
      question: say(
        'Hamısı birlikdə neçə kitab oxuyub?',
        'How many books did they all read?',
        'Сколько всего книг прочитано?',
      ),
    },
  ][level === 5 ? dice.int(2, 3) : level === 4 ? dice.int(1, 2) : level - 1];
  if (!asked || asked.stars < 1 || (grade === 1 && asked.stars * worth > 20)) return null;
  const { stars, steps, question } = asked;
  const scaled = grade === 1 ? plus(stars, stars) : times(stars, worth);
  return {
    question: lines(
      say(
        `Oxunan kitablar (★ = ${key.az}):`,
        `Books read (★ = ${key.en}):`,
        `Прочитанные книги (★ = ${key.ru}):`,
      ),
      ...rows,
      question,
    ),
    ...whole(stars * worth, [stars], { step: worth }),
    explanation: sentences(
      say('Ulduzları say:', 'Count the stars:', 'Сосчитай звёздочки:'),
      `${steps || stars}.`,
      worth > 1
        ? say(
            `Hər ulduz ${key.az} deməkdir: ${scaled}.`,
            `Each stands for ${key.en}: ${scaled}.`,
            `Каждая — это ${key.ru}: ${scaled}.`,
          )
        : '',
    ),
  };
});

export const diceRolls = kind('p-dice-rolls', [1, 4], (dice, level) => {
  const rolls = span(1, 6 + level).map(() => dice.int(1, 6));
  const mark = dice.int(2, 5);
  const hits = rolls.filter((roll) => (level < 3 ? roll === mark : roll > mark));
  if (hits.length < 2) return null;
  const question =
    level < 3
      ? say(
          `${mark} neçə dəfə düşüb?`,
          `How many times did ${mark} come up?`,
          `Сколько раз выпало число ${mark}?`,
        )
      : say(
          `${mark} ədədindən böyük ədəd neçə dəfə düşüb?`,
          `How many rolls were more than ${mark}?`,
          `Сколько раз выпало число больше, чем ${mark}?`,
        );
  return {
    question: lines(
      say('Zər atışlarının nəticələri:', 'Dice rolls:', 'Результаты бросков кубика:'),
      rolls.join(', '),
      question,
    ),
    ...whole(hits.length, [rolls.filter((roll) => roll >= mark).length]),
    explanation: say(
      `Uyğun nəticələr: ${hits.join(', ')}. Onların sayı: ${hits.length}.`,
      `The rolls that count are ${hits.join(', ')}. That is ${hits.length} rolls.`,
      `Подходят результаты ${hits.join(', ')}. Всего их ${hits.length}.`,
    ),
  };
});

const COLOURS = [
  say('qırmızı', 'red', 'красный'),
  say('mavi', 'blue', 'синий'),
  say('sarı', 'yellow', 'жёлтый'),
  say('yaşıl', 'green', 'зелёный'),
] as const;

export const likeliestColour = kind('p-likeliest-colour', [1, 3], (dice, level) => {
  const counts = dice.sample(span(2, 6 + 3 * level), 4);
  const isMost = level === 1 || dice.chance();
  const count = isMost ? Math.max(...counts) : Math.min(...counts);
  const bag = COLOURS.map((colour, place) => sentences(colour, `— ${counts[place]}`));
  const shown = listed(bag);
  const word = isMost ? say('çox', 'most', 'больше') : say('az', 'least', 'меньше');
  return {
    question: say(
      `Torbadakı kürəciklərin sayı: ${shown.az}. Baxmadan biri götürülür. Hansı rəngin çıxma şansı ən ${isMost ? 'çoxdur' : 'azdır'}?`,
      `Marbles in a bag: ${shown.en}. You take one without looking. Which colour is ${word.en} likely?`,
      `Число шариков в мешке по цветам: ${shown.ru}. Один достают не глядя. У какого цвета ${word.ru} всего шансов?`,
    ),
    right: COLOURS[counts.indexOf(count)] ?? '',
    wrong: COLOURS,
    explanation: say(
      `Ən ${word.az} kürəcik bu rəngdədir: ${count}. Deməli, onun şansı da ən ${isMost ? 'çoxdur' : 'azdır'}.`,
      `This colour has the ${isMost ? 'most' : 'fewest'} marbles, ${count}, so it is the ${word.en} likely.`,
      `Шариков этого цвета ${word.ru} всего — ${count}, поэтому и шансов у него ${word.ru} всего.`,
    ),
  };
});

export const sureDraw = kind('p-sure-draw', [4, 5], (dice, level) => {
  const [red, blue, wanted] = [dice.int(3, 12), dice.int(2, 12), level - 3];
  const goal =
    wanted === 1 ? say('bir', 'one red', 'один красный') : say('iki', 'two red', 'два красных');
  return {
    question: say(
      `Torbada ${red} qırmızı və ${blue} mavi kürəcik var. Baxmadan ən azı neçə kürəcik götürmək lazımdır ki, ${goal.az} qırmızı kürəcik mütləq çıxsın?`,
      `A bag has ${red} red and ${blue} blue marbles. What is the fewest you must take, without looking, to be sure of ${goal.en}?`,
      `В мешке красных шариков — ${red}, синих — ${blue}. Какое наименьшее число шариков надо взять не глядя, чтобы точно достать ${goal.ru}?`,
    ),
    ...whole(blue + wanted, [blue, red + wanted, wanted]),
    explanation: sentences(
      say(
        'Ən pis halda əvvəlcə bütün mavi kürəciklər çıxır:',
        'At worst, all the blue ones come out first:',
        'В худшем случае сначала попадутся все синие:',
      ),
      `${plus(blue, wanted)}.`,
    ),
  };
});

export const lunchChoices = kind('p-lunch-choices', [3, 5], (dice, level) => {
  const [soups, mains, drinks] = [dice.int(2, 4), dice.int(2, 7), level === 3 ? 1 : dice.int(2, 4)];
  const also =
    drinks > 1
      ? say(`, ${drinks} növ içki`, `, ${drinks} drinks`, `, напитков — ${drinks}`)
      : say('', '', '');
  const total = soups * mains * drinks;
  return {
    question: say(
      `Menyuda ${soups} növ şorba${also.az} və ${mains} növ isti yemək var. Hərəsindən birini seçməklə neçə fərqli nahar alınar?`,
      `A menu has ${soups} soups${also.en} and ${mains} main dishes. A lunch has one of each. How many different lunches are there?`,
      `В меню супов — ${soups}${also.ru}, вторых блюд — ${mains}. На обед выбирают по одному из каждого списка. Сколько разных обедов можно составить?`,
    ),
    ...whole(total, [soups + mains + (drinks > 1 ? drinks : 0), soups * mains + drinks]),
    explanation: sentences(
      say(
        'Hər seçim qalan seçimlərin hər biri ilə birləşir:',
        'Each choice goes with each of the others:',
        'Каждый выбор сочетается с каждым другим:',
      ),
      `${formula(`${[soups, ...(drinks > 1 ? [drinks] : []), mains].join(' \\times ')} = ${total}`)}.`,
    ),
  };
});

export const averageScore = kind('p-average-score', [2, 5], (dice, level) => {
  const count = level === 2 ? 2 : level === 4 ? 4 : 3;
  const scores = span(1, count)
    .map(() => dice.int(10, 20 * level))
    .sort((a, b) => a - b);
  const total = sum(scores);
  const mean = total / count;
  if (!Number.isInteger(mean) || new Set(scores).size < count) return null;
  if (level < 5) {
    const shown = listed(scores);
    return {
      question: say(
        `Komanda oyunlarda ${shown.az} xal topladı. Bir oyunda orta hesabla neçə xal toplayıb?`,
        `A team scored ${shown.en} points in its games. What is its average score?`,
        `Очки команды в играх: ${shown.ru}. Сколько очков она набирала в среднем за игру?`,
      ),
      ...whole(mean, [total, scores[1] ?? 0]),
      explanation: sentences(
        say(
          'Cəmi oyunların sayına böl:',
          'Divide the total by the number of games:',
          'Раздели сумму на число игр:',
        ),
        `${plus(...scores)}; ${divided(total, count)}.`,
      ),
    };
  }
  const [a = 0, b = 0, right = 0] = dice.shuffle(scores);
  return {
    question: say(
      `Üç oyunda orta nəticə ${mean} xaldır. İlk iki oyunda ${a} və ${b} xal toplanıb. Üçüncü oyunda neçə xal toplanıb?`,
      `The average of three games is ${mean} points. The first two gave ${a} and ${b}. How many did the third give?`,
      `Средний результат трёх игр — ${mean}. Очки в первых двух: ${a} и ${b}. Сколько очков набрали в третьей?`,
    ),
    ...whole(right, [mean, (a + b) / 2]),
    explanation: sentences(
      say(
        'Əvvəlcə üç oyunun cəmini tap:',
        'First find the total of the three games:',
        'Сначала найди сумму за три игры:',
      ),
      `${times(mean, 3)}; ${minus(total, a, b)}.`,
    ),
  };
});
