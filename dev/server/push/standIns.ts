import type { PushMessage, PushSender } from '@sanwen/backend/push/pushSender';
import type { Router } from 'express';

/** The stand-in reports a token with this prefix as invalid, like a provider after an uninstall. */
const INVALID_TOKEN_PREFIX = 'invalid';

/**
 * Returns a sender that keeps messages in memory. GET /dev/push lists them oldest first;
 * `?token=` narrows the list to one device.
 */
export function createPushStandIn(devRouter: Router): PushSender {
  const sentMessages: PushMessage[] = [];
  devRouter.get('/push', (request, response) => {
    const { token } = request.query;
    response.json(sentMessages.filter((message) => !token || message.token === token));
  });
  return {
    async sendMessages(messages) {
      const invalidTokens = messages
        .map((message) => message.token)
        .filter((token) => token.startsWith(INVALID_TOKEN_PREFIX));
      sentMessages.push(...messages.filter((message) => !invalidTokens.includes(message.token)));
      return { invalidTokens };
    },
  };
}
