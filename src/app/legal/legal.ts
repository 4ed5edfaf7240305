/** `npm run notices` writes the two data files: one from what ships, one from docs/privacy.md. */
import notices from './notices.json';
import privacy from './privacy.json';

/** One licence text, and everything that ships under it. */
export interface LicenceNotice {
  licence: string;
  /** `copyright` is empty where the work's licence file names no holder. */
  works: { name: string; copyright: string }[];
  /** Paragraphs, with a blank line between them. */
  text: string;
}

export interface PolicySection {
  /** Empty for the opening lines. */
  heading: string;
  paragraphs: string[];
}

export const NOTICES: readonly LicenceNotice[] = notices;

export const PRIVACY_POLICY: readonly PolicySection[] = privacy;
