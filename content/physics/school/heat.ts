import { say, tex, tidy } from '../../kit';
import { calculation } from '../calculation';
import { contest, matching, phrases, sorting } from '../reasoning';
import { UNIT } from '../units';
import { given, ICE_MELTING, WATER_HEAT } from './constants';

export const HEAT_KINDS = [
  matching(
    'heat-transfer',
    2,
    (event) =>
      say(
        `${event.az}. Burada daxili enerji əsasən hansı yolla dəyişir?`,
        `${event.en}. What mainly changes the internal energy here?`,
        `${event.ru}. За счёт чего в основном меняется внутренняя энергия?`,
      ),
    phrases(`İsti çaydakı qaşığın sapı qızır | The handle of a spoon in hot tea warms up | Ручка ложки в горячем чае нагревается
Radiatordan qalxan hava tavanı isidir | Air rising from a heater warms the ceiling | Воздух, поднимаясь от батареи, греет потолок
Günəş kosmosdakı peyki qızdırır | The Sun warms a satellite in space | Солнце нагревает спутник в космосе
Sürtülən əllər isinir | Hands warm up when rubbed | Ладони нагреваются при трении`),
    phrases(`istilikkeçirmə | conduction | теплопроводность
konveksiya | convection | конвекция
şüalanma | radiation | излучение
mexaniki iş | mechanical work | механическая работа`),
  ),
  calculation('heat-needed', [1, 2], UNIT.kJ, ({ int }) => {
    const [mass, from, to] = [int(2, 6), int(2, 6, 5), int(4, 9, 10)];
    return {
      ask: given(
        say(
          `${mass} kq suyun temperaturu ${from} °C-dir. Onu ${to} °C temperaturadək qızdırmaq üçün nə qədər istilik lazımdır?`,
          `How much heat warms ${mass} kg of water from ${from} °C to ${to} °C?`,
          `Сколько теплоты нужно, чтобы нагреть ${mass} кг воды от ${from} °C до ${to} °C?`,
        ),
        WATER_HEAT,
      ),
      why: say(
        tex`$Q = cm\Delta t$ düsturuna görə`,
        tex`By $Q = cm\Delta t$`,
        tex`По формуле $Q = cm\Delta t$`,
      ),
      work: `4.2 * ${mass} * (${to} - ${from})`,
      slips: [4.2 * mass * to, 4.2 * (to - from), 4.2 * mass * (to + from)],
    };
  }),
  contest('specific-heat-race', [2, 3], {
    unit: UNIT.celsius,
    range: [8, 60],
    setting: say(
      'Şagirdlər eyni kütləli cisimlərə eyni istilik verdilər. Temperatur artımı:',
      'Pupils gave equal heat to samples of equal mass. The temperature rose by:',
      'Ученики передали образцам равной массы одинаковое количество теплоты. Рост температуры:',
    ),
    least: say(
      'Kimin cisminin xüsusi istilik tutumu ən böyükdür?',
      'Whose sample has the highest specific heat?',
      'У чьего образца удельная теплоёмкость наибольшая?',
    ),
    most: say(
      'Kimin cisminin xüsusi istilik tutumu ən kiçikdir?',
      'Whose sample has the lowest specific heat?',
      'У чьего образца удельная теплоёмкость наименьшая?',
    ),
    why: say(
      'Xüsusi istilik tutumu böyük olan cisim daha az qızır.',
      'The higher the specific heat, the less a sample warms.',
      'Чем больше удельная теплоёмкость, тем меньше нагрев.',
    ),
  }),
  calculation('final-temperature', [3, 4], UNIT.celsius, ({ int, pick }) => {
    const [mass, from, capacity, rise] = [
      int(2, 6),
      int(10, 30),
      pick([400, 500, 900]),
      int(2, 16, 5),
    ];
    const heat = (mass * capacity * rise) / 1000;
    return {
      ask: say(
        `Kütləsi ${mass} kq, temperaturu ${from} °C olan detala ${heat} kC istilik verildi. $c = ${capacity}$ C/(kq·°C). Son temperaturu tap.`,
        `A ${mass} kg part at ${from} °C receives ${heat} kJ of heat. $c = ${capacity}$ J/(kg·°C). Find its final temperature.`,
        `Детали массой ${mass} кг при ${from} °C передали ${heat} кДж теплоты. $c = ${capacity}$ Дж/(кг·°C). Найди конечную температуру.`,
      ),
      why: say(
        'Başlanğıc temperatura $Q/(cm)$ artımını əlavə edirik',
        'Add the rise $Q/(cm)$ to the starting temperature',
        'К начальной температуре прибавляем прирост $Q/(cm)$',
      ),
      work: `${from} + ${tidy(heat * 1000)} / (${capacity} * ${mass})`,
      slips: [rise, from + rise * mass, rise - from],
    };
  }),
  calculation('bath-water', [4, 5], UNIT.kg, ({ int }) => {
    const [mass, cold, hot, wanted] = [int(2, 12, 5), int(2, 4, 5), int(6, 9, 10), int(6, 9, 5)];
    return {
      ask: say(
        `${mass} kq soyuq suya (${cold} °C) nə qədər isti su (${hot} °C) qatmaq lazımdır ki, ${wanted} °C alınsın? İstilik itmir.`,
        `There is ${mass} kg of water at ${cold} °C. How much water at ${hot} °C must be added to reach ${wanted} °C? No heat is lost.`,
        `Имеется ${mass} кг воды при ${cold} °C. Сколько воды при ${hot} °C нужно долить, чтобы получить ${wanted} °C? Потерь тепла нет.`,
      ),
      why: say(
        'İsti suyun verdiyi istilik soyuq suyun aldığına bərabərdir',
        'The hot water gives as much heat as the cold water takes',
        'Горячая вода отдаёт столько теплоты, сколько получает холодная',
      ),
      work: `${mass} * ${wanted - cold} / ${hot - wanted}`,
      slips: [(mass * (hot - wanted)) / (wanted - cold), (mass * wanted) / hot, mass],
    };
  }),
];

