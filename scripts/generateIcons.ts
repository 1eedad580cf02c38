/** Draws the app icon and launch mark, and writes them into both native projects. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';

const BRAND_COLOR = '#2563EB';
const IOS_ASSETS = 'ios/Newel/Images.xcassets';
const ANDROID_DRAWABLES = 'android/app/src/main/res/drawable';
const IOS_ICON_SIZE = 1024;

/** A newel post at the foot of a staircase, on the 108-unit canvas of an Android adaptive icon. */
const SHAPES = [
  {
    name: 'finial',
    opacity: 1,
    data: 'M41 26.5a5.5 5.5 0 0 1 2 10.6V39h-4v-1.9a5.5 5.5 0 0 1 2-10.6z',
  },
  { name: 'cap', opacity: 1, data: 'M35 38.5h12a1.75 1.75 0 0 1 0 3.5H35a1.75 1.75 0 0 1 0-3.5z' },
  { name: 'post', opacity: 1, data: 'M36 43.2h10v24.3l2 2V78H34v-8.5l2-2z' },
  { name: 'handrail', opacity: 1, data: 'M47.3 48.6 74.5 30v4.6L47.3 53.2z' },
  {
    name: 'balusters',
    opacity: 0.7,
    data: 'M52.5 51l2-1.4v20.2h-2zM60.9 45.3l2-1.4v19.9h-2zM69.3 39.5l2-1.4v19.7h-2z',
  },
  { name: 'steps', opacity: 0.7, data: 'M49.3 78v-7h8.4v-6h8.4v-6h8.4v19z' },
];

function drawSvg(color: string, viewBox: string, size: number): string {
  const paths = SHAPES.map(({ opacity, data }) => `  <path opacity="${opacity}" d="${data}"/>\n`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}" fill="${color}">\n${paths.join('')}</svg>\n`;
}

/** `scale` enlarges the mark about the center of the canvas. */
function drawVectorDrawable(sizeDp: number, scale: number): string {
  const paths = SHAPES.map(
    ({ name, opacity, data }) =>
      `        <path android:name="${name}" android:fillColor="#FFFFFF" android:fillAlpha="${opacity}" android:pathData="${data}" />\n`,
  );
  return `<!-- Written by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="${scale}" android:scaleY="${scale}">
${paths.join('')}    </group>
</vector>
`;
}

function writeAsset(filePath: string, content: string | Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

async function renderIosIcon(): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: IOS_ICON_SIZE, height: IOS_ICON_SIZE },
    });
    const mark = drawSvg('#FFFFFF', '16 14.5 76 76', IOS_ICON_SIZE);
    await page.setContent(`<body style="margin: 0; background: ${BRAND_COLOR}">${mark}</body>`);
    return await page.screenshot();
  } finally {
    await browser.close();
  }
}

async function generateIcons(): Promise<void> {
  writeAsset(`${ANDROID_DRAWABLES}/ic_launcher_foreground.xml`, drawVectorDrawable(108, 0.88));
  writeAsset(`${ANDROID_DRAWABLES}/ic_notification.xml`, drawVectorDrawable(24, 1.8));
  writeAsset(`${IOS_ASSETS}/LaunchMark.imageset/mark.svg`, drawSvg('#FFFFFF', '24 22 60 60', 140));
  writeAsset(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, await renderIosIcon());
}

void generateIcons();
