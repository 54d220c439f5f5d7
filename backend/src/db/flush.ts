import { closeSync, fsyncSync, openSync } from 'node:fs';
import { open, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';

const FILES_AT_ONCE = 16;

/** Puts a folder's names on the disk, as a new or renamed file needs. Windows has no such call. */
export function flushFolder(folder: string) {
  if (process.platform === 'win32') return;
  const descriptor = openSync(folder, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

export async function flushTree(root: string) {
  const names = ['.', ...(await readdir(root, { recursive: true }))];
  await pLimit(FILES_AT_ONCE).map(names, async (name) => {
    const path = join(root, name);
    if ((await stat(path)).isDirectory()) return flushFolder(path);
    const file = await open(path, 'r+');
    await file.sync().finally(() => file.close());
  });
}
