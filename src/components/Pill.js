import { StyleSheet } from 'react-native';
import { radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';

export default function Pill({ tone, label }) {
  return (
    <AppText
      variant="badge"
      color={tone.text}
      style={[styles.pill, { backgroundColor: tone.tint }]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.base,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});
