import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { layout } from '../styles/layout.js';
import { shadows, tones } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' };
// Below the header, so that a toast never covers the back button.
const TOP_OFFSET = 56;

// The library's own layout truncates the message to one line.
function renderToast({ type, text1, text2, isVisible, hide }) {
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      onPress={() => hide()}
      style={[layout.card, layout.wideRow, styles.toast]}
    >
      <Icon name={ICONS[type]} size={24} color={tones[type].solid} />
      <View style={layout.fill}>
        <AppText variant="cardTitle">{text1}</AppText>
        <AppText variant="secondary">{text2}</AppText>
      </View>
    </Pressable>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({ toast: { width: '92%', boxShadow: shadows.floating } });
