import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/theme.js';
import AppText from './AppText.js';

/** The label above a form control, and its error or hint below. */
export default function Field({ label, isRequired, error, hint, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">
        {label}
        {isRequired && (
          <AppText variant="label" color={colors.primary}>
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      {error && (
        <AppText variant="badge" role="alert" color={colors.error}>
          {error}
        </AppText>
      )}
      {hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
