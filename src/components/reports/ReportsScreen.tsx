import {
  formatDateRange,
  getSiteDate,
  REPORT_TYPES,
  reportQuerySchema,
  type ReportType,
} from '@lidmark/domain';
import { useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useReportPreview } from '../../hooks/useReportPreview';
import { useAccount, useSite } from '../../hooks/useSession';
import { NetworkError } from '../../services/api/Api';
import { describeError } from '../../utils/describeError';
import {
  AlertBanner,
  Button,
  ChipGroup,
  ErrorView,
  ListGroup,
  ListItem,
  ScreenLayout,
  SegmentTabs,
} from '../ui';
import { DateRangeFilter, resolveRange, type RangeChoice } from './DateRangeFilter';
import { ReportBody } from './ReportBody';
import { ReportPlaceholder } from './ReportPlaceholder';
import { ReportsOfflineView } from './ReportsOfflineView';
import { REPORT_TEXT } from './reportText';
import { useReportExport } from './useReportExport';

const TAB_OPTIONS = REPORT_TYPES.map((value) => ({ value, label: REPORT_TEXT[value].tabLabel }));

export function ReportsScreen() {
  const { sites } = useAccount();
  const currentSite = useSite();
  const [type, setType] = useState<ReportType>('safety');
  const [siteId, setSiteId] = useState(currentSite.id);
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>('last30Days');
  const site = sites.find(({ id }) => id === siteId) ?? currentSite;
  const today = getSiteDate(useNow(), site);
  const query = { siteId: site.id, ...resolveRange(rangeChoice, today) };
  const rangeError = reportQuerySchema.safeParse(query).error?.issues[0]?.message;
  const preview = useReportPreview(type, query, rangeError === undefined);
  const { requestExport, pendingChangesSheet } = useReportExport(query, site.name);
  const canWidenRange = query.from > resolveRange('last12Months', today).from;

  function renderReport() {
    if (rangeError) return <AlertBanner tone="warning" title={rangeError} />;
    if (preview.error instanceof NetworkError) {
      return <ReportsOfflineView onRetry={preview.refetch} />;
    }
    if (preview.error)
      return <ErrorView message={describeError(preview.error)} onRetry={preview.refetch} />;
    return (
      <>
        {type === 'safety' && (
          <ListGroup>
            <ListItem
              title="Inspection pack"
              subtitle="Checks, fails and deliveries"
              action={
                <Button
                  label="PDF"
                  accessibilityLabel="Export inspection pack PDF"
                  icon="share-outline"
                  variant="secondary"
                  isCompact
                  onPress={() => requestExport('inspectionPack')}
                />
              }
            />
          </ListGroup>
        )}
        {preview.data ? (
          <ReportBody
            type={type}
            preview={preview.data}
            zone={site}
            onWidenRange={canWidenRange ? () => setRangeChoice('last12Months') : undefined}
          />
        ) : (
          <ReportPlaceholder />
        )}
      </>
    );
  }

  return (
    <ScreenLayout
      title="Reports"
      subtitle={formatDateRange(query)}
      onRefresh={rangeError ? undefined : preview.refetch}
      footer={
        <Button
          label="Export CSV"
          icon="share-outline"
          isDisabled={!preview.isSuccess || preview.data.rowCount === 0}
          onPress={() => requestExport(type)}
        />
      }
    >
      <SegmentTabs options={TAB_OPTIONS} value={type} onChange={setType} />
      {sites.length > 1 && (
        <ChipGroup
          accessibilityLabel="Site"
          isScrollable
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onChange={setSiteId}
        />
      )}
      <DateRangeFilter value={rangeChoice} today={today} onChange={setRangeChoice} />
      {renderReport()}
      {pendingChangesSheet}
    </ScreenLayout>
  );
}
