import { z } from 'zod';

export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;

/** Returns the trimmed, lower-case address, or null when `text` is not an e-mail address. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  return z.email({ pattern: z.regexes.unicodeEmail }).safeParse(email).success ? email : null;
}

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
