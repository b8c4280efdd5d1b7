export { CheckInScreen as default } from '@/features/wellness/check-in-screen';
