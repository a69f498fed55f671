import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, radii, shadows } from '../styles/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon, label, color, variant = 'quiet', ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={layout.centred} {...touchableProps}>
      <View style={[layout.centred, styles.circle, styles[variant]]}>
        <Icon name={icon} size={variant === 'primary' ? 28 : 20} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { width: 36, height: 36, borderRadius: radii.pill },
  plain: {},
  quiet: { backgroundColor: colors.control },
  floating: { width: 44, height: 44, backgroundColor: colors.surface, boxShadow: shadows.floating },
  primary: { width: 46, height: 46, backgroundColor: colors.primary },
});
