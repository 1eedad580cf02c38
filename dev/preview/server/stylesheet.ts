import { readFile } from 'node:fs/promises';
import path from 'node:path';

import postcss from 'postcss';
import tailwindcss from 'tailwindcss';

import { PROJECT_ROOT } from '../../environment';

// NativeWind's Tailwind preset selects its web variant from this variable.
process.env.NATIVEWIND_OS = 'web';

export async function compileStylesheet(): Promise<string> {
  const inputPath = path.join(PROJECT_ROOT, 'global.css');
  const processor = postcss([tailwindcss()]);
  const result = await processor.process(await readFile(inputPath, 'utf8'), { from: inputPath });
  return result.css;
}
