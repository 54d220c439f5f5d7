import * as z from 'zod/mini';
import {
  email,
  language,
  nothing,
  parentPassword,
  personName,
  typedCode,
  typedPassword,
  uuid,
} from './fields';
import { phone } from './phone';
import type { RouteTable } from './route';
import { sessionReply } from './sessions';

export const parentProfile = z.object({
  id: uuid,
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  language,
  hasRecoveryCode: z.boolean(),
});
export type ParentProfile = z.infer<typeof parentProfile>;

export const registration = z.object({
  name: personName,
  email,
  phone,
  password: parentPassword,
  language,
});

/** `password` is needed only where the e-mail changes. */
export const profileChange = z.partial(
  z.object({ name: personName, email, phone, password: typedPassword }),
);
export const passwordChange = z.object({ password: typedPassword, newPassword: parentPassword });
export const recovery = z.object({ email, code: typedCode, newPassword: parentPassword });

/** A wrong one answers 400, with `fields.password` set to `wrong_password`. */
export const passwordProof = z.object({ password: typedPassword });

export const parentRoutes = {
  'POST /auth/parent/register': {
    summary: 'Make a family account',
    caller: 'anyone',
    body: registration,
    reply: sessionReply,
    errors: ['email_taken'],
  },
  'POST /auth/parent/recover': {
    summary: 'Set a new password with the recovery code, which is then used up',
    caller: 'anyone',
    body: recovery,
    reply: sessionReply,
    errors: ['wrong_credentials', 'too_many_attempts'],
  },
  'GET /me': { summary: "The parent's profile", caller: 'parent', reply: parentProfile },
  'PATCH /me': {
    summary: 'Edit the profile. A new e-mail needs the password',
    caller: 'parent',
    body: profileChange,
    reply: parentProfile,
    errors: ['email_taken', 'too_many_attempts'],
  },
  'POST /me/password': {
    summary: 'Change the password, and sign out every other device',
    caller: 'parent',
    body: passwordChange,
    reply: nothing,
    errors: ['too_many_attempts'],
  },
  'POST /me/recovery-code': {
    summary: 'Make a recovery code, shown once. It replaces the last',
    caller: 'parent',
    body: passwordProof,
    reply: z.object({ code: z.string() }),
    errors: ['too_many_attempts'],
  },
  'POST /me/sign-out-everywhere': {
    summary: "End all of the parent's sessions, this one too",
    caller: 'parent',
    reply: nothing,
  },
  'POST /me/delete': {
    summary: 'Delete the account, with the children that it made and all their data',
    caller: 'parent',
    body: passwordProof,
    reply: nothing,
    errors: ['too_many_attempts'],
  },
} as const satisfies RouteTable;
