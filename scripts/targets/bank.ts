import { createHash } from 'node:crypto';
import { createWriteStream, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { starterRows } from '../../content';

/** The bank's version is a hash of its rows, so a server loads it again only when it differs. */
export async function build(folder: string) {
  const hash = createHash('sha256');
  function* lines() {
    for (const row of starterRows()) {
      const line = `${JSON.stringify(row)}\n`;
      hash.update(line);
      yield line;
    }
  }
  await pipeline(lines, createGzip(), createWriteStream(join(folder, 'rows.jsonl.gz')));
  writeFileSync(join(folder, 'version'), hash.digest('hex'));
}
