import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import type { QuestionFileRow } from '../../contract/questionFile';
import { optionsOf, rightPlaceOf } from './solver';

/** In alphabetical order, so that a record outlives a change of ids or of the shuffle. */
export const sortedOptions = (row: QuestionFileRow): string[] => optionsOf(row, 'en').sort();

/** Changes with the English wording or the options, so an edited item must be answered again. */
export const fingerprintOf = (row: QuestionFileRow): string =>
  createHash('sha256')
    .update([row.question_en, ...sortedOptions(row)].join('\n'))
    .digest('hex')
    .slice(0, 7);

export const blindAnswersFile = (subject: string): string =>
  resolve('content', subject, 'blind-answers.tsv');

/** Model-labelled answers given without the key: a fingerprint, and a place from 1 to 4, or 0 if unsure. */
export function readBlindAnswers(subject: string): Map<string, string> {
  const file = blindAnswersFile(subject);
  const lines = existsSync(file) ? readFileSync(file, 'utf8').trim().split(/\r?\n/) : [];
  return new Map(lines.map((line) => line.split('\t') as [string, string]));
}

export function blindAnswerFaults(row: QuestionFileRow, answers: Map<string, string>): string[] {
  const place = answers.get(fingerprintOf(row));
  if (!place) return ['it has not been answered blind'];
  const given = sortedOptions(row)[Number(place) - 1];
  const key = optionsOf(row, 'en')[rightPlaceOf(row)];
  return given === key ? [] : [`key "${key}", blind answer "${given}": ${row.question_en}`];
}
