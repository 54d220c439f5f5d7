import { ruForm, say, tex, tidy } from '../../kit';
import { calculation } from '../calculation';
import { matching, phrases } from '../reasoning';
import { UNIT } from '../units';
import { given, LIGHT_SPEED } from './constants';

const POINT_CHARGE_KINDS = [
  calculation('touching-spheres', [2], UNIT.microcoulomb, ({ int }) => {
    const negative = int(2, 12);
    const positive = negative + int(2, 12, 2);
    return {
      ask: say(
        `Yükləri ${positive} mkKl və -${negative} mkKl olan iki eyni metal kürəni toxundurub ayırdılar. Hər birinin yükü nə qədər oldu?`,
        `Two identical metal spheres with ${positive} µC and -${negative} µC touch and part. What charge is on each?`,
        `Два одинаковых металлических шара с зарядами ${positive} мкКл и -${negative} мкКл соприкоснулись и разошлись. Каков заряд каждого?`,
      ),
      why: say(
        'Ümumi yük saxlanır və bərabər bölünür',
        'The total charge is conserved and shared equally',
        'Общий заряд сохраняется и делится поровну',
      ),
      work: `(${positive} - ${negative}) / 2`,
      slips: [(positive + negative) / 2, positive - negative, positive + negative],
    };
  }),
  calculation('coulomb-scaling', [3, 4], UNIT.newton, ({ int }) => {
    const [charge, distance] = [int(2, 8), int(2, 5)];
    const force = int(1, 6, distance ** 2);
    return {
      ask: say(
        `İki nöqtəvi yük ${force} N qüvvə ilə itələnir. Yüklərdən biri ${charge} dəfə, məsafə isə ${distance} dəfə artırıldı. Yeni qüvvəni tap.`,
        `Two point charges repel with ${force} N. One charge is multiplied by ${charge} and the distance by ${distance}. Find the new force.`,
        `Два точечных заряда отталкиваются с силой ${force} Н. Один заряд увеличили в ${charge} ${ruForm(charge, 'раз', 'раза', 'раз')}, а расстояние — в ${distance}. Найди новую силу.`,
      ),
      why: say(
        'Qüvvə yüklə düz, məsafənin kvadratı ilə tərs mütənasibdir',
        'The force grows with the charge and falls with the distance squared',
        'Сила пропорциональна заряду и обратно пропорциональна квадрату расстояния',
      ),
      work: `${force} * ${charge} / ${distance}^{2}`,
      slips: [
        (force * charge) / distance,
        force / distance ** 2,
        (force * charge ** 2) / distance ** 2,
      ],
    };
  }),
];

export const CHARGE_KINDS = [
  ...POINT_CHARGE_KINDS,
  calculation('ion-electrons', [1], UNIT.none, ({ int }) => {
    const [protons, lost] = [int(19, 31), int(1, 2)];
    return {
      ask: say(
        `Nüvəsində ${protons} proton olan neytral atom ${lost} elektron itirdi. Onda neçə elektron qaldı?`,
        `A neutral atom with ${protons} protons loses ${lost} of its electrons. How many electrons are left?`,
        `Число протонов в нейтральном атоме — ${protons}. Он потерял ${lost} ${ruForm(lost, 'электрон', 'электрона', 'электронов')}. Сколько электронов осталось?`,
      ),
      why: say(
        'Neytral atomda elektronların sayı protonların sayına bərabərdir',
        'A neutral atom has as many electrons as protons',
        'В нейтральном атоме электронов столько же, сколько протонов',
      ),
      work: `${protons} - ${lost}`,
      slips: [protons + lost, protons],
    };
  }),
  calculation('three-spheres', [5], UNIT.microcoulomb, ({ int }) => {
    const [first, third] = [int(4, 12, 4), int(1, 3, 2)];
    return {
      ask: say(
        `Üç eyni metal kürədən birincinin yükü ${first} mkKl, ikinci yüksüz, üçüncününkü -${third} mkKl-dur. Birincini əvvəl ikinciyə, sonra üçüncüyə toxundurdular. Birincinin yükü nə qədər oldu?`,
        `Of three identical metal spheres, the first has ${first} µC, the second no charge and the third -${third} µC. The first touches the second, then the third. What is its charge now?`,
        `Из трёх одинаковых металлических шаров первый имеет заряд ${first} мкКл, второй не заряжен, а заряд третьего -${third} мкКл. Первым коснулись второго, затем третьего. Каким стал его заряд?`,
      ),
      why: say(
        'Hər toxunmada iki kürənin ümumi yükü yarı bölünür',
        'Each touch splits the pair’s total charge in half',
        'При каждом касании общий заряд двух шаров делится пополам',
      ),
      work: `(${first} / 2 - ${third}) / 2`,
      slips: [(first / 2 + third) / 2, (first - third) / 3, (first - third) / 2],
    };
  }),
];

