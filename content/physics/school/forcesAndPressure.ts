import { say, tex } from '../../kit';
import { calculation } from '../calculation';
import { matching, phrases, sorting } from '../reasoning';
import { UNIT } from '../units';
import { FREE_FALL, given, WATER_DENSITY } from './constants';

export const mechanicalUnits = matching(
  'mechanical-units',
  1,
  (what) =>
    say(
      `BS-də ${what.az} hansı vahidlə ölçülür?`,
      `What is the SI unit of ${what.en}?`,
      `В каких единицах СИ измеряется ${what.ru}?`,
    ),
  phrases(`qüvvə | force | сила
təzyiq | pressure | давление
iş | work | работа
güc | power | мощность
kütlə | mass | масса
zaman | time | время`),
  phrases(`nyuton | newton | ньютон
paskal | pascal | паскаль
coul | joule | джоуль
vatt | watt | ватт
kiloqram | kilogram | килограмм
saniyə | second | секунда`),
);

export const vectors = sorting(
  'vectors',
  2,
  {
    ask: say(
      'Hansı kəmiyyət vektorialdır?',
      'Which quantity is a vector?',
      'Какая величина векторная?',
    ),
    why: say(
      'Bu kəmiyyətin həm ədədi qiyməti, həm də istiqaməti var.',
      'It has both a size and a direction.',
      'У этой величины есть и модуль, и направление.',
    ),
    items: phrases(`Qüvvə | Force | Сила
Sürət | Velocity | Скорость
Yerdəyişmə | Displacement | Перемещение
Təcil | Acceleration | Ускорение`),
  },
  {
    ask: say(
      'Hansı kəmiyyət skalyardır?',
      'Which quantity is a scalar?',
      'Какая величина скалярная?',
    ),
    why: say(
      'Bu kəmiyyətin yalnız ədədi qiyməti var, istiqaməti yoxdur.',
      'It has a size but no direction.',
      'У этой величины есть значение, но нет направления.',
    ),
    items: phrases(`Kütlə | Mass | Масса
Zaman | Time | Время
Temperatur | Temperature | Температура
Sıxlıq | Density | Плотность`),
  },
);

export const FORCE_KINDS = [
  vectors,
  calculation('gravity-force', [1, 2], UNIT.newton, ({ int }) => {
    const grams = int(2, 60, 50);
    return {
      ask: given(
        say(
          `Kütləsi ${grams} q olan cismə təsir edən ağırlıq qüvvəsini tap.`,
          `Find the force of gravity on a body of mass ${grams} g.`,
          `Найди силу тяжести, действующую на тело массой ${grams} г.`,
        ),
        FREE_FALL,
      ),
      why: say(
        '$F = mg$, kütlə kiloqramla götürülür',
        '$F = mg$, with the mass in kilograms',
        '$F = mg$, массу берём в килограммах',
      ),
      work: `${grams / 1000} * 10`,
      slips: [grams * 10, grams / 10, grams / 1000],
    };
  }),
  calculation('hookes-law', [2, 3], UNIT.newton, ({ int }) => {
    const [stiffness, stretch] = [int(1, 12, 50), int(2, 12)];
    return {
      ask: say(
        `Sərtliyi ${stiffness} N/m olan yay ${stretch} sm uzadılıb. Elastiklik qüvvəsini tap.`,
        `A spring of stiffness ${stiffness} N/m is stretched by ${stretch} cm. Find the elastic force.`,
        `Пружина жёсткостью ${stiffness} Н/м растянута на ${stretch} см. Найди силу упругости.`,
      ),
      why: say(
        '$F = kx$, uzanma metrlə götürülür',
        '$F = kx$, with the stretch in metres',
        '$F = kx$, удлинение берём в метрах',
      ),
      work: `${stiffness} * ${stretch / 100}`,
      slips: [stiffness * stretch, stiffness / stretch, (stiffness * stretch) / 10],
    };
  }),
  calculation('hanging-stretch', [4, 5], UNIT.cm, ({ int }) => {
    const [mass, stiffness, length] = [int(1, 9), int(1, 10, 100), int(10, 30)];
    return {
      ask: given(
        say(
          `Sərtliyi ${stiffness} N/m, uzunluğu ${length} sm olan yaydan ${mass} kq yük asıldı. Yayın uzunluğu nə qədər oldu?`,
          `A spring of stiffness ${stiffness} N/m is ${length} cm long. How long is it with ${mass} kg hanging from it?`,
          `К пружине жёсткостью ${stiffness} Н/м и длиной ${length} см подвесили груз ${mass} кг. Какой стала её длина?`,
        ),
        FREE_FALL,
      ),
      why: say(
        '$x = mg/k$ uzanmasını santimetrə çevirib uzunluğa əlavə edirik',
        'Add the stretch $x = mg/k$, in centimetres, to the length',
        'К длине прибавляем удлинение $x = mg/k$ в сантиметрах',
      ),
      work: `${length} + ${mass * 10} / ${stiffness} * 100`,
      slips: [(mass * 1000) / stiffness, length + (mass * 100) / stiffness, length + mass],
    };
  }),
];

