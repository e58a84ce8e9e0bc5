import { setTimeout as sleep } from 'node:timers/promises';
import type { TestUser } from '../support/testUser';

const MAX_ROUND_COUNT = 2000;
const ROUND_INTERVAL_MS = 50;

export interface TrafficRecord {
  /** `userId code` for each watchlist addition that a server acknowledged. */
  acknowledgedWrites: Set<string>;
  /** The distinct `asOf close` pairs of each watchlist reply, joined. */
  replyEditions: Set<string>;
  statuses: Set<number>;
}

/** Each user adds `codes` to a watchlist and reads it back, alternating between `serverUrls`. */
export function startTraffic(serverUrls: string[], users: TestUser[], codes: string[]) {
  const record: TrafficRecord = {
    acknowledgedWrites: new Set(),
    replyEditions: new Set(),
    statuses: new Set(),
  };
  let isStopped = false;

  async function runRound({ userId, token }: TestUser, url: string, code: string) {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const write = await fetch(`${url}/watchlist`, {
      method: 'POST',
      headers,
      body: JSON.stringify({ code }),
    });
    record.statuses.add(write.status);
    if (!write.ok) return;
    record.acknowledgedWrites.add(`${userId} ${code}`);

    const read = await fetch(`${url}/watchlist`, { headers });
    record.statuses.add(read.status);
    if (!read.ok) return;
    const fields = (await read.text()).match(/"(asOf|close)":[^,}]+/g)!;
    record.replyEditions.add([...new Set(fields)].sort().join());
  }

  const loops = users.map(async (user) => {
    for (let round = 0; round < MAX_ROUND_COUNT && !isStopped; round++) {
      // A refused or reset connection acknowledges nothing, so it is not recorded.
      await runRound(
        user,
        serverUrls[round % serverUrls.length]!,
        codes[round % codes.length]!,
      ).catch(() => undefined);
      await sleep(ROUND_INTERVAL_MS);
    }
  });

  return {
    record,
    async stop() {
      isStopped = true;
      await Promise.all(loops);
    },
  };
}
