import { counted, formula, noun, ruDid, ruForm, say, UNITS, type Dice } from '../../../kit';
import { kind, scaledKind, sceneFor, sentences, whole } from '../drafting';
import { addends, upTo } from '../numbers';
import { azOwned, BOOK, children, has, howManyHas, thingFor } from '../storyCast';
import { minus, plus } from '../working';

const BIRD = noun('quş', ['bird', 'birds'], ['птица', 'птицы', 'птиц']);

const GIRL = noun('qız', ['girl', 'girls'], ['девочка', 'девочки', 'девочек']);
const BOY = noun('oğlan', ['boy', 'boys'], ['мальчик', 'мальчика', 'мальчиков']);
const CHILD = noun('uşaq', ['child', 'children'], ['ребёнок', 'ребёнка', 'детей']);
const PASSENGER = noun(
  'sərnişin',
  ['passenger', 'passengers'],
  ['пассажир', 'пассажира', 'пассажиров'],
);
const PAKHLAVA = noun(
  'paxlava',
  ['piece of pakhlava', 'pieces of pakhlava'],
  ['кусочек пахлавы', 'кусочка пахлавы', 'кусочков пахлавы'],
);
const YEAR = noun('yaş', ['year', 'years'], ['год', 'года', 'лет']);

export const gotMore = scaledKind('p-got-more', [1, 3], (dice, top, level) => {
  const [a, b, total] = addends(dice, top, level);
  const [who] = children(dice);
  const thing = thingFor(dice, total);
  const [birds, books] = [counted(a, BIRD), counted(a, BOOK)];
  const small = [
    sentences(
      has(who, a, thing),
      say(
        `Ona daha ${b} ${thing.az} verdilər. İndi neçə oldu?`,
        `A friend brings ${b} more. How many are there now?`,
        `Друг принёс ещё ${b}. Сколько стало?`,
      ),
    ),
    say(
      `Ağacda ${birds.az} var. Daha ${b} quş uçub gəldi. İndi neçə quş var?`,
      `${birds.en} sat in a tree. Then ${b} more came. How many are there now?`,
      `На дереве ${birds.ru}. ${ruForm(b, 'Прилетела', 'Прилетели', 'Прилетели')} ещё ${counted(b, BIRD).ru}. Сколько птиц стало?`,
    ),
  ];
  const large = [
    say(
      `Kitabxanada ${books.az} var. Daha ${b} kitab gətirdilər. İndi neçə kitab var?`,
      `A library has ${books.en} and gets ${b} more. How many does it have now?`,
      `В библиотеке ${books.ru}. Привезли ещё ${counted(b, { ...BOOK, ru: ['книгу', 'книги', 'книг'] }).ru}. Сколько книг стало?`,
    ),
    say(
      `Göyçayda bir bağdan ${a} kq, o birindən ${b} kq nar yığdılar. Cəmi neçə kiloqram nar yığıldı?`,
      `One orchard in Goychay gave ${a} kg of pomegranates and another gave ${b} kg. How many kilograms is that in all?`,
      `В одном саду Гёйчая собрали ${a} кг гранатов, а в другом — ${b} кг. Сколько килограммов собрали всего?`,
    ),
  ];
  return {
    question: sceneFor(total, top > 100 ? large : small),
    ...whole(total, [Math.abs(a - b)]),
    explanation: sentences(
      say(
        'Hamısını tapmaq üçün topla:',
        'Add to find how many in all:',
        'Чтобы узнать, сколько всего, сложи:',
      ),
      `${plus(a, b)}.`,
    ),
  };
});

