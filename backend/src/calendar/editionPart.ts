import type { EditionContext, EditionPart } from '../publish/editionPart';

export function createCalendarPart(_context: EditionContext): EditionPart {
  return { addStock: () => undefined, write: async () => undefined };
}
