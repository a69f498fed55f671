import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const LABEL_COLORS = {
  primary: colors.surface,
  danger: colors.surface,
  outline: colors.primary,
  quiet: colors.text,
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[layout.row, isCompact ? styles.compact : styles.regular, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="button"
        color={color}
        isCompact={isCompact}
        style={[layout.shrink, layout.centredText]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: {
    minHeight: 48,
    borderRadius: radii.base,
    padding: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  compact: { borderRadius: radii.control, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  outline: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.primary },
  quiet: { backgroundColor: colors.control },
});
