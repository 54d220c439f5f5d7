import { say } from '../../kit';
import { calculation } from '../calculation';
import { contest, matching, phrases, sorting } from '../reasoning';
import { UNIT } from '../units';

const stateChanges = matching(
  'state-changes',
  3,
  (event) =>
    say(
      `${event.az}. Bu necə adlanır?`,
      `${event.en}. What is this called?`,
      `${event.ru}. Как это называется?`,
    ),
  phrases(`Buz suya çevrilir | Ice turns into water | Лёд превращается в воду
Su buza çevrilir | Water turns into ice | Вода превращается в лёд
Gölməçə yavaş-yavaş quruyur | A puddle slowly dries up | Лужа медленно высыхает
Çaydanda su pıqqıldayır | Water bubbles in a kettle | Вода в чайнике бурлит`),
  phrases(`ərimə | melting | таяние
donma | freezing | замерзание
buxarlanma | evaporation | испарение
qaynama | boiling | кипение`),
);

export const TEMPERATURE_KINDS = [
  stateChanges,
  calculation('warming', [1, 2], UNIT.celsius, ({ int, grade }) => {
    const [morning, rise] = [int(2, grade === 1 ? 12 : 25), int(2, 9)];
    return {
      ask: say(
        `Səhər ${morning} °C idi, sonra hava ${rise} °C isindi. İndi termometr nə göstərir?`,
        `It was ${morning} °C in the morning, then it got ${rise} °C warmer. What does the thermometer show now?`,
        `Утром было ${morning} °C, потом потеплело на ${rise} °C. Что теперь показывает термометр?`,
      ),
      why: say(
        'Hava isinəndə temperatur artır',
        'When it gets warmer, the temperature rises',
        'Когда теплеет, температура растёт',
      ),
      work: `${morning} + ${rise}`,
      slips: [morning - rise, rise],
    };
  }),
  contest('melting-race', [2, 3], {
    unit: UNIT.celsius,
    range: [3, 20],
    setting: say(
      'Uşaqlar eyni buzları su dolu eyni stəkanlara atdılar. Suyun temperaturu:',
      'Children put equal ice cubes in equal cups of water. The water is at:',
      'Дети положили одинаковые льдинки в одинаковые стаканы с водой. Температура воды:',
    ),
    least: say(
      'Kimin buzu ən gec əriyəcək?',
      'Whose ice will melt last?',
      'Чей лёд растает последним?',
    ),
    most: say(
      'Kimin buzu ən tez əriyəcək?',
      'Whose ice will melt first?',
      'Чей лёд растает первым?',
    ),
    why: say(
      'Su isti olduqca buz daha tez əriyir.',
      'The warmer the water, the sooner ice melts.',
      'Чем теплее вода, тем быстрее тает лёд.',
    ),
  }),
  calculation('before-cooling', [4], UNIT.celsius, ({ int, top }) => {
    const [fall, now] = [int(2, Math.min(top * 0.4, 30)), int(5, Math.min(top * 0.7, 50))];
    return {
      ask: say(
        `Su ${fall} °C soyudu və ${now} °C oldu. Əvvəl onun temperaturu nə qədər idi?`,
        `Water cooled by ${fall} °C and is now at ${now} °C. What was its temperature before?`,
        `Вода остыла на ${fall} °C, и стало ${now} °C. Какой была её температура?`,
      ),
      why: say(
        'Soyumazdan əvvəl su daha isti idi',
        'The water was warmer before it cooled',
        'До остывания вода была теплее',
      ),
      work: `${now} + ${fall}`,
      slips: [now - fall, now],
    };
  }),
  calculation('morning-temperature', [5], UNIT.celsius, ({ int, grade }) => {
    const [rise, fall, evening] = [int(3, 9), int(2, 8), int(8, grade === 1 ? 13 : 28)];
    if (rise === fall) return null;
    return {
      ask: say(
        `Səhərdən sonra hava ${rise} °C isindi, sonra ${fall} °C soyudu və ${evening} °C oldu. Səhər neçə dərəcə idi?`,
        `Since morning it got ${rise} °C warmer, then ${fall} °C colder, and now it is ${evening} °C. What was it in the morning?`,
        `С утра потеплело на ${rise} °C, потом похолодало на ${fall} °C, и стало ${evening} °C. Сколько было утром?`,
      ),
      why: say(
        'Sondan əvvələ doğru gedirik',
        'Work backwards from the end',
        'Идём от конца к началу',
      ),
      work: `${evening} + ${fall} - ${rise}`,
      slips: [evening + rise - fall, evening - rise, evening + fall],
    };
  }),
];

