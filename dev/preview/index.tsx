import { createRoot } from 'react-dom/client';

import { App } from '@/app/App';

import { emulateDisplay } from './display';
import { DevPanel } from './panel/DevPanel';
import type { PreviewHandle } from './previewHandle';
import { createPreviewServices } from './services/previewServices';
import { updateSettings } from './settingsStore';

const services = createPreviewServices(document.documentElement.dataset.apiUrl ?? '');
const handle: PreviewHandle = { services, updateSettings };
window.preview = handle;
emulateDisplay();

createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);

// The panel belongs to the desktop page but runs here, where it can call the fakes directly.
const panel = window.parent.document.getElementById('panel');
if (panel !== null) {
  const container = window.parent.document.createElement('div');
  panel.replaceChildren(container);
  createRoot(container).render(<DevPanel services={services} />);
}
