import { span, sum, type Dice } from '../../kit';
import {
  capitalized,
  children,
  choice,
  clueLines,
  joined,
  kind,
  nth,
  numeric,
  ordinal,
  phrases,
  pinDown,
  tri,
  type Clue,
} from '../drafting';
import { areDistinct, digitsOf, orderings, pairsOf, tally } from '../enumerate';

const PETS = phrases(
  'pişik/cat/кошка',
  'it/dog/собака',
  'dovşan/rabbit/кролик',
  'tutuquşu/parrot/попугай',
  'tısbağa/turtle/черепаха',
);

function petPuzzle(dice: Dice, level: number, grade: number) {
  const size = level + grade > 10 ? 5 : 4;
  const [cast, pets] = [children(dice).slice(0, size), dice.sample(PETS, size)];
  const truth = dice.shuffle(pets);
  // Each child is told apart from the pets still unclaimed, so the clues unravel one by one.
  const steps = cast.slice(0, -1).map((who, i) => {
    if (i < 4 - level)
      return tri`${who.of} heyvanı: ${nth(truth, i)}.
      ${who} has the ${nth(truth, i)}.
      У ${who.of} ${nth(truth, i)}.`;
    const others = dice.shuffle(truth.slice(i + 1));
    return tri`${who.at} ${joined(others)} yoxdur.
      ${who} has no ${joined(others, ', no ')}.
      У ${who.of} не ${joined(others, ', не ')}.`;
  });
  const [names, facts] = [
    joined(dice.shuffle(cast)),
    joined(level > 2 ? dice.shuffle(steps) : steps, '\n'),
  ];
  const found = joined(cast.map((who, i) => joined([who, nth(truth, i)], ' — ')));
  return {
    cast,
    truth,
    asked: level === 1 || level === 5 ? size - 1 : dice.int(size - 2, size - 1),
    story: tri`${names} — hərəsinin bir heyvanı var: ${joined(pets)}.\n${facts}
      ${names} have one pet each: ${joined(pets)}.\n${facts}
      ${names} держат по одному питомцу: ${joined(pets)}.\n${facts}`,
    why: tri`Bir seçimi qalan uşaqdan başla və tapılan heyvanları sil: ${found}.
      Start with the child who has only one choice, and cross out each pet as it is found: ${found}.
      Начни с того, у кого один вариант, и вычёркивай найденных питомцев: ${found}.`,
  };
}

export const whoHasPet = kind('who-has-pet', (dice, level, grade) => {
  const { cast, truth, asked, story, why } = petPuzzle(dice, level, grade);
  return choice(
    tri`${story}\n${capitalized(nth(truth, asked))} kimdədir?
      ${story}\nWho has the ${nth(truth, asked)}?
      ${story}\nУ кого ${nth(truth, asked)}?`,
    nth(cast, asked),
    cast,
    why,
  );
});

export const whichPet = kind('which-pet', (dice, level, grade) => {
  const { cast, truth, asked, story, why } = petPuzzle(dice, level, grade);
  const who = nth(cast, asked);
  return choice(
    tri`${story}\n${who.of} heyvanı hansıdır?
      ${story}\nWhich pet does ${who} have?
      ${story}\nКакой питомец у ${who.of}?`,
    nth(truth, asked),
    truth,
    why,
  );
});

