export { NewProjectSheet as default } from '@/src/components/projects/NewProjectSheet';
