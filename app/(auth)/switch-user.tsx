import { compareKeys, toSearchKey } from '@lidmark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CoolingAlarm } from '../../src/components/cooling/CoolingAlarm';
import { NamePicker } from '../../src/components/sharedDevice/NamePicker';
import { UnlockView } from '../../src/components/sharedDevice/UnlockView';
import { useAppRuntime } from '../../src/hooks/useAppRuntime';

export default function SwitchUserScreen() {
  const accounts = useStore(useAppRuntime().session, (state) => state.accounts);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const users = accounts
    .map(({ user }) => user)
    .sort((left, right) =>
      compareKeys(toSearchKey(left.displayName), toSearchKey(right.displayName)),
    );
  const selectedUser = users.find(({ id }) => id === selectedUserId);

  return (
    <>
      {/* The log that the alarm links to opens only after an unlock. */}
      <View style={styles.alarm}>
        <CoolingAlarm />
      </View>
      {selectedUser ? (
        <UnlockView user={selectedUser} onBack={() => setSelectedUserId(null)} />
      ) : (
        <NamePicker users={users} onSelect={({ id }) => setSelectedUserId(id)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ alarm: { pointerEvents: 'none' } });
