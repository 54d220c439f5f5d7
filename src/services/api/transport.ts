import { i18n } from '@/i18n';

import type { RouteName } from '../../../contract/api/routes';
import type { ErrorReply } from '../../../contract/errors';
import { serverClock } from '../clock/serverClock';
import { apiAddress } from './address';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

function urlOf(path: string, { params, query }: RequestParts) {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  return apiAddress() + filled + (query ? `?${new URLSearchParams(query)}` : '');
}

/** One HTTP exchange. Whatever is not the server's own success is thrown as an ApiError. */
export async function exchange(route: RouteName, parts: RequestParts, accessToken?: string) {
  const [method, path = ''] = route.split(' ');
  const url = urlOf(path, parts);
  const hasBody = parts.body !== undefined;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  const sentAt = performance.now();

  let response: Response;
  let reply: Partial<ErrorReply>;
  try {
    response = await fetch(url, {
      method,
      signal: abort.signal,
      headers: {
        'Accept-Language': i18n.language,
        ...(hasBody && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: hasBody ? JSON.stringify(parts.body) : undefined,
    });
    // A Wi-Fi portal or a proxy answers in HTML, which also means that the server was not reached.
    reply = await response.json();
  } catch {
    throw new ApiError(abort.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
  }

  if (reply.serverTime) serverClock.hear(Date.parse(reply.serverTime), performance.now() - sentAt);
  if (response.ok) return reply as unknown;
  throw reply.code ? new ApiError(reply.code, response.status, reply) : new ApiError('offline');
}
