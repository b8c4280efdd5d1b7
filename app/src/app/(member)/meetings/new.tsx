export { ScheduleMeetingScreen as default } from '@/features/meetings/schedule-meeting-screen';
