import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankOrDialable } from '@/features/professionals';
import { CardList, Section, TextRow } from '@/shared/ui';

import type { EntryEditor } from '../../hooks/useEntryEditor';

export function ContactSection({ entry, isReadOnly, updateEntry }: EntryEditor): ReactNode {
  const { t } = useTranslation('records');
  return (
    <Section title={t('detail.contact')}>
      <CardList>
        <TextRow
          label={t('field.trade')}
          value={entry.trade}
          isReadOnly={isReadOnly}
          onSave={trade => updateEntry({ trade })}
        />
        <TextRow
          label={t('field.phone')}
          value={entry.phone}
          isReadOnly={isReadOnly}
          inputProps={{ inputMode: 'tel' }}
          validate={phone =>
            isBlankOrDialable(phone.trim()) ? undefined : t('field.phoneInvalid')
          }
          onSave={phone => updateEntry({ phone })}
        />
      </CardList>
    </Section>
  );
}
