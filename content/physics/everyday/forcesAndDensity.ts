import { say } from '../../kit';
import { calculation } from '../calculation';
import { contest } from '../reasoning';
import { UNIT } from '../units';

export const seesaw = calculation('seesaw', [3, 4], UNIT.cm, ({ int }) => {
  const [left, arm, right] = [int(2, 9), int(2, 12, 5), int(2, 10)];
  if (left === right) return null;
  return {
    ask: say(
      `Yüngül lingdə ${left} kq yük dayaqdan ${arm} sm aralıdır. Tarazlıq üçün o biri tərəfdə ${right} kq yük dayaqdan nə qədər aralı olmalıdır?`,
      `On a light lever, ${left} kg hangs ${arm} cm from the pivot. How far from the pivot must ${right} kg hang to balance it?`,
      `На лёгком рычаге груз ${left} кг висит в ${arm} см от опоры. На каком расстоянии от опоры его уравновесит груз ${right} кг?`,
    ),
    why: say(
      'Kütlə ilə qolun hasili hər iki tərəfdə eynidir',
      'Mass times arm is the same on both sides',
      'Произведение массы на плечо с обеих сторон одинаково',
    ),
    work: `${left} * ${arm} / ${right}`,
    slips: [(right * arm) / left, arm, left * arm],
  };
});

export const PUSH_AND_PULL_KINDS = [
  calculation('tug-of-war', [1, 2], UNIT.newton, ({ int }) => {
    const [first, second, against] = [int(4, 15, 10), int(4, 15, 10), int(5, 16, 10)];
    return {
      ask: say(
        `Kirşəni ${first} N və ${second} N qüvvə ilə sağa, ${against} N qüvvə ilə sola dartırlar. Yekun qüvvə nə qədərdir?`,
        `A sledge is pulled right with ${first} N and ${second} N, and left with ${against} N. What is the overall force?`,
        `Санки тянут вправо с силами ${first} Н и ${second} Н, а влево — с силой ${against} Н. Чему равна итоговая сила?`,
      ),
      why: say(
        'Eyni yönlü qüvvələr toplanır, əks yönlü qüvvə çıxılır',
        'Forces in one direction add, and the opposite one subtracts',
        'Силы одного направления складываем, противоположную вычитаем',
      ),
      work: `${first} + ${second} - ${against}`,
      slips: [first + second + against, first + second, Math.abs(first - against)],
    };
  }),
  calculation('spring-stretch', [2, 3], UNIT.cm, ({ int }) => {
    const [load, stretch, times] = [int(1, 6, 50), int(2, 6), int(2, 5)];
    return {
      ask: say(
        `${load} q yük yayı ${stretch} sm uzadır. ${load * times} q yük onu nə qədər uzadar?`,
        `A ${load} g load stretches a spring by ${stretch} cm. By how much will ${load * times} g stretch it?`,
        `Груз ${load} г растягивает пружину на ${stretch} см. На сколько её растянет груз ${load * times} г?`,
      ),
      why: say(
        'Yük neçə dəfə artırsa, uzanma da o qədər dəfə artır',
        'The stretch grows as many times as the load',
        'Удлинение растёт во столько же раз, что и груз',
      ),
      work: `${load * times} / ${load} * ${stretch}`,
      slips: [stretch + times, times, stretch * (times - 1)],
    };
  }),
  calculation('spring-free-length', [4, 5], UNIT.cm, ({ int }) => {
    const [free, step, few, more] = [int(8, 20), int(2, 4), int(1, 3), int(4, 7)];
    const [short, long] = [free + few * step, free + more * step];
    return {
      ask: say(
        `Yayın uzunluğu ${few} kq yüklə ${short} sm, ${more} kq yüklə ${long} sm olur. Yüksüz yayın uzunluğu nə qədərdir?`,
        `With ${few} kg a spring is ${short} cm long, and with ${more} kg it is ${long} cm. How long is it with no load?`,
        `С грузом ${few} кг длина пружины ${short} см, а с грузом ${more} кг — ${long} см. Какова её длина без груза?`,
      ),
      why: say(
        `Hər kiloqram yayı ${step} sm uzadır`,
        `Each kilogram adds ${step} cm`,
        `Каждый килограмм удлиняет пружину на ${step} см`,
      ),
      work: `${short} - ${few} * ${step}`,
      slips: [long - short, short - few, short],
    };
  }),
];

