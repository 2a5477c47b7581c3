import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '../../components/field';
import { Text } from '../../components/text';
import { SPACE } from '../../constants/layout';
import { layout } from '../../styles';
import { Page } from '../common/page';

export const EMAIL_FIELD: FieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

interface Props {
  title: string;
  greeting: string;
  explanation: string;
  children: ReactNode;
}

/** The narrow, centered column of the account screens. */
export function AccountForm({ title, greeting, explanation, children }: Props): ReactElement {
  return (
    <Page title={title}>
      <View style={styles.column}>
        <View style={[layout.stack, styles.introduction]}>
          <Text variant="serifHeading" centered>
            {greeting}
          </Text>
          <Text tone="hint" centered>
            {explanation}
          </Text>
        </View>
        {children}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 400, gap: SPACE.lg },
  introduction: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
