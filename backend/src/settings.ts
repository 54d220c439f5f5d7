import { isIP } from 'node:net';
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

/** The message leaves the value out, since it may hold a password. */
function databaseUrlFrom(text: string | undefined) {
  if (text === undefined || /^postgres(ql)?:\/\//.test(text)) return text;
  throw new OperatorError('DATABASE_URL must look like postgres://USER:PASSWORD@HOST/DATABASE.');
}

function proxyFrom(text: string): string {
  const [, address = '', prefix = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const bits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  if (Number(prefix) >= 1 && Number(prefix) <= bits) return text;
  throw new OperatorError(
    `TRUSTED_PROXIES takes addresses or ranges, such as 127.0.0.1,10.0.0.0/8, not "${text}".`,
  );
}

export function readSettings(environment: Record<string, string | undefined> = process.env) {
  const setting = (name: string) => environment[name]?.trim() || undefined;
  const perMinute = (name: string) => {
    const text = setting(name) ?? '600';
    if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
    throw new OperatorError(`${name} must be a whole number above 0, not "${text}".`);
  };
  return {
    port: portFrom(setting('PORT') ?? '8787'),
    host: setting('HOST') ?? '127.0.0.1',
    dataDir: setting('DATA_DIR') ?? envPaths('olympiad-practice', { suffix: '' }).data,
    databaseUrl: databaseUrlFrom(setting('DATABASE_URL')),
    termStarts: termStartsFrom(setting('TERM_STARTS') ?? DEFAULT_TERM_STARTS.join()),
    trustedProxies:
      setting('TRUSTED_PROXIES')
        ?.split(',')
        .map((proxy) => proxyFrom(proxy.trim())) ?? [],
    rateLimits: { perAddress: perMinute('ADDRESS_LIMIT'), perAccount: perMinute('ACCOUNT_LIMIT') },
    webDir: setting('WEB_DIR') ?? BUILT_WEB_APP,
  };
}

export type Settings = ReturnType<typeof readSettings>;
