import { useTranslation } from 'react-i18next';

import { useUnitsChange } from '@/features/rooms';
import { updateRow } from '@/shared/domain/changes';
import type { UnitSystem } from '@/shared/domain/entities';
import { useServices } from '@/shared/ports';
import { useCommit, type HomeDetails } from '@/shared/sync';

export interface HomeSettings {
  renameHome: (name: string) => Promise<boolean>;
  changeUnits: (units: UnitSystem) => void;
  /** Asks first, because amounts are relabelled and not converted. */
  changeCurrency: (currency: string) => Promise<void>;
}

export function useHomeSettings(home: HomeDetails): HomeSettings {
  const { t } = useTranslation(['account', 'common']);
  const { dialogs } = useServices();
  const commit = useCommit();
  const commitUnits = useUnitsChange(home.id);
  return {
    renameHome: name => commit([updateRow('home', home.id, { name })]),
    changeUnits: units => {
      if (units !== home.units) void commitUnits(units);
    },
    changeCurrency: async currency => {
      if (currency === home.currency) return;
      const isConfirmed = await dialogs.confirm({
        title: t('home.currencyTitle', { currency }),
        message: t('home.currencyMessage', { currency, previousCurrency: home.currency }),
        confirmLabel: t('home.currencyConfirm'),
        cancelLabel: t('common:cancel'),
      });
      if (isConfirmed) await commit([updateRow('home', home.id, { currency })]);
    },
  };
}
