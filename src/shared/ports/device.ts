import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** True until the device reports that it has no connection. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as "en-US". */
  getLanguageTag(): string;
  getUnits(): 'imperial' | 'metric';
  /** The ISO 4217 code of the region's currency. */
  getCurrency(): string;
}

export interface CrashReports {
  /** Records the type and stack frames of a non-fatal error, without its message. Never throws. */
  recordError(error: Error): void;
}

export interface ClipboardAccess {
  setText(text: string): Promise<void>;
  getText(): Promise<string>;
}

/** Each method resolves to false when the device cannot open the target. */
export interface ExternalLinks {
  /** Opens an http or https `url` in the browser; any other scheme resolves to false. */
  openUrl(url: string): Promise<boolean>;
  dialPhoneNumber(phoneNumber: string): Promise<boolean>;
  openAppSettings(): Promise<boolean>;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the dialog is cancelled or dismissed. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
}
