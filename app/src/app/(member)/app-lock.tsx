export { LockSettingsScreen as default } from '@/features/locks/lock-settings-screen';
