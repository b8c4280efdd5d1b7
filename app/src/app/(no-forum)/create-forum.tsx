export { CreateForumScreen as default } from '@/features/forum/create-forum-screen';
