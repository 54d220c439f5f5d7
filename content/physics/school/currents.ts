import { say, tex, tidy } from '../../kit';
import { calculation } from '../calculation';
import { matching, phrases } from '../reasoning';
import { UNIT } from '../units';

export const electricalUnits = matching(
  'electrical-units',
  1,
  (what) =>
    say(
      `BS-də ${what.az} hansı vahidlə ölçülür?`,
      `What is the SI unit of ${what.en}?`,
      `В каких единицах СИ измеряется ${what.ru}?`,
    ),
  phrases(`cərəyan şiddəti | current | сила тока
gərginlik | voltage | напряжение
müqavimət | resistance | сопротивление
elektrik yükü | charge | электрический заряд
cərəyanın gücü | electric power | мощность тока`),
  phrases(`amper | ampere | ампер
volt | volt | вольт
om | ohm | ом
kulon | coulomb | кулон
vatt | watt | ватт`),
);

export const CURRENT_KINDS = [
  electricalUnits,
  calculation('ohms-law', [1, 2], UNIT.ampere, ({ int, level }) => {
    const resistance = int(2, 12, 2);
    const voltage = int(2, 9, level === 1 ? resistance : resistance / 10);
    return {
      ask: say(
        `Müqaviməti ${resistance} Om olan naqildə gərginlik ${voltage} V-dur. Cərəyan şiddətini tap.`,
        `A ${resistance} Ω resistor has ${voltage} V across it. Find the current.`,
        `На резисторе сопротивлением ${resistance} Ом напряжение ${voltage} В. Найди силу тока.`,
      ),
      why: say('Om qanununa görə $I = U/R$', 'By Ohm’s law, $I = U/R$', 'По закону Ома $I = U/R$'),
      work: `${voltage} / ${resistance}`,
      slips: [voltage * resistance, resistance / voltage],
    };
  }),
  calculation('charge-passed', [2, 3], UNIT.coulomb, ({ int }) => {
    const [current, minutes] = [int(1, 16, 50), int(2, 10)];
    return {
      ask: say(
        `Lampada cərəyan şiddəti ${current} mA-dir. ${minutes} dəqiqədə ondan nə qədər yük keçər?`,
        `A lamp carries ${current} mA. How much charge passes through it in ${minutes} min?`,
        `Сила тока в лампе ${current} мА. Какой заряд пройдёт через неё за ${minutes} мин?`,
      ),
      why: say(
        '$q = It$, amper və saniyə ilə',
        '$q = It$, in amperes and seconds',
        '$q = It$, в амперах и секундах',
      ),
      work: `${current / 1000} * ${minutes * 60}`,
      slips: [current * minutes, (current * minutes) / 1000, (current * minutes) / 10],
    };
  }),
  calculation('wire-resistance', [3, 4], UNIT.ohm, ({ int, pick }) => {
    const [resistivity, length, area] = [
      pick([0.1, 0.4, 0.5, 1.1]),
      int(2, 20, 2),
      pick([0.2, 0.5, 2, 4]),
    ];
    return {
      ask: say(
        `Xüsusi müqaviməti ${resistivity} Om·mm²/m olan məftilin uzunluğu ${length} m, en kəsiyi ${area} mm²-dir. Müqavimətini tap.`,
        `A wire of resistivity ${resistivity} Ω·mm²/m is ${length} m long with a cross-section of ${area} mm². Find its resistance.`,
        `Провод с удельным сопротивлением ${resistivity} Ом·мм²/м имеет длину ${length} м и сечение ${area} мм². Найди его сопротивление.`,
      ),
      why: say(
        tex`$R = \rho l/S$ düsturuna görə`,
        tex`By $R = \rho l/S$`,
        tex`По формуле $R = \rho l/S$`,
      ),
      work: `${resistivity} * ${length} / ${area}`,
      slips: [resistivity * length * area, resistivity * length, length / area],
    };
  }),
  calculation('bundled-wire', [5], UNIT.ohm, ({ int }) => {
    const parts = int(2, 6);
    const resistance = int(1, 9, parts * parts);
    return {
      ask: say(
        `Müqaviməti ${resistance} Om olan məftili ${parts} bərabər hissəyə kəsib paralel birləşdirdilər. Yeni müqaviməti tap.`,
        `A ${resistance} Ω wire is cut into ${parts} equal pieces, which are joined in parallel. Find the new resistance.`,
        `Провод сопротивлением ${resistance} Ом разрезали на равные части (их ${parts}) и соединили их параллельно. Найди новое сопротивление.`,
      ),
      why: say(
        'Uzunluq azalır, en kəsiyi isə o qədər dəfə artır',
        'The length shrinks and the cross-section grows by the same factor',
        'Длина уменьшается, а сечение во столько же раз растёт',
      ),
      work: `${resistance} / ${parts}^{2}`,
      slips: [resistance / parts, resistance, resistance / (2 * parts)],
    };
  }),
];