export const PRESSURE_KINDS = [
  calculation('solid-pressure', [1, 2], UNIT.kPa, ({ int, pick }) => {
    const area = pick([0.5, 2, 3, 4, 5]);
    const force = int(4, 30, area);
    return {
      ask: say(
        `Çəkisi ${force} kN olan blokun oturacağının sahəsi ${area} m²-dir. Onun yerə təzyiqini tap.`,
        `A block weighing ${force} kN stands on a base of ${area} m². Find its pressure on the ground.`,
        `Блок весом ${force} кН стоит на основании площадью ${area} м². Найди его давление на грунт.`,
      ),
      why: say(
        'Təzyiq qüvvənin sahəyə nisbətidir',
        'Pressure is force divided by area',
        'Давление равно силе, делённой на площадь',
      ),
      work: `${force} / ${area}`,
      slips: [force * area, force, force - area],
    };
  }),
  calculation('water-pressure', [2, 3], UNIT.kPa, ({ int }) => {
    const above = int(1, 9);
    const depth = int(above + 3, 40);
    return {
      ask: given(
        say(
          `${depth} m dərinlikdə olan dalğıc ${above} m qalxdı. İndi ona suyun təzyiqi nə qədərdir (atmosfersiz)?`,
          `A diver at a depth of ${depth} m rises by ${above} m. What is the water’s pressure there, without the atmosphere’s?`,
          `Водолаз с глубины ${depth} м поднялся на ${above} м. Каково там давление воды без учёта атмосферного?`,
        ),
        WATER_DENSITY,
        FREE_FALL,
      ),
      why: say(
        tex`$p = \rho gh$ düsturuna görə hər metr dərinlik 10 kPa verir`,
        tex`By $p = \rho gh$, each metre of depth gives 10 kPa`,
        tex`По формуле $p = \rho gh$ каждый метр глубины даёт 10 кПа`,
      ),
      work: `10 * (${depth} - ${above})`,
      slips: [depth * 10, above * 10, (depth + above) * 10],
    };
  }),
  calculation('hydraulic-press', [3, 4], UNIT.newton, ({ int }) => {
    const [small, times, force] = [int(2, 8), int(2, 8, 5), int(2, 15, 10)];
    return {
      ask: say(
        `Hidravlik presin porşenlərinin sahəsi ${small} sm² və ${small * times} sm²-dir. Böyük porşendə ${force * times} N almaq üçün kiçiyə hansı qüvvə lazımdır?`,
        `A hydraulic press has pistons of ${small} cm² and ${small * times} cm². What force on the small one gives ${force * times} N on the large one?`,
        `Площади поршней гидравлического пресса ${small} см² и ${small * times} см². Какая сила на малом поршне даст ${force * times} Н на большом?`,
      ),
      why: say(
        'Hər iki porşenin altında təzyiq eynidir',
        'The pressure is the same under both pistons',
        'Давление под обоими поршнями одинаково',
      ),
      work: `${force * times} * ${small} / ${small * times}`,
      slips: [force / small, force * small, force * times],
    };
  }),
  calculation('weight-in-water', [5], UNIT.newton, ({ int }) => {
    const volume = int(2, 9);
    const mass = int(volume * 2, volume * 3);
    return {
      ask: given(
        say(
          `Kütləsi ${mass} kq, həcmi ${volume} dm³ olan daşı suyun içində saxlamaq üçün hansı qüvvə lazımdır?`,
          `What force holds up a stone of mass ${mass} kg and volume ${volume} dm³ under water?`,
          `Какая сила нужна, чтобы удержать под водой камень массой ${mass} кг и объёмом ${volume} дм³?`,
        ),
        WATER_DENSITY,
        FREE_FALL,
      ),
      why: say(
        `Daş ${volume} kq su sıxışdırır. Ağırlıq qüvvəsindən Arximed qüvvəsini çıxırıq`,
        `The stone displaces ${volume} kg of water. Take the buoyant force from its weight`,
        `Камень вытесняет ${volume} кг воды. Из силы тяжести вычитаем силу Архимеда`,
      ),
      work: `${mass} * 10 - ${volume} * 10`,
      slips: [mass * 10, volume * 10, (mass + volume) * 10],
    };
  }),
];

