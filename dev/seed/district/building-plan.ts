import { PDFDocument, type PDFFont, rgb, StandardFonts } from 'pdf-lib';

const PAGE_SIZE: [number, number] = [792, 612];
const INK = rgb(0.06, 0.09, 0.16);
const RED = rgb(0.78, 0.12, 0.12);
const FLOOR_COLOR = rgb(0.96, 0.97, 0.98);

type Room = [name: string, x: number, y: number, width: number, height: number];
type Hazard = { x: number; y: number; title: string; detail: string };

interface Floor {
  name: string;
  rooms: Room[];
  hazards: Hazard[];
}

const FLOORS: Floor[] = [
  {
    name: 'Floor 1',
    rooms: [
      ['Living room', 100, 110, 190, 190],
      ['Entry', 290, 110, 110, 90],
      ['Stairs', 290, 200, 110, 100],
      ['Kitchen', 100, 300, 170, 170],
      ['Dining room', 270, 300, 130, 170],
    ],
    hazards: [
      { x: 195, y: 160, title: 'Lightweight truss floor', detail: 'Unprotected over the basement' },
      { x: 100, y: 420, title: 'Gas shut-off', detail: 'Side B, at the rear corner' },
      { x: 370, y: 275, title: 'Basement stairs', detail: 'Electrical panel at the bottom' },
    ],
  },
  {
    name: 'Floor 2',
    rooms: [
      ['Bedroom 1', 100, 110, 190, 190],
      ['Bath', 290, 110, 110, 90],
      ['Stairs', 290, 200, 110, 100],
      ['Bedroom 2', 100, 300, 150, 170],
      ['Bedroom 3', 250, 300, 150, 170],
    ],
    hazards: [
      { x: 140, y: 150, title: 'Home oxygen', detail: 'Occupant uses a wheelchair' },
      { x: 320, y: 275, title: 'Attic hatch', detail: 'Above the landing' },
    ],
  },
];

const SIDE_LABELS = [
  ['Side A - Alder Street', 190, 84],
  ['Side B', 46, 286],
  ['Side C', 232, 484],
  ['Side D', 412, 286],
] as const;

function drawFloor(document: PDFDocument, floor: Floor, font: PDFFont, boldFont: PDFFont): void {
  const page = document.addPage(PAGE_SIZE);
  page.drawText(`418 Alder Street - ${floor.name}`, {
    x: 46,
    y: 552,
    size: 24,
    font: boldFont,
    color: INK,
  });
  page.drawText('Two-story wood frame with basement. Fictional demo plan.', {
    x: 46,
    y: 530,
    size: 12,
    font,
    color: INK,
  });
  for (const [text, x, y] of SIDE_LABELS)
    page.drawText(text, { x, y, size: 12, font: boldFont, color: INK });
  for (const [name, x, y, width, height] of floor.rooms) {
    page.drawRectangle({
      x,
      y,
      width,
      height,
      color: FLOOR_COLOR,
      borderColor: INK,
      borderWidth: 2,
    });
    page.drawText(name, {
      x: x + (width - font.widthOfTextAtSize(name, 12)) / 2,
      y: y + height / 2,
      size: 12,
      font,
      color: INK,
    });
  }
  floor.hazards.forEach((hazard, index) => {
    const legendY = 450 - index * 56;
    for (const { x, y } of [hazard, { x: 510, y: legendY }]) {
      page.drawCircle({ x, y, size: 11, color: RED });
      page.drawText(String(index + 1), {
        x: x - 3.5,
        y: y - 4,
        size: 12,
        font: boldFont,
        color: FLOOR_COLOR,
      });
    }
    page.drawText(hazard.title, { x: 532, y: legendY, size: 14, font: boldFont, color: INK });
    page.drawText(hazard.detail, { x: 532, y: legendY - 16, size: 12, font, color: INK });
  });
}

/** A two-page floor plan of 418 Alder Street. */
export async function buildBuildingPlan(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  for (const floor of FLOORS) drawFloor(document, floor, font, boldFont);
  return document.save();
}
