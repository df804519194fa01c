import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type, text1, text2, visibilityTime) {
  Toast.show({ type, text1, text2, visibilityTime });
  AccessibilityInfo.announceForAccessibility([text1, text2].filter(Boolean).join('. '));
}

export const toastDone = (title) => show('success', title, undefined, 2000);
export const toastProblem = (title, detail) => show('error', title, detail, 6000);
