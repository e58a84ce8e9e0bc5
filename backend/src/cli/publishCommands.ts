import type { IsoDate } from '@sanwen/core';
import type { Command } from 'commander';
import { publishEdition } from '../publish/publishEdition';
import { parseDateOption } from './dateOption';
import { runWithProgress } from './progressReporter';
import { runWithDatabase } from './runWithDatabase';

export function addPublishCommands(program: Command): void {
  program
    .command('publish')
    .description('Build every page from history and switch to the new edition.')
    .option(
      '--date <YYYY-MM-DD>',
      'the trading day to publish (default: the latest)',
      parseDateOption,
    )
    .action(({ date }: { date?: IsoDate }) =>
      runWithDatabase(async (pool) => {
        const edition = await runWithProgress((onProgress) =>
          publishEdition(pool, { date, onProgress }),
        );
        const securityCount = edition.securityCount.toLocaleString('en-US');
        console.log(
          `Published ${securityCount} securities as of ${edition.asOf} (edition ${edition.id}).`,
        );
      }),
    );
}
