import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategoryChoices } from '@/features/checklist';
import { isProjectOpen } from '@/features/schedule';
import type { InspirationPin, Project } from '@/shared/domain/entities';
import { isProjectEditable, useActiveHome, useRows } from '@/shared/sync';
import { Button, FormSheet, SelectField, Sheet, TextField, useFormField } from '@/shared/ui';

import { usePinItemForm } from '../hooks/usePinItemForm';

interface PinItemSheetProps {
  pin: InspirationPin;
  onClose: () => void;
}

function PinItemForm({
  pin,
  projects,
  defaultProject,
  onClose,
}: PinItemSheetProps & { projects: Project[]; defaultProject: Project }): ReactNode {
  const { t } = useTranslation(['inspiration', 'common']);
  const { form, phaseOptions, selectProject, saveItem } = usePinItemForm(pin, defaultProject);
  const categoryOptions = useCategoryChoices();
  const { control } = form;

  return (
    <FormSheet
      title={t('item.add')}
      saveLabel={t('item.save')}
      form={form}
      isNew
      onSave={saveItem}
      onClose={onClose}
    >
      <TextField label={t('common:name')} {...useFormField(control, 'name')} />
      <SelectField
        label={t('item.project')}
        options={projects.map(project => ({ value: project.id, label: project.name }))}
        {...useFormField(control, 'projectId')}
        onChange={selectProject}
      />
      <SelectField
        label={t('item.category')}
        options={categoryOptions}
        {...useFormField(control, 'category')}
      />
      <SelectField
        label={t('item.phase')}
        hint={t('item.phaseHint')}
        options={phaseOptions}
        {...useFormField(control, 'phaseId')}
      />
    </FormSheet>
  );
}

/** Turns a pin into an item of an open project, by default one in a room that it is tagged with. */
export function PinItemSheet({ pin, onClose }: PinItemSheetProps): ReactNode {
  const { t } = useTranslation(['inspiration', 'common']);
  const home = useActiveHome();
  const projects = useRows('project')
    .filter(project => isProjectOpen(project) && isProjectEditable(home, project.id))
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  const defaultProject =
    projects.find(project => project.roomIds.some(id => pin.roomIds.includes(id))) ?? projects[0];

  return defaultProject ? (
    <PinItemForm pin={pin} projects={projects} defaultProject={defaultProject} onClose={onClose} />
  ) : (
    <Sheet title={t('item.add')} message={t('item.noProject')} onClose={onClose}>
      <Button variant="secondary" label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
