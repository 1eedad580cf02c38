import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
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
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: file.name, kind: file.kind },
  });
  const nameField = useFormField(form.control, 'name');
  const kindField = useFormField(form.control, 'kind');

  return (
    <FormSheet
      title={t('details.title')}
      form={form}
      onSave={fields => commit([updateRow('fileDoc', file.id, fields)])}
      onClose={onClose}
    >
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
