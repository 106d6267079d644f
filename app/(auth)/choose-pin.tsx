import { SignOutButton } from '../../src/components/settings/SignOutButton';
import { NewPinEntry } from '../../src/components/sharedDevice/NewPinEntry';
import { PinLayout } from '../../src/components/sharedDevice/PinLayout';
import { ScreenLayout } from '../../src/components/ui';
import { useUser } from '../../src/hooks/useSession';

export default function ChoosePinScreen() {
  const { displayName } = useUser();
  return (
    <ScreenLayout
      variant="root"
      title="Choose your PIN"
      subtitle="This device is shared. Next time, tap your name and enter your PIN."
    >
      <PinLayout displayName={displayName}>
        <NewPinEntry />
        <SignOutButton variant="text" />
      </PinLayout>
    </ScreenLayout>
  );
}
