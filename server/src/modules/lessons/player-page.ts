import type { FileResponse } from '../../http/route.js';
import { getCspHashSource } from '../../lib/csp-hash.js';
import type { LessonMedia } from './service.js';

const STYLE = `
  html, body { height: 100%; margin: 0; background: #05080d; }
  video { display: block; width: 100%; height: 100%; }
`;

// The page tells its host, a web view or a parent frame, "ready", "watched" or "error".
const SCRIPT = `
  const WATCHED_FRACTION = 0.9;
  const video = document.querySelector('video');
  let isWatched = false;
  function postEvent(name) {
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(name);
    else window.parent.postMessage(name, '*');
  }
  video.addEventListener('loadedmetadata', () => postEvent('ready'));
  video.addEventListener('error', () => postEvent('error'));
  video.addEventListener('timeupdate', () => {
    if (isWatched || !(video.currentTime >= video.duration * WATCHED_FRACTION)) return;
    isWatched = true;
    postEvent('watched');
  });
  video.src = 'video' + location.search;
`;

/** The page holds no lesson text, so there is nothing to escape: the app shows the title. */
export function renderPlayerPage(
  media: LessonMedia,
  grantQuery: string,
  frameOrigins: string[],
): FileResponse {
  const poster = media.thumbnail ? ` poster="thumbnail?${grantQuery}"` : '';
  const track = media.captions
    ? `<track kind="captions" srclang="en" label="English" src="captions?${grantQuery}">`
    : '';
  const policy = [
    `default-src 'none'`,
    `media-src 'self'`,
    // Built-in video controls draw their icons from data and blob URLs.
    `img-src 'self' data: blob:`,
    `style-src ${getCspHashSource(STYLE)}`,
    `script-src ${getCspHashSource(SCRIPT)}`,
    `frame-ancestors ${["'self'", ...frameOrigins].join(' ')}`,
  ];
  return {
    contentType: 'text/html; charset=utf-8',
    headers: { 'Content-Security-Policy': policy.join('; ') },
    content: `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Lesson</title>
<style>${STYLE}</style>
<video controls autoplay playsinline controlslist="nodownload"${poster}>${track}</video>
<script>${SCRIPT}</script>
</html>`,
  };
}
