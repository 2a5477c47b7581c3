import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { formatChapter, type PassageRef } from '../../../../core/scripture/passageRef';
import { chapterBeside } from '../../../../core/scripture/reading';
import { IconButton } from '../../../components/button';
import { SPACE, TARGET } from '../../../constants/layout';
import { themedSheet } from '../../../styles';

const TURNERS_HEIGHT = TARGET + SPACE.lg;
const SWIPE = { begins: 32, turns: 72, verticalLeeway: 16 };
const SLIDE = { transitionProperty: 'transform', transitionDuration: 200 } as const;

const TURNS = [
  { step: -1, name: 'Previous', icon: 'chevron-back', side: { left: SPACE.lg } },
  { step: 1, name: 'Next', icon: 'chevron-forward', side: { right: SPACE.lg } },
] as const;

type GoTo = (passage: PassageRef) => void;

/** The left edge is kept for the system's own swipe back. */
export const swipeToTurn = (passage: PassageRef, goTo: GoTo): PanGesture =>
  Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -TARGET })
    .activeOffsetX([-SWIPE.begins, SWIPE.begins])
    .failOffsetY([-SWIPE.verticalLeeway, SWIPE.verticalLeeway])
    .onEnd(({ translationX }, completed) => {
      const next = chapterBeside(passage, translationX < 0 ? 1 : -1);
      if (next && completed && Math.abs(translationX) >= SWIPE.turns) goTo(next);
    });

interface Props {
  passage: PassageRef;
  tuckedAway: boolean;
  onGoTo: GoTo;
}

export function PageTurners({ passage, tuckedAway, onGoTo }: Props): ReactElement[] {
  const styles = useSheet();
  const still = useReducedMotion();
  const position = { transform: [{ translateY: tuckedAway ? TURNERS_HEIGHT : 0 }] };
  return TURNS.map(({ step, name, icon, side }) => {
    const next = chapterBeside(passage, step);
    return (
      <View key={name} style={[styles.slot, side]}>
        <Animated.View style={[position, !still && SLIDE]}>
          {next && (
            <IconButton
              label={`${name} chapter: ${formatChapter(next.book, next.chapter)}`}
              repeats
              icon={icon}
              onPress={() => onGoTo(next)}
              style={styles.disc}
            />
          )}
        </Animated.View>
      </View>
    );
  });
}

const useSheet = themedSheet((palette) => ({
  slot: {
    position: 'absolute',
    bottom: 0,
    height: TURNERS_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  disc: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
