import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { updateRow } from '@/shared/domain/changes';
import type { FileDoc } from '@/shared/domain/entities';
import { useCommit } from '@/shared/sync';
import { Chip, ChipGroup, FormSheet, TextField, useFormField } from '@/shared/ui';

import { FILE_KINDS } from '../domain/fileList';
import { FILE_KIND_APPEARANCES } from './fileAppearance';

interface FileDetailsSheetProps {
  file: FileDoc;
  onClose: () => void;
}

export function FileDetailsSheet({ file, onClose }: FileDetailsSheetProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const commit = useCommit();
  const schema = z.object({
    name: z.string().trim().min(1, t('common:nameRequired')),
    kind: z.enum(FILE_KINDS),
  });
  const [initialValues] = useState({ name: file.name, kind: file.kind });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initialValues });
  const nameField = useFormField(form.control, 'name');
  const kindField = useFormField(form.control, 'kind');

  // Only changed fields are written, so that a concurrent edit of the other one survives.
  const saveDetails = ({ name, kind }: typeof initialValues): Promise<boolean> =>
    commit([
      updateRow('fileDoc', file.id, {
        name: name === initialValues.name ? undefined : name,
        kind: kind === initialValues.kind ? undefined : kind,
      }),
    ]);

  return (
    <FormSheet title={t('details.title')} form={form} onSave={saveDetails} onClose={onClose}>
      <TextField label={t('common:name')} selectTextOnFocus {...nameField} />
      <View role="radiogroup" aria-label={t('details.kind')}>
        <ChipGroup>
          {FILE_KINDS.map(kind => (
            <Chip
              key={kind}
              kind="filter"
              label={t(`kind.${kind}`)}
              icon={FILE_KIND_APPEARANCES[kind].icon}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </ChipGroup>
      </View>
    </FormSheet>
  );
}
