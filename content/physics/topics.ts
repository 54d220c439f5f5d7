import type { Grade, Term } from '../../contract/curriculum';
import { say, type TopicPlan } from '../kit';
import { DENSITY_KINDS, PUSH_AND_PULL_KINDS, seesaw } from './everyday/forcesAndDensity';
import { HEATING_KINDS, TEMPERATURE_KINDS, WATER_KINDS } from './everyday/heatAndWater';
import { LIGHT_KINDS, mirrorApproach, SHADOW_KINDS, SOUND_KINDS } from './everyday/lightAndSound';
import { conductors, MAGNET_KINDS, SIMPLE_CIRCUIT_KINDS } from './everyday/magnetsAndCircuits';
import { BALANCE_KINDS, LENGTH_KINDS, SCALE_KINDS } from './everyday/measuring';
import { RACE_KINDS, SPEED_KINDS, STEADY_MOTION_KINDS } from './everyday/motion';
import { CURRENT_KINDS, FULL_CIRCUIT_KINDS, NETWORK_KINDS } from './school/currents';
import {
  APPLIED_DYNAMICS_KINDS,
  ENERGY_KINDS,
  MOMENTUM_KINDS,
  NEWTON_KINDS,
} from './school/dynamics';
import {
  ALTERNATING_KINDS,
  CHARGE_KINDS,
  ELECTROSTATICS_KINDS,
  INDUCTION_KINDS,
} from './school/fields';
import { FORCE_KINDS, PRESSURE_KINDS, vectors, WORK_KINDS } from './school/forcesAndPressure';
import { GAS_KINDS, HEAT_KINDS, PHASE_KINDS, THERMODYNAMICS_KINDS } from './school/heat';
import { ACCELERATION_KINDS, CURVED_MOTION_KINDS, WAVE_KINDS } from './school/kinematics';
import { NUCLEUS_KINDS, QUANTUM_KINDS, RAY_KINDS, WAVE_OPTICS_KINDS } from './school/lightAndAtoms';

const theme = (az: string, en: string, ru: string, kinds: TopicPlan['kinds']) => ({
  name: say(az, en, ru),
  kinds,
});

