import { PDF_COLORS, type PdfColor, type PdfText } from './pdfTheme';
import { getLineHeight, getTotalHeight, PAGE_MARGIN, type PdfWriter } from './PdfWriter';

const CELL_PADDING_X = 6;
const CELL_PADDING_Y = 4;
const HEADER_HEIGHT = 20;
/** A taller row is split between pages instead of moved to the next one. */
const MAX_UNSPLIT_ROW_HEIGHT = 200;
/** Keeps a group's title on the page of its first row. */
const MIN_GROUP_HEIGHT = 60;

export interface PdfColumn {
  heading: string;
  /** In points. The widths of a table add up to the page's content width. */
  width: number;
}

/** Text, or several texts that each start on a new line. */
export type PdfCell = string | PdfText[];

export interface PdfRow {
  cells: PdfCell[];
  fill?: PdfColor;
}

/** Removes and returns the first lines of `lines` that fit in `height`. */
function takeLines(lines: PdfText[], height: number): PdfText[] {
  let usedHeight = 0;
  const count = lines.findIndex((line) => (usedHeight += getLineHeight(line)) > height);
  return lines.splice(0, count === -1 ? lines.length : count);
}

function getRowHeight(cellLines: PdfText[][]): number {
  return Math.max(...cellLines.map(getTotalHeight)) + 2 * CELL_PADDING_Y;
}

/** A table whose title, header and current group are repeated on every page. */
export class PdfTable {
  private groupTitle: string | null = null;

  constructor(
    private readonly writer: PdfWriter,
    private readonly title: string,
    private readonly columns: PdfColumn[],
  ) {
    this.drawHeader();
  }

  startGroup(title: string): void {
    this.groupTitle = null;
    if (this.writer.remainingHeight < MIN_GROUP_HEIGHT) this.continueOnNewPage();
    this.groupTitle = title;
    this.drawGroupTitle(title);
  }

  drawRow({ cells, fill }: PdfRow): void {
    const { writer } = this;
    const cellLines = this.columns.map(({ width }, index) => {
      const cell = cells[index] ?? '';
      const texts = typeof cell === 'string' ? [{ text: cell }] : cell;
      return writer.wrapLines(texts, width - 2 * CELL_PADDING_X);
    });
    if (Math.min(getRowHeight(cellLines), MAX_UNSPLIT_ROW_HEIGHT) > writer.remainingHeight) {
      this.continueOnNewPage();
    }
    while (getRowHeight(cellLines) > writer.remainingHeight) {
      const textHeight = writer.remainingHeight - 2 * CELL_PADDING_Y;
      this.drawCells(
        cellLines.map((lines) => takeLines(lines, textHeight)),
        fill,
      );
      this.continueOnNewPage();
    }
    this.drawCells(cellLines, fill);
  }

  private continueOnNewPage(): void {
    this.writer.addPage();
    this.writer.drawParagraph([{ text: `${this.title}, continued`, style: 'strong' }], 6);
    this.drawHeader();
    if (this.groupTitle !== null) this.drawGroupTitle(this.groupTitle);
  }

  private drawHeader(): void {
    const { contentWidth, y } = this.writer;
    this.writer.drawShape((document) =>
      document.roundedRect(PAGE_MARGIN, y, contentWidth, HEADER_HEIGHT, 5).fill(PDF_COLORS.ink),
    );
    this.drawCellText(
      this.columns.map(({ heading }) => [{ text: heading, style: 'strong', color: 'paper' }]),
    );
    this.writer.y += HEADER_HEIGHT + 2;
  }

  private drawGroupTitle(text: string): void {
    this.drawCells([[{ text, style: 'strong' }]], 'muted');
  }

  private drawCells(cellLines: PdfText[][], fill: PdfColor | undefined): void {
    const { contentWidth, y } = this.writer;
    const height = getRowHeight(cellLines);
    if (fill) {
      this.writer.drawShape((document) =>
        document.rect(PAGE_MARGIN, y, contentWidth, height).fill(PDF_COLORS[fill]),
      );
    }
    this.drawCellText(cellLines);
    this.writer.y += height;
    this.writer.drawRule(this.writer.y);
  }

  private drawCellText(cellLines: PdfText[][]): void {
    let x = PAGE_MARGIN;
    this.columns.forEach(({ width }, index) => {
      const lines = cellLines[index] ?? [];
      this.writer.drawLines(lines, x + CELL_PADDING_X, this.writer.y + CELL_PADDING_Y);
      x += width;
    });
  }
}
