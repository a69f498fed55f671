import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectStatusCounts } from '../../features/directory/directorySelectors.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, shadows, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import CategoryButton from '../filter/CategoryButton.js';
import StatusChips from '../filter/StatusChips.js';
import Icon from '../Icon.js';

/** How far the chip card extends over the map. */
export const CHIP_CARD_OVERHANG = 24;

export default function MapHeader() {
  const insets = useSafeAreaInsets();
  const counts = useDirectorySelector(selectStatusCounts);
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.band} />
      <View style={layout.row}>
        <Icon name="moon" size={22} color={colors.surface} />
        <AppText
          variant="wordmark"
          role="heading"
          allowFontScaling={false}
          color={colors.surface}
          style={layout.fill}
        >
          Nightlot
        </AppText>
        <CategoryButton />
      </View>
      <View style={styles.chipCard}>
        <StatusChips counts={counts} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 2,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    marginBottom: -CHIP_CARD_OVERHANG,
  },
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: CHIP_CARD_OVERHANG,
    backgroundColor: colors.accent,
  },
  chipCard: {
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
