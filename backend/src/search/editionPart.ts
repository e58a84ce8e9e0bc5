import type { EditionContext, EditionPart } from '../publish/editionPart';

export function createSearchPart(_context: EditionContext): EditionPart {
  return { addStock: () => undefined, write: async () => undefined };
}
