import { StyleSheet, View } from 'react-native';
import { Z_INDEXES } from '../../constants/mapOptions.js';
import { layout } from '../../styles/layout.js';
import { colors, MIN_TOUCH_SIZE, radii, tones } from '../../styles/theme.js';
import { formatCount, formatNumber } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import ViewMarker from './ViewMarker.js';

export default function ClusterMarker({ cluster, onPress }) {
  const count = cluster.indexes.length;
  const hasAllowed = cluster.allowedCount > 0;
  return (
    <ViewMarker
      testID="cluster"
      point={cluster}
      zIndex={hasAllowed ? Z_INDEXES.allowed : Z_INDEXES.cluster}
      accessibilityLabel={`${formatCount(count, 'stop')}, ${formatNumber(cluster.allowedCount)} reported allowed`}
      onPress={() => onPress(cluster)}
      style={[layout.centred, styles.target]}
    >
      <View style={[layout.centred, styles.circle, hasAllowed && styles.allowedCircle]}>
        <AppText variant="badge" allowFontScaling={false}>
          {count}
        </AppText>
      </View>
      {hasAllowed && (
        <View style={[layout.centred, styles.tick]}>
          <Icon name="checkmark" size={12} color={colors.surface} />
        </View>
      )}
    </ViewMarker>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  circle: {
    minWidth: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: tones.neutral.solid,
    backgroundColor: colors.surface,
  },
  allowedCircle: { borderColor: tones.success.solid },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: tones.success.solid,
  },
});
