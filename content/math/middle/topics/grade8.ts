import * as areas from '../areas';
import * as chance from '../chance';
import * as equations from '../equations';
import * as polygons from '../polygons';
import * as polynomials from '../polynomials';
import * as powers from '../powers';
import * as quadratics from '../quadratics';
import * as rightTriangles from '../rightTriangles';
import * as roots from '../roots';
import * as statistics from '../statistics';
import { topicOf } from './topicOf';

const topic = topicOf(8);

export const GRADE_8 = [
  topic(
    1,
    'square-roots',
    ['Kvadrat kök', 'Square roots', 'Квадратный корень'],
    [
      roots.rootValue,
      roots.estimateRoot,
      roots.rootEquation,
      roots.compareRoots,
      roots.squareGarden,
    ],
  ),
  topic(
    1,
    'surds',
    ['Köklü ifadələr', 'Expressions with roots', 'Выражения с корнями'],
    [roots.simplifyRoot, roots.addRoots, roots.multiplyRoots, roots.rationalise],
  ),
  topic(
    1,
    'integer-powers',
    ['Tam üstlü qüvvət', 'Integer powers', 'Степень с целым показателем'],
    [powers.negativePower, powers.powerLaws, powers.standardForm],
  ),
  topic(
    1,
    'pythagoras',
    ['Pifaqor teoremi', 'Pythagoras’ theorem', 'Теорема Пифагора'],
    [
      rightTriangles.pythagoras,
      rightTriangles.rootHypotenuse,
      rightTriangles.pythagorasOutdoors,
      rightTriangles.distanceBetweenPoints,
    ],
  ),
  topic(
    1,
    'quadrilaterals',
    [
      'Dördbucaqlılar və çoxbucaqlılar',
      'Quadrilaterals and polygons',
      'Четырёхугольники и многоугольники',
    ],
    [polygons.polygonAngles, polygons.parallelogram, polygons.midline, polygons.diagonalAngles],
  ),
  topic(
    2,
    'quadratic-equations',
    ['Kvadrat tənliklər', 'Quadratic equations', 'Квадратные уравнения'],
    [quadratics.incompleteQuadratic, quadratics.solveQuadratic, quadratics.discriminant],
  ),
  topic(
    2,
    'vieta',
    ['Viyet teoremi və məsələlər', 'Vieta’s formulas and problems', 'Теорема Виета и задачи'],
    [quadratics.vieta, quadratics.otherRoot, quadratics.quadraticStory],
  ),
  topic(
    2,
    'areas',
    ['Fiqurların sahəsi', 'Areas of shapes', 'Площади фигур'],
    [areas.triangleArea, areas.trapezoidArea, areas.rhombusArea],
  ),
  topic(
    3,
    'rational-expressions',
    [
      'Rasional ifadələr və tənliklər',
      'Rational expressions and equations',
      'Рациональные выражения и уравнения',
    ],
    [
      polynomials.reduceAlgebraic,
      polynomials.excludedValue,
      polynomials.addAlgebraic,
      quadratics.rationalEquation,
      quadratics.lateTrain,
    ],
  ),
  topic(
    3,
    'similarity',
    ['Oxşar üçbucaqlar', 'Similar triangles', 'Подобные треугольники'],
    [polygons.similarSides, polygons.shadow, polygons.similarAreas],
  ),
  topic(
    4,
    'inequalities',
    ['Bərabərsizliklər', 'Inequalities', 'Неравенства'],
    [equations.linearInequality, equations.integerSolutions, equations.liftLoad],
  ),
  topic(
    4,
    'data-and-chance',
    ['Statistika və ehtimal', 'Data and probability', 'Статистика и вероятность'],
    [
      chance.marbles,
      chance.numberCards,
      chance.twoDice,
      statistics.median,
      statistics.neededScore,
      chance.countChoices,
    ],
  ),
];
