import type { StackPorts } from './serverStack';

/** They differ from the ports of `npm run dev`, so that both can run at once. */
export const TEST_PORTS: StackPorts = { api: 5110, app: 8091, smtp: 1035, inbox: 1090 };

export const API_URL = `http://127.0.0.1:${TEST_PORTS.api}`;
export const APP_URL = `http://127.0.0.1:${TEST_PORTS.app}`;
export const INBOX_URL = `http://127.0.0.1:${TEST_PORTS.inbox}`;