export const HEATING_KINDS = [
  stateChanges,
  calculation('frost-to-thaw', [1, 2], UNIT.celsius, ({ int }) => {
    const [frost, day] = [int(2, 14), int(1, 9)];
    return {
      ask: say(
        `Dağda gecə ${frost} °C şaxta, gündüz isə ${day} °C isti oldu. Temperatur nə qədər artdı?`,
        `In the mountains it was ${frost} °C below zero at night and ${day} °C above zero by day. By how much did the temperature rise?`,
        `В горах ночью было ${frost} °C мороза, а днём — ${day} °C тепла. На сколько поднялась температура?`,
      ),
      why: say(
        'Temperatur əvvəl sıfıradək, sonra sıfırdan yuxarı qalxır',
        'It rises first to zero and then above it',
        'Температура поднимается сначала до нуля, а потом выше',
      ),
      work: `${frost} + ${day}`,
      slips: [Math.abs(frost - day), day, frost],
    };
  }),
  calculation('time-to-boil', [3, 4], UNIT.minute, ({ int }) => {
    const rate = int(4, 15);
    const start = 100 - rate * int(3, 12);
    if (start < 10) return null;
    return {
      ask: say(
        `Temperaturu ${start} °C olan su hər dəqiqə ${rate} °C qızır. O, nə qədər vaxta 100 °C temperatura çatıb qaynayacaq?`,
        `Water at ${start} °C warms by ${rate} °C each minute. How long until it boils at 100 °C?`,
        `Вода с температурой ${start} °C нагревается на ${rate} °C в минуту. Через сколько она закипит при 100 °C?`,
      ),
      why: say(
        'Çatışmayan dərəcələri bir dəqiqəlik artıma bölürük',
        'Divide the missing degrees by the rise per minute',
        'Делим недостающие градусы на прирост за минуту',
      ),
      work: `(100 - ${start}) / ${rate}`,
      slips: [100 / rate, start / rate, 100 - start],
    };
  }),
  calculation('mixing-water', [5], UNIT.celsius, ({ int }) => {
    const [cold, chill, hot, heat] = [int(1, 6), int(2, 5, 5), int(1, 6), int(5, 9, 10)];
    if (cold === hot) return null;
    return {
      ask: say(
        `${cold} l soyuq su (${chill} °C) ilə ${hot} l isti su (${heat} °C) qarışdırıldı. İstilik itmirsə, temperatur nə qədər olar?`,
        `${cold} L of water at ${chill} °C is mixed with ${hot} L at ${heat} °C. No heat is lost. What is the final temperature?`,
        `Смешали ${cold} л воды при ${chill} °C и ${hot} л при ${heat} °C. Потерь тепла нет. Какая установится температура?`,
      ),
      why: say(
        'Hər litrin payı eynidir, ona görə litrlər üzrə orta qiyməti tapırıq',
        'Every litre counts equally, so average over the litres',
        'Вклад каждого литра одинаков, поэтому находим среднее по литрам',
      ),
      work: `(${cold} * ${chill} + ${hot} * ${heat}) / ${cold + hot}`,
      slips: [(chill + heat) / 2, heat - chill, (hot * chill + cold * heat) / (cold + hot)],
      atMost: heat,
    };
  }),
];