const mixedResistors = calculation('mixed-resistors', [4, 5], UNIT.ampere, ({ int }) => {
  const [first, second, third] = [int(1, 6, 3), int(1, 6, 6), int(1, 9)];
  const pair = tidy((first * second) / (first + second));
  if (!Number.isInteger(pair) || first === second) return null;
  const voltage = int(2, 6, pair + third);
  return {
    ask: say(
      `Paralel birləşmiş ${first} Om və ${second} Om rezistorlara ${third} Om rezistor ardıcıl qoşulub. Dövrəyə ${voltage} V verilib. Ümumi cərəyanı tap.`,
      `${first} Ω and ${second} Ω in parallel are in series with ${third} Ω across ${voltage} V. Find the total current.`,
      `К параллельным резисторам ${first} Ом и ${second} Ом последовательно подключён резистор ${third} Ом. На цепь подано ${voltage} В. Найди общий ток.`,
    ),
    why: say(
      `Paralel hissənin müqaviməti hasilin cəmə nisbətidir, yəni ${pair} Om`,
      `The parallel pair is product over sum, or ${pair} Ω`,
      `Сопротивление параллельной пары — произведение, делённое на сумму, то есть ${pair} Ом`,
    ),
    work: `${voltage} / (${pair} + ${third})`,
    slips: [voltage / (first + second + third), voltage / third, voltage / pair],
  };
});

const voltageDivider = calculation('voltage-divider', [2, 3], UNIT.volt, ({ int }) => {
  const [first, second] = [int(2, 12), int(3, 18)];
  const voltage = int(1, 6, (first + second) / 2);
  return {
    ask: say(
      `${first} Om və ${second} Om rezistorlar ardıcıl birləşdirilib, ümumi gərginlik ${voltage} V-dur. Birinci rezistordakı gərginliyi tap.`,
      `${first} Ω and ${second} Ω are in series across ${voltage} V. Find the voltage across the first resistor.`,
      `Резисторы ${first} Ом и ${second} Ом соединены последовательно, общее напряжение ${voltage} В. Найди напряжение на первом.`,
    ),
    why: say(
      'Ümumi cərəyanı birinci müqavimətə vururuq',
      'Multiply the common current by the first resistance',
      'Общий ток умножаем на первое сопротивление',
    ),
    work: `${voltage} / (${first} + ${second}) * ${first}`,
    slips: [(voltage * second) / (first + second), voltage / 2, voltage],
    atMost: voltage,
  };
});

const electricPower = calculation('electric-power', [1], UNIT.watt, ({ int, pick }) => {
  const [voltage, current] = [pick([6, 12, 24, 36, 220]), int(3, 16, 0.5)];
  return {
    ask: say(
      `Cihaz ${voltage} V gərginlikdə ${current} A cərəyanla işləyir. Onun gücünü tap.`,
      `A device runs on ${voltage} V and draws ${current} A. Find its power.`,
      `Прибор работает при напряжении ${voltage} В и токе ${current} А. Найди его мощность.`,
    ),
    why: say('$P = UI$ düsturuna görə', 'By $P = UI$', 'По формуле $P = UI$'),
    work: `${voltage} * ${current}`,
    slips: [voltage / current, voltage + current, voltage * current ** 2],
  };
});

