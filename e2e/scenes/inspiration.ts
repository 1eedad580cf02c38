import { createRow } from '@/shared/domain/changes';

import {
  addLinkPin,
  addPhotoPin,
  openBoard,
  openInspiration,
  TILE_PHOTO,
  waitForImages,
} from '../support/files';
import type { Scene, SceneContext } from '../support/scene';

const COVER_IMAGE_COUNT = 12;
const USER_WITH_PHOTOS = { hasPinPhotos: true };

async function openKitchenBoard({ page }: SceneContext): Promise<void> {
  await openBoard(page, 'Kitchen ideas');
  await waitForImages(page, COVER_IMAGE_COUNT + 6);
}

async function openPin(context: SceneContext, title = 'Sage and brass'): Promise<void> {
  await openKitchenBoard(context);
  await context.page.getByRole('button', { name: title }).click();
  await context.page.getByRole('heading', { name: title }).waitFor();
  await waitForImages(context.page, COVER_IMAGE_COUNT + 8);
}

const emptyBoardOptions: Pick<Scene, 'user' | 'prepare'> = {
  user: { plan: 'free', home: 'empty' },
  prepare: ({ home, getId }) => home.commit([createRow('board', getId('board'), { name: 'Tile' })]),
};

export const scenes: Scene[] = [
  {
    name: 'boards',
    user: USER_WITH_PHOTOS,
    isMain: true,
    async open({ page }) {
      await openInspiration(page);
      await waitForImages(page, COVER_IMAGE_COUNT);
    },
  },
  { name: 'empty', user: { home: 'empty' }, open: ({ page }) => openInspiration(page) },
  { name: 'board', user: USER_WITH_PHOTOS, isMain: true, open: openKitchenBoard },
  { name: 'board-empty', ...emptyBoardOptions, open: ({ page }) => openBoard(page, 'Tile') },
  {
    name: 'board-device-only',
    ...emptyBoardOptions,
    async open({ page, device }) {
      await openBoard(page, 'Tile');
      await addPhotoPin(device, TILE_PHOTO);
    },
  },
  {
    name: 'product-page',
    ...emptyBoardOptions,
    async open({ page }) {
      await openBoard(page, 'Tile');
      await addLinkPin(page, 'shop.example.com/brass-dome-pendant');
      await page.getByText('Pinned to Tile').waitFor();
    },
  },
  {
    name: 'viewer',
    user: USER_WITH_PHOTOS,
    isMain: true,
    open: context => openPin(context, 'Dome pendants over the island'),
  },
  {
    name: 'viewer-product',
    user: USER_WITH_PHOTOS,
    open: context => openPin(context, 'Pull-down faucet, brushed brass'),
  },
  {
    name: 'edit-pin',
    user: USER_WITH_PHOTOS,
    async open(context) {
      const { page } = context;
      await openPin(context);
      await page.getByRole('button', { name: 'Edit pin' }).click();
    },
  },
  {
    name: 'add-to-checklist',
    user: USER_WITH_PHOTOS,
    async open(context) {
      const { page } = context;
      await openPin(context);
      await page.getByRole('button', { name: 'Add to checklist' }).click();
    },
  },
  {
    name: 'tagged-item',
    user: USER_WITH_PHOTOS,
    async open(context) {
      const { page } = context;
      await openPin(context);
      await page.getByRole('button', { name: 'Shaker cabinets', exact: true }).click();
      await page.getByRole('button', { name: 'Add a file' }).scrollIntoViewIfNeeded();
      await page.getByRole('button', { name: 'Long pulls on navy' }).scrollIntoViewIfNeeded();
    },
  },
];
