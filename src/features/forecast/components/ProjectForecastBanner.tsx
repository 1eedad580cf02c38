import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/ui';

import { useDelayText } from '../hooks/useDelayText';
import { useProjectForecast } from '../hooks/useProjectForecast';
import { getDelayIcon } from './delayIcons';
import { EarlyArrivalBanner } from './EarlyArrivalBanner';

interface ProjectForecastBannerProps {
  projectId: string;
  /** Names the project, where banners of several projects can appear together. */
  projectName?: string;
}

/** Shows the delay that sets the finish, or else a lag that can be removed, or else nothing. */
export function ProjectForecastBanner({
  projectId,
  projectName,
}: ProjectForecastBannerProps): ReactNode {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const { describeDelay, describeFinish } = useDelayText();
  const forecast = useProjectForecast(projectId)?.forecast;
  if (!forecast?.mainDelay) return <EarlyArrivalBanner projectId={projectId} />;

  const message = describeFinish(forecast);
  return (
    <Banner
      tone="warning"
      icon={getDelayIcon(forecast.mainDelay)}
      title={describeDelay(forecast.mainDelay)}
      message={projectName ? t('finish.inProject', { project: projectName, message }) : message}
      onPress={() => navigation.navigate('ForecastPreview', { projectId })}
    />
  );
}
