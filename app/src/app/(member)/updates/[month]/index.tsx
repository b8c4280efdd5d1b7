export { ForumUpdatesScreen as default } from '@/features/updates/forum-updates-screen';
