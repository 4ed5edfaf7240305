import { readdirSync, readFileSync } from 'node:fs';
import { SOUND_NAMES, soundName, TAKES, VOICES } from '../../src/tray/impacts/sounds';
import { SAMPLE_RATE, synthesise } from './synthesise';

const fileOf = (name) => readFileSync(`assets/sounds/${name}.wav`);
const takesOf = (voice) =>
  Array.from({ length: TAKES[voice] }, (_, take) => soundName(voice, take));
const sum = (values) => values.reduce((a, b) => a + b, 0);
const energy = (samples) => sum(samples.map((sample) => sample * sample));

function samplesOf(name) {
  const data = fileOf(name).subarray(44);
  return Array.from({ length: data.length / 2 }, (_, i) => data.readInt16LE(2 * i) / 32_767);
}

/** The power-weighted mean frequency, by Goertzel's recurrence every 20 Hz. */
function centroid(samples) {
  let [weighted, total] = [0, 0];
  for (let hertz = 20; hertz < SAMPLE_RATE / 2; hertz += 20) {
    const feedback = 2 * Math.cos((2 * Math.PI * hertz) / SAMPLE_RATE);
    let [last, before] = [0, 0];
    for (const sample of samples) {
      const next = sample + feedback * last - before;
      before = last;
      last = next;
    }
    const power = last * last + before * before - feedback * last * before;
    weighted += hertz * power;
    total += power;
  }
  return weighted / total;
}

test('the folder holds the sounds that the app names, in under 150 kB', () => {
  expect(readdirSync('assets/sounds').sort()).toEqual(SOUND_NAMES.map((n) => `${n}.wav`).sort());
  expect(sum(SOUND_NAMES.map((name) => fileOf(name).length))).toBeLessThan(150_000);
});

describe.each(VOICES)('%s', (voice) => {
  const takes = takesOf(voice).map(samplesOf);

  test('is what the script makes', () => {
    takes.forEach((samples, take) => {
      const made = synthesise(voice, take);
      expect(samples).toHaveLength(made.length);
      expect(Math.max(...samples.map((sample, i) => Math.abs(sample - made[i])))).toBeLessThan(
        1e-4,
      );
    });
  });

  test('is loud without clipping, has no offset, and starts and ends in silence', () => {
    for (const samples of takes) {
      const peak = Math.max(...samples.map(Math.abs));
      expect(peak).toBeGreaterThan(0.5);
      expect(peak).toBeLessThan(0.9);
      expect(Math.abs(sum(samples) / samples.length)).toBeLessThan(0.001);
      expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
    }
  });

  test('lies in its own part of the spectrum', () => {
    const [low, high] = {
      felt: [300, 800],
      wall: [900, 2000],
      die: [2800, 5500],
      coin: [3500, 7000],
      tick: [900, 2000],
    }[voice];
    for (const hertz of takes.map(centroid)) {
      expect(hertz).toBeGreaterThan(low);
      expect(hertz).toBeLessThan(high);
    }
  });

  test(voice === 'coin' ? 'rings on' : 'dies away at once', () => {
    for (const samples of takes) {
      const lateShare = energy(samples.slice(0.04 * SAMPLE_RATE)) / energy(samples);
      if (voice === 'coin') expect(lateShare).toBeGreaterThan(0.04);
      else expect(lateShare).toBeLessThan(0.01);
    }
  });

  test('has no two takes alike', () => {
    takes.forEach((a, index) => {
      for (const b of takes.slice(index + 1)) {
        const correlation =
          sum(a.map((sample, i) => sample * b[i])) / Math.sqrt(energy(a) * energy(b));
        expect(correlation).toBeLessThan(0.8);
      }
    });
  });
});
