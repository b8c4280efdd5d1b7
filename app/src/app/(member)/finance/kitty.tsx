export { KittyScreen as default } from '@/features/finance/kitty-screen';
