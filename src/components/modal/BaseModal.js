import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';

/** A bottom sheet or a centred dialog, open while it is mounted. `actions` stay below the scroll. */
export default function BaseModal({ title, isSheet, actions, onShow, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isSheet ? 'slide' : 'fade'}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          isSheet && styles.sheetBackdrop,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        {/* A dialog can hold typed text, so only a sheet closes on a tap outside it. */}
        {isSheet && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog,
          ]}
        >
          {isSheet && <View style={styles.handle} />}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText variant="sectionTitle" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={[layout.wideRow, styles.actions]}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  sheetBackdrop: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, backgroundColor: colors.surface },
  sheet: {
    width: '100%',
    maxWidth: 440,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  dialog: { width: '90%', maxWidth: 380, marginBottom: spacing.md, borderRadius: radii.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.sm, gap: spacing.md },
  actions: { padding: spacing.xl, paddingTop: spacing.sm },
});
