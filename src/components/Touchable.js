import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../styles/theme.js';

/** A Pressable with a role, a thumb-sized target, and pressed and disabled looks. */
export default function Touchable({ disabled, isDimmed = disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDimmed && styles.dimmed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  dimmed: { opacity: 0.62 },
});
