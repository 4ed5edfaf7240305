/** Takes off what comes with notation when it is pasted from a chat, a book or a web page. */
function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([/!]r(oll)?|roll\b|(?![^:]*\d?d\d)[^:[]+:) ?/i, '')
    .replace(/[.,; ]+$/, '')
    .replace(/^\[\[(.*)\]\]$|^[`"“]+(.*?)[`"”]+$/, '$1$2');
}

/** Reads text from left to right. Patterns must start with `^`. */
export class Scanner {
  private readonly text: string;
  position = 0;

  constructor(text: string) {
    this.text = tidy(text);
  }

  get rest(): string {
    return this.text.slice(this.position).trimStart();
  }

  get isAtSpace(): boolean {
    return this.text[this.position] === ' ';
  }

  sees(pattern: RegExp): boolean {
    return pattern.test(this.rest);
  }

  /** Moves past the pattern, and any space before it, if it comes next. */
  take(pattern: RegExp): RegExpExecArray | null {
    const { rest } = this;
    const match = pattern.exec(rest);
    if (match) this.position = this.text.length - rest.length + match[0].length;
    return match;
  }

  since(position: number): string {
    return this.text.slice(position, this.position).trim();
  }
}
