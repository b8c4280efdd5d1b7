export { MembersScreen as default } from '@/features/forum/members-screen';
