import { findDuplicateItem } from '@lidmark/domain';
import { useWatch } from 'react-hook-form';
import { useCatalogIndex } from '../../hooks/useCatalogSearch';
import { AlertBanner } from '../ui';
import type { ItemFormControl } from './ItemFormFields';

interface DuplicateNameWarningProps {
  control: ItemFormControl;
  ownItemId?: string;
}

export function DuplicateNameWarning({ control, ownItemId }: DuplicateNameWarningProps) {
  const name = useWatch({ control, name: 'name' });
  const duplicate = findDuplicateItem(useCatalogIndex(), name, ownItemId);
  if (!duplicate) return null;
  return duplicate.archived ? (
    <AlertBanner
      tone="warning"
      title={`${duplicate.name} is in the archive`}
      message="It can be restored from Archived in the catalog."
    />
  ) : (
    <AlertBanner
      tone="warning"
      title={`${duplicate.name} is already in the catalog`}
      message="Two items with one name are easy to mix up."
    />
  );
}
