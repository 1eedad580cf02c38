import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { type FieldProps, Section, TextField } from '@/shared/ui';

import presetSwatches from '../../data/paintSwatches.json';
import { parseSwatch } from '../../domain/paintColor';
import { PaintSwatch } from '../PaintSwatch';

const PRESET_KEYS = Object.keys(presetSwatches) as (keyof typeof presetSwatches)[];

export function SwatchPicker({ label, ...field }: FieldProps<string>): ReactNode {
  const { t } = useTranslation('checklist');
  const color = parseSwatch(field.value);
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {PRESET_KEYS.map(key => (
          <Pressable
            key={key}
            role="radio"
            aria-label={t(`paint.swatches.${key}`)}
            aria-checked={presetSwatches[key] === color}
            onPress={() => field.onChange(presetSwatches[key])}
            className={clsx(
              'h-11 w-11 rounded-full border-2 p-0.5 active:opacity-70',
              presetSwatches[key] === color ? 'border-primary' : 'border-transparent',
            )}
          >
            <View
              className="flex-1 rounded-full border border-border"
              style={{ backgroundColor: presetSwatches[key] }}
            />
          </Pressable>
        ))}
      </View>
      <View className="flex-row gap-3">
        <View className="pt-2">
          <PaintSwatch color={color} />
        </View>
        <View className="flex-1">
          <TextField
            label={t('paint.hex')}
            hint={t('paint.hexHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={7}
            {...field}
          />
        </View>
      </View>
    </Section>
  );
}
