import { say, tex, tidy } from '../../kit';
import { calculation } from '../calculation';
import { matching, phrases } from '../reasoning';
import { UNIT } from '../units';

export const RAY_KINDS = [
  calculation('reflection-angle', [1, 2], UNIT.degree, ({ int }) => {
    const glancing = int(10, 80);
    return {
      ask: say(
        `Şüa güzgünün səthi ilə ${glancing}° bucaq əmələ gətirir. Qayıtma bucağını tap.`,
        `A ray makes ${glancing}° with a mirror’s surface. Find the angle of reflection.`,
        `Луч образует с поверхностью зеркала угол ${glancing}°. Найди угол отражения.`,
      ),
      why: say(
        'Bucaqlar səthdən deyil, perpendikulyardan ölçülür',
        'Angles are measured from the normal, not the surface',
        'Углы отсчитывают от перпендикуляра, а не от поверхности',
      ),
      work: `90 - ${glancing}`,
      slips: [glancing, 180 - 2 * glancing, 2 * glancing],
      atMost: 90,
    };
  }),
  calculation('lens-image', [3, 4], UNIT.cm, ({ int }) => {
    const focus = int(2, 15, 2);
    const distance = focus + int(1, 20, 2);
    return {
      ask: say(
        `Fokus məsafəsi ${focus} sm olan toplayıcı linzadan ${distance} sm aralıda cisim var. Xəyal linzadan hansı məsafədədir?`,
        `A converging lens has a focal length of ${focus} cm, and an object is ${distance} cm from it. How far from the lens is the image?`,
        `Фокусное расстояние собирающей линзы ${focus} см, предмет находится в ${distance} см от неё. На каком расстоянии от линзы изображение?`,
      ),
      why: say(
        '$1/F = 1/d + 1/f$ düsturundan',
        'From $1/F = 1/d + 1/f$',
        'Из формулы $1/F = 1/d + 1/f$',
      ),
      work: `${focus} * ${distance} / (${distance} - ${focus})`,
      slips: [distance - focus, distance + focus, (focus * distance) / (distance + focus)],
    };
  }),
  calculation('lens-focus', [5], UNIT.cm, ({ int }) => {
    const times = int(2, 4);
    const distance = int(2, 12, times + 1);
    return {
      ask: say(
        `Linzadan ${distance} sm aralıdakı cismin ekranda ${times} dəfə böyüdülmüş xəyalı alınır. Fokus məsafəsini tap.`,
        `An object ${distance} cm from a lens gives an image on a screen ${times} times as large. Find the focal length.`,
        `Предмет в ${distance} см от линзы даёт на экране изображение, увеличенное в ${times} раза. Найди фокусное расстояние.`,
      ),
      why: say(
        `Ekran ${distance * times} sm aralıdadır və $F = df/(d + f)$`,
        `The screen is ${distance * times} cm away, and $F = df/(d + f)$`,
        `Экран находится в ${distance * times} см, и $F = df/(d + f)$`,
      ),
      work: `${distance} * ${distance * times} / ${distance * (times + 1)}`,
      slips: [distance / times, distance * times, (distance * times) / (times - 1)],
    };
  }),
];

