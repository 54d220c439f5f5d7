// Runs the server's tests on a throwaway PostgreSQL. Arguments narrow them, as for vitest.
import { spawnSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { startTemporaryPostgres } from './temporaryPostgres';

async function main(narrowing: string[]) {
  const postgres = await startTemporaryPostgres({ max_connections: '300' });
  try {
    const vitest = join(dirname(require.resolve('vitest/package.json')), 'vitest.mjs');
    const { status } = spawnSync(
      process.execPath,
      [vitest, 'run', ...(narrowing.length > 0 ? narrowing : ['backend/test'])],
      {
        stdio: 'inherit',
        env: { ...process.env, TEST_DATABASE_URL: postgres.url },
      },
    );
    process.exitCode = status ?? 1;
  } finally {
    postgres.remove();
  }
}

void main(process.argv.slice(2));
