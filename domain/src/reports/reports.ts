import type { Report } from './defineReport';
import { labelsReport } from './labelsReport';
import { purchasesReport } from './purchasesReport';
import { safetyReport } from './safetyReport';
import type { ReportType } from './schema';
import { wasteReport } from './wasteReport';

export const REPORTS: Record<ReportType, Report> = {
  safety: safetyReport,
  waste: wasteReport,
  labels: labelsReport,
  purchases: purchasesReport,
};
