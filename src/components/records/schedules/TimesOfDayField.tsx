import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../../hooks/useAppRuntime';
import { useToday } from '../../../hooks/useNow';
import { Button, IconButton, ListGroup, ListItem } from '../../ui';

const DEFAULT_NEW_TIME = '17:00';

interface TimesOfDayFieldProps {
  times: string[];
  onChange: (times: string[]) => void;
}

export function TimesOfDayField({ times, onChange }: TimesOfDayFieldProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  // `replacedTime` is null while a time is being added.
  const [picker, setPicker] = useState<{ replacedTime: string | null } | null>(null);

  function openPicker(replacedTime: string | null) {
    Keyboard.dismiss();
    setPicker({ replacedTime });
  }

  function handleConfirm(pickedTime: string) {
    const keptTimes = times.filter((time) => time !== picker?.replacedTime);
    onChange([...new Set([...keptTimes, pickedTime])].sort());
    setPicker(null);
  }

  return (
    <>
      <ListGroup>
        {times.map((time) => (
          <ListItem
            key={time}
            icon="time-outline"
            title={time}
            accessibilityLabel={`Change ${time}`}
            onPress={() => openPicker(time)}
            action={
              <IconButton
                icon="close"
                accessibilityLabel={`Remove ${time}`}
                onPress={() => onChange(times.filter((other) => other !== time))}
              />
            }
          />
        ))}
      </ListGroup>
      <Button
        label="Add a time"
        icon="add"
        variant="dashed"
        isCompact
        onPress={() => openPicker(null)}
      />
      {picker && (
        <DateTimePicker
          title="Check time"
          mode="time"
          value={{ date: today, time: picker.replacedTime ?? DEFAULT_NEW_TIME }}
          onConfirm={({ time }) => handleConfirm(time)}
          onCancel={() => setPicker(null)}
        />
      )}
    </>
  );
}
