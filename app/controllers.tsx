export { ControllersScreen as default } from '@/src/components/controllers/ControllersScreen';
