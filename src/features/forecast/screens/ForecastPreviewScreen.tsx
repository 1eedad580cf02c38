import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhaseTimeline, ScheduleIllustration } from '@/features/schedule';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useRow } from '@/shared/sync';
import {
  Button,
  EmptyState,
  Footer,
  MissingRowScreen,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  Text,
} from '@/shared/ui';

import { DelayList } from '../components/DelayList';
import { FinishComparison } from '../components/FinishComparison';
import { useForecastPreview } from '../hooks/useForecastPreview';

export function ForecastPreviewScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation(['forecast', 'common']);
  const navigation = useNavigation();
  const format = useFormatters();
  const project = useRow('project', projectId);
  const preview = useForecastPreview(projectId);
  const { planned, revised, delays, isEditable } = preview;
  if (!project) return <MissingRowScreen />;

  if (delays.length === 0) {
    return (
      <Screen>
        <StackHeader title={t('preview.title')} />
        <ScrollBody>
          <EmptyState
            illustration={<ScheduleIllustration />}
            title={t('preview.onScheduleTitle')}
            message={t('preview.onScheduleMessage', { date: format.date(planned.finishDate) })}
            action={{ label: t('common:done'), onPress: navigation.goBack }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('preview.title')} />
      <ScrollBody>
        <FinishComparison
          planned={planned}
          revised={revised}
          isProjectPostponed={preview.isProjectPostponed}
        />
        <DelayList delays={delays} isEditable={isEditable} />
        <Section title={t('preview.timeline')} caption={t('preview.legend')}>
          <PhaseTimeline schedule={revised} baseline={planned} />
        </Section>
      </ScrollBody>
      <Footer>
        <Text variant="secondary" className="text-center">
          {isEditable ? preview.effectText : t('preview.readOnly')}
        </Text>
        {isEditable && <Button label={t('preview.apply')} onPress={preview.applyForecast} />}
      </Footer>
    </Screen>
  );
}
