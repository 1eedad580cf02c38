import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chip,
  ChipGroup,
  type FieldProps,
  FormSheet,
  Section,
  TextField,
  useFormField,
} from '@/shared/ui';

import {
  createPaintSchema,
  NO_PAINT,
  type PaintFields,
  type PaintValues,
  toPaintValues,
} from '../../domain/paintColor';
import { SwatchPicker } from './SwatchPicker';

const SHEEN_KEYS = ['flat', 'matte', 'eggshell', 'satin', 'semiGloss', 'gloss'] as const;
const SURFACE_KEYS = ['walls', 'ceiling', 'trim', 'doors', 'cabinets'] as const;

/** At most one of `options`. Pressing the selected chip clears `value`. */
function OptionalChoice({
  label,
  options,
  value,
  onChange,
}: FieldProps<string> & { options: string[] }): ReactNode {
  const allOptions = value && !options.includes(value) ? [value, ...options] : options;
  return (
    <Section title={label}>
      <ChipGroup>
        {allOptions.map(option => (
          <Chip
            key={option}
            kind="toggle"
            label={option}
            isSelected={option === value}
            onPress={() => onChange(option === value ? '' : option)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

interface PaintColorSheetProps {
  value: PaintFields;
  /** Resolves to whether the edit was stored. Removing the color passes `NO_PAINT`. */
  onSave: (paint: PaintFields) => Promise<boolean>;
  onClose: () => void;
}

export function PaintColorSheet({ value, onSave, onClose }: PaintColorSheetProps): ReactNode {
  const { t } = useTranslation('checklist');
  const form = useForm<PaintValues, unknown, PaintFields>({
    resolver: zodResolver(createPaintSchema(t)),
    defaultValues: toPaintValues(value),
  });
  const { control } = form;

  const removePaint = async (): Promise<void> => {
    if (await onSave(NO_PAINT)) {
      onClose();
    }
  };

  return (
    <FormSheet title={t('paint.title')} form={form} onSave={onSave} onClose={onClose}>
      <TextField
        label={t('paint.name')}
        autoCapitalize="words"
        {...useFormField(control, 'paintColor')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            label={t('paint.brand')}
            autoCapitalize="words"
            {...useFormField(control, 'paintBrand')}
          />
        </View>
        <View className="flex-1">
          <TextField
            label={t('paint.code')}
            autoCapitalize="characters"
            autoCorrect={false}
            {...useFormField(control, 'paintCode')}
          />
        </View>
      </View>
      <OptionalChoice
        label={t('paint.sheen')}
        options={SHEEN_KEYS.map(key => t(`paint.sheens.${key}`))}
        {...useFormField(control, 'paintSheen')}
      />
      <OptionalChoice
        label={t('paint.surface')}
        options={SURFACE_KEYS.map(key => t(`paint.surfaces.${key}`))}
        {...useFormField(control, 'paintSurface')}
      />
      <SwatchPicker label={t('paint.swatch')} {...useFormField(control, 'paintSwatch')} />
      {value.paintColor !== null && (
        <Button variant="plain" label={t('paint.remove')} onPress={removePaint} />
      )}
    </FormSheet>
  );
}
