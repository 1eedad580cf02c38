import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InspirationPin } from '@/shared/domain/entities';
import { useServices } from '@/shared/ports';
import { useRow } from '@/shared/sync';
import {
  Button,
  ErrorState,
  Footer,
  IconButton,
  MissingRowScreen,
  Screen,
  ScrollBody,
  StackHeader,
  Text,
} from '@/shared/ui';

import { PinThumbnail } from '../components/PinThumbnail';
import { getSiteName } from '../domain/productUrl';
import { usePinLabel } from '../hooks/usePins';
import { useProductPage } from '../hooks/useProductPage';

function ProductPageContent({ pin, url }: { pin: InspirationPin; url: string }): ReactNode {
  const { t } = useTranslation(['inspiration', 'common']);
  const navigation = useNavigation();
  const { links, views } = useServices();
  const { hasError, setHasError, saveMetadata } = useProductPage(pin);
  const label = usePinLabel(pin);
  const boardName = useRow('board', pin.boardId)?.name;

  return (
    <Screen>
      <StackHeader title={getSiteName(url)}>
        <IconButton
          icon={ExternalLink}
          color="foreground"
          label={t('page.openInBrowser')}
          onPress={() => links.openUrl(url)}
        />
      </StackHeader>
      {hasError ? (
        <ScrollBody>
          <ErrorState
            title={t('page.errorTitle')}
            message={t('page.errorMessage')}
            onRetry={() => setHasError(false)}
          />
        </ScrollBody>
      ) : (
        <View className="flex-1 border-t border-border">
          <views.WebPage url={url} onMetadata={saveMetadata} onError={() => setHasError(true)} />
        </View>
      )}
      <Footer>
        <View className="flex-row items-center gap-3">
          <View className="h-12 w-12 overflow-hidden rounded-control bg-muted">
            <PinThumbnail pin={pin} />
          </View>
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {t('page.pinnedTo', { board: boardName })}
            </Text>
          </View>
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        </View>
      </Footer>
    </Screen>
  );
}

export function ProductPageScreen({ route }: StaticScreenProps<{ pinId: string }>): ReactNode {
  const pin = useRow('inspirationPin', route.params.pinId);
  return pin?.url ? <ProductPageContent pin={pin} url={pin.url} /> : <MissingRowScreen />;
}
