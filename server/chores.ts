import type { FastifyInstance } from 'fastify';

/** Does `work` now and then at intervals, until the server closes. Resolves after the first time. */
export function repeatChore(
  app: FastifyInstance,
  name: string,
  intervalMs: number,
  work: () => Promise<void>,
): Promise<void> {
  let running: Promise<void> | undefined;
  const run = () =>
    (running ??= work()
      .catch((error) => app.log.error(error, `Could not ${name}`))
      .finally(() => (running = undefined)));

  const timer = setInterval(run, intervalMs);
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await running;
  });
  return run();
}
