import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout.js';
import { colors, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Field from './Field.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A single choice among chips. `labels` maps each value to its label. */
export default function ChoiceField({ labels, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={layout.wrappingRow}>
        {Object.entries(labels).map(([option, label]) => {
          const isChosen = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isChosen}
              aria-label={label}
              onPress={() => onChange(option)}
              style={[styles.chip, isChosen && styles.chosen]}
            >
              {isChosen && <Icon name="checkmark" size={16} color={colors.primary} />}
              <AppText
                variant="label"
                color={isChosen ? colors.primary : colors.text}
                style={layout.shrink}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.highlight },
});
