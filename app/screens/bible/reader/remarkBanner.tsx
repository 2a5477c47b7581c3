import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberingRemark } from '../../../../core/scripture/numbering';
import { formatRef } from '../../../../core/scripture/passageRef';
import { otherTranslation } from '../../../../core/scripture/translations';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { SPACE } from '../../../constants/layout';
import { usePreference } from '../../../store/services';
import { useRouter } from '../../common/routes';

export function RemarkBanner({ remark: { message, movedTo } }: { remark: NumberingRemark }): ReactElement {
  const router = useRouter();
  const [translation, setTranslation] = usePreference('translation');
  const other = otherTranslation(translation);
  return (
    <View style={styles.remark}>
      <Banner message={message}>
        {movedTo ? (
          <Button
            kind="text"
            label={`Go to ${formatRef(movedTo)}`}
            onPress={() => router.push('Reader', { passage: movedTo })}
          />
        ) : (
          <Button kind="text" label={`Read in the ${other}`} onPress={() => setTranslation(other)} />
        )}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ remark: { padding: SPACE.sm } });
