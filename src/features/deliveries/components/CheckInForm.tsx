import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, DEFAULT_UNIT, useQuantityFormatter } from '@/features/checklist';
import { FileAttachments } from '@/features/files';
import type { Item } from '@/shared/domain/entities';
import { useIsProjectEditable } from '@/shared/sync';
import {
  Banner,
  Button,
  CardList,
  DateField,
  Footer,
  ListRow,
  NumberField,
  ScrollBody,
  SwitchRow,
  Text,
  useFormField,
} from '@/shared/ui';

import { QUANTITY_DECIMALS } from '../domain/checkIn';
import { useCheckInForm } from '../hooks/useCheckInForm';
import { DeliveryStats } from './DeliveryStats';

export function CheckInForm({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('deliveries');
  const formatQuantity = useQuantityFormatter();
  const isEditable = useIsProjectEditable(item.projectId);
  const { control, counts, replacementOffer, isSubmitting, submit } = useCheckInForm(item);
  const receivedField = useFormField(control, 'receivedQuantity');
  const damagedField = useFormField(control, 'damagedQuantity');
  const deadlineField = useFormField(control, 'returnDeadline');
  const replaceField = useFormField(control, 'shouldReplace');
  const quantityProps = {
    suffix: item.unit === DEFAULT_UNIT ? undefined : item.unit,
    decimalCount: QUANTITY_DECIMALS,
  };

  return (
    <>
      <ScrollBody>
        <CardList>
          <ListRow
            icon={CATEGORY_ICONS[item.category]}
            tone="info"
            title={item.name}
            subtitle={t('checkIn.ordered', { quantity: formatQuantity(item) })}
          />
          <DeliveryStats orderedQuantity={item.quantity} counts={counts} />
        </CardList>
        <Text variant="secondary">{t('checkIn.intro')}</Text>
        <NumberField
          label={t('checkIn.received')}
          hint={t('checkIn.receivedHint')}
          {...quantityProps}
          {...receivedField}
        />
        <NumberField label={t('checkIn.damaged')} {...quantityProps} {...damagedField} />
        <DateField
          label={t('checkIn.returnDeadline')}
          {...deadlineField}
          onClear={() => deadlineField.onChange(null)}
        />
        {replacementOffer && (
          <Banner
            tone="warning"
            icon={PackageX}
            title={replacementOffer.title}
            message={replacementOffer.message}
          >
            <CardList>
              <SwitchRow
                label={t('replacement.add')}
                value={replaceField.value}
                onChange={replaceField.onChange}
              />
            </CardList>
          </Banner>
        )}
        <FileAttachments projectId={item.projectId} itemId={item.id} kind="damage" />
      </ScrollBody>
      <Footer>
        {!isEditable && (
          <Text variant="secondary" className="text-center">
            {t('checkIn.readOnly')}
          </Text>
        )}
        <Button
          icon={PackageCheck}
          label={t('checkIn.submit')}
          isDisabled={!isEditable}
          isBusy={isSubmitting}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
