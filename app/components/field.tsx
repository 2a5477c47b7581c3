import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme' | 'ref' | 'right'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** An `IconButton` at the field's end. */
  accessory?: ReactElement;
}

export function Field({ label, error, hint, accessory, style, ...rest }: FieldProps): ReactElement {
  const styles = useSheet();
  return (
    <View style={styles.field}>
      <View style={styles.box}>
        <TextInput
          mode="outlined"
          label={label}
          aria-label={label}
          error={Boolean(error)}
          outlineStyle={styles.outline}
          contentStyle={accessory && styles.beforeAccessory}
          style={[rest.multiline && styles.multiline, style]}
          {...rest}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="meta" tone="hint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" style={layout.row}>
      <Icon name="alert-circle-outline" size="inline" tone="danger" />
      <Text variant="secondary" tone="danger" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

const useSheet = themedSheet(() => ({
  field: { gap: SPACE.xs },
  box: { justifyContent: 'center' },
  outline: { borderRadius: RADIUS.field },
  multiline: { minHeight: 120 },
  beforeAccessory: { paddingRight: 52 },
  accessory: { position: 'absolute', right: SPACE.xs, bottom: 1 },
}));
