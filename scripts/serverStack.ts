/** The server's processes, which `npm run dev` and the end-to-end tests both start. */
import { spawnSync } from 'node:child_process';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

export interface StackPorts {
  api: number;
  app: number;
  smtp: number;
  inbox: number;
}

/** Creates and migrates the database. The command prints its own error, so a failure only exits. */
export function prepareDatabase(...options: string[]): void {
  const { status } = spawnSync('poetry', ['run', 'python', '-m', 'dev', 'prepare', ...options], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

export function listServerProcesses(
  ports: StackPorts,
  apiOptions = '',
): ConcurrentlyCommandInput[] {
  const server = { cwd: 'server', env: { API_PORT: ports.api, MAIL_PORT: ports.smtp } };
  const inboxOptions = `--ip 127.0.0.1 --smtp ${ports.smtp} --web-ip 127.0.0.1 --web ${ports.inbox}`;
  return [
    { name: 'api', command: `poetry run python -m dev api ${apiOptions}`, ...server },
    { name: 'worker', command: 'poetry run python -m dev worker', ...server },
    { name: 'scheduler', command: 'poetry run python -m dev scheduler', ...server },
    { name: 'inbox', command: `maildev --silent ${inboxOptions}` },
  ];
}

/** Runs the processes until one ends or Ctrl-C is pressed, and then stops the others. */
export async function runProcesses(processes: ConcurrentlyCommandInput[]): Promise<void> {
  const { result } = concurrently(processes, {
    prefixColors: 'auto',
    killOthersOn: ['success', 'failure'],
    killTimeout: 3000,
    successCondition: 'first',
  });
  await result.catch(() => {
    process.exitCode = 1;
  });
}
