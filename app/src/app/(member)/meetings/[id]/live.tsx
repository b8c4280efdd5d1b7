export { MeetingModeScreen as default } from '@/features/meeting-mode/meeting-mode-screen';
