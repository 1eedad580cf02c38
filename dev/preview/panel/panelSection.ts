import type { ComponentType } from 'react';

import type { PreviewServices } from '../services/previewServices';

export interface PanelProps {
  services: PreviewServices;
}

/** Every file in `sections/` exports one of these as `section`. */
export interface PanelSection {
  title: string;
  /** Sections are listed in ascending order. */
  order: number;
  Content: ComponentType<PanelProps>;
}
