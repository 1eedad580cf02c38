export function isWebUrl(url: string): boolean {
  return /^https?:\/\/\S+$/i.test(url);
}
