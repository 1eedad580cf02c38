import axios, { isAxiosError } from 'axios';
import type { AxiosInstance } from 'axios';

import type { SessionGrant } from '@/shared/session/sessionStore';

export type PlanName = 'free' | 'paid' | 'lapsed';

export interface SentMail {
  to: string;
  subject: string;
  text: string;
}

/** An axios instance whose errors name the request and include the response body. */
export function createHttpClient(apiUrl: string, token?: string): AxiosInstance {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const client = axios.create({ baseURL: apiUrl, headers, proxy: false });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      const message = `${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`;
      throw Object.assign(new Error(message), { status });
    }
    throw error;
  });
  return client;
}

/** Signs in without a code, creating the user if needed. An omitted `plan` is left unchanged. */
export async function createSession(
  apiUrl: string,
  email: string,
  plan?: PlanName,
): Promise<SessionGrant> {
  const response = await createHttpClient(apiUrl).post('/dev/sessions', { email, plan });
  return response.data;
}

/** Lists what the server has mailed, newest first. */
export async function listSentMail(apiUrl: string, to?: string): Promise<SentMail[]> {
  const response = await createHttpClient(apiUrl).get('/dev/mail', { params: { to } });
  return response.data;
}

export async function findSignInCode(
  apiUrl: string,
  to?: string,
): Promise<{ to: string; code: string } | null> {
  for (const mail of await listSentMail(apiUrl, to)) {
    const code = /\b\d{6}\b/.exec(`${mail.subject} ${mail.text}`)?.[0];
    if (code !== undefined && /code/i.test(mail.subject)) {
      return { to: mail.to, code };
    }
  }
  return null;
}
