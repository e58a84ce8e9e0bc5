import type { stockCharts as english } from '../en/stockCharts';
import type { Translations } from '../languages';

export const stockCharts: Translations<typeof english> = {};
