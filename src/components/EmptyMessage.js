import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** An empty or error state. `children` are the actions that lead on from it. */
export default function EmptyMessage({ icon, title, detail, children }) {
  return (
    <View style={styles.container}>
      <View style={[layout.centred, styles.circle]}>
        <Icon name={icon} size={32} color={colors.accent} />
      </View>
      <AppText variant="cardTitle" style={layout.centredText}>
        {title}
      </AppText>
      {detail && (
        <AppText color={colors.textSecondary} style={layout.centredText}>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 32,
    paddingHorizontal: spacing.lg,
  },
  circle: {
    width: 72,
    height: 72,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlight,
  },
});
