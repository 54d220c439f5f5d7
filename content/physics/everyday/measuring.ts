import { say } from '../../kit';
import { calculation } from '../calculation';
import { contest, matching, phrases } from '../reasoning';
import { UNIT } from '../units';

const instruments = matching(
  'instruments',
  1,
  (what) =>
    say(
      `${what.az} nə ilə ölçülür?`,
      `What do we use to measure ${what.en.toLowerCase()}?`,
      `Чем измеряется ${what.ru.toLowerCase()}?`,
    ),
  phrases(`Uzunluq | Length | Длина
Kütlə | Mass | Масса
Vaxt | Time | Время
Temperatur | Temperature | Температура
Suyun həcmi | The volume of water | Объём воды`),
  phrases(`xətkeş | ruler | линейка
tərəzi | scales | весы
saat | clock | часы
termometr | thermometer | термометр
ölçü qabı | measuring cup | мерный стакан`),
);

export const LENGTH_KINDS = [
  instruments,
  calculation('length-difference', [1, 2], UNIT.cm, ({ int, top, level }) => {
    const long = int(4, level === 1 ? top * 0.6 : top);
    const short = int(2, long - 1);
    return {
      ask: say(
        `Qırmızı lent ${long} sm, mavi lent ${short} sm-dir. Qırmızı lent nə qədər uzundur?`,
        `A red ribbon is ${long} cm long and a blue one is ${short} cm. How much longer is the red one?`,
        `Длина красной ленты ${long} см, а синей — ${short} см. На сколько красная длиннее?`,
      ),
      why: say(
        'Böyük uzunluqdan kiçiyi çıxırıq',
        'Take the shorter length from the longer',
        'Из большей длины вычитаем меньшую',
      ),
      work: `${long} - ${short}`,
      slips: [long + short, short],
    };
  }),
  calculation('ruler-offset', [3, 4], UNIT.cm, ({ int, grade }) => {
    const start = int(1, 9);
    const end = int(start + 4, grade === 1 ? 20 : 28);
    return {
      ask: say(
        `Karandaş xətkeşin ${start} sm bölgüsündən ${end} sm bölgüsünədək uzanır. Onun uzunluğu nə qədərdir?`,
        `A pencil lies from the ${start} cm mark to the ${end} cm mark of a ruler. How long is it?`,
        `Карандаш лежит на линейке от отметки ${start} см до отметки ${end} см. Какова его длина?`,
      ),
      why: say(
        'Karandaş sıfırdan başlamır, ona görə çıxırıq',
        'The pencil does not start at zero, so subtract',
        'Карандаш начинается не от нуля, поэтому вычитаем',
      ),
      work: `${end} - ${start}`,
      slips: [end, end - start + 1, end + start],
    };
  }),
  contest('step-length', [4, 5], {
    unit: null,
    range: [9, 20],
    setting: say(
      'Uşaqlar eyni yolu addımla ölçdülər. Addımların sayı:',
      'Children paced out the same path. Their steps:',
      'Дети измерили шагами одну дорожку. Число шагов:',
    ),
    least: say(
      'Kimin addımı ən uzundur?',
      'Whose step is the longest?',
      'У кого шаг самый длинный?',
    ),
    most: say(
      'Kimin addımı ən qısadır?',
      'Whose step is the shortest?',
      'У кого шаг самый короткий?',
    ),
    why: say(
      'Addım uzun olduqca daha az addım lazım gəlir.',
      'The longer the step, the fewer steps are needed.',
      'Чем длиннее шаг, тем меньше шагов нужно.',
    ),
  }),
  calculation('glued-strips', [5], UNIT.cm, ({ int, top }) => {
    const [first, second, overlap] = [int(5, top / 2), int(5, top / 2), int(1, 4)];
    return {
      ask: say(
        `${first} sm və ${second} sm uzunluqda iki zolağı yapışdırdılar, ${overlap} sm üst-üstə düşdü. Yeni zolağın uzunluğu nə qədərdir?`,
        `Strips of ${first} cm and ${second} cm are glued with an overlap of ${overlap} cm. How long is the new strip?`,
        `Полоски ${first} см и ${second} см склеили, наложив одну на другую на ${overlap} см. Какова длина новой полоски?`,
      ),
      why: say(
        'Üst-üstə düşən hissə yalnız bir dəfə sayılır',
        'The overlap counts only once',
        'Общую часть считаем только один раз',
      ),
      work: `${first} + ${second} - ${overlap}`,
      slips: [first + second, first + second + overlap, first + second - 2 * overlap],
    };
  }),
];

