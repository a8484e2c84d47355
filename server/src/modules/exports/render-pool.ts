import { extname } from 'node:path';

import { Piscina } from 'piscina';

import type { RenderTask } from './render-worker.js';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
/** Lowers the threads' scheduling priority, so that sync requests win a busy CPU. */
const NICE_INCREMENT = 10;

/** pdfkit lays out synchronously, and a long log would otherwise stall every device's sync. */
const renderPool = new Piscina<RenderTask, Uint8Array>({
  filename: new URL(`./render-worker${extname(import.meta.url)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: MAX_THREAD_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
  niceIncrement: NICE_INCREMENT,
});

export async function renderInWorker(task: RenderTask): Promise<Buffer> {
  const bytes = await renderPool.run(task);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
