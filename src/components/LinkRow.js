import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function LinkRow({ icon, label, isCompact, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.row, styles.row]}>
      <View style={[layout.centred, styles.iconCircle]}>
        <Icon name={icon} size={18} color={colors.primary} />
      </View>
      <AppText variant={isCompact ? 'chip' : 'label'} isCompact={isCompact} style={layout.fill}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.base,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
});
