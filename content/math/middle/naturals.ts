import { CHARACTERS, counted, listed, noun, ruDid, ruForm, say, span, sum } from '../../kit';
import { among, amount } from './answers';
import { ascending, calculate, kind, math, nth, part, rolls, worked } from './drafting';

const TO_PLACE = [
  say('onluqlara', 'ten', 'десятков'),
  say('yüzlüklərə', 'hundred', 'сотен'),
  say('minliklərə', 'thousand', 'тысяч'),
];
const PUPIL = noun('şagird', ['pupil', 'pupils'], ['ученик', 'ученика', 'учеников']);
const numberOf = (digits: readonly number[]) => Number(digits.join(''));

export const digitValue = kind('digit-value', [1, 2], (dice, level) => {
  const digits = dice.sample(span(1, 9), 4 + level);
  const power = dice.int(1, digits.length - 1);
  const [n, digit] = [numberOf(digits), nth(digits, digits.length - 1 - power)];
  const values = digits.map((_, place) => digit * 10 ** place);
  return {
    question: say(
      `${n} ədədində ${digit} rəqəminin mərtəbə qiyməti neçədir?`,
      `What is the value of the digit ${digit} in the number ${n}?`,
      `Какое разрядное слагаемое соответствует цифре ${digit} в числе ${n}?`,
    ),
    ...among(digit * 10 ** power, values),
    explanation: worked(
      `Bu rəqəmdən sağdakı rəqəmlərin sayı: ${power}. Deməli, onun qiyməti belədir`,
      `The number of digits to its right is ${power}, so it is worth`,
      `Количество цифр справа от неё равно ${power}, поэтому она означает`,
      math`${digit} \times ${10 ** power} = ${digit * 10 ** power}`,
    ),
  };
});

export const roundNatural = kind('round-natural', [1, 4], (dice, level) => {
  const power = level === 1 ? 1 : dice.int(2, 3);
  const [step, place] = [10 ** power, nth(TO_PLACE, power - 1)];
  const n = dice.int(12, 98) * step * (level === 3 ? 11 : 1) + dice.int(1, step - 1);
  const rounded = Math.round(n / step) * step;
  if (level === 4) {
    const [least, most] = [rounded - step / 2, rounded + step / 2 - 1];
    return {
      question: say(
        `Natural ədədi ${place.az} qədər yuvarlaqlaşdırdıqda ${rounded} alındı. Bu ədəd ən çoxu neçə ola bilər?`,
        `A natural number rounded to the nearest ${place.en} gives ${rounded}. What is the greatest it can be?`,
        `Натуральное число округлили до ${place.ru} и получили ${rounded}. Каким наибольшим оно могло быть?`,
      ),
      ...among(most, [
        most + 1,
        rounded - 1,
        least,
        rounded + step - 1,
        rounded + 4,
        rounded + step,
        most + step,
      ]),
      explanation: say(
        `${most + 1} artıq yuxarı yuvarlaqlaşır və ${rounded + step} verir. Ondan bir vahid kiçik ədəd isə hələ uyğundur: ${most}.`,
        `${most + 1} already rounds up to ${rounded + step}. The number just before it still fits: ${most}.`,
        `${most + 1} уже округляется до ${rounded + step}. Предыдущее число ещё подходит: ${most}.`,
      ),
    };
  }
  const next = Math.floor(n / (step / 10)) % 10;
  const toWrongPlace = [10, 0.1].map((by) => Math.round(n / (step * by)) * step * by);
  return {
    question: say(
      `${n} ədədini ${place.az} qədər yuvarlaqlaşdır.`,
      `Round ${n} to the nearest ${place.en}.`,
      `Округли число ${n} до ${place.ru}.`,
    ),
    ...among(rounded, [
      rounded + step,
      rounded - step,
      ...toWrongPlace,
      rounded + 2 * step,
      rounded - 2 * step,
    ]),
    explanation: worked(
      `Növbəti mərtəbədəki rəqəm ${next} olduğundan ${next < 5 ? 'aşağı' : 'yuxarı'} yuvarlaqlaşdırırıq`,
      `The digit in the next place is ${next}, so we round ${next < 5 ? 'down' : 'up'}`,
      `В следующем разряде стоит ${next}, поэтому округляем в ${next < 5 ? 'меньшую' : 'большую'} сторону`,
      math`${n} \approx ${rounded}`,
    ),
  };
});

