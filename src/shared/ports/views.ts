import type { ComponentType } from 'react';

import type { CalendarDate } from '@/shared/domain/calendarDate';

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  /** Called once, before `onClose`, when the user confirms a date. */
  onChange(date: CalendarDate): void;
  /** Called after both confirmation and cancellation. Unmount the picker here. */
  onClose(): void;
}

export interface WebPageMetadata {
  title: string | null;
  imageUrl: string | null;
}

export interface WebPageProps {
  /** An http or https URL. Any other scheme calls `onError`. */
  url: string;
  /** Called after each page load. */
  onMetadata?(metadata: WebPageMetadata): void;
  onError?(): void;
}

export interface NativeViews {
  /** Mount it only while picking; it presents its own dialog or sheet. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent. */
  WebPage: ComponentType<WebPageProps>;
}
