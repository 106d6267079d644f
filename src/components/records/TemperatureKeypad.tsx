import { useServices } from '../../hooks/useAppRuntime';
import { Keypad } from '../ui';

interface TemperatureKeypadProps {
  text: string;
  onChange: (text: string) => void;
}

export function TemperatureKeypad({ text, onChange }: TemperatureKeypadProps) {
  const { haptics } = useServices();

  function handleChange(nextText: string) {
    haptics.playFeedback('selection');
    onChange(nextText);
  }

  return <Keypad value={text} onChange={handleChange} hasMinus maxDecimals={1} maxDigits={3} />;
}
