import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { formatCount, formatSiteTime, type Organization, type Site } from '@lidmark/domain';
import { drawMark } from './drawMark';
import { PDF_FONTS, toPrintableText } from './pdfFonts';
import { PDF_COLORS, PDF_TEXT_STYLES, type PdfColor, type PdfText } from './pdfTheme';
import { StyledDocument } from './StyledDocument';
import { wrapText } from './wrapText';

export const PAGE_MARGIN = 36;
const CONTENT_TOP = 72;
const FOOTER_HEIGHT = 58;
const MARK_SIZE = 22;
const PAGE_NUMBER_WIDTH = 60;

export interface Letterhead {
  organization: Pick<Organization, 'name' | 'licenceNumber'>;
  site: Site;
  authorName: string;
  createdAt: number;
}

interface PdfOptions {
  title: string;
  subtitle: string;
  layout: 'portrait' | 'landscape';
  letterhead: Letterhead;
}

export function getLineHeight({ style = 'body' }: PdfText): number {
  return PDF_TEXT_STYLES[style].lineHeight;
}

export function getTotalHeight(lines: PdfText[]): number {
  return lines.reduce((height, line) => height + getLineHeight(line), 0);
}

/**
 * pdfkit keeps the layout of every distinct word until the document ends, about 3 KB each. It
 * does not keep that of text with a `features` option.
 */
function getTextOptions({ isUnique }: PdfText): PDFKit.Mixins.TextOptions {
  return { features: isUnique ? [] : undefined, lineBreak: false, baseline: 'alphabetic' };
}

/** An A4 document that is drawn from top to bottom. It holds only its current page in memory. */
export class PdfWriter {
  readonly document: StyledDocument;
  /** The top of the free space on the current page. */
  y = CONTENT_TOP;
  private pageCount = 0;
  /** The fill colour of the current page's graphics state. */
  private textColor: PdfColor | null = null;

  constructor(readonly options: PdfOptions) {
    const { title, subtitle, layout, letterhead } = options;
    this.document = new StyledDocument({
      size: 'A4',
      layout,
      margin: 0,
      lang: 'en-GB',
      autoFirstPage: false,
      info: {
        Title: `${title}, ${letterhead.site.name}, ${subtitle}`,
        Creator: 'Lidmark',
        CreationDate: new Date(letterhead.createdAt),
      },
    });
    for (const [name, { content }] of Object.entries(PDF_FONTS)) {
      this.document.registerFont(name, content);
    }
    this.addPage();
  }

  get contentWidth(): number {
    return this.document.page.width - 2 * PAGE_MARGIN;
  }

  get remainingHeight(): number {
    return this.document.page.height - FOOTER_HEIGHT - this.y;
  }

  addPage(): void {
    this.document.addPage().lineWidth(0.5).strokeColor(PDF_COLORS.divider);
    this.textColor = null;
    this.pageCount += 1;
    this.drawPageFrame();
    this.y = CONTENT_TOP;
  }

  /** Starts a new page unless `height` points are free on this one. */
  reserveHeight(height: number): void {
    if (height > this.remainingHeight) this.addPage();
  }

  /** Returns printable lines that fit `width`, for `drawLines`. */
  wrapLines(texts: PdfText[], width: number): PdfText[] {
    const lines: PdfText[] = [];
    for (const text of texts) {
      if (text.text !== '') lines.push(...this.getWrappedLines(text, width));
    }
    return lines;
  }

  /** Runs `draw` and restores the graphics state, which text and rules do not set again. */
  drawShape(draw: (document: PDFKit.PDFDocument) => void): void {
    const { textColor } = this;
    this.document.save();
    draw(this.document);
    this.document.restore();
    this.textColor = textColor;
  }

  /** With alignment `right`, `x` is the right edge. */
  drawLines(lines: PdfText[], x: number, y: number, alignment: 'left' | 'right' = 'left'): void {
    let lineTop = y;
    for (const line of lines) {
      const { text, style = 'body', color = 'ink' } = line;
      const { lineHeight } = PDF_TEXT_STYLES[style];
      this.document.setTextStyle(style);
      if (color !== this.textColor) this.document.fillColor(PDF_COLORS[color]);
      this.textColor = color;
      const options = getTextOptions(line);
      const left = alignment === 'left' ? x : x - this.document.widthOfString(text, options);
      const baselineY = lineTop + lineHeight * 0.75;
      this.document.text(text, left, baselineY, options);
      lineTop += lineHeight;
    }
  }

