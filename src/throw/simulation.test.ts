import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { runThrow } from './playback';
import { mixed } from './testing/handfuls';
import { throwsOf } from './testing/series';

/** Rewrites a script so that it calls `created()` whenever it makes an object, array or closure. */
function countCreations({ types }) {
  const wrapped = new WeakSet();
  const wrap = (place) => {
    if (wrapped.has(place.node)) return;
    wrapped.add(place.node);
    const call = types.callExpression(types.identifier('created'), []);
    place.replaceWith(types.sequenceExpression([call, place.node]));
  };
  const makers = 'ObjectExpression|ArrayExpression|NewExpression|TemplateLiteral';
  return {
    visitor: {
      [`${makers}|ArrowFunctionExpression|FunctionExpression`]: wrap,
      // Iterators and the built-in methods make their objects out of sight.
      ForOfStatement: (place) => wrap(place.get('right')),
      VariableDeclarator: (place) => place.get('id').isArrayPattern() && wrap(place.get('init')),
      CallExpression(place) {
        const { callee } = place.node;
        const isMethod = types.isMemberExpression(callee) && callee.object.name !== 'Math';
        if (isMethod && callee.property.name !== 'onSolved') wrap(place);
      },
    },
  };
}

test('after release, no frame creates an object: not in the step, a nudge or an impact', () => {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'playback.ts')],
    bundle: true,
    globalName: 'roll',
    write: false,
  });
  const options = { configFile: false, sourceType: 'script', plugins: [countCreations] };
  const script = `${transformSync(outputFiles[0].text, options).code}; roll`;
  let creations = 0;
  const { startPlayback, advance } = runInNewContext(script, { created: () => creations++ });

  const resting = { count: 15, layout: 'tidy' };
  const series = { handful: mixed(30), resting, aspect: 1, rolls: 30, seed: 1 };
  const playbacks = [...throwsOf(series)].map(startPlayback);
  expect(creations).toBeGreaterThan(0);
  creations = 0;
  for (const playback of playbacks) {
    advance(playback, 0.2);
    while (!playback.done) advance(playback, 1 / 60);
  }
  const nudged = playbacks
    .flatMap(({ simulation }) => simulation.watches)
    .filter(({ nudges }) => nudges > 0);
  expect(new Set(nudged.map(({ high }) => high))).toEqual(new Set([false, true]));
  expect(creations).toBe(0);
});

// Hermes is on npm only for x86.
const onHermes = process.arch === 'x64' ? test : test.skip;

onHermes(
  'a seed gives the same poses to the last bit on Hermes as on V8',
  () => {
    const { buildForHermes } = require('../../bench/hermes');
    const series = { count: 10, rolls: 10, seed: 1 };
    const { output } = buildForHermes(path.join(__dirname, 'testing/playOnHermes.ts'))(series);
    const throws = [...throwsOf({ ...series, handful: mixed(series.count), aspect: 1 })];
    expect(output).toBe(JSON.stringify(throws.map((thrown) => runThrow(thrown).poses)));
  },
  60_000,
);
