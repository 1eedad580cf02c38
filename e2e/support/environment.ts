import { getApiUrl, getPreviewUrl, readEnvironment } from '../../dev/environment';

// The defaults differ from those of `npm run dev`, so that both can run at once.
const environment = readEnvironment({
  PREVIEW_PORT: '8180',
  API_PORT: '8100',
  SMTP_PORT: '2625',
  MAIL_SINK_PORT: '2626',
  DATABASE_URL: 'postgresql://localhost/newel',
  REDIS_URL: 'redis://localhost:6379/2',
});

// Each run recreates its database, so it never uses the one that DATABASE_URL names.
const { pathname, search } = new URL(environment.DATABASE_URL);
const databaseUrl = new URL(`${pathname}_e2e${search}`, environment.DATABASE_URL);

export const SERVER_ENVIRONMENT = { ...environment, DATABASE_URL: databaseUrl.href };
export const API_URL = getApiUrl(environment);
export const PREVIEW_URL = getPreviewUrl(environment);
