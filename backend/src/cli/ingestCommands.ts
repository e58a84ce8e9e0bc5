import type { Command } from 'commander';

export function addIngestCommands(_program: Command): void {}
