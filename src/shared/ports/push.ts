import type { Unsubscribe } from './subscription';

export interface PushMessage {
  /** Equal to the id of the local notification about the same event, so that only one shows. */
  id?: string;
  title: string;
  body: string;
  /** A `newel://` link to the screen that the message is about. */
  link?: string;
}

/** Remote notifications. */
export interface Push {
  /** Resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
