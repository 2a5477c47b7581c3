import { sum } from 'es-toolkit/math';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  role = 'button',
  onLayout,
}: ChipProps): ReactElement {
  const styles = useSheet();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      onPress={() => onPress()}
      onLayout={onLayout}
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

interface ChipsProps<T> extends ChoiceProps<T>, Pick<ChipProps, 'role'> {
  onWidth?: (position: number, width: number) => void;
}

function Chips<T>({ options, value, onChange, role, onWidth }: ChipsProps<T>): ReactElement[] {
  return options.map((option, position) => (
    <Chip
      key={option.label}
      label={option.label}
      icon={option.icon}
      role={role}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={onWidth && (({ nativeEvent }) => onWidth(position, nativeEvent.layout.width))}
    />
  ));
}

/** One choice among a few, wrapping onto further lines. */
export function ChipChoice<T>(props: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={useSheet().choice}>
      <Chips {...props} role="radio" />
    </View>
  );
}

/** Tabs in one scrolling line, from edge to edge; it brings its own gutter. */
export function ChipTabs<T>(props: ChoiceProps<T>): ReactElement {
  const styles = useSheet();
  const still = useReducedMotion();
  const line = useRef<ScrollView>(null);
  const widths = useRef({ chips: [] as number[], shown: 0 });
  const position = props.options.findIndex(({ value }) => value === props.value);

  useEffect(() => {
    const { chips, shown } = widths.current;
    const chosen = chips[position];
    if (!chosen) return;
    const middle = SPACE.gutter + sum(chips.slice(0, position)) + chosen / 2;
    line.current?.scrollTo({ x: Math.max(0, middle - shown / 2), animated: !still });
  }, [position, still]);

  return (
    <ScrollView
      ref={line}
      horizontal
      onLayout={({ nativeEvent }) => (widths.current.shown = nativeEvent.layout.width)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
    >
      <View role="tablist" aria-label={props.label} style={[layout.row, layout.gutter]}>
        <Chips
          {...props}
          role="tab"
          onWidth={(chip, width) => (widths.current.chips[chip] = width + SPACE.sm)}
        />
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
