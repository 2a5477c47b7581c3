import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { resetSchema } from '../../../core/account/credentials';
import { messageFor } from '../../../core/userError';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { FormField } from '../../components/formField';
import { useServices } from '../../store/services';
import type { ScreenProps } from '../common/routes';
import { AccountForm, EMAIL_FIELD } from './accountForm';

const TITLE = 'Reset password';

export function ResetLinkScreen({ route, navigation }: ScreenProps<'ResetLink'>): ReactElement {
  const mailing = useMutation({ mutationFn: useServices().account.sendResetLink });
  const { control, handleSubmit } = useForm({
    defaultValues: route.params,
    resolver: zodResolver(resetSchema),
  });
  const submit = handleSubmit(({ email }) => mailing.mutate(email));

  if (mailing.isSuccess) {
    return (
      <AccountForm
        title={TITLE}
        greeting="Check your email"
        explanation={`If ${mailing.variables} has an account, a link is on its way. Choose a new password there, then sign in.`}
      >
        <Button label="Back to sign in" onPress={navigation.goBack} />
      </AccountForm>
    );
  }
  return (
    <AccountForm
      title={TITLE}
      greeting="Let’s get you back in"
      explanation="We’ll email you a link to choose a new password."
    >
      <FormField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      {mailing.error ? <Banner kind="problem" message={messageFor(mailing.error)} /> : null}
      <Button label="Send reset link" onPress={submit} busy={mailing.isPending} />
    </AccountForm>
  );
}
