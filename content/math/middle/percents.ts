import { counted, MANAT, ruForm, say, tidy, UNITS } from '../../kit';
import { amount } from './answers';
import { kind, math, worked } from './drafting';

export const percentOf = kind('percent-of', [1, 4], (dice, level) => {
  const percent = level === 1 ? dice.pick([10, 20, 25, 50]) : 5 * dice.int(1, 19);
  const whole = 20 * dice.int(2, 15 * level);
  const piece = (whole * percent) / 100;
  if (level <= 2) {
    return {
      question: say(
        `${whole} ədədinin ${percent} faizini tap.`,
        `Find ${percent}% of ${whole}.`,
        `Найди ${percent}% от числа ${whole}.`,
      ),
      ...amount(piece, [whole - piece, whole / percent, piece * 10, whole - percent]),
      explanation: worked(
        'Bir faiz ədədin yüzdə bir hissəsidir',
        'One per cent is a hundredth of the number',
        'Один процент — это сотая часть числа',
        math`${whole} \div 100 \times ${percent} = ${piece}`,
      ),
    };
  }
  return {
    question: say(
      `Ədədin ${percent} faizi ${piece} edir. Bu ədədi tap.`,
      `${percent}% of a number is ${piece}. Find the number.`,
      `${percent}% числа равны ${piece}. Найди это число.`,
    ),
    ...amount(whole, [(piece * percent) / 100, whole - piece, whole + piece, piece + percent]),
    explanation: worked(
      'Əvvəlcə bir faizi, sonra yüz faizi tap',
      'Find one per cent first, then a hundred per cent',
      'Найди сначала один процент, затем сто процентов',
      math`${piece} \div ${percent} \times 100 = ${whole}`,
    ),
  };
});

export const discount = kind('discount', [2, 5], (dice, level) => {
  const [before, percent] = [20 * dice.int(2, 16), 5 * dice.int(1, 12)];
  const off = (before * percent) / 100;
  const after = before - off;
  const [old, now] = [counted(before, MANAT), counted(after, MANAT)];
  if (level <= 3) {
    if ((level === 2) !== (percent % 10 === 0)) return null;
    return {
      question: say(
        `Gödəkçənin qiyməti ${old.az} idi. Novruz ərəfəsində ${percent}% endirim edildi. Yeni qiymət nə qədərdir?`,
        `A jacket cost ${old.en}. Before Novruz its price was cut by ${percent}%. What is the new price?`,
        `Куртка стоила ${old.ru}. Перед Новрузом цену снизили на ${percent}%. Какова новая цена?`,
      ),
      ...amount(after, [off, before - percent, before + off], MANAT),
      explanation: worked(
        'Endirimi tap və köhnə qiymətdən çıx',
        'Find the discount and take it from the old price',
        'Найди скидку и вычти её из старой цены',
        math`${before} \div 100 \times ${percent} = ${off}`,
        math`${before} - ${off} = ${after}`,
      ),
    };
  }
  if (level === 4) {
    return {
      question: say(
        `Çantanın qiyməti ${old.az} idi, indi isə ${now.az} oldu. Qiymət neçə faiz azalıb?`,
        `A bag cost ${old.en} and now costs ${now.en}. By what percentage did its price fall?`,
        `Рюкзак стоил ${old.ru}, а теперь стоит ${now.ru}. На сколько процентов снизилась цена?`,
      ),
      ...amount(percent, [100 - percent, (100 * off) / after, Math.min(off, 95)], '%'),
      explanation: worked(
        'Azalmanı köhnə qiymətlə müqayisə et',
        'Compare the fall with the old price',
        'Сравни снижение со старой ценой',
        math`(${before} - ${after}) \div ${before} \times 100 = ${percent}`,
      ),
    };
  }
  return {
    question: say(
      `${percent}% endirimdən sonra samokatın qiyməti ${now.az} oldu. Endirimdən əvvəl qiymət nə qədər idi?`,
      `After a ${percent}% discount a scooter costs ${now.en}. What did it cost before?`,
      `После скидки ${percent}% самокат стоит ${now.ru}. Сколько он стоил до скидки?`,
    ),
    ...amount(
      before,
      [after * (1 + percent / 100), after + percent, (after * 100) / percent],
      MANAT,
    ),
    explanation: worked(
      `Yeni qiymət köhnə qiymətin ${100 - percent} faizidir`,
      `The new price is ${100 - percent}% of the old one`,
      `Новая цена составляет ${100 - percent}% старой`,
      math`${after} \div ${100 - percent} \times 100 = ${before}`,
    ),
  };
});

