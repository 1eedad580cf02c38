import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, NumberField, SelectField, TextField, useFormField } from '@/shared/ui';

import { useNewPhaseForm } from '../../hooks/useNewPhaseForm';
import { usePositionChoices } from '../../hooks/usePositionChoices';
import type { ScheduleEditor } from '../../hooks/useScheduleEditor';
import { EffectNote } from './EffectNote';

interface AddPhaseSheetProps {
  editor: ScheduleEditor;
  onClose: () => void;
}

export function AddPhaseSheet({ editor, onClose }: AddPhaseSheetProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { form, effectText, savePhase } = useNewPhaseForm(editor);
  const positions = usePositionChoices(editor.schedule.phases);
  const nameField = useFormField(form.control, 'name');
  const durationField = useFormField(form.control, 'durationDays');
  const indexField = useFormField(form.control, 'index');

  return (
    <FormSheet
      isNew
      title={t('add.title')}
      saveLabel={t('common:add')}
      form={form}
      onSave={savePhase}
      onClose={onClose}
    >
      <TextField
        label={t('common:name')}
        placeholder={t('add.placeholder')}
        autoFocus
        {...nameField}
      />
      <NumberField
        label={t('duration.label')}
        suffix={t('duration.unit')}
        decimalCount={0}
        {...durationField}
      />
      <SelectField label={t('position.label')} options={positions} {...indexField} />
      <EffectNote text={effectText} />
    </FormSheet>
  );
}
