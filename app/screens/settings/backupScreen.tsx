import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { SwitchRow } from '../../components/rows';
import { Section } from '../../components/section';
import { StepBar } from '../../components/stepBar';
import { Text } from '../../components/text';
import { useServices } from '../../store/services';
import { Page } from '../common/page';
import { useLastBackup } from './useLastBackup';
import { type Direction, useTransfer } from './useTransfer';

const UNDER_WAY: Record<Direction, string> = { backup: 'Backing up', restore: 'Restoring' };

function UnderWay({
  label,
  percent,
  onCancel,
}: {
  label: string;
  percent: number;
  onCancel: () => void;
}): ReactElement {
  // A locked phone would suspend the work.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card>
      <Text variant="label">
        {label}… {percent}%
      </Text>
      <StepBar label={label} steps={1} reached={percent / 100} />
      <Button kind="text" label="Cancel" onPress={onCancel} />
    </Card>
  );
}

export function BackupScreen(): ReactElement {
  const { notices } = useServices();
  const { state, busy, backUp, restore, cancel } = useTransfer();
  const [withMedia, setWithMedia] = useState(true);
  const lastBackup = useLastBackup();
  usePreventRemove(busy, () => notices.show('Wait for this to finish, or cancel it.'));

  function statusOf(direction: Direction): ReactElement | null {
    if (state?.direction !== direction) return null;
    if ('percent' in state)
      return <UnderWay label={UNDER_WAY[direction]} percent={state.percent} onCancel={cancel} />;
    return state.failed ? (
      <Banner kind="problem" message={state.message} />
    ) : (
      <Banner icon="checkmark-circle-outline" message={state.message} />
    );
  }

  return (
    <Page title="Backup">
      <Section title={lastBackup}>
        <Text tone="hint">
          Your library is on this phone alone. A backup is one file with your notes, Bible marks, flashcards
          and reflections. Keep it somewhere else, and somewhere private: anyone who has the file can read it.
        </Text>
        <SwitchRow label="Include audio and photos" value={withMedia} onChange={setWithMedia} />
        <Button label="Back up now" icon="share-outline" disabled={busy} onPress={() => backUp(withMedia)} />
        {statusOf('backup')}
      </Section>
      <Section title="Restore">
        <Text tone="hint">
          Restoring adds a backup to what is already here. Nothing is replaced: where a text differs, you get
          both versions.
        </Text>
        <Button
          kind="outlined"
          label="Choose a backup file"
          icon="folder-open-outline"
          disabled={busy}
          onPress={restore}
        />
        {statusOf('restore')}
      </Section>
    </Page>
  );
}
