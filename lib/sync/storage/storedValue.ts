import { z } from 'zod';

/** Increment this only together with code that still reads every earlier format. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ format: z.literal(FORMAT_VERSION), value: z.unknown() });

export function serializeValue(value: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, value });
}

/** The error names only the key, because the text holds what users typed. */
export function parseValue<Value>(
  key: string,
  text: string | null,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text ?? '')).value);
  } catch {
    throw new Error(`The stored value of ${key} is missing or unreadable`);
  }
}