export const gaveAway = scaledKind('p-gave-away', [1, 3], (dice, top, level) => {
  const [rest, taken, total] = addends(dice, top, level);
  const [who] = children(dice);
  const thing = thingFor(dice, total);
  const sweets = counted(total, PAKHLAVA);
  const small = [
    sentences(
      has(who, total, thing),
      say(
        `O, dostuna ${taken} ${thing.az} verdi. Neçəsi qaldı?`,
        `${who.isGirl ? 'She' : 'He'} gives ${taken} away. How many are left?`,
        `${who.ru} ${ruDid(who, 'отдал')} другу ${counted(taken, thing).ru}. Сколько осталось?`,
      ),
    ),
    say(
      `Novruz süfrəsində ${sweets.az} var. Qonaqlar ${taken} paxlava yedi. Neçəsi qaldı?`,
      `The Novruz table has ${sweets.en}. Guests eat ${taken}. How many are left?`,
      `На столе в Новруз ${sweets.ru}. Гости съели ${taken}. Сколько осталось?`,
    ),
  ];
  const large = [
    say(
      `Anbarda ${total} kq un var idi. Çörəkxanaya ${taken} kq göndərdilər. Neçə kiloqram un qaldı?`,
      `A store had ${total} kg of flour and sent ${taken} kg to a bakery. How many kilograms are left?`,
      `На складе было ${total} кг муки. В пекарню отправили ${taken} кг. Сколько килограммов осталось?`,
    ),
    say(
      `Yolun uzunluğu ${total} m olmalıdır. Artıq ${taken} m yol çəkilib. Neçə metr qalıb?`,
      `A new road will be ${total} m long. So far ${taken} m is built. How many metres are left?`,
      `Длина новой дороги — ${total} м. Уже построили ${taken} м. Сколько метров осталось?`,
    ),
  ];
  return {
    question: sceneFor(total + taken, top > 100 ? large : small),
    ...whole(rest, [total + taken, taken]),
    explanation: sentences(
      say(
        'Qalanı tapmaq üçün çıx:',
        'Subtract to find what is left:',
        'Чтобы узнать, сколько осталось, вычти:',
      ),
      `${minus(total, taken)}.`,
    ),
  };
});

const gathering = (size: number) => {
  if (size <= 20) return say('Həyətdə', 'In the yard', 'Во дворе');
  if (size <= 100) return say('Parkda', 'In the park', 'В парке');
  return size <= 1500
    ? say('Məktəbdə', 'In a school', 'В школе')
    : say('Stadionda', 'At the stadium', 'На стадионе');
};

export const girlsAndBoys = scaledKind('p-girls-and-boys', [1, 2], (dice, top, level) => {
  const [a, b, total] = addends(dice, top, level);
  const [where, girls, boys] = [gathering(total), counted(a, GIRL), counted(b, BOY)];
  return {
    question: say(
      `${where.az} ${girls.az} və ${boys.az} var. Cəmi neçə uşaq var?`,
      `${where.en} there are ${girls.en} and ${boys.en}. How many children is that?`,
      `${where.ru} ${girls.ru} и ${boys.ru}. Сколько всего детей?`,
    ),
    ...whole(total, [Math.abs(a - b)]),
    explanation: sentences(
      say(
        'Qızların və oğlanların sayını topla:',
        'Add the girls and the boys:',
        'Сложи число девочек и мальчиков:',
      ),
      `${plus(a, b)}.`,
    ),
  };
});

export const missingPart = scaledKind('p-missing-part', [2, 4], (dice, top, level) => {
  const [girls, boys, total] = addends(dice, top, level);
  const [where, all, some] = [gathering(total), counted(total, CHILD), counted(girls, GIRL)];
  return {
    question: say(
      `${where.az} ${all.az} var. Onlardan ${girls} nəfəri qızdır. Neçə oğlan var?`,
      `${where.en} there are ${all.en}, with ${some.en} among them. How many are boys?`,
      `${where.ru} ${all.ru}, из них ${some.ru}. Сколько мальчиков?`,
    ),
    ...whole(boys, [total + girls, girls]),
    explanation: sentences(
      say(
        'Bütün uşaqların sayından qızların sayını çıx:',
        'Take the girls from all the children:',
        'Вычти из числа всех детей число девочек:',
      ),
      `${minus(total, girls)}.`,
    ),
  };
});

