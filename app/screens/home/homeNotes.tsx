import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { listHomeNotes } from '../../db/noteLists';
import { useLibraryQuery } from '../../store/queries';
import { layout } from '../../styles';
import { NoteRow } from '../library/noteRow';
import { Loaded } from '../common/loaded';
import { useRouter } from '../common/routes';

/** `children` are the ways to start a note: above the notes, or the buttons of the empty state. */
export function HomeNotes({ children }: { children: ReactNode }): ReactElement {
  const router = useRouter();
  const query = useLibraryQuery(['home'], listHomeNotes);
  const isEmpty = query.data?.pinned.length === 0 && query.data.recent.length === 0;
  const seeAll = (
    <Button kind="text" label="See all" onPress={() => router.navigate('Tabs', { screen: 'Library' })} />
  );

  return (
    <>
      <View style={layout.stack}>
        {isEmpty && (
          <Section title="No notes yet">
            <Text tone="hint">Record a sermon as it is preached, or import one that you already have.</Text>
          </Section>
        )}
        {children}
      </View>
      <Loaded query={query}>
        {({ pinned, recent }) =>
          [
            { title: 'Pinned', notes: pinned },
            { title: 'Recent', notes: recent, action: seeAll },
          ]
            .filter(({ notes }) => notes.length > 0)
            .map(({ title, notes, action }) => (
              <Section key={title} title={title} action={action}>
                {notes.map((note) => (
                  <NoteRow key={note.id} note={note} />
                ))}
              </Section>
            ))
        }
      </Loaded>
    </>
  );
}
