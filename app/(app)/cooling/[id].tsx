import {
  getCoolingProgress,
  getCoolingRecordId,
  isCoolingOverdue,
  type CoolingProgress,
} from '@lidmark/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { openBatch } from '../../../src/components/batch/BatchRow';
import { CoolingCountdown } from '../../../src/components/cooling/CoolingCountdown';
import { CoolingReadings } from '../../../src/components/cooling/CoolingReadings';
import { CoolingReadingSheet } from '../../../src/components/cooling/CoolingReadingSheet';
import { CoolingResult } from '../../../src/components/cooling/CoolingResult';
import {
  Button,
  ListGroup,
  ListItem,
  navigateBack,
  ScreenLayout,
  UnavailableScreen,
} from '../../../src/components/ui';
import { useNow } from '../../../src/hooks/useNow';
import { useRow } from '../../../src/hooks/useRows';

export default function CoolingLogScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const log = useRow('coolingLogs', id);
  const now = useNow();
  // The sheet keeps its own copy, so typed input survives another phone finishing the log.
  const [sheet, setSheet] = useState<{ progress: CoolingProgress; isFinal: boolean } | null>(null);

  if (!log) {
    return (
      <UnavailableScreen
        screenTitle="Cooling"
        title="Cooling log not found"
        message="It may belong to another site, or be more than 90 days old."
      />
    );
  }

  const progress = getCoolingProgress(log);
  const { batchId } = log;
  return (
    <ScreenLayout
      title={log.name}
      subtitle="Cooling"
      footer={
        progress ? (
          <Button
            label="Add a reading"
            icon="thermometer-outline"
            onPress={() => setSheet({ progress, isFinal: false })}
          />
        ) : (
          <Button label="Done" onPress={navigateBack} />
        )
      }
    >
      {progress ? <CoolingCountdown progress={progress} /> : <CoolingResult log={log} />}
      <CoolingReadings log={log} />
      <ListGroup>
        {batchId !== null && <ListItem title="Open the batch" onPress={() => openBatch(batchId)} />}
        {!progress && (
          <ListItem
            title="Open the record"
            onPress={() => router.navigate(`/records/${getCoolingRecordId(log.id)}`)}
          />
        )}
        {progress && !isCoolingOverdue(progress, now) && (
          <ListItem
            title="Stop cooling early"
            subtitle="If the food is served, reheated or thrown away"
            onPress={() => setSheet({ progress, isFinal: true })}
          />
        )}
      </ListGroup>
      {sheet && (
        <CoolingReadingSheet
          progress={progress ?? sheet.progress}
          isFinal={sheet.isFinal}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenLayout>
  );
}
