import { zodResolver } from '@hookform/resolvers/zod';
import { shoppingListSchema } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { Button, FormSheet, FormTextField } from '../ui';
import { usePressGuard } from '../ui/usePressGuard';

const formSchema = shoppingListSchema.pick({ title: true });

interface ListTitleSheetProps {
  heading: string;
  submitLabel: string;
  initialTitle?: string;
  onSubmit: (title: string) => Promise<void>;
  onClose: () => void;
}

export function ListTitleSheet({
  heading,
  submitLabel,
  initialTitle = '',
  onSubmit,
  onClose,
}: ListTitleSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: initialTitle },
  });
  // The button and the return key share one guard.
  const { isPending, handlePress } = usePressGuard(handleSubmit(({ title }) => onSubmit(title)));

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={formState.isDirty}
      title={heading}
      footer={<Button label={submitLabel} isBusy={isPending} onPress={handlePress} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hint="A supplier or a trip, such as Friday market"
        enterKeyHint="done"
        onSubmitEditing={handlePress}
      />
    </FormSheet>
  );
}
