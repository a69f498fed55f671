import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

/** An unavailable tile looks disabled but still takes a tap, so that it can say why. */
export default function ActionTile({ icon, label, isUnavailable, isBusy, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={isUnavailable ? 'Needs a connection' : undefined}
      disabled={isBusy}
      isDimmed={isUnavailable}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={26} color={isUnavailable ? colors.textMuted : colors.accent} />
      )}
      <AppText variant="badge" isCompact style={layout.centredText}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  spinner: { height: 28 },
});
