import { formatInZone } from '../../../../lib/time-format.js';
import type {
  IncidentReport,
  ReportField,
  ReportHeading,
  ReportPhoto,
  ReportTable,
} from '../../report/types.js';
import {
  type CellFormatter,
  createFieldFormatter,
  createTableCellFormatter,
} from './cell-format.js';
import { drawRule, renderDocument } from './document.js';
import { drawPhotos } from './photos.js';
import { drawSectionTitle, drawTable } from './table.js';
import { drawText } from './text.js';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme.js';

type Document = PDFKit.PDFDocument;

const TITLE = 'Incident report';
const TILE = { height: 46, gap: 6, padding: 8 };
/** The first tile holds the duration, which can pass 100 hours. */
const FIRST_TILE_EXTRA_WIDTH = 30;
const DETAIL_COLUMN_COUNT = 3;
/** Enough for the longest address. */
const MAX_DETAIL_LINE_COUNT = 16;
const SIGNATURE_HEIGHT = 84;

export function renderIncidentReportPdf(
  report: IncidentReport,
  photos: ReportPhoto[],
  log: ReportTable,
): Promise<Buffer> {
  const { heading } = report;
  const formatCell = createTableCellFormatter(heading);
  const formatField = createFieldFormatter(heading);
  return renderDocument(TITLE, heading, (document) => {
    drawTitle(document, heading);
    drawTotals(document, report.totals, formatField);
    drawDetails(document, report.details, formatField);
    for (const section of report.sections) drawTable(document, section, formatCell);
    drawPhotos(document, photos, formatCell);
    drawTable(document, log, formatCell);
    drawSignatures(document, heading, formatField);
  });
}

function drawTitle(document: Document, heading: ReportHeading): void {
  const box = { x: PAGE.margin, y: PAGE.top, width: CONTENT_WIDTH };
  const overline = { ...TEXT_STYLES.value, font: 'bold', color: COLORS.danger } as const;
  const status = heading.closedAt ? TITLE : `${TITLE} · Preliminary, still active`;
  const date = formatInZone(heading.startedAt, heading.timeZone, 'EEEE, MMMM d, yyyy');

  drawText(document, heading.departmentName.toUpperCase(), overline, { ...box, width: 300 });
  let y = drawText(document, status, TEXT_STYLES.value, { ...box, align: 'right' });
  document.rect(PAGE.margin, y + 4, CONTENT_WIDTH, 1.5).fill(COLORS.danger);
  y = drawText(document, heading.address, TEXT_STYLES.title, { ...box, y: y + 18 }, 3);
  document.y = drawText(
    document,
    `${heading.incidentType} · ${date}`,
    TEXT_STYLES.subtitle,
    { ...box, y },
    2,
  );
}

function drawTotals(document: Document, totals: ReportField[], formatField: CellFormatter): void {
  const top = document.y + 12;
  const gapsWidth = TILE.gap * (totals.length - 1);
  const baseWidth = (CONTENT_WIDTH - FIRST_TILE_EXTRA_WIDTH - gapsWidth) / totals.length;
  let x = PAGE.margin;
  totals.forEach(({ label, value }, index) => {
    const width = index === 0 ? baseWidth + FIRST_TILE_EXTRA_WIDTH : baseWidth;
    document.roundedRect(x, top, width, TILE.height, 5).fill(COLORS.fill);
    const box = { x: x + TILE.padding, y: top + TILE.padding, width: width - TILE.padding };
    const y = drawText(document, formatField(value), TEXT_STYLES.total, box);
    drawText(document, label, TEXT_STYLES.label, { ...box, y });
    x += width + TILE.gap;
  });
  document.y = top + TILE.height;
}

function drawDetails(document: Document, details: ReportField[], formatField: CellFormatter): void {
  const columnWidth = CONTENT_WIDTH / DETAIL_COLUMN_COUNT;
  drawSectionTitle(document, 'Summary');
  for (let firstIndex = 0; firstIndex < details.length; firstIndex += DETAIL_COLUMN_COUNT) {
    drawRule(document, document.y);
    const bottoms = details
      .slice(firstIndex, firstIndex + DETAIL_COLUMN_COUNT)
      .map(({ label, value }, columnIndex) => {
        const offset = columnIndex * columnWidth;
        const isLastField = firstIndex + columnIndex === details.length - 1;
        const width = isLastField ? CONTENT_WIDTH - offset : columnWidth - 8;
        const box = { x: PAGE.margin + offset, y: document.y + 5, width };
        const y = drawText(document, label, TEXT_STYLES.label, box);
        return drawText(
          document,
          formatField(value),
          TEXT_STYLES.value,
          { ...box, y },
          MAX_DETAIL_LINE_COUNT,
        );
      });
    document.y = Math.max(...bottoms) + 5;
  }
}

function drawSignatures(
  document: Document,
  heading: ReportHeading,
  formatField: CellFormatter,
): void {
  drawSectionTitle(document, 'Sign-off', SIGNATURE_HEIGHT);
  const width = (CONTENT_WIDTH - 24) / 2;
  const y = document.y + 32;
  const labels = [
    `Prepared by ${heading.preparer.name}, ${formatField(heading.generatedAt)}`,
    'Reviewed by (name, signature and date)',
  ];
  labels.forEach((label, index) => {
    const x = PAGE.margin + index * (width + 24);
    document
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.75)
      .stroke(COLORS.text);
    drawText(document, label, TEXT_STYLES.caption, { x, y: y + 4, width }, 2);
  });
}