export const howManyMore = scaledKind('p-how-many-more', [2, 3], (dice, top, level) => {
  const [fewer, gap, more] = addends(dice, top, level);
  const [first, second] = children(dice);
  const thing = thingFor(dice, more);
  return {
    question: sentences(
      has(first, more, thing),
      has(second, fewer, thing),
      say(
        `${first.azGenitive} neçə ${azOwned(thing)} artıqdır?`,
        `How many more does ${first.en} have?`,
        `На сколько больше у ${first.ruGenitive}?`,
      ),
    ),
    ...whole(gap, [more + fewer, more]),
    explanation: sentences(
      say(
        'Böyük ədəddən kiçiyi çıx:',
        'Take the smaller number from the larger:',
        'Вычти из большего числа меньшее:',
      ),
      `${minus(more, fewer)}.`,
    ),
  };
});

const moreOrFewer = (isMore: boolean) =>
  isMore ? say('çox', 'more', 'больше') : say('az', 'fewer', 'меньше');

/** Two children's amounts, the second told by how it differs from the first. */
function comparedPair(dice: Dice, known: number, other: number) {
  const [first, second] = children(dice);
  const thing = thingFor(dice, Math.max(known, other));
  const [gap, word] = [Math.abs(other - known), moreOrFewer(other > known)];
  return {
    second,
    thing,
    opening: has(first, known, thing),
    clue: say(
      `${second.azGenitive} ondan ${gap} ədəd ${word.az} ${azOwned(thing)} var.`,
      `${second.en} has ${gap} ${word.en}.`,
      `У ${second.ruGenitive} на ${gap} ${word.ru}.`,
    ),
    working: sentences(
      say(
        `${second.azGenitive} daha ${word.az} ${azOwned(thing)} var:`,
        `${second.en} has ${word.en}:`,
        `У ${second.ruGenitive} ${word.ru}:`,
      ),
      `${(other > known ? plus : minus)(known, gap)}.`,
    ),
  };
}

export const moreThan = scaledKind('p-more-than', [2, 5], (dice, top, level) => {
  const [fewer, gap, more] = addends(dice, top, level);
  const [known, right] = dice.chance() ? [fewer, more] : [more, fewer];
  const { second, thing, opening, clue, working } = comparedPair(dice, known, right);
  // Told from the other side, the key word suggests the wrong operation.
  const word = moreOrFewer(known > right);
  const reversed = say(
    `Bu, ${second.azGenitive} ${thing.az} sayından ${gap} ədəd ${known > right ? 'çoxdur' : 'azdır'}.`,
    `That is ${gap} ${word.en} than ${second.en} has.`,
    `Это на ${gap} ${word.ru}, чем у ${second.ruGenitive}.`,
  );
  return {
    question: sentences(opening, level === 5 ? reversed : clue, howManyHas(second, thing)),
    ...whole(right, [2 * known - right, gap]),
    explanation: working,
  };
});

export const bothTogether = scaledKind('p-both-together', [4, 5], (dice, top, level) => {
  const [known, other, total] = addends(dice, top, level);
  if (known === other) return null;
  const { thing, opening, clue, working } = comparedPair(dice, known, other);
  return {
    question: sentences(
      opening,
      clue,
      say(
        `İkisinin birlikdə neçə ${azOwned(thing)} var?`,
        'How many do they have together?',
        'Сколько у них вместе?',
      ),
    ),
    ...whole(total, [other, known + Math.abs(known - other), 3 * known - other]),
    explanation: sentences(
      working,
      say('Birlikdə:', 'Together:', 'Вместе:'),
      `${plus(known, other)}.`,
    ),
  };
});

export const startUnknown = scaledKind('p-start-unknown', [4, 4], (dice, top, level) => {
  const [rest, given, total] = addends(dice, top, level);
  const [who] = children(dice);
  const thing = thingFor(dice, total);
  const some = counted(given, thing);
  return {
    question: say(
      `${who.az} dostuna ${some.az} verdi və özündə ${rest} ${thing.az} qaldı. Əvvəl onun neçə ${azOwned(thing)} var idi?`,
      `${who.en} gave away ${some.en} and has ${rest} left. How many were there at first?`,
      `${who.ru} ${ruDid(who, 'подарил')} ${some.ru}, а себе ${ruDid(who, 'оставил')} ${rest}. Сколько было сначала?`,
    ),
    ...whole(total, [Math.abs(rest - given), rest]),
    explanation: sentences(
      say(
        'Verilənləri qalanlarla topla:',
        'Put back what was given away:',
        'Сложи то, что осталось, и то, что подарили:',
      ),
      `${plus(rest, given)}.`,
    ),
  };
});

