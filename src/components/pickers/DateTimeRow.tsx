import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useAppRuntime';
import type { DateTimePickerProps, WallClock } from '../../services/device/interfaces';
import { ListItem, type IconName } from '../ui';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> {
  /** `value` in the user's words, such as `Now, 09:30`. */
  valueText: string;
  subtitle?: string;
  icon?: IconName;
  onChange: (value: WallClock) => void;
}

/** A `ListGroup` row that opens the system picker. `value` is a wall-clock time at the site. */
export function DateTimeRow({
  valueText,
  subtitle,
  icon,
  onChange,
  ...pickerProps
}: DateTimeRowProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(value: WallClock) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListItem
        title={pickerProps.title}
        subtitle={subtitle}
        icon={icon}
        value={valueText}
        onPress={handlePress}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
