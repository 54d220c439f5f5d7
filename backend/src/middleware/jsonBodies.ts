import type { FastifyInstance } from 'fastify';

export const BODY_LIMIT_BYTES = 64 * 1024;

/** Takes JSON only. A call with nothing to say may send no body, with or without the JSON type. */
export function acceptJsonBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );
  app.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}
