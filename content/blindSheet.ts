// Has a subject's written items answered without their keys.
//   npx tsx content/blindSheet.ts SUBJECT [--most 200]   prints items that have no answer yet
//   npx tsx content/blindSheet.ts SUBJECT --record FILE  records "FINGERPRINT PLACE" pairs, and
//                                                        prints where they differ from the keys
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { GRADES } from '../contract/curriculum';
import { SUBJECT_PLANS } from '.';
import { gradeRows } from './kit/rows';
import {
  blindAnswerFaults,
  blindAnswersFile,
  fingerprintOf,
  readBlindAnswers,
  sortedOptions,
} from './testing/blindAnswers';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { record: { type: 'string' }, most: { type: 'string', default: '200' } },
});
const plan = SUBJECT_PLANS.find(({ subject }) => subject === positionals[0]);
if (!plan) throw new Error('Name a subject');

const items = new Map(
  GRADES.flatMap((grade) => gradeRows(plan, grade)).map((row) => [fingerprintOf(row), row]),
);
const answers = readBlindAnswers(plan.subject);

if (values.record) {
  for (const [, fingerprint = '', place = ''] of readFileSync(values.record, 'utf8').matchAll(
    /(\w{7}) +([0-4])/g,
  )) {
    answers.set(fingerprint, place);
  }
  const answered = [...items].filter(([fingerprint]) => answers.has(fingerprint));
  const lines = answered.map(([fingerprint]) => `${fingerprint}\t${answers.get(fingerprint)}\n`);
  writeFileSync(blindAnswersFile(plan.subject), lines.sort().join(''));
  for (const [fingerprint, row] of answered) {
    for (const fault of blindAnswerFaults(row, answers))
      console.log(`${fingerprint} ${row.id}: ${fault}`);
  }
  console.log(`${answered.length} of ${items.size} items have an answer.`);
} else {
  const unanswered = [...items].filter(([fingerprint]) => !answers.has(fingerprint));
  for (const [fingerprint, row] of unanswered.slice(0, Number(values.most))) {
    const options = sortedOptions(row).map((option, place) => `${place + 1}) ${option}`);
    console.log(`${fingerprint} ${row.question_en.replaceAll('\n', ' / ')} ${options.join(' ')}`);
  }
}
