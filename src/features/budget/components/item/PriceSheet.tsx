import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/shared/domain/entities';
import { FormSheet, MoneyField, SegmentedControl, Text, useFormField } from '@/shared/ui';

import { usePriceForm } from '../../hooks/usePriceForm';

const PAYMENT_CHOICES = ['full', 'deposit', 'later'] as const;

export function PriceSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactNode {
  const { t } = useTranslation('budget');
  const { form, hasPaymentChoice, consequence, savePrice } = usePriceForm(item);
  const paymentField = useFormField(form.control, 'payment');
  const depositField = useFormField(form.control, 'deposit');

  return (
    <FormSheet
      title={t('price.label')}
      message={t('price.message')}
      form={form}
      onSave={savePrice}
      onClose={onClose}
    >
      <MoneyField autoFocus label={t('price.label')} {...useFormField(form.control, 'price')} />
      {hasPaymentChoice && (
        <SegmentedControl
          label={t('price.paymentLabel')}
          options={PAYMENT_CHOICES.map(value => ({ value, label: t(`price.payment.${value}`) }))}
          value={paymentField.value}
          onChange={paymentField.onChange}
        />
      )}
      {paymentField.value === 'deposit' && (
        <MoneyField label={t('price.payment.deposit')} {...depositField} />
      )}
      {consequence !== null && (
        <Text variant="secondary" aria-live="polite" className="px-1">
          {consequence}
        </Text>
      )}
    </FormSheet>
  );
}
