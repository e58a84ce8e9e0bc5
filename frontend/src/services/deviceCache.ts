import { z } from 'zod';
import {
  readStoredValue,
  removeStoredValues,
  serializeStoredValue,
  USER_KEY_PREFIX,
  writeStoredText,
} from './storage';

/** The byte limits sum to 3.8 MB, which leaves 0.2 MB of the 4 MB budget for essential values. */
export const CACHE_LIMITS = {
  stockPage: { entryCount: 30, byteCount: 2_200_000 },
  /** Replies to requests without parameters: the stock list and each screen's first view. */
  firstView: { entryCount: 30, byteCount: 1_000_000 },
  filteredView: { entryCount: 60, byteCount: 600_000 },
};
export type CacheGroup = keyof typeof CACHE_LIMITS;

const INDEX_KEY = 'cacheIndex';
const REPLY_KEY_PREFIX = 'reply:';

/** Most recently used first. */
const indexSchema = z.array(
  z.object({ key: z.string(), group: z.string(), isUserData: z.boolean(), byteCount: z.number() }),
);
type CacheIndex = z.infer<typeof indexSchema>;

export interface CachedReply {
  data: unknown;
  etag?: string;
}

export interface CacheAddress {
  url: string;
  group: CacheGroup;
  isUserData: boolean;
}

export interface DeviceCache {
  readReply(url: string, dataSchema: z.ZodType): Promise<CachedReply | undefined>;
  writeReply(address: CacheAddress, reply: CachedReply): Promise<void>;
  /**
   * Stores a value that the server cannot supply again, such as pending edits. On full storage it
   * discards every cached reply first. Returns whether the value is stored.
   */
  writeEssentialValue(key: string, value: unknown): Promise<boolean>;
  /** Removes the signed-in user's replies and every key with `USER_KEY_PREFIX`. */
  clearUserData(): Promise<void>;
}

function trimGroup(index: CacheIndex, group: CacheGroup): CacheIndex {
  const remaining = { ...CACHE_LIMITS[group] };
  return index.filter((entry) => {
    if (entry.group !== group) return true;
    remaining.entryCount -= 1;
    remaining.byteCount -= entry.byteCount;
    return remaining.entryCount >= 0 && remaining.byteCount >= 0;
  });
}

async function readIndex(): Promise<CacheIndex> {
  return (await readStoredValue(INDEX_KEY, indexSchema)) ?? [];
}

/** Stores `index` and removes every reply that it does not list. */
async function applyIndex(index: CacheIndex): Promise<void> {
  const listedKeys = new Set(index.map((entry) => entry.key));
  await removeStoredValues((key) => key.startsWith(REPLY_KEY_PREFIX) && !listedKeys.has(key));
  await writeStoredText(INDEX_KEY, serializeStoredValue(index));
}

async function writeReply(
  { url, group, isUserData }: CacheAddress,
  reply: CachedReply,
): Promise<void> {
  const key = REPLY_KEY_PREFIX + url;
  const text = serializeStoredValue(reply);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > CACHE_LIMITS[group].byteCount) return;
  const otherEntries = (await readIndex()).filter((entry) => entry.key !== key);
  await applyIndex(trimGroup([{ key, group, isUserData, byteCount }, ...otherEntries], group));
  await writeStoredText(key, text);
}

async function writeEssentialValue(key: string, value: unknown): Promise<boolean> {
  const text = serializeStoredValue(value);
  if (await writeStoredText(key, text)) return true;
  await applyIndex([]);
  return writeStoredText(key, text);
}

async function clearUserData(): Promise<void> {
  await removeStoredValues((key) => key.startsWith(USER_KEY_PREFIX));
  await applyIndex((await readIndex()).filter((entry) => !entry.isUserData));
}

export function createDeviceCache(): DeviceCache {
  let lastWrite: Promise<unknown> = Promise.resolve();

  /** Serialises writes, since each rewrites the index. A storage failure yields `failureResult`. */
  function enqueueWrite<Result>(
    write: () => Promise<Result>,
    failureResult: Result,
  ): Promise<Result> {
    const result = lastWrite.then(write).catch(() => failureResult);
    lastWrite = result;
    return result;
  }

  return {
    readReply: (url, dataSchema) =>
      readStoredValue(
        REPLY_KEY_PREFIX + url,
        z.object({ data: dataSchema, etag: z.string().optional() }),
      ),
    writeReply: (address, reply) => enqueueWrite(() => writeReply(address, reply), undefined),
    writeEssentialValue: (key, value) => enqueueWrite(() => writeEssentialValue(key, value), false),
    clearUserData: () => enqueueWrite(clearUserData, undefined),
  };
}
