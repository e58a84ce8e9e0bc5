export { IndustryScreen as default } from '@/features/market/flows/IndustryScreen';
