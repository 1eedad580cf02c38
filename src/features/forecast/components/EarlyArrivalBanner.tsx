import FastForward from 'lucide-react-native/icons/fast-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/shared/domain/calendarDate';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { Banner, Button, ButtonRow } from '@/shared/ui';

import { useRemovableLag } from '../hooks/useRemovableLag';

export function EarlyArrivalBanner({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const format = useFormatters();
  const offer = useRemovableLag(projectId);
  if (!offer) return null;

  const { phase, dayCount } = offer;
  return (
    <Banner
      tone="success"
      icon={FastForward}
      title={t('early.title', {
        phase: phase.name,
        days: t('common:dayCount', { count: dayCount }),
      })}
      message={t('early.message', { effect: offer.effectText })}
    >
      <ButtonRow>
        <Button isCompact variant="secondary" label={t('early.decline')} onPress={offer.keepLag} />
        <Button
          isCompact
          label={t('early.accept', { date: format.date(addDays(phase.startDate, -dayCount)) })}
          onPress={offer.removeLag}
        />
      </ButtonRow>
    </Banner>
  );
}
