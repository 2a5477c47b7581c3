import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TabScroll {
  scrollEvents: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onContentSizeChange'>;
  onHeadLayout: (event: LayoutChangeEvent) => void;
  onTabsLayout: (event: LayoutChangeEvent) => void;
  /** The height under the tabs once they are at the top; zero until it is measured. */
  roomUnderTabs: number;
  /** Scrolls the head away, giving the screen to the chosen tab. */
  raiseTabs: () => void;
}

/** About the height of the title's first line. */
const TITLE_HEIGHT = 48;

/** A page of a head, tabs that stick to the top, and the chosen tab. Raised tabs stay put while the head loads. */
export function useTabScroll(
  scroller: RefObject<ScrollView | null>,
  startRaised: boolean,
  onTitleHidden: (hidden: boolean) => void,
): TabScroll {
  const still = useReducedMotion();
  const [pageHeight, setPageHeight] = useState(0);
  const [tabsHeight, setTabsHeight] = useState(0);
  const headHeight = useRef(0);
  const offset = useRef(0);
  const raised = useRef(startRaised);

  const scrollToTabs = (animated: boolean): void =>
    scroller.current?.scrollTo({ y: headHeight.current, animated });
  const holdTabs = (): void => void (raised.current && scrollToTabs(false));
  // A screen that is covered by another may measure nothing.
  const measure =
    (keep: (height: number) => void) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
      void (layout.height > 0 && keep(layout.height));

  return {
    roomUnderTabs: pageHeight && tabsHeight && pageHeight - tabsHeight,
    raiseTabs() {
      raised.current = false;
      scrollToTabs(!still && offset.current < headHeight.current);
    },
    onHeadLayout: (event) =>
      measure((height) => {
        headHeight.current = height;
        holdTabs();
      })(event),
    onTabsLayout: measure(setTabsHeight),
    scrollEvents: {
      onLayout: measure(setPageHeight),
      onContentSizeChange: holdTabs,
      onScroll({ nativeEvent: { contentOffset } }) {
        if (contentOffset.y < Math.min(offset.current, headHeight.current) - 1) raised.current = false;
        offset.current = contentOffset.y;
        onTitleHidden(contentOffset.y > TITLE_HEIGHT);
      },
    },
  };
}
