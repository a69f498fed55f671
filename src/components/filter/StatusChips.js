import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { STATUS_FILTERS } from '@nightlot/domain/enums.js';
import { STATUS_FILTER_LABELS } from '../../constants/labels.js';
import { selectStatusFilter, statusChosen } from '../../features/filter/filterSlice.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import { formatCount, formatNumber } from '../../utils/formatters.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

/** `counts` maps each status filter to the number of locations that it shows. */
export default function StatusChips({ counts }) {
  const dispatch = useDispatch();
  const chosenStatus = useSelector(selectStatusFilter);
  return (
    <View role="radiogroup" aria-label="Overnight status" style={styles.row}>
      {STATUS_FILTERS.map((status) => {
        const isChosen = status === chosenStatus;
        const label = STATUS_FILTER_LABELS[status];
        const color = isChosen ? colors.surface : undefined;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${label}, ${formatCount(counts[status], 'location')}`}
            onPress={() => dispatch(statusChosen(status))}
            style={[styles.chip, isChosen && styles.chosen]}
          >
            <AppText variant="chip" isCompact color={color}>
              {label}
            </AppText>
            <AppText variant="caption" isCompact color={color}>
              {formatNumber(counts[status])}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  // On a narrow screen the count wraps below the label.
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
