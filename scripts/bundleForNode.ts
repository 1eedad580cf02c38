import path from 'node:path';

import { build } from 'esbuild';
import type { Plugin } from 'esbuild';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/**
 * A feature's `index.ts` exports its screens beside its rules. Marking every module as free of
 * side effects lets esbuild drop the unused ones, and with them React Native, which Node cannot load.
 */
const dropUnusedModules: Plugin = {
  name: 'drop-unused-modules',
  setup(builder) {
    builder.onResolve(
      { filter: /.*/ },
      async ({ path: specifier, kind, resolveDir, pluginData }) => {
        if (pluginData?.isResolving || kind === 'entry-point') {
          return undefined;
        }
        const isPackage = !/^(\.|\/|@\/)/.test(specifier);
        const resolution = isPackage
          ? { external: true }
          : await builder.resolve(specifier, {
              kind,
              resolveDir,
              pluginData: { isResolving: true },
            });
        return { ...resolution, sideEffects: false };
      },
    );
  },
};

/** Bundles `source`, a module whose imports resolve from the project root, into `outputPath`. */
export async function bundleForNode(source: string, outputPath: string): Promise<void> {
  await build({
    stdin: { contents: source, resolveDir: PROJECT_ROOT, loader: 'ts' },
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    jsx: 'automatic',
    define: { __DEV__: 'false' },
    plugins: [dropUnusedModules],
    logLevel: 'error',
  });
}