export const WAVE_OPTICS_KINDS = [
  matching(
    'light-phenomena',
    2,
    (event) =>
      say(
        `${event.az}. Bu hansı hadisədir?`,
        `${event.en}. Which phenomenon is this?`,
        `${event.ru}. Какое это явление?`,
      ),
    phrases(`Prizma ağ işığı rənglərə ayırır | A prism splits white light | Призма разлагает белый свет
Sabun pərdəsində rəngli zolaqlar görünür | A soap film shows coloured bands | На мыльной плёнке видны цветные полосы
İşıq kiçik maneəni aşıb kölgəyə keçir | Light bends round a tiny obstacle | Свет огибает малое препятствие
Süzgəc yalnız bir müstəvidəki rəqsləri buraxır | A filter passes vibrations in one plane only | Фильтр пропускает колебания лишь в одной плоскости`),
    phrases(`dispersiya | dispersion | дисперсия
interferensiya | interference | интерференция
difraksiya | diffraction | дифракция
polyarlaşma | polarisation | поляризация`),
  ),
  calculation('wavelength-in-medium', [1, 2], UNIT.nm, ({ int, pick }) => {
    const [wavelength, index] = [int(40, 75, 10), pick([1.25, 1.5, 1.6, 2])];
    return {
      ask: say(
        `İşığın vakuumda dalğa uzunluğu ${wavelength} nm-dir. Sındırma əmsalı ${index} olan mühitdə o nə qədər olar?`,
        `Light has a wavelength of ${wavelength} nm in a vacuum. What is it in a medium of refractive index ${index}?`,
        `Длина волны света в вакууме ${wavelength} нм. Какова она в среде с показателем преломления ${index}?`,
      ),
      why: say(
        'Tezlik dəyişmir, sürət və dalğa uzunluğu $n$ dəfə azalır',
        'The frequency stays, while speed and wavelength are divided by $n$',
        'Частота не меняется, а скорость и длина волны уменьшаются в $n$ раз',
      ),
      work: `${wavelength} / ${index}`,
      slips: [wavelength * index, wavelength, wavelength / index ** 2],
    };
  }),
  calculation('grating-wavelength', [3, 4], UNIT.nm, ({ int }) => {
    const [period, order, wavelength] = [int(2, 10), int(2, 3), int(20, 35, 20)];
    const sine = tidy((order * wavelength) / period / 1000);
    if (sine >= 1 || `${sine}`.length > 5) return null;
    return {
      ask: say(
        tex`Periodu ${period} mkm olan qəfəsə işıq normal düşür. $k = ${order}$ tərtibli maksimum üçün $\sin\varphi = ${sine}$. Dalğa uzunluğunu tap.`,
        tex`Light falls normally on a grating of period ${period} µm. The maximum of order $k = ${order}$ has $\sin\varphi = ${sine}$. Find the wavelength.`,
        tex`Свет падает нормально на решётку с периодом ${period} мкм. Максимуму порядка $k = ${order}$ соответствует $\sin\varphi = ${sine}$. Найди длину волны.`,
      ),
      why: say(
        tex`$d\sin\varphi = k\lambda$ şərtindən`,
        tex`From $d\sin\varphi = k\lambda$`,
        tex`Из условия $d\sin\varphi = k\lambda$`,
      ),
      work: `${period * 1000} * ${sine} / ${order}`,
      slips: [wavelength * order, wavelength / order],
    };
  }),
  calculation('grating-maxima', [5], UNIT.none, ({ int }) => {
    const [period, wavelength] = [int(2, 6), int(40, 70, 10)];
    const highest = Math.floor((period * 1000) / wavelength);
    if ((period * 1000) % wavelength === 0) return null;
    return {
      ask: say(
        `Periodu ${period} mkm olan qəfəsə dalğa uzunluğu ${wavelength} nm olan işıq normal düşür. Cəmi neçə baş maksimum alınır?`,
        `A grating of period ${period} µm is lit normally with ${wavelength} nm light. How many principal maxima are there in all?`,
        `На решётку с периодом ${period} мкм нормально падает свет с длиной волны ${wavelength} нм. Сколько всего главных максимумов?`,
      ),
      why: say(
        tex`$k < d/\lambda$ olduğundan ən böyük tərtib ${highest} olur. Hər iki tərəfi və mərkəzi sayırıq`,
        tex`As $k < d/\lambda$, the highest order is ${highest}. Count both sides and the centre`,
        tex`Так как $k < d/\lambda$, наибольший порядок равен ${highest}. Считаем обе стороны и центр`,
      ),
      work: `2 * ${highest} + 1`,
      slips: [highest, 2 * highest, 2 * highest + 3],
    };
  }),
];

const NUCLEI = [
  ['Li', 3, 7],
  ['Be', 4, 9],
  ['C', 6, 14],
  ['N', 7, 15],
  ['O', 8, 18],
  ['F', 9, 19],
  ['Na', 11, 23],
  ['Al', 13, 27],
  ['P', 15, 31],
  ['Cl', 17, 35],
  ['K', 19, 39],
  ['Fe', 26, 56],
  ['Co', 27, 60],
  ['Cu', 29, 63],
  ['Sr', 38, 90],
  ['Ag', 47, 107],
  ['I', 53, 131],
  ['Cs', 55, 137],
  ['Au', 79, 197],
  ['Pb', 82, 208],
  ['Ra', 88, 226],
  ['U', 92, 235],
] as const;

