import { expect, type Locator, type Page } from '@playwright/test';

const MAX_DRAG_PIXELS = 200;

export function getPhaseRow(page: Page, phaseName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${phaseName},`) });
}

export async function getBoundingBox(
  locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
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
  const box = await getBoundingBox(handle);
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
