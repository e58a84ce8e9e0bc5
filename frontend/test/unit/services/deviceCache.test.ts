import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { type CacheGroup, createDeviceCache } from '@/services/deviceCache';
import { readStoredValue } from '@/services/storage';
import { memoryStorage } from '../../support/memoryStorage';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../../support/memoryStorage')).memoryStorage,
}));

const cache = createDeviceCache();

function writeText(url: string, data: string, group: CacheGroup = 'stockPage') {
  return cache.writeReply({ url, group, isUserData: group === 'stockPage' }, { data });
}

async function readText(url: string) {
  return (await cache.readReply(url, z.string()))?.data;
}

beforeEach(() => memoryStorage.reset());

test('keeps the 30 most recently opened stock pages', async () => {
  for (let index = 0; index < 30; index++) await writeText(`/${index}`, 'page');
  await writeText('/0', 'page');
  await writeText('/30', 'page');
  expect(await Promise.all(['/0', '/1', '/2', '/30'].map(readText))).toEqual([
    'page',
    undefined,
    'page',
    'page',
  ]);
});

test('stays within 4 MB when every group overflows', async () => {
  for (const group of ['stockPage', 'firstView', 'filteredView'] as const) {
    for (let index = 0; index < 40; index++)
      await writeText(`/${group}/${index}`, '股'.repeat(33_000), group);
  }
  expect(memoryStorage.getSize()).toBeLessThan(4_000_000);
});

test('filtered views never evict a first view', async () => {
  await writeText('/stocks', 'list', 'firstView');
  for (let index = 0; index < 100; index++)
    await writeText(`/${index}`, 'x'.repeat(50_000), 'filteredView');
  expect(await readText('/stocks')).toBe('list');
});

test.each([
  ['truncated', '{"version":1,"val'],
  ['of another version', '{"version":2,"value":{"data":"page"}}'],
  ['of the wrong shape', '{"version":1,"value":{"data":7}}'],
])('a value that is %s is a miss', async (_description, text) => {
  memoryStorage.items.set('reply:/2330', text);
  expect(await readText('/2330')).toBeUndefined();
});

test('on full storage a reply is dropped without an error', async () => {
  memoryStorage.capacity = 10;
  await writeText('/2330', 'page');
  expect(await readText('/2330')).toBeUndefined();
});

test('on full storage an essential value displaces cached replies', async () => {
  await writeText('/2330', 'x'.repeat(1000));
  memoryStorage.capacity = memoryStorage.getSize();
  await cache.writeEssentialValue('user:edits', ['2330']);
  expect(await readStoredValue('user:edits', z.array(z.string()))).toEqual(['2330']);
});

test('clearing user data leaves only public replies', async () => {
  await writeText('/2330', 'page');
  await writeText('/stocks', 'list', 'firstView');
  await cache.writeEssentialValue('user:edits', []);
  await cache.clearUserData();
  expect([...memoryStorage.items.keys()]).toEqual(['cacheIndex', 'reply:/stocks']);
});
