/** Builds both release bundles as the native builds do, and checks what is inside them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_000_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web', 'node_modules/react-dom'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runNodeScript(scriptPath: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve(scriptPath), ...args], { stdio: 'inherit' });
}

function bundleJavaScript(platform: string, outputPath: string): void {
  runNodeScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Metro's cache does not notice a change to babel.config.js.
    '--reset-cache',
    // hermesc optimizes the code itself, and its source map is more exact without minification.
    '--minify=false',
    `--bundle-output=${outputPath}`,
    `--sourcemap-output=${outputPath}.map`,
  ]);
}

function checkSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(path.resolve(directory) + path.sep)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The release bundle holds development code:\n${forbiddenSources.join('\n')}`);
  }
}

function compileBytecode(scriptPath: string, outputPath: string): void {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', outputPath, scriptPath], { stdio: 'inherit' });

  const mapPath = `${outputPath}.map`;
  runNodeScript('react-native/scripts/compose-source-maps.js', [
    `${scriptPath}.map`,
    mapPath,
    '-o',
    mapPath,
  ]);
}

function reportSize(bundlePath: string): void {
  const { size } = statSync(bundlePath);
  const note = size > MAX_BUNDLE_BYTES ? `, above the ${MAX_BUNDLE_BYTES / 1e6} MB target` : '';
  console.log(`${bundlePath}: ${(size / 1e6).toFixed(2)} MB${note}`);
}

mkdirSync('build/metro', { recursive: true });
for (const platform of PLATFORMS) {
  const scriptPath = `build/metro/${platform}.js`;
  const bundlePath = `build/${platform}.jsbundle`;
  bundleJavaScript(platform, scriptPath);
  checkSources(`${scriptPath}.map`);
  compileBytecode(scriptPath, bundlePath);
  reportSize(bundlePath);
}
