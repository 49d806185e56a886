import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands before a server. `goSilent` cuts the present connections as a lost signal does: neither end is told. */
export async function startProxy(target: string): Promise<{ url: string; goSilent(): void }> {
  const url = new URL(target);
  const [host, port] = [url.hostname, Number(url.port)];
  const sockets: Socket[] = [];
  const proxy = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ host, port, allowHalfOpen: true });
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  });
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return { url: url.href, goSilent: () => sockets.forEach((socket) => socket.unpipe().resume()) };
}
