import type { PushUpdate } from '@sanwen/core';
import type pg from 'pg';
import request from 'supertest';
import { hashToken } from '../../src/accounts/sessions';
import type { PushMessage } from '../../src/push/pushSender';
import { mountPushRoutes } from '../../src/push/routes';
import { editWatchlist } from '../../src/watchlist/watchItems';
import { createTestApi, createTestServices } from '../support/testApi';
import { signInTestUser } from '../support/testUser';

export const INVALID_TOKEN = 'uninstalled';

/** Returns a server's services with a sender that records its messages. */
export function createPushTestServer(pool: pg.Pool) {
  const sentMessages: PushMessage[] = [];
  const services = {
    ...createTestServices(pool),
    pushSender: {
      async sendMessages(messages: PushMessage[]) {
        sentMessages.push(...messages);
        const tokens = messages.map((message) => message.token);
        return { invalidTokens: tokens.filter((token) => token === INVALID_TOKEN) };
      },
    },
  };
  const api = createTestApi(services, mountPushRoutes);

  async function signInDevice(userName: string, initialUpdate: PushUpdate = {}) {
    const { token, userId } = await signInTestUser(services, 'free', userName);
    const headers = { Authorization: `Bearer ${token}` };
    const device = {
      getOptIns: () => request(api).get('/me/push').set(headers),
      updatePush: (update: object) => request(api).put('/me/push').set(headers).send(update),
      watchStock: (code: string) => editWatchlist(services, userId, { type: 'add', code }),
      signOut: () => pool.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]),
    };
    await device.updatePush(initialUpdate).expect(200);
    return device;
  }

  return { services, sentMessages, signInDevice };
}

export type PushTestServer = ReturnType<typeof createPushTestServer>;
