import { GRADES, TERMS } from '../../contract/curriculum';
import type { DrawnKind, TopicPlan } from '../kit';
import { nth, phrase } from './drafting';
import * as balances from './kinds/balances';
import * as deductions from './kinds/deductions';
import * as directions from './kinds/directions';
import * as families from './kinds/families';
import * as gaps from './kinds/gaps';
import * as liars from './kinds/liars';
import * as operations from './kinds/operations';
import * as patterns from './kinds/patterns';
import * as queues from './kinds/queues';
import * as sequences from './kinds/sequences';
import * as sets from './kinds/sets';
import * as statements from './kinds/statements';
import * as strategies from './kinds/strategies';
import * as time from './kinds/time';

type Taught = [kind: DrawnKind, fromGrade: number, toGrade: number];

/** A theme runs through several grades, and its kinds come and go as pupils grow. */
const theme = (key: string, name: string, ...taught: Taught[]) => ({
  key,
  name: phrase(name),
  taught,
});

const SHAPES = theme(
  'patterns',
  'Naxışlar/Patterns/Узоры',
  [patterns.shapeNext, 1, 2],
  [patterns.shapeGap, 1, 3],
  [patterns.arrowTurns, 1, 2],
  [patterns.shapeAnalogy, 2, 4],
  [patterns.shapeFar, 3, 4],
  [patterns.shapeCount, 3, 4],
);
const SEQUENCES = theme(
  'sequences',
  'Ədədi ardıcıllıqlar/Number sequences/Числовые ряды',
  [sequences.stepNext, 1, 3],
  [sequences.zigzagSteps, 1, 4],
  [sequences.ruleBreaker, 1, 3],
  [sequences.growingSteps, 3, 8],
  [sequences.twoSequences, 4, 9],
  [sequences.sumOfTwo, 4, 9],
  [sequences.multiplyAdd, 5, 11],
  [sequences.staircaseTerm, 7, 11],
  [sequences.hiddenCycle, 8, 11],
);
const QUEUES = theme(
  'order',
  'Sıra və müqayisə/Order and comparison/Порядок и сравнение',
  [queues.queueLength, 1, 3],
  [queues.queueBetween, 1, 3],
  [queues.queueFromBack, 1, 4],
  [queues.queueBothEnds, 2, 4],
  [queues.tallestChild, 2, 3],
  [queues.overtaking, 3, 4],
  [queues.heightPlace, 3, 5],
  [queues.moreAndFewer, 2, 4],
  [queues.roundTable, 4, 7],
  [queues.lineUp, 5, 11],
  [queues.possibleQueues, 7, 11],
);
const DEDUCTIONS = theme(
  'deductions',
  'İpucları ilə tapmaq/Reasoning from clues/Выводы по подсказкам',
  [deductions.secretNumber, 2, 3],
  [deductions.whoHasPet, 3, 7],
  [deductions.whichPet, 3, 6],
  [deductions.digitClues, 3, 7],
  [deductions.codeLock, 6, 11],
  [deductions.halfRightForecasts, 7, 11],
);
const TIME = theme(
  'calendar',
  'Təqvim və saat/Calendars and clocks/Календарь и часы',
  [time.yesterdayTomorrow, 1, 3],
  [time.weekdayShift, 1, 6],
  [time.campDays, 2, 3],
  [time.monthShift, 2, 4],
  [time.dateWeekday, 4, 8],
  [time.mirrorClock, 5, 8],
  [time.clockStrikes, 5, 7],
  [time.driftingClock, 6, 9],
  [time.handsAngle, 7, 9],
);
const FAMILIES = theme(
  'families',
  'Qohumlar və yaşlar/Relatives and ages/Родственники и возраст',
  [families.familySize, 1, 2],
  [families.ageGap, 1, 4],
  [families.agesTogether, 1, 7],
  [families.whoIsRelative, 2, 4],
  [families.timesOlder, 6, 7],
);
const DIRECTIONS = theme(
  'directions',
  'İstiqamətlər/Directions/Направления',
  [directions.facingAfter, 1, 4],
  [directions.liftRide, 1, 2],
  [directions.facingBefore, 2, 4],
  [directions.wayHome, 2, 4],
);
const BALANCES = theme(
  'balances',
  'Tərəzi tapmacaları/Balance puzzles/Задачи с весами',
  [balances.shapeSums, 1, 4],
  [balances.balanceRemove, 1, 4],
  [balances.balanceChain, 2, 5],
  [balances.mirroredSums, 4, 6],
);
const GAPS = theme(
  'gaps',
  'Kəsiklər və aralıqlar/Cuts and gaps/Разрезы и промежутки',
  [gaps.ribbonCuts, 2, 3],
  [gaps.flowersBetween, 2, 3],
  [gaps.lampPosts, 3, 5],
  [gaps.stairFlights, 3, 6],
  [gaps.fencePosts, 4, 6],
  [gaps.tornPaper, 5, 7],
  [gaps.paintedBlock, 6, 7],
);
const RULES = theme(
  'rules',
  'Analogiyalar və qaydalar/Analogies and rules/Аналогии и правила',
  [operations.numberAnalogy, 1, 7],
  [operations.thinkBackwards, 1, 5],
  [operations.missingSigns, 1, 3],
  [operations.inventedOperation, 5, 9],
  [operations.operationUnknown, 6, 9],
);
const CIPHERS = theme(
  'cryptarithms',
  'Ədədi rebuslar/Cryptarithms/Числовые ребусы',
  [operations.hiddenDigit, 4, 9],
  [operations.letterSum, 5, 11],
);
const SETS = theme(
  'sets',
  'Çoxluqlar/Sets/Множества',
  [sets.inBothClubs, 4, 8],
  [sets.inNoClub, 5, 8],
  [sets.leastOverlap, 7, 11],
  [sets.multiplesInSets, 8, 11],
);
const LIARS = theme(
  'liars',
  'Doğru və yalan/Truth and lies/Правда и ложь',
  [liars.whoAteIt, 5, 11],
  [liars.whoAreKnights, 6, 11],
  [liars.liarsInLine, 7, 11],
  [liars.countKnights, 8, 11],
);
const STATEMENTS = theme(
  'statements',
  'İnkar və nəticə/Negation and inference/Отрицание и следствие',
  [statements.negateBound, 7, 9],
  [statements.negateQuantifier, 7, 11],
  [statements.counterexample, 7, 11],
  [statements.lampRules, 7, 11],
  [statements.syllogism, 8, 11],
  [statements.negateCompound, 9, 11],
  [statements.whenRuleHolds, 10, 11],
);
const WORST_CASE = theme(
  'worst-case',
  'Ən pis hal və çəkmələr/Worst cases and weighings/Худший случай и взвешивания',
  [strategies.sureOfRed, 4, 9],
  [strategies.sureOfEach, 5, 11],
  [strategies.sureOfMatch, 6, 11],
  [strategies.heavyCoin, 7, 11],
  [strategies.falseBag, 8, 11],
);
const GAMES = theme(
  'games',
  'Oyunlar və turnirlər/Games and tournaments/Игры и турниры',
  [strategies.knockout, 5, 8],
  [strategies.roundRobin, 5, 11],
  [strategies.winningTake, 6, 11],
  [strategies.drawsFromPoints, 8, 11],
  [strategies.levelThePiles, 9, 11],
);

