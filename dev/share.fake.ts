import type { FileSharing, LocalFile } from '@/shared/ports';

export interface FakeShare extends FileSharing {
  sharedFiles: LocalFile[];
}

export function createFakeShare(): FakeShare {
  const sharedFiles: LocalFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
      return true;
    },
  };
}
