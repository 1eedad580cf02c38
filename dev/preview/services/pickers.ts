import { MAX_PHOTO_DIMENSION } from '@/shared/ports';
import type { DocumentFilter, Pickers, PickResult } from '@/shared/ports';

import { useDeviceSettings } from '../settingsStore';

const ACCEPTED_TYPES: Record<DocumentFilter, string> = {
  any: '',
  image: 'image/*',
  csv: '.csv,.tsv,.txt',
};

function chooseFile(filter: DocumentFilter): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[filter];
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function downscalePhoto(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const scale = MAX_PHOTO_DIMENSION / Math.max(bitmap.width, bitmap.height);
  if (scale >= 1) {
    return file;
  }
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: file.type });
  return new File([blob], file.name, { type: blob.type });
}

function toPickResult(file: File | undefined): PickResult {
  if (file === undefined) {
    return { status: 'cancelled' };
  }
  const mime = file.type || 'application/octet-stream';
  const uri = URL.createObjectURL(file);
  return { status: 'picked', file: { uri, name: file.name, mime, sizeBytes: file.size } };
}

async function pickPhoto(): Promise<PickResult> {
  if (!useDeviceSettings.getState().isCameraAllowed) {
    return { status: 'denied' };
  }
  const file = await chooseFile('image');
  return toPickResult(file && (await downscalePhoto(file)));
}

export const browserPickers: Pickers = {
  takePhoto: pickPhoto,
  pickPhoto,
  pickDocument: async filter => toPickResult(await chooseFile(filter)),
};
