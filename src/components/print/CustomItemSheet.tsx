import { zodResolver } from '@hookform/resolvers/zod';
import { isManager, type CustomItem } from '@lidmark/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useUser } from '../../hooks/useSession';
import { DuplicateNameWarning } from '../catalog/DuplicateNameWarning';
import { itemFormSchema, toItemFormValues } from '../catalog/itemForm';
import { AllergensField, ShelfLifeField, StorageField, UnitField } from '../catalog/ItemFormFields';
import { Button, FormSheet, FormTextField, ListGroup, SwitchRow } from '../ui';

interface CustomItemSheetProps {
  /** The item to change, or for a new one the name that was searched for. */
  initialValue: CustomItem | { name: string };
  onClose: () => void;
  onSubmit: (customItem: CustomItem) => void;
}

/** Open while mounted. It stores nothing: the item is created with its first batch. */
export function CustomItemSheet({ initialValue, onClose, onSubmit }: CustomItemSheetProps) {
  const canSaveToCatalog = isManager(useUser());
  const isNew = 'name' in initialValue;
  const [saveToCatalog, setSaveToCatalog] = useState(!isNew && initialValue.saveToCatalog);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toItemFormValues(
      isNew ? { name: initialValue.name, unit: 'portion' } : initialValue.fields,
    ),
  });

  const submitForm = handleSubmit((fields) => {
    onClose();
    onSubmit({ fields, saveToCatalog });
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={formState.isDirty}
      title="Custom item"
      footer={<Button label="Continue" onPress={() => submitForm()} />}
    >
      <FormTextField control={control} name="name" label="Name" />
      <DuplicateNameWarning control={control} />
      <ShelfLifeField control={control} name="shelfLifeMinutes" label="Shelf life" />
      <AllergensField control={control} />
      <StorageField control={control} />
      <UnitField control={control} />
      {canSaveToCatalog && (
        <ListGroup>
          <SwitchRow
            title="Save to catalog"
            subtitle="Everyone at this site can then print it"
            value={saveToCatalog}
            onChange={setSaveToCatalog}
          />
        </ListGroup>
      )}
    </FormSheet>
  );
}

interface EditCustomItemButtonProps {
  customItem: CustomItem;
  onChange: (customItem: CustomItem) => void;
}

export function EditCustomItemButton({ customItem, onChange }: EditCustomItemButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Edit" variant="secondary" isCompact onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CustomItemSheet
          initialValue={customItem}
          onClose={() => setIsOpen(false)}
          onSubmit={onChange}
        />
      )}
    </>
  );
}
