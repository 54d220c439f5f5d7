import * as sums from '../kinds/addingAndSubtracting';
import * as stories from '../kinds/additionStories';
import * as comparing from '../kinds/comparing';
import * as counting from '../kinds/counting';
import * as data from '../kinds/dataAndChance';
import * as expressions from '../kinds/expressions';
import * as fractions from '../kinds/fractions';
import * as geometry from '../kinds/geometry';
import * as measures from '../kinds/measures';
import * as groups from '../kinds/multiplicationStories';
import * as products from '../kinds/multiplyingAndDividing';
import * as patterns from '../kinds/patterns';
import * as places from '../kinds/placeValue';
import * as daily from '../kinds/timeAndMoney';
import { ALL_TABLES, TENS_BY_ONES, TO_1000, TO_50, TO_500 } from '../numbers';
import { topicsOf } from './topic';

const topic = topicsOf(3);

export const GRADE_3_TOPICS = [
  topic(
    1,
    'numbers-to-1000',
    ['1000 dairəsində ədədlər', 'Numbers to 1000', 'Числа до 1000'],
    [
      places.numberInWords(TO_1000),
      places.digitInPlace(TO_1000),
      places.fromPlaces(TO_1000),
      places.missingPlacePart(TO_1000),
      counting.neighbourNumber(TO_1000),
      places.buildFromDigits(TO_1000),
      places.digitRiddle,
    ],
  ),
  topic(
    1,
    'comparing',
    ['Müqayisə və yuvarlaqlaşdırma', 'Comparing and rounding', 'Сравнение и округление'],
    [
      comparing.extremeNumber(TO_1000),
      comparing.trueComparison(TO_1000),
      comparing.orderNumbers(TO_1000),
      comparing.numberInGap(TO_1000),
      places.roundNumber(TO_1000),
      places.evenOrOdd(TO_1000),
      counting.numbersBetween(TO_1000),
      comparing.largestThatFits(TO_1000),
    ],
  ),
  topic(
    1,
    'adding-subtracting',
    [
      '1000 dairəsində toplama və çıxma',
      'Adding and subtracting within 1000',
      'Сложение и вычитание в пределах 1000',
    ],
    [
      sums.add(TO_1000),
      sums.subtract(TO_1000),
      sums.missingAddend(TO_1000),
      sums.missingInDifference(TO_1000),
      expressions.brackets(TO_1000),
      sums.threeTerms(TO_1000),
      sums.hiddenDigit(TO_1000),
      comparing.balanceSums(TO_1000),
      sums.changedDifference(TO_1000),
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
      stories.gotMore(TO_500),
      stories.gaveAway(TO_500),
      stories.girlsAndBoys(TO_500),
      stories.missingPart(TO_500),
      stories.howManyMore(TO_500),
      stories.moreThan(TO_500),
      stories.busStop(TO_500),
      stories.bothTogether(TO_500),
      stories.threeDays(TO_500),
      stories.evenOut(TO_500),
    ],
  ),
  topic(
    1,
    'times-tables',
    ['Vurma cədvəli', 'Times tables', 'Таблица умножения'],
    [
      products.repeatedSum,
      products.multiply(ALL_TABLES),
      groups.equalGroups(ALL_TABLES),
      products.missingFactor(ALL_TABLES),
      groups.timesAsMany(ALL_TABLES),
      groups.farmLegs,
      groups.freeSeats(ALL_TABLES),
      products.splitProduct(ALL_TABLES),
      products.equalProducts(ALL_TABLES),
      groups.treeGaps,
    ],
  ),
  topic(
    1,
    'table-division',
    ['Cədvəl üzrə bölmə', 'Division facts', 'Табличное деление'],
    [
      products.divide(ALL_TABLES),
      groups.shareEqually(ALL_TABLES),
      groups.packInto(ALL_TABLES),
      products.divisibleBy(ALL_TABLES),
      products.missingInQuotient(ALL_TABLES),
      groups.howManyTimes(ALL_TABLES),
      groups.unitRate(ALL_TABLES),
      groups.sumAndRatio(ALL_TABLES),
    ],
  ),
  topic(
    2,
    'expressions',
    [
      'Əməllər sırası və tənliklər',
      'Order of operations and equations',
      'Порядок действий и уравнения',
    ],
    [
      expressions.operationOrder(ALL_TABLES),
      expressions.letterValue(ALL_TABLES),
      expressions.productEquation(ALL_TABLES),
      expressions.wordsToValue(ALL_TABLES),
      expressions.placeBrackets(ALL_TABLES),
      expressions.thoughtNumber(ALL_TABLES),
      expressions.sumEquation(TO_500),
    ],
  ),
  topic(
    2,
    'remainders',
    ['Qalıqlı bölmə', 'Division with a remainder', 'Деление с остатком'],
    [
      products.remainder(ALL_TABLES),
      products.dividendFromRemainder(ALL_TABLES),
      groups.boatsNeeded(ALL_TABLES),
      products.divisibleBy(ALL_TABLES),
    ],
  ),
  topic(
    2,
    'patterns',
    ['Qanunauyğunluqlar', 'Patterns', 'Закономерности'],
    [
      patterns.numberRow(TO_500),
      patterns.numberMachine,
      patterns.changingSteps(TO_500),
      patterns.farTerm,
    ],
  ),
  topic(
    3,
    'larger-products',
    [
      'Cədvəldənkənar vurma və bölmə',
      'Multiplying and dividing larger numbers',
      'Внетабличное умножение и деление',
    ],
    [
      products.multiply(TENS_BY_ONES),
      products.divide(TENS_BY_ONES),
      products.roundFactors,
      groups.equalGroups(TENS_BY_ONES),
      groups.packInto(TENS_BY_ONES),
      products.missingFactor(TENS_BY_ONES),
      groups.unitRate(TENS_BY_ONES),
      products.splitProduct(TENS_BY_ONES),
      groups.sumAndRatio(TENS_BY_ONES),
    ],
  ),
  topic(
    3,
    'fractions',
    ['Hissələr və kəsrlər', 'Fractions', 'Доли и дроби'],
    [
      fractions.shadedPart,
      fractions.fractionOfNumber,
      fractions.compareFractions,
      fractions.cakeLeft,
      fractions.wholeFromPart,
      fractions.routeLeft,
    ],
  ),
  topic(
    3,
    'perimeter-area',
    ['Perimetr və sahə', 'Perimeter and area', 'Периметр и площадь'],
    [
      geometry.rectanglePerimeter(TO_50),
      geometry.equalSidedPerimeter,
      geometry.rectangleArea(TO_50),
      geometry.widthFromPerimeter(TO_50),
      geometry.gardenFence(TO_50),
      geometry.areaFromPerimeter(TO_50),
    ],
  ),
  topic(
    4,
    'measuring',
    ['Ölçü vahidləri', 'Units of measure', 'Единицы измерения'],
    [
      measures.convertMeasure,
      measures.fillBarrel(TO_500),
      measures.largestMeasure,
      measures.measureLeft,
      measures.balanceScales,
      measures.halfFullJar(TO_1000),
    ],
  ),
  topic(
    4,
    'time-and-money',
    ['Vaxt və pul', 'Time and money', 'Время и деньги'],
    [
      daily.clockHands,
      daily.filmTimes,
      measures.convertTime,
      daily.dayOfWeek,
      daily.change(TO_500),
      daily.ticketCost(TENS_BY_ONES),
    ],
  ),
  topic(
    4,
    'data',
    ['Məlumat və şans', 'Data and chance', 'Данные и шансы'],
    [
      data.scoreTable(TO_500),
      data.pictograph,
      data.likeliestColour,
      data.sureDraw,
      data.lunchChoices,
    ],
  ),
];
