import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, SegmentedControl, THEME_PREFERENCES, useThemePreference } from '@/shared/ui';

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation('account');
  const { preference, setPreference } = useThemePreference();
  return (
    <Section title={t('appearance.title')}>
      <SegmentedControl
        label={t('appearance.theme')}
        options={THEME_PREFERENCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
        value={preference}
        onChange={setPreference}
      />
    </Section>
  );
}
