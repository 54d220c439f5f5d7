import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { failureCode } from '../db/database';
import { describeFailure } from '../middleware/errorReplies';
import { OperatorError } from '../operatorError';
import type { Context } from '../services/context';
import { startUpkeep } from '../services/upkeep';

interface Listening {
  host: string;
  port: number;
  onReady(url: string): void | Promise<void>;
}

/** Serves until SIGTERM or SIGINT, then lets the requests under way finish. */
export async function serveUntilStopped(
  app: FastifyInstance,
  context: Context,
  { host, port, onReady }: Listening,
) {
  await context.bank.freshCatalog();
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (failureCode(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Stop what uses it, or set PORT.`);
  }
  const stopUpkeep = startUpkeep(context, (error) =>
    app.log.error({ failure: describeFailure(error) }, 'Upkeep failed'),
  );
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  try {
    await onReady(
      `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`,
    );
    await stopSignal;
  } finally {
    await app.close();
    await stopUpkeep();
  }
}
