import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** The output directory of `npm run export:dev`. */
export const EXPORT_DIRECTORY = 'dev/dist';

export interface StaticServer {
  url: string;
  close: () => void;
}

/** Serves EXPORT_DIRECTORY as a single-page app on a free loopback port. */
export async function startStaticServer(): Promise<StaticServer> {
  const handleRequest = sirv(EXPORT_DIRECTORY, { single: true, etag: true, maxAge: 3600 });
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
