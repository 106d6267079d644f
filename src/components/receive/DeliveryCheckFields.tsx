import { useController } from 'react-hook-form';
import { TemperatureField } from '../records/TemperatureField';
import { FormTextField, ListGroup, OptionTiles, SwitchRow } from '../ui';
import type { ReceiveFieldsProps } from './receiveSchema';

const OUTCOME_OPTIONS = [
  {
    value: 'accepted',
    label: 'Accepted',
    icon: 'checkmark-circle-outline',
    detail: 'Goes into stock',
  },
  { value: 'rejected', label: 'Rejected', icon: 'close-circle-outline', detail: 'Record only' },
] as const;

export function DeliveryCheckFields({ form: { control } }: ReceiveFieldsProps) {
  const { field: outcome } = useController({ control, name: 'outcome' });
  const { field: temperature } = useController({ control, name: 'temperatureC' });
  const isChecked = outcome.value !== 'unchecked';
  const isRejected = outcome.value === 'rejected';

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Delivery check"
          subtitle="Saved to your food-safety records"
          value={isChecked}
          onChange={(isOn) => outcome.onChange(isOn ? 'accepted' : 'unchecked')}
        />
        {isChecked && (
          <TemperatureField
            label="Temperature"
            placeholder="Not taken"
            isOptional
            value={temperature.value}
            onChange={temperature.onChange}
          />
        )}
      </ListGroup>
      {isChecked && (
        <>
          <OptionTiles
            accessibilityLabel="Result of the delivery check"
            options={OUTCOME_OPTIONS}
            value={isRejected ? 'rejected' : 'accepted'}
            onSelect={outcome.onChange}
          />
          <FormTextField
            control={control}
            name="note"
            label={isRejected ? 'Why was it rejected?' : 'Note'}
            placeholder={isRejected ? 'Too warm, damaged, short date…' : 'Optional'}
            multiline
          />
        </>
      )}
    </>
  );
}
