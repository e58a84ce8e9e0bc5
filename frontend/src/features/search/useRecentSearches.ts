import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useRuntime } from '@/services/runtime';
import { readStoredValue, USER_KEY_PREFIX } from '@/services/storage';

const STORAGE_KEY = `${USER_KEY_PREFIX}recentSearches`;
const MAX_RECENT_COUNT = 8;

interface RecentSearches {
  /** Newest first. */
  recentCodes: string[];
  addRecentCode(code: string): void;
  clearRecentCodes(): void;
}

export function useRecentSearches(): RecentSearches {
  const { deviceCache } = useRuntime();
  const [recentCodes, setRecentCodes] = useState<string[]>([]);

  useEffect(() => {
    void readStoredValue(STORAGE_KEY, z.array(z.string())).then(
      (codes) => codes && setRecentCodes(codes),
    );
  }, []);

  function saveCodes(codes: string[]): void {
    setRecentCodes(codes);
    void deviceCache.writeEssentialValue(STORAGE_KEY, codes);
  }

  return {
    recentCodes,
    addRecentCode: (code) =>
      saveCodes([...new Set([code, ...recentCodes])].slice(0, MAX_RECENT_COUNT)),
    clearRecentCodes: () => saveCodes([]),
  };
}
