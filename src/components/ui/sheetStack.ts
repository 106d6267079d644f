import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the presented sheets, from the bottom one to the top one. */
const useSheetIds = create<string[]>(() => []);

export function useIsAnySheetPresented(): boolean {
  return useSheetIds((sheetIds) => sheetIds.length > 0);
}

/** Keeps the calling sheet on the stack while `isPresented`. */
export function useSheetStackEntry(isPresented: boolean): { isCovered: boolean } {
  const sheetId = useId();

  useEffect(() => {
    if (!isPresented) return;
    useSheetIds.setState((sheetIds) => [...sheetIds, sheetId], true);
    return () => useSheetIds.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
  }, [isPresented, sheetId]);

  return { isCovered: useSheetIds((sheetIds) => sheetIds.slice(0, -1).includes(sheetId)) };
}
