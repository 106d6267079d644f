import { useState } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { PIN_LENGTH } from '../../services/session/PinVault';
import { runAction } from '../../utils/runAction';
import { PinEntry } from './PinEntry';

/** Asks for a new PIN twice and stores it for the active user. */
export function NewPinEntry({ onSaved }: { onSaved?: () => void }) {
  const { session, services } = useAppRuntime();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handleComplete(pin: string) {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin !== firstPin) {
      services.haptics.playFeedback('error');
      setFirstPin(null);
      setHasMismatch(true);
    } else if (await runAction(() => session.getState().setPin(pin))) {
      onSaved?.();
    }
  }

  return (
    <PinEntry
      prompt={firstPin === null ? `Choose ${PIN_LENGTH} digits` : 'Enter the same PIN again'}
      error={hasMismatch ? 'Those didn’t match. Start again.' : undefined}
      onComplete={handleComplete}
    />
  );
}
