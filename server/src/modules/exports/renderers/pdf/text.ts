import type { TextStyle } from './theme.js';

type Document = PDFKit.PDFDocument;

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

/** Emoji, and the scripts that the embedded font lacks. pdfkit draws a box for each character. */
const UNPRINTABLE_PATTERN =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]|\p{Emoji_Presentation}/u;

const documentsWithUnprintableText = new WeakSet<Document>();

export function hasUnprintableText(document: Document): boolean {
  return documentsWithUnprintableText.has(document);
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
  document.font(style.font).fontSize(style.size);
  const fitsWidth = (line: string): boolean => document.widthOfString(line) <= width;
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
  document.font(style.font).fontSize(style.size).fillColor(style.color);
  lines.forEach((line, index) => {
    if (UNPRINTABLE_PATTERN.test(line)) documentsWithUnprintableText.add(document);
    const x = box.x + getAlignmentOffset(document, line, box);
    document.text(line, x, box.y + index * style.lineHeight, { lineBreak: false });
  });
  document.y = cursorY;
  return box.y + lines.length * style.lineHeight;
}

function getAlignmentOffset(document: Document, line: string, { width, align }: TextBox): number {
  if (align === 'right') return width - document.widthOfString(line);
  if (align === 'center') return (width - document.widthOfString(line)) / 2;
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
