import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../features/connection/connectionSlice.js';
import { selectIsViewEmpty } from '../../features/map/mapSelectors.js';
import { useFocusedDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import TownChip from '../filter/TownChip.js';
import Icon from '../Icon.js';
import EmptyViewCard from './EmptyViewCard.js';
import LocateButton from './LocateButton.js';
import { CHIP_CARD_OVERHANG } from './MapHeader.js';
import RouteStopsButton from './RouteStopsButton.js';

/** The notices and controls that float over the map. */
export default function MapOverlay() {
  const isOffline = useSelector(selectIsOffline);
  const isViewEmpty = useFocusedDirectorySelector(selectIsViewEmpty);
  return (
    <>
      {/* The bottom left corner stays clear for the map provider's logo. */}
      <View style={[layout.row, styles.controls]}>
        <RouteStopsButton />
        <LocateButton />
      </View>
      <View style={styles.notices}>
        {isOffline && (
          <View style={[layout.row, styles.banner]}>
            <Icon name="cloud-offline-outline" size={14} color={colors.surface} />
            <AppText variant="badge" isCompact color={colors.surface} style={layout.shrink}>
              Offline – map background unavailable.
            </AppText>
          </View>
        )}
        <TownChip />
        {isViewEmpty && <EmptyViewCard />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    top: CHIP_CARD_OVERHANG + 6,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.base,
    backgroundColor: colors.text,
  },
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
