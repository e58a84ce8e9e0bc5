import { z } from 'zod';
import { editionStampSchema } from '../api/commonSchemas';
import { defineEndpoints } from '../api/endpoint';
import { stockHeaderSchema } from '../stocks/header';

export const MAX_SEARCH_LENGTH = 50;

const listedStockSchema = stockHeaderSchema
  .pick({ code: true, name: true, nameEn: true, market: true, kind: true, industry: true })
  .extend({ isActive: z.boolean() });
export type ListedStock = z.infer<typeof listedStockSchema>;

const stockListSchema = editionStampSchema.extend({ stocks: z.array(listedStockSchema) });
export type StockList = z.infer<typeof stockListSchema>;

export const searchEndpoints = defineEndpoints({
  listStocks: {
    method: 'GET',
    path: '/stocks',
    summary: 'List every security, largest first, or the best matches of a search',
    access: 'public',
    query: z.object({ search: z.string().trim().max(MAX_SEARCH_LENGTH).optional() }),
    response: stockListSchema,
  },
});
