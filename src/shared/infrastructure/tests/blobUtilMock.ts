import fs from 'node:fs/promises';
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'newel-files-'));
const dirs = { DocumentDir: `${rootDirectory}/documents`, CacheDir: `${rootDirectory}/cache` };
mkdirSync(dirs.CacheDir);

export function removeMockDirectories(): void {
  rmSync(rootDirectory, { recursive: true });
}

function requireAbsence(filePath: string): void {
  if (existsSync(filePath)) {
    throw new Error(`${filePath} already exists`);
  }
}

async function writeBase64(filePath: string, data: string, flag: string): Promise<void> {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, Buffer.from(data, 'base64'), { flag });
}

export const downloadResponse = { status: 200, body: '' };

/** react-native-blob-util on a temporary directory, with the stricter rule of iOS and Android. */
export default {
  fs: {
    dirs,
    exists: async (filePath: string) => existsSync(filePath),
    isDir: async (filePath: string) => (await fs.stat(filePath)).isDirectory(),
    stat: fs.stat,
    readFile: fs.readFile,
    writeFile: (filePath: string, data: string) => writeBase64(filePath, data, 'w'),
    appendFile: (filePath: string, data: string) => writeBase64(filePath, data, 'a'),
    unlink: (filePath: string) => fs.rm(filePath, { recursive: true }),
    cp: (source: string, target: string) => fs.copyFile(source, target, fs.constants.COPYFILE_EXCL),
    async mkdir(directory: string) {
      requireAbsence(directory);
      await fs.mkdir(directory, { recursive: true });
    },
    async mv(source: string, target: string) {
      requireAbsence(target);
      await fs.rename(source, target);
    },
  },
  config: (options: { path: string }) => ({
    async fetch() {
      await fs.writeFile(options.path, downloadResponse.body);
      return { info: () => downloadResponse };
    },
  }),
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
};
