import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod/v3';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** The most Hermes bytecode that a phone bundle may be. */
export const BYTECODE_BUDGET = 3_200_000;

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Where a platform's release bundle is, once built. */
export function releaseFiles(platform: Platform) {
  const folder = resolve('.cache/bundles', platform);
  return {
    folder,
    code: resolve(folder, 'index.js'),
    sourceMap: resolve(folder, 'index.js.map'),
    bytecode: resolve(folder, 'index.hbc'),
  };
}

/** Bundles and compiles with the flags that the Gradle and Xcode release builds use. */
export function buildRelease(platform: Platform): void {
  const { folder, code, sourceMap, bytecode } = releaseFiles(platform);
  mkdirSync(folder, { recursive: true });
  // Jest sets NODE_ENV to "test", under which Babel presets emit different code.
  const options = { env: { ...process.env, NODE_ENV: 'production' }, maxBuffer: Infinity };

  const metro = {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': code,
    'sourcemap-output': sourceMap,
    'assets-dest': folder,
  };
  const flags = Object.entries(metro).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags], options);

  const hermesc = HERMESC[process.platform] ?? 'linux64-bin/hermesc';
  execFileSync(
    resolve('node_modules/hermes-compiler/hermesc', hermesc),
    ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecode, code],
    options,
  );
}

export const bytecodeSize = (platform: Platform): number =>
  statSync(releaseFiles(platform).bytecode).size;

const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

/** The path of every file in a built bundle, with forward slashes. */
export function bundledFiles(platform: Platform): string[] {
  const json: unknown = JSON.parse(readFileSync(releaseFiles(platform).sourceMap, 'utf8'));
  return sourceMapSchema
    .parse(json)
    .sections.flatMap(({ map }) => map.sources)
    .map((path) => path.replaceAll('\\', '/'));
}
