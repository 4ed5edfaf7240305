import path from 'node:path';
import fastify from 'fastify';
import { serveWeb } from '../../scripts/serveWeb';

/** The production build. `DIST` points the tests at one that was built elsewhere. */
export const DIST = path.resolve(process.env.DIST ?? path.join(__dirname, '../../dist'));

/** Serves the build on a free loopback port, alone or beside the routes that `server` has. */
export async function startSite({ server = fastify(), merchantUrl = '' } = {}) {
  await serveWeb(server, path.join(DIST, 'web'), merchantUrl);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const close = () => {
    server.server.closeAllConnections();
    return server.close();
  };
  return { url, close, server: server.server };
}
