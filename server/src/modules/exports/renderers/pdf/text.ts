import { isPrintable, splitFontRuns } from './font-runs.js';
import type { TextStyle } from './theme.js';

type Document = PDFKit.PDFDocument;

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

const documentsWithUnprintableText = new WeakSet<Document>();

export function hasUnprintableText(document: Document): boolean {
  return documentsWithUnprintableText.has(document);
}

function measureLine(document: Document, line: string, style: TextStyle): number {
  return splitFontRuns(line, style.font).reduce(
    (width, { text, font }) => width + document.font(font, style.size).widthOfString(text),
    0,
  );
}

/**
 * Breaks `text` into lines no wider than `width`. Callers draw the lines themselves, because
 * pdfkit's own wrapping adds pages as it goes and cannot continue several columns side by side.
 */
export function wrapText(
  document: Document,
  text: string,
  style: TextStyle,
  width: number,
): string[] {
  const fitsWidth = (line: string): boolean => measureLine(document, line, style) <= width;
  return text
    .normalize('NFC')
    .split(/\r\n|\r|\n/)
    .flatMap((paragraph) => {
      const words = paragraph
        .split(/[\s\p{Cc}]+/u)
        .flatMap((word) =>
          fitsWidth(word) ? [word] : joinWhileFitting(Array.from(word), '', fitsWidth),
        );
      return joinWhileFitting(words, ' ', fitsWidth);
    });
}

function joinWhileFitting(
  parts: string[],
  separator: string,
  fitsWidth: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    const extendedLine = line ? line + separator + part : part;
    if (line && !fitsWidth(extendedLine)) {
      lines.push(line);
      line = part;
    } else {
      line = extendedLine;
    }
  }
  return [...lines, line];
}

/** Draws `lines` without moving the document's cursor, and returns the y coordinate below them. */
export function drawLines(
  document: Document,
  lines: string[],
  style: TextStyle,
  box: TextBox,
): number {
  const cursorY = document.y;
  document.fillColor(style.color);
  lines.forEach((line, index) => {
    if (!isPrintable(line)) documentsWithUnprintableText.add(document);
    const y = box.y + index * style.lineHeight;
    let x = box.x + getAlignmentOffset(document, line, style, box);
    for (const { text, font } of splitFontRuns(line, style.font)) {
      document.font(font, style.size).text(text, x, y, { lineBreak: false });
      x += document.widthOfString(text);
    }
  });
  document.y = cursorY;
  return box.y + lines.length * style.lineHeight;
}

function getAlignmentOffset(
  document: Document,
  line: string,
  style: TextStyle,
  { width, align }: TextBox,
): number {
  if (align === 'right') return width - measureLine(document, line, style);
  if (align === 'center') return (width - measureLine(document, line, style)) / 2;
  return 0;
}

/** Draws wrapped text, cut with an ellipsis after `maxLineCount` lines. Returns the y below it. */
export function drawText(
  document: Document,
  text: string,
  style: TextStyle,
  box: TextBox,
  maxLineCount = 1,
): number {
  const lines = wrapText(document, text, style, box.width);
  const visibleLines = lines
    .slice(0, maxLineCount)
    .map((line, index) =>
      index === maxLineCount - 1 && lines.length > maxLineCount ? `${line}…` : line,
    );
  return drawLines(document, visibleLines, style, box);
}
