import {
  buildExportFileName,
  formatCount,
  type ReportQuery,
  type ReportType,
} from '@lidmark/domain';
import { useState } from 'react';
import { useSitePendingCount } from '../../hooks/useReportPreview';
import { useShareDownload } from '../../hooks/useShareDownload';
import { ConfirmSheet } from '../ui';

type ExportKind = ReportType | 'inspectionPack';

/** `requestExport` first asks, in `pendingChangesSheet`, when the file would lack queued changes. */
export function useReportExport(query: ReportQuery, siteName: string) {
  const shareDownload = useShareDownload();
  const pendingCount = useSitePendingCount(query.siteId);
  const [question, setQuestion] = useState<{ kind: ExportKind; pendingCount: number } | null>(null);

  function shareExport(kind: ExportKind): Promise<boolean> {
    const nameParts = [siteName, query.from, 'to', query.to];
    if (kind === 'inspectionPack') {
      const fileName = buildExportFileName(['inspection pack', ...nameParts], 'pdf');
      return shareDownload('exportInspectionPack', { query }, fileName);
    }
    const fileName = buildExportFileName([kind, ...nameParts], 'csv');
    return shareDownload('exportReport', { params: { type: kind }, query }, fileName);
  }

  async function requestExport(kind: ExportKind): Promise<void> {
    if (pendingCount > 0) setQuestion({ kind, pendingCount });
    else await shareExport(kind);
  }

  const pendingChangesSheet = question && (
    <ConfirmSheet
      isOpen
      title={`${formatCount(question.pendingCount, 'change')} not synced yet`}
      message="The file leaves out whatever is still waiting on this phone. Wait for the sync to get everything."
      confirmLabel="Export anyway"
      cancelLabel="Wait"
      onClose={() => setQuestion(null)}
      onConfirm={async () => {
        await shareExport(question.kind);
        setQuestion(null);
      }}
    />
  );
  return { requestExport, pendingChangesSheet };
}
