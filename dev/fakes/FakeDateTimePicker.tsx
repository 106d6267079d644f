import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/device/interfaces';

/** Stands in for the system picker. Like that picker, it cannot confirm a date out of range. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, minDate, maxDate, onConfirm, onCancel } = props;
  const [date, setDate] = useState(value.date);
  const [time, setTime] = useState(value.time);
  const isInRange = date >= (minDate ?? date) && date <= (maxDate ?? date);
  const isDateValid = /^\d{4}-\d\d-\d\d$/.test(date) && !Number.isNaN(Date.parse(date));
  const canConfirm = isDateValid && isInRange && /^([01]\d|2[0-3]):[0-5]\d$/.test(time);

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{title}</Text>
          {mode !== 'time' && (
            <TextInput
              aria-label="Picker date"
              placeholder="YYYY-MM-DD"
              value={date}
              onChangeText={setDate}
              style={styles.input}
            />
          )}
          {mode !== 'date' && (
            <TextInput
              aria-label="Picker time"
              placeholder="HH:mm"
              value={time}
              onChangeText={setTime}
              style={styles.input}
            />
          )}
          <View style={styles.actions}>
            <Pressable role="button" aria-label="Cancel picker" onPress={onCancel}>
              <Text style={styles.action}>Cancel</Text>
            </Pressable>
            <Pressable
              role="button"
              aria-label="Confirm picker"
              disabled={!canConfirm}
              onPress={() => onConfirm({ date, time })}
            >
              <Text style={[styles.action, !canConfirm && styles.disabledAction]}>Confirm</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: '#00000066' },
  dialog: { gap: 12, padding: 20, borderRadius: 20, backgroundColor: '#FFFFFF' },
  title: { fontSize: 18, fontWeight: '600' },
  input: { padding: 12, borderRadius: 10, fontSize: 18, backgroundColor: '#F0F0F3' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { padding: 14, fontSize: 17, fontWeight: '600', color: '#1D4ED8' },
  disabledAction: { opacity: 0.4 },
});
