import type { Scene, SceneContext } from '../support/scene';

async function openExport({ page }: SceneContext): Promise<void> {
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('button', { name: 'Export this home' }).click();
  await page.getByRole('heading', { name: 'Home report' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'options', isMain: true, open: openExport },
  {
    name: 'archive-progress',
    async open(context) {
      await openExport(context);
      // The request for the first file is never answered.
      await context.page.route('**/files/**', () => undefined);
      await context.page.getByRole('button', { name: 'Create archive' }).click();
      await context.page.getByText(/^Adding file/).waitFor();
    },
  },
  {
    name: 'archive-missing-files',
    async open(context) {
      await openExport(context);
      await context.device.goOffline();
      await context.page.getByRole('button', { name: 'Create archive' }).click();
      await context.page.getByRole('button', { name: 'Share anyway' }).scrollIntoViewIfNeeded();
    },
  },
];
