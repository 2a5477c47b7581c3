import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

type ListEvents = Pick<
  FlashListProps<unknown>,
  'onLoad' | 'onViewableItemsChanged' | 'onScrollBeginDrag' | 'onScrollEndDrag'
>;

interface Following {
  listEvents: ListEvents;
  /** The reader has scrolled away from the current row. */
  strayed: boolean;
  rejoin: () => void;
}

/** The row at the top of the list, and the one that was current then. */
export type PlaceRef = RefObject<{ topRow: number; current: number } | null>;

/** Playing on reaches the next words within this many rows, the user's own moments between them counted. */
const NEXT_WORDS_ROWS = 4;
const READING_HEIGHT = 0.3;

/** A row that only touches the top counts as in view, so each return would slip back by one. */
const PAST_ROW_ABOVE = 2;

/**
 * Keeps the `current` row in view. A reader who scrolls away is left there until they come back or seek.
 * `placeRef` outlives the list, which reopens there unless the audio has moved meanwhile.
 */
export function useFollowing<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  current: number,
  placeRef: PlaceRef,
): Following {
  const still = useReducedMotion();
  const [loaded, setLoaded] = useState(false);
  const [inView, setInView] = useState<(number | null)[]>([]);
  const dragging = useRef(false);
  const previous = useRef(-1);

  const show = useCallback(
    (animated: boolean) =>
      void listRef.current?.scrollToIndex({
        index: current,
        viewPosition: READING_HEIGHT,
        animated: animated && !still,
      }),
    [listRef, current, still],
  );

  useEffect(() => {
    if (!loaded || !listRef.current || current === previous.current) return;
    const from = previous.current;
    previous.current = current;
    if (current < 0 || dragging.current) return;

    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    const playedOn = from >= 0 && current > from && current - from <= NEXT_WORDS_ROWS;
    if (!playedOn || (current >= startIndex && from <= endIndex)) show(playedOn);
  }, [listRef, loaded, current, show]);

  // A layout effect is cleaned up while the list can still be asked.
  useLayoutEffect(() => {
    const list = listRef.current;
    if (!loaded || !list) return;
    return () => void (placeRef.current = { topRow: list.getFirstVisibleIndex(), current });
  }, [listRef, placeRef, loaded, current]);

  function onLoad(): void {
    const left = placeRef.current;
    if (left?.current === current) {
      previous.current = current;
      if (left.topRow > 0)
        void listRef.current?.scrollToIndex({
          index: left.topRow,
          viewOffset: PAST_ROW_ABOVE,
          animated: false,
        });
    }
    setLoaded(true);
  }

  return {
    strayed: current >= 0 && inView.length > 0 && !inView.includes(current),
    rejoin: () => show(false),
    listEvents: {
      onLoad,
      onViewableItemsChanged: ({ viewableItems }) => setInView(viewableItems.map(({ index }) => index)),
      onScrollBeginDrag: () => void (dragging.current = true),
      onScrollEndDrag: () => void (dragging.current = false),
    },
  };
}
