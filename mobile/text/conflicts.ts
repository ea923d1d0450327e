import { formatCount } from './formatCount';

export const conflictsText = {
  title: 'Conflicts',
  count: (count: number) => `${formatCount(count, 'record')} changed in two places`,
  noneTitle: 'No conflicts left',
  noneMessage: 'When a record changes both here and in the office, you choose the version here.',
  mine: 'Mine',
  server: 'Server',
  changedBy: (timestamp: string, user: string) => `${timestamp} by ${user}`,
  changedInOffice: 'Changed in the office',
  deleted: 'Deleted',
  empty: 'Empty',
  notChanged: 'Not changed',
  keptEitherWay: 'The server’s value stays, whichever you keep.',
  deletedOnServer:
    'This record was deleted in the office. Keep mine adds it again; Keep server drops your change.',
  deletedOnPhone:
    'You deleted this record, but it or one of its lines was changed in the office. Keep mine deletes it anyway.',
  sameFields: (count: number) => `${formatCount(count, 'field is', 'fields are')} the same`,
  keepMine: 'Keep mine',
  keepServer: 'Keep server',
  kept: { mine: 'Kept your version', server: 'Kept the server’s version' },
};
