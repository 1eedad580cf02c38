import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Footer,
  FormError,
  Screen,
  ScrollBody,
  Section,
  SegmentedControl,
  SelectField,
  StackHeader,
  TextField,
  useFormField,
} from '@/shared/ui';

import { HouseIllustration } from '../components/HouseIllustration';
import { useCreateHomeForm } from '../hooks/useCreateHomeForm';
import { useCurrencyChoices, useUnitChoices } from '../hooks/useHomeChoices';

export function CreateHomeScreen(): ReactNode {
  const { t } = useTranslation('homes');
  const form = useCreateHomeForm();
  const nameField = useFormField(form.control, 'name');
  const unitsField = useFormField(form.control, 'units');
  const currencyField = useFormField(form.control, 'currency');
  const unitChoices = useUnitChoices();
  const currencyChoices = useCurrencyChoices(currencyField.value);
  return (
    <Screen>
      <StackHeader isModal />
      <ScrollBody>
        <View className="pb-3">
          <EmptyState
            illustration={<HouseIllustration />}
            title={t('create.title')}
            message={t('create.message')}
          />
        </View>
        <TextField
          label={t('fields.name')}
          selectTextOnFocus
          autoCapitalize="words"
          {...nameField}
        />
        <SelectField label={t('fields.currency')} options={currencyChoices} {...currencyField} />
        <Section title={t('fields.units')}>
          <SegmentedControl label={t('fields.units')} options={unitChoices} {...unitsField} />
        </Section>
      </ScrollBody>
      <Footer>
        <FormError message={form.error} />
        <Button label={t('create.submit')} isBusy={form.isCreating} onPress={form.createHome} />
      </Footer>
    </Screen>
  );
}
