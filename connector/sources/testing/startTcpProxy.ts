import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** A loopback proxy in front of a test database, to simulate outages. It ends with the test. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'up' | 'down' | 'silent' = 'up';
  const server = createServer((client) => {
    if (state === 'down') return void client.destroy();
    const upstream = connect(Number(target.port), target.hostname);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from.on('data', (data) => state === 'up' && to.write(data));
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  function setState(newState: typeof state) {
    state = newState;
    if (state === 'down') for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    setState('down');
    server.close();
  });
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, setState };
}
