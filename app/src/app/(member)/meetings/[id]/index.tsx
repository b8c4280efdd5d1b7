export { MeetingsScreen as default } from '@/features/meetings/meetings-screen';
