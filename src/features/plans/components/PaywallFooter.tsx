import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Footer, SegmentedControl } from '@/shared/ui';

import type { Paywall, PurchaseOutcome } from '../hooks/usePaywall';

function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome }): ReactNode {
  const { t } = useTranslation('plans');
  const isFailure = outcome !== 'cancelled' && outcome !== 'nothingToRestore';
  return (
    <View role="alert">
      <Banner
        tone={isFailure ? 'destructive' : 'info'}
        icon={isFailure ? CircleAlert : Info}
        title={t(`outcome.${outcome}.title`)}
        message={t(`outcome.${outcome}.message`)}
      />
    </View>
  );
}

export function PaywallFooter({ paywall }: { paywall: Paywall }): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { state, offers, selectedOffer, outcome, isPurchasing, isRestoring } = paywall;

  if (state === 'subscribed') return null;
  if (state === 'loading') {
    return (
      <Footer>
        <Button isBusy label={t('loadingPrices')} onPress={paywall.reloadOffers} />
      </Footer>
    );
  }
  if (state !== 'offered' || !selectedOffer) {
    const notice = state === 'offered' ? 'unavailable' : state;
    return (
      <Footer>
        <Banner
          tone="info"
          icon={Info}
          title={t(`notice.${notice}.title`)}
          message={t(`notice.${notice}.message`)}
        />
        {state === 'storeFailed' && (
          <Button label={t('common:tryAgain')} onPress={paywall.reloadOffers} />
        )}
      </Footer>
    );
  }
  return (
    <Footer>
      {outcome && <OutcomeBanner outcome={outcome} />}
      <SegmentedControl
        label={t('periodLabel')}
        options={offers.map(offer => ({
          value: offer.id,
          label: t(`price.${offer.period}`, { price: offer.displayPrice }),
        }))}
        value={selectedOffer.id}
        onChange={paywall.selectOffer}
      />
      <Button
        label={t('subscribe')}
        isBusy={isPurchasing}
        isDisabled={isRestoring}
        onPress={() => paywall.purchase(selectedOffer.id)}
      />
      <Button
        isCompact
        variant="plain"
        label={t('restore')}
        isBusy={isRestoring}
        isDisabled={isPurchasing}
        onPress={paywall.restore}
      />
    </Footer>
  );
}
