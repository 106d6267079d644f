import { useState } from 'react';
import { useServices } from '../../hooks/useAppRuntime';
import { Keypad } from '../ui';

interface TemperatureKeypadProps {
  text: string;
  onChange: (text: string) => void;
}

/** The first key replaces the `text` that the keypad opened with, so that 5 then 4 is not 54. */
export function TemperatureKeypad({ text, onChange }: TemperatureKeypadProps) {
  const { haptics } = useServices();
  const [hasTyped, setHasTyped] = useState(false);
  const typedText = hasTyped ? text : '';

  function handleChange(nextText: string) {
    haptics.playFeedback('selection');
    setHasTyped(true);
    // Keypad writes a leading point as `0.`, which would save as 0 although no digit was typed.
    onChange(/\d/.test(typedText) ? nextText : nextText.replace('0.', '.'));
  }

  return (
    <Keypad value={typedText} onChange={handleChange} hasMinus maxDecimals={1} maxDigits={3} />
  );
}
