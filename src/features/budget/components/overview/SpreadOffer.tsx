import HardHat from 'lucide-react-native/icons/hard-hat';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemIcon } from '@/features/checklist';
import { sumBy } from '@/shared/domain/decimal';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useCommit, useHomeReader } from '@/shared/sync';
import { Banner, Button, CardList, ListRow, Sheet, Text, useDisclosure } from '@/shared/ui';

import { buildSpreadChanges } from '../../application/buildSpreadChanges';
import type { SpreadShare } from '../../domain/spread';
import { AmountText } from '../AmountText';

const PREVIEW_ROW_COUNT = 6;

function ShareRow({ share }: { share: SpreadShare }): ReactNode {
  const { t } = useTranslation('budget');
  const reader = useHomeReader();
  const row = share.id === null ? undefined : reader.getRow(share.entity, share.id);
  return (
    <ListRow
      icon={row && 'category' in row ? getItemIcon(row) : HardHat}
      title={row?.name ?? t('labor.title')}
      trailing={<AmountText amount={share.amount} />}
    />
  );
}

interface SpreadOfferProps {
  projectId: string;
  shares: readonly SpreadShare[];
}

/** Renders nothing when there is nothing to spread. */
export function SpreadOffer({ projectId, shares }: SpreadOfferProps): ReactNode {
  const { t } = useTranslation('budget');
  const format = useFormatters();
  const commit = useCommit();
  const sheet = useDisclosure();
  if (shares.length === 0) return null;

  const amount = format.money(sumBy(shares, share => share.amount));
  const largestShares = [...shares].sort((first, second) => second.amount - first.amount);
  const hiddenCount = shares.length - PREVIEW_ROW_COUNT;

  const applySpread = async (): Promise<void> => {
    sheet.close();
    await commit(buildSpreadChanges(projectId, shares, t('labor.title')), {
      undoMessage: t('spread.applied', { count: shares.length }),
    });
  };

  return (
    <>
      <Banner
        tone="info"
        icon={WandSparkles}
        title={t('spread.title')}
        message={t('spread.offer', { amount })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={t('spread.title')}
          message={t('spread.message')}
          onClose={sheet.close}
          footer={<Button label={t('spread.apply', { amount })} onPress={applySpread} />}
        >
          <CardList>
            {largestShares.slice(0, PREVIEW_ROW_COUNT).map(share => (
              <ShareRow key={share.id ?? share.entity} share={share} />
            ))}
          </CardList>
          {hiddenCount > 0 && (
            <Text variant="secondary" className="text-center">
              {t('spread.more', { count: hiddenCount })}
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}
