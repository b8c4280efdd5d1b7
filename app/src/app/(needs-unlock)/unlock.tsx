export { UnlockScreen as default } from '@/features/accounts/unlock-screen';
