import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '../../src/components/app/stackOptions';
import { CoolingAlarm } from '../../src/components/cooling/CoolingAlarm';
import { PrintFeedback } from '../../src/components/print/PrintFeedback';
import { SyncBar } from '../../src/components/sync/SyncBar';

/** A deep link opens on top of the tabs, so Back leads into the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <>
      <SyncBar />
      <CoolingAlarm />
      <PrintFeedback />
      <Stack screenOptions={STACK_OPTIONS} />
    </>
  );
}
