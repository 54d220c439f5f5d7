import type { FastifyInstance } from 'fastify';
import type { z } from 'zod/mini';
import type { RequestPart, RouteName, RouteReply, Routes } from '../../../contract/api/routes';
import type { Language } from '../../../contract/curriculum';
import type { Caller } from '../services/accounts/accessTokens';
import type { Context } from '../services/context';

/** A request that has been parsed, and whose caller has the role that its route asks for. */
export type Call<Name extends RouteName> = {
  [Part in keyof Routes[Name] & RequestPart]: z.output<Routes[Name][Part]>;
} & {
  caller: Routes[Name]['caller'] extends 'anyone' ? null : Caller;
  /** The Accept-Language language, else the account's. */
  language(): Promise<Language>;
  app: FastifyInstance;
};

export type Handlers<Name extends RouteName> = {
  [Each in Name]: (context: Context, call: Call<Each>) => Promise<RouteReply<Each>>;
};

/** For routes that have nothing to report but success. */
export const done = (work: Promise<unknown>) => work.then(() => ({}));
