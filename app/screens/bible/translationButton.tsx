import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TRANSLATION_NAMES, TRANSLATIONS } from '../../../core/scripture/translations';
import { Icon } from '../../components/icon';
import { MenuSheet } from '../../components/menuSheet';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { SPACE } from '../../constants/layout';
import { usePreference } from '../../store/services';
import { layout } from '../../styles';

export function TranslationButton(): ReactElement {
  const [current, choose] = usePreference('translation');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable
        label={`Translation: ${current}`}
        onPress={() => setChoosing(true)}
        style={[layout.row, styles.button]}
      >
        <Text variant="smallLabel" maxFontSizeMultiplier={1.5}>
          {current}
        </Text>
        <Icon name="chevron-down" size="meta" tone="hint" />
      </Touchable>
      <MenuSheet
        visible={choosing}
        title="Translation"
        onDismiss={() => setChoosing(false)}
        items={TRANSLATIONS.map((translation) => ({
          label: TRANSLATION_NAMES[translation],
          icon: 'book-outline',
          checked: translation === current,
          onPress: () => choose(translation),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { gap: SPACE.xs, paddingHorizontal: SPACE.md } });
