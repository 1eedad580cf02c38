import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { createRow, deleteRow, updateChangedFields } from '@/shared/domain/changes';
import type { Professional } from '@/shared/domain/entities';
import { createId } from '@/shared/domain/ids';
import { useCommit } from '@/shared/sync';

import { isBlankOrDialable } from '../domain/phone';

interface ProfessionalValues {
  name: string;
  trade: string;
  phone: string;
  projectIds: string[];
}

export interface ProfessionalFormOptions {
  professional?: Professional;
  /** Selected in advance for a new professional. */
  projectId?: string;
  onCreate?: (professionalId: string) => void;
}

interface ProfessionalForm {
  form: UseFormReturn<ProfessionalValues>;
  saveProfessional: (values: ProfessionalValues) => Promise<boolean>;
  deleteProfessional: (target: Professional) => Promise<boolean>;
}

export function useProfessionalForm({
  professional,
  projectId,
  onCreate,
}: ProfessionalFormOptions): ProfessionalForm {
  const { t } = useTranslation(['professionals', 'common']);
  const commit = useCommit();
  const schema = z.object({
    name: z.string().trim().min(1, t('common:nameRequired')),
    trade: z.string().trim(),
    phone: z.string().trim().refine(isBlankOrDialable, t('phoneInvalid')),
    projectIds: z.array(z.string()),
  });
  const form = useForm<ProfessionalValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: professional?.name ?? '',
      trade: professional?.trade ?? '',
      phone: professional?.phone ?? '',
      projectIds: professional?.projectIds ?? (projectId ? [projectId] : []),
    },
  });

  const saveProfessional = async (values: ProfessionalValues): Promise<boolean> => {
    const fields = { ...values, phone: values.phone || null };
    if (professional) {
      // The form holds a copy of the array, which `updateChangedFields` would count as a change.
      const projectIds = shallow(values.projectIds, professional.projectIds)
        ? undefined
        : values.projectIds;
      return commit([updateChangedFields('professional', professional, { ...fields, projectIds })]);
    }
    const id = createId();
    const wasSaved = await commit([createRow('professional', id, fields)]);
    if (wasSaved) onCreate?.(id);
    return wasSaved;
  };

  return {
    form,
    saveProfessional,
    deleteProfessional: ({ id, name }) =>
      commit([deleteRow('professional', id)], { undoMessage: t('deleted', { name }) }),
  };
}
