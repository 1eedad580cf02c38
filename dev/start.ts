import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { seedTestLogins } from './accounts/seedTestLogins';
import { getApiUrl, getPreviewUrl, PROJECT_ROOT, readEnvironment } from './environment';
import { findMissingPrerequisite } from './prerequisites';
import { BUNDLE_PATH } from './preview/server/bundlePath';
import { TEST_LOGINS } from './testLogins';

const POLL_INTERVAL_MS = 300;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const environment = readEnvironment();
const apiUrl = getApiUrl(environment);
const previewUrl = getPreviewUrl(environment);

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function seedWhenReady(): Promise<void> {
  await waitForResponse(`${apiUrl}/health`);
  await seedTestLogins(apiUrl).catch(error => console.error('Seeding failed:', error));
}

async function printInstructionsWhenReady(): Promise<void> {
  await Promise.all([seedWhenReady(), waitForResponse(previewUrl + BUNDLE_PATH)]);
  console.log(`\nNewel is running at ${previewUrl} (API: ${apiUrl})\n\nTest logins:`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)} ${description}`);
  }
  console.log('\nSign-in codes appear here and in the panel beside the app. Ctrl-C stops it.\n');
}

function startProcess(command: string, args: string[]): ChildProcess {
  const env = { ...process.env, ...environment };
  return spawn(command, args, { cwd: PROJECT_ROOT, env, stdio: ['ignore', 'inherit', 'inherit'] });
}

/** Stops all `children` when one exits or this process is signalled. Resolves to the exit code. */
async function superviseProcesses(children: ChildProcess[]): Promise<number> {
  const exits = children.map(child => once(child, 'exit'));
  const signal = new Promise<void>(resolve => {
    STOP_SIGNALS.forEach(name => process.on(name, () => resolve()));
  });
  const exitCode = await Promise.race([signal.then(() => 0), Promise.race(exits).then(() => 1)]);
  // A second SIGINT, after the terminal's, would make the server skip its graceful shutdown.
  children.forEach(child => child.kill('SIGTERM'));
  await Promise.all(exits);
  return exitCode;
}

async function startDevelopment(): Promise<void> {
  const missingPrerequisite = await findMissingPrerequisite(environment);
  if (missingPrerequisite !== null) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  const serverFlags = process.argv.includes('--reset') ? ['--reset'] : [];
  const children = [
    startProcess('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', ...serverFlags]),
    startProcess(process.execPath, ['--import=tsx', 'dev/preview/server/main.ts', '--watch']),
  ];
  void printInstructionsWhenReady();
  process.exit(await superviseProcesses(children));
}

void startDevelopment();
