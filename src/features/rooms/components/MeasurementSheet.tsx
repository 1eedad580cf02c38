import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { roundTo } from '@/shared/domain/decimal';
import type { Room } from '@/shared/domain/entities';
import { useFormatters } from '@/shared/i18n/useFormatters';
import {
  Banner,
  Chip,
  ChipGroup,
  FormSheet,
  NumberField,
  TextField,
  useFormField,
} from '@/shared/ui';

import { AREA_UNITS } from '../domain/itemQuantity';
import { ENTRY_DECIMAL_COUNT, LENGTH_FIELDS, OPENING_PRESETS } from '../domain/measurementForm';
import type { RoomDimensions } from '../domain/roomAreas';
import { useMeasurementForm } from '../hooks/useMeasurementForm';
import { LengthField } from './LengthField';

interface MeasurementSheetProps {
  /** Without it, the sheet also asks for a name and creates a room. */
  room?: Room;
  focusedField?: keyof RoomDimensions;
  onCreated?: (roomId: string) => void;
  onClose: () => void;
}

export function MeasurementSheet({
  room,
  focusedField,
  onCreated,
  onClose,
}: MeasurementSheetProps): ReactNode {
  const { t } = useTranslation('rooms');
  const { units } = useFormatters();
  const { form, affectedItemCount, saveRoom } = useMeasurementForm(room, onCreated);
  const nameField = useFormField(form.control, 'name');
  const openingsField = useFormField(form.control, 'openings');
  const addOpening = (area: number): void =>
    openingsField.onChange(roundTo((openingsField.value ?? 0) + area, ENTRY_DECIMAL_COUNT));

  return (
    <FormSheet
      title={t(room ? 'form.editTitle' : 'form.createTitle')}
      saveLabel={t('form.save')}
      form={form}
      isNew={!room}
      onSave={saveRoom}
      onClose={onClose}
    >
      {!room && (
        <TextField
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="sentences"
          autoFocus
          {...nameField}
        />
      )}
      {LENGTH_FIELDS.map(name => (
        <LengthField
          key={name}
          control={form.control}
          name={name}
          shouldFocus={name === focusedField}
        />
      ))}
      <NumberField
        label={t('dimension.openingsSqFt')}
        hint={t('form.openingsHint')}
        suffix={AREA_UNITS[units]}
        decimalCount={ENTRY_DECIMAL_COUNT}
        autoFocus={focusedField === 'openingsSqFt'}
        {...openingsField}
      />
      <ChipGroup>
        {OPENING_PRESETS.map(preset => (
          <Chip
            key={preset.key}
            icon={Plus}
            label={t(`form.preset.${preset.key}`)}
            onPress={() => addOpening(preset[units])}
          />
        ))}
      </ChipGroup>
      {affectedItemCount > 0 && (
        <Banner
          tone="info"
          icon={ListChecks}
          title={t('form.effect', { count: affectedItemCount })}
        />
      )}
    </FormSheet>
  );
}
