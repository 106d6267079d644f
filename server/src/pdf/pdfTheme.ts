/** The app's colours. Pages stay white, since they are printed. */
export const PDF_COLORS = {
  ink: '#1A1A1D',
  secondary: '#5B6270',
  paper: '#FFFEFA',
  cream: '#FFF8E7',
  muted: '#F3ECD9',
  divider: '#E9E2D0',
  dayDot: '#FACC15',
  danger: '#B42318',
  dangerTint: '#FDE7E4',
  warning: '#8A4B08',
  warningTint: '#FEF0C7',
  success: '#166534',
} as const;

export type PdfColor = keyof typeof PDF_COLORS;

export const PDF_TEXT_STYLES = {
  title: { font: 'display', size: 28, lineHeight: 34 },
  figure: { font: 'display', size: 24, lineHeight: 29 },
  heading: { font: 'display', size: 15, lineHeight: 20 },
  strong: { font: 'display', size: 9.5, lineHeight: 12 },
  lead: { font: 'body', size: 11, lineHeight: 15 },
  body: { font: 'body', size: 9, lineHeight: 12 },
  caption: { font: 'body', size: 8, lineHeight: 11 },
} as const;

export type PdfTextStyle = keyof typeof PDF_TEXT_STYLES;

export interface PdfText {
  text: string;
  style?: PdfTextStyle;
  color?: PdfColor;
  /** Set for a code that rarely occurs twice, such as a lot code. */
  isUnique?: boolean;
}
