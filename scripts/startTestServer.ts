/** Starts the server for the end-to-end tests, on an empty database of its own. */
import path from 'node:path';

import { listServerProcesses, prepareDatabase, runProcesses } from './serverStack';
import { TEST_PORTS } from './testStack';

function replaceUrlPath(address: string, pathname: string): string {
  const url = new URL(address);
  url.pathname = pathname;
  return url.href;
}

Object.assign(process.env, {
  DATABASE_URL: replaceUrlPath(process.env.DATABASE_URL ?? 'postgresql:///', '/sectorline_e2e'),
  REDIS_URL: replaceUrlPath(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379', '/1'),
  REDIS_KEY_PREFIX: 'sectorline-e2e',
  DATA_DIRECTORY: path.resolve('.cache/e2e-objects'),
  S3_BUCKET: 'sectorline-e2e',
  API_HOST: '127.0.0.1',
  // Every test signs in a new account from this one client.
  CODE_CLIENT_RATE_LIMIT: '10000 per hour',
  VERIFICATION_CLIENT_RATE_LIMIT: '10000 per hour',
});

prepareDatabase('--recreate');
void runProcesses(listServerProcesses(TEST_PORTS));
