import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { formatInZone, formatTimeZone } from '../../../../lib/time-format.js';
import type { ReportHeading } from '../../report/types.js';
import { SIMULATION_MARK } from '../simulation-mark.js';
import { drawText, hasUnprintableText } from './text.js';
import { COLORS, CONTENT_WIDTH, FONT_FILES, PAGE, TEXT_STYLES } from './theme.js';

type Document = PDFKit.PDFDocument;

const PAGE_NUMBER_WIDTH = 90;
const UNPRINTABLE_TEXT_NOTICE =
  'Boxes replace characters that only the CSV and Excel exports can show.';

/** Creates a document, lets `drawContent` fill it, then adds the marks that every page carries. */
export function renderDocument(
  title: string,
  heading: ReportHeading,
  drawContent: (document: Document) => void,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'LETTER',
    margins: { top: PAGE.top, bottom: 0, left: PAGE.margin, right: PAGE.margin },
    bufferPages: true,
    lang: 'en-US',
    info: {
      Title: `${heading.isSimulation ? `${SIMULATION_MARK}: ` : ''}${title}, ${heading.address}`,
      Author: heading.departmentName,
      Creator: 'Bugle',
      CreationDate: heading.generatedAt,
    },
  });
  for (const [name, path] of Object.entries(FONT_FILES)) document.registerFont(name, path);

  drawContent(document);

  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    if (heading.isSimulation) drawSimulationBand(document);
    drawFooter(document, title, heading, `Page ${pageIndex + 1} of ${pageCount}`);
  }
  document.end();
  return buffer(document);
}

/** Starts a new page unless `height` points remain on the current one. */
export function reserveHeight(document: Document, height: number): void {
  if (document.y + height > PAGE.bottom) document.addPage();
}

export function drawRule(
  document: Document,
  y: number,
  x = PAGE.margin,
  width = CONTENT_WIDTH,
): void {
  document
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke(COLORS.outline);
}

function drawSimulationBand(document: Document): void {
  document.rect(PAGE.margin, 20, CONTENT_WIDTH, 22).fill(COLORS.warningFill);
  drawText(
    document,
    `${SIMULATION_MARK} · Training exercise, not a real incident`,
    { ...TEXT_STYLES.value, font: 'bold', color: COLORS.warning },
    { x: PAGE.margin, y: 25, width: CONTENT_WIDTH, align: 'center' },
  );
}

function drawFooter(
  document: Document,
  title: string,
  heading: ReportHeading,
  pageNumber: string,
): void {
  const { address, departmentName, startedAt, timeZone } = heading;
  const { caption, label } = TEXT_STYLES;
  const box = { x: PAGE.margin, y: PAGE.bottom + 16, width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH };
  const date = formatInZone(startedAt, timeZone, 'MMM d, yyyy');
  drawRule(document, PAGE.bottom + 10);
  const y = drawText(document, [title, date, departmentName, address].join(' · '), caption, box);
  const notices = [`Times are ${formatTimeZone(startedAt, timeZone)}.`];
  if (hasUnprintableText(document)) notices.push(UNPRINTABLE_TEXT_NOTICE);
  drawText(document, notices.join(' '), caption, { ...box, y, width: CONTENT_WIDTH });
  drawText(document, pageNumber, label, { ...box, width: CONTENT_WIDTH, align: 'right' });
}
