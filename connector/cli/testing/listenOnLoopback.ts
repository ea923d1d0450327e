import { once } from 'node:events';
import { createServer } from 'node:net';

import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the test ends, and resolves with the port. */
export async function listenOnLoopback(handleConnection) {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}
