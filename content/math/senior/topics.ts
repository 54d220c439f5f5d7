import type { Grade, Localized, Term } from '../../../contract/curriculum';
import { say, type QuestionKind, type TopicPlan } from '../../kit';
import { ANGLE_KINDS } from './kinds/angles';
import { expectedValue, PROBABILITY_KINDS, repeatedTrials, STATISTICS_KINDS } from './kinds/chance';
import { CIRCLE_KINDS } from './kinds/circles';
import { COMPLEX_KINDS } from './kinds/complexNumbers';
import { COORDINATE_KINDS } from './kinds/coordinates';
import { binomialTerm, COUNTING_KINDS } from './kinds/counting';
import { DERIVATIVE_KINDS } from './kinds/derivatives';
import { EQUATION_KINDS, INEQUALITY_KINDS } from './kinds/equations';
import { EXTREMUM_KINDS } from './kinds/extrema';
import { FUNCTION_KINDS } from './kinds/functions';
import { AREA_KINDS, INTEGRAL_KINDS } from './kinds/integrals';
import { LIMIT_KINDS } from './kinds/limits';
import { EXPONENTIAL_KINDS, LOGARITHM_KINDS } from './kinds/logarithms';
import { POLYGON_KINDS } from './kinds/polygons';
import { POLYNOMIAL_KINDS } from './kinds/polynomials';
import { ARITHMETIC_KINDS, GEOMETRIC_KINDS } from './kinds/progressions';
import { QUADRATIC_KINDS } from './kinds/quadratics';
import { EXPONENT_KINDS, ROOT_KINDS } from './kinds/roots';
import { ROUND_SURFACE_KINDS, ROUND_VOLUME_KINDS } from './kinds/roundSolids';
import { POLYHEDRON_KINDS, SPACE_KINDS } from './kinds/space';
import { TANGENT_KINDS } from './kinds/tangents';
import { TRIANGLE_KINDS } from './kinds/triangles';
import { TRIG_EQUATION_KINDS, TRIG_GRAPH_KINDS } from './kinds/trigEquations';
import { TRIG_FORMULA_KINDS, TRIG_VALUE_KINDS } from './kinds/trigValues';
import { distance, midpoint, VECTOR_KINDS } from './kinds/vectors';
import { WORD_PROBLEM_KINDS } from './kinds/wordProblems';

type Entry = readonly [term: Term, key: string, name: Localized, kinds: readonly QuestionKind[]];

const inGrade = (grade: Grade, entries: readonly Entry[]): TopicPlan[] =>
  entries.map(([term, key, name, kinds]) => ({ grade, term, key, name, kinds }));

const PROBABILITY = say('Ehtimal', 'Probability', 'Вероятность');
const STATISTICS = say('Statistika', 'Statistics', 'Статистика');
const COMPLEX_NUMBERS = say('Kompleks ədədlər', 'Complex numbers', 'Комплексные числа');
const WORD_PROBLEMS = say(
  'Faiz, iş və hərəkət məsələləri',
  'Percentage, work and motion problems',
  'Задачи на проценты, работу и движение',
);

const GRADE_9 = inGrade(9, [
  [
    1,
    'nth-roots',
    say('n-ci dərəcədən kök', 'Roots of any degree', 'Корень n-й степени'),
    ROOT_KINDS,
  ],
  [
    1,
    'rational-exponents',
    say('Rasional üstlü qüvvət', 'Fractional powers', 'Степень с рациональным показателем'),
    EXPONENT_KINDS,
  ],
  [1, 'circles', say('Çevrə', 'Circles', 'Окружность'), CIRCLE_KINDS],
  [
    1,
    'quadratic-functions',
    say('Kvadratik funksiya', 'Quadratic functions', 'Квадратичная функция'),
    QUADRATIC_KINDS,
  ],
  [1, 'word-problems', WORD_PROBLEMS, WORD_PROBLEM_KINDS],
  [1, 'statistics', STATISTICS, STATISTICS_KINDS],
  [
    2,
    'coordinates',
    say(
      'Koordinatlar və çevrənin tənliyi',
      'Coordinates and circle equations',
      'Координаты и уравнение окружности',
    ),
    COORDINATE_KINDS,
  ],
  [
    2,
    'equations',
    say('Tənliklər və sistemlər', 'Equations and systems', 'Уравнения и системы'),
    EQUATION_KINDS,
  ],
  [2, 'polygons', say('Çoxbucaqlılar', 'Polygons', 'Многоугольники'), POLYGON_KINDS],
  [3, 'inequalities', say('Bərabərsizliklər', 'Inequalities', 'Неравенства'), INEQUALITY_KINDS],
  [3, 'vectors', say('Vektorlar', 'Vectors', 'Векторы'), VECTOR_KINDS],
  [
    3,
    'arithmetic-progressions',
    say('Ədədi silsilə', 'Arithmetic progressions', 'Арифметическая прогрессия'),
    ARITHMETIC_KINDS,
  ],
  [
    4,
    'geometric-progressions',
    say('Həndəsi silsilə', 'Geometric progressions', 'Геометрическая прогрессия'),
    GEOMETRIC_KINDS,
  ],
  [4, 'counting', say('Birləşmələr', 'Combinatorics', 'Комбинаторика'), COUNTING_KINDS],
  [4, 'probability', PROBABILITY, PROBABILITY_KINDS],
]);