const THEMES = {
  length: theme('Uzunluğun ölçülməsi', 'Measuring length', 'Измерение длины', LENGTH_KINDS),
  balance: theme('Tərəzi və kütlə', 'Scales and mass', 'Весы и масса', BALANCE_KINDS),
  temperature: theme('İsti və soyuq', 'Warm and cold', 'Тепло и холод', TEMPERATURE_KINDS),
  magnets: theme('Maqnitlər', 'Magnets', 'Магниты', MAGNET_KINDS),
  light: theme('İşıq və kölgə', 'Light and shadow', 'Свет и тень', LIGHT_KINDS),
  water: theme('Su və üzmə', 'Water and floating', 'Вода и плавание тел', WATER_KINDS),
  races: theme('Sürətli və yavaş', 'Fast and slow', 'Быстро и медленно', RACE_KINDS),
  measuring: theme(
    'Ölçmələr və şkalalar',
    'Measuring and reading scales',
    'Измерения и шкалы',
    SCALE_KINDS,
  ),
  sound: theme('Səs', 'Sound', 'Звук', SOUND_KINDS),
  motion: theme(
    'Sürət, yol, zaman',
    'Speed, distance, time',
    'Скорость, путь, время',
    STEADY_MOTION_KINDS,
  ),
  shadows: theme('Kölgələr və güzgülər', 'Shadows and mirrors', 'Тени и зеркала', SHADOW_KINDS),
  'simple-circuits': theme(
    'Sadə dövrələr',
    'Simple circuits',
    'Простые цепи',
    SIMPLE_CIRCUIT_KINDS,
  ),
  heating: theme(
    'Qızma və soyuma',
    'Heating and cooling',
    'Нагревание и охлаждение',
    HEATING_KINDS,
  ),
  'levers-and-springs': theme('Linglər və yaylar', 'Levers and springs', 'Рычаги и пружины', [
    ...PUSH_AND_PULL_KINDS,
    seesaw,
  ]),
  density: theme('Sıxlıq', 'Density', 'Плотность', DENSITY_KINDS),
  speed: theme('Mexaniki hərəkət', 'Motion and speed', 'Механическое движение', SPEED_KINDS),
  forces: theme('Qüvvələr', 'Forces', 'Силы', [...FORCE_KINDS, ...PUSH_AND_PULL_KINDS]),
  pressure: theme(
    'Təzyiq və Arximed qüvvəsi',
    'Pressure and buoyancy',
    'Давление и сила Архимеда',
    PRESSURE_KINDS,
  ),
  work: theme('İş, güc, mexanizmlər', 'Work, power, machines', 'Работа, мощность, механизмы', [
    ...WORK_KINDS,
    seesaw,
  ]),
  heat: theme('İstilik miqdarı', 'Heat', 'Количество теплоты', HEAT_KINDS),
  'melting-and-engines': theme(
    'Ərimə, yanma, mühərriklər',
    'Melting, fuel, engines',
    'Плавление, топливо, двигатели',
    PHASE_KINDS,
  ),
  charge: theme('Elektrik yükü', 'Electric charge', 'Электрический заряд', CHARGE_KINDS),
  current: theme('Cərəyan və Om qanunu', 'Current and Ohm’s law', 'Ток и закон Ома', [
    ...CURRENT_KINDS,
    conductors,
  ]),
  circuits: theme('Dövrələr və güc', 'Circuits and power', 'Цепи и мощность тока', NETWORK_KINDS),
  optics: theme('Güzgülər və linzalar', 'Mirrors and lenses', 'Зеркала и линзы', [
    ...RAY_KINDS,
    mirrorApproach,
  ]),
  acceleration: theme('Təcilli hərəkət', 'Accelerated motion', 'Равноускоренное движение', [
    ...ACCELERATION_KINDS,
    vectors,
  ]),
  'newtons-laws': theme('Nyuton qanunları', 'Newton’s laws', 'Законы Ньютона', NEWTON_KINDS),
  momentum: theme('İmpuls', 'Momentum', 'Импульс', MOMENTUM_KINDS),
  energy: theme('Mexaniki enerji', 'Mechanical energy', 'Механическая энергия', ENERGY_KINDS),
  waves: theme('Rəqslər və dalğalar', 'Oscillations and waves', 'Колебания и волны', WAVE_KINDS),
  nucleus: theme('Atom nüvəsi', 'The atomic nucleus', 'Атомное ядро', NUCLEUS_KINDS),
  kinematics: theme('Kinematika', 'Kinematics', 'Кинематика', [
    ...CURVED_MOTION_KINDS,
    ...ACCELERATION_KINDS,
    vectors,
  ]),
  dynamics: theme('Dinamika', 'Dynamics', 'Динамика', APPLIED_DYNAMICS_KINDS),
  conservation: theme('Saxlanma qanunları', 'Conservation laws', 'Законы сохранения', [
    ...MOMENTUM_KINDS,
    ...ENERGY_KINDS,
  ]),
  gases: theme('Qaz qanunları', 'Gas laws', 'Газовые законы', GAS_KINDS),
  thermodynamics: theme('Termodinamika', 'Thermodynamics', 'Термодинамика', THERMODYNAMICS_KINDS),
  electrostatics: theme('Elektrostatika', 'Electrostatics', 'Электростатика', ELECTROSTATICS_KINDS),
  'direct-current': theme('Sabit cərəyan', 'Direct current', 'Постоянный ток', FULL_CIRCUIT_KINDS),
  induction: theme(
    'Maqnit sahəsi və induksiya',
    'Magnetism and induction',
    'Магнитное поле и индукция',
    INDUCTION_KINDS,
  ),
  'alternating-current': theme(
    'Elektromaqnit rəqsləri',
    'Electromagnetic oscillations',
    'Электромагнитные колебания',
    ALTERNATING_KINDS,
  ),
  'wave-optics': theme('Dalğa optikası', 'Wave optics', 'Волновая оптика', WAVE_OPTICS_KINDS),
  quanta: theme(
    'Kvant və nüvə fizikası',
    'Quantum and nuclear physics',
    'Квантовая и ядерная физика',
    [...QUANTUM_KINDS, ...NUCLEUS_KINDS],
  ),
};

type Themes = (keyof typeof THEMES)[];

const year = (grade: Grade, ...terms: [Themes, Themes, Themes, Themes]): TopicPlan[] =>
  terms.flatMap((keys, place) =>
    keys.map((key) => ({ key, grade, term: (place + 1) as Term, ...THEMES[key] })),
  );

export const PHYSICS_TOPICS: readonly TopicPlan[] = [
  ...year(1, ['length', 'balance'], ['temperature'], ['magnets', 'light'], ['water']),
  ...year(2, ['length', 'races'], ['balance', 'temperature'], ['magnets', 'light'], ['water']),
  ...year(3, ['measuring', 'balance'], ['races', 'temperature'], ['sound', 'magnets'], ['water']),
  ...year(4, ['measuring', 'motion'], ['sound'], ['shadows', 'simple-circuits'], ['water']),
  ...year(
    5,
    ['measuring', 'motion'],
    ['heating'],
    ['levers-and-springs', 'sound'],
    ['shadows', 'simple-circuits'],
  ),
  ...year(
    6,
    ['speed', 'density'],
    ['levers-and-springs'],
    ['heating', 'simple-circuits'],
    ['shadows', 'sound'],
  ),
  ...year(7, ['measuring', 'speed'], ['density'], ['forces', 'pressure'], ['work']),
  ...year(8, ['heat', 'melting-and-engines'], ['charge', 'current'], ['circuits'], ['optics']),
  ...year(9, ['acceleration', 'newtons-laws'], ['momentum'], ['energy', 'waves'], ['nucleus']),
  ...year(10, ['kinematics', 'dynamics'], ['conservation'], ['waves', 'gases'], ['thermodynamics']),
  ...year(
    11,
    ['electrostatics', 'direct-current'],
    ['induction'],
    ['alternating-current', 'wave-optics'],
    ['quanta'],
  ),
];
