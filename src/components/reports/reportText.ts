import type { ReportType } from '@lidmark/domain';

interface ReportText {
  tabLabel: string;
  emptyTitle: string;
  /** The preview table's second and third headings. */
  subjectHeading: string;
  outcomeHeading: string;
}

export const REPORT_TEXT: Record<ReportType, ReportText> = {
  safety: {
    tabLabel: 'Safety',
    emptyTitle: 'No safety records in this range',
    subjectHeading: 'Check',
    outcomeHeading: 'Result',
  },
  waste: {
    tabLabel: 'Waste',
    emptyTitle: 'No waste in this range',
    subjectHeading: 'Item',
    outcomeHeading: 'Wasted',
  },
  labels: {
    tabLabel: 'Labels',
    emptyTitle: 'No labels printed in this range',
    subjectHeading: 'Item',
    outcomeHeading: 'Printed',
  },
  purchases: {
    tabLabel: 'Purchases',
    emptyTitle: 'No purchases in this range',
    subjectHeading: 'Item',
    outcomeHeading: 'Paid',
  },
};
