import { StyleSheet, View } from 'react-native';
import {
  describeCaveats,
  describeEvidence,
  describeStatus,
} from '../../features/directory/statusText.js';
import { layout } from '../../styles/layout.js';
import { radii, spacing, statusTones, tones } from '../../styles/theme.js';
import AppText from '../AppText.js';
import PinImage from '../location/PinImage.js';

export default function VerdictCard({ location }) {
  const tone = statusTones[location.status];
  const caveats = describeCaveats(location);
  return (
    <View
      testID="verdict"
      accessible
      style={[layout.row, styles.card, { backgroundColor: tone.tint }]}
    >
      <PinImage pin={location} />
      <View style={layout.fill}>
        <AppText variant="cardTitle" color={tone.text}>
          {describeStatus(location)}
        </AppText>
        {caveats !== '' && (
          <AppText variant="label" color={tones.pending.text}>
            {caveats}
          </AppText>
        )}
        <AppText>{describeEvidence(location)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md, borderRadius: radii.card } });
