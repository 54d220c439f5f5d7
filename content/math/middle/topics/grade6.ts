import * as angles from '../angles';
import * as areas from '../areas';
import * as boxes from '../boxes';
import * as chance from '../chance';
import * as coordinates from '../coordinates';
import * as decimals from '../decimals';
import * as divisibility from '../divisibility';
import * as equations from '../equations';
import * as everyday from '../everyday';
import * as fractions from '../fractions';
import * as integers from '../integers';
import * as naturals from '../naturals';
import * as percents from '../percents';
import * as powers from '../powers';
import * as ratios from '../ratios';
import * as statistics from '../statistics';
import * as triangles from '../triangles';
import * as unknowns from '../unknowns';
import { topicOf } from './topicOf';

const topic = topicOf(6);

export const GRADE_6 = [
  topic(
    1,
    'divisibility',
    ['Bölünmə əlamətləri və sadə ədədlər', 'Divisibility and primes', 'Делимость и простые числа'],
    [
      divisibility.divisible,
      divisibility.missingDigit,
      divisibility.primeNumber,
      divisibility.countDivisors,
      naturals.remainder,
      everyday.weekday,
    ],
  ),
  topic(
    1,
    'gcd-and-lcm',
    ['ƏBOB və ƏKOB', 'Common divisors and multiples', 'НОД и НОК'],
    [
      divisibility.greatestDivisor,
      divisibility.leastMultiple,
      divisibility.novruzTrays,
      divisibility.busesMeet,
    ],
  ),
  topic(
    1,
    'fractions',
    ['Kəsrlər üzərində əməllər', 'Calculating with fractions', 'Действия с дробями'],
    [
      fractions.addFractions,
      fractions.multiplyFractions,
      fractions.fractionOfBook,
      fractions.fractionEquation,
      fractions.juiceGlasses,
      everyday.hike,
      everyday.partOfPart,
      fractions.twoPipes,
    ],
  ),
  topic(
    1,
    'decimals',
    [
      'Onluq kəsrlər üzərində əməllər',
      'Calculating with decimals',
      'Действия с десятичными дробями',
    ],
    [
      decimals.addDecimals,
      decimals.multiplyDecimals,
      decimals.fractionToDecimal,
      decimals.marketPrice,
    ],
  ),
  topic(
    1,
    'ratio',
    ['Nisbət və tənasüb', 'Ratio and proportion', 'Отношения и пропорции'],
    [
      ratios.simplifyRatio,
      ratios.shareInRatio,
      ratios.proportion,
      ratios.recipe,
      ratios.workersAndDays,
      ratios.mapScale,
    ],
  ),
  topic(
    2,
    'percentages',
    ['Faiz məsələləri', 'Percentage problems', 'Задачи на проценты'],
    [percents.percentOf, percents.discount, percents.whatPercent, percents.saltSolution],
  ),
  topic(
    2,
    'integers',
    [
      'Tam ədədlərin toplanması və çıxılması',
      'Adding and subtracting integers',
      'Сложение и вычитание целых чисел',
    ],
    [integers.addIntegers, integers.temperature, integers.integersBetween, integers.absoluteValue],
  ),
  topic(
    2,
    'signed-numbers',
    [
      'Mənfi ədədlərlə hesablamalar',
      'Calculating with negative numbers',
      'Вычисления с отрицательными числами',
    ],
    [integers.multiplyIntegers, integers.signedFractions, powers.powerValue],
  ),
  topic(
    3,
    'coordinates',
    ['Koordinat müstəvisi', 'The coordinate plane', 'Координатная плоскость'],
    [coordinates.quadrant, coordinates.movePoint, coordinates.gridRectangle],
  ),
  topic(
    3,
    'equations',
    ['İfadələr və tənliklər', 'Expressions and equations', 'Выражения и уравнения'],
    [equations.likeTerms, equations.linearEquation, unknowns.twoShelves, equations.ages],
  ),
  topic(
    3,
    'angles-and-triangles',
    ['Bucaqlar və üçbucaqlar', 'Angles and triangles', 'Углы и треугольники'],
    [angles.adjacentAngles, triangles.triangleAngles, areas.triangleArea],
  ),
  topic(
    4,
    'circle-and-volume',
    ['Çevrə, dairə və həcm', 'Circles and volume', 'Окружность, круг и объём'],
    [areas.circumference, areas.circleArea, boxes.cuboid, boxes.aquarium],
  ),
  topic(
    4,
    'data-and-chance',
    ['Statistika və ehtimal', 'Data and probability', 'Статистика и вероятность'],
    [
      statistics.mean,
      statistics.median,
      chance.marbles,
      chance.countChoices,
      chance.twoClubs,
      statistics.pieChart,
    ],
  ),
];
