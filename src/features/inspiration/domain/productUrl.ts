export const MAX_URL_LENGTH = 4000;

const WEB_URL = /(?:^|\s)(https?:\/\/[^\s/?#]\S*)/i;
const BARE_ADDRESS = /^(?:[a-z0-9-]+\.)+[a-z]{2,}(?:[/?#]\S*)?$/i;

/**
 * Reads an http or https URL from `text`, which may lack its scheme or follow the words that a
 * shop's share button adds. Returns null for anything else, such as a `javascript:` URL.
 */
export function parseProductUrl(text: string): string | null {
  const trimmedText = text.trim();
  const url = BARE_ADDRESS.test(trimmedText)
    ? `https://${trimmedText}`
    : WEB_URL.exec(trimmedText)?.[1];
  return url !== undefined && url.length <= MAX_URL_LENGTH ? url : null;
}

/** Returns "example.com" for "https://user@www.example.com:8080/lamp". */
export function getSiteName(url: string): string {
  const authority = /^https?:\/\/([^/?#\\]*)/i.exec(url)?.[1] ?? '';
  return authority
    .replace(/^.*@|:\d*$/g, '')
    .replace(/^www\./i, '')
    .toLowerCase();
}
