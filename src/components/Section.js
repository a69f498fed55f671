import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme.js';
import AppText from './AppText.js';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="sectionTitle" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
