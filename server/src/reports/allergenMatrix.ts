import type { Readable } from 'node:stream';
import {
  ALLERGEN_NAMES,
  ALLERGENS,
  compareKeys,
  formatAllergens,
  formatCount,
  formatSiteTime,
  toSearchKey,
  type CatalogItem,
} from '@lidmark/domain';
import { drawTitleBlock } from '../pdf/pdfBlocks';
import { PDF_COLORS } from '../pdf/pdfTheme';
import {
  createPdfStream,
  getTotalHeight,
  PAGE_MARGIN,
  type DrawingSteps,
  type Letterhead,
  type PdfWriter,
} from '../pdf/PdfWriter';

const ALLERGEN_COLUMN_WIDTH = 36;
const HEADER_HEIGHT = 68;
const PADDING = 6;
const DOT_RADIUS = 6;
const LEGEND_TEXT =
  'A tick means that the item contains the allergen, as listed in the catalog. Cross-contact in the kitchen is not covered.';

type MatrixItem = Pick<CatalogItem, 'name' | 'category' | 'allergens'>;

function getNameWidth(writer: PdfWriter): number {
  return writer.contentWidth - ALLERGENS.length * ALLERGEN_COLUMN_WIDTH;
}

function getColumnLeft(writer: PdfWriter, allergenIndex: number): number {
  return PAGE_MARGIN + getNameWidth(writer) + allergenIndex * ALLERGEN_COLUMN_WIDTH;
}

/** Includes the legend, because a single page may be pinned up or handed to a guest. */
function drawHeader(writer: PdfWriter): void {
  writer.drawParagraph([{ text: LEGEND_TEXT }], 10);
  const { contentWidth, y } = writer;
  const bottom = y + HEADER_HEIGHT - PADDING;
  writer.drawShape((document) =>
    document
      .lineWidth(1)
      .roundedRect(PAGE_MARGIN, y, contentWidth, HEADER_HEIGHT, 8)
      .fillAndStroke(PDF_COLORS.muted, PDF_COLORS.ink),
  );
  writer.drawLines([{ text: 'Item', style: 'strong' }], PAGE_MARGIN + PADDING, bottom - 12);
  ALLERGENS.forEach((allergen, index) => {
    const centerX = getColumnLeft(writer, index) + ALLERGEN_COLUMN_WIDTH / 2;
    writer.drawShape((document) => {
      document.translate(centerX, bottom).rotate(-90);
      writer.drawLines([{ text: ALLERGEN_NAMES[allergen].name, style: 'strong' }], 0, -6);
    });
  });
  writer.y += HEADER_HEIGHT + 2;
}

function drawContainsDot(document: PDFKit.PDFDocument, x: number, y: number): void {
  document.circle(x, y, DOT_RADIUS).fill(PDF_COLORS.ink);
  document
    .lineWidth(1.3)
    .lineCap('round')
    .moveTo(x - 2.8, y)
    .lineTo(x - 0.8, y + 2.2)
    .lineTo(x + 2.8, y - 2.2)
    .stroke(PDF_COLORS.paper);
}

function drawItem(writer: PdfWriter, { name, category, allergens }: MatrixItem): void {
  // The names repeat the ticks for a screen reader and for a text search.
  const details = [category, `Allergens: ${formatAllergens(allergens)}`].filter(Boolean);
  const lines = writer.wrapLines(
    [
      { text: name, style: 'strong' },
      { text: details.join(' · '), style: 'caption', color: 'secondary' },
    ],
    getNameWidth(writer) - 2 * PADDING,
  );
  const height = getTotalHeight(lines) + PADDING;
  if (height > writer.remainingHeight) {
    writer.addPage();
    drawHeader(writer);
  }
  const { y } = writer;
  ALLERGENS.forEach((allergen, index) => {
    const left = getColumnLeft(writer, index);
    if (index % 2 === 0) {
      writer.drawShape((document) =>
        document.rect(left, y + 1, ALLERGEN_COLUMN_WIDTH, height - 2).fill(PDF_COLORS.cream),
      );
    }
    if (allergens.includes(allergen)) {
      writer.drawShape((document) =>
        drawContainsDot(document, left + ALLERGEN_COLUMN_WIDTH / 2, y + height / 2),
      );
    }
  });
  writer.drawLines(lines, PAGE_MARGIN + PADDING, y + PADDING / 2);
  writer.y += height;
  writer.drawRule(writer.y);
}

function sortByName(items: MatrixItem[]): MatrixItem[] {
  return items
    .map((item) => ({ item, key: toSearchKey(item.name) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ item }) => item);
}

async function* drawMatrix(writer: PdfWriter, items: MatrixItem[]): DrawingSteps {
  drawTitleBlock(writer);
  if (items.length === 0) {
    writer.drawParagraph([{ text: 'The catalog has no items yet.', style: 'lead' }], 0);
    return;
  }
  drawHeader(writer);
  for (const item of sortByName(items)) {
    drawItem(writer, item);
    yield;
  }
}

export function createAllergenMatrixPdf(letterhead: Letterhead, items: MatrixItem[]): Readable {
  const dateText = formatSiteTime(letterhead.createdAt, letterhead.site, 'd MMM yyyy');
  const subtitle = `${formatCount(items.length, 'item')} on ${dateText}`;
  return createPdfStream(
    { title: 'Allergen matrix', subtitle, layout: 'landscape', letterhead },
    (writer) => drawMatrix(writer, items),
  );
}
