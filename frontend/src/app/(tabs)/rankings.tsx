export { RankingsScreen as default } from '@/features/market/rankings/RankingsScreen';
