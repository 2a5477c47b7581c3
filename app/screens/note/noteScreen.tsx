import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { NoteSource } from '../../../core/notes/note';
import { Button, IconButton } from '../../components/button';
import type { MenuItem } from '../../components/menuSheet';
import { EmptyState, LoadingState } from '../../components/states';
import { changeNote } from '../../db/notes';
import type { Note } from '../../db/schema';
import { useServices } from '../../store/services';
import { useAction } from '../../store/useAction';
import { layout } from '../../styles';
import { NoteMenu } from '../library/noteMenu';
import { Loaded } from '../common/loaded';
import { Page } from '../common/page';
import type { ScreenProps } from '../common/routes';
import { NoteBody } from './noteBody';
import { useNoteDetail } from './useNoteDetail';
import { useNoteVisit } from './useNoteVisit';

const SOURCE_NAMES: Record<NoteSource, string> = {
  recording: 'Sermon',
  import: 'Imported audio',
  link: 'Link',
  scan: 'Passage study',
  question: 'Question',
  written: 'Written note',
};

function PinButton({ note: { id, pinned } }: { note: Note }): ReactElement {
  const { library, clock } = useServices();
  const toggle = useAction(() => changeNote(library.db, id, { pinned: !pinned }, clock.now()));
  return (
    <IconButton
      label={pinned ? 'Unpin note' : 'Pin note'}
      icon={pinned ? 'pin' : 'pin-outline'}
      tone={pinned ? 'accent' : 'text'}
      onPress={toggle.run}
    />
  );
}

function OpenNote(screen: ScreenProps<'Note'>): ReactElement {
  const { navigation } = screen;
  const { noteId, atSec } = screen.route.params;
  const query = useNoteDetail(noteId);
  const inFront = useIsFocused();
  const [menu, setMenu] = useState<'menu' | 'folder' | 'details' | null>(null);
  const [correcting, setCorrecting] = useState(false);
  const [titleHidden, setTitleHidden] = useState(false);
  useNoteVisit(screen);

  const note = query.data?.note;
  const extraItems: MenuItem[] = [
    {
      label: 'Add flashcard',
      icon: 'layers-outline',
      onPress: () => navigation.navigate('CardEditor', { noteId }),
    },
  ];
  if (query.data?.result) {
    extraItems.push({ label: 'Correct AI text', icon: 'pencil-outline', onPress: () => setCorrecting(true) });
  }

  const actions = correcting ? (
    <Button kind="text" label="Done" onPress={() => setCorrecting(false)} />
  ) : (
    note && (
      <>
        <PinButton note={note} />
        <IconButton label="Note options" icon="ellipsis-vertical" onPress={() => setMenu('menu')} />
      </>
    )
  );

  return (
    <Page
      title={note ? (titleHidden ? note.title : SOURCE_NAMES[note.source]) : 'Note'}
      actions={actions}
      scroll={false}
    >
      <Loaded
        query={query}
        placeholder={
          <View style={layout.gutter}>
            <LoadingState />
          </View>
        }
      >
        {(detail) =>
          detail ? (
            <NoteBody
              {...detail}
              openedAtSec={atSec}
              correcting={correcting}
              onCorrect={setCorrecting}
              onOpenMenu={setMenu}
              onTitleHidden={setTitleHidden}
            />
          ) : (
            inFront && <EmptyState icon="document-outline" title="This note was deleted" />
          )
        }
      </Loaded>
      <NoteMenu
        noteId={noteId}
        visible={menu !== null}
        startAt={menu ?? undefined}
        extraItems={extraItems}
        onDismiss={() => setMenu(null)}
        onDeleted={() => navigation.goBack()}
      />
    </Page>
  );
}

/** Navigating to a note from a note reuses the screen, which must then start afresh. */
export const NoteScreen = (screen: ScreenProps<'Note'>): ReactElement => (
  <OpenNote key={`${screen.route.params.noteId} ${screen.route.params.atSec}`} {...screen} />
);
