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

/** Splits `items`, in order, into chunks whose JSON exceeds `maxLength` only for a single item. */
export function splitIntoChunks<Item>(items: Item[], maxLength: number): Item[][] {
  const chunks: Item[][] = [];
  let chunkLength = Infinity;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length + 1;
    if (chunkLength + itemLength > maxLength) {
      chunks.push([]);
      chunkLength = 1;
    }
    chunks.at(-1)?.push(item);
    chunkLength += itemLength;
  }
  return chunks;
}
