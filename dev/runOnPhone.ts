/** Builds and starts a debug build against the server of `npm run dev`. Needs the platform's SDK. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import phoneConfig from './phone/config.json';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function runCommand(command: string, args: string[]): void {
  const { status, error } = spawnSync(command, args, { stdio: 'inherit' });
  if (error) {
    exitWithMessage(`${command} is not on PATH. See docs/phone-builds.md.`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function runOnIos(args: string[]): void {
  if (process.platform !== 'darwin') {
    exitWithMessage('An iOS build needs macOS with Xcode. See docs/phone-builds.md.');
  }
  if (!existsSync('ios/Pods')) {
    exitWithMessage('Pods are missing. Run: bundle install && (cd ios && bundle exec pod install)');
  }
  runCommand('npx', ['react-native', 'run-ios', ...args]);
}

function runOnAndroid(args: string[]): void {
  runCommand('adb', ['start-server']);
  runCommand('npx', ['react-native', 'run-android', ...args]);
  // Makes the API's port on the phone's own localhost lead to this machine.
  const port = `tcp:${new URL(phoneConfig.apiUrl).port}`;
  runCommand('adb', ['reverse', port, port]);
}

const [platform, ...cliArguments] = process.argv.slice(2);
if (platform === 'ios') {
  runOnIos(cliArguments);
} else if (platform === 'android') {
  runOnAndroid(cliArguments);
} else {
  exitWithMessage(`platform must be "ios" or "android", got "${platform}"`);
}