/** Members of one natural decay series, in order, as charge and mass numbers. */
const DECAY_SERIES = [
  [
    [92, 238],
    [92, 234],
    [90, 230],
    [88, 226],
    [86, 222],
    [84, 218],
    [84, 214],
    [84, 210],
    [82, 206],
  ],
  [
    [90, 232],
    [90, 228],
    [88, 224],
    [86, 220],
    [84, 216],
    [82, 208],
  ],
  [
    [92, 235],
    [91, 231],
    [90, 227],
    [88, 223],
    [82, 207],
  ],
] as const;

export const NUCLEUS_KINDS = [
  matching(
    'radiations',
    2,
    (what) =>
      say(
        `${what.az} nədən ibarətdir?`,
        `What does ${what.en} consist of?`,
        `Из чего состоит ${what.ru}?`,
      ),
    phrases(`Alfa şüalanma | alpha radiation | альфа-излучение
Beta-mənfi şüalanma | beta-minus radiation | бета-минус-излучение
Qamma şüalanma | gamma radiation | гамма-излучение
Adi hidrogen nüvələri dəstəsi | a beam of ordinary hydrogen nuclei | пучок ядер обычного водорода`),
    phrases(`helium nüvələri | helium nuclei | ядра гелия
elektronlar | electrons | электроны
fotonlar | photons | фотоны
tək protonlar | single protons | одиночные протоны`),
  ),
  calculation('neutron-count', [1], UNIT.none, ({ pick }) => {
    const [element, protons, nucleons] = pick(NUCLEI);
    return {
      ask: say(
        `${element} nüvəsi üçün $Z = ${protons}$, $A = ${nucleons}$. Bu nüvədə neçə neytron var?`,
        `A nucleus of ${element} has $Z = ${protons}$ and $A = ${nucleons}$. How many neutrons does it hold?`,
        `Ядро ${element} имеет $Z = ${protons}$, $A = ${nucleons}$. Сколько в нём нейтронов?`,
      ),
      why: say(
        'Kütlə ədədindən protonların sayını çıxırıq',
        'Take the protons from the mass number',
        'Из массового числа вычитаем число протонов',
      ),
      work: `${nucleons} - ${protons}`,
      slips: [protons, nucleons, nucleons + protons],
    };
  }),
  calculation('half-life', [2, 3, 4], UNIT.g, ({ int, level }) => {
    const [life, halvings] = [int(2, 12), level];
    const mass = int(1, 9, 2 ** halvings);
    return {
      ask: say(
        `İzotopun yarımparçalanma periodu ${life} saatdır. ${life * halvings} saatdan sonra ${mass} q izotopun nə qədəri parçalanmış olar?`,
        `An isotope’s half-life is ${life} h. After ${life * halvings} h, how much of ${mass} g has decayed?`,
        `Период полураспада изотопа ${life} ч. Какая масса распадётся за ${life * halvings} ч, если сначала было ${mass} г?`,
      ),
      why: say(
        'Hər periodda qalıq yarıya enir. Başlanğıc kütlədən qalığı çıxırıq',
        'Each half-life halves what is left. Take the remainder from the start',
        'За каждый период остаток уменьшается вдвое. Вычитаем его из начальной массы',
      ),
      work: `${mass} - ${mass} / 2^{${halvings}}`,
      slips: [mass / 2 ** halvings, mass / 2, mass],
      atMost: mass,
    };
  }),
  calculation('beta-decays', [5], UNIT.none, ({ int, pick }) => {
    const series: readonly (readonly [number, number])[] = pick(DECAY_SERIES);
    const start = int(0, series.length - 2);
    const [[charge, mass], [lastCharge, lastMass]] = [
      pick(series.slice(start, start + 1)),
      pick(series.slice(start + 1)),
    ];
    const alphas = (mass - lastMass) / 4;
    return {
      ask: say(
        `$Z = ${charge}$, $A = ${mass}$ olan nüvə alfa və beta-mənfi parçalanmalarla $Z = ${lastCharge}$, $A = ${lastMass}$ olan nüvəyə çevrilir. Neçə beta parçalanma baş verir?`,
        `Alpha and beta-minus decays turn a nucleus with $Z = ${charge}$, $A = ${mass}$ into one with $Z = ${lastCharge}$, $A = ${lastMass}$. How many beta decays are there?`,
        `Ядро с $Z = ${charge}$, $A = ${mass}$ после альфа- и бета-минус-распадов стало ядром с $Z = ${lastCharge}$, $A = ${lastMass}$. Сколько было бета-распадов?`,
      ),
      why: say(
        `Kütlə ədədinə görə alfa parçalanmaların sayı ${alphas} olur. Hər alfa yükü 2 azaldır, hər beta 1 artırır`,
        `The mass number shows that the alpha count is ${alphas}. Each alpha lowers the charge by 2 and each beta raises it by 1`,
        `По массовому числу альфа-распадов ${alphas}. Каждый уменьшает заряд на 2, а бета-распад увеличивает на 1`,
      ),
      work: `2 * ${alphas} - (${charge} - ${lastCharge})`,
      slips: [alphas, charge - lastCharge, 2 * alphas],
    };
  }),
];

