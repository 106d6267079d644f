import { TEMPERATURE_PRESETS, type TemperatureLimits } from '@lidmark/domain';
import { ChipGroup, ListGroup } from '../../ui';
import { TemperatureField } from '../TemperatureField';

type PresetName = keyof typeof TEMPERATURE_PRESETS;

const PRESET_OPTIONS: { value: PresetName; label: string }[] = [
  { value: 'fridge', label: 'Fridge' },
  { value: 'freezer', label: 'Freezer' },
  { value: 'hotHolding', label: 'Hot holding' },
];

interface LimitsFieldProps {
  limits: TemperatureLimits;
  onChange: (limits: TemperatureLimits) => void;
}

export function LimitsField({ limits, onChange }: LimitsFieldProps) {
  const matchingOption = PRESET_OPTIONS.find(({ value }) => {
    const { minC, maxC } = TEMPERATURE_PRESETS[value];
    return minC === limits.minC && maxC === limits.maxC;
  });
  return (
    <>
      <ChipGroup
        accessibilityLabel="Usual limits"
        options={PRESET_OPTIONS}
        value={matchingOption?.value}
        onChange={(presetName) => onChange(TEMPERATURE_PRESETS[presetName])}
      />
      <ListGroup>
        <TemperatureField
          label="Lowest"
          placeholder="No limit"
          isOptional
          value={limits.minC}
          onChange={(minC) => onChange({ ...limits, minC })}
        />
        <TemperatureField
          label="Highest"
          placeholder="No limit"
          isOptional
          value={limits.maxC}
          onChange={(maxC) => onChange({ ...limits, maxC })}
        />
      </ListGroup>
    </>
  );
}
