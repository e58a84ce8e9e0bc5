import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const STORAGE_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), value: z.unknown() });

/** Keys with this prefix are removed at sign-out. */
export const USER_KEY_PREFIX = 'user:';

/** Returns undefined when the value is absent, damaged or of another version. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? undefined : schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

export function serializeStoredValue(value: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, value });
}

/** Returns false when the write fails, as it does on full storage. */
export async function writeStoredText(key: string, text: string): Promise<boolean> {
  try {
    await AsyncStorage.setItem(key, text);
    return true;
  } catch {
    return false;
  }
}

export async function removeStoredValues(shouldRemove: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(shouldRemove);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
