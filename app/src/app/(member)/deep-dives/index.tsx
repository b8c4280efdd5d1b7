export { DeepDivesScreen as default } from '@/features/deep-dives/deep-dives-screen';
