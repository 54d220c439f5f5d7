/** Every error's code, with its HTTP status and English message. The app translates by code. */
export const API_ERRORS = {
  invalid_request: [400, 'Some fields are missing or not valid.'],
  wrong_credentials: [401, 'The sign-in details are not right.'],
  not_signed_in: [401, 'Sign in again, or refresh the access token.'],
  purchase_refused: [402, 'The purchase could not be verified.'],
  billing_unavailable: [402, 'This server takes no purchases. Ask its operator for access.'],
  forbidden: [403, 'This account may not do that.'],
  access_required: [403, 'Ask your parent to activate access.'],
  not_found: [404, 'There is no such thing.'],
  code_invalid: [404, 'The code is wrong, used or expired.'],
  email_taken: [409, 'This e-mail already has an account. Sign in instead.'],
  too_many_children: [409, 'This account has as many children as it can hold.'],
  too_many_parents: [409, 'This child already has four parents.'],
  already_linked: [409, 'You are linked to this child, or waiting for approval.'],
  link_decided: [409, 'This link is no longer in a state that allows that.'],
  transaction_used: [409, 'This purchase belongs to another child.'],
  round_done: [409, "Today's round in this subject is finished."],
  round_open: [409, "Finish today's round first: it has some of the same questions."],
  attempt_open: [409, 'The attempt is still open.'],
  attempt_finished: [409, 'The attempt has ended.'],
  retake_unavailable: [409, "Only yesterday's finished rounds can be taken again."],
  no_questions: [409, 'No questions yet.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'Send JSON, as application/json.'],
  sign_in_locked: [423, 'Too many wrong passwords. Sign-in is locked for 15 minutes.'],
  too_many_attempts: [429, 'Too many wrong tries. Try again later.'],
  rate_limited: [429, 'Too many requests. Try again in a minute.'],
  server_error: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot reach its database. Try again soon.'],
} as const;

export type ErrorCode = keyof typeof API_ERRORS;

/** What is wrong with one field. The contract's schemas use these as their messages. */
export const FIELD_FAULTS = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'invalid_email',
  'invalid_phone',
  'invalid_login_id',
  'wrong_password',
] as const;

export type FieldFault = (typeof FIELD_FAULTS)[number];

export interface ErrorDetails {
  /** With a 400: each bad field's path, and its fault. */
  fields?: Record<string, FieldFault>;
  /** With `sign_in_locked` and `too_many_attempts`. */
  lockedUntil?: string;
  serverTime?: string;
  /** With `round_done`, `round_open` and `attempt_finished`. */
  attemptId?: string;
}

export interface ErrorReply extends ErrorDetails {
  code: ErrorCode;
  message: string;
}
