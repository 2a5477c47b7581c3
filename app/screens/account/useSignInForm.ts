import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { signInSchema, signUpSchema } from '../../../core/account/credentials';
import { messageFor } from '../../../core/userError';
import type { Credentials } from '../../ports/auth';
import { useServices } from '../../store/services';
import { type Action, useAction } from '../../store/useAction';
import { useRouter } from '../common/routes';

interface SignInForm {
  control: Control<Credentials>;
  /** True when it makes a new account. */
  isNew: boolean;
  refusal?: string;
  submit: Action<[]>;
  /** Keeps what was typed. */
  switchMode: () => void;
  openReset: () => void;
}

/** Once signed in, it goes back to whichever screen asked. */
export function useSignInForm(): SignInForm {
  const { account, notices } = useServices();
  const router = useRouter();
  const [isNew, setIsNew] = useState(false);
  const { control, handleSubmit, setError, clearErrors, getValues, formState } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(isNew ? signUpSchema : signInSchema),
  });

  async function signUp(credentials: Credentials): Promise<void> {
    const { mailed } = await account.signUp(credentials);
    notices.show(
      `Account created. ${mailed ? 'Check your email to verify it.' : 'You can verify it from Settings.'}`,
    );
  }

  const submit = useAction(() =>
    handleSubmit((credentials) =>
      (isNew ? signUp : account.signIn)(credentials).then(
        () => router.isFocused() && router.goBack(),
        (error: unknown) => setError('root', { message: messageFor(error) }),
      ),
    )(),
  );

  return {
    control,
    isNew,
    refusal: formState.errors.root?.message,
    submit,
    switchMode() {
      clearErrors();
      setIsNew(!isNew);
    },
    openReset: () => router.navigate('ResetLink', { email: getValues('email') }),
  };
}
