import { readFile } from 'node:fs/promises';
import path from 'node:path';

import postcss from 'postcss';
import type { Declaration, Plugin } from 'postcss';
import tailwindcss from 'tailwindcss';

import { PROJECT_ROOT } from '../../environment';

// NativeWind's Tailwind preset selects its web variant from this variable.
process.env.NATIVEWIND_OS = 'web';

function scaleLength(declaration: Declaration): void {
  if (/^[\d.]+(px|rem)$/.test(declaration.value)) {
    declaration.value = `calc(${declaration.value} * var(--font-scale, 1))`;
  }
}

/** Makes text follow `--font-scale`, as it follows the text size setting on a phone. */
const fontScalePlugin: Plugin = {
  postcssPlugin: 'font-scale',
  Declaration: { 'font-size': scaleLength, 'line-height': scaleLength },
};

export async function compileStylesheet(): Promise<string> {
  const inputPath = path.join(PROJECT_ROOT, 'global.css');
  const processor = postcss([tailwindcss(), fontScalePlugin]);
  const result = await processor.process(await readFile(inputPath, 'utf8'), { from: inputPath });
  return result.css;
}
