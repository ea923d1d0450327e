import { formatCount } from './formatCount';

export const formsText = {
  tab: 'Forms',
  status: (status: string, timeAgo: string) => `${status} · synced ${timeAgo}`,
  count: (count: number) => formatCount(count, 'form'),
  orientation: { portrait: 'Portrait', landscape: 'Landscape' },
  version: (version: number) => `v${version}`,
  emptyTitle: 'No forms yet — design one on the desktop',
  checkAgain: 'Check again',
  loadFailed: 'The forms could not be loaded',
  offlineWithoutCache:
    'Connect once to bring the forms to this phone. After that they work offline.',
  offlineWithCache: 'your changes are sent once you are back online',
  search: 'Search forms',
  noMatch: 'No form has this name',
  continueDraft: 'Continue your draft',
  discardDraft: 'Discard draft',
  discardDraftTitle: 'Discard this draft?',
  discardDraftMessage: (description: string) => `${description}. What you entered will be lost.`,
};
