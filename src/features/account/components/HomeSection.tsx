import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeSwitcherSheet, useCurrencyChoices, useUnitChoices } from '@/features/homes';
import { useActiveHome, useHomes, type HomeDetails } from '@/shared/sync';
import { CardList, EditableRow, NameSheet, OptionRow, Section } from '@/shared/ui';

import { useHomeSettings } from '../hooks/useHomeSettings';

function HomeRows({ home }: { home: HomeDetails }): ReactNode {
  const { t } = useTranslation('homes');
  const { renameHome, changeUnits, changeCurrency } = useHomeSettings(home);
  const unitChoices = useUnitChoices();
  const currencyChoices = useCurrencyChoices(home.currency);
  const isReadOnly = !home.capabilities.canEdit;
  return (
    <>
      <EditableRow
        label={t('fields.name')}
        valueText={home.name}
        isReadOnly={isReadOnly}
        renderSheet={close => (
          <NameSheet
            title={t('fields.name')}
            initialValue={home.name}
            onSave={renameHome}
            onClose={close}
          />
        )}
      />
      <OptionRow
        label={t('fields.units')}
        options={unitChoices}
        value={home.units}
        isReadOnly={isReadOnly}
        onChange={changeUnits}
      />
      <OptionRow
        label={t('fields.currency')}
        options={currencyChoices}
        value={home.currency}
        isReadOnly={isReadOnly}
        onChange={changeCurrency}
      />
    </>
  );
}

export function HomeSection(): ReactNode {
  const { t } = useTranslation('account');
  const home = useActiveHome();
  const homeCount = useHomes().length;
  return (
    <Section title={t('home.title')}>
      <CardList>
        {home && home.role !== 'contractor' && <HomeRows home={home} />}
        <EditableRow
          label={t('home.switch')}
          valueText={homeCount > 0 ? t('home.count', { count: homeCount }) : null}
          renderSheet={close => <HomeSwitcherSheet onClose={close} />}
        />
      </CardList>
    </Section>
  );
}