export const QUANTUM_KINDS = [
  calculation('photoelectron-energy', [1, 2], UNIT.eV, ({ int }) => {
    const [photon, exit] = [int(46, 80, 0.1), int(19, 44, 0.1)];
    return {
      ask: say(
        `Enerjisi ${photon} eV olan fotonlar çıxış işi ${exit} eV olan metala düşür. Fotoelektronların maksimal kinetik enerjisini tap.`,
        `Photons of ${photon} eV hit a metal with a work function of ${exit} eV. Find the photoelectrons’ greatest kinetic energy.`,
        `Фотоны с энергией ${photon} эВ падают на металл с работой выхода ${exit} эВ. Найди максимальную кинетическую энергию фотоэлектронов.`,
      ),
      why: say(
        'Fotonun enerjisinin bir hissəsi çıxış işinə sərf olunur',
        'Part of the photon’s energy goes on freeing the electron',
        'Часть энергии фотона уходит на работу выхода',
      ),
      work: `${photon} - ${exit}`,
      slips: [photon + exit, photon, exit],
    };
  }),
  calculation('stopping-voltage', [3, 4], UNIT.volt, ({ int, pick }) => {
    const [wavelength, exit] = [pick([124, 155, 200, 248, 310]), int(19, 36, 0.1)];
    return {
      ask: say(
        `Dalğa uzunluğu ${wavelength} nm olan şüalanma çıxış işi ${exit} eV olan metala düşür. Saxlayıcı gərginliyi tap. $hc = 1240$ eV·nm.`,
        `Radiation of ${wavelength} nm hits a metal with a work function of ${exit} eV. Find the stopping voltage. $hc = 1240$ eV·nm.`,
        `Излучение с длиной волны ${wavelength} нм падает на металл с работой выхода ${exit} эВ. Найди задерживающее напряжение. $hc = 1240$ эВ·нм.`,
      ),
      why: say(
        tex`$eU$ fotonun $hc/\lambda$ enerjisi ilə çıxış işinin fərqidir`,
        tex`$eU$ is the photon’s energy $hc/\lambda$ less the work function`,
        tex`$eU$ равно энергии фотона $hc/\lambda$ минус работа выхода`,
      ),
      work: `1240 / ${wavelength} - ${exit}`,
      slips: [1240 / wavelength, 1240 / wavelength + exit, exit],
    };
  }),
  calculation('doubled-frequency', [5], UNIT.eV, ({ int }) => {
    const [exit, slow] = [int(19, 45, 0.1), int(3, 15, 0.1)];
    const fast = tidy(exit + 2 * slow);
    return {
      ask: say(
        `İşığın tezliyi iki dəfə artırıldı. Fotoelektronların maksimal enerjisi ${slow} eV idi, ${fast} eV oldu. Çıxış işini tap.`,
        `Doubling the light’s frequency raises the photoelectrons’ greatest energy from ${slow} eV to ${fast} eV. Find the work function.`,
        `Частоту света удвоили, и максимальная энергия фотоэлектронов выросла с ${slow} эВ до ${fast} эВ. Найди работу выхода.`,
      ),
      why: say(
        'Fotonun enerjisi iki dəfə artır, yəni $A + E_2 = 2(A + E_1)$',
        'The photon’s energy doubles, so $W + E_2 = 2(W + E_1)$',
        'Энергия фотона удваивается, поэтому $A + E_2 = 2(A + E_1)$',
      ),
      work: `${fast} - 2 * ${slow}`,
      slips: [fast - slow, fast / 2, fast + slow],
    };
  }),
];
