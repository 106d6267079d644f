import {
  DAY_MS,
  findCoolingLog,
  formatTemperature,
  formatTemperatureLimits,
  listTemperatureSeries,
  MAX_CLOCK_SKEW_MS,
  type ResolvedRecord,
  type SafetyRecord,
} from '@lidmark/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useRows } from '../../hooks/useRows';
import { usePersonNames, useSite } from '../../hooks/useSession';
import { formatDayAndTime } from '../../utils/formatTime';
import { openBatch } from '../batch/BatchRow';
import { CoolingReadings } from '../cooling/CoolingReadings';
import { AppText, Card, ListGroup, ListItem, SectionHeader, StatusBadge } from '../ui';
import { RecordPhoto } from './RecordPhoto';
import { getReadingBadge, getResultBadge, joinDetails, RECORD_TYPE_TEXT } from './recordText';
import { TemperatureChart } from './TemperatureChart';
import { TemperatureGauge } from './TemperatureGauge';

const CHART_DAY_COUNT = 14;

function ResultCard({ record }: { record: SafetyRecord }) {
  const unit = useSite().temperatureUnit;
  const { type, value, result, note } = record;
  const badge = getResultBadge(type, result);
  const color = result === 'fail' ? 'danger' : 'text';
  return (
    <Card>
      <View style={styles.result}>
        <AppText
          variant={value === null ? 'figure' : 'reading'}
          color={color}
          maxFontSizeMultiplier={1.1}
        >
          {value === null ? badge.label : formatTemperature(value, unit)}
        </AppText>
        {value !== null && <StatusBadge {...getReadingBadge(record, value, unit)} />}
      </View>
      {value !== null && <TemperatureGauge valueC={value} limits={record} />}
      {note !== '' && (
        <View>
          <AppText variant="caption" color="textSecondary">
            {result === 'fail' ? 'What was done' : 'Note'}
          </AppText>
          <AppText variant="bodyLarge">{note}</AppText>
        </View>
      )}
    </Card>
  );
}

function RecordFacts({ record }: { record: SafetyRecord }) {
  const site = useSite();
  const now = useNow();
  const getPersonName = usePersonNames();
  const { at, updatedAt, scheduledAt, batchId } = record;
  const limits = formatTemperatureLimits(record, site.temperatureUnit);
  return (
    <ListGroup>
      <ListItem title="Logged" value={formatDayAndTime(at, now, site)} />
      <ListItem title="By" value={getPersonName(record.userId)} />
      {scheduledAt !== null && (
        <ListItem title="Due" value={formatDayAndTime(scheduledAt, now, site)} />
      )}
      {Math.abs(updatedAt - at) > MAX_CLOCK_SKEW_MS && (
        <ListItem title="Synced" value={formatDayAndTime(updatedAt, now, site)} />
      )}
      {limits !== '' && <ListItem title="Limits" value={limits} />}
      {batchId !== null && <ListItem title="Open the batch" onPress={() => openBatch(batchId)} />}
    </ListGroup>
  );
}

function VersionHistory({ record }: { record: ResolvedRecord }) {
  const site = useSite();
  const now = useNow();
  const getPersonName = usePersonNames();
  return (
    <>
      <SectionHeader title="Corrections" />
      <ListGroup>
        {[record.original, ...record.corrections].reverse().map((version) => (
          <ListItem
            key={version.id}
            title={joinDetails(
              version === record.original ? 'First logged' : 'Corrected',
              version.value !== null && formatTemperature(version.value, site.temperatureUnit),
            )}
            subtitle={[
              joinDetails(formatDayAndTime(version.at, now, site), getPersonName(version.userId)),
              version.correctionReason && `Reason: ${version.correctionReason}`,
              version.note && `Note: ${version.note}`,
            ]
              .filter(Boolean)
              .join('\n')}
            trailing={<StatusBadge {...getResultBadge(version.type, version.result)} />}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** Draws nothing for a record that is older than the chart's range. */
function TargetChart({ recordId }: { recordId: string }) {
  const schedules = useRows('schedules');
  const records = useRows('records');
  const now = useNow();
  const from = now - CHART_DAY_COUNT * DAY_MS;
  const series = useMemo(
    () =>
      listTemperatureSeries(schedules, records.values(), from).find(({ points }) =>
        points.some((point) => point.recordId === recordId),
      ),
    [schedules, records, from, recordId],
  );
  if (!series || series.points.length < 2) return null;
  const title = `Last ${CHART_DAY_COUNT} days`;
  return (
    <TemperatureChart
      series={series}
      title={title}
      from={from}
      to={now}
      highlightedRecordId={recordId}
    />
  );
}

function CoolingLogOfRecord({ record }: { record: SafetyRecord }) {
  const log = findCoolingLog(useRows('coolingLogs').values(), record);
  return log ? <CoolingReadings log={log} /> : null;
}

export function describeRecordKind({ original, corrections }: ResolvedRecord): string {
  return joinDetails(RECORD_TYPE_TEXT[original.type].name, corrections.length > 0 && 'Corrected');
}

export function RecordDetail({ record }: { record: ResolvedRecord }) {
  const { original, latest, corrections } = record;
  const photoIds = new Set([original, ...corrections].flatMap(({ photoId }) => photoId ?? []));
  return (
    <>
      <ResultCard record={latest} />
      {corrections.length > 0 && <VersionHistory record={record} />}
      <RecordFacts record={original} />
      {[...photoIds].reverse().map((photoId) => (
        <RecordPhoto key={photoId} photoId={photoId} />
      ))}
      {original.type === 'temperature' && <TargetChart recordId={original.id} />}
      {original.type === 'cooling' && <CoolingLogOfRecord record={original} />}
    </>
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'center' } });
