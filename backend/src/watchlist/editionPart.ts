import type { EditionContext, EditionPart } from '../publish/editionPart';

export function createWatchlistPart(_context: EditionContext): EditionPart {
  return { addStock: () => undefined, write: async () => undefined };
}
