export { VouchUnlockScreen as default } from '@/features/recovery/code-unlock-screens';
