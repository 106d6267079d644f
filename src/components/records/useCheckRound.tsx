import { findNextOpenCheck, type Check } from '@lidmark/domain';
import { useState } from 'react';
import { RecordSheet } from './RecordSheet';

/** Render `checkSheet` in the screen. After each save it moves on to the next open check. */
export function useCheckRound(checks: readonly Check[]) {
  const [check, setCheck] = useState<Check | null>(null);
  const checkSheet = check && (
    <RecordSheet
      key={check.key}
      subject={check}
      onSaved={() => setCheck(findNextOpenCheck(checks, check) ?? null)}
      onClose={() => setCheck(null)}
    />
  );
  const openCheck: (check: Check) => void = setCheck;
  return { checkSheet, openCheck };
}
