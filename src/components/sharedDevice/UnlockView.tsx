import { formatCount, type User } from '@lidmark/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { runAction } from '../../utils/runAction';
import { Button, EmptyView, ScreenLayout, useHardwareBack } from '../ui';
import { PinEntry } from './PinEntry';
import { PinLayout } from './PinLayout';

interface UnlockViewProps {
  user: User;
  onBack: () => void;
}

export function UnlockView({ user, onBack }: UnlockViewProps) {
  const { session, services } = useAppRuntime();
  const hasPin = useStore(session, (state) => state.pinUserIds.includes(user.id));
  const [remainingAttemptCount, setRemainingAttemptCount] = useState<number | null>(null);

  useHardwareBack(onBack);

  async function unlockDevice(pin: string) {
    const check = await session.getState().unlockDevice(user.id, pin);
    if (check.isCorrect) return;
    services.haptics.playFeedback('error');
    setRemainingAttemptCount(check.remainingAttemptCount);
  }

  function handleUsePassword() {
    onBack();
    router.navigate({ pathname: '/sign-in', params: { email: user.email } });
  }

  if (!hasPin) {
    return (
      <ScreenLayout
        onBack={onBack}
        footer={<Button label="Use my password" onPress={handleUsePassword} />}
      >
        <EmptyView
          illustration="locked"
          title={remainingAttemptCount === 0 ? 'Too many wrong PINs' : 'Password needed'}
          message={`${user.displayName}, sign in with your password to choose a new PIN. That needs a connection. Your changes are safe.`}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout onBack={onBack}>
      <PinLayout displayName={user.displayName}>
        <PinEntry
          prompt="Enter your PIN"
          error={
            remainingAttemptCount
              ? `Wrong PIN. ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`
              : undefined
          }
          onComplete={(pin) => runAction(() => unlockDevice(pin))}
        />
        <Button label="Forgot your PIN?" variant="text" onPress={handleUsePassword} />
      </PinLayout>
    </ScreenLayout>
  );
}
