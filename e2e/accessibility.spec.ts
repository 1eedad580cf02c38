import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { listScenes, openScene, setColorScheme } from './support/scene';

async function findSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

// Legacy mode analyzes in place. The default opens a second page to merge frames, and there are none.
function createAxe(page: Page): AxeBuilder {
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

for (const { feature, scene } of listScenes()) {
  test(`${feature}/${scene.name} has no serious violation`, async ({ page, device }) => {
    await openScene(scene, device);
    expect.soft(await findSeriousViolations(createAxe(page)), 'light theme').toEqual([]);

    // The theme changes only colors.
    await setColorScheme(page, 'dark');
    const colorRules = createAxe(page).withRules(['color-contrast', 'link-in-text-block']);
    expect(await findSeriousViolations(colorRules), 'dark theme').toEqual([]);
  });
}
