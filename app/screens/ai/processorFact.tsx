import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/chips';
import { type Standing, useAccount } from '../../store/account';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { Fact } from './fact';

function whoProcesses({ notice, asking }: Standing, signedIn: boolean): string {
  if (notice?.processor) return `It will be processed by ${notice.processor}.`;
  if (notice) return 'The service has no AI models set up yet, so it will turn this down for now.';
  if (!signedIn) return 'It goes to Sundayleaf’s AI service. Sign in to see who runs its models.';
  return `It goes to Sundayleaf’s AI service. ${asking ? 'Asking who runs its models…' : 'Connect to see who runs its models.'}`;
}

export function ProcessorFact({ standing }: { standing: Standing }): ReactElement {
  const signedIn = useAccount() !== null;
  const open = useAction(openURL);
  const privacyUrl = standing.notice?.privacyUrl;
  return (
    <Fact icon="cloud-outline" title="Who processes it" detail={whoProcesses(standing, signedIn)}>
      {privacyUrl ? (
        <View style={layout.wrap}>
          <Chip icon="open-outline" label="Privacy policy" onPress={() => open.run(privacyUrl)} />
        </View>
      ) : null}
    </Fact>
  );
}
