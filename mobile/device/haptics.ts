import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { Haptics } from './types';

/** A device without a vibrator rejects, which must not affect the action. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: Haptics = {
  signalSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  signalError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  signalSelection: () => ignoreFailure(selectionAsync()),
};
