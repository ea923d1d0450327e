import { z } from 'zod';

import type { StateDatabase } from './openStateDatabase';

const servedEndpointSchema = z.object({
  /** Absent when phones use the first configured host. */
  host: z.string().optional(),
  /** The port that phones use, which behind a proxy is not the listening one. */
  port: z.int(),
  usesPrivateCa: z.boolean(),
});

export type ServedEndpoint = z.infer<typeof servedEndpointSchema>;

export function saveServedEndpoint(state: StateDatabase, endpoint: ServedEndpoint): void {
  state.prepare('UPDATE connector SET served_endpoint = ?').run(JSON.stringify(endpoint));
}

/** How the server was last started, or undefined if it never was. */
export function readServedEndpoint(state: StateDatabase): ServedEndpoint | undefined {
  const text = state
    .prepare<[], string | null>('SELECT served_endpoint FROM connector')
    .pluck()
    .get();
  return text ? servedEndpointSchema.parse(JSON.parse(text)) : undefined;
}