/** The themes of each grade, term by term. */
const YEARS = [
  [[SHAPES, SEQUENCES, QUEUES], [DIRECTIONS, RULES], [TIME, FAMILIES], [BALANCES]],
  [
    [SHAPES, SEQUENCES, QUEUES],
    [DIRECTIONS, RULES],
    [TIME, FAMILIES],
    [BALANCES, GAPS],
  ],
  [
    [SHAPES, SEQUENCES, QUEUES],
    [DEDUCTIONS, DIRECTIONS],
    [TIME, FAMILIES, RULES],
    [BALANCES, GAPS],
  ],
  [
    [SHAPES, SEQUENCES, QUEUES],
    [DEDUCTIONS, DIRECTIONS],
    [TIME, FAMILIES],
    [BALANCES, GAPS],
  ],
  [
    [SEQUENCES, QUEUES, DEDUCTIONS],
    [TIME, GAPS],
    [SETS, RULES, BALANCES],
    [CIPHERS, WORST_CASE],
  ],
  [
    [SEQUENCES, DEDUCTIONS, TIME],
    [GAPS, RULES],
    [LIARS, CIPHERS],
    [WORST_CASE, GAMES],
  ],
  [
    [SEQUENCES, DEDUCTIONS, QUEUES],
    [TIME, SETS, FAMILIES],
    [LIARS, STATEMENTS],
    [WORST_CASE, GAMES],
  ],
  [
    [SEQUENCES, LIARS, SETS],
    [DEDUCTIONS, TIME],
    [STATEMENTS, CIPHERS],
    [WORST_CASE, GAMES],
  ],
  [
    [STATEMENTS, SEQUENCES, DEDUCTIONS],
    [LIARS, QUEUES],
    [SETS, RULES],
    [WORST_CASE, GAMES],
  ],
  [[STATEMENTS, LIARS, QUEUES], [DEDUCTIONS, SEQUENCES], [SETS, WORST_CASE], [GAMES]],
  [
    [STATEMENTS, LIARS, GAMES],
    [DEDUCTIONS, QUEUES],
    [SETS, WORST_CASE],
    [SEQUENCES, CIPHERS],
  ],
];

export const LOGIC_TOPICS: readonly TopicPlan[] = GRADES.flatMap((grade) =>
  TERMS.flatMap((term) =>
    nth(nth(YEARS, grade - 1), term - 1).map(({ key, name, taught }) => ({
      key,
      name,
      grade,
      term,
      kinds: taught.filter(([, from, to]) => from <= grade && grade <= to).map(([kind]) => kind),
    })),
  ),
);
