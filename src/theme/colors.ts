const ink = '#1A1A1D';
const paper = '#FFFEFA';

export const colors = {
  background: '#FFF8E7',
  surface: paper,
  /** Fill of a pressed row, a placeholder or a disabled control. */
  surfaceMuted: '#F3ECD9',
  text: ink,
  textSecondary: '#5B6270',
  textInverse: paper,
  primary: ink,
  outline: ink,
  divider: '#E9E2D0',
  danger: '#B42318',
  dangerTint: '#FDE7E4',
  warning: '#8A4B08',
  warningTint: '#FEF0C7',
  success: '#166534',
  successTint: '#DCF5E3',
  /** Fill of the passing range of a gauge or chart. Not for text. */
  successFill: '#86D6A2',
  /** Dims the content behind a sheet or around the viewfinder. */
  overlay: 'rgba(26, 26, 29, 0.55)',
  transparent: 'transparent',
  /** Label stock and thermal print, for previews and QR codes. */
  labelPaper: '#FFFFFF',
  labelInk: '#000000',
} as const;

export type ColorName = keyof typeof colors;

export const toneColors = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;

/** The conventional kitchen day-dot colours, indexed from Monday. */
export const weekdayColors = [
  { fill: '#1D4ED8', text: paper },
  { fill: '#FACC15', text: ink },
  { fill: '#C81E1E', text: paper },
  { fill: '#7C4A21', text: paper },
  { fill: '#15803D', text: paper },
  { fill: '#FB923C', text: ink },
  { fill: ink, text: paper },
] as const;
