import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { type ProgressListener, runWithProgress } from '../../src/cli/progressReporter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function captureOutput(work: (onProgress: ProgressListener) => void, isTTY = false) {
  const writes: string[] = [];
  const output = { isTTY, columns: 20, write: (text: string) => writes.push(text) };
  await runWithProgress(async (onProgress) => work(onProgress), output);
  return writes;
}

it('prints one line for each step into a pipe', async () => {
  const writes = await captureOutput((onProgress) => {
    onProgress({ label: 'Reading', completed: 1, total: 4, detail: 'a.csv' });
    onProgress({ label: 'Reading', completed: 2, total: 4, detail: 'b.csv' });
    onProgress({ label: 'Indexing' });
  });
  expect(writes).toEqual(['Reading: 25%, a.csv\n', 'Indexing\n']);
});

it.each([
  [4, 'Reading: 25%, 30 s left\n'],
  [100, 'Reading: 1%, 17 min left\n'],
  [1000, 'Reading: 0%, 2 h 47 min left\n'],
])('estimates the time left when 1 of %i took ten seconds', async (total, expectedLine) => {
  const writes = await captureOutput((onProgress) => {
    onProgress({ label: 'Reading', completed: 0, total });
    vi.advanceTimersByTime(10_000);
    onProgress({ label: 'Reading', completed: 1, total });
  });
  expect(writes[1]).toBe(expectedLine);
});

it('fits the line to a terminal and clears it at the end', async () => {
  const writes = await captureOutput(
    (onProgress) => onProgress({ label: 'A label wider than the terminal' }),
    true,
  );
  expect(writes).toEqual(['\r\u001b[KA label wider than ', '\r\u001b[K']);
});
