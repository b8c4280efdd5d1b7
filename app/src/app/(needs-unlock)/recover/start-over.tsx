export { StartOverScreen as default } from '@/features/recovery/start-over-screen';
