import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows a toast. `type` is 'success', 'error' or 'info'. */
export function displayToast(type, title, message) {
  Toast.show({ type, text1: title, text2: message });
  AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
}
