import { PixelRatio, StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS } from '../../constants/labels.js';
import { describeCaveats, describeStatus } from '../../features/directory/statusText.js';
import { layout } from '../../styles/layout.js';
import { statusTones, tones } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Pill from '../Pill.js';
import Touchable from '../Touchable.js';
import PinImage from './PinImage.js';

/** A location's row. `children` go below its status. */
export default function LocationCard({ location, distanceText, onOpen, style, children }) {
  const caveats = describeCaveats(location);
  return (
    <Touchable
      testID="location-card"
      onPress={() => onOpen(location.id)}
      style={[layout.card, style]}
    >
      <View style={layout.row}>
        <PinImage pin={location} />
        <View style={layout.fill}>
          <View style={layout.spacedRow}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
              {location.name}
            </AppText>
            {distanceText && (
              <AppText variant="chip" isCompact>
                {distanceText}
              </AppText>
            )}
          </View>
          <AppText variant="secondary">
            {`${location.city}, ${location.region} · ${CATEGORY_LABELS[location.category]}`}
          </AppText>
        </View>
      </View>
      <View style={layout.wrappingRow}>
        <Pill tone={statusTones[location.status]} label={describeStatus(location)} />
        {caveats !== '' && (
          <AppText variant="badge" color={tones.pending.text}>
            {caveats}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // With large text, the distance moves below the name before a word of the name would break.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * PixelRatio.getFontScale() },
});
