import type { plans as english } from '../en/plans';
import type { Translations } from '../languages';

export const plans: Translations<typeof english> = { errors: {} };
