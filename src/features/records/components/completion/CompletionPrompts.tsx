import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { CardList, Section } from '@/shared/ui';

import { PaintPromptRow, WarrantyPromptRow } from './PromptRows';

const PROMPT_ROWS = { paintColor: PaintPromptRow, warrantyUntil: WarrantyPromptRow };

interface CompletionPromptsProps {
  field: keyof typeof PROMPT_ROWS;
  items: readonly Item[];
}

/** Asks for one field of `items`. An answered row stays, so that it can be corrected. */
export function CompletionPrompts({ field, items }: CompletionPromptsProps): ReactNode {
  const { t } = useTranslation('records');
  if (items.length === 0) return null;

  const PromptRow = PROMPT_ROWS[field];
  const missingCount = items.filter(item => item[field] === null).length;
  return (
    <Section
      title={t(`complete.prompt.${field}`)}
      caption={t('complete.missingCount', { count: missingCount })}
    >
      <CardList>
        {items.map(item => (
          <PromptRow key={item.id} item={item} />
        ))}
      </CardList>
    </Section>
  );
}
