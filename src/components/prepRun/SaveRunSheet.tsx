import { zodResolver } from '@hookform/resolvers/zod';
import { isRunNameTaken, prepRunSchema } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { useRows } from '../../hooks/useRows';
import { Button, FormSheet, FormTextField } from '../ui';

const runNameSchema = prepRunSchema.pick({ name: true });

interface SaveRunSheetProps {
  runId: string;
  onClose: () => void;
  onSave: (name: string) => Promise<unknown>;
}

/** Open while mounted. */
export function SaveRunSheet({ runId, onClose, onSave }: SaveRunSheetProps) {
  const runs = useRows('prepRuns');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(runNameSchema),
    defaultValues: { name: runs.get(runId)?.name ?? '' },
  });
  const submitForm = handleSubmit(async ({ name }) => {
    if (isRunNameTaken(runs.values(), name, runId)) {
      setError('name', { message: 'Another run has this name' });
    } else await onSave(name);
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      isDirty={formState.isDirty}
      title="Save this run"
      subtitle="Everyone at this site can then print it"
      footer={<Button label="Save run" onPress={() => submitForm()} />}
    >
      <FormTextField control={control} name="name" label="Name" hint="For example, Morning prep" />
    </FormSheet>
  );
}
