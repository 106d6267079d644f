import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@lidmark/domain';
import { useForm } from 'react-hook-form';
import { useAccountChange } from '../../hooks/useAccountChange';
import { showToast } from '../../utils/showToast';
import { useServerSubmit } from '../app/useServerSubmit';

export function usePasswordChangeForm(onChanged?: () => void) {
  const changeAccount = useAccountChange();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submit = useServerSubmit(
    form,
    async (body) => {
      await changeAccount('changePassword', { body });
      showToast({ message: 'Password changed' });
      onChanged?.();
    },
    { wrong_password: 'currentPassword' },
  );
  return { form, submit };
}
