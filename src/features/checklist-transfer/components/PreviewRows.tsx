import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuantityFormatter, type ChecklistCsvError } from '@/features/checklist';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { type Choice, ChoiceRow, ListRow, OptionRow } from '@/shared/ui';

import type { ImportResolutions } from '../application/buildImportChanges';
import type { NameReference, PreviewRow } from '../domain/importPreview';
import type { ImportDraft } from '../hooks/useImportDraft';

const MAX_QUOTED_LENGTH = 40;

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

export function SkippedRow({ error }: { error: ChecklistCsvError }): ReactNode {
  const { t } = useTranslation('checklistTransfer');
  const format = useFormatters();
  const { rowNumber, name, reason, column = 'name', value = '', limit = 0 } = error;
  return (
    <ListRow
      icon={TriangleAlert}
      tone="warning"
      title={
        name ? t('namedRow', { rowNumber, name: truncateText(name) }) : t('row', { rowNumber })
      }
      subtitle={t(`error.${reason}`, {
        column: t(`column.${column}`),
        value: truncateText(value),
        limit: format.number(limit),
      })}
    />
  );
}

interface UnknownNameRowProps {
  kind: keyof ImportResolutions;
  reference: NameReference;
  draft: ImportDraft;
}

export function UnknownNameRow({ kind, reference, draft }: UnknownNameRowProps): ReactNode {
  const { t } = useTranslation('checklistTransfer');
  const existingOptions = draft.target[kind].map(({ id, name }) => ({ value: id, label: name }));
  const options: Choice<string | null | undefined>[] =
    kind === 'phases'
      ? [{ value: undefined, label: t('resolve.noPhase') }, ...existingOptions]
      : [
          { value: undefined, label: t('resolve.newRoom') },
          ...existingOptions,
          { value: null, label: t('resolve.noRoom') },
        ];
  return (
    <OptionRow
      label={t(`resolve.${kind}`, { name: reference.name })}
      options={options}
      value={draft.resolutions[kind].get(reference.key)}
      onChange={id => draft.resolveName(kind, reference.key, id)}
    />
  );
}

export function SelectableRow({ row, draft }: { row: PreviewRow; draft: ImportDraft }): ReactNode {
  const { t } = useTranslation('checklist');
  const format = useFormatters();
  const formatQuantity = useQuantityFormatter();
  const { name, estCost, status, phase, room } = row.values;
  const details = [
    formatQuantity(row.values),
    estCost > 0 && format.money(estCost),
    status !== 'to_order' && t(`status.${status}`),
    phase,
    room,
  ];
  const isSelected = draft.isSelected(row);
  return (
    <ChoiceRow
      role="checkbox"
      label={name}
      description={details.filter(Boolean).join(' · ')}
      isSelected={isSelected}
      onPress={() => draft.setSelected([row], !isSelected)}
    />
  );
}
