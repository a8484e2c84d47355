import type { FileResponse } from '../../../http/route.js';
import { getCspHashSource } from '../../../lib/csp-hash.js';
import { Html, html } from './html.js';
import { PAGE_SCRIPT } from './script.js';
import { PAGE_STYLES } from './styles.js';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${getCspHashSource(PAGE_SCRIPT)}`,
  `style-src ${getCspHashSource(PAGE_STYLES)}`,
  "connect-src 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

// Built outside the html tag, whose whitespace Prettier rewrites; the hashes cover whitespace.
const STYLE_ELEMENT = new Html(`<style>${PAGE_STYLES}</style>`);
const SCRIPT_ELEMENT = new Html(`<script>${PAGE_SCRIPT}</script>`);

export function renderPage(
  title: string,
  content: Html,
  { isLive }: { isLive: boolean },
): FileResponse {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Bugle</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <div id="report">${content}</div>
        ${isLive && SCRIPT_ELEMENT}
      </body>
    </html>`;
  return {
    content: page.markup,
    contentType: 'text/html; charset=utf-8',
    headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'X-Robots-Tag': 'noindex' },
  };
}

export function renderEndedPage(): FileResponse {
  const content = html`<main class="ended">
    <h1>This link no longer works</h1>
    <p class="muted">
      Sharing was stopped, or the incident closed more than 24 hours ago. Ask command for a new
      link.
    </p>
  </main>`;
  return renderPage('Link ended', content, { isLive: false });
}
