import { StyleSheet, Text } from 'react-native';
import { colors, COMPACT_FONT_SCALE, typography } from '../styles/theme.js';

/** `variant` is a key of the theme's typography. `isCompact` limits the system text size. */
export default function AppText({ variant = 'body', color, isCompact, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[styles.base, styles[variant], color && { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ base: { color: colors.text }, ...typography });
