export { ArrangementScreen as default } from '@/src/components/arrangement/ArrangementScreen';
