import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRef } from '../../../core/scripture/passageRef';
import { TRANSLATION_NAMES } from '../../../core/scripture/translations';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { FONT } from '../../constants/type';
import type { PlanItem } from '../../db/plan';
import { usePassageText } from '../../store/bible';
import { usePreference } from '../../store/services';
import { layout } from '../../styles';
import { Loaded } from '../common/loaded';
import { useRouter } from '../common/routes';

interface Props {
  item: PlanItem;
}

function Part({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.stack}>
      <Text variant="serifHeading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function VersePart({ item: { ref: passage } }: Props): ReactElement {
  const router = useRouter();
  return (
    <Part title={formatRef(passage)}>
      <Loaded query={usePassageText(passage)}>
        {({ text, translation }) => (
          <>
            <Text variant="reading" tone="scripture" selectable>
              {text}
            </Text>
            <Text variant="meta" tone="hint">
              {TRANSLATION_NAMES[translation]}
            </Text>
          </>
        )}
      </Loaded>
      <Button
        kind="text"
        icon="book-outline"
        label="Read the chapter"
        onPress={() => router.navigate('Reader', { passage })}
        style={styles.link}
      />
    </Part>
  );
}

export function TeachingPart({ item }: Props): ReactElement {
  const [translation] = usePreference('translation');
  return (
    <Part title="Teaching">
      <Text variant="reading" tone="scripture" selectable>
        {item.teaching}
      </Text>
      <Text variant="meta" tone="hint">
        On {formatRef(item.ref)}
        {translation !== 'WEB' && `, as the ${TRANSLATION_NAMES.WEB} words it`}
      </Text>
    </Part>
  );
}

export function PrayerPart({ item }: Props): ReactElement {
  return (
    <Part title="Prayer">
      <Text variant="reading" tone="scripture" selectable style={styles.prayer}>
        {item.prayer}
      </Text>
    </Part>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginLeft: -SPACE.md },
  prayer: { fontFamily: FONT.serifItalic },
});
