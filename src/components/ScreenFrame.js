import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../styles/layout.js';
import { colors, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** An inner screen: header, body and optional footer, clear of the system bars and the keyboard. */
export default function ScreenFrame({ title, headerAction, footer, isList, children }) {
  const navigation = useNavigation();
  return (
    // Padding on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={layout.fill}>
        <View style={[layout.row, styles.header]}>
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          <AppText
            variant="screenTitle"
            role="heading"
            isCompact
            numberOfLines={1}
            style={layout.fill}
          >
            {title}
          </AppText>
          {headerAction}
        </View>
        <View style={[layout.fill, isList && styles.listBody]}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  listBody: { backgroundColor: colors.background },
  footer: { padding: spacing.md, gap: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
