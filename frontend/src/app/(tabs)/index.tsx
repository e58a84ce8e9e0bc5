export { HomeScreen as default } from '@/features/market/home/HomeScreen';
