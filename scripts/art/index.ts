import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { SKINS } from '../../src/skins/skins';
import { writeGlyphAtlas } from './glyphAtlas';
import { previewShot } from './skinPreview';
import { inStudio } from './studio';

function save(path: string, picture: Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, picture);
  console.log(`${path} (${Math.ceil(picture.length / 1000)} kB)`);
}

async function main(): Promise<void> {
  await writeGlyphAtlas();
  await inStudio(async (shoot) => {
    for (const skin of SKINS)
      save(`assets/skins/${skin.id}.webp`, await shoot(previewShot(skin, 2)));
  });
}

void main();
