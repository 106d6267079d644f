import { useState } from 'react';
import { SignOutSheet } from '../sync/SignOutSheet';
import { Button } from '../ui';

export function SignOutButton({ variant = 'secondary' }: { variant?: 'secondary' | 'text' }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        icon={variant === 'secondary' ? 'log-out-outline' : undefined}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
