export { RecoveryOptionsScreen as default } from '@/features/recovery/recovery-options-screen';
