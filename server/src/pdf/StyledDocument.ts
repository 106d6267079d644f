import PDFDocument from 'pdfkit';
import { PDF_TEXT_STYLES, type PdfTextStyle } from './pdfTheme';

const MAX_CACHED_WIDTH_COUNT = 5000;

/**
 * A document that caches text widths for each style, because pdfkit measures a text twice while
 * drawing it and most cells of a table repeat an earlier one. Set the font with `setTextStyle`.
 */
export class StyledDocument extends PDFDocument {
  private readonly widthsByStyle = new Map<PdfTextStyle, Map<string, number>>();
  private textStyle: PdfTextStyle | null = null;
  private widthsByText = new Map<string, number>();

  setTextStyle(style: PdfTextStyle): void {
    if (style === this.textStyle) return;
    const { font, size } = PDF_TEXT_STYLES[style];
    this.font(font).fontSize(size);
    this.textStyle = style;
    this.widthsByText = this.widthsByStyle.get(style) ?? new Map<string, number>();
    this.widthsByStyle.set(style, this.widthsByText);
  }

  /** `options` is not part of the cache key, so it must not change the spacing. */
  override widthOfString(text: string, options?: PDFKit.Mixins.TextOptions): number {
    const cachedWidth = this.widthsByText.get(text);
    if (cachedWidth !== undefined) return cachedWidth;
    if (this.widthsByText.size === MAX_CACHED_WIDTH_COUNT) this.widthsByText.clear();
    const width = super.widthOfString(text, options);
    this.widthsByText.set(text, width);
    return width;
  }
}
