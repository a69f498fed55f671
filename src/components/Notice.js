import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function Notice({ children }) {
  return (
    <View style={[layout.row, styles.notice]}>
      <Icon name="information-circle-outline" color={colors.primary} />
      <AppText variant="secondary" color={colors.text} style={layout.fill}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    borderRadius: radii.base,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlight,
  },
});
