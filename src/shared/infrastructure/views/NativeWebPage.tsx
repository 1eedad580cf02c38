import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewMessageEvent } from 'react-native-webview';

import type { WebPageProps } from '@/shared/ports';

import { isWebUrl } from '../webUrl';
import { METADATA_SCRIPT, parsePageMetadata } from './pageMetadata';

// The web view hands a URL outside this list to other apps. Listing all lets the check below decide.
const ALL_ORIGINS = ['*'];

export function NativeWebPage({ url, onMetadata, onError }: WebPageProps): ReactElement | null {
  const isUrlAllowed = isWebUrl(url);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (!isUrlAllowed) {
      reportError();
    }
  }, [isUrlAllowed]);

  function handleMessage(event: WebViewMessageEvent): void {
    const metadata = parsePageMetadata(event.nativeEvent.data);
    if (metadata !== null) {
      onMetadata?.(metadata);
    }
  }

  if (!isUrlAllowed) {
    return null;
  }
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => isWebUrl(request.url)}
      injectedJavaScript={METADATA_SCRIPT}
      onMessage={handleMessage}
      onError={() => onError?.()}
      mediaCapturePermissionGrantType="deny"
      startInLoadingState
      incognito
    />
  );
}