export const ELECTROSTATICS_KINDS = [
  ...POINT_CHARGE_KINDS,
  calculation('capacitor-charge', [1], UNIT.microcoulomb, ({ int }) => {
    const [capacitance, voltage] = [int(2, 12), int(2, 12, 5)];
    return {
      ask: say(
        `Tutumu ${capacitance} mkF olan kondensatorda gərginlik ${voltage} V-dur. Onun yükünü tap.`,
        `A ${capacitance} µF capacitor has ${voltage} V across it. Find its charge.`,
        `На конденсаторе ёмкостью ${capacitance} мкФ напряжение ${voltage} В. Найди его заряд.`,
      ),
      why: say('$q = CU$ düsturuna görə', 'By $q = CU$', 'По формуле $q = CU$'),
      work: `${capacitance} * ${voltage}`,
      slips: [voltage / capacitance, (capacitance * voltage) / 2, 2 * capacitance * voltage],
    };
  }),
  calculation('capacitor-energy', [3, 4], UNIT.mJ, ({ int }) => {
    const [capacitance, voltage] = [int(1, 12, 2), int(1, 5, 100)];
    const doubled = (capacitance * voltage ** 2) / 1000;
    return {
      ask: say(
        `Tutumu ${capacitance} mkF olan kondensator ${voltage} V gərginliyədək yüklənib. Onun enerjisini tap.`,
        `A ${capacitance} µF capacitor is charged to ${voltage} V. Find its energy.`,
        `Конденсатор ёмкостью ${capacitance} мкФ заряжен до ${voltage} В. Найди его энергию.`,
      ),
      why: say(
        '$W = CU^2/2$, mikrocoulu millicoula çeviririk',
        '$W = CU^2/2$, changed from microjoules to millijoules',
        '$W = CU^2/2$, микроджоули переводим в миллиджоули',
      ),
      work: `${capacitance} * ${voltage}^{2} / 2 / 1000`,
      slips: [doubled, doubled / 4, (capacitance * voltage) / 2],
    };
  }),
  calculation('shared-charge', [5], UNIT.volt, ({ int }) => {
    const [first, second] = [int(1, 8), int(2, 9)];
    const voltage = int(1, 6, 5 * (first + second));
    return {
      ask: say(
        `Tutumu ${first} mkF, gərginliyi ${voltage} V olan kondensator mənbədən ayrılıb ${second} mkF tutumlu boş kondensatora paralel qoşuldu. Gərginliyi tap.`,
        `A ${first} µF capacitor charged to ${voltage} V is taken off the source and joined in parallel to an uncharged ${second} µF one. Find the voltage.`,
        `Конденсатор ${first} мкФ, заряженный до ${voltage} В, отключили от источника и соединили параллельно с незаряженным конденсатором ${second} мкФ. Найди напряжение.`,
      ),
      why: say(
        'Yük saxlanır, tutumlar isə toplanır',
        'The charge is conserved and the capacitances add',
        'Заряд сохраняется, а ёмкости складываются',
      ),
      work: `${first} * ${voltage} / (${first} + ${second})`,
      slips: [voltage / 2, (second * voltage) / (first + second), (first * voltage) / second],
    };
  }),
];

