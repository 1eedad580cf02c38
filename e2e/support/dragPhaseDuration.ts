import { expect, type Locator, type Page } from '@playwright/test';

const MAX_DRAG_PIXELS = 200;

export function getPhaseRow(page: Page, phaseName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${phaseName},`) });
}

/** Selects the phase and moves its handle until it previews `dayCount` more days, still pressed. */
export async function beginDurationDrag(
  page: Page,
  phaseName: string,
  dayCount: number,
): Promise<void> {
  await getPhaseRow(page, phaseName).click({ position: { x: 24, y: 16 } });
  const handle = page.getByRole('slider', { name: `Duration of ${phaseName}`, exact: true });
  const readDuration = async (): Promise<number> =>
    Number(await handle.getAttribute('aria-valuenow'));
  const expectedDuration = (await readDuration()) + dayCount;

  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`The duration handle of "${phaseName}" has no bounding box`);
  await page.mouse.down();
  for (let offset = 1; offset <= MAX_DRAG_PIXELS; offset += 1) {
    await page.mouse.move(
      box.x + box.width / 2 + offset * Math.sign(dayCount),
      box.y + box.height / 2,
    );
    await page.evaluate(() => new Promise(requestAnimationFrame));
    if ((await readDuration()) === expectedDuration) break;
  }
  await expect(handle).toHaveAttribute('aria-valuenow', String(expectedDuration));
}

/** Changes the phase's duration by `dayCount` days with a real mouse drag. */
export async function dragPhaseDuration(
  page: Page,
  phaseName: string,
  dayCount: number,
): Promise<void> {
  await beginDurationDrag(page, phaseName, dayCount);
  await page.mouse.up();
}
