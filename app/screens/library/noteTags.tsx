import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAudioTime } from '../../../core/audioTime';
import type { NoteSource, NoteStatus } from '../../../core/notes/note';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import type { Tone } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import type { Note } from '../../db/schema';
import { layout } from '../../styles';

type Tagged = Pick<Note, 'source' | 'status' | 'durationSec'> & { folderName?: string | null };

interface Tag {
  icon: IconName;
  label: string;
  tone?: Tone;
}

const SOURCE_TAGS: Record<NoteSource, Tag> = {
  recording: { icon: 'mic-outline', label: 'Recording' },
  import: { icon: 'musical-note-outline', label: 'Import' },
  link: { icon: 'link-outline', label: 'Link' },
  scan: { icon: 'scan-outline', label: 'Scan' },
  question: { icon: 'chatbubble-outline', label: 'Question' },
  written: { icon: 'create-outline', label: 'Written' },
};

const STATUS_TAGS: Record<NoteStatus, Tag> = {
  draft: { icon: 'document-outline', label: 'Draft' },
  queued: { icon: 'time-outline', label: 'Queued' },
  processing: { icon: 'sync-outline', label: 'Processing' },
  ready: { icon: 'checkmark-circle-outline', label: 'Ready' },
  failed: { icon: 'alert-circle-outline', label: 'Failed', tone: 'danger' },
};

export function tagsOf({ source, status, durationSec, folderName }: Tagged): Tag[] {
  const { icon, label } = SOURCE_TAGS[source];
  const tags = [{ icon, label: durationSec ? formatAudioTime(durationSec) : label }, STATUS_TAGS[status]];
  return folderName ? [...tags, { icon: 'folder-outline', label: folderName, tone: 'accent' }] : tags;
}

/** A note's source or length, its status and its folder. */
export const NoteTags = ({ note }: { note: Tagged }): ReactElement => (
  <View style={styles.tags}>
    {tagsOf(note).map(({ icon, label, tone = 'hint' }) => (
      <View key={icon} style={styles.tag}>
        <Icon name={icon} size="meta" tone={tone} />
        <Text variant="meta" tone={tone} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
