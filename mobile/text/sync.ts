import { formatCount } from './formatCount';

export const syncText = {
  title: 'Sync',
  syncNow: 'Sync now',
  unsentChanges: (count: number) => formatCount(count, 'unsent change'),
  allSynced: 'Everything is synced',
  sending: (position: number, totalCount: number) =>
    `Sending ${position} of ${formatCount(totalCount, 'change')}`,
  waiting: (count: number) => `${formatCount(count, 'change')} waiting`,
  needingAttention: (count: number) =>
    `${formatCount(count, 'change needs', 'changes need')} your attention`,
  lastSynced: (timestamp: string) => `Last synced ${timestamp}`,
  progress: 'Sync progress',
  uploadProgress: 'Image upload',
  offline: 'changes are kept on this phone and sent once you are back online',
  connectFirst: 'Connect first',
  connectFirstHelp: 'This record has a total that must be worked out with the office’s figures.',
  stillOffline: 'Still offline',
  unreadable: (count: number) =>
    `${formatCount(count, 'saved change')} cannot be read by this version of Rowpad. Nothing was deleted; update the app or ask your administrator.`,
  emptyTitle: 'Nothing waiting',
  emptyMessage: 'Changes that you save without a signal wait here until they are sent.',
  attentionSection: 'Needs your attention',
  changesSection: 'Changes',
  state: {
    queued: 'Queued',
    sending: 'Sending',
    failed: 'Failed',
    conflict: 'Conflict',
    done: 'Done',
  },
  operation: { insert: 'Created', update: 'Edited', delete: 'Deleted' },
  untitledRecord: { insert: 'new record', update: 'record', delete: 'record' },
  childCount: (count: number) => formatCount(count, 'line'),
  imageCount: (count: number) => formatCount(count, 'image'),
  changedBy: (user: string | null) =>
    user ? `Also changed by ${user}` : 'Also changed in the office',
  deletedOnServer: 'Deleted in the office',
  blocked: 'Waits for an earlier change to this record',
  retryCountdown: (countdown: string) => `Trying again in ${countdown}`,
  keptUntilSent: 'It is safe on this phone until it is sent.',
  edit: 'Edit',
  discard: 'Discard',
  discardTitle: 'Discard this change?',
  discardMessage: 'It will not be sent, and cannot be brought back.',
  discardUnknownOutcome: 'It may already have reached the office. Discarding does not undo that.',
  discardDependents: (count: number) =>
    `${formatCount(count, 'later change')} to this record will be discarded too.`,
  discarded: 'Change discarded',
};
