import {
  formatSiteTime,
  getSiteTimeOfDay,
  type PreviewRow,
  type ReportType,
  type SiteZone,
} from '@lidmark/domain';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, toneColors } from '../../theme';
import { AppText, ListGroup } from '../ui';
import { REPORT_TEXT } from './reportText';

/** Above this scale, three columns no longer fit a small phone. */
const MAX_FONT_SCALE = 1.3;

function TableText(props: Parameters<typeof AppText>[0]) {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function TableRow({ row, zone }: { row: PreviewRow; zone: SiteZone }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.timeCell}>
        <TableText>{formatSiteTime(row.at, zone, 'd MMM')}</TableText>
        <TableText variant="caption" color="textSecondary">
          {getSiteTimeOfDay(row.at, zone)}
        </TableText>
      </View>
      <View style={styles.subjectCell}>
        <TableText>{row.subject}</TableText>
        <TableText variant="caption" color="textSecondary">
          {row.subjectDetail}
        </TableText>
      </View>
      <View style={styles.outcomeCell}>
        <TableText variant="subheading" color={toneColors[row.tone].foreground} align="right">
          {row.outcome}
        </TableText>
        <TableText variant="caption" color="textSecondary" align="right">
          {row.outcomeDetail}
        </TableText>
      </View>
    </View>
  );
}

interface PreviewTableProps {
  type: ReportType;
  rows: PreviewRow[];
  zone: SiteZone;
}

export function PreviewTable({ type, rows, zone }: PreviewTableProps) {
  const { subjectHeading, outcomeHeading } = REPORT_TEXT[type];
  return (
    <ListGroup>
      <View style={[styles.row, styles.header]}>
        <TableText variant="captionStrong" style={styles.timeCell}>
          When
        </TableText>
        <TableText variant="captionStrong" style={styles.subjectCell}>
          {subjectHeading}
        </TableText>
        <TableText variant="captionStrong" align="right" style={styles.outcomeCell}>
          {outcomeHeading}
        </TableText>
      </View>
      {rows.map((row, index) => (
        <TableRow key={index} row={row} zone={zone} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  header: { backgroundColor: colors.surfaceMuted },
  timeCell: { width: '20%' },
  subjectCell: { flex: 1 },
  outcomeCell: { maxWidth: '32%' },
});
