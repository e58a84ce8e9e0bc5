export { ChangesScreen as default } from '@/features/watchlist/changes/ChangesScreen';