export const DENSITY_KINDS = [
  contest('densest-block', [2, 4], {
    unit: UNIT.cm3,
    range: [10, 60],
    setting: say(
      'Uşaqların tircikləri eyni kütlədədir. Həcmləri:',
      'The children’s blocks have equal masses. Their volumes:',
      'У детей бруски одинаковой массы. Их объёмы:',
    ),
    least: say(
      'Kimin tirciyinin sıxlığı ən böyükdür?',
      'Whose block has the highest density?',
      'У чьего бруска плотность наибольшая?',
    ),
    most: say(
      'Kimin tirciyinin sıxlığı ən kiçikdir?',
      'Whose block has the lowest density?',
      'У чьего бруска плотность наименьшая?',
    ),
    why: say(
      'Kütlə eyni olduqda həcm kiçildikcə sıxlıq artır.',
      'For the same mass, less volume means more density.',
      'При равной массе чем меньше объём, тем больше плотность.',
    ),
  }),
  calculation('density', [1], UNIT.gPerCm3, ({ int }) => {
    const volume = int(1, 8, 10);
    const mass = int(5, 40, volume / 5);
    return {
      ask: say(
        `Cismin kütləsi ${mass} q, həcmi ${volume} sm³-dir. Onun sıxlığını tap.`,
        `A body has a mass of ${mass} g and a volume of ${volume} cm³. Find its density.`,
        `Масса тела ${mass} г, объём — ${volume} см³. Найди его плотность.`,
      ),
      why: say(
        'Sıxlıq kütlənin həcmə nisbətidir',
        'Density is mass divided by volume',
        'Плотность равна массе, делённой на объём',
      ),
      work: `${mass} / ${volume}`,
      slips: [volume / mass, (mass / volume) * 10],
      atMost: 22,
    };
  }),
  calculation('block-mass', [2, 3], UNIT.g, ({ int, pick }) => {
    const [length, width, height, density] = [
      int(5, 10),
      int(3, 5),
      int(2, 4),
      pick([0.5, 0.9, 2.5, 2.7, 7.8]),
    ];
    return {
      ask: say(
        `Tirciyin ölçüləri ${length} sm, ${width} sm və ${height} sm, sıxlığı ${density} q/sm³-dir. Kütləsini tap.`,
        `A block measures ${length} cm by ${width} cm by ${height} cm, and its density is ${density} g/cm³. Find its mass.`,
        `Размеры бруска ${length} см, ${width} см и ${height} см, плотность — ${density} г/см³. Найди его массу.`,
      ),
      why: say(
        'Kütlə həcmlə sıxlığın hasilidir',
        'Mass is volume times density',
        'Масса равна объёму, умноженному на плотность',
      ),
      work: `${length} * ${width} * ${height} * ${density}`,
      slips: [
        length * width * height,
        length * width * density,
        (length * width * height) / density,
      ],
    };
  }),
  calculation('hollow-part', [4, 5], UNIT.cm3, ({ int }) => {
    const [metal, hole] = [int(2, 12, 10), int(1, 9, 5)];
    const [volume, mass] = [metal + hole, (metal * 27) / 10];
    return {
      ask: say(
        `İçində boşluq olan alüminium detalın həcmi ${volume} sm³, kütləsi ${mass} q-dır. Alüminiumun sıxlığı 2.7 q/sm³-dir. Boşluğun həcmini tap.`,
        `A hollow aluminium part has a volume of ${volume} cm³ and a mass of ${mass} g. Aluminium’s density is 2.7 g/cm³. Find the volume of the hollow.`,
        `Полая алюминиевая деталь имеет объём ${volume} см³ и массу ${mass} г. Плотность алюминия 2.7 г/см³. Найди объём полости.`,
      ),
      why: say(
        'Ümumi həcmdən metalın həcmini çıxırıq',
        'Take the metal’s own volume from the whole',
        'Из общего объёма вычитаем объём самого металла',
      ),
      work: `${volume} - ${mass} / 2.7`,
      slips: [metal, Math.abs(mass - volume), volume],
    };
  }),
];
