import { useIsFocused } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { FlatList, View } from 'react-native';
import { findReferences } from '../../../core/scripture/findReferences';
import { formatRef, packRef, type PassageRef } from '../../../core/scripture/passageRef';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { FONT } from '../../constants/type';
import { usePassageText } from '../../store/bible';
import { usePhotos } from '../../store/noteParts';
import { layout, themedSheet } from '../../styles';
import { PassageCard } from '../bible/passageCard';

function ReferenceChip({ passage, onPress }: { passage: PassageRef; onPress: () => void }): ReactElement {
  const styles = useSheet();
  const verse = usePassageText(passage).data?.text.slice(0, 80);
  return (
    <Touchable
      label={formatRef(passage)}
      accessibilityHint="Shows the passage"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[layout.row, styles.chip]}>
        <Text variant="smallLabel" style={styles.reference}>
          {formatRef(passage)}
        </Text>
        <Text variant="secondary" tone="scripture" numberOfLines={1} style={styles.verse}>
          {verse}
        </Text>
      </View>
    </Touchable>
  );
}

/** Found after the screen is drawn. A deferred render would not do: each tick of a meter or player starts it again. */
function usePassagesIn(text: string): PassageRef[] {
  const [passages, setPassages] = useState<PassageRef[]>([]);
  const isBlank = text.trim() === '';
  useEffect(() => {
    if (isBlank) return;
    const timer = setTimeout(() => setPassages(findReferences(text).map(({ ref }) => ref)));
    return () => clearTimeout(timer);
  }, [text, isBlank]);
  return isBlank ? [] : passages;
}

interface Props {
  noteId: string;
  text: string;
  /** Text before it that is not being typed in, and so need not be read again. */
  earlier?: string;
}

/** The passages named in the user's text and photos. The last one typed comes first, where it can be seen. */
export const ReferenceChips = memo(function ReferenceChips({ noteId, text, earlier = '' }: Props) {
  const styles = useSheet();
  const inFront = useIsFocused();
  const [opened, setOpened] = useState<PassageRef | null>(null);
  // Coming back from the reader, the sheet would otherwise be over Mark and Stop.
  if (opened && !inFront) setOpened(null);
  const typed = [...usePassagesIn(earlier), ...usePassagesIn(text)];
  const photographed = usePassagesIn((usePhotos(noteId).data ?? []).map((photo) => photo.text).join('\n\n'));
  const passages = uniqBy([...photographed, ...typed].reverse(), packRef);
  if (passages.length === 0) return null;

  return (
    <>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={3}
        windowSize={5}
        data={passages}
        keyExtractor={formatRef}
        renderItem={({ item }) => <ReferenceChip passage={item} onPress={() => setOpened(item)} />}
        style={styles.line}
        contentContainerStyle={[layout.row, layout.gutter]}
      />
      {opened && (
        <Sheet visible title="In your notes" onDismiss={() => setOpened(null)}>
          <PassageCard passage={opened} />
        </Sheet>
      )}
    </>
  );
});

const useSheet = themedSheet((palette) => ({
  line: { flexGrow: 0, flexShrink: 0, marginTop: SPACE.xs, marginHorizontal: -SPACE.gutter },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentWash,
  },
  reference: { fontFamily: FONT.serifStrong },
  verse: { width: 150, fontFamily: FONT.serif },
}));
