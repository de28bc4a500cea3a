import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}

/**
 * Reads a JSON value from AsyncStorage. A missing or malformed value reaches `schema` as
 * undefined, so the schema has to supply defaults with `catch`.
 */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  return schema.parse(parseJson(await AsyncStorage.getItem(key)));
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
