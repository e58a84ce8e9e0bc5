export { NewStreaksScreen as default } from '@/features/market/summary/NewStreaksScreen';
