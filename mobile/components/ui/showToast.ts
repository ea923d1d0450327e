import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'info' | 'warning' | 'error';

const VISIBILITY_MS: Record<ToastTone, number> = {
  success: 2_500,
  info: 3_500,
  warning: 6_000,
  error: 6_000,
};

/** Shows a result at the top of the screen, and announces it. */
export function showToast(tone: ToastTone, title: string, message?: string): void {
  Toast.show({ type: tone, text1: title, text2: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}
