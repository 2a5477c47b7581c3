import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '../constants/layout';
import { TYPE } from '../constants/type';
import { layout, themedSheet } from '../styles';
import { usePalette } from '../theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { useTextRoom } from './useTextRoom';

const WIDTH_FOR_LABEL = 300;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const styles = useSheet();
  return (
    <View style={[layout.row, styles.bar]}>
      <Icon name="search" tone="hint" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={useTextRoom() < WIDTH_FOR_LABEL ? 'Search' : label}
        placeholderTextColor={usePalette().inactive}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton label="Clear search" icon="close" tone="hint" onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const useSheet = themedSheet((palette) => ({
  bar: { paddingLeft: SPACE.lg, borderRadius: RADIUS.pill, backgroundColor: palette.card },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
