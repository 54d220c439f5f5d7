import { children, choice, joined, kind, nth, numeric, phrases, tri } from '../drafting';

export const ageGap = kind('age-gap', (dice, level, grade) => {
  const [[a, b], young, gap, years] = [
    children(dice),
    dice.int(3, 6 + grade),
    dice.int(2, 3 + grade),
    dice.int(2, level + grade + 1),
  ];
  const [old, right] = [young + gap, young + gap + years];
  return numeric(
    tri`${a.of} ${young}, ${b.of} ${old} yaşı var. ${a.of} ${young + years} yaşı olanda ${b.of} neçə yaşı olacaq?
      ${a} is ${young} and ${b} is ${old}. How old will ${b} be when ${a} is ${young + years}?
      ${a.ruDative} ${young} {год|года|лет}, а ${b.ruDative} — ${old}. Сколько лет будет ${b.ruDative}, когда ${a.ruDative} исполнится ${young + years}?`,
    right,
    [old, right + years],
    tri`Yaş fərqi dəyişmir: ${old} − ${young} = ${gap}. Deməli, ${young + years} + ${gap} = ${right}.
      The age gap never changes: ${old} − ${young} = ${gap}. So ${young + years} + ${gap} = ${right}.
      Разница в возрасте не меняется: ${old} − ${young} = ${gap}. Значит, ${young + years} + ${gap} = ${right}.`,
  );
});

export const agesTogether = kind('ages-together', (dice, level, grade) => {
  const [count, years] = [
    level < 3 || grade < 3 ? 2 : dice.int(3, level),
    dice.int(1, Math.min(level + 1, grade + 2)),
  ];
  const total = dice.int(count * 3, count * (4 + grade * 2));
  const [right, work] = [total + count * years, [total, ...Array(count).fill(years)].join(' + ')];
  return numeric(
    tri`${count} uşağın yaşları cəmi ${total} edir. ${years} il sonra bu cəm neçə olacaq?
      The ages of ${count} children add up to ${total}. What will they add up to in ${years} {year|years}?
      Сумма возрастов ${count} детей — ${total} {год|года|лет}. Какой она станет через ${years} {год|года|лет}?`,
    right,
    [total + years, right + years],
    tri`Uşaqların hər biri böyüyür: ${work} = ${right}.
      Every child gets older: ${work} = ${right}.
      Старше становится каждый ребёнок: ${work} = ${right}.`,
  );
});

export const timesOlder = kind(
  'times-older',
  (dice, level) => {
    const [then, later] = [dice.int(3, level + 4), dice.int(2, 3)];
    const [child, gap] = [dice.int(3, 18), dice.int(20, 36)];
    const years = gap / (later - 1) - child;
    if (gap !== child * (then - 1) || then <= later || !Number.isInteger(years) || years < 2)
      return null;
    return numeric(
      tri`Ana qızından ${then} dəfə böyükdür. ${years} il sonra ${later} dəfə böyük olacaq. Qızın indi neçə yaşı var?
      A mother is ${then} times as old as her daughter. In ${years} years she will be ${later} times as old. How old is the daughter now?
      Мать старше дочери в ${then} {раз|раза|раз}. Через ${years} {год|года|лет} она будет старше в ${later} раза. Сколько лет дочери сейчас?`,
      child,
      [child + years],
      tri`Qızın yaşı x olsun: ${then}x + ${years} = ${later}(x + ${years}). Buradan x = ${child}.
      Let the daughter be x: ${then}x + ${years} = ${later}(x + ${years}). This gives x = ${child}.
      Пусть дочери x лет: ${then}x + ${years} = ${later}(x + ${years}). Отсюда x = ${child}.`,
    );
  },
  [3, 4, 5],
);

export const familySize = kind(
  'family-size',
  (dice, level) => {
    const [[who], brothers, sisters] = [
      children(dice),
      dice.int(1, level + 1),
      dice.int(1, level + 1),
    ];
    const [right, work] = [
      brothers + sisters + 1,
      `${brothers} + ${sisters} + 1 = ${brothers + sisters + 1}`,
    ];
    return numeric(
      tri`${who.of} ${brothers} qardaşı və ${sisters} bacısı var. Ailədə neçə uşaq var?
      ${who} has ${brothers} {brother|brothers} and ${sisters} {sister|sisters}. How many children are in the family?
      У ${who.of} ${brothers} {брат|брата|братьев} и ${sisters} {сестра|сестры|сестёр}. Сколько детей в семье?`,
      right,
      [right - 1],
      tri`${who} özü də ailənin uşağıdır: ${work}.
      ${who} is one of the children too: ${work}.
      ${who} — тоже ребёнок в этой семье: ${work}.`,
    );
  },
  [1, 2, 3],
);

const PARENTS = phrases("anamın/mother's/мамы", "atamın/father's/папы");
const RELATIVES = phrases(
  'anası/mother/мама',
  'atası/father/папа',
  'bacısı/sister/сестра',
  'qardaşı/brother/брат',
);
const OF_SIBLINGS = phrases("bacısının/sister's/сестры", "qardaşının/brother's/брата");

export const whoIsRelative = kind(
  'who-is-relative',
  (dice, level) => {
    const [side, target] = [dice.int(0, 1), dice.int(0, level > 2 ? 1 : 3)];
    const titles = phrases(
      'nənəm/grandmother/бабушка',
      'babam/grandfather/дедушка',
      `${side ? 'bibim' : 'xalam'}/aunt/тётя`,
      `${side ? 'əmim' : 'dayım'}/uncle/дядя`,
    );
    const links = [nth(PARENTS, side), ...(level > 2 ? [dice.pick(OF_SIBLINGS)] : [])];
    const [relative, right] = [nth(RELATIVES, target), nth(titles, target)];
    const [chain, backwards] = [
      joined(links, ' '),
      joined([...links].reverse(), ' ')
        .ru.replace(/(мамы|папы)/, 'моей $1')
        .replace('моей папы', 'моего папы'),
    ];
    return choice(
      tri`Mənim ${chain} ${relative} mənim nəyimdir?
      Who is my ${chain} ${relative} to me?
      Кем мне приходится ${relative} ${backwards}?`,
      right,
      titles,
      target < 2
        ? tri`Valideynimin, eləcə də onun bacı-qardaşının ${relative} mənim ${right} olur.
        The ${relative} of my parent, and of my parent's brothers and sisters, is my ${right}.
        Это ${relative} моего родителя, то есть ${right}.`
        : tri`Mənim ${chain} ${relative} mənim ${right} olur.
        A parent's ${relative} is my ${right}.
        Это ${relative} моего родителя, то есть ${right}.`,
    );
  },
  [1, 3],
);