const GRADE_10 = inGrade(10, [
  [1, 'functions', say('Funksiyalar', 'Functions', 'Функции'), FUNCTION_KINDS],
  [
    1,
    'lines-and-planes',
    say(
      'Fəzada düz xətt və müstəvi',
      'Lines and planes in space',
      'Прямые и плоскости в пространстве',
    ),
    SPACE_KINDS,
  ],
  [
    1,
    'radians',
    say('Dönmə bucağı və radian', 'Rotation and radians', 'Угол поворота и радианы'),
    ANGLE_KINDS,
  ],
  [
    1,
    'trig-values',
    say('Sinus, kosinus və tangens', 'Sine, cosine and tangent', 'Синус, косинус и тангенс'),
    TRIG_VALUE_KINDS,
  ],
  [
    1,
    'triangles',
    say(
      'Sinuslar və kosinuslar teoremləri',
      'Sine and cosine rules',
      'Теоремы синусов и косинусов',
    ),
    TRIANGLE_KINDS,
  ],
  [1, 'word-problems', WORD_PROBLEMS, WORD_PROBLEM_KINDS],
  [
    2,
    'trig-formulas',
    say('Triqonometrik düsturlar', 'Trigonometric identities', 'Формулы тригонометрии'),
    TRIG_FORMULA_KINDS,
  ],
  [
    2,
    'trig-graphs',
    say('Triqonometrik funksiyalar', 'Trigonometric functions', 'Тригонометрические функции'),
    TRIG_GRAPH_KINDS,
  ],
  [
    2,
    'polyhedra',
    say('Prizma və piramida', 'Prisms and pyramids', 'Призма и пирамида'),
    POLYHEDRON_KINDS,
  ],
  [
    3,
    'trig-equations',
    say('Triqonometrik tənliklər', 'Trigonometric equations', 'Тригонометрические уравнения'),
    TRIG_EQUATION_KINDS,
  ],
  [
    3,
    'exponentials',
    say('Üstlü funksiya', 'Exponentials', 'Показательная функция'),
    EXPONENTIAL_KINDS,
  ],
  [3, 'logarithms', say('Loqarifmlər', 'Logarithms', 'Логарифмы'), LOGARITHM_KINDS],
  [4, 'complex-numbers', COMPLEX_NUMBERS, COMPLEX_KINDS],
  [
    4,
    'binomials',
    say('Birləşmələr və binom', 'Combinatorics and binomials', 'Комбинаторика и бином'),
    [...COUNTING_KINDS, binomialTerm],
  ],
  [4, 'probability', PROBABILITY, [...PROBABILITY_KINDS, repeatedTrials]],
]);

const GRADE_11 = inGrade(11, [
  [1, 'polynomials', say('Çoxhədlilər', 'Polynomials', 'Многочлены'), POLYNOMIAL_KINDS],
  [
    1,
    'space-vectors',
    say('Fəzada vektorlar', 'Vectors in space', 'Векторы в пространстве'),
    [...VECTOR_KINDS, distance, midpoint],
  ],
  [1, 'limits', say('Limit', 'Limits', 'Пределы'), LIMIT_KINDS],
  [
    1,
    'round-solids',
    say('Silindr, konus və kürə', 'Cylinder, cone and sphere', 'Цилиндр, конус и шар'),
    ROUND_SURFACE_KINDS,
  ],
  [
    1,
    'powers-and-logarithms',
    say('Qüvvət və loqarifm', 'Exponentials and logarithms', 'Степени и логарифмы'),
    [...EXPONENTIAL_KINDS, ...LOGARITHM_KINDS],
  ],
  [1, 'complex-numbers', COMPLEX_NUMBERS, COMPLEX_KINDS],
  [2, 'derivatives', say('Törəmə', 'Derivatives', 'Производная'), DERIVATIVE_KINDS],
  [
    2,
    'tangents',
    say('Toxunan və sürət', 'Tangents and velocity', 'Касательная и скорость'),
    TANGENT_KINDS,
  ],
  [
    3,
    'extrema',
    say('Funksiyanın araşdırılması', 'Maxima and minima', 'Исследование функций'),
    EXTREMUM_KINDS,
  ],
  [
    3,
    'round-volumes',
    say('Fırlanma cisimlərinin həcmi', 'Volumes of round solids', 'Объёмы тел вращения'),
    ROUND_VOLUME_KINDS,
  ],
  [
    3,
    'integrals',
    say('İbtidai funksiya və inteqral', 'Integrals', 'Первообразная и интеграл'),
    INTEGRAL_KINDS,
  ],
  [
    4,
    'integral-uses',
    say('İnteqralın tətbiqləri', 'Using integrals', 'Применение интеграла'),
    AREA_KINDS,
  ],
  [4, 'probability', PROBABILITY, [...PROBABILITY_KINDS, repeatedTrials]],
  [4, 'statistics', STATISTICS, [...STATISTICS_KINDS, expectedValue]],
]);

export const SENIOR_TOPICS: TopicPlan[] = [...GRADE_9, ...GRADE_10, ...GRADE_11];
