import type { Push } from '@/features/push/push';

export const pushStandIn: Push = {};
