export const commonText = {
  appName: 'Rowpad',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  loading: 'Loading',
  required: 'Required',
  offline: 'Offline',
  readOnly: 'Read-only',
  newRecord: 'New record',
  storageFailed: 'This phone could not store the change',
  storageFailedHelp: 'Free up some space, then try again.',
};

export const valueText = {
  yes: 'Yes',
  no: 'No',
  image: 'Image',
  outOfRange: 'Out of range',
  noResult: '—',
  unavailableResult: 'Not available',
  today: (time: string) => `today, ${time}`,
  yesterday: (time: string) => `yesterday, ${time}`,
  justNow: 'just now',
  minutesAgo: (minuteCount: number) => `${minuteCount} min ago`,
  hoursAgo: (hourCount: number) => `${hourCount} h ago`,
  updated: (timestamp: string, user: string | null) =>
    user ? `Updated ${timestamp} by ${user}` : `Updated ${timestamp}`,
  changedLocally: (timestamp: string) => `Changed on this phone ${timestamp}`,
};
