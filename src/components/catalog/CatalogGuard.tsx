import { hasPermission } from '@lidmark/domain';
import type { ReactNode } from 'react';
import { AccessGuard } from '../app/AccessGuard';

export function CatalogGuard({ children }: { children: ReactNode }) {
  return (
    <AccessGuard isAllowed={(user) => hasPermission(user, 'editCatalog')}>{children}</AccessGuard>
  );
}
