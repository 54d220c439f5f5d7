import { describe, expect, it } from 'vitest';
import { GRADES } from '../../contract/curriculum';
import { describeGrades } from '../testing/standards';
import { SCIENCE } from '.';
import { capitalised, readEntries, readItems, readLine } from './builders/table';
import { massOf } from './computed/elements';
import { EQUATIONS, tallyOf } from './computed/reactions';

describeGrades(SCIENCE, GRADES, 'blind');

describe('fact tables', () => {
  it('refuse a missing language, item or line', () => {
    expect(() => readLine('su | water')).toThrow('su | water');
    expect(() => readItems(readLine('su; buz | water; ice | вода'))).toThrow('water; ice');
    expect(() => readEntries('su | water | вода\nH₂O')).toThrow('three lines');
  });

  it('capitalise by each language, and leave symbols alone', () => {
    expect(capitalised(readLine('ion | ion | ион'))).toEqual({ az: 'İon', en: 'Ion', ru: 'Ион' });
    expect(capitalised(readLine('pH')).en).toBe('pH');
  });
});

describe('chemical data', () => {
  it('gives the known formula masses', () => {
    expect(['H2O', 'C6H12O6', 'Ca(OH)2', 'Al2(SO4)3'].map(massOf)).toEqual([18, 180, 74, 342]);
  });

  it('has only balanced equations', () => {
    for (const { left, right } of EQUATIONS) expect(tallyOf(left)).toEqual(tallyOf(right));
  });
});
