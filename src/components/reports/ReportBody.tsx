import { formatCount, type ReportPreview, type ReportType, type SiteZone } from '@lidmark/domain';
import { EmptyView, ListGroup, ListItem, SectionHeader, StatGrid, StatTile } from '../ui';
import { ChartCard } from './ChartCard';
import { PreviewTable } from './PreviewTable';
import { REPORT_TEXT } from './reportText';

interface ReportBodyProps {
  type: ReportType;
  preview: ReportPreview;
  zone: SiteZone;
  /** Absent when the range is already a year or longer. */
  onWidenRange?: () => void;
}

export function ReportBody({ type, preview, zone, onWidenRange }: ReportBodyProps) {
  const { figures, chart, notes, rows, rowCount } = preview;
  // Missed checks have no rows, and still need showing.
  const hasFigures = rowCount > 0 || figures.some(({ tone }) => tone !== 'neutral');
  const rowCountText = formatCount(rowCount, 'row');
  return (
    <>
      {hasFigures && (
        <StatGrid>
          {figures.map((figure) => (
            <StatTile key={figure.label} {...figure} />
          ))}
        </StatGrid>
      )}
      {rowCount > 0 && <ChartCard chart={chart} />}
      <ListGroup>
        {notes.map(({ title, detail }) => (
          <ListItem key={title} icon="information-circle-outline" title={title} subtitle={detail} />
        ))}
      </ListGroup>
      {rowCount === 0 ? (
        <EmptyView
          illustration="reports"
          title={REPORT_TEXT[type].emptyTitle}
          message="Choose other dates to look further back."
          action={onWidenRange && { label: 'Show 12 months', onPress: onWidenRange }}
        />
      ) : (
        <>
          <SectionHeader
            title="Preview"
            detail={
              rows.length < rowCount ? `First ${rows.length} of ${rowCountText}` : rowCountText
            }
          />
          <PreviewTable type={type} rows={rows} zone={zone} />
        </>
      )}
    </>
  );
}
