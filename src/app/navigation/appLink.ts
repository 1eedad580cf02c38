const APP_SCHEME_PREFIX = 'newel://';

export interface AppLink {
  /** The path and query, as the routes' `linking` options describe them. */
  path: string;
  homeId: string | null;
}

/** Returns null unless `url` has the app's scheme or is on the API's host. */
export function parseAppLink(url: string, apiUrl: string): AppLink | null {
  const prefix = [APP_SCHEME_PREFIX, `${apiUrl}/`].find(candidate => url.startsWith(candidate));
  if (!prefix) return null;
  const path = `/${url.slice(prefix.length)}`;
  return { path, homeId: /[?&]homeId=([\w-]+)/.exec(path)?.[1] ?? null };
}
