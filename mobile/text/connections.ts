import { formatCount } from './formatCount';

export const connectionsText = {
  title: 'Connections',
  pairedCount: (count: number) => `${count} paired`,
  openSettings: 'Settings',
  add: 'Add connection',
  emptyTitle: 'Your database, in your pocket',
  emptyMessage:
    'Pair with the connector on your office computer to fill in its forms, with or without a signal.',
  status: { online: 'Online', offline: 'Offline', checking: 'Checking' },
  needsPairing: 'Needs re-pairing',
  needsPairingHelp: 'unsent changes are kept',
  pairAgain: 'Pair again',
  trialExpired: 'Trial expired',
  trialDaysLeft: (dayCount: number) => `Trial · ${formatCount(dayCount, 'day')} left`,
  queuedCount: (count: number) => `${count} queued`,
  synced: (timeAgo: string) => `Synced ${timeAgo}`,
  neverSynced: 'Not synced yet',
  moreActions: (name: string) => `More actions for ${name}`,
  rename: 'Rename',
  renameTitle: 'Rename connection',
  name: 'Name',
  nameMissing: 'Enter a name',
  changeAddress: 'Change address',
  changeAddressHint: 'For a connector that has moved. Unsent changes are kept.',
  addressChanged: 'Address changed',
  remove: 'Remove',
  removeTitle: (name: string) => `Remove ${name}?`,
  removeMessage: 'Its forms and saved pages leave this phone. The database is not affected.',
  removeLossMessage: (changeCount: number, draftCount: number) => {
    const losses = [
      changeCount > 0 && formatCount(changeCount, 'unsent change'),
      draftCount > 0 && formatCount(draftCount, 'draft'),
    ];
    return `${losses.filter(Boolean).join(' and ')} will be lost. This cannot be undone.`;
  },
  removeAnyway: 'Remove anyway',
  reviewChanges: 'Review changes',
  removed: (name: string) => `${name} removed`,
};
