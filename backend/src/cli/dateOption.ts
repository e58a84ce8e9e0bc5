import { type IsoDate, isoDateSchema } from '@sanwen/core';
import { InvalidArgumentError } from 'commander';

export function parseDateOption(value: string): IsoDate {
  const result = isoDateSchema.safeParse(value.normalize('NFKC').trim());
  if (!result.success) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return result.data;
}
