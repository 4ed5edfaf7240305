import { uniform, wordsFrom } from '../../src/throw/random';
import { seededRandom } from '../../src/throw/testing/seededRandom';
import { TAKES, type Voice, VOICES } from '../../src/tray/impacts/sounds';
import { type Mode, RECIPES } from './voices';

export const SAMPLE_RATE = 32_000;

/** A voice's takes are spread over this ratio of pitch: dice come in sizes. */
const PITCH_SPREAD = 1.2;

/** Every sound ends in a fade this long, because a cut would click. */
const FADE_MS = 15;

const samplesIn = (ms: number) => Math.max(1, Math.round((ms * SAMPLE_RATE) / 1000));

type Draw = (low: number, high: number) => number;

/** Modal synthesis: the force of the contact drives a few resonators. Samples run from −1 to 1. */
export function synthesise(voice: Voice, take: number): Float64Array {
  const next = wordsFrom(seededRandom(VOICES.indexOf(voice) * 100 + take));
  const draw: Draw = (low, high) => uniform(next, low, high);
  const { lengthMs, contactMs, scuff, modes, peak } = RECIPES[voice];
  const pitch = PITCH_SPREAD ** (take / (TAKES[voice] - 1) - 0.5);

  const force = contactForce(samplesIn(lengthMs), samplesIn(contactMs), draw);
  const parts = modes.map((mode) =>
    // Where a die is struck decides how strongly each mode rings.
    scaledTo(
      mode.level * draw(0.55, 1),
      resonate(force, mode.hertz * pitch * draw(0.97, 1.03), mode.decayMs * draw(0.8, 1.15)),
    ),
  );
  parts.push(scuffNoise(force.length, scuff, draw));

  const mixed = force.map((_, index) => {
    const fade = Math.min(1, (force.length - 1 - index) / samplesIn(FADE_MS));
    return fade * parts.reduce((sum, part) => sum + part[index]!, 0);
  });
  return scaledTo(peak, mixed);
}

/** Two half-sine pushes: a die lands on a corner, and an edge slaps down just after. */
function contactForce(length: number, contact: number, draw: Draw): Float64Array {
  const force = new Float64Array(length);
  const slap = { start: samplesIn(draw(5, 16)), level: draw(0.15, 0.45) };
  for (const { start, level } of [{ start: 1, level: 1 }, slap]) {
    for (let index = 0; index < contact; index++) {
      force[start + index] = level * Math.sin((Math.PI * (index + 0.5)) / contact);
    }
  }
  return force;
}

function scuffNoise(length: number, { hertz, decayMs, level }: Mode, draw: Draw): Float64Array {
  const burst = Float64Array.from(
    { length },
    (_, index) => draw(-1, 1) * (1 - Math.exp(-index / 4)) * Math.exp(-index / samplesIn(decayMs)),
  );
  // A resonator that dies away in half a cycle is a broad band-pass filter.
  return scaledTo(level, resonate(burst, hertz, 500 / hertz));
}

/** Two poles at r·e^(±iω), and zeros at ±1 so that no constant offset gets through. */
function resonate(input: Float64Array, hertz: number, decayMs: number): Float64Array {
  const r = Math.exp(-1000 / (decayMs * SAMPLE_RATE));
  const feedback = 2 * r * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
  const output = new Float64Array(input.length);
  input.forEach((sample, n) => {
    output[n] =
      sample - (input[n - 2] ?? 0) + feedback * (output[n - 1] ?? 0) - r * r * (output[n - 2] ?? 0);
  });
  return output;
}

function scaledTo(peak: number, samples: Float64Array): Float64Array {
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}
