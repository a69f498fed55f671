import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Z_INDEXES } from '../../constants/mapOptions.js';
import { getPinImage } from '../../constants/pinImages.js';
import { getLocation } from '../../features/directory/directory.js';
import { describeStatusWithCaveats } from '../../features/directory/statusText.js';
import { useServices } from '../../hooks/useServices.js';
import { layout } from '../../styles/layout.js';
import { colors, statusTones } from '../../styles/theme.js';
import { formatDistanceAndDirection } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import ImageMarker from './ImageMarker.js';

function LocationMarker({ directory, index, origin, units, onOpen }) {
  const { Callout } = useServices().mapComponents;
  const location = getLocation(directory, index);
  const statusText = describeStatusWithCaveats(location);
  const town = `${location.city}, ${location.region}`;
  const label = `${location.name}, ${town}. ${statusText}`;
  return (
    <ImageMarker
      testID="pin"
      point={location}
      image={getPinImage(location)}
      zIndex={Z_INDEXES[location.status]}
      accessibilityLabel={label}
      // The native maps give screen readers only the title. The callout below replaces it on screen.
      title={label}
    >
      {/* Android also reports this tap to the marker and the map; only the callout handles it. */}
      <Callout onPress={() => onOpen(location.id)}>
        <View testID="callout" collapsable={false} style={[layout.row, styles.callout]}>
          <View style={layout.fill}>
            <AppText variant="cardTitle" isCompact numberOfLines={2}>
              {location.name}
            </AppText>
            <AppText variant="badge" isCompact color={statusTones[location.status].text}>
              {statusText}
            </AppText>
            <AppText variant="secondary" isCompact>
              {origin ? `${formatDistanceAndDirection(origin, location, units)} · ${town}` : town}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.textMuted} />
        </View>
      </Callout>
    </ImageMarker>
  );
}

export default memo(LocationMarker);

// A native callout takes its size from its content, so the content needs a width.
const styles = StyleSheet.create({ callout: { width: 250 } });
