import { MINUTE_MS } from '@lidmark/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { DevicePeople } from '../../src/components/sharedDevice/DevicePeople';
import { NewPinEntry } from '../../src/components/sharedDevice/NewPinEntry';
import {
  AppText,
  Button,
  ConfirmSheet,
  FormSheet,
  ListGroup,
  ListItem,
  ScreenLayout,
  SectionHeader,
  SwitchRow,
} from '../../src/components/ui';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';
import { useKeepAwakeSetting } from '../../src/hooks/useKeepAwakeSetting';
import { useUser } from '../../src/hooks/useSession';
import { IDLE_TIMEOUT_MS } from '../../src/stores/IdleLock';
import { isSharedDevice } from '../../src/stores/sessionStore';
import { runAction } from '../../src/utils/runAction';
import { showToast } from '../../src/utils/showToast';

type OpenSheet = 'firstPin' | 'changePin' | 'handOver' | null;

export default function SharedDeviceScreen() {
  const { session } = useAppRuntime();
  const userId = useUser().id;
  const isShared = useStore(session, isSharedDevice);
  const hasPin = useStore(session, (state) => state.pinUserIds.includes(userId));
  const keepAwake = useKeepAwakeSetting();
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const isFirstPin = openSheet === 'firstPin';

  function handlePinSaved() {
    setOpenSheet(isFirstPin ? 'handOver' : null);
    if (!isFirstPin) showToast({ message: 'PIN changed' });
  }

  return (
    <ScreenLayout title="Shared device">
      <AppText color="textSecondary">
        Several people can work on one phone or tablet. Each signs in once, then switches with their
        name and PIN, even without a connection.
      </AppText>

      <SectionHeader title="People on this device" />
      <DevicePeople />
      <Button
        label="Add a person"
        icon="add"
        variant="dashed"
        onPress={() => setOpenSheet(hasPin ? 'handOver' : 'firstPin')}
      />

      <SectionHeader title="Options" />
      <ListGroup>
        {hasPin && <ListItem title="Change my PIN" onPress={() => setOpenSheet('changePin')} />}
        <SwitchRow
          title="Keep the screen awake"
          subtitle="For a tablet that stays plugged in"
          value={keepAwake.value}
          onChange={(value) => void runAction(() => keepAwake.updateValue(() => value))}
        />
      </ListGroup>
      {isShared && (
        <AppText variant="caption" color="textSecondary">
          {`The device goes back to the list of names after ${IDLE_TIMEOUT_MS / MINUTE_MS} minutes without a touch.`}
        </AppText>
      )}

      <FormSheet
        isOpen={isFirstPin || openSheet === 'changePin'}
        onClose={() => setOpenSheet(null)}
        title={isFirstPin ? 'Choose your PIN first' : 'Change my PIN'}
        subtitle={isFirstPin ? 'So nobody works as you.' : undefined}
      >
        <NewPinEntry onSaved={handlePinSaved} />
      </FormSheet>
      <ConfirmSheet
        isOpen={openSheet === 'handOver'}
        onClose={() => setOpenSheet(null)}
        title="Hand over the device"
        message="Your colleague taps “Add a person”, signs in with their password and chooses a PIN. You stay signed in."
        confirmLabel="Lock and hand over"
        onConfirm={() => runAction(() => session.getState().lockDevice())}
      />
    </ScreenLayout>
  );
}
