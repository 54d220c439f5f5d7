// Prints questions of every kind in a plan, for reading:
//   npx tsx content/sample.ts content/physics/index.ts [--grade 7] [--kind ID] [--each 2] [--counts]
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { DIFFICULTIES, GRADES, LANGUAGES } from '../contract/curriculum';
import type { QuestionFileRow } from '../contract/questionFile';
import { gradeRows, packRows } from './kit/rows';
import type { PackPlan, SubjectPlan } from './kit/types';
import { blindScores } from './testing/faults';
import { optionsOf, rightPlaceOf } from './testing/solver';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    grade: { type: 'string' },
    kind: { type: 'string' },
    each: { type: 'string', default: '1' },
    counts: { type: 'boolean' },
  },
});

function groupBy(rows: QuestionFileRow[], keyOf: (row: QuestionFileRow) => string) {
  const groups = new Map<string, QuestionFileRow[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    group.push(row);
    groups.set(keyOf(row), group);
  }
  return groups;
}

function printCounts(name: string, rows: QuestionFileRow[]) {
  const levels = DIFFICULTIES.map(
    (level) => rows.filter((row) => +row.difficulty === level).length,
  );
  const [best] = Object.entries(blindScores(rows)).sort((a, b) => b[1] - a[1]);
  console.log(`${name}: ${levels.join(' ')}; ${best?.[0]} ${best?.[1].toFixed(2)}`);
}

function printSamples(rows: QuestionFileRow[]) {
  const count = Math.min(Number(values.each), rows.length);
  for (let step = 0; step < count; step += 1) {
    const row = rows[Math.floor(((step + 0.5) * rows.length) / count)];
    if (!row) continue;
    console.log(`\n# ${row.id}`);
    for (const language of LANGUAGES) {
      const options = optionsOf(row, language).map((text, place) =>
        place === rightPlaceOf(row) ? `*${text}` : text,
      );
      const [question, why] = [row[`question_${language}`], row[`explanation_${language}`]];
      console.log(`${question} [${options.join(' | ')}] ${why}`);
    }
  }
}

async function main() {
  const exported: Record<string, unknown> = await import(
    pathToFileURL(resolve(positionals[0] ?? '')).href
  );
  const grades = GRADES.filter((grade) => !values.grade || grade === Number(values.grade));
  const rows = (Object.values(exported).flat() as (SubjectPlan | PackPlan)[])
    .flatMap((plan) => {
      if (plan.subject === undefined) return [];
      return 'problems' in plan ? packRows(plan) : grades.flatMap((g) => gradeRows(plan, g));
    })
    .filter((row) => !values.kind || values.kind.split(',').includes(row.kind ?? ''));

  if (!values.counts) return groupBy(rows, (row) => row.kind ?? '').forEach(printSamples);
  for (const [grade, inGrade] of groupBy(rows, (row) => row.pack ?? `grade ${row.grade}`)) {
    printCounts(`${grade}, ${inGrade.length} questions`, inGrade);
    groupBy(inGrade, (row) => `  term ${row.term} ${row.topic} ${row.kind}`).forEach(
      (group, name) => printCounts(name, group),
    );
  }
}

void main();
