import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertThreshold,
  countBatchesLacking,
  listAllowedUnits,
  listOpenItemBatches,
  parseDecimal,
  subtractAllergens,
  UNIT_NAMES,
  type CatalogItem,
  type Unit,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRows } from '../../hooks/useRows';
import { useSaveItem } from '../../hooks/useSaveItem';
import { showToast } from '../../utils/showToast';
import {
  Button,
  FormDecimalField,
  FormTextField,
  ScreenLayout,
  useLeaveScreen,
  useUnsavedChangesGuard,
} from '../ui';
import { AllergenChangeWarning } from './AllergenChangeWarning';
import { ArchiveButton, ArchivedBanner } from './ArchiveControls';
import { CategoryField } from './CategoryField';
import { DuplicateNameWarning } from './DuplicateNameWarning';
import { itemFormSchema, toItemFormValues } from './itemForm';
import { AllergensField, ShelfLifeField, StorageField, UnitField } from './ItemFormFields';
import { StageShelfLives } from './StageShelfLives';

/** Edits `item`, or creates one when it is absent. */
export function ItemFormScreen({ item }: { item?: CatalogItem }) {
  const [original] = useState(item);
  const saveItem = useSaveItem(original);
  const leaveScreen = useLeaveScreen();
  const isSavedRef = useRef(false);
  const batches = useRows('batches');
  const openBatches = useMemo(
    () => (original ? listOpenItemBatches(batches.values(), original.id) : []),
    [batches, original],
  );
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toItemFormValues(original ?? {}),
  });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (fields) => {
    // The screen still takes taps while it slides away.
    if (isSavedRef.current || !(await saveItem(fields))) return;
    isSavedRef.current = true;
    allowLeaving();
    showToast({ message: `${fields.name} saved` });
    const addedAllergens = subtractAllergens(fields.allergens, original?.allergens ?? []);
    if (original && countBatchesLacking(openBatches, addedAllergens) > 0) {
      router.replace({ pathname: '/allergen-warnings', params: { itemId: original.id } });
    } else leaveScreen();
  });

  function convertThresholdField(from: Unit, to: Unit) {
    const threshold = convertThreshold(parseDecimal(form.getValues('lowStockThreshold')), from, to);
    if (threshold !== null) form.setValue('lowStockThreshold', String(threshold));
  }

  return (
    <ScreenLayout
      title={item ? 'Edit item' : 'New item'}
      footer={<Button label="Save item" onPress={() => submitForm()} />}
    >
      {item?.archived && <ArchivedBanner item={item} />}
      <FormTextField control={control} name="name" label="Name" />
      <DuplicateNameWarning control={control} ownItemId={item?.id} />
      <CategoryField control={control} />
      <ShelfLifeField control={control} name="shelfLifeMinutes" label="Shelf life" />
      <StageShelfLives control={control} original={original} />
      <AllergensField control={control} />
      {original && (
        <AllergenChangeWarning control={control} original={original} openBatches={openBatches} />
      )}
      <StorageField control={control} />
      <UnitField
        control={control}
        units={item && listAllowedUnits(item, openBatches)}
        hint={openBatches.length > 0 ? 'Other units are offered once none is in stock.' : undefined}
        onUnitChange={convertThresholdField}
      />
      <FormDecimalField
        control={control}
        name="lowStockThreshold"
        label="Low stock below"
        suffix={UNIT_NAMES[unit]}
        hint="Leave blank if you don’t want a warning."
      />
      {item && !item.archived && <ArchiveButton item={item} onArchived={leaveScreen} />}
      {discardSheet}
    </ScreenLayout>
  );
}
