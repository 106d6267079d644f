import { countCopies, formatCount, listPrintableLines, type PrepRun } from '@lidmark/domain';
import { router } from 'expo-router';
import { useRows } from '../../hooks/useRows';
import { IconButton, ListItem, StatusBadge } from '../ui';

interface SavedRunRowProps {
  run: PrepRun;
  onPrint: (run: PrepRun) => Promise<unknown>;
}

/** A run that would skip a line has no print button, so that the user sees which line first. */
export function SavedRunRow({ run, onPrint }: SavedRunRowProps) {
  const lines = listPrintableLines(run.lines, useRows('items'));
  const isComplete = lines.length === run.lines.length;
  return (
    <ListItem
      title={run.name}
      subtitle={`${formatCount(lines.length, 'item')} · ${formatCount(countCopies(lines), 'label')}`}
      icon="layers-outline"
      onPress={() => router.navigate(`/prep-run/${run.id}`)}
      trailing={!isComplete && <StatusBadge label="Check items" tone="warning" />}
      action={
        isComplete && (
          <IconButton
            key={run.id}
            icon="print-outline"
            variant="outlined"
            accessibilityLabel={`Print ${run.name}`}
            onPress={() => onPrint(run)}
          />
        )
      }
    />
  );
}
