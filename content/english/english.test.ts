import { describe, expect, it } from 'vitest';
import { GRADES } from '../../contract/curriculum';
import { Dice } from '../kit/dice';
import { describeGrades } from '../testing/standards';
import { ENGLISH } from '.';
import { gaps, reading, rule } from './builders';

describeGrades(ENGLISH, GRADES, 'blind');

const draftsOf = (items: string, shared?: string) =>
  gaps('test', rule('Qayda.', 'Rule.', 'Правило.', items, shared)).list(new Dice('test'), 1);

describe('English item lists', () => {
  it('hides the cue in the question, and shows it with the completed sentence afterwards', () => {
    const [draft] = draftsOf('2 – Where is [Dad]? // – {he} is out.', 'he/she/it/they');
    expect(draft).toMatchObject({
      difficulty: 2,
      question: { ru: 'Заполни пропуск.\n– Where is Dad?\n– ___ is out.' },
      right: 'He',
      wrong: ['She', 'It', 'They'],
      explanation: { en: 'Rule. The cue: “Dad”.\n– Where is Dad?\n– He is out.' },
    });
  });

  it('capitalises options that open a new line', () => {
    const [draft] = draftsOf('2 People say so. // {it/there/that/this} is said.');
    expect(draft).toMatchObject({ right: 'It', wrong: ['There', 'That', 'This'] });
  });

  it('refuses an item without a difficulty, without options or with misquoted evidence', () => {
    expect(() => draftsOf('I {am/is/are/be} here.')).toThrow('difficulty');
    expect(() => draftsOf('1 I am here.')).toThrow('options');
    const misquoted = reading('test', 'It is red.', '1 Colour? {red/tan/blue/pink}|It was red');
    expect(() => misquoted.list(new Dice('test'), 1)).toThrow('evidence');
  });

  it('gives each kind one id, shared only with the grade that revises it', () => {
    const ids = ENGLISH.topics.flatMap(({ key, kinds }) => kinds.map(({ id }) => [id, key]));
    expect(new Map(ids).size).toBe(new Set(ids.map(String)).size);
  });
});
