// Writes the starter bank as an editor's CSV: tsx scripts/writeBank.ts OUT.csv [--grades 1,5,11]
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { starterRows } from '../content';
import { GRADES } from '../contract/curriculum';
import { questionCsv } from './questionCsv';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { grades: { type: 'string' } },
});
const grades = GRADES.filter((grade) => values.grades?.split(',').includes(String(grade)) ?? true);
writeFileSync(positionals[0] ?? 'starter-bank.csv', questionCsv([...starterRows(grades)]));