export const PHASE_KINDS = [
  sorting(
    'heat-in-or-out',
    2,
    {
      ask: say(
        'Hansı prosesdə maddə istilik udur?',
        'In which process does a substance absorb heat?',
        'В каком процессе вещество поглощает теплоту?',
      ),
      why: say(
        'Zərrəciklər arasındakı rabitəni zəiflətmək üçün enerji lazımdır.',
        'It takes energy to loosen the bonds between particles.',
        'Чтобы ослабить связи между частицами, нужна энергия.',
      ),
      items: phrases(`Buzun əriməsi | Ice melting | Плавление льда
Suyun qaynaması | Water boiling | Кипение воды
Spirtin buxarlanması | Alcohol evaporating | Испарение спирта
Qurğuşunun əriməsi | Lead melting | Плавление свинца`),
    },
    {
      ask: say(
        'Hansı prosesdə maddə istilik ayırır?',
        'In which process does a substance release heat?',
        'В каком процессе вещество выделяет теплоту?',
      ),
      why: say(
        'Zərrəciklər daha möhkəm bağlananda enerji ayrılır.',
        'Energy is released as particles bind more tightly.',
        'Когда частицы связываются прочнее, энергия выделяется.',
      ),
      items: phrases(`Suyun donması | Water freezing | Замерзание воды
Buxarın kondensasiyası | Steam condensing | Конденсация пара
Mumun bərkiməsi | Wax solidifying | Отвердевание воска
Şehin düşməsi | Dew forming | Выпадение росы`),
    },
  ),
  calculation('melting-heat', [1, 2], UNIT.kJ, ({ int }) => {
    const mass = int(2, 50, 0.2);
    return {
      ask: given(
        say(
          `Ərimə temperaturunda olan ${mass} kq buzu əritmək üçün nə qədər istilik lazımdır?`,
          `How much heat melts ${mass} kg of ice at its melting point?`,
          `Сколько теплоты нужно, чтобы расплавить ${mass} кг льда при температуре плавления?`,
        ),
        ICE_MELTING,
      ),
      why: say(
        tex`$Q = \lambda m$ düsturuna görə`,
        tex`By $Q = \lambda m$`,
        tex`По формуле $Q = \lambda m$`,
      ),
      work: `330 * ${mass}`,
      slips: [330 / mass, 33 * mass],
    };
  }),
  calculation('fuel-mass', [1, 3], UNIT.kg, ({ int, pick, level }) => {
    const value = pick([10, 15, 27, 30, 44]);
    const heat = level === 1 ? int(2, 12, value) : int(2, 40, value / 10);
    return {
      ask: say(
        `Yanacağın xüsusi yanma istiliyi ${value} MC/kq-dır. ${heat} MC istilik almaq üçün nə qədər yanacaq yanmalıdır?`,
        `A fuel gives ${value} MJ/kg. How much of it must burn to release ${heat} MJ?`,
        `Удельная теплота сгорания топлива ${value} МДж/кг. Сколько его нужно сжечь, чтобы получить ${heat} МДж?`,
      ),
      why: say(
        '$Q = qm$ olduğundan $m = Q/q$',
        'From $Q = qm$, $m = Q/q$',
        'Из $Q = qm$ следует $m = Q/q$',
      ),
      work: `${heat} / ${value}`,
      slips: [value / heat, (heat * 10) / value],
    };
  }),
  calculation('melt-and-warm', [4, 5], UNIT.kJ, ({ int }) => {
    const [mass, to] = [int(1, 8), int(1, 12, 5)];
    return {
      ask: given(
        say(
          `Ərimə temperaturundakı ${mass} kq buzdan ${to} °C temperaturlu su almaq üçün nə qədər istilik lazımdır?`,
          `How much heat turns ${mass} kg of ice at its melting point into water at ${to} °C?`,
          `Сколько теплоты нужно, чтобы ${mass} кг льда при температуре плавления превратить в воду при ${to} °C?`,
        ),
        ICE_MELTING,
        WATER_HEAT,
      ),
      why: say(
        'Əvvəl buz əriyir, sonra su sıfır dərəcədən qızır',
        'First the ice melts, then the water warms from zero',
        'Сначала лёд тает, затем вода нагревается от нуля',
      ),
      work: `${mass} * (330 + 4.2 * ${to})`,
      slips: [330 * mass, 4.2 * mass * to, 330 + 4.2 * mass * to],
    };
  }),
  calculation('engine-waste', [3, 4, 5], UNIT.kJ, ({ int, level }) => {
    const [share, heat] = [int(4, 9, 5), int(2, 5 * level, 20)];
    const work = (share * heat) / 100;
    return {
      ask: say(
        `FİƏ-si ${share}% olan istilik mühərriki ${work} kC iş görür. O, soyuducuya nə qədər istilik verir?`,
        `A heat engine of ${share}% efficiency does ${work} kJ of work. How much heat does it give to the cooler?`,
        `Тепловой двигатель с КПД ${share}% совершает работу ${work} кДж. Сколько теплоты он отдаёт холодильнику?`,
      ),
      why: say(
        'Alınan istiliyi tapıb ondan işi çıxırıq',
        'Find the heat taken in, then subtract the work',
        'Находим полученную теплоту и вычитаем работу',
      ),
      work: `${work} / ${share / 100} - ${work}`,
      slips: [heat, heat + work, work * (1 - share / 100)],
    };
  }),
];

