export { MinutesScreen as default } from '@/features/meetings/minutes/minutes-screen';