export const expandedForm = kind('expanded-form', [1, 3], (dice, level) => {
  const powers = ascending(dice.sample(span(0, 2 + level), 3)).reverse();
  // At the top level a place holds more than nine units, so they carry.
  const counts = powers.map(() => (level === 3 ? dice.int(11, 29) : dice.int(2, 9)));
  const values = powers.map((power, place) => nth(counts, place) * 10 ** power);
  const total = sum(values);
  const source = powers.map((power, place) =>
    power ? part`${nth(counts, place)} \times ${10 ** power}` : nth(counts, place),
  );
  const misplaced = values.flatMap((value) => [total - 0.9 * value, total + 9 * value]);
  return {
    question: calculate(source.join(' + ')),
    ...amount(total, dice.shuffle(misplaced)),
    explanation: worked(
      'Hər toplananı tap və mərtəbələr üzrə topla',
      'Work out each term, then add place by place',
      'Найди каждое слагаемое и сложи по разрядам',
      math`${values.join(' + ')} = ${total}`,
    ),
  };
});

export const digitCards = kind('digit-cards', [3, 5], (dice, level) => {
  const [a, b, c, d] = ascending(dice.sample(span(1, 9), 4)) as [number, number, number, number];
  const digits = level === 3 ? [0, a, b, c, d] : [0, a, b, d];
  const cards = listed(dice.shuffle(digits));
  const [rest, down] = [digits.slice(2), [...digits].reverse()];
  const [least, most] = [numberOf([a, 0, ...rest]), numberOf(down)];
  if (level === 3) {
    const others = [
      [a, b, c, d, 0],
      [a, b, 0, c, d],
      [a, 0, b, d, c],
      [a, 0, d, c, b],
      [b, 0, a, c, d],
    ];
    return {
      question: say(
        `${cards.az} rəqəmlərinin hər birini bir dəfə işlətməklə yazılan ən kiçik beşrəqəmli ədədin son üç rəqəmi hansıdır?`,
        `The smallest five-digit number is made from the digits ${cards.en}, each used once. What are its last three digits?`,
        `Из цифр ${cards.ru}, взяв каждую один раз, составили наименьшее пятизначное число. Каковы его последние три цифры?`,
      ),
      ...among(
        least % 1000,
        [
          ...others.map((order) => numberOf(order) % 1000),
          numberOf([a, b, c]),
          numberOf([a, b, d]),
        ].filter((n) => n > 99),
      ),
      explanation: worked(
        'Ədəd sıfırla başlaya bilməz. Sıfır ikinci yerdə durur, qalan rəqəmlər artan sıra ilə düzülür',
        'A number cannot begin with zero. Zero goes second, and the other digits go in rising order',
        'Число не начинается с нуля. Ноль ставим вторым, а остальные цифры по возрастанию',
        `${least}`,
      ),
    };
  }
  const sign = level === 4 ? 1 : -1;
  const asked =
    level === 4 ? say('cəmini', 'sum', 'сумму') : say('fərqini', 'difference', 'разность');
  const withLeast = (order: number[]) => most + sign * numberOf(order);
  return {
    question: say(
      `${cards.az} rəqəmlərinin hər birini bir dəfə işlətməklə yazılan ən böyük və ən kiçik dördrəqəmli ədədlərin ${asked.az} tap.`,
      `Find the ${asked.en} of the greatest and the smallest four-digit numbers that use each of the digits ${cards.en} once.`,
      `Найди ${asked.ru} наибольшего и наименьшего четырёхзначных чисел, в которых каждая из цифр ${cards.ru} встречается один раз.`,
    ),
    ...amount(most + sign * least, [digits, [a, b, d, 0], [a, b, 0, d]].map(withLeast)),
    explanation: worked(
      `Ən böyük ədəddə rəqəmlər azalır: ${most}. Ən kiçik ədəd sıfırla başlaya bilməz`,
      `In the greatest number the digits fall: ${most}. The smallest cannot begin with zero`,
      `В наибольшем числе цифры убывают: ${most}. Наименьшее не может начинаться с нуля`,
      `${least}`,
      math`${most} ${sign > 0 ? '+' : '-'} ${least} = ${most + sign * least}`,
    ),
  };
});

