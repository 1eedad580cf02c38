import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/shared/i18n/useFormatters';
import { CardList, ListRow, Section } from '@/shared/ui';

import type { Delay } from '../domain/forecast';
import { useDelayText } from '../hooks/useDelayText';
import { getDelayIcon } from './delayIcons';
import { ItemDelayRow } from './ItemDelayRow';

const COLLAPSED_ROW_COUNT = 3;

interface DelayListProps {
  delays: readonly Delay[];
  isEditable: boolean;
}

export function DelayList({ delays, isEditable }: DelayListProps): ReactNode {
  const { t } = useTranslation('forecast');
  const format = useFormatters();
  const { describeDelay } = useDelayText();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDelays = isExpanded ? delays : delays.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: t('preview.showAll', { count: delays.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <Section
      title={t('preview.causes')}
      action={shownDelays.length < delays.length ? expandAction : undefined}
    >
      <CardList>
        {shownDelays.map(delay =>
          delay.kind === 'item' ? (
            <ItemDelayRow key={delay.item.id} delay={delay} isEditable={isEditable} />
          ) : (
            <ListRow
              key={delay.phase.id}
              icon={getDelayIcon(delay)}
              tone="warning"
              title={describeDelay(delay)}
              subtitle={t('preview.plannedDates', {
                dates: format.dateRange(delay.phase.startDate, delay.phase.endDate),
              })}
            />
          ),
        )}
      </CardList>
    </Section>
  );
}
