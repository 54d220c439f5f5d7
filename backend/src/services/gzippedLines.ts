import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

/** Far above any line of ours, so that a foreign file is not read into memory whole. */
const LONGEST_LINE = 64 * 1024 * 1024;

/** The finished lines of a gzipped file, which is read only as fast as they are taken. */
export async function* gzippedLines(file: string): AsyncGenerator<string> {
  // Every error reaches the loop below. With `compose`, a late one would end the process.
  const unzipped = pipeline(createReadStream(file), createGunzip(), () => {});
  let unfinished = '';
  for await (const text of unzipped.setEncoding('utf8')) {
    const [first, ...others] = (text as string).split('\n');
    const lines = [unfinished + first, ...others];
    unfinished = lines.pop() ?? '';
    if (unfinished.length > LONGEST_LINE) throw new SyntaxError('The line is too long');
    yield* lines;
  }
}
