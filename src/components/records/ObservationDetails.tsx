import { parseTemperature, toTemperatureText, type CheckResult } from '@lidmark/domain';
import { useController, useWatch, type Control } from 'react-hook-form';
import { FormField, FormTextField, ListGroup, OptionTiles } from '../ui';
import { CorrectiveNoteField, listCorrectiveActions } from './CorrectiveNoteField';
import type { ObservationInput, ObservationOutput, ObservationRules } from './observationForm';
import { PhotoField } from './PhotoField';
import { RECORD_TYPE_TEXT } from './recordText';
import { TemperatureField } from './TemperatureField';

interface ObservationDetailsProps {
  control: Control<ObservationInput, unknown, ObservationOutput>;
  rules: ObservationRules;
  /** Null when the user must choose the result. */
  computedResult: CheckResult | null;
  photoLabel: string;
}

/** Everything in a record besides a required reading. */
export function ObservationDetails(props: ObservationDetailsProps) {
  const { control, rules, computedResult, photoLabel } = props;
  const { type, limits, unit, isCorrection } = rules;
  const { resultNames } = RECORD_TYPE_TEXT[type];
  const note = useController({ control, name: 'note' });
  const chosenResult = useWatch({ control, name: 'chosenResult' });

  return (
    <>
      {type === 'delivery' && (
        <FormField control={control} name="valueText">
          {({ value, onChange }) => (
            <ListGroup>
              <TemperatureField
                label="Temperature"
                icon="thermometer-outline"
                placeholder="Optional"
                isOptional
                value={parseTemperature(value, unit)}
                onChange={(valueC) => onChange(toTemperatureText(valueC, unit))}
              />
            </ListGroup>
          )}
        </FormField>
      )}
      {computedResult === null && (
        <FormField control={control} name="chosenResult">
          {({ value, onChange }) => (
            <OptionTiles<CheckResult>
              accessibilityLabel="Result"
              options={[
                { value: 'pass', label: resultNames.pass, icon: 'checkmark-circle-outline' },
                { value: 'fail', label: resultNames.fail, icon: 'close-circle-outline' },
              ]}
              value={value}
              onSelect={onChange}
            />
          )}
        </FormField>
      )}
      {isCorrection && (
        <FormTextField
          control={control}
          name="correctionReason"
          label="Reason for the correction"
          placeholder="e.g. Typing mistake"
        />
      )}
      {(computedResult ?? chosenResult) === 'fail' ? (
        <CorrectiveNoteField
          actions={listCorrectiveActions(type, limits)}
          note={note.field.value}
          onChange={note.field.onChange}
          error={note.fieldState.error?.message}
        />
      ) : (
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional"
          multiline
        />
      )}
      <FormField control={control} name="photo">
        {({ value, onChange }) => (
          <PhotoField label={photoLabel} photo={value} onChange={onChange} />
        )}
      </FormField>
    </>
  );
}
