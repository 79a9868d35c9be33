import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const PREREQUISITES = [
  { command: 'poetry --version', problem: 'Poetry is missing. Install Poetry 2.' },
  { command: 'ffmpeg -version && ffprobe -version', problem: 'FFmpeg is missing. Install it.' },
  {
    command: 'poetry -C server run python -c "import flask"',
    problem: "The server's packages are missing. Run: poetry -C server install",
  },
];

/** Returns a line that names the first missing prerequisite. The server checks its own services. */
export function findMissingPrerequisite(): string | undefined {
  return PREREQUISITES.find(({ command }) => spawnSync(command, { shell: true }).status !== 0)
    ?.problem;
}

export async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  server.close();
  return true;
}
