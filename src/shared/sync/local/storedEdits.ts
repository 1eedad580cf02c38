import { z } from 'zod';

import type { EntityName } from '@/shared/domain/entities';
import { parseJson } from '@/shared/infrastructure/parseJson';
import type { CrashReports } from '@/shared/ports';

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}

export const stampedChangeSchema = z.object({
  entity: z.custom<EntityName>(value => typeof value === 'string'),
  operation: z.enum(['create', 'update']),
  id: z.string(),
  fields: z.custom<Record<string, unknown>>(isObject),
  timestamps: z.custom<Record<string, number>>(isObject),
});

export const outboxEntrySchema = z.object({
  id: z.string(),
  homeId: z.string(),
  sequence: z.number(),
  committedAt: z.number(),
  changes: z.array(stampedChangeSchema),
  refusal: z.object({ status: z.number(), code: z.string() }).optional(),
});

/** An unreadable value is reported and skipped. It stays in storage, and affects no other value. */
export function parseStoredEdits<Value>(
  texts: string[],
  schema: z.ZodType<Value>,
  crashReports: CrashReports,
): Value[] {
  return texts.flatMap(text => {
    const result = schema.safeParse(parseJson(text));
    if (!result.success) {
      crashReports.recordError(new Error(`Stored edit of ${text.length} characters is unreadable`));
    }
    return result.success ? [result.data] : [];
  });
}