export const whatPercent = kind('what-percent', [1, 5], (dice, level) => {
  const shots = level === 1 ? dice.pick([10, 50]) : dice.pick([20, 25, 40, 50, 60, 75, 80]);
  const hits = dice.int(3, shots - 2);
  const percent = (100 * hits) / shots;
  if (!Number.isInteger(percent)) return null;
  const misses = shots - hits;
  const told =
    level <= 3
      ? say(
          `${shots} atışda ${hits} dəfə hədəfi vurdu`,
          `hit the target with ${hits} of ${shots} shots`,
          `попал в цель ${hits} ${ruForm(hits, 'раз', 'раза', 'раз')} из ${shots}`,
        )
      : say(
          `${hits} dəfə hədəfi vurdu, ${misses} dəfə isə vura bilmədi`,
          `hit the target ${hits} times and missed ${misses} times`,
          `попал в цель ${hits} ${ruForm(hits, 'раз', 'раза', 'раз')} и промахнулся ${misses} ${ruForm(misses, 'раз', 'раза', 'раз')}`,
        );
  const asksMisses = level === 3 || level === 5;
  const [count, right] = asksMisses ? [misses, 100 - percent] : [hits, percent];
  return {
    question: say(
      `Oxatan ${told.az}. Atışların neçə faizi hədəfə ${asksMisses ? 'dəymədi' : 'dəydi'}?`,
      `An archer ${told.en}. What percentage of the shots were ${asksMisses ? 'misses' : 'hits'}?`,
      `Лучник ${told.ru}. Сколько процентов выстрелов были ${asksMisses ? 'промахами' : 'точными'}?`,
    ),
    ...amount(right, [100 - right, count, shots - count], '%'),
    explanation: worked(
      'Hissəni bütün atışların sayına böl və yüzə vur',
      'Divide the part by the number of all the shots, and multiply by a hundred',
      'Раздели часть на число всех выстрелов и умножь на сто',
      math`${count} \div ${shots} \times 100 = ${right}`,
    ),
  };
});

export const twoPriceChanges = kind('two-price-changes', [3, 5], (dice, level) => {
  const [price, up, down] = [100 * dice.int(2, 12), 10 * dice.int(1, 6), 10 * dice.int(1, 5)];
  const [rise, fall] = [tidy(1 + up / 100), tidy(1 - down / 100)];
  const start = counted(price, MANAT);
  const rule = [
    'İkinci faiz artıq dəyişmiş qiymətdən hesablanır',
    'The second percentage is taken of the changed price',
    'Второй процент считают от уже изменённой цены',
  ] as const;
  if (level <= 4) {
    return {
      question: say(
        `Velosipedin qiyməti ${start.az} idi. Qiymət əvvəlcə ${up}% artdı, sonra ${down}% azaldı. Son qiyməti tap.`,
        `A bicycle cost ${start.en}. Its price rose by ${up}% and then fell by ${down}%. Find the final price.`,
        `Велосипед стоил ${start.ru}. Цена выросла на ${up}%, а затем снизилась на ${down}%. Найди итоговую цену.`,
      ),
      ...amount(
        price * rise * fall,
        [
          price * (rise + fall - 1),
          price * rise - down,
          price * fall,
          price * (2 - rise) * (2 - fall),
        ],
        MANAT,
      ),
      explanation: worked(
        ...rule,
        math`${price} \times ${rise} \times ${fall} = ${price * rise * fall}`,
      ),
    };
  }
  const first = 5 * dice.int(1, 10);
  const kept = tidy((1 - first / 100) * fall);
  return {
    question: say(
      `Qiymət əvvəlcə ${first}%, sonra daha ${down}% azaldıldı. Qiymət ümumilikdə neçə faiz azaldı?`,
      `A price was cut by ${first}% and then by a further ${down}%. By what percentage did it fall in all?`,
      `Цену снизили на ${first}%, а затем ещё на ${down}%. На сколько процентов она снизилась всего?`,
    ),
    ...amount(100 - 100 * kept, [first + down, 100 * kept, (first + down) / 2], '%'),
    explanation: worked(
      ...rule,
      math`${1 - first / 100} \times ${fall} = ${kept}`,
      math`100\% - ${100 * kept}\% = ${100 - 100 * kept}\%`,
    ),
  };
});

