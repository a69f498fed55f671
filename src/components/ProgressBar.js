import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, radii } from '../styles/theme.js';
import AppText from './AppText.js';

export default function ProgressBar({ label, fraction }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.stack}
    >
      <AppText variant="secondary">{`${label} ${percent}%`}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { flex: 1, backgroundColor: colors.accent },
});
