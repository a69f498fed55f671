import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from './theme.js';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  centredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // Two items at opposite ends. The second moves to its own line when both do not fit.
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stack: { gap: spacing.sm },
  page: { padding: spacing.lg, gap: spacing.lg },
  list: { padding: spacing.md },
  // A margin, because FlatList does not count a container's gap when it sizes its spacers.
  listItem: { marginBottom: spacing.sm },
  footerBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  card: {
    padding: spacing.md,
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
