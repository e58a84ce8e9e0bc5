import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { createPushTestServer, type PushTestServer } from './pushTestServer';

let database: ScratchDatabase;
let server: PushTestServer;

beforeAll(async () => {
  database = await createScratchDatabase();
  server = createPushTestServer(database.pool);
});

afterAll(() => database.drop());

describe('/me/push', () => {
  it('starts with both opt-ins off', async () => {
    const device = await server.signInDevice('new');

    expect((await device.getOptIns()).body).toEqual({
      dailySummary: false,
      watchlistDigest: false,
    });
  });

  it('keeps the opt-in that an update omits', async () => {
    const device = await server.signInDevice('partial', { dailySummary: true });

    const response = await device.updatePush({ watchlistDigest: true });

    expect(response.body).toEqual({ dailySummary: true, watchlistDigest: true });
  });

  it("shares opt-ins between an account's devices", async () => {
    await server.signInDevice('shared', { watchlistDigest: true });
    const secondDevice = await server.signInDevice('shared');

    expect((await secondDevice.getOptIns()).body.watchlistDigest).toBe(true);
  });

  it('accepts simultaneous registrations of one token', async () => {
    const devices = await Promise.all(
      ['a', 'b', 'c', 'd'].map((name) => server.signInDevice(name)),
    );

    const responses = await Promise.all(
      devices.map((device) => device.updatePush({ token: 'phone' })),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200]);
  });

  it.each([
    [{ token: 'a\u0000b' }, 'body.token'],
    [{ token: 'a'.repeat(1025) }, 'body.token'],
    [{ language: 'fr' }, 'body.language'],
    [{ dailySummary: 'yes' }, 'body.dailySummary'],
    [{ summary: true }, '"summary"'],
  ])('refuses invalid update %# and names the field', async (update, expectedField) => {
    const device = await server.signInDevice('invalid');

    const response = await device.updatePush(update);

    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain(expectedField);
  });
});
