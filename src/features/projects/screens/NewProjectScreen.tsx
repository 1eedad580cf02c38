import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PROJECT_TEMPLATES } from '@/features/templates';
import {
  Button,
  DateField,
  Footer,
  Screen,
  ScrollBody,
  SectionHeader,
  StackHeader,
  TextField,
  useFormField,
} from '@/shared/ui';

import { RoomSelectionField } from '../components/RoomSelectionField';
import { StartFeasibilityBanner } from '../components/StartFeasibilityBanner';
import { TemplateOption } from '../components/TemplateOption';
import { useNewProjectForm } from '../hooks/useNewProjectForm';

export function NewProjectScreen(): ReactNode {
  const { t } = useTranslation('projects');
  const form = useNewProjectForm();
  const startDateField = useFormField(form.control, 'startDate');
  return (
    <Screen>
      <StackHeader title={t('new.title')} />
      <ScrollBody>
        <View className="-mt-2">
          <SectionHeader title={t('new.template')} />
          <View
            role="radiogroup"
            aria-label={t('new.template')}
            className="flex-row flex-wrap gap-2.5"
          >
            {PROJECT_TEMPLATES.map(template => (
              <TemplateOption
                key={template.key}
                template={template}
                isSelected={template.key === form.templateKey}
                isLocked={!form.unlockedTemplateKeys.includes(template.key)}
                onPress={() => form.selectTemplate(template.key)}
              />
            ))}
          </View>
        </View>
        <TextField label={t('new.name')} {...useFormField(form.control, 'name')} />
        <RoomSelectionField label={t('rooms.title')} {...useFormField(form.control, 'rooms')} />
        <DateField label={t('new.startDate')} {...startDateField} />
        <StartFeasibilityBanner
          feasibility={form.feasibility}
          onChooseStart={startDateField.onChange}
        />
      </ScrollBody>
      <Footer>
        <Button label={t('new.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />
      </Footer>
    </Screen>
  );
}