export const INDUCTION_KINDS = [
  matching(
    'field-units',
    1,
    (what) =>
      say(
        `BS-də ${what.az} hansı vahidlə ölçülür?`,
        `What is the SI unit of ${what.en}?`,
        `В каких единицах СИ измеряется ${what.ru}?`,
      ),
    phrases(`maqnit induksiyası | magnetic induction | магнитная индукция
maqnit seli | magnetic flux | магнитный поток
induktivlik | inductance | индуктивность
elektrik tutumu | capacitance | электроёмкость`),
    phrases(`tesla | tesla | тесла
veber | weber | вебер
henri | henry | генри
farad | farad | фарад`),
  ),
  calculation('ampere-force', [1, 2], UNIT.newton, ({ int }) => {
    const [length, current, field] = [int(2, 8, 10), int(2, 10), int(1, 8, 0.1)];
    const force = (field * current * length) / 100;
    return {
      ask: say(
        `Uzunluğu ${length} sm, cərəyanı ${current} A olan naqil induksiyası ${field} Tl olan sahəyə perpendikulyardır. Amper qüvvəsini tap.`,
        `A ${length} cm wire carrying ${current} A is perpendicular to a ${field} T field. Find the force on it.`,
        `Проводник длиной ${length} см с током ${current} А перпендикулярен полю с индукцией ${field} Тл. Найди силу Ампера.`,
      ),
      why: say(
        '$F = BIl$, uzunluq metrlə götürülür',
        '$F = BIl$, with the length in metres',
        '$F = BIl$, длину берём в метрах',
      ),
      work: `${field} * ${current} * ${length / 100}`,
      slips: [force * 100, force * 10, force / 2],
    };
  }),
  calculation('faradays-law', [3, 4], UNIT.volt, ({ int, pick }) => {
    const [turns, from, to, time] = [
      int(1, 8, 50),
      int(1, 5, 2),
      int(3, 8, 4),
      pick([0.1, 0.2, 0.4, 0.5]),
    ];
    return {
      ask: say(
        `${turns} sarğılı sarğacda maqnit seli ${from} mVb idi, bərabər artaraq ${to} mVb oldu. Bu, ${time} san çəkdi. İnduksiya EHQ-sinin modulunu tap.`,
        `The flux through a coil of ${turns} turns rises steadily from ${from} mWb to ${to} mWb in ${time} s. Find the size of the induced emf.`,
        `В катушке из ${turns} витков магнитный поток равномерно вырос от ${from} мВб до ${to} мВб за ${time} с. Найди модуль ЭДС индукции.`,
      ),
      why: say(
        tex`EHQ-nin modulu $N\Delta\Phi/\Delta t$ olur`,
        tex`The emf is $N\Delta\Phi/\Delta t$`,
        tex`Модуль ЭДС равен $N\Delta\Phi/\Delta t$`,
      ),
      work: `${turns} * ${(to - from) / 1000} / ${time}`,
      slips: [
        (turns * to) / 1000 / time,
        (turns * (to - from) * time) / 1000,
        (turns * (to + from)) / 1000 / time,
      ],
    };
  }),
  calculation('sliding-rod', [5], UNIT.newton, ({ int, pick }) => {
    const [length, speed, field, resistance] = [
      pick([0.5, 1, 2]),
      int(2, 10),
      pick([0.2, 0.4, 0.5, 2]),
      pick([0.1, 0.2, 0.5, 2]),
    ];
    const emf = tidy(field * length * speed);
    return {
      ask: say(
        `${length} m uzunluqda çubuq relslər üzrə ${speed} m/san sürətlə, kontura perpendikulyar ${field} Tl sahədə sürüşür. Konturun müqaviməti ${resistance} Om-dur. Çubuğu tormozlayan maqnit qüvvəsini tap.`,
        `A ${length} m rod slides on rails at ${speed} m/s in a ${field} T field perpendicular to the loop. The loop’s resistance is ${resistance} Ω. Find the magnetic braking force.`,
        `Стержень длиной ${length} м скользит по рельсам со скоростью ${speed} м/с в поле ${field} Тл, перпендикулярном контуру. Сопротивление контура ${resistance} Ом. Найди тормозящую силу Ампера.`,
      ),
      why: say(
        `EHQ $Blv = ${emf}$ V olur. Cərəyanı tapıb $Bl$ hasilinə vururuq`,
        `The emf is $Blv = ${emf}$ V. Find the current and multiply by $Bl$`,
        `ЭДС равна $Blv = ${emf}$ В. Находим ток и умножаем на $Bl$`,
      ),
      work: `${emf} / ${resistance} * ${field} * ${length}`,
      slips: [emf / resistance, emf, emf ** 2 / resistance],
    };
  }),
];

