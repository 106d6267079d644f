import SystemPicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from './interfaces';
import { convertUtcDateToWallClock, convertWallClockToUtcDate } from './wallClock';

function ToolbarButton({ title, onPress }: { title: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={styles.buttonTitle}>{title}</Text>
    </Pressable>
  );
}

/** The iOS picker is an inline view, so this component supplies its sheet and buttons. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, minDate, maxDate, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(() => convertWallClockToUtcDate(value));
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <Pressable accessible={false} onPress={onCancel} style={styles.backdrop} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <ToolbarButton title="Cancel" onPress={onCancel} />
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <ToolbarButton
            title="Done"
            onPress={() => onConfirm(convertUtcDateToWallClock(selection))}
          />
        </View>
        <SystemPicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          timeZoneName="UTC"
          value={selection}
          minimumDate={
            minDate ? convertWallClockToUtcDate({ date: minDate, time: '00:00' }) : undefined
          }
          maximumDate={
            maxDate ? convertWallClockToUtcDate({ date: maxDate, time: '23:59' }) : undefined
          }
          onValueChange={(_event, utcDate) => setSelection(utcDate)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.4, backgroundColor: PlatformColor('label') },
  sheet: {
    width: '100%',
    maxWidth: 480,
    marginTop: 'auto',
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: PlatformColor('systemBackground'),
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  button: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16 },
  pressedButton: { opacity: 0.4 },
  buttonTitle: { fontSize: 17, color: PlatformColor('link') },
  title: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '600' },
  picker: { alignSelf: 'center' },
});
