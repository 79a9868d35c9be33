/** `npm run dev`: prepares the database, then runs the server, the mail inbox and Expo. */
import { spawn } from 'node:child_process';

import { findMissingPrerequisite, isPortFree } from './prerequisites';
import { listServerProcesses, prepareDatabase, runProcesses, type StackPorts } from './serverStack';

const DEMO_EMAIL = 'demo@example.com';

const ports: StackPorts = {
  api: Number(process.env.API_PORT ?? 5100),
  app: Number(process.env.APP_PORT ?? 8081),
  smtp: Number(process.env.SMTP_PORT ?? 1025),
  inbox: Number(process.env.INBOX_PORT ?? 1080),
};

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function main(): Promise<void> {
  const missingPrerequisite = findMissingPrerequisite();
  if (missingPrerequisite) {
    exitWithError(missingPrerequisite);
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      exitWithError(`Port ${port} is in use. Free it, or set ${name.toUpperCase()}_PORT.`);
    }
  }

  prepareDatabase();
  console.log(`Preview       http://localhost:${ports.app}`);
  console.log(`Mail inbox    http://localhost:${ports.inbox}`);
  console.log(`Demo account  sign in as ${DEMO_EMAIL}; its code arrives in the mail inbox`);
  console.log('On a phone    scan the QR code below with Expo Go, on the same network\n');

  // On the first run this analyses the sample clips, so the other processes do not wait for it.
  const demoSeed = spawn('poetry', ['run', 'python', '-m', 'dev.demo', DEMO_EMAIL], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await runProcesses([
    ...listServerProcesses(ports, '--reload'),
    {
      name: 'app',
      command: `expo start --port ${ports.app}`,
      cwd: 'dev',
      env: {
        EXPO_PUBLIC_API_PORT: ports.api,
        EXPO_NO_TELEMETRY: 1,
        EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? 1,
      },
      // Expo prints its QR code only when it has the terminal itself.
      raw: true,
    },
  ]);
  demoSeed.kill();
}

void main();
