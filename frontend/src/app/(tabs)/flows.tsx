export { MoneyFlowScreen as default } from '@/features/market/flows/MoneyFlowScreen';
