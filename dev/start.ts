import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

import { seedTestLogins } from './accounts/seedTestLogins';
import { getApiUrl, getPreviewUrl, PROJECT_ROOT, readEnvironment } from './environment';
import { findMissingPrerequisite } from './prerequisites';
import { BUNDLE_PATH } from './preview/server/bundlePath';
import { TEST_LOGINS } from './testLogins';

const POLL_INTERVAL_MS = 300;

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

async function startDevelopment(): Promise<void> {
  const missingPrerequisite = await findMissingPrerequisite(environment);
  if (missingPrerequisite !== null) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  const serverArguments = process.argv.includes('--reset') ? '--reset' : '';
  const { result } = concurrently(
    [
      { name: 'server', command: `poetry -C server run python -m dev ${serverArguments}` },
      { name: 'preview', command: 'tsx dev/preview/server/main.ts --watch' },
    ].map(command => ({ ...command, env: environment })),
    { cwd: PROJECT_ROOT, killOthersOn: ['failure', 'success'] },
  );
  void printInstructionsWhenReady();
  await result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

void startDevelopment();