export const pageNumbers = kind('page-numbers', [2, 5], (dice, level) => {
  const who = dice.pick(CHARACTERS);
  if (level <= 3) {
    const first = dice.int(11, 60 * level);
    const last = first + dice.int(12, 30 * level);
    return {
      question: say(
        `${who.az} kitabı ${first} nömrəli səhifənin əvvəlindən ${last} nömrəli səhifənin sonunadək oxudu. O, neçə səhifə oxudu?`,
        `${who.en} read a book from the top of page ${first} to the end of page ${last}. How many pages is that?`,
        `${who.ru} ${ruDid(who, 'прочитал')} книгу с начала страницы ${first} до конца страницы ${last}. Сколько это страниц?`,
      ),
      ...amount(last - first + 1, [last - first, last - first + 11, last - first + 10]),
      explanation: worked(
        'Həm ilk, həm də son səhifə oxunub, ona görə fərqin üzərinə bir gəlirik',
        'Both the first and the last page were read, so add one to the difference',
        'Прочитаны и первая, и последняя страницы, поэтому к разности прибавляем один',
        math`${last} - ${first} + 1 = ${last - first + 1}`,
      ),
    };
  }
  const pages = level === 4 ? dice.int(24, 98) : dice.int(104, 260);
  const [before, used, width] = level === 4 ? [9, 9, 2] : [99, 189, 3];
  const digits = used + width * (pages - before);
  if (level === 4) {
    return {
      question: say(
        `Jurnalın səhifələri ilk səhifədən başlayaraq nömrələnib, son səhifənin nömrəsi ${pages} olub. Bunun üçün cəmi neçə rəqəm yazılıb?`,
        `The pages of a magazine are numbered from one to ${pages}. How many digits are printed in all?`,
        `Страницы журнала пронумерованы от единицы до ${pages}. Сколько всего цифр для этого напечатали?`,
      ),
      ...amount(digits, [2 * pages, digits - 2, digits + 2, pages]),
      explanation: worked(
        'İlk doqquz səhifəyə bir, qalanlarına iki rəqəm lazımdır',
        'The first nine pages take one digit each, and the rest take two',
        'На первые девять страниц уходит по одной цифре, на остальные по две',
        math`9 + 2 \times ${pages - 9} = ${digits}`,
      ),
    };
  }
  return {
    question: say(
      `Kitabın səhifələrini ilk səhifədən başlayaraq nömrələmək üçün ${digits} rəqəm yazıldı. Kitabda neçə səhifə var?`,
      `Numbering a book's pages from one took ${digits} digits. How many pages has the book?`,
      `Для нумерации страниц книги, начиная с первой, нужно напечатать ${digits} ${ruForm(digits, 'цифру', 'цифры', 'цифр')}. Сколько в книге страниц?`,
    ),
    ...amount(pages, [digits / 3, pages + 1, pages - 9, pages + 9]),
    explanation: worked(
      'İlk 99 səhifəyə 189 rəqəm, sonrakı hər səhifəyə üç rəqəm gedir',
      'The first 99 pages take 189 digits, and each later page takes three',
      'На первые 99 страниц уходит 189 цифр, на каждую следующую по три',
      math`99 + (${digits} - 189) \div 3 = ${pages}`,
    ),
  };
});

export const orderOfOperations = kind('order-of-operations', [1, 4], (dice, level) => {
  const [b, c, d, e] = rolls(dice, 3, 9);
  const a = dice.int(12, 60);
  const big = (a + c * d) * b;
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [part`${a} + ${b} \times ${c}`, part`${a} + ${b * c}`, a + b * c, [(a + b) * c, a + b + c]],
      [
        part`${a * b} - ${b * c} \div ${b} + ${d}`,
        part`${a * b} - ${c} + ${d}`,
        a * b - c + d,
        [a - c + d, a * b - c - d, a * b + c + d],
      ],
      [
        part`${b * c * e} \div ${b} \times (${a} - ${a - c})`,
        part`${c * e} \times ${c}`,
        c * e * c,
        [e, c * e * a - a + c, c * e + c],
      ],
      [
        part`${big} - (${b * e * d} \div ${e} + ${a}) \times 2`,
        part`${big} - ${b * d + a} \times 2`,
        big - 2 * (b * d + a),
        [(big - b * d - a) * 2, big - b * d + 2 * a, big - b * d - 2 * a, big - b * d - a],
      ],
    ],
    level - 1,
  );
  if (right <= 0) return null;
  return {
    question: calculate(source),
    ...amount(right, mistakes),
    explanation: worked(
      'Əvvəl mötərizə, sonra soldan sağa vurma və bölmə, sonda toplama və çıxma',
      'Brackets come first, then multiplying and dividing from left to right, then adding and subtracting',
      'Сначала скобки, затем слева направо умножение и деление, потом сложение и вычитание',
      math`${step} = ${right}`,
    ),
  };
});

