import { readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { bundleForNode } from '../../scripts/bundleForNode';
import { PROJECT_ROOT } from '../environment';
import type { DemoPart } from './context';

const NON_PART_NAMES = ['context', 'index', 'parts'];

function listPartNames(): string[] {
  return readdirSync(__dirname)
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => path.basename(fileName, '.ts'))
    .filter(name => !NON_PART_NAMES.includes(name));
}

function sortParts(partsByName: Record<string, DemoPart>): DemoPart[] {
  const visitedNames = new Set<string>();

  function visitPart(name: string): DemoPart[] {
    const part = partsByName[name];
    if (part === undefined || visitedNames.has(name)) {
      return [];
    }
    visitedNames.add(name);
    return [...(part.after ?? []).flatMap(visitPart), part];
  }

  return Object.keys(partsByName).flatMap(visitPart);
}

/** Loads every feature's part of the demo home, each after the parts that it names. */
export async function loadDemoParts(): Promise<DemoPart[]> {
  const source = listPartNames()
    .map(name => `export * as "${name}" from './dev/demo/${name}';`)
    .join('\n');
  const outputPath = path.join(PROJECT_ROOT, `build/demo-${process.pid}.cjs`);
  await bundleForNode(source, outputPath);
  try {
    return sortParts(createRequire(__filename)(outputPath));
  } finally {
    await rm(outputPath);
  }
}
