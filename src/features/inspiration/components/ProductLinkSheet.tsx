import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/ports';
import { Chip, ChipGroup, TextField, ValueSheet } from '@/shared/ui';

import { MAX_URL_LENGTH, parseProductUrl } from '../domain/productUrl';

interface ProductLinkSheetProps {
  onSave: (url: string) => Promise<boolean>;
  onClose: () => void;
}

export function ProductLinkSheet({ onSave, onClose }: ProductLinkSheetProps): ReactNode {
  const { t } = useTranslation('inspiration');
  const { clipboard } = useServices();

  const saveLink = async (text: string): Promise<boolean> => {
    const url = parseProductUrl(text);
    return url !== null && onSave(url);
  };

  return (
    <ValueSheet
      title={t('link.title')}
      label={t('link.label')}
      saveLabel={t('link.save')}
      initialValue=""
      validate={text => (parseProductUrl(text) ? undefined : t('link.invalid'))}
      onSave={saveLink}
      onClose={onClose}
      renderField={field => (
        <>
          <TextField
            {...field}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_URL_LENGTH}
          />
          <ChipGroup>
            <Chip
              icon={ClipboardPaste}
              label={t('link.paste')}
              onPress={async () => field.onChange(await clipboard.getText())}
            />
          </ChipGroup>
        </>
      )}
    />
  );
}
