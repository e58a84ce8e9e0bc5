export { SummaryScreen as default } from '@/features/market/summary/SummaryScreen';
