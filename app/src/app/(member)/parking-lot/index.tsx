export { ParkingLotScreen as default } from '@/features/parking-lot/parking-lot-screen';
