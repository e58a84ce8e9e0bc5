import { z } from 'zod';
import { defineEndpoints } from '../api/endpoint';

const languageSchema = z.enum(['zh-TW', 'en']);
export type PushLanguage = z.infer<typeof languageSchema>;

export const PUSH_TOPICS = ['dailySummary', 'watchlistDigest'] as const;
export type PushTopic = (typeof PUSH_TOPICS)[number];

const pushOptInsSchema = z.object({ dailySummary: z.boolean(), watchlistDigest: z.boolean() });
export type PushOptIns = z.infer<typeof pushOptInsSchema>;

/** An omitted field keeps its value. `token` and `language` belong to the calling device. */
const pushUpdateSchema = z
  .strictObject({
    ...pushOptInsSchema.shape,
    token: z.string().regex(/^[!-~]{1,1024}$/, 'Expected 1 to 1024 visible ASCII characters'),
    language: languageSchema,
  })
  .partial();
export type PushUpdate = z.infer<typeof pushUpdateSchema>;

export const pushEndpoints = defineEndpoints({
  getPushOptIns: {
    method: 'GET',
    path: '/me/push',
    summary: "Read the account's push opt-ins",
    access: 'user',
    response: pushOptInsSchema,
  },
  updatePush: {
    method: 'PUT',
    path: '/me/push',
    summary: "Set this device's push token and language, or the account's opt-ins",
    access: 'user',
    body: pushUpdateSchema,
    response: pushOptInsSchema,
  },
});
