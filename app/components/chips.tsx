import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
}

export function Chip({ label, onPress, icon, selected = false, role = 'button' }: ChipProps): ReactElement {
  const styles = useSheet();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="inline" tone={ink} />}
        <Text variant="smallLabel" tone={ink} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceProps<T> {
  /** What is being chosen. */
  label: string;
  options: readonly { value: T; label: string; icon?: IconName }[];
  value: T;
  onChange: (value: T) => void;
}

function chipsFor<T>({ options, value, onChange }: ChoiceProps<T>, role: ChipProps['role']): ReactElement[] {
  return options.map((option) => (
    <Chip
      key={option.label}
      label={option.label}
      icon={option.icon}
      role={role}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** One choice among a few, wrapping onto further lines. */
export function ChipChoice<T>(props: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={useSheet().choice}>
      {chipsFor(props, 'radio')}
    </View>
  );
}

/** Tabs in one scrolling line, from edge to edge; it brings its own gutter. */
export function ChipTabs<T>(props: ChoiceProps<T>): ReactElement {
  const styles = useSheet();
  const still = useReducedMotion();
  const line = useRef<ScrollView>(null);
  const widths = useRef({ content: 0, shown: 0 });
  const position = props.options.findIndex(({ value }) => value === props.value);
  const along = position / Math.max(1, props.options.length - 1);

  // The line scrolls as far along as the chosen tab is, which keeps that tab in view.
  useEffect(() => {
    const hidden = widths.current.content - widths.current.shown;
    if (hidden > 0 && along >= 0) line.current?.scrollTo({ x: along * hidden, animated: !still });
  }, [along, still]);

  return (
    <ScrollView
      ref={line}
      horizontal
      onLayout={({ nativeEvent }) => (widths.current.shown = nativeEvent.layout.width)}
      onContentSizeChange={(width) => (widths.current.content = width)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
    >
      <View role="tablist" aria-label={props.label} style={[layout.row, layout.gutter]}>
        {chipsFor(props, 'tab')}
      </View>
    </ScrollView>
  );
}

const useSheet = themedSheet((palette) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  choice: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  tabs: { flexGrow: 0, flexShrink: 0 },
}));
