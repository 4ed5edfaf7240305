/**
 * Writes the data of the Notices and Privacy screens. With `--check` it writes nothing, reads the
 * phone bundles as they were last built, and fails if a file is out of date.
 */
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { buildRelease, PLATFORMS } from './bundle/release';
import { collectNotices } from './notices/collect';
import { readPolicy } from './notices/policy';
import { shippedPackages } from './notices/shipped';

async function main(checkOnly: boolean) {
  if (!checkOnly) PLATFORMS.forEach(buildRelease);
  const files = {
    'src/app/legal/notices.json': collectNotices(await shippedPackages()),
    'src/app/legal/privacy.json': readPolicy(),
  };
  for (const [filepath, data] of Object.entries(files)) {
    const json = await format(JSON.stringify(data), {
      ...(await resolveConfig(filepath)),
      filepath,
    });
    if (!checkOnly) writeFileSync(filepath, json);
    else if (readFileSync(filepath, 'utf8') !== json) {
      console.error(`${filepath} is out of date. Run \`npm run notices\`.`);
      process.exitCode = 1;
    }
  }
}

void main(process.argv.includes('--check'));
