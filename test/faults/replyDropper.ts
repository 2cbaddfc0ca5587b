import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

/** A TCP proxy that can let a request through and then cut the line in place of its reply. */
export async function startReplyDropper(serverPort: () => number) {
  let toDrop = 0;
  let dropped = 0;
  const proxy = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: '127.0.0.1', port: serverPort(), noDelay: true });
    const cut = () => [client, server].forEach((socket) => socket.destroy());
    for (const socket of [client, server]) socket.on('error', cut).on('close', cut);
    let asked = false;
    client.on('data', (request) => {
      asked = true;
      server.write(request);
    });
    server.on('data', (reply) => {
      if (asked && toDrop > 0) {
        toDrop -= 1;
        dropped += 1;
        return cut();
      }
      asked = false;
      client.write(reply);
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    dropNext: (count: number) => void (toDrop = count),
    dropped: () => dropped,
    close: () => void proxy.close(),
  };
}
