import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme.js';

/** The fixed controls above a list. */
export default function FilterPanel({ children }) {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