export const remainder = kind('remainder', [1, 5], (dice, level) => {
  const divisor = dice.int(4 + level, 7 + 3 * level);
  const quotient = dice.int(4, 8 + 3 * level);
  const left = level === 5 ? divisor - 1 : dice.int(1, divisor - 1);
  const n = divisor * quotient + left;
  const working = math`${divisor} \times ${quotient} + ${left} = ${n}`;
  if (level <= 2) {
    return {
      question: say(
        `${math`${n} \div ${divisor}`} bölməsində qalıq neçədir?`,
        `What is the remainder of ${math`${n} \div ${divisor}`}?`,
        `Чему равен остаток при делении ${math`${n} \div ${divisor}`}?`,
      ),
      ...amount(left, [divisor - left, quotient]),
      explanation: worked(
        `Natamam qismət ${quotient}, qalıq isə ${left} olur`,
        `${divisor} goes in ${quotient} times and leaves ${left}`,
        `Неполное частное равно ${quotient}, а остаток равен ${left}`,
        working,
      ),
    };
  }
  const told =
    level === 5
      ? say(
          'qalıq isə mümkün olan ən böyük ədəddir',
          'the remainder is as large as it can be',
          'а остаток наибольший из возможных',
        )
      : say(`qalıq isə ${left} olub`, `the remainder is ${left}`, `а остаток равен ${left}`);
  return {
    question: say(
      `Qalıqlı bölmədə bölən ${divisor}, natamam qismət ${quotient}, ${told.az}. Bölünəni tap.`,
      `In a division the divisor is ${divisor}, the quotient is ${quotient} and ${told.en}. Find the dividend.`,
      `Делитель равен ${divisor}, неполное частное равно ${quotient}, ${told.ru}. Найди делимое.`,
    ),
    ...amount(n, [n - left, n - 2 * left, divisor * left + quotient, n - left + divisor]),
    explanation: worked(
      'Qalıq həmişə böləndən kiçikdir. Böləni qismətə vurub qalığı əlavə edirik',
      'A remainder is always less than the divisor. Multiply the divisor by the quotient and add the remainder',
      'Остаток всегда меньше делителя. Умножаем делитель на частное и прибавляем остаток',
      working,
    ),
  };
});

export const cleverCalculation = kind('clever-calculation', [2, 5], (dice, level) => {
  const [a, b] = rolls(dice, 13, 87);
  if (level === 2) {
    const [left, right] = dice.pick([
      [25, 4],
      [50, 2],
      [20, 5],
      [125, 8],
    ] as const);
    const round = left * right;
    return {
      question: calculate(part`${left} \times ${a} \times ${right}`),
      ...amount(round * a, [10 * round * a, (round * a) / 10, left * a]),
      explanation: worked(
        'Əvvəlcə hasili yuvarlaq olan vuruqları vur',
        'First multiply the factors that make a round number',
        'Сначала перемножь множители, дающие круглое число',
        math`(${left} \times ${right}) \times ${a} = ${round} \times ${a} = ${round * a}`,
      ),
    };
  }
  const [source, inside] = nth<[string, string]>(
    [
      [part`${a} \times ${b} + ${a} \times ${100 - b}`, `${b} + ${100 - b}`],
      [part`${100 + b} \times ${a} - ${a} \times ${b}`, `${100 + b} - ${b}`],
      [part`${a} \times ${b} + ${101 - b} \times ${a} - ${a}`, `${b} + ${101 - b} - 1`],
    ],
    level - 3,
  );
  return {
    question: calculate(source),
    ...amount(100 * a, [100 * b, 200 * a, 10 * a]),
    explanation: worked(
      'Ortaq vuruğu mötərizə xaricinə çıxar',
      'Take the common factor outside the brackets',
      'Вынеси общий множитель за скобки',
      math`${a} \times (${inside}) = ${a} \times 100 = ${100 * a}`,
    ),
  };
});

export const squaresAndCubes = kind('squares-and-cubes', [1, 4], (dice, level) => {
  const [a, b, c] = [dice.int(4, 12), dice.int(2, 5), dice.int(2, 9)];
  const [source, step, right, mistakes] = nth<[string, string, number, number[]]>(
    [
      [
        `${a}^2 + ${c}`,
        part`${a} \times ${a} + ${c}`,
        a * a + c,
        [2 * a + c, a * a - c, (a + c) ** 2],
      ],
      [
        `${a}^2 + ${b}^3`,
        `${a * a} + ${b ** 3}`,
        a * a + b ** 3,
        [2 * a + 3 * b, a * a + 3 * b, a * a + b * b],
      ],
      [
        part`${c} \times ${a}^2 - ${b}^2`,
        part`${c} \times ${a * a} - ${b * b}`,
        c * a * a - b * b,
        [c * (a * a - b * b), 2 * c * a - 2 * b, c * a * a + b * b],
      ],
      [
        `(${a} + ${b})^2 - (${c}^2 + ${b}^3)`,
        `${(a + b) ** 2} - ${c * c + b ** 3}`,
        (a + b) ** 2 - c * c - b ** 3,
        [
          (a + b) ** 2 - c * c + b ** 3,
          (a + b) ** 2 - 2 * c - 3 * b,
          a * a + b * b - c * c - b ** 3,
        ],
      ],
    ],
    level - 1,
  );
  if (right <= 0) return null;
  return {
    question: calculate(source),
    ...amount(right, mistakes),
    explanation: worked(
      'Qüvvət eyni vuruqların hasilidir və əvvəlcə o hesablanır',
      'A power is a product of equal factors, and is worked out first',
      'Степень означает произведение одинаковых множителей, и её вычисляют первой',
      math`${step} = ${right}`,
    ),
  };
});

