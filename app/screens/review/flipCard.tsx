import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import type { Flashcard } from '../../db/schema';
import { useNote } from '../../store/library';
import { themedSheet } from '../../styles';

const TURN = {
  animationName: {
    from: { transform: [{ perspective: 1200 }, { rotateY: '-90deg' }] },
    to: { transform: [{ perspective: 1200 }, { rotateY: '0deg' }] },
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

interface Props {
  card: Flashcard;
  /** Whether its back has been seen. If so at the start, it starts on its back. */
  revealed: boolean;
  onReveal: () => void;
}

const NoteTitle = ({ noteId }: { noteId: string }): string => useNote(noteId).data?.title ?? ' ';

export function FlipCard({ card: { front, back, noteId }, revealed, onReveal }: Props): ReactElement {
  const styles = useSheet();
  const still = useReducedMotion();
  const [onBack, setOnBack] = useState(revealed);
  const side = onBack ? 'Back' : 'Front';
  const origin = noteId ? <NoteTitle noteId={noteId} /> : 'Verse card';

  function flip(): void {
    setOnBack(!onBack);
    onReveal();
  }

  return (
    <Touchable
      label={`${side}: ${onBack ? back : front}`}
      accessibilityHint="Flips the card"
      onPress={flip}
      style={styles.card}
    >
      <Animated.View key={side} style={[styles.face, onBack && styles.back, revealed && !still && TURN]}>
        <Text variant="secondary" tone="hint" centered numberOfLines={3}>
          {onBack ? front : origin}
        </Text>
        <Text variant={onBack ? 'reading' : 'serifTitle'} centered>
          {onBack ? back : front}
        </Text>
        <Text variant="secondary" tone="hint" centered>
          {onBack ? 'Did you remember it?' : 'Tap to flip'}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  card: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.xl,
    padding: SPACE.xl,
    borderRadius: RADIUS.feature,
    backgroundColor: palette.card,
  },
  back: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
}));
