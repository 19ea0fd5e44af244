import type { ZodType } from 'zod';

/** Parses a stored value. Returns null when it is missing, damaged or does not match `schema`. */
export function parseStoredValue<Value>(json: string | null, schema: ZodType<Value>): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export interface JsonChunk {
  json: string;
  /** The UTF-8 size, which is what device storage limits. */
  byteCount: number;
}

/** Serializes `items`, in order, as JSON arrays that exceed `maxBytes` only for a single item. */
export function* serializeInChunks(items: unknown[], maxBytes: number): Generator<JsonChunk> {
  const encoder = new TextEncoder();
  let itemTexts: string[] = [];
  let byteCount = 1;
  const buildChunk = (): JsonChunk => ({ json: `[${itemTexts.join(',')}]`, byteCount });

  for (const item of items) {
    const itemText = JSON.stringify(item);
    const itemByteCount = encoder.encode(itemText).length + 1;
    if (itemTexts.length > 0 && byteCount + itemByteCount > maxBytes) {
      yield buildChunk();
      itemTexts = [];
      byteCount = 1;
    }
    itemTexts.push(itemText);
    byteCount += itemByteCount;
  }
  if (itemTexts.length > 0) yield buildChunk();
}
