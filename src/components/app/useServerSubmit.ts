import { DomainError, type ErrorCode } from '@lidmark/domain';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { describeError } from '../../utils/describeError';
import { usePressGuard } from '../ui/usePressGuard';

/**
 * Submits a form to the server, once at a time, from a button or the return key. A refusal listed
 * in `fieldByErrorCode` appears under that field, and any other failure becomes `submitError`.
 */
export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
) {
  async function handleValidValues(values: Output) {
    try {
      await sendValues(values);
    } catch (error) {
      const field = error instanceof DomainError ? fieldByErrorCode[error.code] : undefined;
      // On a small phone, the keyboard leaves no room for the banner that shows `submitError`.
      if (!field) Keyboard.dismiss();
      form.setError(field ?? 'root', { message: describeError(error) }, { shouldFocus: !!field });
    }
  }

  const { isPending, handlePress } = usePressGuard(form.handleSubmit(handleValidValues));
  return {
    submitForm: handlePress,
    isSubmitting: isPending,
    submitError: form.formState.errors.root?.message,
  };
}

export type ServerSubmit = ReturnType<typeof useServerSubmit>;
