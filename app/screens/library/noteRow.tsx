import { compact } from 'es-toolkit/array';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatNoteDate, sermonDate } from '../../../core/library/noteDate';
import { IconButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE, TARGET } from '../../constants/layout';
import type { NoteSummary } from '../../db/noteLists';
import { themedSheet } from '../../styles';
import { useRouter } from '../common/routes';
import { NoteMenu } from './noteMenu';
import { NoteTags, tagsOf } from './noteTags';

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
  const spoken = [
    note.title,
    note.pinned && 'Pinned',
    ...byline,
    ...tagsOf(note).map(({ label }) => label),
    detail,
  ];

  return (
    <View style={[styles.card, checked && styles.checked]}>
      <Touchable
        {...presses}
        label={compact(spoken).join(', ')}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={checked}
        style={styles.body}
      >
        <Text variant="serifLabel" numberOfLines={3}>
          {note.title}
        </Text>
        <Text variant="meta" tone="hint" numberOfLines={2}>
          {note.pinned && (
            <Text variant="meta" tone="accent">
              <Icon name="pin" size="meta" tone="accent" />
              {'Pinned · '}
            </Text>
          )}
          {byline.join(' · ')}
        </Text>
        <NoteTags note={note} />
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
  corner: { position: 'absolute', top: 0, right: 0 },
  check: { padding: SPACE.md },
}));