export const busStop = scaledKind('p-bus-stop', [3, 5], (dice, top, level) => {
  const start = upTo(dice, top);
  const off = dice.int(2, Math.max(2, start - 1));
  const on = dice.int(2, Math.max(2, top - start + off));
  const end = start - off + on;
  if (on === off || start <= off) return null;
  const ride =
    top > 60 ? say('Qatarda', 'train', 'В поезде') : say('Avtobusda', 'bus', 'В автобусе');
  const stop = say(
    `Dayanacaqda ${off} nəfər düşdü, ${on} nəfər mindi.`,
    `At a stop, ${off} get off and ${on} get on.`,
    `На остановке ${ruForm(off, 'вышел', 'вышли', 'вышли')} ${counted(off, PASSENGER).ru}, а ${ruForm(on, 'вошёл', 'вошли', 'вошли')} ${on}.`,
  );
  const aboard = counted(level === 5 ? end : start, PASSENGER);
  if (level === 5) {
    return {
      question: sentences(
        stop,
        say(
          `İndi ${ride.az.toLowerCase()} ${aboard.az} var. Əvvəl neçə sərnişin var idi?`,
          `Now the ${ride.en} has ${aboard.en}. How many did it have before?`,
          `Теперь ${ride.ru.toLowerCase()} ${aboard.ru}. Сколько было до остановки?`,
        ),
      ),
      ...whole(start, [end - off + on, end + off, end - on]),
      explanation: sentences(
        say(
          'Minənləri çıx, düşənləri geri qaytar:',
          'Take away those who got on and put back those who got off:',
          'Вычти вошедших и верни вышедших:',
        ),
        `${minus(end, on)}; ${plus(end - on, off)}.`,
      ),
    };
  }
  return {
    question: sentences(
      say(
        `${ride.az} ${aboard.az} var idi.`,
        `A ${ride.en} has ${aboard.en}.`,
        `${ride.ru} ${aboard.ru}.`,
      ),
      stop,
      say('İndi neçə sərnişin var?', 'How many are on it now?', 'Сколько пассажиров стало?'),
    ),
    ...whole(end, [start - off, start + on, start + off - on]),
    explanation: sentences(
      say(
        'Düşənləri çıx, minənləri əlavə et:',
        'Take away those who get off, then add those who get on:',
        'Вычти вышедших и прибавь вошедших:',
      ),
      `${minus(start, off)}; ${plus(start - off, on)}.`,
    ),
  };
});

export const evenOut = scaledKind('p-even-out', [5, 5], (dice, top) => {
  const more = upTo(dice, top);
  const gift = dice.int(1, Math.max(1, Math.floor((more - 1) / 2)));
  const fewer = more - 2 * gift;
  const [first, second] = children(dice);
  const thing = thingFor(dice, more);
  return {
    question: sentences(
      has(first, more, thing),
      has(second, fewer, thing),
      say(
        `Saylar bərabər olsun deyə ${first.az} dostuna neçə ${thing.az} verməlidir?`,
        `How many must ${first.en} give ${second.en} to make it equal?`,
        `Сколько ${thing.ru[2]} ${first.ru} ${ruDid(first, 'должен', 'должна')} отдать ${ruDid(second, 'другу', 'подруге')}, чтобы у них стало поровну?`,
      ),
    ),
    ...whole(gift, [2 * gift, more - gift]),
    explanation: sentences(
      say(
        'Fərqin yarısını vermək lazımdır:',
        'Hand over half of the difference:',
        'Нужно отдать половину разницы:',
      ),
      `${minus(more, fewer)}; ${plus(gift, gift)}.`,
      say('Yoxla:', 'Check:', 'Проверь:'),
      `${minus(more, gift)}; ${plus(fewer, gift)}.`,
    ),
  };
});

