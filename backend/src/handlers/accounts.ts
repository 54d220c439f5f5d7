import type { parentRoutes } from '../../../contract/api/parents';
import type { sessionRoutes } from '../../../contract/api/sessions';
import {
  deleteParent,
  editProfile,
  profileOf,
  registerParent,
  signedInParent,
} from '../services/accounts/parentAccount';
import {
  changePassword,
  makeRecoveryCode,
  recoverAccount,
} from '../services/accounts/parentPassword';
import {
  closeSession,
  closeSessionsOf,
  refreshSession,
  setAccountLanguage,
} from '../services/accounts/sessions';
import { signInChild, signInParent } from '../services/accounts/signIn';
import { done, type Handlers } from './handler';

export const accountHandlers: Handlers<keyof typeof sessionRoutes | keyof typeof parentRoutes> = {
  'POST /auth/parent/register': (context, { body }) => registerParent(context, body),
  'POST /auth/parent/login': (context, { body }) =>
    signInParent(context, body.email, body.password),
  'POST /auth/parent/recover': (context, { body }) => recoverAccount(context, body),
  'POST /auth/child/login': (context, { body }) =>
    signInChild(context, body.loginId, body.password),
  'POST /auth/refresh': (context, { body }) => refreshSession(context, body.refreshToken),
  'POST /auth/logout': (context, { body }) => done(closeSession(context, body.refreshToken)),

  'GET /me': async (context, { caller }) => profileOf(await signedInParent(context, caller.id)),
  'PATCH /me': (context, { caller, body }) => editProfile(context, caller.id, body),
  'PUT /me/language': (context, { caller, body }) =>
    done(setAccountLanguage(context, caller, body.language)),
  'POST /me/password': (context, { caller, body }) => done(changePassword(context, caller, body)),
  'POST /me/recovery-code': async (context, { caller, body }) => ({
    code: await makeRecoveryCode(context, caller.id, body.password),
  }),
  'POST /me/sign-out-everywhere': ({ database }, { caller }) =>
    done(closeSessionsOf(database.orm, caller)),
  'POST /me/delete': (context, { caller, body }) =>
    done(deleteParent(context, caller.id, body.password)),
};
