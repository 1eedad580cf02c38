import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useNotificationPermission } from '@/features/notifications';
import { updateChangedFields } from '@/shared/domain/changes';
import type { Project } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit } from '@/shared/sync';
import { FormSheet, MoneyField, NumberField, useFormField } from '@/shared/ui';

import {
  computeContingency,
  MAX_CONTINGENCY_PCT,
  type BudgetLimits,
} from '../../domain/thresholds';

type LimitValues = Record<keyof BudgetLimits, number | null>;

function toLimits({ budgetTotal, contingencyPct }: LimitValues): BudgetLimits {
  return { budgetTotal: budgetTotal ?? 0, contingencyPct: contingencyPct ?? 0 };
}

interface BudgetLimitsSheetProps {
  project: Project;
  onClose: () => void;
}

export function BudgetLimitsSheet({ project, onClose }: BudgetLimitsSheetProps): ReactNode {
  const { t } = useTranslation('budget');
  const { money, currency } = useFormatters();
  const commit = useCommit();
  const { requestPermission } = useNotificationPermission();
  const rangeError = t('limits.contingencyRange', { maximum: MAX_CONTINGENCY_PCT });
  const form = useForm<LimitValues>({
    resolver: zodResolver(
      z.object({
        budgetTotal: z.number().nullable(),
        contingencyPct: z.number().max(MAX_CONTINGENCY_PCT, rangeError).nullable(),
      }),
    ),
    defaultValues: {
      budgetTotal: project.budgetTotal || null,
      contingencyPct: project.contingencyPct,
    },
  });
  const limits = toLimits(form.watch());
  const contingency = computeContingency(limits, currency);

  const saveLimits = async (values: LimitValues): Promise<boolean> => {
    const wasSaved = await commit([updateChangedFields('project', project, toLimits(values))]);
    if (wasSaved && values.budgetTotal) void requestPermission();
    return wasSaved;
  };

  return (
    <FormSheet title={t('limits.title')} form={form} onSave={saveLimits} onClose={onClose}>
      <MoneyField
        autoFocus
        label={t('limits.total')}
        hint={t('limits.totalHint')}
        {...useFormField(form.control, 'budgetTotal')}
      />
      <NumberField
        label={t('contingency')}
        suffix="%"
        decimalCount={0}
        hint={t('limits.contingencyHint', {
          amount: money(contingency),
          limit: money(limits.budgetTotal + contingency),
        })}
        {...useFormField(form.control, 'contingencyPct')}
      />
    </FormSheet>
  );
}
