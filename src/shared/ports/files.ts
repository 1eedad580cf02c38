/** Photos are downscaled so that neither side exceeds this many pixels. */
export const MAX_PHOTO_DIMENSION = 2048;

/** A temporary copy of the user's choice. Keep it with `localFiles.importFile`. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  /** Permission was refused, or the device has no camera. Offer `pickDocument` instead. */
  | { status: 'denied' };

export type DocumentFilter = 'any' | 'image' | 'csv';

/** Each method asks for its permission when called, and rejects if the file cannot be read. */
export interface Pickers {
  takePhoto(): Promise<PickResult>;
  pickPhoto(): Promise<PickResult>;
  pickDocument(filter: DocumentFilter): Promise<PickResult>;
}

export interface LocalFile {
  /** Relative path in the app's own storage, such as "files/<id>.jpg". */
  path: string;
  /** The file name that the user or the server sees. */
  name: string;
  mime: string;
}

/**
 * The app's own file storage. Store the relative `path`, never a URI: iOS moves
 * the app's directory on update. Parent directories are created as needed.
 */
export interface LocalFiles {
  importFile(source: PickedFile, path: string): Promise<void>;
  readPickedBytes(source: PickedFile): Promise<Uint8Array>;
  exists(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Replaces the file. A string is written as UTF-8. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  append(path: string, content: Uint8Array | string): Promise<void>;
  /** Rejects on a network error or a status outside 200-299, leaving `path` unchanged. */
  download(url: string, path: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** A URI for `<Image>`, valid until the app restarts. */
  getDisplayUri(path: string): Promise<string>;
  /**
   * Shows `file` in the system viewer. Resolves to false when no app can open it.
   * iOS cannot show the viewer while a sheet is open.
   */
  openDocument(file: LocalFile): Promise<boolean>;
  /** Adds `file` to a multipart body, which axios can then post with `onUploadProgress`. */
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

export interface FileSharing {
  /** Opens the share sheet. Resolves to false when the user dismisses it. */
  shareFile(file: LocalFile): Promise<boolean>;
}