export const WATER_KINDS = [
  sorting(
    'floats-or-sinks',
    1,
    {
      ask: say('Hansı suda üzür?', 'Which one floats in water?', 'Что плавает в воде?'),
      why: say(
        'O, eyni həcmdə sudan yüngüldür, ona görə üzür.',
        'It is lighter than the same volume of water, so it floats.',
        'Этот предмет легче воды того же объёма и не тонет.',
      ),
      items: phrases(`Mantar tıxac | A cork | Пробка
Buz parçası | An ice cube | Кусок льда
Quru şam budağı | A dry pine twig | Сухая ветка сосны
Hava dolu top | A ball full of air | Надутый мяч
Taxta qaşıq | A wooden spoon | Деревянная ложка`),
    },
    {
      ask: say('Hansı suda batır?', 'Which one sinks in water?', 'Что тонет в воде?'),
      why: say(
        'O, eyni həcmdə sudan ağırdır, ona görə batır.',
        'It is heavier than the same volume of water, so it sinks.',
        'Этот предмет тяжелее воды того же объёма и тонет.',
      ),
      items: phrases(`Dəmir mismar | An iron nail | Железный гвоздь
Çay daşı | A river stone | Камень
Metal pul | A coin | Монета
Şüşə kürəcik | A glass marble | Стеклянный шарик
Polad açar | A steel key | Стальной ключ`),
    },
  ),
  calculation('pouring-together', [1], UNIT.litre, ({ int, top }) => {
    const [had, added] = [int(2, top / 2), int(1, top * 0.4)];
    return {
      ask: say(
        `Çəlləkdə ${had} l su var idi. Daha ${added} l tökdük. İndi nə qədər su var?`,
        `A barrel held ${had} L of water. We poured in ${added} L more. How much is there now?`,
        `В бочке было ${had} л воды. Долили ещё ${added} л. Сколько стало?`,
      ),
      why: say('Həcmləri toplayırıq', 'The volumes add up', 'Объёмы складываются'),
      work: `${had} + ${added}`,
      slips: [had - added, had],
    };
  }),
  calculation('stone-volume', [2, 3], UNIT.ml, ({ int, top }) => {
    const before = int(top / 4, top * 0.7);
    const after = int(before + 2, top);
    return {
      ask: say(
        `Ölçü qabına daş atdıq, su ${before} ml bölgüsündən ${after} ml bölgüsünə qalxdı. Daş nə qədər yer tutur?`,
        `A stone sinks in a cup, and the water rises from ${before} ml to ${after} ml. How much space does the stone take up?`,
        `В мерный стакан опустили камешек, и вода поднялась с ${before} мл до ${after} мл. Сколько места он занимает?`,
      ),
      why: say(
        'Daş öz həcmi qədər suyu sıxışdırır',
        'The stone pushes aside its own volume of water',
        'Камешек вытесняет столько воды, сколько места занимает сам',
      ),
      work: `${after} - ${before}`,
      slips: [after, before, after + before],
    };
  }),
  calculation('raft-load', [4], UNIT.kg, ({ int, top }) => {
    const [limit, first, second] = [int(top * 0.6, top), int(2, top / 4), int(2, top / 4)];
    return {
      ask: say(
        `Kiçik sal ən çoxu ${limit} kq yük saxlayır. Üstündə ${first} kq və ${second} kq var. Ən çoxu daha nə qədər qoymaq olar?`,
        `A small raft floats with up to ${limit} kg. It carries ${first} kg and ${second} kg. How much more can it take at most?`,
        `Плотик выдерживает до ${limit} кг. На нём грузы ${first} кг и ${second} кг. Сколько самое большее можно добавить?`,
      ),
      why: say('Hər iki yükü çıxırıq', 'Take away both loads', 'Вычитаем оба груза'),
      work: `${limit} - ${first} - ${second}`,
      slips: [first + second, limit - first, limit - second],
    };
  }),
  calculation('overflow', [5], UNIT.litre, ({ int, top }) => {
    const [room, spilt, tank] = [int(1, top / 5), int(1, top / 5), int(top * 0.6, top)];
    const [water, stone] = [tank - room, room + spilt];
    return {
      ask: say(
        `${tank} l tutan çəndə ${water} l su var. ${stone} l yer tutan daş suya tam batır. Nə qədər su daşar?`,
        `A ${tank} L tank holds ${water} L of water. A rock that takes up ${stone} L goes fully under. How much water spills?`,
        `В баке на ${tank} л налито ${water} л воды. В неё целиком погрузили камень объёмом ${stone} л. Сколько воды выльется?`,
      ),
      why: say(
        `Su əvvəl ${room} l boş yeri doldurur, qalanı daşır`,
        `The water first fills the free ${room} L, and the rest spills`,
        `Сначала заполнится свободное место (${room} л), остальное выльется`,
      ),
      work: `${stone} - ${room}`,
      slips: [stone, room, stone + room],
    };
  }),
];
