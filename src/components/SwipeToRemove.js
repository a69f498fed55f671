import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { layout } from '../styles/layout.js';
import { colors, radii, spacing } from '../styles/theme.js';
import Icon from './Icon.js';

const REMOVE_THRESHOLD = 96;

function renderBackground() {
  return (
    <View style={styles.background}>
      <Icon name="trash" size={24} color={colors.surface} />
    </View>
  );
}

/** `onRemove` resolves to whether it succeeded. If it did not, the row slides back. */
export default function SwipeToRemove({ onRemove, onSwipingChange, children }) {
  async function handleOpen(direction, swipeable) {
    if (!(await onRemove())) swipeable.close();
  }

  return (
    <Swipeable
      rightThreshold={REMOVE_THRESHOLD}
      renderRightActions={renderBackground}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={handleOpen}
      containerStyle={layout.listItem}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
});
