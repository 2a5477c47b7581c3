import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/dialog';
import { LinkRow, SwitchRow } from '../../components/rows';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { listActiveJobs } from '../../db/aiJobs';
import type { Account } from '../../ports/auth';
import { useAccount, useAiIsSetUp } from '../../store/account';
import { usePreference, useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { NoAiBanner } from '../ai/noAiBanner';
import { useRouter } from '../common/routes';
import { DeleteAccountDialog } from './deleteAccountDialog';
import { StandingCard } from './standingCard';

function SignedIn({ account }: { account: Account }): ReactElement {
  const { account: service, library } = useServices();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const stopAsking = (): void => setAsking(null);
  const signOut = useAction(async () => {
    const mustAsk = asking !== 'signOut' && (await listActiveJobs(library.db)).length > 0;
    if (mustAsk) setAsking('signOut');
    else await service.signOut();
  });

  return (
    <>
      <StandingCard account={account} />
      <View style={layout.wrap}>
        <Button kind="outlined" icon="log-out-outline" label="Sign out" onPress={signOut.run} />
        <Button
          kind="text"
          tone="danger"
          icon="trash-outline"
          label="Delete account"
          onPress={() => setAsking('delete')}
        />
      </View>
      <ConfirmDialog
        visible={asking === 'signOut'}
        title="Sign out now?"
        message="A note is still waiting on AI. It will stop until you sign in and retry."
        confirmLabel="Sign out"
        onConfirm={signOut.run}
        onDismiss={stopAsking}
      />
      {asking === 'delete' && <DeleteAccountDialog email={account.email} onDismiss={stopAsking} />}
    </>
  );
}

/** The account and AI sections of Settings. */
export function AccountSettings(): ReactElement {
  const router = useRouter();
  const account = useAccount();
  const isSetUp = useAiIsSetUp();
  const [wifiOnly, setWifiOnly] = usePreference('uploadOnWifiOnly');

  if (!isSetUp) {
    return (
      <Section title="Account">
        <NoAiBanner />
      </Section>
    );
  }
  return (
    <>
      <Section title="Account">
        {account ? (
          <SignedIn account={account} />
        ) : (
          <>
            <Text tone="hint">
              You only need an account for AI features. Everything else works signed out.
            </Text>
            <Button label="Sign in" onPress={() => router.navigate('SignIn')} />
          </>
        )}
      </Section>
      <Section title="AI">
        <SwitchRow
          icon="wifi-outline"
          label="Send audio on Wi-Fi only"
          value={wifiOnly}
          onChange={setWifiOnly}
        />
        <LinkRow
          icon="paper-plane-outline"
          label="Sent to AI"
          detail="Everything you have ever sent"
          onPress={() => router.navigate('Sent')}
        />
      </Section>
    </>
  );
}
