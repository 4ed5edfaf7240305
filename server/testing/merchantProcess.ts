import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** What `npm run merchant` runs, with only these variables set, on a free loopback port. */
export function spawnMerchant(env, args = ['server/main.ts']) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: join(__dirname, '../..'),
    env: { PORT: '0', RATE_LIMIT: '1000000', ...env },
  });
  let output = '';
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  const listening = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const origin = /listening at (http:[^"]+)"/.exec(output)?.[1];
        if (origin) resolve(origin);
      });
    }
  });
  return {
    exited,
    origin: () =>
      Promise.race([listening, exited.then(() => Promise.reject(new Error(`Exited: ${output}`)))]),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
