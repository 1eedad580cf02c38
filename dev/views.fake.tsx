import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { isWebUrl } from '@/shared/infrastructure/webUrl';
import type { DatePickerProps, NativeViews, WebPageProps } from '@/shared/ports';

/** Pick a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '2026-10-01')`. */
function FakeDatePicker({ value, onChange, onClose }: DatePickerProps): ReactElement {
  function confirmDate(date: string): void {
    onChange(date);
    onClose();
  }

  return <TextInput testID="date-picker" value={value} onChangeText={confirmDate} />;
}

/** Derives a title from the last path segment of `url`, or else from its host. */
export function derivePageTitle(url: string): string {
  const [address = ''] = url.split(/[?#]/);
  const lastSegment = address.split('/').filter(Boolean).pop() ?? '';
  return lastSegment.charAt(0).toUpperCase() + lastSegment.slice(1).replace(/[-_]+/g, ' ');
}

/** Reports a page load for `url` without any request. */
export function useFakePageLoad({ url, onMetadata, onError }: WebPageProps): void {
  const reportLoad = useEffectEvent((loadedUrl: string) => {
    if (isWebUrl(loadedUrl)) {
      onMetadata?.({ title: derivePageTitle(loadedUrl), imageUrl: null });
    } else {
      onError?.();
    }
  });
  useEffect(() => reportLoad(url), [url]);
}

function FakeWebPage(props: WebPageProps): ReactElement {
  useFakePageLoad(props);
  return <View testID="web-page" />;
}

export const fakeViews: NativeViews = { DatePicker: FakeDatePicker, WebPage: FakeWebPage };
