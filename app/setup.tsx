export { SetupScreen as default } from '@/src/components/setup/SetupScreen';
