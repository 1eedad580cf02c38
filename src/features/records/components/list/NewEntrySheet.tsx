import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoomPickerSheet } from '@/features/rooms';
import { useRow } from '@/shared/sync';
import {
  FormSheet,
  MoneyField,
  PickerField,
  TextField,
  useDisclosure,
  useFormField,
} from '@/shared/ui';

import {
  createNewEntrySchema,
  EMPTY_ENTRY_VALUES,
  type EntryFields,
  type NewEntryValues,
} from '../../domain/newEntry';

interface FieldsProps {
  control: Control<NewEntryValues, unknown, EntryFields>;
}

function ApplianceFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('checklist');
  const codeInputProps = { autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <>
      <TextField
        label={t('product.brand')}
        autoCapitalize="words"
        {...useFormField(control, 'brand')}
      />
      <TextField
        label={t('product.modelNumber')}
        {...codeInputProps}
        {...useFormField(control, 'modelNumber')}
      />
      <TextField
        label={t('product.serialNumber')}
        {...codeInputProps}
        {...useFormField(control, 'serialNumber')}
      />
    </>
  );
}

function PurchaseFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('records');
  return (
    <>
      <MoneyField label={t('field.price')} {...useFormField(control, 'price')} />
      <TextField
        label={t('field.vendor')}
        autoCapitalize="words"
        {...useFormField(control, 'vendor')}
      />
    </>
  );
}

function ProfessionalFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('records');
  return (
    <>
      <TextField label={t('field.trade')} {...useFormField(control, 'trade')} />
      <TextField label={t('field.phone')} inputMode="tel" {...useFormField(control, 'phone')} />
    </>
  );
}

function RoomField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('records');
  const { value, onChange } = useFormField(control, 'roomId');
  const room = useRow('room', value);
  const sheet = useDisclosure();
  return (
    <>
      <PickerField label={t('field.room')} value={room?.name ?? t('noRoom')} onPress={sheet.open} />
      {sheet.isOpen && (
        <RoomPickerSheet selectedId={value} onSelect={onChange} onClose={sheet.close} />
      )}
    </>
  );
}

const FIELDS_BY_TYPE = {
  appliance: ApplianceFields,
  purchase: PurchaseFields,
  professional: ProfessionalFields,
};

interface NewEntrySheetProps {
  type: keyof typeof FIELDS_BY_TYPE;
  roomId: string | null;
  onSave: (fields: EntryFields) => Promise<boolean>;
  onClose: () => void;
}

export function NewEntrySheet({ type, roomId, onSave, onClose }: NewEntrySheetProps): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const form = useForm<NewEntryValues, unknown, EntryFields>({
    resolver: zodResolver(createNewEntrySchema(type, t)),
    defaultValues: { ...EMPTY_ENTRY_VALUES, roomId },
  });
  const TypeFields = FIELDS_BY_TYPE[type];
  return (
    <FormSheet isNew title={t(`type.${type}.label`)} form={form} onSave={onSave} onClose={onClose}>
      <TextField
        label={t('common:name')}
        placeholder={t(`type.${type}.namePlaceholder`)}
        autoFocus
        {...useFormField(form.control, 'name')}
      />
      <TypeFields control={form.control} />
      <RoomField control={form.control} />
    </FormSheet>
  );
}
