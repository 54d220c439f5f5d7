import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import { instant, uuid } from '../../../contract/api/fields';
import type { RouteSpec } from '../../../contract/api/route';
import { API_ERRORS, FIELD_FAULTS, type ErrorCode } from '../../../contract/errors';
import manifest from '../../../package.json';
import { groupBy } from '../rules/shelves';

/** All the codes that a route can answer with. */
export function errorCodesOf({ caller, body, query, errors = [] }: RouteSpec): ErrorCode[] {
  const codes = new Set<ErrorCode>([...errors, 'rate_limited', 'server_error', 'unavailable']);
  if (caller !== 'anyone') codes.add('not_signed_in').add('forbidden');
  if (body ?? query) codes.add('invalid_request');
  if (body) codes.add('too_large').add('unsupported_type');
  return [...codes];
}

const errorReply = (codes: ErrorCode[]) =>
  z.object({
    code: z.enum(codes),
    message: z.string(),
    fields: z.optional(z.record(z.string(), z.enum(FIELD_FAULTS))),
    lockedUntil: z.optional(instant),
    serverTime: z.optional(instant),
    attemptId: z.optional(uuid),
  });

export function schemaOf(route: RouteSpec): FastifySchema {
  const { summary, caller, params, query, body, reply } = route;
  const errors = groupBy(errorCodesOf(route), (code) => API_ERRORS[code][0]);
  return {
    summary,
    description: `Caller: ${caller}.`,
    security: caller === 'anyone' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      200: reply,
      ...Object.fromEntries(Array.from(errors, ([status, codes]) => [status, errorReply(codes)])),
    },
  };
}

export async function describeRoutes(app: FastifyInstance) {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Olympiad Practice', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
}
