import type { PushSender } from '@sanwen/backend/push/pushSender';
import type { Router } from 'express';

export function createPushStandIn(_devRouter: Router): PushSender {
  return { sendMessages: async () => ({ invalidTokens: [] }) };
}
