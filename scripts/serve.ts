#!/usr/bin/env node
// Built into dist/serve.cjs: the web app beside it and the sandbox merchant, on one loopback origin.
import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { createSandboxMerchant } from '../server/sandboxMerchant';
import { serveWeb } from './serveWeb';

async function main(): Promise<void> {
  const port = process.env.PORT?.trim() || '8080';
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${port}"`);
  }
  const server = await createSandboxMerchant('data/sandbox.sqlite');
  await serveWeb(server, path.join(__dirname, 'web'), '/');
  const url = await server.listen({ host: '127.0.0.1', port: Number(port) });
  closeWithGrace(() => server.close());
  console.log(`Roll dice at ${url}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const isTaken = error.code === 'EADDRINUSE';
  console.error(isTaken ? 'That port is in use. Set PORT to another one.' : error.message);
  process.exit(1);
});
