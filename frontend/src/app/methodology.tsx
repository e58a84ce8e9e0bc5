export { MethodologyScreen as default } from '@/features/methodology/MethodologyScreen';
