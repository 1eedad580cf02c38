import type { Schemas } from '@/shared/api';
import type { FileDoc, InspirationPin } from '@/shared/domain/entities';

export const MAX_UPLOAD_MEGABYTES = 25;
export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A row with bytes of its own: a file or a photo pin. */
export type ContentRow = FileDoc | InspirationPin;
export type ContentVariant = Schemas['Variant'];

const EXTENSIONS_BY_MIME: Record<string, readonly string[]> = {
  'application/pdf': ['pdf'],
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': ['xlsx'],
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': ['docx'],
  'image/apng': ['png'],
  'image/avif': ['avif'],
  'image/gif': ['gif'],
  'image/heic': ['heic'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/webp': ['webp'],
};
const UNKNOWN_EXTENSION = 'bin';
const UNTITLED_PIN_NAME = 'Photo';

export function isFileDoc(row: ContentRow): row is FileDoc {
  return 'sizeBytes' in row;
}

/** True for the types that the server makes a thumbnail of. */
export function isImageMime(mime: string): boolean {
  return mime.startsWith('image/') && mime in EXTENSIONS_BY_MIME;
}

export function findNameExtension(name: string): string | undefined {
  return /\.([a-z][a-z0-9]{1,3})$/i.exec(name)?.[1]?.toLowerCase();
}

export function getMimeExtension(mime: string): string {
  return EXTENSIONS_BY_MIME[mime]?.[0] ?? UNKNOWN_EXTENSION;
}

/** The name that other apps see. They choose a viewer by its extension, so one is added. */
export function getExternalFileName(row: ContentRow): string {
  const name = (isFileDoc(row) ? row.name : row.title) ?? UNTITLED_PIN_NAME;
  const extensions = EXTENSIONS_BY_MIME[row.mime];
  const hasFittingExtension = !extensions || extensions.includes(findNameExtension(name) ?? '');
  return hasFittingExtension ? name : `${name}.${getMimeExtension(row.mime)}`;
}
