import { MINUTE_MS, type PrinterConfig } from '@lidmark/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { PrinterFault } from '../services/printer/LabelPrinter';
import { useAppRuntime } from './useAppRuntime';
import { useNow } from './useNow';

const MAX_STATUS_AGE_MS = 2 * MINUTE_MS;

export type PrinterCondition = 'notSetUp' | 'checking' | 'ready' | PrinterFault;

export function usePrinterConfig(): PrinterConfig | null {
  return useStore(useAppRuntime().printerConfig, (state) => state.value);
}

/** Asks the printer when the screen gains focus, and then on every clock tick while it has it. */
export function usePrinterStatus(): PrinterCondition {
  const { print, clock } = useAppRuntime();
  const config = usePrinterConfig();
  const status = useStore(print, (state) => state.printerStatus);
  const now = useNow();

  useFocusEffect(
    useCallback(() => {
      if (!config) return;
      const checkPrinter = () => void print.getState().checkPrinter();
      checkPrinter();
      return clock.subscribe(checkPrinter);
    }, [print, clock, config]),
  );

  if (!config) return 'notSetUp';
  if (status?.config !== config || now - status.checkedAt > MAX_STATUS_AGE_MS) return 'checking';
  return status.fault ?? 'ready';
}
