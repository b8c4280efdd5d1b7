export { RecoveryCodeUnlockScreen as default } from '@/features/recovery/code-unlock-screens';
