export { GridScreen as default } from '@/src/components/grid/GridScreen';