export const schoolTrip = kind('school-trip', [3, 5], (dice, level) => {
  const [seats, full] = [dice.int(14, 45), dice.int(3, 9)];
  const extra = dice.int(2, seats - 2);
  const total = seats * full + extra;
  const teachers = dice.int(5, 12);
  const pupils = counted(total - teachers, PUPIL);
  const asksEmpty = level === 5;
  const division = math`${total - teachers} + ${teachers} = ${total} = ${seats} \times ${full} + ${extra}`;
  return {
    question: say(
      `Qobustana ekskursiyaya ${pupils.az} və ${teachers} müəllim gedir. Hər avtobusda ${seats} yer var. ${asksEmpty ? 'Mümkün qədər az avtobus sifariş edilsə, neçə yer boş qalar?' : 'Ən azı neçə avtobus lazımdır?'}`,
      `${pupils.en} and ${teachers} teachers are going on a trip to Gobustan. Each bus has ${seats} seats. ${asksEmpty ? 'If as few buses as possible are hired, how many seats stay empty?' : 'What is the least number of buses they need?'}`,
      `На экскурсию в Гобустан едут ${pupils.ru} и ${teachers} учителей. В каждом автобусе ${seats} ${ruForm(seats, 'место', 'места', 'мест')}. ${asksEmpty ? 'Сколько мест останется свободными, если заказать как можно меньше автобусов?' : 'Какое наименьшее число автобусов нужно?'}`,
    ),
    ...(asksEmpty
      ? amount(seats - extra, [extra, seats - extra + teachers])
      : amount(full + 1, [full])),
    explanation: worked(
      'Dolu avtobuslara sığmayanlar üçün daha bir avtobus lazımdır',
      'Those left over after the full buses need one more bus',
      'Тем, кто не поместился в полные автобусы, нужен ещё один',
      division,
      asksEmpty ? math`${seats} - ${extra} = ${seats - extra}` : math`${full} + 1 = ${full + 1}`,
    ),
  };
});

export const numberLine = kind('number-line', [1, 4], (dice, level) => {
  const [start, step, parts] = [
    10 * dice.int(2, 30 * level),
    dice.pick(level === 1 ? [2, 5, 10] : [4, 6, 15, 20, 25]),
    dice.int(4, 8),
  ];
  const taken = dice.int(2, parts - 1);
  const [end, right] = [start + parts * step, start + taken * step];
  const marks = parts - 1;
  const told =
    level === 4
      ? say(
          `${marks} daxili nöqtə ilə bərabər hissələrə`,
          `into equal steps by ${marks} marks inside it`,
          `на равные части, и внутри него ${marks} ${ruForm(marks, 'отметка', 'отметки', 'отметок')}`,
        )
      : say(
          `${parts} bərabər hissəyə`,
          `into ${parts} equal steps`,
          `на ${parts} ${ruForm(parts, 'равную часть', 'равные части', 'равных частей')}`,
        );
  return {
    question: say(
      `Ədəd oxunda ${start} və ${end} arasındakı parça ${told.az} bölünüb. ${start} ədədindən ${taken} bölgü sağda hansı ədəd yerləşir?`,
      `The number line from ${start} to ${end} is split ${told.en}. Which number is ${taken} steps to the right of ${start}?`,
      `Отрезок числового луча от ${start} до ${end} разделён ${told.ru}. Какое число находится на ${taken} ${ruForm(taken, 'деление', 'деления', 'делений')} правее числа ${start}?`,
    ),
    ...amount(right, [start + taken, right - step, right + step, end - taken * step]),
    explanation: worked(
      `Aralıqların sayı: ${parts}. Əvvəlcə bir bölgünün qiymətini tap`,
      `There are ${parts} gaps. First find the size of one step`,
      `Промежутков всего ${parts}. Сначала найди цену деления`,
      math`(${end} - ${start}) \div ${parts} = ${step}`,
      math`${start} + ${taken} \times ${step} = ${right}`,
    ),
  };
});