export const secretNumber = kind('secret-number', (dice, level, grade) => {
  const [low, isEven] = [dice.int(level, 4 + grade * level * 2), dice.chance()];
  const inside = span(low + 1, low + 3);
  const [fitting, parity] = [
    inside.filter((n) => (n % 2 === 0) === isEven),
    nth(phrases('tək/odd/нечётное', 'cüt/even/чётное'), +isEven),
  ];
  if (grade === 1 || level === 1) {
    const [right = 0, ...others] = dice.sample(inside, level < 3 ? 2 : 3);
    const high = low + others.length + 2;
    if (Math.max(right, ...others) >= high) return null;
    return choice(
      tri`Ədəd ${low} ədədindən böyük, ${high} ədədindən kiçikdir, amma ${joined(others, ' və ')} deyil. Bu hansı ədəddir?
        A number is more than ${low} and less than ${high}, but it is not ${joined(others, ' or ')}. What is it?
        Число больше ${low} и меньше ${high}, но это не ${joined(others, ' и не ')}. Какое это число?`,
      right,
      [...others, low, high, high + 1, low - 1],
      tri`Aradakı ədədlər: ${span(low + 1, high - 1).join(', ')}. Yalnız ${right} qalır.
        The numbers between are ${span(low + 1, high - 1).join(', ')}. Only ${right} is left.
        Между ними числа ${span(low + 1, high - 1).join(', ')}. Остаётся только ${right}.`,
    );
  }
  if (fitting.length > 1) return null;
  return numeric(
    tri`Ədəd ${parity} ədəddir, ${low} ədədindən böyük, ${low + 4} ədədindən kiçikdir. Bu hansı ədəddir?
      A number is more than ${low} and less than ${low + 4}, and it is ${parity}. What is it?
      Задумано ${parity} число больше ${low} и меньше ${low + 4}. Какое это число?`,
    low + 2,
    [low + 1, low + 3, low + 5, low - 1],
    tri`Aradakı ədədlər: ${inside.join(', ')}. Onlardan yalnız ${low + 2} ${parity} ədəddir.
      The numbers between are ${inside.join(', ')}. Only ${low + 2} is ${parity}.
      Между ними числа ${inside.join(', ')}. Из них ${parity} только ${low + 2}.`,
  );
});

export const digitClues = kind(
  'digit-clues',
  (dice, level) => {
    const [tens, ones] = [dice.int(1, 9), dice.int(1, 9)];
    const [right, lead] = [tens * 10 + ones, Math.abs(tens - ones)];
    if (lead === 0) return null;
    const clue =
      level < 4
        ? tri`Onluq rəqəmi təklik rəqəmindən ${lead} vahid ${tens > ones ? 'böyükdür' : 'kiçikdir'}.
      Its tens digit is ${lead} ${tens > ones ? 'more' : 'less'} than its ones digit.
      Цифра десятков на ${lead} ${tens > ones ? 'больше' : 'меньше'} цифры единиц.`
        : tri`Rəqəmlərin yerini dəyişsək, ədəd ${9 * lead} vahid ${tens > ones ? 'azalar' : 'artar'}.
      Swapping its digits makes it ${9 * lead} ${tens > ones ? 'smaller' : 'larger'}.
      Если поменять цифры местами, оно ${tens > ones ? 'уменьшится' : 'увеличится'} на ${9 * lead}.`;
    const sameSum = span(10, 99).filter((n) => sum(digitsOf(n)) === tens + ones);
    return choice(
      tri`İkirəqəmli ədədin rəqəmləri cəmi ${tens + ones} edir. ${clue} Ədədi tap.
      The digits of a two-digit number add up to ${tens + ones}. ${clue} Find the number.
      Сумма цифр двузначного числа равна ${tens + ones}. ${clue} Найди число.`,
      right,
      [ones * 10 + tens, ...dice.sample(sameSum, 4), right + 11, right - 11].filter(
        (n) => n > 9 && n < 100,
      ),
      tri`Rəqəmlərin cəminə uyğun ədədlər: ${sameSum.join(', ')}. İkinci şərti yalnız ${right} ödəyir.
      The numbers with that digit sum are ${sameSum.join(', ')}. Only ${right} meets the second clue.
      Числа с такой суммой цифр: ${sameSum.join(', ')}. Второму условию отвечает только ${right}.`,
    );
  },
  [2, 3, 4, 5],
);

