import { Command } from 'commander';
import { addArchiveCommands } from './archiveCommands';
import { addIngestCommands } from './ingestCommands';
import { addPublishCommands } from './publishCommands';

const program = new Command('market')
  .description('Load, publish and inspect market history in the database at DATABASE_URL.')
  .showHelpAfterError();
addArchiveCommands(program);
addPublishCommands(program);
addIngestCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
