import type { Page } from '@playwright/test';

/** Messages that come from the browser or react-native-web, and that a phone would not log. */
const BROWSER_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^BackHandler is not supported on web/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Appends the console errors, warnings and uncaught exceptions of `page` to `problems`. */
export function monitorConsole(page: Page, problems: string[]): void {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !BROWSER_MESSAGES.some(pattern => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
}
