import { compact } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatNoteDate, sermonDate } from '../../../core/library/noteDate';
import { UserError } from '../../../core/userError';
import { IconButton } from '../../components/button';
import { Icon, type IconName } from '../../components/icon';
import { PromptDialog } from '../../components/promptDialog';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import { changeNote } from '../../db/notes';
import type { Note } from '../../db/schema';
import { useFolderName } from '../../store/noteParts';
import { useServices } from '../../store/services';
import { layout } from '../../styles';
import { NoteTags } from '../library/noteTags';

const MAX_TITLE_LENGTH = 200;

/** A longer title is set smaller, so that it does not fill the screen. */
const LARGE_TITLE_LENGTH = 40;

function Title({ note: { id, title } }: { note: Note }): ReactElement {
  const { library, clock } = useServices();
  const [editing, setEditing] = useState(false);

  async function rename(typed: string): Promise<void> {
    const next = typed.trim().replace(/\s+/g, ' ');
    if (!next) throw new UserError('Give the note a title.');
    if (next.length > MAX_TITLE_LENGTH)
      throw new UserError(`Keep the title to ${MAX_TITLE_LENGTH} characters.`);
    if (next !== title)
      await changeNote(library.db, id, { title: next, titleIsAutomatic: false }, clock.now());
  }

  return (
    <View style={styles.title}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => setEditing(true)} style={layout.fill}>
        <Text variant={title.length > LARGE_TITLE_LENGTH ? 'serifTitle' : 'serifHeading'} role="heading">
          {title}
        </Text>
      </Pressable>
      <IconButton
        label="Edit title"
        icon="pencil-outline"
        tone="inactive"
        onPress={() => setEditing(true)}
        style={styles.pencil}
      />
      {editing && (
        <PromptDialog
          title="Edit title"
          label="Title"
          initialValue={title}
          onSubmit={rename}
          onDismiss={() => setEditing(false)}
        />
      )}
    </View>
  );
}

interface DetailProps {
  icon: IconName;
  name: string;
  value?: string;
  /** Shown in place of a value. */
  invitation: string;
  onPress: () => void;
}

function Detail({ icon, name, value, invitation, onPress }: DetailProps): ReactElement {
  return (
    <Touchable label={value ? `${name}: ${value}` : invitation} onPress={onPress} style={styles.detail}>
      <Icon name={icon} size="inline" tone={value ? 'accent' : 'hint'} />
      <Text variant={value ? 'smallLabel' : 'secondary'} tone={value ? 'text' : 'hint'} style={layout.shrink}>
        {value || invitation}
      </Text>
    </Touchable>
  );
}

interface Props {
  note: Note;
  onOpenMenu: (startAt: 'folder' | 'details') => void;
}

export function NoteHead({ note, onOpenMenu }: Props): ReactElement {
  const folder = useFolderName(note.folderId);
  const preacher = compact([note.speaker, note.series]).join(' · ');
  const isSermon = note.source !== 'question' && note.source !== 'scan';
  return (
    <View style={styles.head}>
      <Title note={note} />
      <View style={styles.facts}>
        <Text variant="meta" tone="hint">
          {formatNoteDate(sermonDate(note))}
        </Text>
        <NoteTags note={note} />
      </View>
      <View style={styles.details}>
        {(isSermon || preacher !== '') && (
          <Detail
            icon="person-outline"
            name="Sermon details"
            value={preacher}
            invitation="Add speaker"
            onPress={() => onOpenMenu('details')}
          />
        )}
        <Detail
          icon="folder-outline"
          name="Folder"
          value={folder}
          invitation="Add to folder"
          onPress={() => onOpenMenu('folder')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: SPACE.xs, marginBottom: -SPACE.sm },
  title: { flexDirection: 'row', alignItems: 'flex-start' },
  pencil: { marginVertical: -SPACE.xs, marginRight: -SPACE.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, marginTop: SPACE.xs },
  detail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
});
