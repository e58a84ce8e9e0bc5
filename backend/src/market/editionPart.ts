import type { EditionContext, EditionPart } from '../publish/editionPart';

export function createMarketPart(_context: EditionContext): EditionPart {
  return { addStock: () => undefined, write: async () => undefined };
}
