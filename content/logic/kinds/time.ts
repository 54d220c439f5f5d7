import { say, span, type Dice } from '../../kit';
import { choice, cyclic, joined, kind, nth, numeric, ordinal, phrases, tri } from '../drafting';
import { someCount } from './queues';

export const WEEKDAYS = phrases(
  'bazar ertəsi/Monday/понедельник',
  'çərşənbə axşamı/Tuesday/вторник',
  'çərşənbə/Wednesday/среда',
  'cümə axşamı/Thursday/четверг',
  'cümə/Friday/пятница',
  'şənbə/Saturday/суббота',
  'bazar/Sunday/воскресенье',
);
const MONTHS = phrases(
  'yanvar/January/январь',
  'fevral/February/февраль',
  'mart/March/март',
  'aprel/April/апрель',
  'may/May/май',
  'iyun/June/июнь',
  'iyul/July/июль',
  'avqust/August/август',
  'sentyabr/September/сентябрь',
  'oktyabr/October/октябрь',
  'noyabr/November/ноябрь',
  'dekabr/December/декабрь',
);
const NEAR_DAYS = phrases(
  'Srağagün/The day before yesterday/Позавчера',
  'Dünən/Yesterday/Вчера',
  'Bu gün/Today/Сегодня',
  'Sabah/Tomorrow/Завтра',
  'Birisi gün/The day after tomorrow/Послезавтра',
);

const day = (index: number) => cyclic(WEEKDAYS, index);
const around = (index: number) => [1, -1, 2, -2, 3, -3].map((step) => index + step);
const clock = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
const shiftOf = (dice: Dice, level: number, grade: number) =>
  level < 3 || grade < 3 ? dice.int(level, level + 2) + 1 : dice.int(8, level * grade * 4);

export const weekdayShift = kind('weekday-shift', (dice, level, grade) => {
  const [today, days, isPast] = [dice.int(0, 6), shiftOf(dice, level, grade), level % 2 === 0];
  const end = today + (isPast ? -days : days);
  const steps = joined(
    span(0, days % 7).map((i) => day(today + (isPast ? -i : i))),
    ' → ',
  );
  return choice(
    tri`Bu gün ${day(today)} günüdür. ${days} gün ${isPast ? 'əvvəl hansı gün idi' : 'sonra hansı gün olacaq'}?
      Today is ${day(today)}. What day ${isPast ? `was it ${days} days ago` : `will it be in ${days} days`}?
      Сегодня ${day(today)}. Какой день ${isPast ? 'был' : 'будет через'} ${days} {день|дня|дней}${isPast ? ' назад' : ''}?`,
    day(end),
    around(end).map(day),
    tri`Günlər hər 7 gündən bir təkrarlanır. ${days % 7} gün ${isPast ? 'geri' : 'irəli'} sayırıq: ${steps}.
      The days repeat every 7 days. Count ${days % 7} {day|days} ${isPast ? 'back' : 'on'}: ${steps}.
      Дни повторяются каждые 7 дней. Отсчитаем ${days % 7} {день|дня|дней} ${isPast ? 'назад' : 'вперёд'}: ${steps}.`,
  );
});

export const yesterdayTomorrow = kind('yesterday-tomorrow', (dice, level) => {
  const [today, known, asked] = [dice.int(0, 6), dice.int(-2, 2), dice.int(-2, 2)];
  if (Math.abs(known - asked) !== Math.min(level, 4)) return null;
  const [from, to] = [nth(NEAR_DAYS, known + 2), nth(NEAR_DAYS, asked + 2)];
  const lower = say(to.az.toLowerCase(), to.en.toLowerCase(), to.ru.toLowerCase());
  const route = joined(
    span(0, Math.abs(asked - known)).map((i) => day(today + known + i * Math.sign(asked - known))),
    ' → ',
  );
  return choice(
    tri`${from} — ${day(today + known)}. Bəs ${lower}?
      ${from} ${known < 0 ? 'was' : 'is'} ${day(today + known)}. What about ${lower}?
      ${from} — ${day(today + known)}. А ${lower}?`,
    day(today + asked),
    around(today + asked).map(day),
    tri`Bu gün ${day(today)} günüdür. Günləri bir-bir sayırıq: ${route}.
      Today is ${day(today)}. Count day by day: ${route}.
      Сегодня ${day(today)}. Считаем по одному дню: ${route}.`,
  );
});

export const monthShift = kind('month-shift', (dice, level, grade) => {
  const [now, months] = [dice.int(0, 11), shiftOf(dice, level, grade)];
  const month = (index: number) => cyclic(MONTHS, index);
  const steps = joined(
    span(0, months % 12).map((i) => month(now + i)),
    ' → ',
  );
  return choice(
    tri`İndi ${month(now)} ayıdır. ${months} ay sonra hansı ay olacaq?
      It is ${month(now)} now. What month will it be in ${months} months?
      Сейчас ${month(now)}. Какой месяц будет через ${months} {месяц|месяца|месяцев}?`,
    month(now + months),
    around(now + months).map(month),
    tri`Aylar hər 12 aydan bir təkrarlanır. ${months % 12} ay irəli sayırıq: ${steps}.
      The months repeat every 12 months. Count ${months % 12} on: ${steps}.
      Месяцы повторяются через каждые 12. Отсчитаем ${months % 12} вперёд: ${steps}.`,
  );
});

