export { ItemScreen as default } from '@/features/parking-lot/item-screen';
