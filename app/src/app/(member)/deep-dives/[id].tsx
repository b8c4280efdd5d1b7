export { DeepDiveScreen as default } from '@/features/deep-dives/deep-dive-screen';
