import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

export interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

/** A server on this machine alone, to play a model server or a website in tests and benchmarks. */
export async function serveOnLoopback(
  answer: (request: Request) => Response | Promise<Response>,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(async (incoming, outgoing) => {
    try {
      const { method, headers } = incoming;
      const body = method === 'POST' ? await buffer(incoming) : undefined;
      const response = await answer(
        new Request(`http://${headers.host}${incoming.url}`, { method, headers, body } as RequestInit),
      );
      outgoing.writeHead(response.status, { ...Object.fromEntries(response.headers), connection: 'close' });
      await pipeline(response.body ?? [], outgoing);
    } catch {
      outgoing.destroy();
    }
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
