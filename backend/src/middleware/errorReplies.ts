import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  API_ERRORS,
  FIELD_FAULTS,
  type ErrorCode,
  type ErrorReply,
  type FieldFault,
} from '../../../contract/errors';
import { failureCode, rootCause } from '../db/database';
import { Refusal } from '../services/refusal';

const BY_STATUS: Record<number, ErrorCode> = {
  403: 'not_found',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};
const MOST_FIELDS = 20;
/** SQLSTATE classes 08 and 57 are lost connections and shutdowns; E… codes come from sockets. */
const UNREACHABLE_CODE = /^(08|57P|53300|E(?!RR_)[A-Z_]+$)/;
/** The driver gives these no code. */
const UNREACHABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered|Client was closed)/;

export function isDatabaseUnreachable(error: unknown): boolean {
  const cause = rootCause(error);
  return (
    UNREACHABLE_CODE.test(failureCode(error) ?? '') ||
    (cause instanceof Error && UNREACHABLE_MESSAGE.test(cause.message))
  );
}

/** What may be logged. Messages are left out: a database's can quote names, e-mails and hashes. */
export function describeFailure(error: unknown) {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const trace = cause.stack?.replace(cause.message, '').split('\n').slice(1);
  return { type: cause.name, code: failureCode(error), trace: trace?.map((frame) => frame.trim()) };
}

function fieldsOf({ validation = [], validationContext = 'body' }: FastifyError) {
  const faults = validation
    .slice(0, MOST_FIELDS)
    .map(({ instancePath, message }): [string, FieldFault] => [
      instancePath.slice(1).replaceAll('/', '.') || validationContext,
      FIELD_FAULTS.find((fault) => fault === message) ?? 'invalid',
    ]);
  return Object.fromEntries(faults.toReversed());
}

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  // An id that cannot exist is as absent as one that does not.
  if (error.validationContext === 'params') return new Refusal('not_found');
  if (error.validation) return new Refusal('invalid_request', { fields: fieldsOf(error) });
  const status = error.statusCode ?? 500;
  if (status >= 500)
    return new Refusal(isDatabaseUnreachable(error) ? 'unavailable' : 'server_error');
  const code = BY_STATUS[status];
  return code ? new Refusal(code) : new Refusal('invalid_request', { fields: { body: 'invalid' } });
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, details } = refusalFor(error);
  const [status] = API_ERRORS[code];
  if (status >= 500) {
    request.log.error(
      { route: request.routeOptions.url, failure: describeFailure(error) },
      message,
    );
  }
  return reply.code(status).send({ code, message, ...details } satisfies ErrorReply);
}
