import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import manifest from '../package.json';
import { expect, test } from './support/fixtures';
import { expectDiceInSight } from './support/sight';
import { DIST } from './support/site';

let folder;
let child;

// Outside the checkout, with only the one module that is not bundled.
test.beforeEach(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dice-package-'));
  fs.mkdirSync(path.join(folder, 'node_modules'));
  const sqlite = 'node_modules/better-sqlite3';
  fs.symlinkSync(path.resolve(sqlite), path.join(folder, sqlite));
});

test.afterEach(async () => {
  child.kill();
  await once(child, 'exit');
  fs.rmSync(folder, { recursive: true });
});

/** Starts a program and resolves to the address that it prints. */
function start(script, env) {
  child = spawn(process.execPath, [script], { cwd: folder, env: { PORT: '0', ...env } });
  return new Promise((resolve, reject) => {
    let output = '';
    const read = (chunk) => {
      const [url] = /http:\/\/[\d.]+:\d+(?=\D)/.exec((output += chunk)) ?? [];
      if (url) resolve(url);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('exit', () => reject(new Error(output)));
  });
}

test("the tarball's command serves the app, and it rolls", async ({ player }) => {
  const tarball = execFileSync('npm', ['pack', '--silent', '--pack-destination', folder], {
    encoding: 'utf8',
  });
  execFileSync('tar', ['xzf', tarball.trim().split('\n').at(-1)], { cwd: folder });
  await player.open({ url: await start(path.join('package', manifest.bin['polyhedral-dice'])) });
  await player.add('d20');
  await player.roll();
  await expectDiceInSight(player, 1);
});

test("the built merchant and its command line run without the app's dependencies", async () => {
  fs.cpSync(path.join(DIST, 'merchant'), folder, { recursive: true });
  const url = await start('main.cjs', { GATEWAY: 'sandbox' });
  expect((await fetch(`${url}/health`)).status).toBe(200);
  const options = { cwd: folder, env: { GATEWAY: 'sandbox' }, encoding: 'utf8' };
  expect(execFileSync(process.execPath, ['shop.cjs', 'export'], options)).toMatch(/^paid_at,/);
});
