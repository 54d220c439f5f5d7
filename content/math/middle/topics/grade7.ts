import * as angles from '../angles';
import * as areas from '../areas';
import * as boxes from '../boxes';
import * as chance from '../chance';
import * as coordinates from '../coordinates';
import * as equations from '../equations';
import * as integers from '../integers';
import * as journeys from '../journeys';
import * as percents from '../percents';
import * as polynomials from '../polynomials';
import * as powers from '../powers';
import * as ratios from '../ratios';
import * as statistics from '../statistics';
import * as triangles from '../triangles';
import { topicOf } from './topicOf';

const topic = topicOf(7);

export const GRADE_7 = [
  topic(
    1,
    'rational-numbers',
    ['Rasional ədədlər', 'Rational numbers', 'Рациональные числа'],
    [
      integers.signedFractions,
      integers.recurringDecimal,
      integers.absoluteValue,
      integers.multiplyIntegers,
      integers.integersBetween,
    ],
  ),
  topic(
    1,
    'powers',
    ['Natural üstlü qüvvət', 'Powers', 'Степень с натуральным показателем'],
    [powers.powerValue, powers.powerLaws, powers.monomials, powers.lastDigit],
  ),
  topic(
    1,
    'lines-and-angles',
    ['Düz xətlər və bucaqlar', 'Lines and angles', 'Прямые и углы'],
    [angles.segmentParts, angles.angleParts, angles.adjacentAngles, triangles.parallelLines],
  ),
  topic(
    1,
    'percentages',
    ['Faiz və tənasüb', 'Percentages and proportion', 'Проценты и пропорции'],
    [
      ratios.bankDeposit,
      percents.twoPriceChanges,
      percents.saltSolution,
      ratios.proportion,
      ratios.workersAndDays,
    ],
  ),
  topic(
    1,
    'statistics',
    ['Statistika', 'Statistics', 'Статистика'],
    [
      statistics.mean,
      statistics.median,
      statistics.dataRange,
      statistics.neededScore,
      statistics.pieChart,
    ],
  ),
  topic(
    2,
    'polynomials',
    ['Çoxhədlilər', 'Polynomials', 'Многочлены'],
    [polynomials.addPolynomials, polynomials.multiplyPolynomials, polynomials.commonFactor],
  ),
  topic(
    2,
    'triangles',
    ['Üçbucaqlar', 'Triangles', 'Треугольники'],
    [triangles.triangleAngles, triangles.isosceles, triangles.thirdSide],
  ),
  topic(
    2,
    'linear-equations',
    ['Xətti tənliklər', 'Linear equations', 'Линейные уравнения'],
    [equations.linearEquation, equations.likeTerms, equations.ages, journeys.riverBoat],
  ),
  topic(
    3,
    'special-products',
    ['Müxtəsər vurma düsturları', 'Special products', 'Формулы сокращённого умножения'],
    [
      polynomials.squareBinomial,
      polynomials.differenceOfSquares,
      polynomials.quickSquares,
      polynomials.sumAndProduct,
    ],
  ),
  topic(
    3,
    'linear-function',
    ['Xətti funksiya', 'Linear functions', 'Линейная функция'],
    [
      coordinates.functionValue,
      coordinates.pointOnLine,
      coordinates.lineThroughPoints,
      coordinates.taxiFare,
    ],
  ),
  topic(
    4,
    'systems',
    ['Tənliklər sistemi', 'Systems of equations', 'Системы уравнений'],
    [equations.linearSystem, equations.museumTickets, equations.hensAndSheep],
  ),
  topic(
    4,
    'area-and-volume',
    ['Sahə və həcm', 'Area and volume', 'Площадь и объём'],
    [areas.triangleArea, areas.circleArea, boxes.cuboid, coordinates.gridRectangle],
  ),
  topic(
    4,
    'probability',
    ['Ehtimal', 'Probability', 'Вероятность'],
    [chance.marbles, chance.numberCards, chance.twoDice, chance.countChoices],
  ),
];
