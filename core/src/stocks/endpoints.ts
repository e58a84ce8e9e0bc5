import { z } from 'zod';
import { stockCodeSchema } from '../api/commonSchemas';
import { defineEndpoints } from '../api/endpoint';
import { stockHeaderSchema } from './header';
import { stockPageSchema } from './schemas/page';

/** The response header with the views left today. It is absent when the tier has no limit. */
export const VIEWS_LEFT_HEADER = 'X-Views-Left';

/** The body of the 402 reply to a user who has no view left. */
export const viewLimitReplySchema = stockHeaderSchema.extend({
  viewsResetAt: z.iso.datetime(),
  error: z.object({ code: z.literal('view_limit_reached'), message: z.string() }),
});

export const stockEndpoints = defineEndpoints({
  getSnapshot: {
    method: 'GET',
    path: '/stocks/:code/snapshot',
    summary: "Read a stock's page. The first read of a stock on a Taipei day uses one view.",
    access: 'user',
    params: z.object({ code: stockCodeSchema }),
    response: stockPageSchema,
  },
});
