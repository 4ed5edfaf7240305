import { DIE_COLORS } from '../dice/dieColor';
import { createRenderer, drawScene } from './renderer';
import { scenesOfThrow } from './testing/tumbling';

/** Stands in for Skia, a canvas and whatever they return, and logs each call. */
function spy(calls, name = '') {
  return new Proxy(() => {}, {
    get: (_, property) => spy(calls, String(property)),
    apply() {
      calls.push(name);
      return spy(calls);
    },
  });
}

/** The Skia calls of a scene's second frame. */
function callsFor(scene) {
  const calls = [];
  const renderer = createRenderer(spy(calls));
  drawScene(renderer, spy(calls), scene);
  calls.length = 0;
  drawScene(renderer, spy(calls), scene);
  return calls;
}

const [THIRTY] = scenesOfThrow(Array(30).fill('d20'), 1);

test('a frame of thirty dice takes at most 12 Skia calls a die, the tray included', () => {
  expect(callsFor(THIRTY).length).toBeLessThanOrEqual(12 * 30);
});

test('so does a frame of fifteen d100 with their tags', () => {
  const bodies = THIRTY.bodies.map((_, index) => ({
    kind: index % 2 ? 'units' : 'tens',
    pair: index >> 1,
    scale: 1,
  }));
  expect(callsFor({ ...THIRTY, bodies, shelfEdge: 4 }).length).toBeLessThanOrEqual(12 * 30);
});

test('a frame compiles nothing, and disposes of each shader that it makes', () => {
  const calls = callsFor(THIRTY);
  const count = (pattern) => calls.filter((name) => pattern.test(name)).length;
  expect(count(/^Make/)).toBe(0);
  expect(count(/^dispose$/)).toBe(count(/^makeShader/));
});

test('no colour compiles a shader', () => {
  const calls = [];
  const renderer = createRenderer(spy(calls));
  drawScene(renderer, spy(calls), THIRTY);
  calls.length = 0;
  const bodies = THIRTY.bodies.map((body, at) => ({
    ...body,
    color: DIE_COLORS[at],
    dimmed: true,
  }));
  drawScene(renderer, spy(calls), { ...THIRTY, bodies });
  expect(calls).not.toContain('Make');
});

test.each([0, NaN, 10])('a view %d wide draws nothing', (width) => {
  expect(callsFor({ ...THIRTY, width })).toEqual([]);
});

test('a die at scale 0 is not drawn', () => {
  const bodies = THIRTY.bodies.map((body) => ({ ...body, scale: 0 }));
  expect(callsFor({ ...THIRTY, bodies })).toEqual(callsFor({ ...THIRTY, bodies: [] }));
});
