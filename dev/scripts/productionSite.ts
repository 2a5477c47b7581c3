import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { execa } from 'execa';
import sirv from 'sirv';
import { APP_PORT } from '../addresses';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

/** Builds the dev entry for the browser, minified as a release is, and serves it at the app's address. */
export async function serveProductionSite(): Promise<Server> {
  await execa({ preferLocal: true, env: EXPO_ENVIRONMENT })`expo export dev --platform web`;
  const server = createServer(sirv('dev/dist', { single: true, etag: true })).listen(APP_PORT, 'localhost');
  await once(server, 'listening');
  return server;
}
