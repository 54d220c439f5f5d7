import type { Grade, Localized, Term } from '../../../contract/curriculum';
import { say, type QuestionKind, type TopicPlan } from '../../kit';
import { DERIVATIVE_KINDS, EXTREMUM_KINDS, TANGENT_KINDS } from './kinds/derivatives';
import { AREA_KINDS, INTEGRAL_KINDS } from './kinds/integrals';
import { LIMIT_KINDS } from './kinds/limits';
import { POLYNOMIAL_KINDS } from './kinds/polynomials';
import { ROUND_SURFACE_KINDS, ROUND_VOLUME_KINDS } from './kinds/roundSolids';
import { distance, midpoint, VECTOR_KINDS } from './kinds/vectors';

type Entry = readonly [term: Term, key: string, name: Localized, kinds: readonly QuestionKind[]];

const inGrade = (grade: Grade, entries: readonly Entry[]): TopicPlan[] =>
  entries.map(([term, key, name, kinds]) => ({ grade, term, key, name, kinds }));

export const SENIOR_TOPICS: TopicPlan[] = inGrade(11, [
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
    4,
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
]);
