export { MixerScreen as default } from '@/src/components/mixer/MixerScreen';
