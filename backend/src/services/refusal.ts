import {
  API_ERRORS,
  type ErrorCode,
  type ErrorDetails,
  type FieldFault,
} from '../../../contract/errors';

/** A request that the rules turn down. It reaches the client as `{ code, message }`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(API_ERRORS[code][1]);
  }
}

export const badField = (field: string, fault: FieldFault = 'invalid'): Refusal =>
  new Refusal('invalid_request', { fields: { [field]: fault } });

export function orRefuse<Value>(value: Value | null | undefined, code: ErrorCode): Value {
  if (value === null || value === undefined) throw new Refusal(code);
  return value;
}
