import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { replyWithError } from '../middleware/errorReplies';
import { BODY_LIMIT_BYTES } from '../middleware/jsonBodies';
import type { RateLimits } from '../middleware/rateLimits';
import type { Context } from '../services/context';
import { Refusal } from '../services/refusal';
import { mountApi } from './api';
import { describeRoutes } from './openApi';
import { serveWebApp } from './webApp';

/** Node takes a buffer under 4 KB from its pool, and allocates a larger one afresh. */
const POOLED_BYTES = 4000;

export interface ServerChoices {
  rateLimits: RateLimits | null;
  /** Only these may say, in X-Forwarded-For, whose request they pass on. */
  trustedProxies?: string[];
  webDir?: string;
  logger?: FastifyServerOptions['logger'];
}

export async function buildServer(
  context: Context,
  { rateLimits, trustedProxies = [], webDir, logger = { level: 'warn' } }: ServerChoices,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    return503OnClosing: false,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  await app.register(compress, {
    // The apps and browsers all take Brotli, whose quickest settings cost about half of gzip's.
    encodings: ['br', 'gzip'],
    brotliOptions: {
      chunkSize: POOLED_BYTES,
      params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 15 },
    },
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: POOLED_BYTES },
    // A round or a result costs less to compress in one go than to set up a stream for.
    syncThreshold: 64 * 1024,
    globalDecompression: false,
  });
  await describeRoutes(app);
  await app.register((api) => mountApi(api, context, rateLimits));
  if (webDir && existsSync(webDir)) await app.register((web) => serveWebApp(web, resolve(webDir)));
  return app;
}
