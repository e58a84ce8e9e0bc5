import type { calculator as english } from '../en/calculator';
import type { Translations } from '../languages';

export const calculator: Translations<typeof english> = { errors: {} };
