import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { RouteSpec } from '../../../contract/api/route';
import { ROUTES, type RouteName } from '../../../contract/api/routes';
import { admit, createIdentifier } from '../middleware/authenticate';
import { acceptJsonBodies } from '../middleware/jsonBodies';
import { createRateGuard, type RateLimits } from '../middleware/rateLimits';
import { preferredLanguage } from '../rules/preferredLanguage';
import { accountLanguage } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import { accountHandlers } from './accounts';
import { familyHandlers } from './family';
import type { Handlers } from './handler';
import { schemaOf } from './openApi';
import { pupilHandlers } from './pupil';

const HANDLERS: Handlers<RouteName> = {
  ...accountHandlers,
  ...familyHandlers,
  ...pupilHandlers,
  'GET /health': async ({ database }) => {
    await database.orm.execute(sql`select 1`);
    return { status: 'ok' };
  },
  'GET /openapi.json': async (_context, { app }) => ({ ...app.swagger() }),
};

function callOf(
  context: Context,
  { params, query, body, caller, headers, server }: FastifyRequest,
) {
  const language = async () =>
    preferredLanguage(headers['accept-language']) ??
    (caller ? accountLanguage(context, caller) : 'az');
  return { params, query, body, caller, language, app: server };
}

/** Mounts every route of the contract, behind its role check and the rate limits. */
export async function mountApi(app: FastifyInstance, context: Context, limits: RateLimits | null) {
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by the contract, and the tests hold each one to it.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.decorateRequest('caller', null);
  acceptJsonBodies(app);
  const identify = createIdentifier(context);
  const guardRate = await createRateGuard(app, limits);

  const gateFor =
    ({ caller }: RouteSpec) =>
    async (request: FastifyRequest, reply: FastifyReply) => {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      try {
        if (caller !== 'anyone') request.caller = await identify(request.headers.authorization);
      } finally {
        // Bad tokens are counted too, against their address.
        await guardRate?.(request, reply);
      }
      if (request.caller) await admit(context, request.caller, caller);
    };

  for (const [name, route] of Object.entries<RouteSpec>(ROUTES)) {
    const [method = '', url = ''] = name.split(' ');
    // The route's schemas have given the request the shape that its handler declares.
    const handle = HANDLERS[name as RouteName] as (
      context: Context,
      call: unknown,
    ) => Promise<unknown>;
    app.route({
      method,
      url,
      schema: schemaOf(route),
      onRequest: gateFor(route),
      handler: (request) => handle(context, callOf(context, request)),
    });
  }
}
