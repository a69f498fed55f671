import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout.js';
import { colors, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';

function ToolbarButton({ icon, label, screenName }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate(screenName)}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={colors.accent} />
      <AppText variant="badge" isCompact adjustsFontSizeToFit numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default function MapToolbar() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[layout.footerBar, styles.toolbar, { paddingBottom: insets.bottom + 6 }]}>
      <ToolbarButton icon="list" label="List" screenName="List" />
      <ToolbarButton icon="star-outline" label="Favourites" screenName="Favourites" />
      <IconButton
        variant="primary"
        icon="add"
        label="Add a location"
        color={colors.surface}
        onPress={() => navigation.navigate('NewLocation')}
      />
      <ToolbarButton icon="trail-sign-outline" label="Import GPX" screenName="ImportGpx" />
      <ToolbarButton icon="settings-outline" label="Settings" screenName="Settings" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 0, paddingHorizontal: 0, paddingTop: 6 },
  button: { flex: 1, alignItems: 'center', gap: spacing.xs / 2 },
});