export const WORK_KINDS = [
  mechanicalUnits,
  calculation('mechanical-work', [1, 2], UNIT.joule, ({ int }) => {
    const [force, distance] = [int(2, 16, 5), int(2, 12)];
    return {
      ask: say(
        `${force} N qüvvə qutunu öz istiqamətində ${distance} m hərəkət etdirir. Görülən işi tap.`,
        `A force of ${force} N moves a box ${distance} m in its own direction. Find the work done.`,
        `Сила ${force} Н перемещает ящик на ${distance} м в направлении своего действия. Найди работу.`,
      ),
      why: say(
        'İş qüvvə ilə yolun hasilidir',
        'Work is force times distance',
        'Работа равна произведению силы на путь',
      ),
      work: `${force} * ${distance}`,
      slips: [force / distance, force + distance],
    };
  }),
  calculation('lifting-power', [3, 4], UNIT.watt, ({ int }) => {
    const [mass, height, time] = [int(2, 12, 10), int(3, 15), int(1, 6, 5)];
    return {
      ask: given(
        say(
          `Bucurqad ${mass} kq yükü ${height} m hündürlüyə ${time} saniyəyə bərabər sürətlə qaldırır. Faydalı gücü tap.`,
          `A winch steadily lifts ${mass} kg by ${height} m in ${time} s. Find its useful power.`,
          `Лебёдка равномерно поднимает груз ${mass} кг на ${height} м за ${time} с. Найди полезную мощность.`,
        ),
        FREE_FALL,
      ),
      why: say(
        '$mgh$ işini zamana bölürük',
        'Divide the work $mgh$ by the time',
        'Делим работу $mgh$ на время',
      ),
      work: `${mass} * 10 * ${height} / ${time}`,
      slips: [(mass * height) / time, mass * 10 * height, (mass * 10 * time) / height],
    };
  }),
  calculation('ramp-efficiency', [5], UNIT.percent, ({ int, pick }) => {
    const [mass, height, times, share] = [
      int(2, 12, 6),
      int(1, 3),
      int(3, 5),
      pick([40, 50, 60, 75, 80, 90]),
    ];
    const force = (mass * 1000) / (times * share);
    if (!Number.isInteger(force)) return null;
    return {
      ask: given(
        say(
          `${mass} kq yük ${height} m hündürlüyə uzunluğu ${height * times} m olan mail müstəvi boyunca ${force} N qüvvə ilə qaldırılır. FİƏ-ni tap.`,
          `${mass} kg is raised ${height} m along a ${height * times} m ramp by a pull of ${force} N along it. Find the efficiency.`,
          `Груз ${mass} кг поднимают на ${height} м по наклонной плоскости длиной ${height * times} м, прикладывая вдоль неё ${force} Н. Найди КПД.`,
        ),
        FREE_FALL,
      ),
      why: say(
        'Faydalı $mgh$ işini tam $Fl$ işinə bölürük',
        'Divide the useful work $mgh$ by the total work $Fl$',
        'Делим полезную работу $mgh$ на полную $Fl$',
      ),
      work: `${mass * 10 * height} / ${force * height * times} * 100`,
      slips: [100 - share, 100 / times],
      atMost: 100,
    };
  }),
];
