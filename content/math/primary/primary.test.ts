import { describe, expect, it } from 'vitest';
import { describeGrades } from '../../testing/standards';
import { mathPlan } from '../plan';
import { PRIMARY_TOPICS } from '.';
import { inWords } from './numberWords';
import { MEASURE_AND_DATA_SOLVERS } from './solvers/measuresAndData';
import { NUMBER_SOLVERS } from './solvers/numbers';
import { OPERATION_SOLVERS, STORY_SOLVERS } from './solvers/operations';

describeGrades(mathPlan(PRIMARY_TOPICS), [1, 2, 3, 4], {
  ...NUMBER_SOLVERS,
  ...OPERATION_SOLVERS,
  ...STORY_SOLVERS,
  ...MEASURE_AND_DATA_SOLVERS,
});

// The solvers read only English, so the other two languages are checked here.
describe('numbers in words', () => {
  it.each([
    [14, 'on dörd', 'четырнадцать'],
    [105, 'yüz beş', 'сто пять'],
    [1240, 'min iki yüz qırx', 'одна тысяча двести сорок'],
    [11_000, 'on bir min', 'одиннадцать тысяч'],
    [302_091, 'üç yüz iki min doxsan bir', 'триста две тысячи девяносто один'],
  ])('writes %i', (value, az, ru) => {
    expect(inWords(value)).toMatchObject({ az, ru });
  });
});
