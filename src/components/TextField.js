import { StyleSheet, TextInput } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from '../styles/theme.js';
import Field from './Field.js';

export default function TextField({ label, isRequired, error, hint, onChange, ...inputProps }) {
  return (
    <Field label={label} isRequired={isRequired} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, inputProps.multiline && styles.multiline, error && styles.invalid]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
});
