import * as sums from '../kinds/addingAndSubtracting';
import * as stories from '../kinds/additionStories';
import * as angles from '../kinds/angles';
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
import {
  BY_TENS,
  HUNDREDS_BY_ONES,
  TENS_BY_ONES,
  TO_100,
  TO_1000,
  TO_100_000,
  TO_10_000,
  TO_500,
  TO_MILLION,
} from '../numbers';
import { topicsOf } from './topic';

const topic = topicsOf(4);

export const GRADE_4_TOPICS = [
  topic(
    1,
    'large-numbers',
    ['Çoxrəqəmli ədədlər', 'Large numbers', 'Многозначные числа'],
    [
      places.numberInWords(TO_MILLION),
      places.digitInPlace(TO_MILLION),
      places.fromPlaces(TO_MILLION),
      places.missingPlacePart(TO_MILLION),
      counting.neighbourNumber(TO_MILLION),
      places.buildFromDigits(TO_MILLION),
    ],
  ),
  topic(
    1,
    'comparing',
    ['Müqayisə və yuvarlaqlaşdırma', 'Comparing and rounding', 'Сравнение и округление'],
    [
      comparing.extremeNumber(TO_100_000),
      comparing.trueComparison(TO_100_000),
      comparing.orderNumbers(TO_100_000),
      comparing.numberInGap(TO_100_000),
      places.roundNumber(TO_100_000),
      comparing.largestThatFits(TO_10_000),
    ],
  ),
  topic(
    1,
    'adding-subtracting',
    [
      'Çoxrəqəmli ədədlərin toplanması və çıxılması',
      'Adding and subtracting large numbers',
      'Сложение и вычитание многозначных чисел',
    ],
    [
      sums.add(TO_100_000),
      sums.subtract(TO_100_000),
      sums.missingAddend(TO_100_000),
      sums.hiddenDigit(TO_100_000),
      sums.missingInDifference(TO_10_000),
      expressions.brackets(TO_10_000),
      sums.threeTerms(TO_10_000),
      sums.changedDifference(TO_1000),
    ],
  ),
  topic(
    1,
    'multiplying',
    ['Birrəqəmli ədədə vurma', 'Multiplying by one digit', 'Умножение на однозначное число'],
    [
      products.multiply(HUNDREDS_BY_ONES),
      products.roundFactors,
      groups.equalGroups(HUNDREDS_BY_ONES),
      products.missingFactor(HUNDREDS_BY_ONES),
      products.splitProduct(HUNDREDS_BY_ONES),
      products.equalProducts(HUNDREDS_BY_ONES),
      groups.timesAsMany(TENS_BY_ONES),
      groups.freeSeats(TENS_BY_ONES),
      groups.treeGaps,
    ],
  ),
  topic(
    1,
    'word-problems',
    ['Mətnli məsələlər', 'Word problems', 'Текстовые задачи'],
    [
      stories.gotMore(TO_10_000),
      stories.gaveAway(TO_10_000),
      stories.girlsAndBoys(TO_10_000),
      stories.missingPart(TO_10_000),
      stories.threeDays(TO_10_000),
      stories.busStop(TO_500),
      stories.bothTogether(TO_500),
      groups.shareEqually(TENS_BY_ONES),
      groups.howManyTimes(TENS_BY_ONES),
      groups.unitRate(TENS_BY_ONES),
      groups.sumAndRatio(TENS_BY_ONES),
      daily.ticketCost(TENS_BY_ONES),
      groups.farmLegs,
    ],
  ),
  topic(
    1,
    'patterns',
    ['Qanunauyğunluqlar', 'Patterns', 'Закономерности'],
    [
      patterns.numberRow(TO_10_000),
      patterns.numberMachine,
      patterns.farTerm,
      patterns.changingSteps(TO_500),
      patterns.shapeValues(TO_500),
    ],
  ),
  topic(
    2,
    'dividing',
    ['Birrəqəmli ədədə bölmə', 'Dividing by one digit', 'Деление на однозначное число'],
    [
      products.divide(HUNDREDS_BY_ONES),
      groups.shareEqually(HUNDREDS_BY_ONES),
      products.remainder(HUNDREDS_BY_ONES),
      products.missingInQuotient(HUNDREDS_BY_ONES),
      products.dividendFromRemainder(HUNDREDS_BY_ONES),
      products.divisibleBy(TENS_BY_ONES),
      groups.boatsNeeded(TENS_BY_ONES),
    ],
  ),
  topic(
    2,
    'expressions',
    ['İfadələr və tənliklər', 'Expressions and equations', 'Выражения и уравнения'],
    [
      expressions.operationOrder(TENS_BY_ONES),
      expressions.letterValue(TENS_BY_ONES),
      expressions.productEquation(TENS_BY_ONES),
      expressions.wordsToValue(TENS_BY_ONES),
      expressions.placeBrackets(TENS_BY_ONES),
      expressions.thoughtNumber(TENS_BY_ONES),
      expressions.sumEquation(TO_10_000),
    ],
  ),
  topic(
    2,
    'fractions',
    ['Kəsrlər', 'Fractions', 'Дроби'],
    [
      fractions.shadedPart,
      fractions.likeFractions,
      fractions.fractionOfNumber,
      fractions.compareFractions,
      fractions.equalFractions,
      fractions.cakeLeft,
      fractions.wholeFromPart,
      fractions.routeLeft,
    ],
  ),
  topic(
    3,
    'two-digit-factors',
    [
      'İkirəqəmli ədədə vurma və bölmə',
      'Multiplying and dividing by two digits',
      'Умножение и деление на двузначное число',
    ],
    [
      products.multiply(BY_TENS),
      products.divide(BY_TENS),
      groups.equalGroups(BY_TENS),
      groups.packInto(BY_TENS),
      products.missingInQuotient(BY_TENS),
      products.splitProduct(BY_TENS),
      groups.freeSeats(BY_TENS),
    ],
  ),
  topic(
    3,
    'measuring',
    ['Ölçü vahidləri və vaxt', 'Measures and time', 'Величины и время'],
    [
      measures.convertMeasure,
      measures.convertTime,
      measures.largestMeasure,
      measures.measureLeft,
      daily.filmTimes,
      measures.halfFullJar(TO_1000),
    ],
  ),
  topic(
    3,
    'perimeter-area',
    ['Perimetr və sahə', 'Perimeter and area', 'Периметр и площадь'],
    [
      geometry.rectanglePerimeter(TO_100),
      geometry.rectangleArea(TO_100),
      geometry.equalSidedPerimeter,
      geometry.widthFromPerimeter(TO_100),
      geometry.gardenFence(TO_100),
      geometry.bareFloor,
      geometry.areaFromPerimeter(TO_100),
    ],
  ),
  topic(
    3,
    'angles-solids',
    ['Bucaqlar və fəza fiqurları', 'Angles and solids', 'Углы и объёмные фигуры'],
    [angles.angleType, angles.splitAngle, geometry.cubeBlock],
  ),
  topic(
    4,
    'decimals',
    ['Onluq kəsrlər', 'Decimals', 'Десятичные дроби'],
    [fractions.decimalFromFraction, fractions.decimalSum, fractions.decimalBetween],
  ),
  topic(
    4,
    'motion',
    ['Hərəkətə aid məsələlər', 'Speed, time and distance', 'Задачи на движение'],
    [measures.steadyJourney, measures.twoLegJourney, measures.twoRiders, measures.returnTrip],
  ),
  topic(
    4,
    'data',
    ['Məlumat və ehtimal', 'Data and chance', 'Данные и вероятность'],
    [
      data.scoreTable(TO_1000),
      data.pictograph,
      data.averageScore,
      data.likeliestColour,
      data.sureDraw,
      data.lunchChoices,
    ],
  ),
];
