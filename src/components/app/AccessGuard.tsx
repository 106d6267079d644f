import type { User } from '@lidmark/domain';
import type { ReactNode } from 'react';
import { useUser } from '../../hooks/useSession';
import { UnavailableScreen } from '../ui';

interface AccessGuardProps {
  isAllowed: (user: User) => boolean;
  children: ReactNode;
}

/** Links to a guarded screen are hidden, so this explanation appears only after a deep link. */
export function AccessGuard({ isAllowed, children }: AccessGuardProps) {
  if (isAllowed(useUser())) return children;
  return (
    <UnavailableScreen
      illustration="locked"
      title="You don’t have access to this"
      message="Ask your manager or administrator if you need it for your work."
    />
  );
}
