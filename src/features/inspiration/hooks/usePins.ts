import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspirationPin } from '@/shared/domain/entities';
import { useActiveHome, useHomeReader, useRowSyncState } from '@/shared/sync';

import { listPins, type PinScope } from '../domain/pins';
import { getSiteName } from '../domain/productUrl';

export function usePins({ boardId, roomId, itemId }: PinScope): InspirationPin[] {
  const reader = useHomeReader();
  return useMemo(
    () => listPins(reader, { boardId, roomId, itemId }),
    [boardId, itemId, reader, roomId],
  );
}

export function useCanEditBoards(): boolean {
  return useActiveHome()?.capabilities.canEdit ?? false;
}

/** A photo that was backed up is read-only once the plan lapses. */
export function useCanEditPin(pin: InspirationPin): boolean {
  const capabilities = useActiveHome()?.capabilities;
  const isDeviceOnly = useRowSyncState(pin.id) === 'deviceOnly';
  if (!capabilities?.canEdit) return false;
  return pin.kind === 'url' || isDeviceOnly || capabilities.canBackUpPhotos;
}

export function usePinLabel(pin: InspirationPin): string {
  const { t } = useTranslation('inspiration');
  return pin.title ?? (pin.url ? getSiteName(pin.url) : t('pin.untitled'));
}
