import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod/v3';
import type { LicenceNotice } from '../../src/app/legal/legal';
import { ACKNOWLEDGED, NATIVE_WORKS } from './nativeWorks';
import { paragraphsOf } from './text';

interface Work {
  name: string;
  licence: string;
  copyright: string;
  /** Missing where a package ships no licence file. */
  text?: string;
}

const manifestSchema = z.object({ name: z.string(), license: z.string() });

const COPYRIGHT_LINE = /^[ \t]*Copyright (?:\(c\)|©|\d{4}).*$/gim;

/** A heading that only names the licence, which differs from one copy to the next. */
const TITLE = /^\W*(The )?(MIT|ISC|BSD[\w -]*) Licen[cs]e( \(MIT\))?\W*$/i;

const read = (path: string) => readFileSync(path, 'utf8');

/** Splits a licence file into its holders and its terms, so that equal terms are stored once. */
function parseLicence(file: string): Pick<Work, 'copyright' | 'text'> {
  // Some files are written as a source comment. The Apache licence ends in advice to authors.
  const [terms = ''] = file.replace(/^\/\/ ?/gm, '').split('END OF TERMS AND CONDITIONS');
  return {
    copyright: paragraphsOf((terms.match(COPYRIGHT_LINE) ?? []).join('\n\n')).join('\n'),
    text: paragraphsOf(terms.replace(COPYRIGHT_LINE, ''))
      .filter((paragraph) => !TITLE.test(paragraph))
      .join('\n\n'),
  };
}

function packageWork(folder: string): Work {
  const { name, license } = manifestSchema.parse(JSON.parse(read(`${folder}/package.json`)));
  const file = readdirSync(folder)
    .sort()
    .find((entry) => /^licen[cs]e/i.test(entry));
  return {
    name,
    licence: license,
    ...(file ? parseLicence(read(`${folder}/${file}`)) : { copyright: '' }),
  };
}

function fontWorks(): Work[] {
  return readdirSync('assets/fonts')
    .filter((file) => file.endsWith('-OFL.txt'))
    .map((file) => ({
      name: `${file.replace('-OFL.txt', '')} (font)`,
      licence: 'OFL-1.1',
      ...parseLicence(read(`assets/fonts/${file}`)),
    }));
}

const nativeWorks = (): Work[] =>
  Object.entries(NATIVE_WORKS).flatMap(([licence, works]) => {
    const file = `scripts/notices/licences/${licence}.txt`;
    const terms = existsSync(file) && { text: paragraphsOf(read(file)).join('\n\n') };
    return Object.entries(works).map(([name, copyright]) => ({
      name,
      licence,
      copyright,
      ...terms,
    }));
  });

/** Two copies of a licence are the same when their letters are. */
const wording = (text: string) => text.toLowerCase().replace(/https?|[^a-z]/g, '');

/** The notices for the packages in `folders`, the fonts and the native code. */
export function collectNotices(folders: string[]): LicenceNotice[] {
  const works = [...folders.map(packageWork), ...fontWorks(), ...nativeWorks()];
  works.sort((a, b) => a.name.localeCompare(b.name, 'en'));

  const byWording = new Map<string, LicenceNotice>();
  for (const { licence, text, name, copyright } of works) {
    if (text === undefined) continue;
    const notice = byWording.get(wording(text)) ?? { licence, works: [], text };
    byWording.set(wording(text), notice);
    if (notice.works.at(-1)?.name !== name) notice.works.push({ name, copyright });
  }
  const notices = [...byWording.values()].sort((a, b) => b.works.length - a.works.length);

  for (const { licence, text, name, copyright } of works) {
    if (text !== undefined) continue;
    const commonest = notices.find((notice) => notice.licence === licence);
    if (!commonest) throw new Error(`No copy of the ${licence} licence was found for ${name}`);
    commonest.works.push({ name, copyright });
  }
  return [...notices, ACKNOWLEDGED];
}
