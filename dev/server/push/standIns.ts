import { parseInput } from '@sanwen/backend/http/endpointRouter';
import type { PushMessage, PushSender } from '@sanwen/backend/push/pushSender';
import type { Router } from 'express';
import { z } from 'zod';

/** The stand-in reports a token with this prefix as invalid, like a provider after an uninstall. */
const INVALID_TOKEN_PREFIX = 'invalid';

/**
 * Returns a sender that keeps messages in memory. GET /dev/push lists them, oldest first.
 * POST /dev/push/deliveries hands a device the messages that it has not received.
 */
export function createPushStandIn(devRouter: Router): PushSender {
  const sentMessages: PushMessage[] = [];
  const deliveredCounts = new Map<string, number>();

  devRouter.get('/push', (_request, response) => {
    response.json(sentMessages);
  });
  devRouter.post('/push/deliveries', (request, response) => {
    const { token } = parseInput(z.object({ token: z.string() }), request.body, 'body');
    const messages = sentMessages.filter((message) => message.token === token);
    response.json(messages.slice(deliveredCounts.get(token)));
    deliveredCounts.set(token, messages.length);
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
