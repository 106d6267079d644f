import { listSavedRuns, type PrepRun } from '@lidmark/domain';
import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { SavedRunRow } from '../../../src/components/prepRun/SavedRunRow';
import { PrintProgress } from '../../../src/components/print/PrintProgress';
import { PrinterStatusPill } from '../../../src/components/printer/PrinterStatusPill';
import { Button, EmptyView, GroupedList, ScreenLayout } from '../../../src/components/ui';
import { usePrintRun } from '../../../src/hooks/usePrintRun';
import { useRows } from '../../../src/hooks/useRows';

function getRunKey(run: PrepRun): string {
  return run.id;
}

export default function PrepRunsScreen() {
  const runs = useRows('prepRuns');
  const printRun = usePrintRun();
  const sections = useMemo(
    () => [{ key: 'saved', title: 'Saved runs', items: listSavedRuns(runs.values()) }],
    [runs],
  );
  const renderItem = useCallback(
    (run: PrepRun) => <SavedRunRow run={run} onPrint={({ lines }) => printRun(lines)} />,
    [printRun],
  );

  return (
    <ScreenLayout
      title="Prep runs"
      headerAction={<PrinterStatusPill />}
      isScrollable={false}
      footer={
        <>
          <PrintProgress />
          <Button label="New run" icon="add" onPress={() => router.navigate('/prep-run/new')} />
        </>
      }
    >
      <GroupedList
        sections={sections}
        getKey={getRunKey}
        renderItem={renderItem}
        empty={
          <EmptyView
            illustration="printer"
            title="No saved runs yet"
            message="A run prints labels for several items at once. Save one, such as Morning prep, to print it again every day."
          />
        }
      />
    </ScreenLayout>
  );
}
