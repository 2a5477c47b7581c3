import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/layout';
import { layout, themedSheet } from '../styles';
import { usePalette } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme' | 'ref' | 'right'> {
  label: string;
  error?: string | null;
  /** Marks it as wrong where the reason is given elsewhere. */
  invalid?: boolean;
  hint?: string;
  /** An `IconButton` at the field's end. */
  accessory?: ReactElement;
}

/** Paper's floating label keeps to one line in a notch of fixed height. Larger text gets a label above the field. */
const LARGEST_FLOATING_SCALE = 1.2;

export function Field({ label, error, invalid, hint, accessory, style, ...rest }: FieldProps): ReactElement {
  const styles = useSheet();
  const floats = useWindowDimensions().fontScale <= LARGEST_FLOATING_SCALE;
  return (
    <View style={styles.field}>
      {!floats && (
        <Text aria-hidden variant="secondary" tone="hint">
          {label}
        </Text>
      )}
      <View style={styles.box}>
        <TextInput
          mode="outlined"
          label={floats ? label : undefined}
          aria-label={label}
          error={invalid || Boolean(error)}
          maxFontSizeMultiplier={0}
          // The accent is red, and would make a field in use look wrong.
          activeOutlineColor={usePalette().text}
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