  drawParagraph(texts: PdfText[], spaceAfter: number): void {
    const lines = this.wrapLines(texts, this.contentWidth);
    this.reserveHeight(getTotalHeight(lines));
    this.drawLines(lines, PAGE_MARGIN, this.y);
    this.y += getTotalHeight(lines) + spaceAfter;
  }

  drawRule(y: number): void {
    this.document
      .moveTo(PAGE_MARGIN, y)
      .lineTo(PAGE_MARGIN + this.contentWidth, y)
      .stroke();
  }

  /** Pages are sent as they fill, so the total appears only here. It shows that none is missing. */
  finishDocument(): void {
    this.y += 12;
    if (this.remainingHeight >= PDF_TEXT_STYLES.body.lineHeight) {
      const title = this.options.title.toLowerCase();
      const text = `End of the ${title}: ${formatCount(this.pageCount, 'page')}.`;
      this.drawParagraph([{ text, color: 'secondary' }], 0);
    } else {
      // A full page is marked under its number, so that no page holds only the closing line.
      const top = this.footerTop + PDF_TEXT_STYLES.caption.lineHeight;
      const right = PAGE_MARGIN + this.contentWidth;
      this.drawLines([{ text: 'Last page', style: 'caption' }], right, top, 'right');
    }
    this.document.end();
  }

  private getWrappedLines(source: PdfText, width: number): PdfText[] {
    const { style = 'body', color, isUnique } = source;
    const options = getTextOptions(source);
    this.document.setTextStyle(style);
    return wrapText(toPrintableText(source.text, PDF_TEXT_STYLES[style].font), width, (line) =>
      this.document.widthOfString(line, options),
    ).map((text) => ({ text, style, color, isUnique }));
  }

  private get footerTop(): number {
    return this.document.page.height - FOOTER_HEIGHT + 14;
  }

  private drawPageFrame(): void {
    const { title, subtitle, letterhead } = this.options;
    const { organization, site, createdAt } = letterhead;
    const right = PAGE_MARGIN + this.contentWidth;
    drawMark(this.document, PAGE_MARGIN, 30, MARK_SIZE);
    this.drawLines([{ text: 'Lidmark', style: 'heading' }], PAGE_MARGIN + MARK_SIZE + 6, 31);
    this.drawLines([{ text: `${title} · ${subtitle}`, color: 'secondary' }], right, 35, 'right');

    const { footerTop } = this;
    const createdText = formatSiteTime(createdAt, site, 'd MMM yyyy, HH:mm');
    const licenceText = organization.licenceNumber || 'not given';
    const text = `${organization.name} · ${site.name} · Licence ${licenceText} · Made ${createdText}`;
    const footerLines = this.wrapLines(
      [{ text, style: 'caption', color: 'secondary' }],
      this.contentWidth - PAGE_NUMBER_WIDTH,
    );
    this.drawRule(footerTop - 5);
    this.drawLines(footerLines, PAGE_MARGIN, footerTop);
    this.drawLines(
      [{ text: `Page ${this.pageCount}`, style: 'caption', isUnique: true }],
      right,
      footerTop,
      'right',
    );
  }
}

/** Draws part of a document, and yields wherever the finished pages may be sent. */
export type DrawingSteps = AsyncGenerator<void>;

/**
 * Streams a PDF. pdfkit has no backpressure, so drawing pauses at each step until the client has
 * taken the finished pages. An error destroys the stream, which aborts the response.
 */
export function createPdfStream(
  options: PdfOptions,
  drawContent: (writer: PdfWriter) => DrawingSteps,
): Readable {
  async function* generateChunks() {
    const writer = new PdfWriter(options);
    const steps = drawContent(writer);
    while (!(await steps.next()).done) {
      const chunk: unknown = writer.document.read();
      if (!chunk) continue;
      yield chunk;
      await setImmediate(); // Drawing is synchronous, so other requests run between pages.
    }
    writer.finishDocument();
    yield* writer.document;
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
