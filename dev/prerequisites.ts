import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { PROJECT_ROOT } from './environment';
import type { DevEnvironment } from './environment';

const PORT_NAMES = ['PREVIEW_PORT', 'API_PORT', 'SMTP_PORT', 'MAIL_SINK_PORT'] as const;

function canRunPoetry(...args: string[]): boolean {
  return spawnSync('poetry', args, { cwd: PROJECT_ROOT }).status === 0;
}

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** A `url` without a host names a Unix socket, which is left for the server to check. */
async function isServiceDown(url: string, defaultPort: number): Promise<boolean> {
  const { hostname, port } = new URL(url);
  return hostname !== '' && !(await isListening(hostname, Number(port || defaultPort)));
}

/** Returns one line that names the first missing prerequisite, or null when all are present. */
export async function findMissingPrerequisite(environment: DevEnvironment): Promise<string | null> {
  if (!canRunPoetry('-C', 'server', 'run', 'python', '-c', 'import fastapi')) {
    return canRunPoetry('--version')
      ? 'The server’s packages are missing. Run: poetry -C server install'
      : 'Poetry is not on PATH. Install Python and Poetry, then run: poetry -C server install';
  }
  if (await isServiceDown(environment.DATABASE_URL, 5432)) {
    return 'PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address.';
  }
  if (await isServiceDown(environment.REDIS_URL, 6379)) {
    return 'Redis is not reachable. Start it, or set REDIS_URL to its address.';
  }
  for (const name of PORT_NAMES) {
    if (await isListening('localhost', Number(environment[name]))) {
      return `Port ${environment[name]} is in use. Stop what holds it, or set ${name}.`;
    }
  }
  return null;
}
