export const settingsText = {
  title: 'Settings',
  version: (version: string) => `Rowpad ${version}`,

  devicePassword: 'Device password',
  passwordOn: 'On · change or remove',
  passwordOff: 'Off · set one to lock the app',
  passwordActions: {
    set: {
      title: 'Set password',
      message:
        'Rowpad will ask for it when it opens and after 5 minutes away. A forgotten password cannot be reset.',
      result: 'Password set',
    },
    change: {
      title: 'Change password',
      message: 'A forgotten password cannot be reset.',
      result: 'Password changed',
    },
    remove: {
      title: 'Remove password',
      message: 'Anyone who can open this phone will be able to see your records.',
      result: 'Password removed',
    },
  },
  currentPassword: 'Current password',
  newPassword: 'New password',
  repeatPassword: 'Repeat new password',
  passwordLengthHint: (min: number, max: number) => `${min} to ${max} characters`,
  passwordLengthError: (min: number, max: number) => `Use ${min} to ${max} characters`,
  passwordsDiffer: 'The passwords do not match',

  biometrics: 'Unlock with biometrics',
  biometricsNeedPassword: 'Set a device password first',
  biometricsUnavailable: 'No face or fingerprint is set up on this phone',
  biometricsPrompt: 'Confirm that it is you',
  biometricsNotConfirmed: 'Your face or fingerprint was not confirmed',

  photos: 'Photos',
  imageSize: 'Image size',
  small: (px: number) => `Small · ${px} px`,
  large: (px: number) => `Large · ${px} px`,
  imageFormat: 'Image format',
  imageFormats: { jpg: 'JPG', png: 'PNG' },

  appearance: 'Appearance',
  themeModes: { system: 'System', light: 'Light', dark: 'Dark' },

  storage: 'Storage',
  clearCache: 'Clear local cache',
  cacheSummary: (size: string | undefined) =>
    size ? `${size} · unsent changes are kept` : 'Unsent changes are kept',
  clearCacheTitle: 'Clear the local cache?',
  clearCacheMessage:
    'Viewed records will need a connection to open again. Unsent changes and drafts are kept.',
  clearCacheAction: 'Clear cache',
  cacheCleared: 'Cache cleared',
  clearCacheFailed: 'The cache could not be cleared. Try again.',
};
