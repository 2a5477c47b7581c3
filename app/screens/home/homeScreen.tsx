import type { ReactElement } from 'react';
import { IconButton } from '../../components/button';
import { useWriteNote } from '../note/useWriteNote';
import { useImportAudio } from '../record/useImportAudio';
import { useOpenRecord } from '../record/useOpenRecord';
import { ReflectionCard } from '../reflection/reflectionCard';
import { DueCardsRow } from '../review/dueCardsRow';
import { Page } from '../common/page';
import { useRouter } from '../common/routes';
import { CaptureActions } from './captureActions';
import { HomeNotes } from './homeNotes';

export function HomeScreen(): ReactElement {
  const router = useRouter();
  const openRecord = useOpenRecord();
  const importAudio = useImportAudio();
  const write = useWriteNote();

  return (
    <Page
      title="Sundayleaf"
      actions={
        <IconButton label="Settings" icon="settings-outline" onPress={() => router.navigate('Settings')} />
      }
    >
      <ReflectionCard />
      <DueCardsRow />
      <HomeNotes>
        <CaptureActions
          actions={[
            { label: 'Record', icon: 'mic-outline', run: openRecord },
            { label: 'Import', icon: 'download-outline', ...importAudio },
            { label: 'Scan', icon: 'scan-outline', run: () => router.navigate('Scan') },
            { label: 'Link', icon: 'link-outline', run: () => router.navigate('Link') },
            { label: 'Ask', icon: 'chatbubble-outline', run: () => router.navigate('Ask') },
            { label: 'Write', icon: 'create-outline', ...write },
          ]}
        />
      </HomeNotes>
      {importAudio.dialog}
    </Page>
  );
}
