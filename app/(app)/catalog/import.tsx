import { hasPermission } from '@lidmark/domain';
import { AccessGuard } from '../../../src/components/app/AccessGuard';
import { CatalogImportScreen } from '../../../src/components/catalogImport/CatalogImportScreen';

export default function CatalogImportRoute() {
  return (
    <AccessGuard isAllowed={(user) => hasPermission(user, 'editCatalog')}>
      <CatalogImportScreen />
    </AccessGuard>
  );
}
