import fs from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Adds a web build's files to a server, with the page told where its merchant is. */
export async function serveWeb(server: FastifyInstance, folder: string, merchantUrl: string) {
  const page = fs
    .readFileSync(path.join(folder, 'index.html'), 'utf8')
    .replace(/(?<=name="merchant-url" content=")[^"]*/, merchantUrl);
  for (const url of ['/', '/index.html']) {
    server.get(url, (_, reply) => reply.type('text/html; charset=utf-8').send(page));
  }
  await server.register(fastifyStatic, { root: folder, preCompressed: true });
  // An asset's name carries a hash of its content.
  await server.register(fastifyStatic, {
    root: path.join(folder, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
    decorateReply: false,
  });
}
