export const MAX_URL_LENGTH = 2000;

const PRODUCT_URL_PATTERN =
  /^(https?:\/\/)?(?:www\.)?([^\s/?#:@]+\.[^\s/?#:@]+)(?::\d+)?([/?#]\S*)?$/i;

/** Adds `https://` where the scheme is missing. Returns null unless `text` is a web address. */
export function normalizeProductUrl(text: string): string | null {
  const url = text.trim();
  const match = PRODUCT_URL_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  return match[1] ? url : `https://${url}`;
}

/** Returns the host without `www.`, or `url` itself when it cannot be parsed. */
export function getProductHost(url: string): string {
  return PRODUCT_URL_PATTERN.exec(url)?.[2] ?? url;
}
