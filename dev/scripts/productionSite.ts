import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';
import { APP_PORT } from '../addresses';
import { exportWithExpo } from './expo';

/** Builds the dev entry for the browser, minified as a release is, and serves it at the app's address. */
export async function serveProductionSite(): Promise<Server> {
  exportWithExpo('dev', '--platform', 'web');
  const server = createServer(sirv('dev/dist', { single: true, etag: true })).listen(APP_PORT, 'localhost');
  await once(server, 'listening');
  return server;
}
