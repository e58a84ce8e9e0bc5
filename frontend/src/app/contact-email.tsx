export { ContactEmailScreen as default } from '@/features/accounts/ContactEmailScreen';
