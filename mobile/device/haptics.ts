import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import { ignoreFailure } from '@/sync/async/ignoreFailure';

import type { Haptics } from './types';

/** A device without a vibrator rejects, which must not affect the action. */
export const haptics: Haptics = {
  signalSuccess: () => void ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  signalError: () => void ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  signalSelection: () => void ignoreFailure(selectionAsync()),
};
