import { FilePreviewScreen } from './screens/FilePreviewScreen';

export { ContentImage } from './components/ContentImage';
export { ContentThumbnail } from './components/ContentThumbnail';
export { FileAttachments } from './components/FileAttachments';
export { FileRow } from './components/FileRow';
export { FilesTab } from './components/FilesTab';
export { FillImage } from './components/FillImage';
export { PinchZoom } from './components/PinchZoom';
export { ReceiptRow } from './components/ReceiptRow';
export { UploadBadge } from './components/UploadBadge';
export { UploadNotice } from './components/UploadNotice';
export { isImageMime, type ContentRow } from './domain/fileContent';
export { sortNewestFirst } from './domain/fileList';
export { useContentActions } from './hooks/useContentActions';
export { useLocalFileResolver } from './hooks/useContentStore';
export { useSourceActions, type ImportedContent } from './hooks/useSourceActions';
export { useUploadQueue } from './hooks/useUploadQueue';
export { useUploadStatus } from './hooks/useUploadStatus';
export { default as filesStrings } from './locales/en.json';

export const filesRoutes = {
  FilePreview: { screen: FilePreviewScreen, linking: 'files/:fileId' },
};
