import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAppLink, useHomeNotifications } from '@/features/notifications';
import type { HomeListing } from '@/shared/domain/entities';
import type { HomeReader } from '@/shared/domain/homeReader';
import { createNumberFormatters } from '@/shared/i18n/numberFormatters';
import { useServices } from '@/shared/ports';
import { useSyncEngine, useSyncEvent } from '@/shared/sync';

import { buildAlertCreation } from '../application/buildAlertChanges';
import { listOverspends, type Overspend } from '../domain/thresholds';

function listHomeOverspends(home: HomeListing, reader: HomeReader): Overspend[] {
  if (!home.capabilities.canUseBudget) return [];
  const { currency } = reader.getRow('home', home.id) ?? home;
  return reader.listRows('project').flatMap(project => listOverspends(reader, project, currency));
}

/** Returns a function that words an alert, with amounts in the currency of `home`. */
export function useAlertText(): (
  overspend: Overspend,
  home: HomeListing,
) => { title: string; body: string } {
  const { t } = useTranslation('budget');
  const { t: translateCommon } = useTranslation();
  const { locale } = useServices();
  return ({ kind, project, spent, amount }, home) => {
    const { money } = createNumberFormatters(locale.getLanguageTag(), home, translateCommon);
    return {
      title: t(`alert.${kind}.title`, { name: project.name }),
      body: t(`alert.${kind}.body`, { excess: money(spent - amount), limit: money(amount) }),
    };
  };
}

/** After each edit and pull of any home, records and notifies of each newly exceeded threshold. */
export function useBudgetAlerts(): void {
  const engine = useSyncEngine();
  const { crashReports } = useServices();
  const describeAlert = useAlertText();
  // Each commit emits `homeChanged` again, so an alert that stays unreadable must not be retried.
  const submittedIds = useRef(new Set<string>());

  useSyncEvent('homeChanged', ({ homeId, reader }) => {
    const home = engine.data.findListing(homeId);
    const unrecorded = (home ? listHomeOverspends(home, reader) : []).filter(
      ({ alertId }) => !reader.getRow('budgetAlert', alertId) && !submittedIds.current.has(alertId),
    );
    if (unrecorded.length === 0) return;
    unrecorded.forEach(({ alertId }) => submittedIds.current.add(alertId));
    engine
      .commit(homeId, unrecorded.map(buildAlertCreation))
      .catch((error: Error) => crashReports.recordError(error));
  });

  useHomeNotifications('budget', (home, reader) =>
    listHomeOverspends(home, reader).map(overspend => ({
      id: overspend.alertId,
      link: buildAppLink(`projects/${overspend.project.id}/budget`, home.id),
      ...describeAlert(overspend, home),
    })),
  );
}
