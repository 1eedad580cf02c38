import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { buildProjectAssignment, ProfessionalField } from '@/features/professionals';
import { createRow, updateChangedFields } from '@/shared/domain/changes';
import type { LaborEntry } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { useCommit, useHomeReader } from '@/shared/sync';
import { FormSheet, MoneyField, TextField, useFormField } from '@/shared/ui';

interface LaborEntrySheetProps {
  projectId: string;
  entry?: LaborEntry;
  onClose: () => void;
}

export function LaborEntrySheet({ projectId, entry, onClose }: LaborEntrySheetProps): ReactNode {
  const { t } = useTranslation(['budget', 'common']);
  const reader = useHomeReader();
  const commit = useCommit();
  const schema = z.object({
    name: z.string().trim().min(1, t('common:nameRequired')),
    estimate: z.number().nullable(),
    professionalId: z.string().nullable(),
  });
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: entry?.name ?? '',
      estimate: entry?.estimate || null,
      professionalId: entry?.professionalId ?? null,
    },
  });

  const saveEntry = (values: z.infer<typeof schema>): Promise<boolean> => {
    const fields = { ...values, projectId, estimate: values.estimate ?? 0 };
    return commit([
      entry
        ? updateChangedFields('laborEntry', entry, fields)
        : createRow('laborEntry', createId(), fields),
      ...buildProjectAssignment(reader, values.professionalId, projectId),
    ]);
  };

  return (
    <FormSheet
      title={t(entry ? 'labor.edit' : 'labor.add')}
      form={form}
      isNew={!entry}
      onSave={saveEntry}
      onClose={onClose}
    >
      <TextField
        label={t('labor.name')}
        placeholder={t('labor.namePlaceholder')}
        autoFocus={!entry}
        {...useFormField(form.control, 'name')}
      />
      <MoneyField label={t('estimate')} {...useFormField(form.control, 'estimate')} />
      <ProfessionalField projectId={projectId} {...useFormField(form.control, 'professionalId')} />
    </FormSheet>
  );
}
