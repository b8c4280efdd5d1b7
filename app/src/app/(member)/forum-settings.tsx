export { ForumSettingsScreen as default } from '@/features/membership/forum-settings-screen';
