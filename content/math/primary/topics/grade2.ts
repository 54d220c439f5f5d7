import * as sums from '../kinds/addingAndSubtracting';
import * as stories from '../kinds/additionStories';
import * as comparing from '../kinds/comparing';
import * as counting from '../kinds/counting';
import * as data from '../kinds/dataAndChance';
import * as expressions from '../kinds/expressions';
import * as geometry from '../kinds/geometry';
import * as measures from '../kinds/measures';
import * as groups from '../kinds/multiplicationStories';
import * as products from '../kinds/multiplyingAndDividing';
import * as patterns from '../kinds/patterns';
import * as places from '../kinds/placeValue';
import * as daily from '../kinds/timeAndMoney';
import { FIRST_TABLES, TO_100, TO_50 } from '../numbers';
import { topicsOf } from './topic';

const topic = topicsOf(2);

export const GRADE_2_TOPICS = [
  topic(
    1,
    'numbers-to-100',
    ['100 dairəsində ədədlər', 'Numbers to 100', 'Числа до 100'],
    [
      places.numberInWords(TO_100),
      places.digitInPlace(TO_100),
      places.fromPlaces(TO_100),
      places.missingPlacePart(TO_100),
      counting.neighbourNumber(TO_100),
      places.evenOrOdd(TO_100),
      places.buildFromDigits(TO_100),
      places.digitRiddle,
      counting.numbersBetween(TO_100),
    ],
  ),
  topic(
    1,
    'comparing',
    ['Müqayisə və sıralama', 'Comparing and ordering', 'Сравнение и порядок'],
    [
      comparing.extremeNumber(TO_100),
      comparing.trueComparison(TO_100),
      comparing.orderNumbers(TO_100),
      comparing.numberInGap(TO_100),
      comparing.betweenFriends(TO_100),
      comparing.largestThatFits(TO_100),
      counting.queue,
    ],
  ),
  topic(
    1,
    'adding',
    ['100 dairəsində toplama', 'Adding within 100', 'Сложение в пределах 100'],
    [
      sums.add(TO_100),
      stories.gotMore(TO_100),
      sums.missingAddend(TO_100),
      sums.whichSum(TO_100),
      sums.hiddenDigit(TO_100),
      comparing.balanceSums(TO_100),
      patterns.shapeValues(TO_100),
    ],
  ),
  topic(
    1,
    'subtracting',
    ['100 dairəsində çıxma', 'Subtracting within 100', 'Вычитание в пределах 100'],
    [
      sums.subtract(TO_100),
      stories.gaveAway(TO_100),
      sums.whichDifference(TO_100),
      sums.missingInDifference(TO_100),
      sums.threeTerms(TO_100),
      sums.missingSigns(TO_100),
    ],
  ),
  topic(
    1,
    'word-problems',
    [
      'Toplama və çıxma məsələləri',
      'Adding and subtracting stories',
      'Задачи на сложение и вычитание',
    ],
    [
      stories.girlsAndBoys(TO_50),
      stories.gotMore(TO_50),
      stories.gaveAway(TO_50),
      stories.missingPart(TO_50),
      stories.howManyMore(TO_50),
      stories.moreThan(TO_50),
      stories.startUnknown(TO_50),
      stories.busStop(TO_50),
      stories.bothTogether(TO_50),
      stories.evenOut(TO_50),
      stories.ages,
    ],
  ),
  topic(
    1,
    'patterns',
    ['Qanunauyğunluqlar', 'Patterns', 'Закономерности'],
    [
      patterns.numberRow(TO_100),
      patterns.shapePattern,
      counting.frogHops(TO_100),
      patterns.numberMachine,
      patterns.changingSteps(TO_100),
    ],
  ),
  topic(
    2,
    'equations',
    ['İfadələr və tənliklər', 'Expressions and equations', 'Выражения и уравнения'],
    [
      expressions.sumEquation(TO_100),
      sums.add(TO_100),
      expressions.brackets(TO_100),
      sums.threeTerms(TO_100),
      patterns.shapeValues(TO_100),
      sums.hiddenDigit(TO_100),
    ],
  ),
  topic(
    2,
    'measuring',
    ['Uzunluq, kütlə və tutum', 'Length, mass and capacity', 'Длина, масса и вместимость'],
    [
      measures.rulerReading,
      measures.fillBarrel(TO_100),
      measures.convertMeasure,
      measures.balanceScales,
      measures.measureLeft,
      measures.largestMeasure,
    ],
  ),
  topic(
    3,
    'multiplying',
    ['Vurma', 'Multiplication', 'Умножение'],
    [
      products.repeatedSum,
      products.multiply(FIRST_TABLES),
      groups.equalGroups(FIRST_TABLES),
      products.missingFactor(FIRST_TABLES),
      groups.timesAsMany(FIRST_TABLES),
      groups.farmLegs,
      groups.freeSeats(FIRST_TABLES),
      products.splitProduct(FIRST_TABLES),
      groups.treeGaps,
    ],
  ),
  topic(
    3,
    'dividing',
    ['Bölmə', 'Division', 'Деление'],
    [
      products.divide(FIRST_TABLES),
      groups.shareEqually(FIRST_TABLES),
      groups.packInto(FIRST_TABLES),
      products.divisibleBy(FIRST_TABLES),
      products.missingInQuotient(FIRST_TABLES),
      groups.howManyTimes(FIRST_TABLES),
      groups.unitRate(FIRST_TABLES),
      products.equalProducts(FIRST_TABLES),
    ],
  ),
  topic(
    3,
    'perimeter',
    ['Fiqurlar və perimetr', 'Shapes and perimeter', 'Фигуры и периметр'],
    [
      geometry.stickShapes,
      geometry.brokenLine(TO_50),
      geometry.rectanglePerimeter(TO_50),
      geometry.equalSidedPerimeter,
      geometry.gardenFence(TO_50),
    ],
  ),
  topic(
    4,
    'time',
    ['Saat və təqvim', 'Clock and calendar', 'Часы и календарь'],
    [daily.clockHands, daily.wholeHours, daily.filmTimes, daily.dayOfWeek, measures.convertTime],
  ),
  topic(
    4,
    'money',
    ['Pul', 'Money', 'Деньги'],
    [
      daily.countCoins,
      daily.change(TO_100),
      daily.shortOfMoney(TO_100),
      daily.ticketCost(FIRST_TABLES),
    ],
  ),
  topic(
    4,
    'data',
    ['Məlumat və şans', 'Data and chance', 'Данные и шансы'],
    [data.scoreTable(TO_100), data.pictograph, data.diceRolls, data.likeliestColour],
  ),
];
