import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/shared/domain/limits';
import type { WebPageMetadata } from '@/shared/ports';

import { isWebUrl } from '../webUrl';

/** Runs in the page after it loads, and posts its Open Graph title and image. */
export const METADATA_SCRIPT = `(() => {
  const readMeta = name => document.querySelector('meta[property="' + name + '"]')?.content;
  const image = readMeta('og:image');
  window.ReactNativeWebView.postMessage(JSON.stringify({
    title: readMeta('og:title') || document.title,
    imageUrl: image ? new URL(image, location.href).href : null,
  }));
})(); true;`;

const messageSchema = z.object({ title: z.string(), imageUrl: z.string().nullable() });

/** Any script in the page can post a `message`, so one of another shape gives null. */
export function parsePageMetadata(message: string): WebPageMetadata | null {
  try {
    const { title, imageUrl } = messageSchema.parse(JSON.parse(message));
    return {
      title: title.trim().slice(0, MAX_NAME_LENGTH) || null,
      imageUrl: imageUrl !== null && isWebUrl(imageUrl) ? imageUrl : null,
    };
  } catch {
    return null;
  }
}
