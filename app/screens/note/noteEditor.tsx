import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Button } from '../../components/button';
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
  /** Takes the height left, folding away the start of a long note. Otherwise it grows with its text, from `minHeight`. */
  fill?: boolean;
  minHeight?: number;
}

function Editor({ note, audioSec, fill = false, minHeight = 120, autoFocus, onFocus }: Props): ReactElement {
  const styles = useSheet();
  const palette = usePalette();
  const { drafts } = useServices();
  const { text, revision, settled, type, unfold } = useNoteText(note, fill);
  const [textHeight, setTextHeight] = useState(0);
  const [caret, setCaret] = useState(autoFocus ? { start: text.shown.length } : undefined);

  return (
    <View style={fill && layout.fill}>
      <View style={[styles.paper, fill && layout.fill]}>
        {text.earlier ? (
          <Button
            kind="text"
            icon="chevron-up"
            label="Show earlier notes"
            onPress={unfold}
            style={styles.earlier}
          />
        ) : null}
        <TextInput
          key={revision}
          aria-label="Your notes"
          placeholder="What do you want to remember?"
          placeholderTextColor={palette.inactive}
          cursorColor={palette.accent}
          multiline
          autoFocus={autoFocus && revision === 0}
          selection={caret}
          onFocus={(event) => {
            setCaret(undefined);
            onFocus?.(event);
          }}
          scrollEnabled={fill}
          value={text.shown}
          onChangeText={(shown) => type(shown, audioSec?.() ?? null)}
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
      <ReferenceChips noteId={note.id} text={settled.shown} earlier={settled.earlier} />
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
  earlier: { marginTop: -SPACE.md },
  input: {
    ...TYPE.body,
    padding: 0,
    verticalAlign: 'top',
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