export const dateWeekday = kind('date-weekday', (dice, level) => {
  const [known, weekday, asked] = [dice.int(1, 30), dice.int(0, 6), dice.int(1, 30)];
  const isNextMonth = level > 3;
  const length = dice.int(30, 31);
  const days = asked - known + (isNextMonth ? length : 0);
  if (Math.abs(days) < 3 || (level === 3) !== days < 0 || (level === 1 && days > 9)) return null;
  return choice(
    tri`Ayda ${length} gün var, ${ordinal(known)} gün — ${day(weekday)}. ${isNextMonth ? 'Gələn' : 'Bu'} ayın ${ordinal(asked)} günü həftənin hansı günüdür?
      A month has ${length} days, and its ${ordinal(known)} is a ${day(weekday)}. What day is the ${ordinal(asked)} of ${isNextMonth ? 'the next' : 'this'} month?
      В месяце ${length} {день|дня|дней}, ${known}-е число — ${day(weekday)}. Какой день недели ${asked}-го числа ${isNextMonth ? 'следующего' : 'этого'} месяца?`,
    day(weekday + days),
    around(weekday + days).map(day),
    tri`Tarixlərin fərqi ${Math.abs(days)} gündür. Tam həftələri atıb ${Math.abs(days) % 7} gün ${days < 0 ? 'geri' : 'irəli'} sayırıq: ${day(weekday + days)}.
      The dates are ${Math.abs(days)} days apart. Drop whole weeks and count ${Math.abs(days) % 7} ${days < 0 ? 'back' : 'on'}: ${day(weekday + days)}.
      Разница между датами — ${Math.abs(days)} {день|дня|дней}. Отбросим целые недели и отсчитаем ${Math.abs(days) % 7} ${days < 0 ? 'назад' : 'вперёд'}: ${day(weekday + days)}.`,
  );
});

export const campDays = kind('camp-days', (dice, level, grade) => {
  const [first, days] = [
    dice.int(2, 3 + level + grade),
    Math.min(18, someCount(dice, level, grade) + 1),
  ];
  const last = first + days - 1;
  return numeric(
    tri`Düşərgənin ilk günü ${first} iyul, son günü ${last} iyuldur. Düşərgə neçə gün çəkir?
      The first day of camp is ${first} July and the last is ${last} July. How many days does it last?
      Первый день лагеря — ${first} июля, последний — ${last} июля. Сколько дней длится смена?`,
    days,
    [days - 1],
    tri`İlk gün də sayılır: ${last} − ${first} + 1 = ${days}.
      The first day counts too: ${last} − ${first} + 1 = ${days}.
      Первый день тоже считается: ${last} − ${first} + 1 = ${days}.`,
  );
});

export const mirrorClock = kind('mirror-clock', (dice, level) => {
  const step = nth([60, 30, 15, 5, 1], level - 1);
  const seen = dice.int(60 / step, 660 / step) * step;
  const real = 720 - seen;
  if (seen === real || (level > 1 && seen % 60 === 0)) return null;
  return choice(
    tri`Rəqəmsiz əqrəbli saat güzgüdə ${clock(seen)} göstərir. Əslində saat neçədir?
      In a mirror, a clock with hands and no numbers seems to show ${clock(seen)}. What time is it really?
      В зеркале стрелочные часы без цифр показывают ${clock(seen)}. Который час на самом деле?`,
    clock(real),
    dice
      .shuffle([real + 60, real - 60, seen, real + 30, real - 30, (seen + 360) % 720])
      .filter((time) => time >= 60)
      .map(clock),
    tri`Güzgü sağla solun yerini dəyişir, ona görə iki vaxtın cəmi 12 saatdır: 12:00 − ${clock(seen)} = ${clock(real)}.
      A mirror swaps left and right, so the two times add up to 12 hours: 12:00 − ${clock(seen)} = ${clock(real)}.
      Зеркало меняет лево и право, поэтому два показания в сумме дают 12 часов: 12:00 − ${clock(seen)} = ${clock(real)}.`,
  );
});

