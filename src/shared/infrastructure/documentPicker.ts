import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { DocumentFilter, PickedFile, PickResult } from '@/shared/ports';

import { toAbsolutePath, toSafeFileName } from './filePaths';

const TYPES_BY_FILTER: Record<DocumentFilter, string[]> = {
  any: [types.allFiles],
  image: [types.images],
  // Mail and storage apps often label a CSV file as plain text or as an Excel workbook.
  csv: [types.csv, types.plainText, types.xls].flat(),
};

/** IN_PROGRESS follows a double tap; the first request still delivers the result. */
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** Android returns a short-lived `content://` URI, so the document is copied to a real file. */
async function copyToCache(document: DocumentPickerResponse): Promise<PickedFile> {
  const name = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: toSafeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  // A cloud provider may report no size, so the copy is measured.
  const { size } = await ReactNativeBlobUtil.fs.stat(toAbsolutePath(copy.localUri));
  const mime = document.type ?? 'application/octet-stream';
  return { uri: copy.localUri, name, mime, sizeBytes: size };
}

export async function pickDocument(filter: DocumentFilter): Promise<PickResult> {
  try {
    const [document] = await pick({ type: TYPES_BY_FILTER[filter] });
    return { status: 'picked', file: await copyToCache(document) };
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}
