import { Buffer } from 'buffer';

import type { Pickers, PickResult } from '@/shared/ports';

import type { FakeLocalFiles } from './localFiles.fake';

export interface FakePickers extends Pickers {
  /** Makes every picker return this file. Until then each returns `cancelled`. */
  setPickedFile(file: { name: string; mime: string; content: Uint8Array | string }): void;
  /** Governs the camera and the photo library; the document picker needs no permission. */
  setPermissionGranted(isGranted: boolean): void;
}

export function createFakePickers(localFiles: FakeLocalFiles): FakePickers {
  let result: PickResult = { status: 'cancelled' };
  let isPermissionGranted = true;

  async function pickImage(): Promise<PickResult> {
    return isPermissionGranted ? result : { status: 'denied' };
  }

  return {
    takePhoto: pickImage,
    pickPhoto: pickImage,
    pickDocument: async () => result,
    setPickedFile({ name, mime, content }) {
      const uri = `file:///picked/${name}`;
      const bytes = Buffer.from(content);
      localFiles.sources.set(uri, bytes);
      result = { status: 'picked', file: { uri, name, mime, sizeBytes: bytes.length } };
    },
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
}
