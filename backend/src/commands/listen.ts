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

const DRAIN_MS = 20_000;
const IDLE_CHECK_MS = 100;

/** Closing alone would wait for each kept-alive connection that was busy at that moment. */
async function drain(app: FastifyInstance) {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close().finally(() => {
    clearInterval(closeIdle);
    clearTimeout(giveUp);
  });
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
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    throw new OperatorError(
      failureCode(error) === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what uses it, or set PORT.`
        : `Cannot listen where HOST and PORT say: ${error.message}`,
    );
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
    await drain(app);
    await stopUpkeep();
  }
}
