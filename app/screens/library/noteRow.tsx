import { compact } from 'es-toolkit/array';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatAudioTime } from '../../../core/audioTime';
import { formatNoteDate, sermonDate } from '../../../core/library/noteDate';
import type { NoteSource, NoteStatus } from '../../../core/notes/note';
import { IconButton } from '../../components/button';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Tone } from '../../constants/colors';
import { RADIUS, SPACE, TARGET } from '../../constants/layout';
import type { NoteSummary } from '../../db/noteLists';
import { layout, themedSheet } from '../../styles';
import { useRouter } from '../shared/routes';
import { NoteMenu } from './noteMenu';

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

function tagsOf({ source, status, durationSec, folderName }: NoteSummary): Tag[] {
  const { icon, label } = SOURCE_TAGS[source];
  const tags = [{ icon, label: durationSec ? formatAudioTime(durationSec) : label }, STATUS_TAGS[status]];
  return folderName ? [...tags, { icon: 'folder-outline', label: folderName, tone: 'accent' }] : tags;
}

interface CardProps {
  note: NoteSummary;
  onPress: () => void;
  onLongPress: () => void;
  onMenu: () => void;
  /** Set while notes are being selected; the card is then a checkbox. */
  checked?: boolean;
  /** What a screen reader says for `children`. */
  detail?: string;
  children?: ReactNode;
}

/** Holds no state, so a list may recycle it. */
export function NoteCard({ note, onMenu, checked, detail, children, ...presses }: CardProps): ReactElement {
  const styles = useSheet();
  const selecting = checked !== undefined;
  const byline = compact([formatNoteDate(sermonDate(note)), note.speaker, note.series]);
  const tags = tagsOf(note);
  const spoken = [note.title, note.pinned && 'Pinned', ...byline, ...tags.map(({ label }) => label), detail];

  return (
    <View style={[styles.card, checked && styles.checked]}>
      <Touchable
        {...presses}
        label={compact(spoken).join(', ')}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={checked}
        style={styles.body}
      >
        <View style={layout.row}>
          <Text variant="serifLabel" numberOfLines={2} style={layout.shrink}>
            {note.title}
          </Text>
          {note.pinned && <Icon name="pin" size="inline" tone="accent" />}
        </View>
        <Text variant="meta" tone="hint" numberOfLines={2}>
          {byline.join(' · ')}
        </Text>
        <View style={styles.tags}>
          {tags.map(({ icon, label, tone = 'hint' }) => (
            <View key={icon} style={styles.tag}>
              <Icon name={icon} size="meta" tone={tone} />
              <Text variant="meta" tone={tone} numberOfLines={1} style={layout.shrink}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        {children}
        {selecting && (
          <View style={[styles.corner, styles.check]}>
            <Icon
              name={checked ? 'checkmark-circle' : 'ellipse-outline'}
              size="action"
              tone={checked ? 'accent' : 'outline'}
            />
          </View>
        )}
      </Touchable>
      {!selecting && (
        <IconButton
          label={`Options for ${note.title}`}
          icon="ellipsis-vertical"
          tone="inactive"
          onPress={onMenu}
          style={styles.corner}
        />
      )}
    </View>
  );
}

/** A note wherever a few are listed: a tap opens it, and it brings its own menu. */
export function NoteRow({ note, onPress }: { note: NoteSummary; onPress?: () => void }): ReactElement {
  const router = useRouter();
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const openMenu = (): void => setMenuFor(note.id);
  return (
    <>
      <NoteCard
        note={note}
        onPress={onPress ?? (() => router.navigate('Note', { noteId: note.id }))}
        onLongPress={openMenu}
        onMenu={openMenu}
      />
      {menuFor && <NoteMenu noteId={menuFor} visible onDismiss={() => setMenuFor(null)} />}
    </>
  );
}

const useSheet = themedSheet((palette) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: palette.card },
  checked: { backgroundColor: palette.accentWash },
  body: { gap: SPACE.xs, paddingVertical: SPACE.md, paddingLeft: SPACE.lg, paddingRight: TARGET },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  corner: { position: 'absolute', top: 0, right: 0 },
  check: { padding: SPACE.md },
}));
