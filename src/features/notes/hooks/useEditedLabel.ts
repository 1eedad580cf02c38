import { useTranslation } from 'react-i18next';

import type { Note } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useServices } from '@/shared/ports';

/** Returns a function that gives a label such as "Edited 2 h ago". */
export function useEditedLabel(): (note: Note) => string {
  const { t } = useTranslation('notes');
  const format = useFormatters();
  const { clock } = useServices();
  return note => t('edited', { time: format.elapsedTime(Date.parse(note.updatedAt), clock.now()) });
}
