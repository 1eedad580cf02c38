import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AxiosInstance } from 'axios';

import { PROJECT_ROOT } from '../../environment';

export const MEDIA_DIRECTORY = path.join(PROJECT_ROOT, 'dev/demo/media/rendered');

export function readMedia(fileName: string): Buffer {
  return readFileSync(path.join(MEDIA_DIRECTORY, fileName));
}

/** Uploads the content of a row that the server already has. */
export async function uploadContent(
  { api, homeId }: { api: AxiosInstance; homeId: string },
  entity: 'fileDoc' | 'inspirationPin',
  rowId: string,
  content: Buffer,
): Promise<void> {
  const form = new FormData();
  form.append('file', new File([new Uint8Array(content)], 'upload'));
  await api.post('/files', form, { params: { homeId, entity, rowId } });
}
