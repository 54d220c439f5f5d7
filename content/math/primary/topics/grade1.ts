import * as sums from '../kinds/addingAndSubtracting';
import * as stories from '../kinds/additionStories';
import * as comparing from '../kinds/comparing';
import * as counting from '../kinds/counting';
import * as data from '../kinds/dataAndChance';
import * as geometry from '../kinds/geometry';
import * as measures from '../kinds/measures';
import * as patterns from '../kinds/patterns';
import * as places from '../kinds/placeValue';
import * as daily from '../kinds/timeAndMoney';
import { AROUND_10, TO_10, TO_100, TO_20, TO_50 } from '../numbers';
import { topicsOf } from './topic';

// Small numbers allow only so many different questions, so term 1 asks for fewer.
const topic = topicsOf(1, (term) => (term === 1 ? 80 : 46));

export const GRADE_1_TOPICS = [
  topic(
    1,
    'counting',
    ['Sayma', 'Counting', 'Счёт'],
    [
      counting.countShapes,
      counting.neighbourNumber(AROUND_10),
      places.numberInWords(AROUND_10),
      counting.frogHops(AROUND_10),
      counting.numbersBetween(AROUND_10),
      counting.queue,
    ],
  ),
  topic(
    1,
    'comparing',
    ['Ədədlərin müqayisəsi', 'Comparing numbers', 'Сравнение чисел'],
    [
      counting.compareRows,
      comparing.extremeNumber(AROUND_10),
      comparing.trueComparison(AROUND_10),
      comparing.orderNumbers(AROUND_10),
      comparing.numberInGap(AROUND_10),
      comparing.betweenFriends(AROUND_10),
      comparing.largestThatFits(TO_10),
    ],
  ),
  topic(
    1,
    'patterns',
    ['Sıra və qanunauyğunluq', 'Order and patterns', 'Порядок и закономерности'],
    [
      counting.placeInRow,
      patterns.shapePattern,
      patterns.numberRow(AROUND_10),
      patterns.numberMachine,
      patterns.changingSteps(AROUND_10),
    ],
  ),
  topic(
    1,
    'adding-to-10',
    ['10 dairəsində toplama', 'Adding within 10', 'Сложение в пределах 10'],
    [
      sums.pictureSum,
      sums.add(TO_10),
      stories.gotMore(TO_10),
      stories.girlsAndBoys(TO_10),
      sums.missingAddend(TO_10),
      sums.whichSum(TO_10),
      stories.bothTogether(TO_10),
      patterns.shapeValues(TO_10),
      comparing.balanceSums(TO_10),
    ],
  ),
  topic(
    1,
    'subtracting-to-10',
    ['10 dairəsində çıxma', 'Subtracting within 10', 'Вычитание в пределах 10'],
    [
      sums.pictureDifference,
      sums.subtract(TO_10),
      stories.gaveAway(TO_10),
      sums.whichDifference(TO_10),
      stories.missingPart(TO_10),
      sums.missingInDifference(TO_10),
      stories.startUnknown(TO_10),
      sums.threeTerms(TO_10),
      sums.missingSigns(TO_10),
      stories.evenOut(TO_10),
    ],
  ),
  topic(
    2,
    'numbers-to-20',
    ['20 dairəsində ədədlər', 'Numbers to 20', 'Числа до 20'],
    [
      counting.neighbourNumber(TO_20),
      places.fromPlaces(TO_20),
      comparing.extremeNumber(TO_20),
      comparing.trueComparison(TO_20),
      comparing.orderNumbers(TO_20),
      counting.frogHops(TO_20),
      patterns.numberRow(TO_20),
      counting.numbersBetween(TO_20),
      comparing.largestThatFits(TO_20),
    ],
  ),
  topic(
    2,
    'shapes',
    ['Həndəsi fiqurlar', 'Shapes and lines', 'Фигуры и линии'],
    [
      geometry.countCorners,
      geometry.stickShapes,
      geometry.brokenLine(TO_20),
      patterns.shapePattern,
    ],
  ),
  topic(
    2,
    'adding-to-20',
    ['20 dairəsində toplama', 'Adding within 20', 'Сложение в пределах 20'],
    [
      sums.add(TO_20),
      stories.gotMore(TO_20),
      sums.missingAddend(TO_20),
      sums.whichSum(TO_20),
      patterns.shapeValues(TO_20),
      comparing.balanceSums(TO_20),
      stories.ages,
    ],
  ),
  topic(
    3,
    'subtracting-to-20',
    ['20 dairəsində çıxma', 'Subtracting within 20', 'Вычитание в пределах 20'],
    [
      sums.subtract(TO_20),
      stories.gaveAway(TO_20),
      sums.whichDifference(TO_20),
      sums.missingInDifference(TO_20),
      sums.threeTerms(TO_20),
      sums.missingSigns(TO_20),
    ],
  ),
  topic(
    3,
    'word-problems',
    ['Mətnli məsələlər', 'Word problems', 'Текстовые задачи'],
    [
      stories.girlsAndBoys(TO_20),
      stories.gotMore(TO_20),
      stories.missingPart(TO_20),
      stories.howManyMore(TO_20),
      stories.moreThan(TO_20),
      stories.startUnknown(TO_20),
      stories.busStop(TO_20),
      stories.bothTogether(TO_20),
      stories.evenOut(TO_20),
    ],
  ),
  topic(
    3,
    'measuring',
    ['Uzunluq, kütlə və tutum', 'Length, mass and capacity', 'Длина, масса и вместимость'],
    [
      measures.rulerReading,
      measures.fillBarrel(TO_20),
      measures.convertMeasure,
      measures.balanceScales,
      measures.measureLeft,
      measures.largestMeasure,
    ],
  ),
  topic(
    4,
    'numbers-to-100',
    ['100 dairəsində ədədlər', 'Numbers to 100', 'Числа до 100'],
    [
      places.numberInWords(TO_100),
      places.digitInPlace(TO_100),
      places.fromPlaces(TO_100),
      places.missingPlacePart(TO_100),
      comparing.orderNumbers(TO_100),
      places.buildFromDigits(TO_100),
      counting.numbersBetween(TO_100),
      patterns.numberRow(TO_50),
    ],
  ),
  topic(
    4,
    'time-and-money',
    ['Vaxt və pul', 'Time and money', 'Время и деньги'],
    [
      daily.clockHands,
      daily.wholeHours,
      daily.dayOfWeek,
      daily.countCoins,
      daily.change(TO_20),
      daily.shortOfMoney(TO_20),
    ],
  ),
  topic(
    4,
    'data',
    ['Cədvəl və piktoqram', 'Tables and picture charts', 'Таблицы и пиктограммы'],
    [data.scoreTable(TO_20), data.pictograph, data.diceRolls],
  ),
];
