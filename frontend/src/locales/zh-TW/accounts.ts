import type { accounts as english } from '../en/accounts';
import type { Translations } from '../languages';

export const accounts: Translations<typeof english> = { errors: {} };
