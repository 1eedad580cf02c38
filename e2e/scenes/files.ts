import { EMPTY_PROJECT_OPTIONS } from '../support/emptyProject';
import {
  addDocument,
  openFilesTab,
  RECEIPT_PDF,
  TILE_PHOTO,
  waitForImages,
} from '../support/files';
import type { Scene, SceneContext } from '../support/scene';

async function openList({ page }: SceneContext): Promise<void> {
  await openFilesTab(page);
  await waitForImages(page, 1);
}

async function openPreview(context: SceneContext, fileName: RegExp): Promise<void> {
  await openList(context);
  await context.page.getByRole('button', { name: fileName }).click();
  await context.page.getByRole('heading', { name: fileName }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'list', isMain: true, open: openList },
  {
    name: 'empty',
    ...EMPTY_PROJECT_OPTIONS,
    open: ({ page }) => openFilesTab(page),
  },
  {
    name: 'sources',
    async open(context) {
      await openList(context);
      await context.page.getByRole('button', { name: 'Add a file' }).click();
    },
  },
  {
    name: 'naming-offline',
    async open(context) {
      await openList(context);
      await context.device.goOffline();
      await addDocument(context.device, RECEIPT_PDF);
      await context.page.getByRole('radio', { name: 'Receipt', exact: true }).click();
    },
  },
  { name: 'document', isMain: true, open: context => openPreview(context, /^Building permit/) },
  {
    name: 'photo',
    async open(context) {
      await openPreview(context, /^Millbrook receipt/);
      await waitForImages(context.page, 3);
    },
  },
  {
    name: 'upload-refused',
    async open(context) {
      const { page, device } = context;
      await openList(context);
      const truncatedPhoto = TILE_PHOTO.buffer.subarray(0, TILE_PHOTO.buffer.length / 2);
      await addDocument(device, { ...TILE_PHOTO, buffer: truncatedPhoto });
      await page.getByRole('radio', { name: 'Receipt', exact: true }).click();
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByRole('button', { name: /Not uploaded/ }).click();
    },
  },
];
