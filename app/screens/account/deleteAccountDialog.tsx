import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { signInSchema } from '../../../core/account/credentials';
import { messageFor } from '../../../core/userError';
import { ConfirmDialog } from '../../components/dialog';
import { FormField } from '../../components/formField';
import { useServices } from '../../store/services';

export function DeleteAccountDialog({
  email,
  onDismiss,
}: {
  email: string;
  onDismiss: () => void;
}): ReactElement {
  const { account, notices } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email, password: '' },
    resolver: zodResolver(signInSchema),
  });
  const submit = handleSubmit(({ password }) =>
    account.deleteAccount(password).then(
      () => notices.show('Your account has been deleted.'),
      (error: unknown) => setError('password', { message: messageFor(error) }),
    ),
  );

  return (
    <ConfirmDialog
      visible
      destructive
      title="Delete your account?"
      message={`This deletes ${email} and any content of yours that the AI service still holds. It can’t be undone. The notes on this phone stay.`}
      confirmLabel="Delete account"
      busy={formState.isSubmitting}
      onConfirm={submit}
      onDismiss={onDismiss}
    >
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
      />
    </ConfirmDialog>
  );
}
