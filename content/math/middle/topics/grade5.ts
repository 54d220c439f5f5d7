import * as angles from '../angles';
import * as boxes from '../boxes';
import * as decimals from '../decimals';
import * as everyday from '../everyday';
import * as fractions from '../fractions';
import * as journeys from '../journeys';
import * as measures from '../measures';
import * as naturals from '../naturals';
import * as percents from '../percents';
import * as statistics from '../statistics';
import * as unknowns from '../unknowns';
import { topicOf } from './topicOf';

const topic = topicOf(5);

export const GRADE_5 = [
  topic(
    1,
    'natural-numbers',
    ['Natural ədədlər', 'Natural numbers', 'Натуральные числа'],
    [
      naturals.digitValue,
      naturals.numberLine,
      naturals.roundNatural,
      naturals.expandedForm,
      naturals.digitCards,
      naturals.pageNumbers,
    ],
  ),
  topic(
    1,
    'operations',
    ['Ədədlər üzərində əməllər', 'Calculating with whole numbers', 'Действия с числами'],
    [
      naturals.orderOfOperations,
      naturals.remainder,
      naturals.cleverCalculation,
      naturals.squaresAndCubes,
      naturals.schoolTrip,
    ],
  ),
  topic(
    1,
    'expressions-and-equations',
    ['İfadələr və tənliklər', 'Expressions and equations', 'Выражения и уравнения'],
    [
      unknowns.substitute,
      unknowns.naturalEquation,
      unknowns.thinkOfNumber,
      unknowns.writeExpression,
      unknowns.twoShelves,
    ],
  ),
  topic(
    1,
    'speed-and-price',
    [
      'Hərəkət və alış-veriş məsələləri',
      'Speed and price problems',
      'Задачи на движение и покупки',
    ],
    [
      journeys.shoppingChange,
      journeys.steadySpeed,
      journeys.twoCyclists,
      journeys.riverBoat,
      everyday.savings,
      everyday.twoReceipts,
      everyday.trainAndBridge,
    ],
  ),
  topic(
    1,
    'units-and-time',
    ['Ölçü vahidləri və vaxt', 'Units and time', 'Единицы измерения и время'],
    [
      measures.convertUnits,
      measures.timetable,
      measures.ribbon,
      everyday.weekday,
      measures.treesInRow,
    ],
  ),
  topic(
    2,
    'fractions',
    ['Adi kəsrlər', 'Fractions', 'Обыкновенные дроби'],
    [
      fractions.equivalentFraction,
      fractions.simplifyFraction,
      fractions.compareFractions,
      fractions.mixedNumber,
      everyday.fractionOfUnit,
      fractions.fractionOfBook,
    ],
  ),
  topic(
    2,
    'adding-fractions',
    [
      'Kəsrlərin toplanması və çıxılması',
      'Adding and subtracting fractions',
      'Сложение и вычитание дробей',
    ],
    [fractions.addFractions, fractions.gardenLeft, everyday.hike, fractions.fractionEquation],
  ),
  topic(
    2,
    'multiplying-fractions',
    [
      'Kəsrlərin vurulması və bölünməsi',
      'Multiplying and dividing fractions',
      'Умножение и деление дробей',
    ],
    [fractions.multiplyFractions, fractions.juiceGlasses, everyday.partOfPart, fractions.twoPipes],
  ),
  topic(
    3,
    'decimals',
    ['Onluq kəsrlər', 'Decimals', 'Десятичные дроби'],
    [
      decimals.addDecimals,
      decimals.multiplyDecimals,
      decimals.compareDecimals,
      decimals.fractionToDecimal,
      decimals.marketPrice,
    ],
  ),
  topic(
    3,
    'percentages',
    ['Faiz', 'Percentages', 'Проценты'],
    [percents.percentOf, percents.discount, percents.whatPercent],
  ),
  topic(
    3,
    'angles',
    ['Bucaqlar', 'Angles', 'Углы'],
    [angles.angleParts, angles.adjacentAngles, angles.clockHands],
  ),
  topic(
    4,
    'area-and-volume',
    ['Sahə və həcm', 'Area and volume', 'Площадь и объём'],
    [boxes.rectangle, boxes.floorTiles, boxes.cuboid, boxes.aquarium],
  ),
  topic(
    4,
    'data',
    ['Ədədi orta və diaqramlar', 'Averages and charts', 'Среднее и диаграммы'],
    [statistics.mean, statistics.neededScore, statistics.pieChart, statistics.dataRange],
  ),
];
