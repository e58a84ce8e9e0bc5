import { z } from 'zod';
import { defineEndpoints } from '../api/endpoint';
import { isoDateSchema } from '../dates';
import { industryFlowFiltersSchema, proListQuerySchema, rankingFiltersSchema } from './filters';
import {
  industryFlowsReplySchema,
  industryStocksReplySchema,
  marketTodaySchema,
  newStreaksReplySchema,
  proListPageSchema,
  rankingReplySchema,
  summaryReplySchema,
} from './replies';

const industryNameSchema = z
  .string()
  .trim()
  .max(40)
  .refine((name) => !name.includes('\0'), 'Expected an industry name without NUL characters');

/** `date` defaults to the current edition's `asOf`. */
const summaryQuerySchema = z.strictObject({ date: isoDateSchema.optional() });

export const marketEndpoints = defineEndpoints({
  getMarketToday: {
    method: 'GET',
    path: '/market/today',
    summary: 'The index, breadth, institutional totals and previews of the other market screens',
    access: 'public',
    response: marketTodaySchema,
  },
  getRanking: {
    method: 'GET',
    path: '/rankings',
    summary: 'The top 50 securities by institutional net buying, net selling or streak',
    access: 'public',
    query: rankingFiltersSchema,
    response: rankingReplySchema,
  },
  getProList: {
    method: 'GET',
    path: '/rankings/pro',
    summary: 'One page of a whole-market list; needs the Pro tier',
    access: 'user',
    query: proListQuerySchema,
    response: proListPageSchema,
  },
  getIndustryFlows: {
    method: 'GET',
    path: '/flows/industry',
    summary: 'Estimated net flow, market cap share and change of every industry',
    access: 'public',
    query: industryFlowFiltersSchema,
    response: industryFlowsReplySchema,
  },
  getIndustryStocks: {
    method: 'GET',
    path: '/flows/industry/:industry',
    summary: "The stocks behind one industry's flow",
    access: 'public',
    params: z.object({ industry: industryNameSchema }),
    query: industryFlowFiltersSchema,
    response: industryStocksReplySchema,
  },
  getSummary: {
    method: 'GET',
    path: '/summary',
    summary: 'The after-close summary of a published day',
    access: 'public',
    query: summaryQuerySchema,
    response: summaryReplySchema,
  },
  getNewStreaks: {
    method: 'GET',
    path: '/summary/streaks',
    summary: 'The streaks that reached three days on a published day',
    access: 'public',
    query: summaryQuerySchema,
    response: newStreaksReplySchema,
  },
});
