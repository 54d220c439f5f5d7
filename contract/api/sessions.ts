import * as z from 'zod/mini';
import { email, language, line, loginId, nothing, typedPassword, uuid } from './fields';
import type { RouteTable } from './route';

export const sessionReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  account: z.object({ id: uuid, role: z.enum(['parent', 'child']), name: z.string(), language }),
});
export type SessionReply = z.infer<typeof sessionReply>;

export const parentSignIn = z.object({ email, password: typedPassword });
export const childSignIn = z.object({ loginId, password: typedPassword });
const withRefreshToken = z.object({ refreshToken: line({ min: 1, max: 1000 }) });

export const sessionRoutes = {
  'POST /auth/parent/login': {
    summary: 'Sign a parent in',
    caller: 'anyone',
    body: parentSignIn,
    reply: sessionReply,
    errors: ['wrong_credentials', 'too_many_attempts'],
  },
  'POST /auth/child/login': {
    summary: 'Sign a child in. Five failures in 15 minutes lock the typed ID for 15 minutes',
    caller: 'anyone',
    body: childSignIn,
    reply: sessionReply,
    errors: ['wrong_credentials', 'sign_in_locked'],
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for new tokens. It stays good until its successor is used',
    caller: 'anyone',
    body: withRefreshToken,
    reply: sessionReply,
    errors: ['not_signed_in'],
  },
  'POST /auth/logout': {
    summary: "End this device's session",
    caller: 'anyone',
    body: withRefreshToken,
    reply: nothing,
  },
  'PUT /me/language': {
    summary: "Set the account's language",
    caller: 'account',
    body: z.object({ language }),
    reply: nothing,
  },
} as const satisfies RouteTable;
