import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MIN_PASSWORD_LENGTH } from '../../../core/account/credentials';
import { Banner } from '../../components/banner';
import { Button, IconButton } from '../../components/button';
import { FormField } from '../../components/formField';
import { AccountForm, EMAIL_FIELD } from './accountForm';
import { useSignInForm } from './useSignInForm';

const RETURNING = { action: 'Sign in', greeting: 'Welcome back', otherMode: 'Create an account' };
const NEW = { action: 'Create account', greeting: 'Welcome', otherMode: 'I already have an account' };

export function SignInScreen(): ReactElement {
  const { control, isNew, refusal, submit, switchMode, openReset } = useSignInForm();
  const [hidden, setHidden] = useState(true);
  const { action, greeting, otherMode } = isNew ? NEW : RETURNING;

  return (
    <AccountForm
      title={action}
      greeting={greeting}
      explanation="An account is only for AI features. Your library stays on this phone."
    >
      <FormField {...EMAIL_FIELD} control={control} name="email" />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        secureTextEntry={hidden}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submit.run()}
        accessory={
          <IconButton
            label={hidden ? 'Show password' : 'Hide password'}
            icon={hidden ? 'eye-outline' : 'eye-off-outline'}
            tone="hint"
            onPress={() => setHidden(!hidden)}
          />
        }
      />
      {refusal ? <Banner kind="problem" message={refusal} /> : null}
      <Button label={action} onPress={submit.run} busy={submit.busy} />
      <View>
        <Button kind="text" label={otherMode} onPress={switchMode} disabled={submit.busy} />
        {!isNew && (
          <Button kind="text" label="Forgot your password?" onPress={openReset} disabled={submit.busy} />
        )}
      </View>
    </AccountForm>
  );
}
