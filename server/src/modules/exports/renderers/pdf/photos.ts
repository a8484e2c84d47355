import type { ReportPhoto } from '../../report/types.js';
import type { CellFormatter } from './cell-format.js';
import { reserveHeight } from './document.js';
import { drawSectionTitle } from './table.js';
import { drawText } from './text.js';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme.js';

type Document = PDFKit.PDFDocument;

const COLUMN_COUNT = 2;
const GAP = 12;
const WIDTH = (CONTENT_WIDTH - GAP) / COLUMN_COUNT;
const IMAGE_HEIGHT = 168;
const CAPTION_LINE_COUNT = 2;
const ROW_HEIGHT = IMAGE_HEIGHT + 46;

export function drawPhotos(
  document: Document,
  photos: ReportPhoto[],
  formatCell: CellFormatter,
): void {
  if (photos.length === 0) return;
  drawSectionTitle(document, 'Photos', ROW_HEIGHT + TEXT_STYLES.heading.lineHeight);
  for (let firstIndex = 0; firstIndex < photos.length; firstIndex += COLUMN_COUNT) {
    reserveHeight(document, ROW_HEIGHT);
    const top = document.y;
    photos.slice(firstIndex, firstIndex + COLUMN_COUNT).forEach((photo, columnIndex) => {
      const x = PAGE.margin + columnIndex * (WIDTH + GAP);
      drawImage(document, photo.image, x, top);
      const box = { x, y: top + IMAGE_HEIGHT + 4, width: WIDTH };
      const title = `Photo ${firstIndex + columnIndex + 1} · ${formatCell(photo.takenAt)}`;
      const y = drawText(document, title, TEXT_STYLES.label, box);
      drawText(document, photo.caption, TEXT_STYLES.caption, { ...box, y }, CAPTION_LINE_COUNT);
    });
    document.y = top + ROW_HEIGHT;
  }
}

function drawImage(document: Document, image: Uint8Array | null, x: number, y: number): void {
  const drawNotice = (text: string): void => {
    const box = { x, y: y + IMAGE_HEIGHT / 2 - 6, width: WIDTH, align: 'center' } as const;
    drawText(document, text, TEXT_STYLES.caption, box);
  };
  document.rect(x, y, WIDTH, IMAGE_HEIGHT).fill(COLORS.fill);
  if (!image) {
    drawNotice('Not yet uploaded from its device');
    return;
  }
  try {
    document.image(Buffer.from(image), x, y, {
      fit: [WIDTH, IMAGE_HEIGHT],
      align: 'center',
      valign: 'center',
    });
  } catch {
    // pdfkit throws on a damaged file and on formats other than JPEG and PNG.
    drawNotice('This photo cannot be printed');
  }
}
