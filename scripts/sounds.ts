/** Writes assets/sounds. */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { soundName, TAKES, VOICES } from '../src/tray/impacts/sounds';
import { SAMPLE_RATE, synthesise } from './sounds/synthesise';
import { encodeWav } from './sounds/wav';

const FOLDER = 'assets/sounds';

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER);
for (const voice of VOICES) {
  for (let take = 0; take < TAKES[voice]; take++) {
    const file = encodeWav(synthesise(voice, take), SAMPLE_RATE);
    writeFileSync(`${FOLDER}/${soundName(voice, take)}.wav`, file);
  }
}
