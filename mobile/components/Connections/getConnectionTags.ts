import type { TagProps } from '@/components/ui/Tag';
import type { Connection } from '@/models/Connection';
import { text } from '@/text';

import { describeStatus } from './describeStatus';

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_WARNING_DAY_COUNT = 3;

const STATUS_TAGS = {
  online: { icon: 'checkmark-circle', tone: 'success' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  checking: { icon: 'sync-outline', tone: 'neutral' },
} satisfies Record<Connection['status'], Omit<TagProps, 'label'>>;

function getStatusTag(connection: Connection): TagProps {
  const label = describeStatus(connection);
  return connection.needsPairing
    ? { label, icon: 'key-outline', tone: 'error' }
    : { label, ...STATUS_TAGS[connection.status] };
}

function getLicenceTag({ licenceState, trialEndsAt }: Connection, now: number): TagProps | null {
  if (licenceState === 'expired') {
    return { label: text.connections.trialExpired, icon: 'lock-closed-outline', tone: 'error' };
  }
  if (licenceState !== 'trial' || trialEndsAt === null) return null;
  const dayCount = Math.max(0, Math.ceil((Date.parse(trialEndsAt) - now) / DAY_MS));
  return {
    label: text.connections.trialDaysLeft(dayCount),
    icon: 'hourglass-outline',
    tone: dayCount <= TRIAL_WARNING_DAY_COUNT ? 'warning' : 'info',
  };
}

export function getQueuedTag(unsentCount: number): TagProps | null {
  if (unsentCount === 0) return null;
  return {
    label: text.connections.queuedCount(unsentCount),
    icon: 'time-outline',
    tone: 'warning',
  };
}

export function getConnectionTags(
  connection: Connection,
  unsentCount: number,
  now: number,
): TagProps[] {
  const tags = [
    getStatusTag(connection),
    getLicenceTag(connection, now),
    getQueuedTag(unsentCount),
  ];
  return tags.filter((tag) => tag !== null);
}
