import type * as z from 'zod';

/** Returns the JSON in `value` if it is well formed and fits `schema`. */
export function parseJsonColumn<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
): Output | null {
  try {
    return schema.parse(JSON.parse(String(value)));
  } catch {
    return null;
  }
}
