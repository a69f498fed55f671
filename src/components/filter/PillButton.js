import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

export default function PillButton({ icon, trailingIcon, label, isActive, ...touchableProps }) {
  const color = isActive ? colors.primary : colors.text;
  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isActive && styles.active]}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="chip" isCompact color={color} numberOfLines={1} style={layout.shrink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.highlightBorder, backgroundColor: colors.highlight },
});
