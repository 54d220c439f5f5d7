import { expect, it } from 'vitest';
import { searchKey } from '../../../contract/searchKey';
import { schoolKey } from '../../src/rules/schoolKey';

const inBaku = (typed) => schoolKey(typed, ['Bakı', 'Baku', 'Баку']);

it.each([
  [
    '151',
    '151 nömrəli məktəb',
    'Школа №151',
    '151 NÖMRƏLİ TAM ORTA MƏKTƏB',
    'School No. 151',
    '151-ci mekteb',
    '151 saylı',
    'Bakı şəhəri 151 №-li məktəb',
    '151-я школа г. Баку',
    '0151',
  ],
  ['Saray 2 nömrəli', '2 nömrəli Saray məktəbi', 'saray2'],
  ['6 nömrəli lisey', 'Лицей №6'],
])('knows %s by its other spellings', (...spellings) => {
  expect(spellings.map(inBaku)).toEqual(spellings.map(() => inBaku(spellings[0])));
});

it('keeps different schools apart', () => {
  const schools = [
    '2',
    '22',
    'Saray 2 nömrəli',
    'Xırdalan 2 nömrəli',
    '2 nömrəli lisey',
    'Məktəb',
    'Bakı məktəbi',
    'constructor',
  ];
  expect(new Set(schools.map(inBaku)).size).toBe(schools.length);
});

it('folds Azerbaijani letters for search', () => {
  expect(['İmişli', 'GƏNCƏ', 'Xırdalan', 'Гёйчай'].map(searchKey)).toEqual([
    'imisli',
    'gence',
    'xirdalan',
    'гейчай',
  ]);
});