export const GAS_KINDS = [
  matching(
    'gas-processes',
    1,
    (rule) =>
      say(
        `Verilmiş kütləli qazda ${rule.az}. Bu hansı prosesdir?`,
        `For a fixed mass of gas, ${rule.en}. Which process is this?`,
        `У данной массы газа ${rule.ru}. Какой это процесс?`,
      ),
    phrases(`temperatur sabit qalır | the temperature stays constant | температура постоянна
təzyiq sabit qalır | the pressure stays constant | давление постоянно
həcm sabit qalır | the volume stays constant | объём постоянен
istilik mübadiləsi yoxdur | no heat is exchanged | нет теплообмена со средой`),
    phrases(`izotermik | isothermal | изотермический
izobarik | isobaric | изобарный
izoxorik | isochoric | изохорный
adiabatik | adiabatic | адиабатный`),
  ),
  calculation('boyles-law', [1, 2], UNIT.kPa, ({ int }) => {
    const [pressure, from, to] = [int(5, 20, 20), int(5, 12), int(2, 4)];
    return {
      ask: say(
        `Təzyiqi ${pressure} kPa, həcmi ${from} l olan qaz izotermik sıxılır və həcmi ${to} l olur. Yeni təzyiqi tap.`,
        `A gas at ${pressure} kPa is compressed isothermally from ${from} L to ${to} L. Find the new pressure.`,
        `Газ под давлением ${pressure} кПа изотермически сжали с ${from} л до ${to} л. Найди новое давление.`,
      ),
      why: say(
        'Sabit temperaturda $pV$ dəyişmir',
        'At constant temperature $pV$ does not change',
        'При постоянной температуре $pV$ не меняется',
      ),
      work: `${pressure} * ${from} / ${to}`,
      slips: [(pressure * to) / from, pressure * (from - to), pressure * from],
    };
  }),
  calculation('sealed-heating', [3, 4], UNIT.kPa, ({ int }) => {
    const [pressure, hot] = [int(2, 12, 30), int(32, 50, 10)];
    return {
      ask: say(
        `Bağlı balonda qazın təzyiqi ${pressure} kPa, temperaturu 27 °C-dir. Temperatur ${hot - 273} °C olanda təzyiq nə qədər olar? $T = t + 273$.`,
        `Gas in a sealed rigid tank is at ${pressure} kPa and 27 °C. What is its pressure at ${hot - 273} °C? $T = t + 273$.`,
        `В закрытом баллоне газ при ${pressure} кПа и 27 °C. Каким будет давление при ${hot - 273} °C? $T = t + 273$.`,
      ),
      why: say(
        'Sabit həcmdə təzyiq mütləq temperaturla mütənasibdir',
        'At constant volume, pressure is proportional to absolute temperature',
        'При постоянном объёме давление пропорционально абсолютной температуре',
      ),
      work: `${pressure} * ${hot} / 300`,
      slips: [
        Math.round((pressure * (hot - 273)) / 27),
        Math.round((pressure * 300) / hot),
        pressure,
      ],
    };
  }),
  calculation('leaking-tank', [5], UNIT.kPa, ({ int }) => {
    const [pressure, lost, cold] = [int(3, 12, 100), int(1, 6, 10), int(24, 28, 10)];
    return {
      ask: say(
        `Balonda qazın təzyiqi ${pressure} kPa, temperaturu 300 K-dir. Qazın ${lost} faizi buraxıldı və temperatur ${cold} K oldu. Yeni təzyiqi tap.`,
        `A tank holds gas at ${pressure} kPa and 300 K. After ${lost}% of the gas is let out, it is at ${cold} K. Find the new pressure.`,
        `В баллоне газ при ${pressure} кПа и 300 К. Выпустили ${lost}% газа, и температура стала ${cold} К. Найди новое давление.`,
      ),
      why: say(
        tex`$pV = \nu RT$ olduğundan təzyiq həm qalan qazla, həm də temperaturla mütənasibdir`,
        tex`By $pV = \nu RT$, pressure scales with both the gas left and the temperature`,
        tex`Из $pV = \nu RT$ давление пропорционально количеству газа и температуре`,
      ),
      work: `${pressure} * ${(100 - lost) / 100} * ${cold} / 300`,
      slips: [
        (pressure * lost * cold) / 30000,
        (pressure * (100 - lost)) / 100,
        (pressure * cold) / 300,
      ],
    };
  }),
];

