import type { ReactElement } from 'react';
import { ChipChoice } from '../../components/chips';
import { LinkRow } from '../../components/rows';
import { Section } from '../../components/section';
import { usePreference } from '../../store/services';
import { AccountSettings } from '../account/accountSettings';
import { ReminderSettings } from '../reflection/reminderSettings';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { DeleteEverything } from './deleteEverything';
import { useLastBackup } from './useLastBackup';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const [theme, setTheme] = usePreference('theme');
  const lastBackup = useLastBackup();

  return (
    <Page title="Settings">
      <AccountSettings />
      <ReminderSettings />
      <Section title="Theme">
        <ChipChoice label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      </Section>
      <Section title="Your library">
        <LinkRow
          label="Backup"
          icon="archive-outline"
          detail={lastBackup}
          onPress={() => router.navigate('Backup')}
        />
        <LinkRow label="Storage" icon="pie-chart-outline" onPress={() => router.navigate('Storage')} />
      </Section>
      <Section title="This app">
        <LinkRow label="Privacy" icon="lock-closed-outline" onPress={() => router.navigate('Privacy')} />
        <LinkRow label="About" icon="leaf-outline" onPress={() => router.navigate('About')} />
      </Section>
      <DeleteEverything />
    </Page>
  );
}
