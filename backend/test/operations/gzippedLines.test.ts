import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { gzippedLines } from '../../src/services/gzippedLines';
import { scratchFolder } from '../support/cli';

const SEEDED = { seed: 25, numRuns: 40, endOnFailure: true };

/** Up to a few hundred kilobytes, so that lines and letters straddle the streams' chunks. */
const manyLines = fc.array(
  fc
    .tuple(fc.string({ unit: 'grapheme' }), fc.nat(2000))
    .map(([text, times]) => `Ləman Алиева\u2028${text}`.repeat(times)),
  { minLength: 1, maxLength: 10 },
);
const zipped = (lines) => gzipSync(lines.map((line) => `${line}\n`).join(''));

// A reader that waits on a database meets an error later than one that does not.
describe.each([
  ['quick', () => {}],
  ['slow', () => pause(2)],
])('a %s reader', (_, afterLine) => {
  async function read(content?) {
    const file = join(scratchFolder(), 'lines.gz');
    if (content) writeFileSync(file, content);
    const lines = [];
    for await (const line of gzippedLines(file)) {
      lines.push(line);
      await afterLine();
    }
    return lines;
  }

  test('gets every line as it was written', () =>
    fc.assert(
      fc.asyncProperty(manyLines, async (lines) => {
        expect(await read(zipped(lines))).toEqual(lines);
      }),
      SEEDED,
    ));

  test('gets an error wherever the file is cut short', () =>
    fc.assert(
      fc.asyncProperty(manyLines, fc.nat(), async (lines, place) => {
        const whole = zipped(lines);
        const cut = whole.subarray(0, place % whole.length);
        await expect(read(cut)).rejects.toMatchObject({ code: 'Z_BUF_ERROR' });
      }),
      SEEDED,
    ));

  test('gets an error where the checksum is wrong', () =>
    fc.assert(
      fc.asyncProperty(manyLines, async (lines) => {
        const damaged = zipped(lines);
        damaged[damaged.length - 6] ^= 1;
        await expect(read(damaged)).rejects.toMatchObject({ code: 'Z_DATA_ERROR' });
      }),
      SEEDED,
    ));

  test('gets an error where there is no file', () =>
    expect(read()).rejects.toMatchObject({ code: 'ENOENT' }));
});
