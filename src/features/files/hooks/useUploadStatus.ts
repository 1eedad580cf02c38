import { useStore } from 'zustand';

import { useRowSyncState } from '@/shared/sync';

import { uploadStore } from '../application/uploadStore';
import type { ContentRow } from '../domain/fileContent';

export type UploadStatus =
  | { state: 'uploaded' | 'deviceOnly' | 'waiting' | 'rowRefused' }
  | { state: 'uploading'; progress: number }
  | { state: 'refused'; code: string };

export function useUploadStatus(row: ContentRow): UploadStatus {
  const progress = useStore(uploadStore, state => state.progressById[row.id]);
  const refusal = useStore(uploadStore, state => state.refusalsById[row.id]);
  const syncState = useRowSyncState(row.id);

  if (syncState === 'failed') return { state: 'rowRefused' };
  if (row.storageKey !== null || row.kind === 'url') return { state: 'uploaded' };
  if (syncState === 'deviceOnly') return { state: 'deviceOnly' };
  if (progress !== undefined) return { state: 'uploading', progress };
  return refusal ? { state: 'refused', code: refusal.code } : { state: 'waiting' };
}
