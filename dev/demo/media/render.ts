/** Renders the demo home's pictures and documents. Run `npx tsx dev/demo/media/render.ts`. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../../scripts/chromium';
import { INTERIOR_DRAWINGS } from './drawings/interiors';
import { MATERIAL_DRAWINGS } from './drawings/materials';
import { DOCUMENT_MARKUPS, RECEIPT_PHOTO } from './drawings/paperwork';
import { DRAWING_WIDTH, toSvgDocument } from './drawings/svg';
import { MEDIA_DIRECTORY } from './upload';

async function renderMedia(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  const drawings = { ...INTERIOR_DRAWINGS, ...MATERIAL_DRAWINGS, receipt: RECEIPT_PHOTO };
  for (const [name, drawing] of Object.entries(drawings)) {
    await page.setViewportSize({ width: DRAWING_WIDTH, height: drawing.height });
    await page.setContent(toSvgDocument(drawing));
    await page.screenshot({ path: path.join(MEDIA_DIRECTORY, `${name}.jpg`), quality: 80 });
  }
  for (const [name, markup] of Object.entries(DOCUMENT_MARKUPS)) {
    await page.setContent(`<svg viewBox="0 0 360 400" font-family="sans-serif">${markup}</svg>`);
    await page.pdf({ path: path.join(MEDIA_DIRECTORY, `${name}.pdf`) });
  }
  await browser.close();
}

void renderMedia();
