export { EditMeetingScreen as default } from '@/features/meetings/edit-meeting-screen';
