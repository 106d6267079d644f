import { hasErrorCode } from '@lidmark/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { QueryView } from '../../../src/components/app/QueryView';
import { CorrectionSheet } from '../../../src/components/records/CorrectionSheet';
import { describeRecordKind, RecordDetail } from '../../../src/components/records/RecordDetail';
import { Button, EmptyView, navigateBack, ScreenLayout } from '../../../src/components/ui';
import { useRecord } from '../../../src/hooks/useRecord';

export default function RecordScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecord(id);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const record = query.data;

  return (
    <ScreenLayout
      title={record?.original.target ?? 'Record'}
      subtitle={record && describeRecordKind(record)}
      footer={
        query.isInReplica && (
          <Button
            label="Correct this record"
            icon="create-outline"
            variant="secondary"
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
    >
      {!record && hasErrorCode(query.error, 'not_found', 'invalid_request') ? (
        <EmptyView
          illustration="search"
          title="Record not found"
          message="It may belong to another site."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryView query={query} offlineTitle="Older records need a connection">
          {(loadedRecord) => <RecordDetail record={loadedRecord} />}
        </QueryView>
      )}
      {record && isCorrecting && (
        <CorrectionSheet record={record} onClose={() => setIsCorrecting(false)} />
      )}
    </ScreenLayout>
  );
}
