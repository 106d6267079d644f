import type { ReportFigure } from '@lidmark/domain';
import { PDF_COLORS, type PdfText } from './pdfTheme';
import { getTotalHeight, PAGE_MARGIN, type PdfWriter } from './PdfWriter';

const GAP = 10;
const PADDING = 12;
const CARD_RADIUS = 10;
/** A heading stays on the page of its table's header and first row. */
const MIN_SECTION_HEIGHT = 130;

const FIGURE_COLORS = {
  neutral: { text: 'ink', fill: 'paper' },
  success: { text: 'success', fill: 'paper' },
  warning: { text: 'warning', fill: 'warningTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
} as const;

function drawCard(writer: PdfWriter, x: number, width: number, height: number, fill: string) {
  writer.drawShape((document) =>
    document
      .lineWidth(1)
      .roundedRect(x, writer.y, width, height, CARD_RADIUS)
      .fillAndStroke(fill, PDF_COLORS.ink),
  );
}

/** Draws the document's title and a card that identifies the business. */
export function drawTitleBlock(writer: PdfWriter): void {
  const { title, subtitle, letterhead } = writer.options;
  const { organization, site, authorName } = letterhead;
  writer.drawParagraph(
    [
      { text: title, style: 'title' },
      { text: subtitle, style: 'lead', color: 'secondary' },
    ],
    GAP,
  );
  const facts = Object.entries({
    Business: organization.name,
    Site: site.name,
    'Licence number': organization.licenceNumber || 'Not given',
    'Exported by': authorName,
  });
  const columnWidth = (writer.contentWidth - PADDING) / facts.length;
  const columns = facts.map(([label, value]) =>
    writer.wrapLines(
      [
        { text: label, style: 'caption', color: 'secondary' },
        { text: value, style: 'lead' },
      ],
      columnWidth - PADDING,
    ),
  );
  const height = Math.max(...columns.map(getTotalHeight)) + 2 * PADDING;
  drawCard(writer, PAGE_MARGIN, writer.contentWidth, height, PDF_COLORS.cream);
  columns.forEach((lines, index) =>
    writer.drawLines(lines, PAGE_MARGIN + PADDING + index * columnWidth, writer.y + PADDING),
  );
  writer.y += height + GAP;
}

/** Draws one row of tiles. */
export function drawFigures(writer: PdfWriter, figures: ReportFigure[]): void {
  const width = (writer.contentWidth + GAP) / figures.length - GAP;
  const tiles = figures.map(({ label, value, tone }) => {
    const colors = FIGURE_COLORS[tone];
    const texts: PdfText[] = [
      { text: value, style: 'figure', color: colors.text },
      { text: label },
    ];
    return { lines: writer.wrapLines(texts, width - 2 * PADDING), fill: PDF_COLORS[colors.fill] };
  });
  const height = Math.max(...tiles.map(({ lines }) => getTotalHeight(lines))) + 2 * GAP;
  tiles.forEach(({ lines, fill }, index) => {
    const x = PAGE_MARGIN + index * (width + GAP);
    drawCard(writer, x, width, height, fill);
    writer.drawLines(lines, x + PADDING, writer.y + GAP - 2);
  });
  writer.y += height + GAP;
}

/** Also adds the section to the PDF's outline. */
export function drawSectionHeading(writer: PdfWriter, title: string, description: string): void {
  writer.y += 16;
  writer.reserveHeight(MIN_SECTION_HEIGHT);
  writer.document.outline.addItem(title);
  writer.drawParagraph(
    [
      { text: title, style: 'heading' },
      { text: description, color: 'secondary' },
    ],
    8,
  );
}
