export { CreditsScreen as default } from '@/src/components/settings/CreditsScreen';
