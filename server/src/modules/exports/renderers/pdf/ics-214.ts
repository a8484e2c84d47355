import type { ActivityLog } from '../../report/types.js';
import { createFieldFormatter, createTimeFormatter } from './cell-format.js';
import { renderDocument, reserveHeight } from './document.js';
import { drawTable } from './table.js';
import { drawText } from './text.js';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme.js';

type Document = PDFKit.PDFDocument;

interface FormBox {
  label: string;
  value: string;
  /** Fraction of the page's content width. */
  widthRatio: number;
}

const TITLE = 'Activity Log (ICS 214)';
const BOX_PADDING = 6;
const MIN_BOX_HEIGHT = 40;
/** Enough for the longest address and type, and few enough that the boxes fit the first page. */
const MAX_BOX_LINE_COUNT = 18;

/** Renders the eight numbered blocks of FEMA's ICS 214 in the form's order. */
export function renderIcs214Pdf({
  heading,
  commanderNames,
  resources,
  activities,
}: ActivityLog): Promise<Buffer> {
  const formatField = createFieldFormatter(heading);
  const formatCell = createTimeFormatter(heading, 'MM/dd/yyyy HH:mm');
  const periodEnd = formatField(heading.closedAt ?? heading.generatedAt);

  return renderDocument(TITLE, heading, (document) => {
    const titleBox = {
      x: PAGE.margin,
      y: PAGE.top,
      width: CONTENT_WIDTH,
      align: 'center',
    } as const;
    document.y = drawText(document, TITLE.toUpperCase(), TEXT_STYLES.total, titleBox) + 10;
    drawFormRow(document, [
      {
        label: '1. Incident Name',
        value: `${heading.address}\n${heading.incidentType}`,
        widthRatio: 0.5,
      },
      {
        label: '2. Operational Period',
        value: `From ${formatField(heading.startedAt)}\nTo ${periodEnd}`,
        widthRatio: 0.5,
      },
    ]);
    drawFormRow(document, [
      { label: '3. Name', value: commanderNames.join(', '), widthRatio: 0.34 },
      { label: '4. ICS Position', value: 'Incident Commander', widthRatio: 0.28 },
      { label: '5. Home Agency (and Unit)', value: heading.departmentName, widthRatio: 0.38 },
    ]);
    drawTable(document, { ...resources, title: '6. Resources Assigned' }, formatCell);
    drawTable(document, { ...activities, title: '7. Activity Log' }, formatCell);

    document.y += 16;
    reserveHeight(document, 2 * MIN_BOX_HEIGHT);
    drawFormRow(document, [
      { label: '8. Prepared by', value: heading.preparer.name, widthRatio: 0.26 },
      { label: 'Position/Title', value: heading.preparer.position, widthRatio: 0.22 },
      { label: 'Signature', value: '', widthRatio: 0.32 },
      { label: 'Date/Time', value: formatCell(heading.generatedAt), widthRatio: 0.2 },
    ]);
  });
}

function drawFormRow(document: Document, boxes: FormBox[]): void {
  const top = document.y;
  let bottom = top + MIN_BOX_HEIGHT;
  let nextX = PAGE.margin;
  const frames = boxes.map(({ label, value, widthRatio }) => {
    const frame = { x: nextX, width: widthRatio * CONTENT_WIDTH };
    const box = {
      x: frame.x + BOX_PADDING,
      y: top + BOX_PADDING,
      width: frame.width - 2 * BOX_PADDING,
    };
    const y = drawText(document, label, TEXT_STYLES.label, box) + 2;
    const valueBottom = drawText(
      document,
      value,
      TEXT_STYLES.value,
      { ...box, y },
      MAX_BOX_LINE_COUNT,
    );
    bottom = Math.max(bottom, valueBottom + BOX_PADDING);
    nextX += frame.width;
    return frame;
  });
  for (const { x, width } of frames) {
    document
      .rect(x, top, width, bottom - top)
      .lineWidth(0.75)
      .stroke(COLORS.text);
  }
  document.y = bottom;
}
