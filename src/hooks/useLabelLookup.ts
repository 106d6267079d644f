import {
  findBatchByLabelCode,
  getScanTargetId,
  hasErrorCode,
  parseLabelCode,
  type Batch,
} from '@lidmark/domain';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '../utils/showToast';
import { useApi } from './useApi';
import { useAppRuntime } from './useAppRuntime';

export type LabelLookup =
  | { status: 'idle' | 'checking' }
  | { status: 'unknown'; text: string }
  | { status: 'failed'; text: string; error: unknown };

const IDLE: LabelLookup = { status: 'idle' };

/** Opens the batch of a scanned or typed code, asking the server when the replica lacks it. */
export function useLabelLookup(onFound: () => void) {
  const { replica, services } = useAppRuntime();
  const callRoute = useApi();
  const navigation = useNavigation();
  const [lookup, setLookup] = useState<LabelLookup>(IDLE);
  // The camera reports a code many times before the next render, so state cannot block repeats.
  const isLockedRef = useRef(false);
  const failedTextRef = useRef<string | null>(null);

  const resetLookup = useCallback(() => {
    isLockedRef.current = false;
    failedTextRef.current = null;
    setLookup(IDLE);
  }, []);
  useFocusEffect(resetLookup);

  async function findBatch(text: string): Promise<Batch | undefined> {
    const labelCode = parseLabelCode(text);
    if (labelCode === null) return undefined;
    const batch = findBatchByLabelCode(replica.getState().rows.batches.values(), labelCode);
    if (batch) return batch;
    setLookup({ status: 'checking' });
    return (await callRoute('getBatchByLabelCode', { params: { labelCode } })).batch;
  }

  function reportFailure(failure: Extract<LabelLookup, { text: string }>): void {
    services.haptics.playFeedback('error');
    isLockedRef.current = false;
    failedTextRef.current = failure.text;
    setLookup(failure);
  }

  /** Leaves the lookup locked until the screen regains focus. */
  function openScannedBatch(batch: Batch): void {
    if (!navigation.isFocused()) return;
    const batchId = getScanTargetId(batch, replica.getState().rows.batches);
    if (batchId !== batch.id) {
      showToast({ tone: 'warning', message: 'This tub was labelled twice. Go by this batch.' });
    }
    services.haptics.playFeedback('selection');
    onFound();
    router.navigate(`/batch/${batchId}`);
  }

  async function lookUpLabel(text: string): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      const batch = await findBatch(text);
      if (batch) openScannedBatch(batch);
      else reportFailure({ status: 'unknown', text });
    } catch (error) {
      const isUnknown = hasErrorCode(error, 'not_found');
      reportFailure(isUnknown ? { status: 'unknown', text } : { status: 'failed', text, error });
    }
  }

  function handleScan(text: string): void {
    if (text !== failedTextRef.current) void lookUpLabel(text);
  }

  return { lookup, lookUpLabel, handleScan, resetLookup };
}
