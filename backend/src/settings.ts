import envPaths from 'env-paths';
import { BUILT_WEB_APP } from './builtFiles';
import { OperatorError } from './operatorError';
import { DEFAULT_TERM_STARTS, parseTermStarts } from './rules/calendar';

function portFrom(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) {
    throw new OperatorError(`PORT must be a number from 0 to 65535, not "${text}".`);
  }
  return Number(text);
}

function termStartsFrom(text: string) {
  const starts = parseTermStarts(text);
  if (starts) return starts;
  throw new OperatorError(
    `TERM_STARTS must be four dates in order, such as ${DEFAULT_TERM_STARTS.join()}.`,
  );
}

export function readSettings(environment: Record<string, string | undefined> = process.env) {
  const setting = (name: string) => environment[name]?.trim() || undefined;
  return {
    port: portFrom(setting('PORT') ?? '8787'),
    host: setting('HOST') ?? '127.0.0.1',
    dataDir: setting('DATA_DIR') ?? envPaths('olympiad-practice', { suffix: '' }).data,
    databaseUrl: setting('DATABASE_URL'),
    termStarts: termStartsFrom(setting('TERM_STARTS') ?? DEFAULT_TERM_STARTS.join()),
    trustedProxies:
      setting('TRUSTED_PROXIES')
        ?.split(',')
        .map((proxy) => proxy.trim()) ?? [],
    webDir: setting('WEB_DIR') ?? BUILT_WEB_APP,
  };
}

export type Settings = ReturnType<typeof readSettings>;