export const NETWORK_KINDS = [
  electricPower,
  voltageDivider,
  mixedResistors,
  calculation('joule-heat', [3, 4], UNIT.kJ, ({ int }) => {
    const [resistance, current, minutes] = [int(1, 6, 10), int(2, 5), int(1, 4, 5)];
    return {
      ask: say(
        `Müqaviməti ${resistance} Om olan spiraldan ${current} A cərəyan keçir. ${minutes} dəqiqədə nə qədər istilik ayrılar?`,
        `A ${resistance} Ω coil carries ${current} A. How much heat does it give off in ${minutes} min?`,
        `По спирали сопротивлением ${resistance} Ом идёт ток ${current} А. Сколько теплоты выделится за ${minutes} мин?`,
      ),
      why: say(
        '$Q = I^2Rt$, zaman saniyə ilə götürülür',
        '$Q = I^2Rt$, with the time in seconds',
        '$Q = I^2Rt$, время берём в секундах',
      ),
      work: `${current}^{2} * ${resistance} * ${minutes * 60} / 1000`,
      slips: [
        current * resistance * minutes * 0.06,
        current ** 2 * resistance * minutes,
        current ** 2 * resistance * minutes * 0.1,
      ],
    };
  }),
];

export const FULL_CIRCUIT_KINDS = [
  electricalUnits,
  electricPower,
  voltageDivider,
  mixedResistors,
  calculation('emf-current', [1, 2], UNIT.ampere, ({ int }) => {
    const [inner, outer] = [int(1, 4, 0.5), int(3, 14)];
    const emf = int(1, 8, (inner + outer) / 2);
    return {
      ask: say(
        `EHQ-si ${emf} V, daxili müqaviməti ${inner} Om olan mənbəyə ${outer} Om rezistor qoşulub. Cərəyan şiddətini tap.`,
        `A source of emf ${emf} V and internal resistance ${inner} Ω feeds a ${outer} Ω resistor. Find the current.`,
        `К источнику с ЭДС ${emf} В и внутренним сопротивлением ${inner} Ом подключён резистор ${outer} Ом. Найди силу тока.`,
      ),
      why: say(
        'EHQ-ni dövrənin tam müqavimətinə bölürük',
        'Divide the emf by the whole circuit’s resistance',
        'Делим ЭДС на полное сопротивление цепи',
      ),
      work: `${emf} / (${outer} + ${inner})`,
      slips: [emf / outer, emf / inner, emf / (outer - inner)],
    };
  }),
  calculation('load-power', [3, 4], UNIT.watt, ({ int }) => {
    const [inner, outer, current] = [int(1, 3), int(4, 12), int(2, 5)];
    const emf = current * (inner + outer);
    return {
      ask: say(
        `EHQ-si ${emf} V, daxili müqaviməti ${inner} Om olan mənbəyə ${outer} Om qızdırıcı qoşulub. Qızdırıcının gücünü tap.`,
        `A source of emf ${emf} V and internal resistance ${inner} Ω feeds a ${outer} Ω heater. Find the heater’s power.`,
        `К источнику с ЭДС ${emf} В и внутренним сопротивлением ${inner} Ом подключён нагреватель ${outer} Ом. Найди его мощность.`,
      ),
      why: say(
        `Tam dövrədə cərəyan ${current} A, güc isə $I^2R$ olur`,
        `The whole circuit carries ${current} A, and the power is $I^2R$`,
        `Ток в полной цепи ${current} А, а мощность равна $I^2R$`,
      ),
      work: `${current}^{2} * ${outer}`,
      slips: [emf * current, current * outer, current ** 2 * inner],
    };
  }),
  calculation('internal-resistance', [5], UNIT.ohm, ({ int }) => {
    const [inner, weak, strong, emf] = [int(1, 8, 0.5), int(1, 2), int(3, 4), int(2, 5, 12)];
    const [large, small] = [emf / weak - inner, emf / strong - inner];
    return {
      ask: say(
        `Mənbə ${large} Om rezistorda ${weak} A, ${small} Om rezistorda ${strong} A cərəyan yaradır. Onun daxili müqavimətini tap.`,
        `A source drives ${weak} A through ${large} Ω, or ${strong} A through ${small} Ω. Find its internal resistance.`,
        `Источник даёт ток ${weak} А в резисторе ${large} Ом и ${strong} А в резисторе ${small} Ом. Найди его внутреннее сопротивление.`,
      ),
      why: say(
        'EHQ eynidir, yəni $I_1(R_1 + r) = I_2(R_2 + r)$',
        'The emf is the same, so $I_1(R_1 + r) = I_2(R_2 + r)$',
        'ЭДС одна и та же, поэтому $I_1(R_1 + r) = I_2(R_2 + r)$',
      ),
      work: `(${weak * large} - ${strong * small}) / (${strong} - ${weak})`,
      slips: [inner * (strong - weak), (large - small) / (strong - weak)],
    };
  }),
];
