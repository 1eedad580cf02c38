import { useRef, useState } from 'react';

import type { InspirationPin } from '@/shared/domain/entities';
import type { WebPageMetadata } from '@/shared/ports';
import { useCommit } from '@/shared/sync';

import { buildMetadataChanges } from '../application/buildPinChanges';
import { useCanEditPin } from './usePins';

interface ProductPageModel {
  hasError: boolean;
  setHasError: (hasError: boolean) => void;
  saveMetadata: (metadata: WebPageMetadata) => void;
}

export function useProductPage(pin: InspirationPin): ProductPageModel {
  const commit = useCommit();
  const canEdit = useCanEditPin(pin);
  const [hasError, setHasError] = useState(false);
  const hasLoaded = useRef(false);

  const saveMetadata = (metadata: WebPageMetadata): void => {
    // A later load is another page that the user browsed to.
    if (hasLoaded.current || !canEdit) return;
    hasLoaded.current = true;
    const changes = buildMetadataChanges(pin, metadata);
    if (changes.length > 0) void commit(changes);
  };

  return { hasError, setHasError, saveMetadata };
}
