import { AlertBanner, Button } from '../ui';
import type { ServerSubmit } from './useServerSubmit';

/** A form's footer: its primary button, below the reason why the last submit failed. */
export function SubmitButton({ label, submit }: { label: string; submit: ServerSubmit }) {
  return (
    <>
      {submit.submitError ? <AlertBanner title={submit.submitError} /> : null}
      <Button label={label} isBusy={submit.isSubmitting} onPress={submit.submitForm} />
    </>
  );
}
