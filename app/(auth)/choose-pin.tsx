import { useState } from 'react';
import { NewPinEntry } from '../../src/components/sharedDevice/NewPinEntry';
import { PinLayout } from '../../src/components/sharedDevice/PinLayout';
import { SignOutSheet } from '../../src/components/sync/SignOutSheet';
import { Button, ScreenLayout } from '../../src/components/ui';
import { useUser } from '../../src/hooks/useSession';

export default function ChoosePinScreen() {
  const { displayName } = useUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScreenLayout
      variant="root"
      title="Choose your PIN"
      subtitle="This device is shared. Next time, tap your name and enter your PIN."
    >
      <PinLayout displayName={displayName}>
        <NewPinEntry />
        <Button label="Sign out" variant="text" onPress={() => setIsSigningOut(true)} />
      </PinLayout>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </ScreenLayout>
  );
}
