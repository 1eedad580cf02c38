import type { PreviewServices } from './services/previewServices';
import type { DeviceSettings } from './settings';

/** What end-to-end tests reach as `window.preview`. */
export interface PreviewHandle {
  services: PreviewServices;
  updateSettings(changes: Partial<DeviceSettings>): void;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
