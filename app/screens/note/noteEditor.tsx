import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/layout';
import { TYPE } from '../../constants/type';
import type { Note } from '../../db/schema';
import { useServices } from '../../store/services';
import { layout, themedSheet } from '../../styles';
import { usePalette } from '../../theme';
import { ReferenceChips } from './referenceChips';
import { useNoteText } from './useNoteText';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onFocus'> {
  note: Note;
  /** The place in the audio, with which a new paragraph is stamped. */
  audioSec?: () => number | null;
  /** Takes the height left and scrolls inside it. Otherwise it grows with its text, from `minHeight`. */
  fill?: boolean;
  minHeight?: number;
}

function Editor({ note, audioSec, fill, minHeight = 120, autoFocus, onFocus }: Props): ReactElement {
  const styles = useSheet();
  const palette = usePalette();
  const { drafts } = useServices();
  const { start, settled, type } = useNoteText(note);
  const [textHeight, setTextHeight] = useState(0);
  const [caret, setCaret] = useState(autoFocus ? { start: start.text.length } : undefined);

  return (
    <View style={fill && layout.fill}>
      <View style={[styles.paper, fill && layout.fill]}>
        <TextInput
          key={start.revision}
          aria-label="Your notes"
          placeholder="What do you want to remember?"
          placeholderTextColor={palette.inactive}
          cursorColor={palette.accent}
          multiline
          autoFocus={autoFocus && start.revision === 0}
          selection={caret}
          onFocus={(event) => {
            setCaret(undefined);
            onFocus?.(event);
          }}
          scrollEnabled={Boolean(fill)}
          defaultValue={start.text}
          onChangeText={(text) => type(text, audioSec?.() ?? null)}
          onBlur={drafts.flush}
          onContentSizeChange={
            fill ? undefined : ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)
          }
          style={[
            styles.input,
            fill ? layout.fill : { minHeight: Math.max(minHeight, Math.floor(textHeight)) },
          ]}
        />
      </View>
      <ReferenceChips noteId={note.id} text={settled} />
    </View>
  );
}

/** The user's own text, saved as it is typed. */
export const NoteEditor = (props: Props): ReactElement => <Editor key={props.note.id} {...props} />;

const useSheet = themedSheet((palette) => ({
  paper: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.feature,
    backgroundColor: palette.card,
  },
  input: {
    ...TYPE.body,
    padding: 0,
    verticalAlign: 'top',
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
