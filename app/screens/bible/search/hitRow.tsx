import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRef } from '../../../../core/scripture/passageRef';
import { snippetParts } from '../../../../core/search/snippet';
import { SnippetText } from '../../../components/snippetText';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import { SPACE } from '../../../constants/layout';
import type { VerseHit } from '../../../db/bibleSearch';
import { usePreference } from '../../../store/services';
import { layout, themedSheet } from '../../../styles';
import { useRouter } from '../../common/routes';

export function HitRow({ hit: { ref: passage, snippet, translation } }: { hit: VerseHit }): ReactElement {
  const router = useRouter();
  const [open] = usePreference('translation');
  const words = snippetParts(snippet).map(({ text }) => text);
  return (
    <Touchable
      label={`${formatRef(passage)}, ${translation}. ${words.join('')}`}
      onPress={() => router.navigate('Reader', { passage })}
      style={useSheet().row}
    >
      <View style={layout.wrap}>
        <Text variant="serifLabel" style={layout.lead}>
          {formatRef(passage)}
        </Text>
        {translation !== open && (
          <Text variant="meta" tone="hint">
            {translation} wording
          </Text>
        )}
      </View>
      <SnippetText snippet={snippet} variant="scripture" />
    </Touchable>
  );
}

const useSheet = themedSheet((palette) => ({
  row: {
    gap: SPACE.xs,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.line,
  },
}));
