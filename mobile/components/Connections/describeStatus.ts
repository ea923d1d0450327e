import type { Connection } from '@/models/Connection';
import { text } from '@/text';

export function describeStatus({ needsPairing, status }: Connection): string {
  return needsPairing ? text.connections.needsPairing : text.connections.status[status];
}