export const ages = kind('p-ages', [3, 5], (dice, level, grade) => {
  const [who] = children(dice);
  const [age, ago, ahead] = [
    dice.int(6, grade === 1 ? 9 : 12),
    dice.int(2, 4),
    dice.int(2, grade === 1 ? 5 : 15),
  ];
  const later = say(
    `${ahead} ildən sonra onun neçə yaşı olacaq?`,
    `How old will ${who.en} be in ${ahead} years?`,
    `Сколько лет ${who.isGirl ? 'ей' : 'ему'} будет через ${counted(ahead, YEAR).ru}?`,
  );
  if (level < 5) {
    return {
      question: sentences(
        say(
          `${who.azGenitive} ${age} yaşı var.`,
          `${who.en} is ${age} years old.`,
          `${who.ru} говорит: «Мне ${counted(age, YEAR).ru}».`,
        ),
        later,
      ),
      ...whole(age + ahead, [age - ahead]),
      explanation: sentences(
        say(
          'Hər il yaş 1 vahid artır:',
          'Each year adds 1 to the age:',
          'Каждый год возраст растёт на 1:',
        ),
        `${plus(age, ahead)}.`,
      ),
    };
  }
  const then = age - ago;
  return {
    question: sentences(
      say(
        `${ago} il əvvəl ${who.azGenitive} ${then} yaşı var idi.`,
        `${ago} years ago ${who.en} turned ${then}.`,
        `${who.ru} говорит: «${counted(ago, YEAR).ru} назад мне было ${counted(then, YEAR).ru}».`,
      ),
      later,
    ),
    ...whole(age + ahead, [then + ahead, age]),
    explanation: sentences(
      say(
        'Əvvəlcə indiki yaşı tap:',
        'First find the age now:',
        'Сначала найди, сколько лет сейчас:',
      ),
      `${plus(then, ago)}; ${plus(age, ahead)}.`,
    ),
  };
});

export const threeDays = scaledKind('p-three-days', [3, 5], (dice, top, level) => {
  const share = () => upTo(dice, Math.floor(top / 3));
  const [a, b, c] = [share(), share(), share()];
  const total = a + b + c;
  const opening = say(
    `Mağaza üç gündə ${total} kq kartof satdı.`,
    `A shop sold ${total} kg of potatoes in three days.`,
    `Магазин продал за три дня ${total} кг картофеля.`,
  );
  if (level === 5) {
    return {
      question: sentences(
        opening,
        say(
          `İlk iki gündə ${a + b} kq, son iki gündə ${b + c} kq satıldı. İkinci gün nə qədər satıldı?`,
          `It sold ${a + b} kg on the first two days and ${b + c} kg on the last two. How much did it sell on the second day?`,
          `За первые два дня продали ${a + b} кг, за последние два — ${b + c} кг. Сколько продали во второй день?`,
        ),
      ),
      ...whole(b, [a, c], { unit: UNITS.kg }),
      explanation: say(
        `Üçüncü gün: ${minus(total, a + b)} kq. İkinci gün: ${minus(b + c, c)} kq.`,
        `Third day: ${minus(total, a + b)} kg. Second day: ${minus(b + c, c)} kg.`,
        `Третий день: ${minus(total, a + b)} кг. Второй день: ${minus(b + c, c)} кг.`,
      ),
    };
  }
  return {
    question: sentences(
      opening,
      say(
        `Birinci gün ${a} kq, ikinci gün ${b} kq satıldı. Üçüncü gün nə qədər satıldı?`,
        `It sold ${a} kg on the first day and ${b} kg on the second. How much did it sell on the third?`,
        `В первый день продали ${a} кг, во второй — ${b} кг. Сколько продали в третий день?`,
      ),
    ),
    ...whole(c, [a + b, total - a], { unit: UNITS.kg }),
    explanation: sentences(
      say(
        'İlk iki günün cəmini hamısından çıx:',
        'Take the first two days from the total:',
        'Вычти из общего количества первые два дня:',
      ),
      `${formula(`${total} - (${a} + ${b}) = ${c}`)}.`,
    ),
  };
});
