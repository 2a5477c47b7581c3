import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRef, type PassageRef } from '../../../../core/scripture/passageRef';
import { type Translation, TRANSLATION_NAMES, TRANSLATIONS } from '../../../../core/scripture/translations';
import { Button } from '../../../components/button';
import { Dialog } from '../../../components/dialog';
import { Text } from '../../../components/text';
import { usePassageText } from '../../../store/bible';

function Rendering({
  passage,
  translation,
}: {
  passage: PassageRef;
  translation: Translation;
}): ReactElement {
  const { data } = usePassageText(passage, translation);
  const hasIt = data?.translation === translation;
  return (
    <View>
      <Text variant="smallLabel" tone="hint" role="heading">
        {TRANSLATION_NAMES[translation]}
      </Text>
      <Text variant={hasIt ? 'scripture' : 'secondary'} tone="scripture">
        {hasIt ? data.text : data?.remark}
      </Text>
    </View>
  );
}

interface Props {
  visible: boolean;
  passage: PassageRef;
  onDismiss: () => void;
}

export function ComparisonDialog({ passage, ...dialog }: Props): ReactElement {
  return (
    <Dialog
      {...dialog}
      title={formatRef(passage)}
      actions={<Button label="Done" onPress={dialog.onDismiss} />}
    >
      {TRANSLATIONS.map((translation) => (
        <Rendering key={translation} passage={passage} translation={translation} />
      ))}
    </Dialog>
  );
}
