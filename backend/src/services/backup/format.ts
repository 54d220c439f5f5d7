// A backup is gzipped JSON lines: a heading, batches of rows, and an ending that counts them.
import * as z from 'zod/mini';
import manifest from '../../../../package.json';
import { failureCode } from '../../db/database';
import { schemaVersion } from '../../db/migrations';
import { OperatorError } from '../../operatorError';
import { gzippedLines } from '../gzippedLines';

const FORMAT = 'olympiad-practice-backup';
const FORMAT_VERSION = 1;

const headingShape = z.object({ format: z.literal(FORMAT), version: z.int(), schema: z.int() });
const entryShape = z.union([
  z.object({ table: z.string(), rows: z.array(z.record(z.string(), z.unknown())) }),
  z.object({ counts: z.record(z.string(), z.int()) }),
]);

/** Rows by table name. */
export type RowCounts = Record<string, number>;

export const headingLine = (madeAt: Date): string =>
  `${JSON.stringify({ format: FORMAT, version: FORMAT_VERSION, schema: schemaVersion(), release: manifest.version, madeAt })}\n`;
export const batchLine = (table: string, rowsAsJson: string[]): string =>
  `{"table":${JSON.stringify(table)},"rows":[${rowsAsJson.join()}]}\n`;
export const endingLine = (counts: RowCounts): string => `${JSON.stringify({ counts })}\n`;

export const damagedFile = (file: string) =>
  new OperatorError(`${file} is cut short or damaged. Nothing was restored.`);

const isUnreadable = (error: unknown) =>
  error instanceof SyntaxError ||
  error instanceof z.core.$ZodError ||
  failureCode(error)?.startsWith('Z_');

function checkHeading(file: string, line: string) {
  const { version, schema } = headingShape.parse(JSON.parse(line));
  if (version > FORMAT_VERSION || schema > schemaVersion())
    throw new OperatorError(`${file} was made by a newer release. Upgrade, then restore it.`);
}

/** The file's batches. It ends without an error only if the whole file was sound. */
export async function* batchesIn(file: string) {
  const seen = new Map<string, number>();
  let [hasHeading, isWhole] = [false, false];
  try {
    for await (const line of gzippedLines(file)) {
      if (!hasHeading) {
        checkHeading(file, line);
        hasHeading = true;
        continue;
      }
      const entry = entryShape.parse(JSON.parse(line));
      isWhole =
        'counts' in entry &&
        Object.entries(entry.counts).every(([table, rows]) => rows === (seen.get(table) ?? 0));
      if ('counts' in entry) continue;
      seen.set(entry.table, (seen.get(entry.table) ?? 0) + entry.rows.length);
      yield { ...entry, line };
    }
  } catch (error) {
    if (!isUnreadable(error)) throw error;
    // Gzip itself noticed: the file stops early, or fails its checksum.
    if (hasHeading || failureCode(error) === 'Z_BUF_ERROR') throw damagedFile(file);
  }
  if (!hasHeading) throw new OperatorError(`${file} is not an Olympiad Practice backup.`);
  if (!isWhole) throw damagedFile(file);
}
