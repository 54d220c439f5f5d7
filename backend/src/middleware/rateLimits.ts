import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../services/accounts/accessTokens';
import { Refusal } from '../services/refusal';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Requests a minute, on each server. */
export interface RateLimits {
  /** Without a valid token. A whole school may share one address. */
  perAddress: number;
  perAccount: number;
}

const KEYS_HELD = 100_000;

/** Counts a request against its account, or against its address where it has no account. */
export async function createRateGuard(app: FastifyInstance, limits: RateLimits | null) {
  if (!limits) return null;
  await app.register(rateLimit, { global: false, timeWindow: '1 minute', cache: KEYS_HELD });
  const byAddress = app.createRateLimit({ max: limits.perAddress });
  const byAccount = app.createRateLimit({
    max: limits.perAccount,
    keyGenerator: ({ caller }) => caller?.id ?? '',
  });
  return async (request: FastifyRequest, reply: FastifyReply) => {
    // A load balancer must not take a busy address for a sick server.
    if (request.routeOptions.url === '/health') return;
    const verdict = await (request.caller ? byAccount : byAddress)(request);
    if (verdict.isAllowed || !verdict.isExceeded) return;
    reply.header('retry-after', verdict.ttlInSeconds);
    throw new Refusal('rate_limited');
  };
}