export const codeLock = kind('code-lock', (dice, level) => {
  const top = [4, 4, 5, 5, 6][level - 1] ?? 6;
  const codes = span(123, 654)
    .map(digitsOf)
    .filter((code) => areDistinct(code) && code.every((d) => d > 0 && d <= top));
  const truth = dice.pick(codes);
  const score = (guess: number[], code: number[]) => [
    tally(guess, (d) => code.includes(d)),
    tally(guess, (d, i) => code[i] === d),
  ];
  const clues = pinDown(
    dice,
    codes,
    truth,
    dice
      .sample(
        codes.filter((code) => code !== truth),
        6,
      )
      .map((guess): Clue<number[]> => {
        const [right = 0, placed = 0] = score(guess, truth);
        return {
          fits: (code) => score(guess, code).join() === [right, placed].join(),
          text: tri`${guess.join('')}: düz rəqəm ${right}, onlardan yerində ${placed}
        ${guess.join('')}: ${right} right, ${placed} of them in place
        ${guess.join('')}: верных цифр ${right}, из них на месте ${placed}`,
        };
      }),
  );
  if (!clues || clues.length > (level % 2 === 1 && level < 5 ? 3 : 4)) return null;
  const nearMisses = dice
    .shuffle(codes)
    .sort((a, b) => tally(clues, (c) => c.fits(b)) - tally(clues, (c) => c.fits(a)));
  return choice(
    tri`Kod 1–${top} aralığındakı üç müxtəlif rəqəmdən ibarətdir. Cəhdlər:\n${clueLines(clues)}\nKodu tap.
      A code has three different digits from 1 to ${top}. The guesses:\n${clueLines(clues)}\nFind the code.
      Код состоит из трёх разных цифр от 1 до ${top}. Попытки:\n${clueLines(clues)}\nНайди код.`,
    truth.join(''),
    nearMisses.slice(1, 8).map((code) => code.join('')),
    tri`Əvvəlcə ortaq rəqəmləri, sonra onların yerini müqayisə et. Bütün cəhdlərin nəticəsi yalnız ${truth.join('')} kodu ilə düz gəlir.
      Compare the shared digits first, then their places. Only ${truth.join('')} gives the stated result for every guess.
      Сначала сравни общие цифры, затем их места. Только код ${truth.join('')} даёт указанный результат для каждой попытки.`,
  );
});

export const halfRightForecasts = kind(
  'half-right-forecasts',
  (dice, level) => {
    const cast = children(dice).slice(0, level > 3 ? 5 : 4);
    const [truth, place] = [dice.shuffle(cast), dice.int(1, cast.length)];
    const forecasts = [...pairsOf(cast), ...pairsOf(cast)].map(([a, b]): Clue<typeof cast> => {
      const [first = 0, second = 0] = dice.sample(span(1, cast.length), 2);
      return {
        fits: (race) => (race[first - 1] === a) !== (race[second - 1] === b),
        text: joined([a, ` — ${first}, `, b, ` — ${second}`], ''),
      };
    });
    const clues = pinDown(dice, orderings(cast), truth, forecasts);
    if (!clues || clues.length > (level < 3 ? 3 : 4)) return null;
    return choice(
      tri`${joined(cast)} yarışıb müxtəlif yerlər tutdular. Hər proqnozun bir yarısı düz, digəri səhv çıxdı:\n${clueLines(clues)}\n${ordinal(place)} yeri kim tutdu?
      ${joined(cast)} raced, with no ties. In each forecast of places, one half was right and the other wrong:\n${clueLines(clues)}\nWho came ${ordinal(place)}?
      ${joined(cast)} заняли в забеге разные места. В каждом прогнозе одна половина верна, а другая нет:\n${clueLines(clues)}\nКто занял ${place}-е место?`,
      nth(truth, place - 1),
      cast,
      tri`Birinci proqnozun hər yarısını növbə ilə düz qəbul et və qalanlarını yoxla. Yalnız bu sıra ziddiyyət vermir: ${joined(truth)}.
      Suppose each half of the first forecast right in turn, and follow the others. Only this order has no contradiction: ${joined(truth)}.
      По очереди считай верной каждую половину первого прогноза и проверяй остальные. Без противоречий остаётся только порядок: ${joined(truth)}.`,
    );
  },
  [2, 3, 4, 5],
);
