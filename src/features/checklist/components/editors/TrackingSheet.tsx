import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, SelectField, TextField, useFormField } from '@/shared/ui';

import { listCarrierNames } from '../../domain/carriers';
import type { ItemEditor } from '../../hooks/useItemEditor';

interface TrackingSheetProps {
  editor: ItemEditor;
  onClose: () => void;
}

export function TrackingSheet({
  editor: { item, updateItem },
  onClose,
}: TrackingSheetProps): ReactNode {
  const { t } = useTranslation('checklist');
  const form = useForm({
    defaultValues: { trackingNumber: item.trackingNumber ?? '', carrier: item.carrier },
  });
  const carrierChoices = [
    ...listCarrierNames(item.carrier).map(name => ({ value: name, label: name })),
    { value: null, label: t('order.otherCarrier') },
  ];
  return (
    <FormSheet
      title={t('order.tracking')}
      form={form}
      onSave={({ trackingNumber, carrier }) =>
        updateItem({ trackingNumber: trackingNumber.trim() || null, carrier })
      }
      onClose={onClose}
    >
      <TextField
        label={t('order.trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...useFormField(form.control, 'trackingNumber')}
      />
      <SelectField<string | null>
        label={t('order.carrier')}
        options={carrierChoices}
        {...useFormField(form.control, 'carrier')}
      />
    </FormSheet>
  );
}