export const driftingClock = kind('drifting-clock', (dice, level) => {
  const [start, hours, drift] = [
    dice.int(6, 11) * 60,
    dice.int(2, 4 + level),
    dice.int(2, 3 + level) * (level % 2 === 1 ? 1 : -1),
  ];
  const [real, shown, isReverse] = [start + hours * 60, start + hours * (60 + drift), level > 3];
  const right = isReverse ? real : shown;
  const asked = isReverse
    ? tri`İndi o, ${clock(shown)} göstərir. Əslində saat neçədir?
      Now it shows ${clock(shown)}. What is the real time?
      Сейчас они показывают ${clock(shown)}. Каково точное время?`
    : tri`Dəqiq vaxt ${clock(real)} olanda o nə göstərəcək?
      What will it show when the real time is ${clock(real)}?
      Что они покажут, когда точное время будет ${clock(real)}?`;
  const slips = isReverse
    ? [60, -60, 120, -120]
    : [drift, -drift, -2 * hours * drift, (1 - hours) * drift, 2 * drift];
  return choice(
    tri`Saat hər saatda ${Math.abs(drift)} dəqiqə ${drift > 0 ? 'irəli gedir' : 'geri qalır'}. Saat ${clock(start)} olanda onu düz qurdular. ${asked}
      A clock ${drift > 0 ? 'gains' : 'loses'} ${Math.abs(drift)} minutes every hour. It was set right at ${clock(start)}. ${asked}
      Часы ${drift > 0 ? 'спешат' : 'отстают'} на ${Math.abs(drift)} {минуту|минуты|минут} в час. В ${clock(start)} их поставили точно. ${asked}`,
    clock(right),
    slips.map((slip) => clock(right + slip)),
    tri`${hours} saatda fərq ${hours} × ${Math.abs(drift)} = ${Math.abs(hours * drift)} dəqiqə olur. Dəqiq vaxt ${clock(real)} olanda saat ${clock(shown)} göstərir.
      In ${hours} hours the error grows to ${hours} × ${Math.abs(drift)} = ${Math.abs(hours * drift)} minutes. At ${clock(real)} the clock shows ${clock(shown)}.
      За ${hours} ч набегает ${hours} × ${Math.abs(drift)} = ${Math.abs(hours * drift)} мин. В ${clock(real)} часы показывают ${clock(shown)}.`,
  );
});

export const clockStrikes = kind('clock-strikes', (dice, level) => {
  const [known, asked, pause] = [dice.int(3, 6), dice.int(7, 12), dice.int(level, level + 1)];
  const [given, right] = [(known - 1) * pause, (asked - 1) * pause];
  return numeric(
    tri`Saat bərabər fasilələrlə ${known} dəfə zəng vurur: ilk zəngdən sonuncuya qədər ${given} saniyə keçir. ${asked} zəng neçə saniyə çəkər?
      A clock strikes ${known} times at even pauses, with ${given} seconds from first stroke to last. How many seconds do ${asked} strokes take?
      Часы бьют ${known} {раз|раза|раз} с равными паузами: от первого удара до последнего проходит ${given} с. Сколько секунд займут ${asked} ударов?`,
    right,
    [(given * asked) / known, right + pause, right - pause],
    tri`Vaxt fasilələrə gedir. Bir fasilə ${given} ÷ ${known - 1} = ${pause} saniyədir, deməli, ${asked - 1} × ${pause} = ${right}.
      The time goes on the pauses. One pause is ${given} ÷ ${known - 1} = ${pause} s, so ${asked - 1} × ${pause} = ${right}.
      Время уходит на паузы. Одна пауза — ${given} ÷ ${known - 1} = ${pause} с, значит, ${asked - 1} × ${pause} = ${right}.`,
  );
});

export const handsAngle = kind('hands-angle', (dice, level) => {
  const step = nth([60, 30, 20, 10, 2], level - 1);
  const time = dice.int(60 / step, 718 / step - 1) * step;
  const [hour, minute] = [time / 2, (time % 60) * 6];
  const between = (a: number) => Math.min(Math.abs(a - minute), 360 - Math.abs(a - minute));
  const right = between(hour);
  if (right === 0 || !Number.isInteger(right) || (level > 1 && minute === 0)) return null;
  const hourHandStill = between(Math.floor(time / 60) * 30);
  return choice(
    tri`Saat ${clock(time)} olanda əqrəblər arasındakı kiçik bucaq neçə dərəcədir?
      What is the smaller angle between the hands of a clock at ${clock(time)}, in degrees?
      Сколько градусов составляет меньший угол между стрелками часов в ${clock(time)}?`,
    right,
    [hourHandStill, ...[30, -30, 15, -15, 10, -10].map((slip) => right + slip)].filter(
      (angle) => angle > 0 && angle <= 180,
    ),
    tri`Saat əqrəbi dəqiqədə 0.5°, dəqiqə əqrəbi 6° dönür. Yuxarıdan saysaq, onlar ${hour}° və ${minute}° dönüb; kiçik bucaq ${right}° olur.
      The hour hand turns 0.5° a minute and the minute hand 6°. From the top they stand at ${hour}° and ${minute}°, so the smaller angle is ${right}°.
      Часовая стрелка проходит 0.5° в минуту, минутная — 6°. Считая от верха, они стоят на ${hour}° и ${minute}°, меньший угол — ${right}°.`,
  );
});
