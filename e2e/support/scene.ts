import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Device, LaunchOptions } from './device';
import { createUser } from './users';
import type { TestUser, UserOptions } from './users';

export interface SceneContext {
  page: Page;
  device: Device;
  user: TestUser;
}

/** One screen in one state. Each file in `e2e/scenes` exports a list of these as `scenes`. */
export interface Scene {
  /** The screenshot's file name, in kebab case. */
  name: string;
  /** Also captured 320 points wide and at 200% text size. */
  isMain?: boolean;
  /** Defaults to a paid user with the demo home. */
  user?: UserOptions;
  isSignedOut?: boolean;
  settings?: LaunchOptions;
  /** Runs before the app opens, to add rows on the server. */
  prepare?(user: TestUser): Promise<void>;
  /** Navigates from the app's first screen, and waits until the state is visible. */
  open(context: SceneContext): Promise<void>;
}

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

export function listScenes(): { feature: string; scene: Scene }[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ts'))
    .flatMap(fileName => {
      const { scenes } = loadModule(path.join(SCENES_DIRECTORY, fileName)) as { scenes: Scene[] };
      return scenes.map(scene => ({ feature: path.basename(fileName, '.ts'), scene }));
    });
}

/** Waits for fonts, for a theme or size change to render, and for finite animations to end. */
export async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 200));
    const animations = document
      .getAnimations()
      .filter(animation => animation.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(animations.map(animation => animation.finished));
  });
}

export async function openScene(scene: Scene, device: Device): Promise<void> {
  const user = await createUser({
    plan: 'paid',
    home: scene.isSignedOut ? 'none' : 'demo',
    today: scene.settings?.today,
    ...scene.user,
  });
  await scene.prepare?.(user);
  await device.launch(scene.isSignedOut ? null : user, scene.settings);
  await scene.open({ page: device.page, device, user });
  await waitForRender(device.page);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForRender(page);
}
