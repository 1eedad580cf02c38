import { BUNDLE_PATH } from '../../dev/preview/server/bundlePath';
import { PREVIEW_URL } from './environment';

/** Builds the preview once, so that a compile error is reported once and costs no test's time. */
export default async function buildPreview(): Promise<void> {
  for (const resourcePath of [BUNDLE_PATH, '/app.css']) {
    const response = await fetch(PREVIEW_URL + resourcePath);
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`Building ${resourcePath} failed: ${body.slice(0, 2000)}`);
    }
  }
}
