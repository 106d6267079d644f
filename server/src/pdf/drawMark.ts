import { PDF_COLORS } from './pdfTheme';

/** Draws the lid with a day dot of `assets/branding/icon.svg` in a square of `size` points. */
export function drawMark(document: PDFKit.PDFDocument, x: number, y: number, size: number): void {
  const { ink, paper, warningTint, dayDot } = PDF_COLORS;
  document
    .save()
    .translate(x, y)
    .scale(size / 100)
    .lineCap('round')
    .lineJoin('round');
  document
    .lineWidth(4.5)
    .path('M27 5h59q9 0 9 9v59q0 22-22 22H27Q5 95 5 73V27Q5 5 27 5z')
    .fillAndStroke(paper, ink);
  document.lineWidth(3).roundedRect(17, 17, 66, 66, 15).fillAndStroke(warningTint, ink);
  document.lineWidth(4.5).circle(50, 50, 22).fillAndStroke(dayDot, ink);
  document.lineWidth(5.5).path('M40 51l7 7 13-15').stroke(ink);
  document.restore();
}