export const saltSolution = kind('salt-solution', [2, 5], (dice, level) => {
  const [mass, percent, water] = [50 * dice.int(2, 16), 2 * dice.int(2, 12), 50 * dice.int(1, 12)];
  const salt = (mass * percent) / 100;
  const weaker = (100 * salt) / (mass + water);
  const saltLine = math`${mass} \times ${percent / 100} = ${salt}`;
  if (level <= 3) {
    return {
      question: say(
        `${mass - salt} q suda ${salt} q duz həll edildi. Duz məhlulun neçə faizini təşkil edir?`,
        `${salt} g of salt is dissolved in ${mass - salt} g of water. What percentage of the solution is salt?`,
        `В ${mass - salt} г воды растворили ${salt} г соли. Сколько процентов раствора составляет соль?`,
      ),
      ...amount(percent, [Math.round((100 * salt) / (mass - salt)), percent / 2, 2 * percent], '%'),
      explanation: worked(
        'Məhlulun kütləsinə həm su, həm də duz daxildir',
        'The solution is the water and the salt together',
        'Масса раствора — это вода и соль вместе',
        math`${salt} \div ${mass} \times 100 = ${percent}`,
      ),
    };
  }
  if (!Number.isInteger(weaker)) return null;
  const rule = [
    'Su əlavə edildikdə duzun kütləsi dəyişmir',
    'Adding water does not change the mass of salt',
    'От добавления воды масса соли не меняется',
  ] as const;
  if (level === 4) {
    return {
      question: say(
        `Tərkibində ${percent}% duz olan ${mass} q məhlula ${water} q su əlavə edildi. İndi məhlulda neçə faiz duz var?`,
        `${mass} g of a ${percent}% salt solution is mixed with ${water} g of water. What percentage is salt now?`,
        `К ${mass} г раствора, содержащего ${percent}% соли, добавили ${water} г воды. Сколько процентов соли в нём теперь?`,
      ),
      ...amount(weaker, [percent / 2, percent - weaker, percent], '%'),
      explanation: worked(
        ...rule,
        saltLine,
        math`${salt} \div ${mass + water} \times 100 = ${weaker}`,
      ),
    };
  }
  return {
    question: say(
      `Tərkibində ${percent}% duz olan ${mass} q məhlula nə qədər su əlavə edilməlidir ki, duz ${weaker}% olsun?`,
      `How much water must be added to ${mass} g of a ${percent}% salt solution to make it ${weaker}%?`,
      `Сколько воды нужно добавить к ${mass} г раствора, содержащего ${percent}% соли, чтобы соли стало ${weaker}%?`,
    ),
    ...amount(water, [mass + water, water + 50, water - 50, water / 2], UNITS.g),
    explanation: worked(...rule, saltLine, math`${salt} \div ${weaker / 100} - ${mass} = ${water}`),
  };
});
