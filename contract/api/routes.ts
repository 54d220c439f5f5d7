import * as z from 'zod/mini';
import { accessRoutes } from './access';
import { attemptRoutes } from './attempts';
import { childRoutes } from './children';
import { linkRoutes } from './links';
import { parentRoutes } from './parents';
import { placeRoutes } from './places';
import { pupilRoutes } from './pupil';
import type { RouteTable } from './route';
import { sessionRoutes } from './sessions';

/** The whole API. The server mounts it; the app imports only its types. Success is always 200. */
export const ROUTES = {
  'GET /health': {
    summary: 'Answers once the server is ready and reaches its database',
    caller: 'anyone',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /openapi.json': {
    summary: 'This document',
    caller: 'anyone',
    reply: z.record(z.string(), z.unknown()),
  },
  ...sessionRoutes,
  ...parentRoutes,
  ...placeRoutes,
  ...childRoutes,
  ...linkRoutes,
  ...accessRoutes,
  ...attemptRoutes,
  ...pupilRoutes,
} as const satisfies RouteTable;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type RequestPart = 'params' | 'query' | 'body';

/** The parts that a route takes, as a client sends them. */
export type RouteInput<Name extends RouteName> = {
  -readonly [Part in keyof Routes[Name] & RequestPart]: z.input<Routes[Name][Part]>;
};

export type RouteReply<Name extends RouteName> = z.output<Routes[Name]['reply']>;