export const BALANCE_KINDS = [
  calculation('balance-sum', [1, 2], UNIT.kg, ({ int, top, level }) => {
    const [first, second] = [int(1, (top / 4) * level), int(1, (top / 4) * level)];
    return {
      ask: say(
        `Tərəzidə qutu ${first} kq və ${second} kq yüklərlə tarazlaşır. Qutunun kütləsi nə qədərdir?`,
        `A box balances weights of ${first} kg and ${second} kg. What is its mass?`,
        `Ящик уравновешен грузами ${first} кг и ${second} кг. Какова его масса?`,
      ),
      why: say(
        'Tarazlıqda hər iki gözdəki kütlə eynidir',
        'Balanced pans hold the same mass',
        'В равновесии массы на чашах равны',
      ),
      work: `${first} + ${second}`,
      slips: [Math.abs(first - second), Math.max(first, second)],
    };
  }),
  calculation('balance-missing', [2, 3], UNIT.kg, ({ int, top }) => {
    const left = int(5, top);
    const right = int(1, left - 2);
    return {
      ask: say(
        `Tərəzinin sol gözündə ${left} kq, sağ gözündə ${right} kq var. Tarazlıq üçün sağa nə qədər qoymalıyıq?`,
        `The left pan holds ${left} kg and the right pan ${right} kg. How much more on the right will balance them?`,
        `На левой чаше весов ${left} кг, на правой — ${right} кг. Сколько добавить справа для равновесия?`,
      ),
      why: say(
        'Yüngül gözə fərq qədər yük qoyuruq',
        'The lighter pan needs the difference',
        'На лёгкую чашу добавляем разницу',
      ),
      work: `${left} - ${right}`,
      slips: [left + right, left, right],
    };
  }),
  calculation('balance-both-pans', [4], UNIT.kg, ({ int, top }) => {
    const [beside, first, second] = [int(1, top / 4), int(3, top / 2), int(3, top / 2)];
    return {
      ask: say(
        `Bir gözdə kisə və ${beside} kq, o birində ${first} kq və ${second} kq var. Tərəzi tarazdırsa, kisə neçə kiloqramdır?`,
        `A sack and ${beside} kg together balance ${first} kg and ${second} kg. What is the mass of the sack?`,
        `Мешок и груз ${beside} кг уравновешены грузами ${first} кг и ${second} кг. Какова масса мешка?`,
      ),
      why: say(
        'Kisənin yanındakı yükü hər iki gözdən çıxırıq',
        'Take the weight beside the sack off both sides',
        'Убираем с обеих чаш массу груза рядом с мешком',
      ),
      work: `${first} + ${second} - ${beside}`,
      slips: [first + second, first + second + beside],
    };
  }),
  calculation('half-full-can', [5], UNIT.kg, ({ int, top }) => {
    const [can, half] = [int(1, Math.max(6, top / 8)), int(2, top * 0.4)];
    const [full, left] = [can + 2 * half, can + half];
    if (full > top) return null;
    return {
      ask: say(
        `Dolu su qabı ${full} kq, yarıyadək dolu olanda ${left} kq gəlir. Boş qab neçə kiloqramdır?`,
        `A can is ${full} kg when full of water and ${left} kg when half full. What is the mass of the empty can?`,
        `Полный бидон воды весит ${full} кг, а наполовину полный — ${left} кг. Сколько весит пустой бидон?`,
      ),
      why: say(
        `Suyun yarısı $${full} - ${left} = ${half}$ kq edir. O biri yarısını da çıxırıq`,
        `Half the water is $${full} - ${left} = ${half}$ kg. Take away the other half too`,
        `Половина воды — это $${full} - ${left} = ${half}$ кг. Вычитаем и вторую половину`,
      ),
      work: `${left} - ${half}`,
      slips: [half, full / 2, 2 * half],
    };
  }),
];