export const ALTERNATING_KINDS = [
  calculation('transformer', [1, 2], UNIT.volt, ({ int, pick }) => {
    const [primary, secondary, voltage] = [int(2, 10, 100), int(1, 16, 25), pick([120, 220, 240])];
    return {
      ask: say(
        `İdeal transformatorun birinci dolağında ${primary}, ikincidə ${secondary} sarğı var. Girişdə gərginlik ${voltage} V-dur. Çıxış gərginliyini tap.`,
        `An ideal transformer has ${primary} primary and ${secondary} secondary turns. The input is ${voltage} V. Find the output voltage.`,
        `В первичной обмотке идеального трансформатора ${primary} витков, во вторичной — ${secondary}. На входе ${voltage} В. Найди напряжение на выходе.`,
      ),
      why: say(
        'Gərginlik sarğıların sayı ilə mütənasibdir',
        'Voltage is proportional to the number of turns',
        'Напряжение пропорционально числу витков',
      ),
      work: `${voltage} * ${secondary} / ${primary}`,
      slips: [(voltage * primary) / secondary, primary / secondary, voltage],
    };
  }),
  calculation('radio-wavelength', [2, 3], UNIT.m, ({ int, pick }) => {
    const frequency = tidy(pick([1, 1.2, 1.5, 2, 2.4, 2.5, 3, 4, 5, 6, 7.5, 8]) * 10 ** int(0, 2));
    return {
      ask: given(
        say(
          `Verici ${frequency} MHs tezlikdə işləyir. Dalğa uzunluğunu tap.`,
          `A transmitter works at ${frequency} MHz. Find the wavelength.`,
          `Передатчик работает на частоте ${frequency} МГц. Найди длину волны.`,
        ),
        LIGHT_SPEED,
      ),
      why: say(
        tex`$\lambda = c/\nu$, hər iki ədədi milyona ixtisar edirik`,
        tex`$\lambda = c/\nu$, and the millions cancel`,
        tex`$\lambda = c/\nu$, миллионы сокращаются`,
      ),
      work: `300 / ${frequency}`,
      slips: [3000 / frequency, 30 / frequency, 3 * frequency],
    };
  }),
  calculation('ac-power', [3, 4], UNIT.watt, ({ int }) => {
    const [peak, resistance] = [int(2, 16, 10), int(1, 10, 5)];
    return {
      ask: say(
        `Amplitudu ${peak} V olan sinusoidal gərginlik ${resistance} Om rezistora verilib. Orta gücü tap.`,
        `A sinusoidal voltage of amplitude ${peak} V is applied to a ${resistance} Ω resistor. Find the average power.`,
        `Синусоидальное напряжение с амплитудой ${peak} В подано на резистор ${resistance} Ом. Найди среднюю мощность.`,
      ),
      why: say(
        'Təsiredici gərginliyin kvadratı amplitudun kvadratının yarısıdır',
        'The rms voltage squared is half the amplitude squared',
        'Квадрат действующего напряжения вдвое меньше квадрата амплитуды',
      ),
      work: `${peak}^{2} / (2 * ${resistance})`,
      slips: [peak ** 2 / resistance, peak ** 2 / resistance / 4, peak / resistance],
    };
  }),
  calculation('lc-current', [5], UNIT.ampere, ({ int, pick }) => {
    const [capacitance, ratio, voltage] = [int(1, 6, 10), pick([10, 20, 50]), int(2, 20, 10)];
    const inductance = (capacitance * ratio ** 2) / 1000;
    return {
      ask: say(
        `İdeal rəqs konturunda tutum ${capacitance} mkF, induktivlik ${inductance} mHn, gərginliyin amplitudu ${voltage} V-dur. Cərəyanın amplitudunu tap.`,
        `An ideal LC circuit has ${capacitance} µF and ${inductance} mH, and the voltage amplitude is ${voltage} V. Find the current amplitude.`,
        `В идеальном колебательном контуре ёмкость ${capacitance} мкФ, индуктивность ${inductance} мГн, амплитуда напряжения ${voltage} В. Найди амплитуду тока.`,
      ),
      why: say(
        'Enerji saxlanır, yəni $CU^2 = LI^2$',
        'Energy is conserved, so $CU^2 = LI^2$',
        'Энергия сохраняется, поэтому $CU^2 = LI^2$',
      ),
      work: tex`${voltage} * \sqrt{\frac{${capacitance}}{${tidy(inductance * 1000)}}}`,
      slips: [voltage / ratio ** 2, (2 * voltage) / ratio, voltage / ratio / 2],
    };
  }),
];
