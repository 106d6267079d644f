import { zodResolver } from '@hookform/resolvers/zod';
import {
  countCopies,
  formatCount,
  generateId,
  getLastBatches,
  getUsualAmount,
  listPrintableLines,
  type CatalogItem,
  type PrepRun,
  type PrepRunLine,
} from '@lidmark/domain';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDispatch } from '../../hooks/useDispatch';
import { usePrintRun } from '../../hooks/usePrintRun';
import { useRow, useRows } from '../../hooks/useRows';
import { showToast } from '../../utils/showToast';
import { PrintProgress } from '../print/PrintProgress';
import {
  AlertBanner,
  Button,
  EmptyView,
  navigateBack,
  ScreenLayout,
  useUnsavedChangesGuard,
} from '../ui';
import { DeleteRunButton } from './DeleteRunButton';
import { runFormSchema, toRunFormLine, type RunFormControl } from './runForm';
import { RunItemsSheet } from './RunItemsSheet';
import { RunLineCard } from './RunLineCard';
import { SaveRunSheet } from './SaveRunSheet';

/** Watches the lines itself, so that a keystroke does not re-render the whole editor. */
function PrintRunButton({ control, onPress }: { control: RunFormControl; onPress: () => unknown }) {
  const lines = useWatch({ control, name: 'lines' });
  const labelCount = countCopies(listPrintableLines(lines, useRows('items')));
  if (labelCount === 0) return <Button label="Nothing to print" isDisabled onPress={onPress} />;
  return (
    <Button
      label={`Print ${formatCount(labelCount, 'label')}`}
      icon="print-outline"
      onPress={onPress}
    />
  );
}

/** Starts from `initialRun`, or empty. Changes apply to this print only, until they are saved. */
export function RunEditor({ initialRun }: { initialRun?: PrepRun }) {
  const { replica } = useAppRuntime();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const printRun = usePrintRun();
  const items = useRows('items');
  const [runId] = useState(() => initialRun?.id ?? generateId());
  const savedRun = useRow('prepRuns', runId);
  const [isChoosingItems, setIsChoosingItems] = useState(!initialRun);
  const [linesToSave, setLinesToSave] = useState<PrepRunLine[] | null>(null);
  const isPrintedRef = useRef(false);

  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(runFormSchema),
    defaultValues: { lines: initialRun?.lines.map(toRunFormLine) ?? [] },
  });
  const { fields: lines, append, remove, update } = useFieldArray({ control, name: 'lines' });
  const { isDirty, isSubmitting } = formState;
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(isDirty && !isSubmitting);
  const skippedCount = lines.length - listPrintableLines(lines, items).length;

  function createLine(item: CatalogItem) {
    const lastBatch = getLastBatches(replica.getState().rows.batches).get(item.id);
    return toRunFormLine({ itemId: item.id, ...getUsualAmount(item, lastBatch) });
  }

  function toggleItem(item: CatalogItem) {
    const index = lines.findIndex(({ itemId }) => itemId === item.id);
    if (index === -1) append(createLine(item), { shouldFocus: false });
    else remove(index);
  }

  async function saveRun(name: string, runLines: PrepRunLine[]) {
    const payload = { runId, name, lines: runLines };
    if (!(await dispatch({ type: 'prepRun.save', payload }))) return;
    setLinesToSave(null);
    reset({ lines: runLines.map(toRunFormLine) });
    showToast({ message: `${name} saved` });
  }

  const startSaving = handleSubmit((values) => setLinesToSave(values.lines));
  const submitPrint = handleSubmit(async (values) => {
    // The screen still takes taps while it slides away.
    if (isPrintedRef.current || !(await printRun(values.lines))) return;
    isPrintedRef.current = true;
    allowLeaving();
    if (navigation.isFocused()) router.dismissTo('/print');
  });

  function handleDeleted() {
    allowLeaving();
    navigateBack();
  }

  const hasLines = lines.length > 0;
  const openItemsSheet = () => setIsChoosingItems(true);

  return (
    <ScreenLayout
      title={savedRun?.name ?? 'New prep run'}
      headerAction={
        hasLines && (
          <Button label="Save" variant="secondary" isCompact onPress={() => startSaving()} />
        )
      }
      footer={
        hasLines && (
          <>
            <PrintProgress />
            <PrintRunButton control={control} onPress={() => submitPrint()} />
          </>
        )
      }
    >
      {skippedCount > 0 && (
        <AlertBanner
          tone="warning"
          title={`${formatCount(skippedCount, 'item')} won’t print`}
          message="The catalog has changed since this run was saved."
        />
      )}
      {lines.map((line, index) => (
        <RunLineCard
          key={line.id}
          control={control}
          index={index}
          line={line}
          onRemove={() => remove(index)}
          onReset={(item) => update(index, createLine(item))}
        />
      ))}
      {hasLines ? (
        <Button label="Add items" icon="add" variant="dashed" onPress={openItemsSheet} />
      ) : (
        <EmptyView
          illustration="printer"
          title="No items in this run yet"
          message="Choose what you’re prepping and print all the labels at once."
          action={{ label: 'Add items', onPress: openItemsSheet }}
        />
      )}
      {savedRun && <DeleteRunButton run={savedRun} onDeleted={handleDeleted} />}
      <RunItemsSheet
        isOpen={isChoosingItems}
        onClose={() => setIsChoosingItems(false)}
        itemIds={lines.map(({ itemId }) => itemId)}
        onToggle={toggleItem}
      />
      {linesToSave && (
        <SaveRunSheet
          runId={runId}
          onClose={() => setLinesToSave(null)}
          onSave={(name) => saveRun(name, linesToSave)}
        />
      )}
      {discardSheet}
    </ScreenLayout>
  );
}
