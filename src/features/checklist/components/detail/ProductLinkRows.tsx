import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextRow } from '@/shared/ui';

import { getProductHost, MAX_URL_LENGTH, normalizeProductUrl } from '../../domain/productUrl';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { ExternalLinkRow } from './ExternalLinkRow';

export function ProductLinkRows({
  editor: { item, isReadOnly, updateItem },
}: {
  editor: ItemEditor;
}): ReactNode {
  const { t } = useTranslation('checklist');
  return (
    <>
      <TextRow
        label={t('details.productLink')}
        value={item.productUrl}
        valueText={item.productUrl && getProductHost(item.productUrl)}
        isReadOnly={isReadOnly}
        inputProps={{
          inputMode: 'url',
          autoCapitalize: 'none',
          autoCorrect: false,
          maxLength: MAX_URL_LENGTH,
        }}
        validate={text =>
          text.trim() && !normalizeProductUrl(text) ? t('errors.productLink') : undefined
        }
        onSave={text => updateItem({ productUrl: text && normalizeProductUrl(text) })}
      />
      {item.productUrl && (
        <ExternalLinkRow label={t('details.openProductLink')} url={item.productUrl} />
      )}
    </>
  );
}