export const SCALE_KINDS = [
  instruments,
  calculation('metres-to-centimetres', [1], UNIT.cm, ({ int }) => {
    const [metres, rest] = [int(1, 8), int(2, 60)];
    return {
      ask: say(
        `Ruletka ${metres} m ${rest} sm göstərir. Bu, neçə santimetrdir?`,
        `A tape measure shows ${metres} m ${rest} cm. How many centimetres is that?`,
        `Рулетка показывает ${metres} м ${rest} см. Сколько это сантиметров?`,
      ),
      why: say('Bir metrdə 100 sm var', 'A metre is 100 cm', 'В одном метре 100 см'),
      work: `${metres} * 100 + ${rest}`,
      slips: [metres * 10 + rest, metres + rest, metres * 60 + rest],
    };
  }),
  calculation('stopwatch', [1, 2], UNIT.second, ({ int }) => {
    const [minutes, rest] = [int(1, 6), int(5, 55)];
    return {
      ask: say(
        `Təcrübə ${minutes} dəq ${rest} san çəkdi. Bu, neçə saniyədir?`,
        `An experiment took ${minutes} min ${rest} s. How many seconds is that?`,
        `Опыт длился ${minutes} мин ${rest} с. Сколько это секунд?`,
      ),
      why: say('Bir dəqiqədə 60 saniyə var', 'A minute is 60 seconds', 'В одной минуте 60 секунд'),
      work: `${minutes} * 60 + ${rest}`,
      slips: [minutes * 100 + rest, minutes + rest, minutes * 60],
    };
  }),
  calculation('scale-division', [2, 3], UNIT.ml, ({ int, pick }) => {
    const [size, parts] = [pick([2, 4, 5, 10, 20]), pick([2, 4, 5, 10])];
    const low = int(1, 4, size * parts);
    const high = low + size * parts;
    return {
      ask: say(
        `Ölçü qabında ${low} ml və ${high} ml arası ${parts} bərabər hissəyə bölünüb. Bir bölgünün qiyməti nə qədərdir?`,
        `On a measuring cup, the gap from ${low} ml to ${high} ml is split into ${parts} equal parts. How much is one division?`,
        `На мензурке промежуток от ${low} мл до ${high} мл разделён на равные части, их ${parts}. Какова цена деления?`,
      ),
      why: say(
        'Fərqi hissələrin sayına bölürük',
        'Divide the gap by the number of parts',
        'Делим разность на число частей',
      ),
      work: `(${high} - ${low}) / ${parts}`,
      slips: [high / parts, high - low, parts],
    };
  }),
  calculation('stack-thickness', [3, 4], UNIT.mm, ({ int, grade }) => {
    const count = int(3, 12, 5);
    const height = int(2, 9, count / 10);
    if (grade < 5 && !Number.isInteger(height)) return null;
    return {
      ask: say(
        `${count} eyni kartondan yığılmış dəstənin hündürlüyü ${height} sm-dir. Bir kartonun qalınlığı neçə millimetrdir?`,
        `A stack of ${count} equal cardboard sheets is ${height} cm high. How many millimetres thick is one sheet?`,
        `Стопка из ${count} одинаковых листов картона имеет высоту ${height} см. Какова толщина листа в миллиметрах?`,
      ),
      why: say(
        'Hündürlüyü millimetrə çevirib saya bölürük',
        'Change the height to millimetres and divide by the count',
        'Переводим высоту в миллиметры и делим на число листов',
      ),
      work: `${height} * 10 / ${count}`,
      slips: [height / count, height * 10, count / height],
    };
  }),
  calculation('scale-reading', [4, 5], UNIT.g, ({ int, pick }) => {
    const [size, parts] = [pick([2, 5, 10, 20]), pick([5, 10])];
    const low = int(1, 4, size * parts);
    const [high, steps] = [low + size * parts, int(2, 4)];
    return {
      ask: say(
        `Tərəzidə ${low} q və ${high} q arasında ${parts} bölgü var. Əqrəb böyük ədədə çatmağa ${steps} bölgü qalmış dayanıb. Tərəzi nə göstərir?`,
        `Scales have ${parts} divisions between ${low} g and ${high} g. The pointer stops ${steps} divisions short of the larger number. What is the reading?`,
        `На весах между ${low} г и ${high} г — ${parts} делений. Стрелка не дошла до большего числа на ${steps} деления. Что показывают весы?`,
      ),
      why: say(`Bir bölgü ${size} q edir`, `One division is ${size} g`, `Цена деления — ${size} г`),
      work: `${high} - ${steps} * ${size}`,
      slips: [high - steps, low + steps * size, high + steps * size],
    };
  }),
  calculation('jar-of-marbles', [5], UNIT.g, ({ int }) => {
    const [jar, marble, few, more] = [int(5, 20, 10), int(3, 9), int(5, 9), int(11, 20)];
    const [light, heavy] = [jar + few * marble, jar + more * marble];
    return {
      ask: say(
        `Banka ${few} eyni kürəciklə ${light} q, ${more} kürəciklə ${heavy} q gəlir. Boş bankanın kütləsi nə qədərdir?`,
        `A jar with ${few} equal marbles is ${light} g, and with ${more} marbles it is ${heavy} g. What is the mass of the empty jar?`,
        `Банка, в которой ${few} одинаковых шариков, весит ${light} г. Если шариков ${more}, она весит ${heavy} г. Какова масса пустой банки?`,
      ),
      why: say(
        `Əlavə kürəciklər ${heavy - light} q, biri isə ${marble} q gəlir`,
        `The extra marbles add ${heavy - light} g, so each is ${marble} g`,
        `Добавленные шарики весят ${heavy - light} г, значит, один — ${marble} г`,
      ),
      work: `${light} - ${few} * ${marble}`,
      slips: [heavy - light, light - marble, light - few],
    };
  }),
];
