import { readFileSync } from 'node:fs';
import type { PolicySection } from '../../src/app/legal/legal';
import { paragraphsOf } from './text';

/** docs/privacy.md, which keeps to headings and plain paragraphs, as the app shows it. */
export function readPolicy(): PolicySection[] {
  const sections: PolicySection[] = [{ heading: '', paragraphs: [] }];
  for (const paragraph of paragraphsOf(readFileSync('docs/privacy.md', 'utf8'))) {
    if (paragraph.startsWith('## ')) sections.push({ heading: paragraph.slice(3), paragraphs: [] });
    else if (!paragraph.startsWith('# ')) sections.at(-1)!.paragraphs.push(paragraph);
  }
  return sections;
}
