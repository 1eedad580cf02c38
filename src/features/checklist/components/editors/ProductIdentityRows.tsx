import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { TextRow } from '@/shared/ui';

type ProductIdentity = Pick<Item, 'brand' | 'modelNumber' | 'serialNumber'>;

interface ProductIdentityRowsProps {
  value: ProductIdentity & Pick<Item, 'isAppliance'>;
  isReadOnly?: boolean;
  onSave: (fields: Partial<ProductIdentity>) => Promise<boolean>;
}

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const;

/** Brand and model rows, and a serial number row for an appliance. */
export function ProductIdentityRows({
  value,
  isReadOnly,
  onSave,
}: ProductIdentityRowsProps): ReactNode {
  const { t } = useTranslation('checklist');
  return (
    <>
      <TextRow
        label={t('product.brand')}
        value={value.brand}
        isReadOnly={isReadOnly}
        inputProps={{ autoCapitalize: 'words' }}
        onSave={brand => onSave({ brand })}
      />
      <TextRow
        label={t('product.modelNumber')}
        value={value.modelNumber}
        isReadOnly={isReadOnly}
        inputProps={CODE_INPUT_PROPS}
        onSave={modelNumber => onSave({ modelNumber })}
      />
      {value.isAppliance && (
        <TextRow
          label={t('product.serialNumber')}
          value={value.serialNumber}
          isReadOnly={isReadOnly}
          inputProps={CODE_INPUT_PROPS}
          onSave={serialNumber => onSave({ serialNumber })}
        />
      )}
    </>
  );
}