export const THERMODYNAMICS_KINDS = [
  calculation('first-law', [1, 2], UNIT.joule, ({ int }) => {
    const [heat, work] = [int(10, 30, 50), int(2, 9, 50)];
    return {
      ask: say(
        `Qaz ${heat} C istilik aldı və ${work} C iş gördü. Onun daxili enerjisi nə qədər artdı?`,
        `A gas takes in ${heat} J of heat and does ${work} J of work. By how much does its internal energy rise?`,
        `Газ получил ${heat} Дж теплоты и совершил работу ${work} Дж. На сколько выросла его внутренняя энергия?`,
      ),
      why: say(
        'Termodinamikanın birinci qanununa görə istilikdən qazın işini çıxırıq',
        'By the first law, subtract the gas’s work from the heat',
        'По первому закону термодинамики из теплоты вычитаем работу газа',
      ),
      work: `${heat} - ${work}`,
      slips: [heat + work, heat, work],
    };
  }),
  calculation('carnot', [3, 4], UNIT.kelvin, ({ int }) => {
    const [share, cold] = [int(4, 12, 5), int(27, 36, 10)];
    return {
      ask: say(
        `İdeal istilik maşınının FİƏ-si ${share}%, soyuducusunun temperaturu ${cold} K-dir. Qızdırıcının temperaturunu tap.`,
        `An ideal heat engine is ${share}% efficient, and its cooler is at ${cold} K. Find the heater’s temperature.`,
        `КПД идеальной тепловой машины ${share}%, температура холодильника ${cold} К. Найди температуру нагревателя.`,
      ),
      why: say(
        tex`$\eta = 1 - T_2/T_1$ düsturundan`,
        tex`From $\eta = 1 - T_2/T_1$`,
        tex`Из формулы $\eta = 1 - T_2/T_1$`,
      ),
      work: `${cold} / (1 - ${share / 100})`,
      slips: [cold * (1 + share / 100), (cold * 100) / share, cold + share],
    };
  }),
  calculation('isobaric-heat', [4, 5], UNIT.joule, ({ int }) => {
    const [pressure, from, to] = [int(5, 15, 20), int(1, 4), int(5, 9)];
    const work = pressure * (to - from);
    return {
      ask: say(
        `Biratomlu ideal qaz ${pressure} kPa sabit təzyiqdə genişlənir: həcmi ${from} l idi, ${to} l oldu. Qaz nə qədər istilik aldı?`,
        `A monatomic ideal gas expands at a constant ${pressure} kPa from ${from} L to ${to} L. How much heat does it take in?`,
        `Одноатомный идеальный газ при постоянном давлении ${pressure} кПа расширился от ${from} л до ${to} л. Сколько теплоты он получил?`,
      ),
      why: say(
        tex`İş $p\Delta V$, daxili enerjinin artımı $1.5p\Delta V$ olur`,
        tex`The work is $p\Delta V$ and the internal energy rises by $1.5p\Delta V$`,
        tex`Работа равна $p\Delta V$, а прирост внутренней энергии — $1.5p\Delta V$`,
      ),
      work: `2.5 * ${pressure} * (${to} - ${from})`,
      slips: [work, 1.5 * work, 2.5 * pressure * to, 3.5 * work],
    };
  }),
];
