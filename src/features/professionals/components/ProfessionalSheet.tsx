import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRows } from '@/shared/sync';
import { Button, Chip, ChipGroup, FormSheet, Section, TextField, useFormField } from '@/shared/ui';

import { useProfessionalForm, type ProfessionalFormOptions } from '../hooks/useProfessionalForm';

export function ProfessionalSheet({
  onClose,
  ...options
}: ProfessionalFormOptions & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['professionals', 'common']);
  const { professional } = options;
  const projects = useRows('project');
  const { form, saveProfessional, deleteProfessional } = useProfessionalForm(options);
  const { control } = form;
  const { value: projectIds, onChange: setProjectIds } = useFormField(control, 'projectIds');

  const toggleProject = (id: string): void =>
    setProjectIds(
      projectIds.includes(id) ? projectIds.filter(other => other !== id) : [...projectIds, id],
    );

  return (
    <FormSheet
      title={t(professional ? 'edit' : 'add')}
      form={form}
      isNew={!professional}
      onSave={saveProfessional}
      onClose={onClose}
    >
      <TextField
        label={t('name')}
        autoCapitalize="words"
        autoFocus={!professional}
        {...useFormField(control, 'name')}
      />
      <TextField
        label={t('trade')}
        placeholder={t('tradePlaceholder')}
        {...useFormField(control, 'trade')}
      />
      <TextField label={t('phone')} inputMode="tel" {...useFormField(control, 'phone')} />
      {projects.length > 0 && (
        <Section title={t('projects')}>
          <ChipGroup>
            {projects.map(({ id, name }) => (
              <Chip
                key={id}
                kind="toggle"
                label={name}
                isSelected={projectIds.includes(id)}
                onPress={() => toggleProject(id)}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      {professional && (
        <Button
          variant="destructive"
          label={t('common:delete')}
          onPress={async () => (await deleteProfessional(professional)) && onClose()}
        />
      )}
    </FormSheet>
  );
}
