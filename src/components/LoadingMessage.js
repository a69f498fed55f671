import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, spacing } from '../styles/theme.js';
import AppText from './AppText.js';

export default function LoadingMessage({ label, style }) {
  return (
    <View style={[layout.centred, styles.container, style]}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={label} />
      <AppText color={colors.textSecondary}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: 40, backgroundColor: colors.surface },
});
