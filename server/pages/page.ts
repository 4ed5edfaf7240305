import type { FastifyReply } from 'fastify';

/** Nothing that a request says is written into a page: all of it is the merchant's own text. */
export interface Page {
  status?: number;
  title: string;
  /** HTML, under the title. */
  body: string;
  /** Shows the banner that says no money moves. */
  test?: boolean;
  /** Where the browser goes on to by itself. */
  forwardTo?: string;
}

// The app's colours, from LOOK.md.
const STYLE = `
  * { box-sizing: border-box; margin: 0 }
  html { color-scheme: dark; background: #15110E; color: #F4EBDD; font: 1rem/1.45 system-ui, sans-serif }
  body { min-height: 100dvh; display: flex; flex-direction: column }
  header { background: #E8B257; color: #21160A; padding: 8px 16px; text-align: center; font-weight: 600; font-size: .9rem }
  main { margin: auto; width: 100%; max-width: 420px; padding: 20px; display: grid; gap: clamp(10px, 2vh, 16px); text-align: center }
  svg { justify-self: center; width: clamp(48px, 11vh, 88px); fill: #17402F; stroke: #E8B257; stroke-width: 1.5; stroke-linejoin: round }
  h1 { font: 600 1.7rem/1.15 Georgia, serif }
  p, small { color: #B3A592; text-wrap: balance }
  strong { color: #F4EBDD }
  a { color: #E8B257 }
  dl { display: flex; justify-content: space-between; align-items: center; gap: 16px; padding: 12px 0; border-block: 1px solid #3A3028; text-align: left }
  dd { font-size: 1.4rem; font-weight: 600 }
  small { display: block; font-size: .85rem; overflow-wrap: anywhere }
  form { display: grid; grid-template-columns: 1fr 1fr; gap: 10px }
  button, .button { display: grid; place-items: center; min-height: 48px; padding: 8px; border: 1px solid #857564; border-radius: 10px; background: #221C17; color: inherit; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
  button:hover, button:active { background: #332A22 }
  .wide { grid-column: 1 / -1 }
  .main { background: #E8B257; border-color: #E8B257; color: #21160A }
  .main:hover, .main:active { background: #CC963C }
  :focus-visible { outline: 2px solid #F4EBDD; outline-offset: 2px }
`;

const D20 = `<svg viewBox="0 0 48 48" aria-hidden="true">
  <path d="M24 2 43 13v22L24 46 5 35V13Z"/>
  <path fill="none" d="M24 10.5 35.7 30.8H12.3ZM24 2v8.5L5 13l7.3 17.8L5 35M24 10.5 43 13l-7.3 17.8L43 35M12.3 30.8 24 46l11.7-15.2"/>
</svg>`;

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply.code(page.status ?? 200).headers({
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy':
      "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  }).send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${page.forwardTo ? `<meta http-equiv="refresh" content="0; url=${page.forwardTo}">` : ''}
<link rel="icon" href="data:,">
<title>${page.title} · Polyhedral Dice</title>
<style>${STYLE}</style>
${page.test ? '<header>Sandbox. No money moves.</header>' : ''}
<main>${D20}<h1>${page.title}</h1>${page.body}</main>
</html>`);
}
