import {
  describeInvalidTemperature,
  formatTemperature,
  parseTemperature,
  toTemperatureText,
} from '@lidmark/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSite } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Button, FormSheet, ListItem, type IconName } from '../ui';
import { TemperatureKeypad } from './TemperatureKeypad';
import { TemperatureReadout } from './TemperatureReadout';

interface TemperatureFieldProps {
  label: string;
  /** In °C, whichever unit the site shows. */
  value: number | null;
  onChange: (valueC: number | null) => void;
  /** Lets the user leave it blank. */
  isOptional?: boolean;
  /** Shown while `value` is null. */
  placeholder?: string;
  subtitle?: string;
  icon?: IconName;
}

function KeypadSheet(props: TemperatureFieldProps & { onClose: () => void }) {
  const { label, value, onChange, isOptional, onClose } = props;
  const unit = useSite().temperatureUnit;
  const [initialText] = useState(toTemperatureText(value, unit));
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  function handleType(nextText: string) {
    setText(nextText);
    setError(null);
  }

  function handleDone() {
    const valueC = parseTemperature(text, unit);
    if (valueC === null && !(isOptional && text === '')) {
      setError(describeInvalidTemperature(text, unit));
      return;
    }
    if (text !== initialText) onChange(valueC);
    onClose();
  }

  function handleClear() {
    onChange(null);
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={text !== initialText}
      title={label}
      footer={
        <View style={styles.footer}>
          {isOptional && value !== null && (
            <Button
              label="Leave blank"
              variant="secondary"
              onPress={handleClear}
              style={styles.button}
            />
          )}
          <Button label="Done" onPress={handleDone} style={styles.button} />
        </View>
      }
    >
      <TemperatureReadout text={text} verdict={error ? { label: error, tone: 'danger' } : null} />
      <TemperatureKeypad text={text} onChange={handleType} />
    </FormSheet>
  );
}

/** A `ListGroup` row that opens the keypad, since the system's has no minus key on iOS. */
export function TemperatureField(props: TemperatureFieldProps) {
  const { label, value, placeholder = 'Enter', subtitle, icon } = props;
  const unit = useSite().temperatureUnit;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListItem
        title={label}
        subtitle={subtitle}
        icon={icon}
        value={value === null ? placeholder : formatTemperature(value, unit)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <KeypadSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
