import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

const DEFAULTS = {
  PREVIEW_PORT: '8080',
  API_PORT: '8000',
  SMTP_PORT: '2525',
  MAIL_SINK_PORT: '2526',
  DATABASE_URL: 'postgresql://localhost/newel_dev',
  REDIS_URL: 'redis://localhost:6379/0',
};

export type DevEnvironment = typeof DEFAULTS;

/** Reads the development settings from `process.env`, falling back to `defaults`. */
export function readEnvironment(defaults: DevEnvironment = DEFAULTS): DevEnvironment {
  const environment = { ...defaults };
  for (const name of Object.keys(defaults) as (keyof DevEnvironment)[]) {
    environment[name] = process.env[name] || defaults[name];
  }
  return environment;
}

export function getApiUrl(environment: DevEnvironment): string {
  return `http://localhost:${environment.API_PORT}`;
}

export function getPreviewUrl(environment: DevEnvironment): string {
  return `http://localhost:${environment.PREVIEW_PORT}`;
}
