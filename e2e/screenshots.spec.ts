import { test } from './support/fixtures';
import { listScenes, openScene, setColorScheme, waitForRender } from './support/scene';

for (const { feature, scene } of listScenes()) {
  test(`${feature}/${scene.name}`, async ({ page, device }) => {
    async function captureVariant(variant: string): Promise<void> {
      await page.screenshot({ path: `build/screenshots/${feature}/${scene.name}.${variant}.png` });
    }

    await openScene(scene, device);
    await captureVariant('light');
    await setColorScheme(page, 'dark');
    await captureVariant('dark');

    if (scene.isMain) {
      await page.setViewportSize({ width: 320, height: 693 });
      await setColorScheme(page, 'light');
      await captureVariant('narrow');

      await page.setViewportSize({ width: 390, height: 844 });
      await device.updateSettings({ fontScale: 2 });
      await waitForRender(page);
      await captureVariant('large-text');
    }
  });
}
