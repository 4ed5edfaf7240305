import type { Server, Socket } from 'node:net';

/** Returns a function that gives the bytes written so far to connections made after this call. */
export function countBytesSent(server: Server): () => number {
  const sockets: Socket[] = [];
  server.on('connection', (socket) => sockets.push(socket));
  return () => sockets.reduce((sum, { bytesWritten }) => sum + bytesWritten, 0);
}
