import type { ZodMiniType } from 'zod/mini';
import type { ErrorCode } from '../errors';

export type Role = 'parent' | 'child';

export interface RouteSpec {
  summary: string;
  caller: 'anyone' | 'account' | Role;
  params?: ZodMiniType;
  query?: ZodMiniType;
  body?: ZodMiniType;
  reply: ZodMiniType;
  /** Beyond those that any route can give for a bad request, token or rate. */
  errors?: readonly ErrorCode[];
}

/** Keyed by method and path, as in 'GET /children/:id/dashboard'. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH'} /${string}`, RouteSpec>;
